import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import type { SshClient } from '../../platform/remote/ssh';
import type { AppError } from '../../utils/errors';

export interface LoginRequest {
  /** Aborting cancels a pending login and closes a completed one. */
  signal: AbortSignal;
  /** An automatic attempt, as opposed to one that the user started. */
  isReconnect: boolean;
  /** Whether any current lease allows prompts. */
  isInteractive(): boolean;
  onDisconnect(error: AppError): void;
}

/** An authenticated SSH or FTP login. */
export interface Login {
  banner: string;
  /** For channels that the server's session limit does not count: forwards and jumps. */
  getClient(): SshClient;
  /** Calls `open` with a client that has room for another session channel. */
  openSession<Session>(
    open: (client: SshClient) => Promise<Session>,
  ): Promise<Session>;
  getFileSystem(): Promise<RemoteFileSystem>;
  /** Tests the link now. A dead one is reported through `onDisconnect`. */
  probeLink(): Promise<void>;
}

/** Calls `listener` at once if `signal` is already aborted. */
export function onAbort(signal: AbortSignal, listener: () => void): void {
  if (signal.aborted) {
    listener();
  } else {
    signal.addEventListener('abort', listener);
  }
}

/** For a connection that is being discarded, where a failure to close leaves nothing to do. */
export function closeQuietly(connection: { close(): Promise<void> }): void {
  connection.close().catch(() => {});
}
