import { Buffer } from 'buffer';
import type {
  Channel,
  ChannelExit,
  ChannelListener,
} from '../../platform/remote/ssh';
import { createDeferred } from '../../utils/createDeferred';
import { AppError } from '../../utils/errors';
import { decodeUtf8, encodeUtf8 } from '../../utils/utf8';
import { buildCommandLine, filterStartupOutput } from './commandLine';
import type { CommandResult, RemoteCommand } from './types';

/** Output is held in memory. Anything that can be larger is streamed with `startCommand`. */
const MAX_OUTPUT_MEGABYTES = 32;

type OpenExec = (
  commandLine: string,
  listener: ChannelListener,
) => Promise<Channel>;

export function createCancellationError(): AppError {
  return new AppError('commandCancelled', 'signal aborted the command');
}

export async function runCommand(
  openExec: OpenExec,
  command: RemoteCommand,
  { stdin, signal }: { stdin?: string; signal?: AbortSignal },
): Promise<CommandResult> {
  const commandLine = buildCommandLine(command);
  const stdoutChunks: Uint8Array[] = [];
  const stderrChunks: Uint8Array[] = [];
  let byteCount = 0;
  let isSettled = false;
  const exit = createDeferred<ChannelExit>();
  const handleAbort = () => exit.reject(createCancellationError());

  const collectInto = (chunks: Uint8Array[]) => (chunk: Uint8Array) => {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > MAX_OUTPUT_MEGABYTES * 1024 * 1024) {
      exit.reject(
        new AppError(
          'commandOutputTooLarge',
          `Output exceeds ${MAX_OUTPUT_MEGABYTES} MB`,
          { limit: MAX_OUTPUT_MEGABYTES },
        ),
      );
    }
  };
  const { listener, hasStarted } = filterStartupOutput({
    onStdout: collectInto(stdoutChunks),
    onStderr: collectInto(stderrChunks),
    onClose: exit.resolve,
  });

  async function sendStdin(channel: Channel): Promise<void> {
    if (stdin && !isSettled) {
      await channel.write(encodeUtf8(stdin));
    }
    await channel.closeStdin();
  }

  if (signal?.aborted) {
    throw createCancellationError();
  }
  signal?.addEventListener('abort', handleAbort);
  const pendingChannel = openExec(commandLine, listener);
  pendingChannel.then(sendStdin).catch(exit.reject);
  try {
    const { exitCode, connectionLost } = await exit.promise;
    if (connectionLost) {
      throw new AppError(
        'connectionLost',
        'The connection ended before the command',
      );
    }
    const stderr = decodeUtf8(Buffer.concat(stderrChunks));
    if (!hasStarted()) {
      throw new AppError(
        'commandNotStarted',
        'The login shell did not run /bin/sh',
        { detail: stderr.trim() },
      );
    }
    return {
      exitCode,
      stdout: decodeUtf8(Buffer.concat(stdoutChunks)),
      stderr,
    };
  } finally {
    isSettled = true;
    signal?.removeEventListener('abort', handleAbort);
    pendingChannel.then(channel => channel.close()).catch(exit.reject);
  }
}
