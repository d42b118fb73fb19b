import type { TerminalSize } from '../../platform/remote/ssh';
import type { RemoteCommand } from '../../services/connections/types';
import { SCROLLBACK_LINE_COUNT } from '../pageProtocol';

export const EXIT_TMUX_MISSING = 90;
export const EXIT_TMUX_TOO_OLD = 91;
export const EXIT_SHELL_NOT_FOUND = 92;

/** The attach script prints this notification before it attaches to an existing shell. */
export const RESUMING_NOTIFICATION = 'paguro-resuming';

const SOCKET_DIRECTORY = '"$HOME/.paguro/shells"';
/** tmux deletes a tenth of a full history at once. The remainder still fills the page's scrollback. */
const HISTORY_LIMIT = SCROLLBACK_LINE_COUNT * 1.2;
/** How long the last screen of a process that has exited waits for the app. */
const EXITED_RETENTION_SECONDS = 7 * 24 * 60 * 60;

/** A non-interactive login often lacks the directories of Homebrew, MacPorts and user installs. */
const EXTEND_PATH = `command -v tmux >/dev/null ||
  PATH="$PATH:/usr/local/bin:/opt/homebrew/bin:/opt/local/bin:$HOME/.local/bin"`;

/**
 * tmux stops reading from the pane while all of its clients are blocked, as the client of a dead
 * connection is. This second client receives no output, so it never blocks. Its stdin is a FIFO
 * that never ends.
 *
 * It also holds the pane's terminal open. Otherwise a tmux built with libutempter sees the hangup
 * first, loses SIGCHLD while it updates utmp, and never runs the `pane-died` hook.
 */
const ATTACH_IDLE_CLIENT = `(exec 3>#{pane_tty}; mkfifo #{socket_path}.in && exec <>#{socket_path}.in && rm #{socket_path}.in
TMUX= exec tmux -NS #{socket_path} -C attach-session -f no-output,ignore-size ";" wait-for -S idle) >/dev/null 2>&1 || true`;

/**
 * The client of a dead connection has unsent output, so it neither detaches nor lets the server
 * exit. The loop ends once it is gone.
 */
const KILL_STALE_CLIENTS = `while pids=$(tmux -S "$socket" list-clients -F '#{?#{m:*pause-after*,#{client_flags}},#{client_pid},}') &&
  [ -n "$pids" ] && kill -KILL $pids; do :; done`;

/**
 * tmux crashes if an attached client leaves while a control client connects (seen up to 3.6). So
 * this runs after the idle client has attached, and after stale clients are gone.
 */
const ATTACH_APP_CLIENT =
  "attach-session -f pause-after=1 ';' wait-for -S attached";

/** Control mode does not report a dead pane, but it reports a rename that comes from a client. */
const PANE_DIED_HOOK = `run-shell -b "tmux -S #{socket_path} rename-session exited" ; run-shell -bC -d ${EXITED_RETENTION_SECONDS} kill-server`;

/** Runs in the pane, once the app receives its output. Without the TMUX variables, the user's own tmux works. */
const START_PANE = `tmux wait-for attached
cd; unset OLDPWD TMUX TMUX_PANE TERM_PROGRAM TERM_PROGRAM_VERSION
for argument do set -- "$@" "\${argument%.}"; shift; done`;
/** As the session leader, the shell receives the hangup and passes it on to its jobs. */
const RUN_SHELL = `${START_PANE}
exec "$@"`;
/** tmux discards output that it has not read when the pane's process exits. */
const RUN_COMMAND = `${START_PANE}
trap : INT QUIT; "$@"; exit_code=$?; sleep 1; exit $exit_code`;

/**
 * Each shell has its own tmux server, so a flood or a crash affects no other tab. The socket path
 * is relative, because an absolute one can exceed the limit of 104 bytes. Arguments get a final
 * dot, because tmux reads a final semicolon as a command separator.
 */
const ATTACH_SCRIPT = `socket=./$1 may_create=$2 columns=$3 rows=$4 pane_script=$5; shift 5
${EXTEND_PATH}
command -v tmux >/dev/null || exit ${EXIT_TMUX_MISSING}
case $(tmux -V) in
  'tmux '[0-2].* | 'tmux 3.'[01] | 'tmux 3.'[01][!0-9]*) exit ${EXIT_TMUX_TOO_OLD} ;;
esac
(umask 077 && mkdir -p ${SOCKET_DIRECTORY}) && cd ${SOCKET_DIRECTORY} && chmod 700 . .. || exit
unset TMUX

${KILL_STALE_CLIENTS}
if tmux -S "$socket" has-session; then
  echo %${RESUMING_NOTIFICATION}
  exec tmux -uNS "$socket" -C ${ATTACH_APP_CLIENT}
fi

[ "$may_create" = true ] || exit ${EXIT_SHELL_NOT_FOUND}
for argument do set -- "$@" "$argument."; shift; done
exec tmux -u -f /dev/null -S "$socket" -C \\
  set-option -g history-limit ${HISTORY_LIMIT} ';' \\
  set-option -g default-terminal xterm-256color ';' \\
  set-option -g remain-on-exit on ';' \\
  set-option -gq remain-on-exit-format '' ';' \\
  set-hook -g pane-died '${PANE_DIED_HOOK}' ';' \\
  new-session -d -x "$columns" -y "$rows" /bin/sh -c "$pane_script" sh "$@" ';' \\
  run-shell -b '${ATTACH_IDLE_CLIENT}' ';' wait-for idle ';' \\
  ${ATTACH_APP_CLIENT}`;

const TERMINATE_SCRIPT = `${EXTEND_PATH}
cd ${SOCKET_DIRECTORY} || exit 0
socket=./$1
${KILL_STALE_CLIENTS}
tmux -S "$socket" kill-server
rm -f "$socket" "$socket.lock" "$socket.in"`;

export interface AttachOptions {
  shellId: string;
  /** What the pane runs if the shell is not on the server. */
  command: RemoteCommand;
  isLoginShell: boolean;
  mayCreate: boolean;
  size: TerminalSize;
}

export function buildAttachCommand({
  shellId,
  command,
  isLoginShell,
  mayCreate,
  size,
}: AttachOptions): RemoteCommand {
  return {
    script: ATTACH_SCRIPT,
    args: [
      shellId,
      String(mayCreate),
      String(size.columns),
      String(size.rows),
      isLoginShell ? RUN_SHELL : RUN_COMMAND,
      ...['/bin/sh', '-c', command.script, 'sh', ...(command.args ?? [])],
    ],
  };
}

export function buildTerminateCommand(shellId: string): RemoteCommand {
  return { script: TERMINATE_SCRIPT, args: [shellId] };
}
