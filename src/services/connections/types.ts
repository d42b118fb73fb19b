import type {
  DatabaseClient,
  DatabaseOptions,
} from '../../platform/remote/database';
import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import type {
  ForwardListener,
  ForwardOptions,
  PortForward,
} from '../../platform/remote/forward';
import type {
  Channel,
  ChannelListener,
  TerminalSize,
} from '../../platform/remote/ssh';
import type { Unsubscribe } from '../../utils/emitter';
import type { AppError } from '../../utils/errors';

export type ConnectionStatus =
  | { state: 'closed' }
  | { state: 'connecting' }
  | { state: 'connected' }
  | { state: 'reconnecting'; attempt: number }
  | { state: 'failed'; error: AppError };

export type ConnectionState = ConnectionStatus['state'];

export interface LeaseOptions {
  /** When `false`, a login that needs the user fails with `loginNeedsInput` instead of prompting. */
  interactive?: boolean;
}

export interface RemoteCommand {
  /** POSIX sh source written by us. It never contains user text. */
  script: string;
  /** User text, which the script reads as `"$1"`, `"$2"` and so on. */
  args?: string[];
}

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/**
 * One consumer's reference to a host's shared login, which stays open and reconnects while any
 * lease is held. Methods that need the server wait while the state is `connecting` or
 * `reconnecting`, and reject once it is `failed` or `closed`.
 */
export interface ConnectionLease {
  hostId: string;
  getStatus(): ConnectionStatus;
  subscribe(listener: (status: ConnectionStatus) => void): Unsubscribe;
  waitUntilConnected(): Promise<void>;
  /** What the server announced before the current login, without control characters. */
  getLoginBanner(): string;
  openShell(size: TerminalSize, listener: ChannelListener): Promise<Channel>;
  /** Streams a command's output, without what the login shell's rc files print. */
  startCommand(
    command: RemoteCommand,
    listener: ChannelListener,
    ptySize?: TerminalSize,
  ): Promise<Channel>;
  /** Collects a command's output. Rejects with `connectionLost` if the link drops first. */
  runCommand(
    command: RemoteCommand,
    options?: { stdin?: string; signal?: AbortSignal },
  ): Promise<CommandResult>;
  /** The login's shared SFTP or FTP session. Get it per operation: a reconnect replaces it. */
  getFileSystem(): Promise<RemoteFileSystem>;
  openForward(
    options: ForwardOptions,
    listener: ForwardListener,
  ): Promise<PortForward>;
  openDatabase(options: DatabaseOptions): Promise<DatabaseClient>;
  release(): void;
}
