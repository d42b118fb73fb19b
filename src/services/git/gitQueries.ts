import { parseDiffLines } from '../../utils/diffLines';
import type { ConnectionLease, RemoteCommand } from '../connections/types';
import { parseStatus } from './parseStatus';
import { classifyGitFailure, runGit, UNESCAPE_PATHS_SCRIPT } from './runGit';
import type { GitChange, GitDiff, GitStatus } from './types';

/** About 7,000 modified files, or 25,000 lines of a diff. */
const MAX_OUTPUT_BYTES = 1024 * 1024;
const EXIT_CODE_SUFFIX = /\0(\d+)$/;

/** By default, `git status` locks the index, which fails a `git add` that runs at the same time. */
const STATUS_SCRIPT = `export GIT_OPTIONAL_LOCKS=0
git rev-parse --show-toplevel && printf '\\0' && {
  git -c log.showSignature=false log -1 --format='%h %s' 2>/dev/null
  printf '\\0'
  git -c core.quotePath=true -c status.relativePaths=false status --porcelain=v2 --branch -uall
}`;

const DIFF_COMMAND =
  'git --literal-pathspecs diff --no-color --no-ext-diff --submodule=short -M';
const DIFF_SCRIPTS = {
  staged: `${DIFF_COMMAND} --cached -- "$@"`,
  unstaged: `${DIFF_COMMAND} -- "$@"`,
  conflicted: `${DIFF_COMMAND} HEAD -- "$@"`,
  // With --no-index, exit code 1 means that the files differ.
  untracked: `${DIFF_COMMAND} --no-index /dev/null "./$1" || [ $? = 1 ]`,
};

async function readLimitedOutput(
  lease: ConnectionLease,
  directory: string,
  { script, args }: RemoteCommand,
  signal?: AbortSignal,
): Promise<{ text: string; isTruncated: boolean }> {
  const { stdout, stderr } = await runGit(
    lease,
    directory,
    {
      script: `{ ${script}\nprintf '\\0%s' $?; } | head -c ${MAX_OUTPUT_BYTES}`,
      args,
    },
    signal,
  );
  const suffix = EXIT_CODE_SUFFIX.exec(stdout);
  if (suffix && suffix[1] !== '0') {
    throw classifyGitFailure(stderr);
  }
  return { text: stdout.slice(0, suffix?.index), isTruncated: !suffix };
}

/** The status of the repository that contains `directory`. */
export async function fetchGitStatus(
  lease: ConnectionLease,
  directory: string,
  signal?: AbortSignal,
): Promise<GitStatus> {
  const { text, isTruncated } = await readLimitedOutput(
    lease,
    directory,
    { script: STATUS_SCRIPT },
    signal,
  );
  const [rootLine = '', lastCommit = '', status = ''] = text.split('\0');
  return {
    ...parseStatus(status),
    rootDirectory: rootLine.slice(0, -1),
    lastCommit: lastCommit.trim() || null,
    isTruncated,
  };
}

export async function fetchGitDiff(
  lease: ConnectionLease,
  rootDirectory: string,
  { kind, area, escapedPaths }: GitChange,
  signal?: AbortSignal,
): Promise<GitDiff> {
  const script = DIFF_SCRIPTS[kind === 'untracked' ? kind : area];
  const { text, isTruncated } = await readLimitedOutput(
    lease,
    rootDirectory,
    { script: `${UNESCAPE_PATHS_SCRIPT}\n${script}`, args: escapedPaths },
    signal,
  );
  return { lines: parseDiffLines(text), isTruncated };
}
