import type { AppError } from '../../utils/errors';

export interface ForwardOptions {
  localPort: number;
  remoteHost: string;
  remotePort: number;
}

export interface ForwardListener {
  /** The server could not reach the target for one accepted connection. */
  onTargetError(error: AppError): void;
}

export interface PortForward {
  close(): Promise<void>;
}
