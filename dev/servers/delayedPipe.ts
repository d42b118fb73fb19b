import type { Socket } from 'node:net';
// Imported by name, so that a test's fake timers do not stop the link.
import { performance } from 'node:perf_hooks';
import { clearTimeout, setTimeout } from 'node:timers';

/** Without a bandwidth limit, this allows 160 MB/s at a round trip of 200 ms. */
const MAX_QUEUED_BYTES = 16 * 1024 * 1024;
/** What a limited link buffers beyond the bytes in flight. */
const BOTTLENECK_BUFFER_BYTES = 64 * 1024;
/** A limited link delivers a large chunk in segments that each take this long. */
const SEGMENT_MS = 10;

export interface LinkSettings {
  roundTripMs: number;
  /** Per connection and direction. */
  bytesPerSecond: number;
}

interface Segment {
  dueAt: number;
  /** `null` is the end of the stream. */
  data: Buffer | null;
}

export type DelayedPipe = ReturnType<typeof createDelayedPipe>;

/** One direction of a proxied connection. `deliver` writes each due segment to `destination`. */
export function createDelayedPipe(
  source: Socket,
  destination: Socket,
  link: LinkSettings,
  deliver: (data: Buffer) => void,
) {
  const bytesPerMs = link.bytesPerSecond / 1000;
  const queue: Segment[] = [];
  let queuedBytes = 0;
  let linkIdleAt = 0;
  let isSuspended = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushQueue(): void {
    clearTimeout(timer);
    while (queue[0] && !isSuspended && !destination.writableNeedDrain) {
      const { dueAt, data } = queue[0];
      const remainingMs = dueAt - performance.now();
      if (remainingMs > 0) {
        timer = setTimeout(flushQueue, remainingMs);
        break;
      }
      queue.shift();
      if (data) {
        queuedBytes -= data.length;
        deliver(data);
      } else if (source.destroyed) {
        destination.destroySoon();
      } else {
        destination.end();
      }
    }
    const capacity =
      bytesPerMs * (link.roundTripMs / 2 + SEGMENT_MS) +
      BOTTLENECK_BUFFER_BYTES;
    if (queuedBytes >= Math.min(capacity, MAX_QUEUED_BYTES)) {
      source.pause();
    } else {
      source.resume();
    }
  }

  function enqueueSegment(data: Buffer | null): void {
    const length = data?.length ?? 0;
    linkIdleAt = Math.max(linkIdleAt, performance.now()) + length / bytesPerMs;
    queue.push({ dueAt: linkIdleAt + link.roundTripMs / 2, data });
    queuedBytes += length;
    flushQueue();
  }

  source.on('data', (chunk: Buffer) => {
    const segmentBytes = Math.ceil(bytesPerMs * SEGMENT_MS);
    for (let offset = 0; offset < chunk.length; offset += segmentBytes) {
      enqueueSegment(chunk.subarray(offset, offset + segmentBytes));
    }
  });
  source.on('end', () => enqueueSegment(null));
  source.on('error', () => enqueueSegment(null));
  destination.on('drain', flushQueue);

  return {
    setSuspended(value: boolean): void {
      isSuspended = value;
      flushQueue();
    },
  };
}
