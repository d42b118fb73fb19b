import type { AppError } from '../../utils/errors';
import type { DatabaseClient, DatabaseOptions } from './database';
import type { RemoteFileSystem } from './fileSystem';
import type { ForwardListener, ForwardOptions, PortForward } from './forward';

export interface HostKey {
  algorithm: string;
  /** In OpenSSH's notation: `SHA256:` and unpadded base64. */
  fingerprintSha256: string;
}

export interface SshOptions {
  hostname: string;
  port: number;
  username: string;
  authMethod: 'password' | 'key';
  /** Negotiated first, so that a server that adds a key type raises no mismatch. */
  trustedKeyAlgorithm?: string;
  /** The last login took only a password, so the round trip that lists the methods is skipped. */
  isPasswordSufficient?: boolean;
}

export interface InteractiveChallenge {
  name: string;
  instructions: string;
  prompts: { text: string; echo: boolean }[];
  /** The server refused the previous answers. */
  wasRejected: boolean;
}

export interface SshListener {
  /** No credential is requested or sent until this resolves to `true`. */
  verifyHostKey(hostKey: HostKey): Promise<boolean>;
  /** `null` cancels the login. */
  getPrivateKey(): Promise<string | null>;
  /** `wasRejected` means that the server refused the previous result. `null` cancels the login. */
  getPassword(wasRejected: boolean): Promise<string | null>;
  /** One answer per prompt. `null` cancels the login. */
  answerChallenge(challenge: InteractiveChallenge): Promise<string[] | null>;
  onBanner(text: string): void;
  /** An authenticated connection ended without a call to `close`. */
  onDisconnect(error: AppError): void;
}

export interface TerminalSize {
  columns: number;
  rows: number;
}

export interface ChannelExit {
  exitCode: number | null;
  signal: string | null;
  /** The transport ended before the server closed the channel. */
  connectionLost: boolean;
}

/** If an output callback returns a promise, as it does over RPC, the next chunk waits for it. */
export interface ChannelListener {
  onStdout(chunk: Uint8Array): void;
  onStderr(chunk: Uint8Array): void;
  /** Called once, after the last chunk. */
  onClose(exit: ChannelExit): void;
}

export interface Channel {
  /** Writes keep their order. Resolves when the channel can take more data. */
  write(data: Uint8Array): Promise<void>;
  closeStdin(): Promise<void>;
  resize(size: TerminalSize): Promise<void>;
  /** Applies backpressure to this channel only. Chunks in flight still arrive. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  close(): Promise<void>;
}

export interface SshClient {
  /** Resolves once authenticated. `close` aborts a pending call. */
  connect(): Promise<void>;
  /** Resolves to the round-trip time in ms. After `timeoutMs` of silence, drops the connection and rejects. */
  ping(timeoutMs: number): Promise<number>;
  openShell(size: TerminalSize, listener: ChannelListener): Promise<Channel>;
  /** `ptySize` allocates a PTY for the command. */
  openExec(
    commandLine: string,
    listener: ChannelListener,
    ptySize?: TerminalSize,
  ): Promise<Channel>;
  openSftp(): Promise<RemoteFileSystem>;
  openForward(
    options: ForwardOptions,
    listener: ForwardListener,
  ): Promise<PortForward>;
  openDatabase(options: DatabaseOptions): Promise<DatabaseClient>;
  /** A client that reaches its server through this connection. */
  createJumpClient(
    options: SshOptions,
    listener: SshListener,
  ): Promise<SshClient>;
  close(): Promise<void>;
}
