import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import type { AppError } from '../../utils/errors';

/** Ties requests and resources to one SSH connection, so that none outlives it. */
export class Lifetime {
  private endError: AppError | null = null;
  private readonly endEmitter = createEmitter<AppError>();

  get hasEnded(): boolean {
    return this.endError !== null;
  }

  end(error: AppError): void {
    if (!this.endError) {
      this.endError = error;
      this.endEmitter.emit(error);
    }
  }

  /** Calls `listener` at once if the connection has already ended. */
  onEnd(listener: (error: AppError) => void): Unsubscribe {
    if (this.endError) {
      listener(this.endError);
      return () => {};
    }
    return this.endEmitter.subscribe(listener);
  }

  /** Settles as `request` does, or rejects when the connection ends first. */
  runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const unsubscribe = this.onEnd(reject);
      if (!this.hasEnded) {
        request().then(resolve, reject).finally(unsubscribe);
      }
    });
  }

  /** Closes `resource` when the connection ends, unless its owner has closed it. */
  adoptResource<Resource extends { close(): Promise<void> }>(
    resource: Resource,
  ): Resource {
    const closeResource = resource.close.bind(resource);
    const unsubscribe = this.onEnd(() => {
      // The transport is gone, so a failure to close gracefully changes nothing.
      closeResource().catch(() => {});
    });
    return Object.assign(resource, {
      close: async () => {
        unsubscribe();
        if (!this.hasEnded) {
          await closeResource();
        }
      },
    });
  }
}
