import { AppError, type ErrorCode } from '../../utils/errors';
import type { ConnectionLease, RemoteCommand } from '../connections/types';
import {
  assertDirectoryEntered,
  buildProjectCommand,
} from '../projects/projectCommand';

const GIT_MISSING_EXIT_CODE = 98;
/** A hook can print a whole test run. Its end names the cause. */
const MAX_DETAIL_LENGTH = 1_500;

/**
 * The command has no terminal, and these variables turn off every other way to ask for input.
 * LANGUAGE keeps the messages that `FAILURE_PATTERNS` match, without changing a hook's encoding.
 */
const ENVIRONMENT_SCRIPT = `command -v git >/dev/null || exit ${GIT_MISSING_EXIT_CODE}
export LANGUAGE=en GIT_TERMINAL_PROMPT=0 GIT_ASKPASS= GIT_EDITOR=: GIT_SEQUENCE_EDITOR=: GCM_INTERACTIVE=never SSH_ASKPASS_REQUIRE=never
unset DISPLAY`;

const FAILURE_PATTERNS: [ErrorCode, RegExp][] = [
  [
    'gitNotRepository',
    /^fatal: (not a git repo|this operation must be run in)/i,
  ],
  ['gitIdentityMissing', /Please tell me who you are/],
  ['gitNothingStaged', /^(nothing|no changes) (added )?to commit/m],
  [
    'gitCredentialsNeeded',
    /terminal prompts disabled|Authentication failed|Permission denied \(|Host key verification failed/,
  ],
  [
    'gitBranchesDiverged',
    /reconcile divergent branches\.$|Not possible to fast-forward/m,
  ],
  ['gitPushBehind', /\[rejected\].*\((fetch first|non-fast-forward)\)/],
  ['gitNoUpstream', /There is no tracking information/],
  ['gitNoRemote', /No configured push destination/],
  ['gitRebaseConflict', /git rebase --continue/],
  ['gitMergeConflict', /Automatic merge failed/],
];

export function classifyGitFailure(output: string): AppError {
  const code = FAILURE_PATTERNS.find(([, pattern]) =>
    pattern.test(output),
  )?.[0];
  return new AppError(code ?? 'gitFailed', 'git exited with an error', {
    detail: output.trim().slice(-MAX_DETAIL_LENGTH),
  });
}

/** Rejects with the cause unless the script exits with 0. */
export async function runGit(
  lease: ConnectionLease,
  directory: string,
  { script, args }: RemoteCommand,
  signal?: AbortSignal,
) {
  const result = await lease.runCommand(
    buildProjectCommand(directory, {
      script: `${ENVIRONMENT_SCRIPT}\n${script}`,
      args,
    }),
    { signal },
  );
  assertDirectoryEntered(directory, result.exitCode);
  if (result.exitCode === GIT_MISSING_EXIT_CODE) {
    throw new AppError('gitMissing', 'git is not on PATH');
  }
  if (result.exitCode !== 0) {
    throw classifyGitFailure(result.stderr);
  }
  return result;
}

/** Replaces each argument, one of a change's `escapedPaths`, with its bytes. The dot keeps a final newline. */
export const UNESCAPE_PATHS_SCRIPT = `for name; do name=$(printf %b. "$name"); shift; set -- "$@" "\${name%.}"; done`;
