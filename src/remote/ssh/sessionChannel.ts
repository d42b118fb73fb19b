import { Buffer } from 'buffer';
import { Writable, type Readable } from 'stream';
import type { ClientChannel } from 'ssh2';
import type {
  Channel,
  ChannelExit,
  ChannelListener,
} from '../../platform/remote/ssh';
import type { Unsubscribe } from '../../utils/emitter';
import type { ChannelWriter } from './createChannelWriter';
import type { Lifetime } from './Lifetime';

/** Bounds the time for which one channel's listener keeps the others waiting. */
const MAX_CHUNK_BYTES = 256 * 1024;

/** Adapts an ssh2 shell or exec channel. Writes to a closed channel are dropped: `onClose` reports it. */
export function createSessionChannel(
  stream: ClientChannel,
  listener: ChannelListener,
  lifetime: Lifetime,
  writeData: ChannelWriter,
): Channel {
  const outputs = [stream, stream.stderr];
  const stdin = new Writable({
    write: (chunk, _encoding, callback) => writeData(stream, chunk, callback),
    final(callback) {
      stream.end();
      callback();
    },
  });
  // ssh2 never completes a write that waits for window space when the channel closes.
  const pendingWrites = new Set<() => void>();
  let exit: ChannelExit | null = null;
  let isClosed = false;
  let isPaused = false;
  let isDelivering = false;
  let unsubscribe: Unsubscribe | undefined;

  function finishChannel(connectionLost: boolean): void {
    if (isClosed) {
      return;
    }
    isClosed = true;
    unsubscribe?.();
    pendingWrites.forEach(resolve => resolve());
    listener.onClose(exit ?? { exitCode: null, signal: null, connectionLost });
  }

  /** Joins buffered packets, of which a PTY can produce one per line. */
  function deliverChunk(output: Readable): void {
    const chunk: Buffer | null = output.read(
      Math.min(output.readableLength, MAX_CHUNK_BYTES),
    );
    if (chunk && !isClosed) {
      return listener[output === stream ? 'onStdout' : 'onStderr'](
        new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length),
      );
    }
  }

  const hasBufferedOutput = () =>
    outputs.some(output => output.readableLength > 0);

  /** Awaits the listener, so that an asynchronous one is never sent more than it has handled. */
  async function deliverOutput(): Promise<void> {
    if (isDelivering || isPaused) {
      return;
    }
    isDelivering = true;
    try {
      do {
        await Promise.all(outputs.map(deliverChunk));
      } while (!isPaused && hasBufferedOutput());
    } finally {
      isDelivering = false;
    }
    // A drained stream emits `end`, and then `close`, only after another read.
    outputs.forEach(output => output.read(0));
  }

  function setPaused(value: boolean): void {
    isPaused = value;
    void deliverOutput();
  }

  outputs.forEach(output => output.on('readable', deliverOutput));
  stream.on('exit', (exitCode: number | null, signal?: string) => {
    exit = { exitCode, signal: signal ?? null, connectionLost: false };
  });

  function flushAndFinish(): void {
    while (hasBufferedOutput()) {
      outputs.forEach(deliverChunk);
    }
    finishChannel(lifetime.hasEnded);
  }

  stream.on('close', flushAndFinish);
  stream.on('error', () => stream.close());
  unsubscribe = lifetime.onEnd(flushAndFinish);

  return {
    write: data =>
      new Promise(resolve => {
        if (isClosed || !stdin.writable) {
          resolve();
          return;
        }
        pendingWrites.add(resolve);
        stdin.write(Buffer.from(data), () => {
          pendingWrites.delete(resolve);
          resolve();
        });
      }),
    async closeStdin() {
      stdin.end();
    },
    resize: async ({ columns, rows }) => stream.setWindow(rows, columns, 0, 0),
    pause: async () => setPaused(true),
    resume: async () => setPaused(false),
    async close() {
      finishChannel(false);
      stream.close();
      setPaused(false);
    },
  };
}
