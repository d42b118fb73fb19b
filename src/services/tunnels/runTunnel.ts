import type { PortForward } from '../../platform/remote/forward';
import { hasErrorCode, toAppError, type AppError } from '../../utils/errors';
import type {
  ConnectionLease,
  ConnectionState,
  ConnectionStatus,
} from '../connections/types';
import type { Tunnel } from './tunnelSchema';

/** Android closes a listener on another thread, so a restarted tunnel can find its own port busy. */
const LISTEN_RETRY_DELAY_MS = 200;

interface TunnelListener {
  /** `connected` means that the local port is open. */
  onStateChange(state: ConnectionState): void;
  /** `null` once a connection has reached the target. */
  onTargetResult(error: AppError | null): void;
  /** The tunnel cannot continue, and the listener must stop it. `null` if the host was disconnected. */
  onEnd(error: AppError | null): void;
}

/** Opens the forward on every login of `lease`. The returned function stops and releases it. */
export function runTunnel(
  { localPort, remoteHost, remotePort }: Tunnel,
  lease: ConnectionLease,
  listener: TunnelListener,
): () => void {
  let isStopped = false;
  let forward: PortForward | undefined;

  async function openForward(
    status: ConnectionStatus,
    canRetry = true,
  ): Promise<void> {
    // A forward closes with its login, and its errors from then on mean nothing.
    const isCurrent = () => !isStopped && lease.getStatus() === status;
    const reportTargetResult = (error: AppError | null) => {
      if (isCurrent()) {
        listener.onTargetResult(error);
      }
    };
    const reportFailure = (error: unknown) => {
      if (isCurrent()) {
        listener.onEnd(toAppError(error));
      }
    };

    try {
      const openedForward = await lease.openForward(
        { localPort, remoteHost, remotePort },
        {
          onTargetConnect: () => reportTargetResult(null),
          onTargetError: reportTargetResult,
          onListenError: reportFailure,
        },
      );
      if (isCurrent()) {
        forward = openedForward;
        listener.onStateChange('connected');
      } else {
        await openedForward.close();
      }
    } catch (error) {
      if (canRetry && hasErrorCode(error, 'tunnelPortBusy')) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, LISTEN_RETRY_DELAY_MS),
        );
        if (isCurrent()) {
          await openForward(status, false);
        }
      } else {
        reportFailure(error);
      }
    }
  }

  function handleStatus(status: ConnectionStatus): void {
    if (status.state === 'closed') {
      listener.onEnd(null);
    } else if (status.state === 'connected') {
      void openForward(status);
    } else {
      listener.onStateChange(status.state);
    }
  }

  const unsubscribe = lease.subscribe(handleStatus);
  handleStatus(lease.getStatus());

  return () => {
    isStopped = true;
    unsubscribe();
    void forward?.close();
    lease.release();
  };
}
