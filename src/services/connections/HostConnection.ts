import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { AppError, hasErrorCode, toAppError } from '../../utils/errors';
import type { Login, LoginRequest } from './Login';
import type { ConnectionStatus } from './types';

export const DEFAULT_CONNECTION_DELAYS = {
  retryDelaysMs: [2_000, 4_000, 8_000],
  /** How long a login outlives its last lease, so that moving between screens costs no new one. */
  lingerMs: 15_000,
};

export type ConnectionDelays = typeof DEFAULT_CONNECTION_DELAYS;

interface Consumer {
  isInteractive(): boolean;
}

/** Network failures. Anything else, such as a refused login or a changed key, is never retried. */
export function isTransientError(error: AppError): boolean {
  return hasErrorCode(
    error,
    'connectionFailed',
    'connectionLost',
    'connectionRefused',
    'connectionTimedOut',
    'deviceOffline',
    'hostUnreachable',
    'loginInterrupted',
    'unknownHostname',
  );
}

/** The state machine of one host's shared login. */
export class HostConnection {
  status: ConnectionStatus = { state: 'closed' };
  login: Login | null = null;
  private readonly statusEmitter = createEmitter();
  private readonly consumers = new Set<Consumer>();
  /** Set from the start of a login until it fails or closes. */
  private loginController: AbortController | null = null;
  private retryCount = 0;
  /** The network or the app came back during the current attempt or probe. */
  private shouldRetryImmediately = false;
  private wasEditedSinceLogin = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private lingerTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly openLogin: (request: LoginRequest) => Promise<Login>,
    private readonly delays: ConnectionDelays,
  ) {}

  subscribe(listener: (status: ConnectionStatus) => void): Unsubscribe {
    return this.statusEmitter.subscribe(() => listener(this.status));
  }

  /** Keeps the login open until the returned function is called. */
  addConsumer(consumer: Consumer): () => void {
    const shouldConnect = this.shouldConnectFor(consumer);
    this.consumers.add(consumer);
    clearTimeout(this.lingerTimer);
    if (shouldConnect) {
      this.connect();
    }
    return () => {
      if (this.consumers.delete(consumer)) {
        const { state } = this.status;
        // A pending login is abandoned, but not within the tick in which one screen replaces another.
        this.scheduleIdleClose(
          state === 'connected' || state === 'failed'
            ? this.delays.lingerMs
            : 0,
        );
      }
    };
  }

  async waitForLogin(): Promise<Login> {
    while (!this.login) {
      if (this.status.state === 'failed') {
        throw this.status.error;
      }
      if (this.status.state === 'closed') {
        throw new AppError('connectionClosed', 'The connection is closed');
      }
      await new Promise<void>(resolve => {
        const unsubscribe = this.statusEmitter.subscribe(() => {
          unsubscribe();
          resolve();
        });
      });
    }
    return this.login;
  }

  /** Starts an attempt now, unless a login is open or in progress. */
  retry(): void {
    if (this.status.state === 'reconnecting') {
      this.recover();
    } else if (!this.loginController) {
      this.connect();
    }
  }

  /** Call when the network or the app comes back. */
  recover(): void {
    const { status, login } = this;
    if (this.loginController) {
      this.shouldRetryImmediately = true;
      login?.probeLink().then(() => {
        if (this.login === login) {
          this.shouldRetryImmediately = false;
        }
      });
    } else if (
      status.state === 'reconnecting' ||
      (status.state === 'failed' &&
        isTransientError(status.error) &&
        this.consumers.size > 0)
    ) {
      this.reconnectImmediately();
    }
  }

  /** `isTargetChanged` means that the current login is to another server or account. */
  handleHostEdit(isTargetChanged: boolean): void {
    this.wasEditedSinceLogin = true;
    if (!isTargetChanged || this.status.state === 'closed') {
      return;
    }
    if (this.consumers.size > 0) {
      this.connect();
    } else {
      this.close();
    }
  }

  close(): void {
    clearTimeout(this.lingerTimer);
    this.replaceLogin({ state: 'closed' });
  }

  private shouldConnectFor(consumer: Consumer): boolean {
    const { status } = this;
    if (status.state !== 'failed') {
      return status.state === 'closed';
    }
    // While other consumers show a refusal, only Retry repeats it: their own requests must not prompt again.
    const isRefusalStale =
      this.consumers.size === 0 ||
      this.wasEditedSinceLogin ||
      status.error.code === 'loginNeedsInput';
    return (
      isTransientError(status.error) ||
      (isRefusalStale && consumer.isInteractive())
    );
  }

  /** The user is waiting, so a failure is reported without retries. */
  private connect(): void {
    this.retryCount = this.delays.retryDelaysMs.length;
    void this.attemptLogin({ state: 'connecting' });
  }

  private reconnectImmediately(): void {
    this.retryCount = 0;
    void this.attemptLogin({ state: 'reconnecting', attempt: 1 });
  }

  private async attemptLogin(status: ConnectionStatus): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const handleError = (error: unknown) => {
      if (!signal.aborted) {
        this.handleFailure(toAppError(error));
      }
    };
    clearTimeout(this.lingerTimer);
    this.shouldRetryImmediately = false;
    this.wasEditedSinceLogin = false;
    this.replaceLogin(status, controller);
    try {
      const login = await this.openLogin({
        signal,
        isReconnect: status.state === 'reconnecting',
        // With no consumer, the attempt comes from Retry.
        isInteractive: () =>
          this.consumers.size === 0 ||
          [...this.consumers].some(consumer => consumer.isInteractive()),
        onDisconnect: handleError,
      });
      if (!signal.aborted) {
        this.login = login;
        this.retryCount = 0;
        this.shouldRetryImmediately = false;
        this.scheduleIdleClose(this.delays.lingerMs);
        this.setStatus({ state: 'connected' });
      }
    } catch (error) {
      handleError(error);
    }
  }

  private handleFailure(error: AppError): void {
    const canRetry = isTransientError(error) && this.consumers.size > 0;
    const delayMs = this.delays.retryDelaysMs[this.retryCount];
    if (this.login && this.consumers.size === 0) {
      this.close();
    } else if (canRetry && this.shouldRetryImmediately) {
      this.reconnectImmediately();
    } else if (canRetry && delayMs !== undefined) {
      this.retryCount += 1;
      const status = {
        state: 'reconnecting',
        attempt: this.retryCount,
      } as const;
      this.replaceLogin(status);
      // A status listener may already have closed or retried the connection.
      if (this.status === status) {
        this.retryTimer = setTimeout(() => this.attemptLogin(status), delayMs);
      }
    } else {
      this.scheduleIdleClose(this.delays.lingerMs);
      this.replaceLogin({ state: 'failed', error });
    }
  }

  /** The status changes first, so that the owners of the channels that close already see it. */
  private replaceLogin(
    status: ConnectionStatus,
    controller: AbortController | null = null,
  ): void {
    const previousController = this.loginController;
    clearTimeout(this.retryTimer);
    this.loginController = controller;
    this.login = null;
    this.setStatus(status);
    previousController?.abort();
  }

  private setStatus(status: ConnectionStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.statusEmitter.emit();
    }
  }

  private scheduleIdleClose(delayMs: number): void {
    clearTimeout(this.lingerTimer);
    if (this.consumers.size === 0 && this.status.state !== 'closed') {
      this.lingerTimer = setTimeout(() => this.close(), delayMs);
    }
  }
}
