import { AppError } from '../../utils/errors';
import type { RemoteCommand } from '../connections/types';

/** Neither Git, ripgrep nor grep exits with this code. */
const DIRECTORY_EXIT_CODE = 97;

/** A command lacks the PATH that a login profile sets, and an rc file may have left the home directory. */
const ENTER_DIRECTORY_SCRIPT = `PATH="$PATH:/usr/local/bin:/opt/homebrew/bin:$HOME/.local/bin:$HOME/.cargo/bin"
cd 2>/dev/null
cd "$1" 2>/dev/null || exit ${DIRECTORY_EXIT_CODE}
shift`;

/** Runs `command` in `directory`, which may be empty, relative to home or start with `~`. */
export function buildProjectCommand(
  directory: string,
  { script, args = [] }: RemoteCommand,
): RemoteCommand {
  const path = directory.startsWith('/')
    ? directory
    : `./${directory.replace(/^~(\/|$)/, '')}`;
  return {
    script: `${ENTER_DIRECTORY_SCRIPT}\n${script}`,
    args: [path, ...args],
  };
}

export function assertDirectoryEntered(
  directory: string,
  exitCode: number | null,
): void {
  if (exitCode === DIRECTORY_EXIT_CODE) {
    throw new AppError('projectDirectoryUnavailable', 'cd failed', {
      path: directory,
    });
  }
}
