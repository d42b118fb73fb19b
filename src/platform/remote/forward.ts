import type { AppError } from '../../utils/errors';

/** Forwards listen only here, so that no other device on the network can use them. */
export const FORWARD_ADDRESS = '127.0.0.1';

export interface ForwardOptions {
  localPort: number;
  remoteHost: string;
  remotePort: number;
}

export interface ForwardListener {
  /** The server reached the target for one accepted connection. */
  onTargetConnect(): void;
  /** The server could not reach the target for one accepted connection. */
  onTargetError(error: AppError): void;
  /** The local port no longer accepts connections. */
  onListenError(error: AppError): void;
}

export interface PortForward {
  /** Frees the local port and ends its connections. */
  close(): Promise<void>;
}
