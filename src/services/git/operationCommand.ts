import type { RemoteCommand } from '../connections/types';
import { UNESCAPE_PATHS_SCRIPT } from './runGit';
import type { GitOperation } from './types';

/** A branch without an upstream is published to the default remote, `origin` or the only remote. */
const PUSH_SCRIPT = `remotes=$(git remote)
remote=$(git config remote.pushDefault || echo "$remotes" | grep -x origin || echo "$remotes")
if git rev-parse '@{upstream}' >/dev/null 2>&1 || ! git remote get-url -- "$remote" >/dev/null 2>&1
then git push
else git push --set-upstream -- "$remote" HEAD
fi`;

function buildGitCommand(operation: GitOperation): RemoteCommand {
  switch (operation.type) {
    case 'stage':
    case 'unstage': {
      const subcommand = operation.type === 'stage' ? 'add -A' : 'reset -q';
      return {
        script: `${UNESCAPE_PATHS_SCRIPT}\ngit --literal-pathspecs ${subcommand} -- "$@"`,
        args:
          operation.target === 'all' ? ['.'] : operation.target.escapedPaths,
      };
    }
    case 'commit':
      // On stdin, a message that a dropped link cuts short would still be committed.
      return { script: 'git commit -m "$1"', args: [operation.message] };
    case 'pull':
      return {
        script: 'git pull --no-edit "$@"',
        args: operation.strategy === 'merge' ? ['--no-rebase', '--ff'] : [],
      };
    case 'push':
      return { script: PUSH_SCRIPT };
  }
}

/** The output is held until Git exits, so that a dropped link cannot stop it halfway with SIGPIPE. */
export function buildOperationCommand(operation: GitOperation): RemoteCommand {
  const { script, args } = buildGitCommand(operation);
  return {
    script: `output=$({ ${script}\n} 2>&1) || { printf %s "$output" >&2; exit 1; }`,
    args,
  };
}
