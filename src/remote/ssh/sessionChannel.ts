import { Buffer } from 'buffer';
import { Writable } from 'stream';
import type { ClientChannel } from 'ssh2';
import type {
  Channel,
  ChannelExit,
  ChannelListener,
} from '../../platform/remote/ssh';
import type { Unsubscribe } from '../../utils/emitter';
import type { ChannelWriter } from './createChannelWriter';
import type { Lifetime } from './Lifetime';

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

  const createDataHandler =
    (event: 'onStdout' | 'onStderr') => (chunk: Buffer) => {
      if (!isClosed) {
        listener[event](
          new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.length),
        );
      }
    };

  stream.on('data', createDataHandler('onStdout'));
  stream.stderr.on('data', createDataHandler('onStderr'));
  stream.on('exit', (exitCode: number | null, signal?: string) => {
    exit = { exitCode, signal: signal ?? null, connectionLost: false };
  });

  function flushAndFinish(): void {
    for (const output of outputs) {
      // `read` emits what a paused stream has buffered as `data` events.
      while (output.read() !== null) {}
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
    pause: async () => outputs.forEach(output => output.pause()),
    resume: async () => outputs.forEach(output => output.resume()),
    async close() {
      finishChannel(false);
      stream.close();
      outputs.forEach(output => output.resume());
    },
  };
}
