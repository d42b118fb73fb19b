// POSIX sh shared by the server scripts. They run in a chat's directory, which docs/agent-runs.md
// describes. Comments stay out of the scripts, because Dropbear limits a command to 9,000 bytes.

export const CHATS_DIRECTORY = '"$HOME"/.paguro/chats';

/** Set for the CLI, so that a stop also finds the commands that have left its process tree. */
export const RUN_ID_VARIABLE = 'PAGURO_RUN_ID';

const MAX_STDERR_BYTES = 2_000;

/**
 * The lock is a symbolic link to `RUN_ID:PID`, so it is created with its content in one step. After
 * a reboot another process can have that PID, so the run ID must be on its command line too.
 */
export const LOCK_FUNCTIONS = `read_lock() {
  lock=$(readlink lock) && lock_run_id=\${lock%:*} lock_pid=\${lock#*:}
}
is_lock_alive() {
  if [ -d /proc/self ]; then cat /proc/$lock_pid/cmdline; else ps -ww -o args= -p $lock_pid; fi 2>/dev/null |
    tr '\\0' ' ' | grep -q $lock_run_id
}`;

/** The record starts with a newline, in case the CLI died in the middle of a line. */
export const END_RUN_FUNCTIONS = `end_run() {
  [ -e runs/$1/stop ] && is_stopped=true || is_stopped=false
  printf '\\n{"type":"paguro.runEnded","runId":"%s","exitCode":%s,"durationSeconds":%s,"isStopped":%s,"stderrHex":"%s"}\\n' \\
    $1 $2 $3 $is_stopped "$(tail -c ${MAX_STDERR_BYTES} runs/$1/stderr 2>/dev/null | od -An -v -tx1 | tr -dc 0-9a-f)" >>log
}
clear_stale_lock() {
  read_lock && ! is_lock_alive && end_run $lock_run_id null null &&
    [ "$(readlink lock)" = $lock ] && rm -f lock
}`;

export const HAS_STARTED_FUNCTION = `has_started() {
  LC_ALL=C grep -qs '^{"type":"paguro.runStarted","instruction":{"id":"'$run_id log
}`;
