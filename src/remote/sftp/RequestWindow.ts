/** The largest read or write that every server must accept. */
export const REQUEST_BYTES = 32 * 1024;

const MIN_SIZE = 2;
const INITIAL_SIZE = 16;
/** With 32 KB requests, twice the 2 MB window of an SSH channel, so that the channel never idles. */
const MAX_SIZE = 128;
/** Fills the channel's window from the second round trip on. */
const GROWTH_PER_REPLY = 4;
/** Terminals share the connection, and their keys wait behind whatever is queued. */
const MAX_QUEUE_DELAY_MS = 500;

/** Pipelined requests, whose results are taken in order. It grows on a fast link and shrinks on a slow one. */
export class RequestWindow<Result> {
  private readonly requests: Promise<Result>[] = [];
  size = INITIAL_SIZE;
  private minLatencyMs = Infinity;

  get hasCapacity(): boolean {
    return this.requests.length < this.size;
  }

  get isEmpty(): boolean {
    return this.requests.length === 0;
  }

  addRequest(request: Promise<Result>): void {
    const sentAt = Date.now();
    this.requests.push(request);
    // A rejection is reported by `takeResult`, or follows one that was.
    request.then(
      () => this.adjustSize(Date.now() - sentAt),
      () => {},
    );
  }

  /** The oldest request's result. */
  takeResult(): Promise<Result> {
    return (
      this.requests.shift() ?? Promise.reject(new Error('The window is empty'))
    );
  }

  takeRequests(): Promise<Result>[] {
    return this.requests.splice(0);
  }

  private adjustSize(latencyMs: number): void {
    this.minLatencyMs = Math.min(this.minLatencyMs, latencyMs);
    const queueDelayMs = latencyMs - this.minLatencyMs;
    if (queueDelayMs > MAX_QUEUE_DELAY_MS) {
      this.size = Math.max(MIN_SIZE, this.size - 1);
    } else if (queueDelayMs < MAX_QUEUE_DELAY_MS / 2) {
      this.size = Math.min(MAX_SIZE, this.size + GROWTH_PER_REPLY);
    }
  }
}
