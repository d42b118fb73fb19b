import { Buffer } from 'buffer';
import type { ChannelListener } from '../../platform/remote/ssh';
import { AppError } from '../../utils/errors';
import type { RemoteCommand } from './types';

/** Its control characters are escaped in the command line, so a shell that traces it prints no match. */
export const START_MARKER = '\x1epaguro\x1e';

/** Everything but the printable ASCII that no login shell, `sh` or `printf` interprets in quotes. */
const UNSAFE_BYTE_PATTERN = /[^ -~]|[!"$%'\\`]/g;

/** Enough to quote a refusal such as "This account is currently not available". */
const MAX_PREAMBLE_BYTES = 1024;

function quoteArgument(argument: string): string {
  if (argument.includes('\0')) {
    throw new AppError('commandHasNullByte', 'args cannot contain a NUL byte');
  }
  return `'${argument.replace(/'/g, "'\\''")}'`;
}

/** Builds a line that runs `script` in `/bin/sh`, byte for byte, whatever the login shell is. */
export function buildCommandLine(
  { script, args = [] }: RemoteCommand,
  hasPty = false,
): string {
  const printMarker = `printf ${START_MARKER}`;
  const source = [
    printMarker,
    // A PTY merges stderr into stdout.
    ...(hasPty ? [] : [`${printMarker} >&2`]),
    ['set --', ...args.map(quoteArgument)].join(' '),
    script,
  ].join('\n');
  const format = Buffer.from(source)
    .toString('latin1')
    .replace(
      UNSAFE_BYTE_PATTERN,
      byte => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`,
    );
  return `exec /bin/sh -c 'eval "$(printf "${format}")"'`;
}

function createMarkerFilter(onOutput: (chunk: Uint8Array) => void) {
  /** `null` once the marker has arrived. */
  let preamble: Uint8Array | null = new Uint8Array();
  return {
    getPreamble: () => preamble,
    pushChunk(chunk: Uint8Array): void {
      if (!preamble) {
        onOutput(chunk);
        return;
      }
      const received = Buffer.concat([preamble, chunk]);
      const markerIndex = received.indexOf(START_MARKER);
      if (markerIndex < 0) {
        preamble = received.subarray(-MAX_PREAMBLE_BYTES);
        return;
      }
      const output = chunk.subarray(
        markerIndex + START_MARKER.length - preamble.length,
      );
      preamble = null;
      if (output.length > 0) {
        onOutput(output);
      }
    },
  };
}

/**
 * Drops what rc files print before the start marker. If the script never starts, that text is the
 * only explanation, so it is delivered as stderr.
 */
export function filterStartupOutput(listener: ChannelListener): {
  listener: ChannelListener;
  hasStarted(): boolean;
} {
  const stdout = createMarkerFilter(chunk => listener.onStdout(chunk));
  const stderr = createMarkerFilter(chunk => listener.onStderr(chunk));
  const hasStarted = () => stdout.getPreamble() === null;
  return {
    hasStarted,
    listener: {
      onStdout: stdout.pushChunk,
      onStderr: stderr.pushChunk,
      onClose(exit) {
        for (const preamble of [stdout.getPreamble(), stderr.getPreamble()]) {
          if (!hasStarted() && preamble?.length) {
            listener.onStderr(preamble);
          }
        }
        listener.onClose(exit);
      },
    },
  };
}
