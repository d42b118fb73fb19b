import type { RemoteCommand } from '../../services/connections/types';

/** If `directory` cannot be entered, `cd` prints the cause and the shell starts at home. */
export function buildLoginShellCommand(directory: string): RemoteCommand {
  return {
    script: `case $1 in
  '' | '~') ;;
  '~/'*) cd -- "$HOME/\${1#??}" ;;
  *) cd -- "$1" ;;
esac
exec "\${SHELL:-/bin/sh}" -l`,
    args: [directory],
  };
}
