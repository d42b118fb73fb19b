import type { RemoteCommand } from '../../services/connections/types';
import { createId } from '../../utils/createId';
import type { AgentId } from '../agentIds';
import { AGENTS } from '../agents';
import { SHOW_COMMAND } from './terminalCommands';

/** A device code expires by then. */
const SIGN_IN_TIMEOUT_SECONDS = 900;

/** `script` gives the detached CLI a PTY. Earlier attempts end with a Ctrl-C through their FIFOs. */
const START_ATTEMPT = `for fifo in */stdin; do [ -p "$fifo" ] && printf '\\003' 1<>"$fifo"; done
rm -rf ./* && mkdir $3 && cd $3 && mkfifo stdin || exit
SHELL=/bin/sh setsid -f sh -c 'timeout ${SIGN_IN_TIMEOUT_SECONDS} script -qfec "cd; stty cols 80 rows 24; $0" /dev/null; echo $? >exit' "$2" \\
  <>stdin >output 2>&1`;

/** A failed attempt is removed, so that running the command again starts another. */
const ATTACH_TERMINAL = `stty raw -echo
exec 3<&0
cat <&3 1<>stdin &
input_pid=$!
while [ -p stdin ] && [ ! -s exit ]; do sleep 0.2; done &
tail -c +1 -f -s 0.2 --pid=$! output
kill $input_pid
[ "$(cat exit 2>/dev/null)" = 0 ] || { rm -rf "$PWD"; exit 1; }`;

/**
 * Detaching needs util-linux and GNU coreutils. Without them, the CLI runs in the terminal itself.
 * The trap gives Ctrl-C an exit code, which tells it from a dropped link.
 */
const SIGN_IN_SCRIPT = `${SHOW_COMMAND}
trap 'exit 1' INT
{ setsid -f true && script --version && tail --version; } >/dev/null 2>&1 || { $2; exit; }
umask 077
directory=$HOME/.paguro/signIn/\${2%% *}
mkdir -p "$directory" && cd "$directory" || exit
if ! cd ./$3 2>/dev/null; then
${START_ATTEMPT}
fi
${ATTACH_TERMINAL}`;

/** The sign-in outlives its terminal. Running the same command again replays its output and attaches to it. */
export function buildSignInCommand(
  agent: AgentId,
  searchPath: string,
): RemoteCommand {
  return {
    script: SIGN_IN_SCRIPT,
    args: [searchPath, AGENTS[agent].signInCommandLine, createId()],
  };
}
