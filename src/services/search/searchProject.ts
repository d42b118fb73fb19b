import type { ChannelExit } from '../../platform/remote/ssh';
import { createDeferred } from '../../utils/createDeferred';
import { AppError } from '../../utils/errors';
import { decodeUtf8 } from '../../utils/utf8';
import { closeQuietly, onAbort } from '../connections/Login';
import type { ConnectionLease } from '../connections/types';
import { assertDirectoryEntered } from '../projects/projectCommand';
import { MatchParser } from './MatchParser';
import { buildSearchCommand } from './searchCommand';
import {
  MAX_MATCH_COUNT,
  type SearchProgress,
  type SearchRequest,
  type SearchResult,
} from './types';

/** Matches arrive a line at a time, which is faster than a list can be drawn. */
const PROGRESS_INTERVAL_MS = 100;
const MAX_STDERR_LENGTH = 2_000;
/** Such as "grep: ./secret: Permission denied". */
const FILE_ERROR = /^(?:\w+: )?\.\/(.*)/;

interface SearchOptions {
  signal: AbortSignal;
  onProgress(progress: SearchProgress): void;
}

/** Returns the warning of a search that skipped files. Throws if the search failed. */
function checkExit(
  { exitCode, connectionLost }: ChannelExit,
  stderr: string,
  request: SearchRequest,
  hasStarted: boolean,
): string | null {
  if (connectionLost) {
    throw new AppError('connectionLost', 'The connection ended the search');
  }
  assertDirectoryEntered(request.directory, exitCode);
  const detail = stderr.trim();
  if (!hasStarted) {
    throw new AppError('commandNotStarted', 'No header arrived', { detail });
  }
  const warning = FILE_ERROR.exec(detail)?.[1] ?? null;
  // Exit code 1 means that nothing matched.
  if (!warning && exitCode !== 0 && exitCode !== 1) {
    throw new AppError('searchFailed', `Exit code ${exitCode}`, { detail });
  }
  return warning;
}

export async function searchProject(
  shell: Pick<ConnectionLease, 'startCommand'>,
  request: SearchRequest,
  { signal, onProgress }: SearchOptions,
): Promise<SearchResult> {
  // Copying a whole line includes its line break.
  const query = request.query.replace(/^[\r\n]+|[\r\n]+$/g, '');
  if (query === '' || query.includes('\n')) {
    throw new AppError('searchQueryInvalid', 'query must be exactly one line');
  }

  const parser = new MatchParser();
  const completion = createDeferred<ChannelExit | 'limit' | 'cancelled'>();
  let stderr = '';
  let isFinished = false;
  let progressTimer: ReturnType<typeof setTimeout> | undefined;
  const getProgress = () => ({
    directory: parser.directory,
    matches: parser.matches.slice(0, MAX_MATCH_COUNT),
  });

  function handleStdout(chunk: Uint8Array): void {
    if (isFinished) {
      return;
    }
    parser.pushChunk(chunk);
    if (parser.matches.length > MAX_MATCH_COUNT) {
      completion.resolve('limit');
    }
    progressTimer ??= setTimeout(() => {
      progressTimer = undefined;
      onProgress(getProgress());
    }, PROGRESS_INTERVAL_MS);
  }

  onAbort(signal, () => completion.resolve('cancelled'));
  const pendingChannel = shell.startCommand(
    buildSearchCommand({ ...request, query }),
    {
      onStdout: handleStdout,
      onStderr(chunk) {
        stderr = (stderr + decodeUtf8(chunk)).slice(0, MAX_STDERR_LENGTH);
      },
      onClose: completion.resolve,
    },
  );
  pendingChannel.catch(completion.reject);

  try {
    const end = await completion.promise;
    if (typeof end === 'string') {
      return { ...getProgress(), ending: end, warning: null };
    }
    const warning = checkExit(end, stderr, request, parser.directory !== '');
    return { ...getProgress(), ending: 'complete', warning };
  } finally {
    isFinished = true;
    clearTimeout(progressTimer);
    pendingChannel.then(closeQuietly, completion.reject);
  }
}
