import type { ConnectionLease } from '../../services/connections/types';
import { IMAGES_DIRECTORY, toHomeRelativePath } from './remotePaths';
import { runServerScript } from './runServerScript';
import {
  CHATS_DIRECTORY,
  HAS_STARTED_FUNCTION,
  LOCK_FUNCTIONS,
  RUN_ID_VARIABLE,
} from './shellFunctions';

const IS_RUNNING_FUNCTIONS = `${LOCK_FUNCTIONS}
is_running() { read_lock && [ $lock_run_id = $run_id ] && is_lock_alive; }`;

/** The CLI and its descendants. Minimal Linux images have /proc but no `ps`. */
const LIST_PIDS_FUNCTION = `list_pids() {
  if [ -d /proc/self ]; then
    grep -l ${RUN_ID_VARIABLE}=$run_id /proc/[0-9]*/environ | cut -d / -f 3
  fi
  is_running || return
  if [ -d /proc/self ]; then cat /proc/[0-9]*/stat | sed 's/(.*) .//'; else ps -A -o pid= -o ppid=; fi |
    awk -v root="$(cat runs/$run_id/pid)" '{ parent[$1] = $2 }
      END { for (pid in parent) for (id = pid; id > 1 && id in parent; id = parent[id]) if (id == root) print pid }'
}`;

/** SIGINT lets the CLI save its session. It is repeated, because the CLI ignores it while starting. */
const STOP_FUNCTIONS = `${IS_RUNNING_FUNCTIONS}
${LIST_PIDS_FUNCTION}
pause() { sleep 0.3 || sleep 1; }
stop_run() {
  mkdir -p runs/$run_id && touch runs/$run_id/stop
  pids=$(list_pids)
  for attempt in 1 2 3 4 5 6 7 8 9 10; do
    is_running || break
    kill -INT $(cat runs/$run_id/pid)
    pause
  done
  for pid in $pids $(list_pids); do kill -TERM $pid && survivors="$survivors $pid"; done
  [ -z "$survivors" ] || { pause; kill -KILL $survivors $(list_pids); }
} 2>/dev/null`;

const STOP_SCRIPT = `run_id=$2
umask 077
mkdir -p ${CHATS_DIRECTORY}/$1 && cd ${CHATS_DIRECTORY}/$1 || exit
${STOP_FUNCTIONS}
${HAS_STARTED_FUNCTION}
stop_run
if has_started; then echo stopped; else echo cancelled; fi`;

/** `mkdir` admits one answer per request. Opening the FIFO read-write never blocks. */
const ANSWER_SCRIPT = `run_id=$2
${IS_RUNNING_FUNCTIONS}
IFS= read -r answer || exit
if cd ${CHATS_DIRECTORY}/$1 && is_running; then
  if mkdir runs/$run_id/answered.$3; then
    printf '%s\\n' "$answer" 1<>runs/$run_id/stdin
  fi
  [ -d runs/$run_id/answered.$3 ] || exit
fi
echo done`;

const DELETE_SCRIPT = `${STOP_FUNCTIONS}
if cd ${CHATS_DIRECTORY}/$1 && read_lock; then
  run_id=$lock_run_id
  stop_run
fi
if cd && cd "$2"/${IMAGES_DIRECTORY}; then
  rm -rf ./$1
  [ "$(ls -A)" = .gitignore ] && rm .gitignore && cd .. && rmdir ${IMAGES_DIRECTORY}
fi
rm -rf ${CHATS_DIRECTORY}/$1 && echo done`;

interface RunAddress {
  chatId: string;
  runId: string;
}

/** Ends the run and its commands. `cancelled` means that it had not started, and now never will. */
export function stopRun(lease: ConnectionLease, { chatId, runId }: RunAddress) {
  return runServerScript(lease, ['stopped', 'cancelled'], {
    script: STOP_SCRIPT,
    args: [chatId, runId],
  });
}

/** Safe to repeat: only the first answer to a request reaches the CLI. */
export async function sendAnswer(
  lease: ConnectionLease,
  { chatId, runId }: RunAddress,
  requestId: string,
  answerLine: string,
): Promise<void> {
  await runServerScript(lease, ['done'], {
    script: ANSWER_SCRIPT,
    args: [chatId, runId, requestId.replace(/[^\w-]/g, '_')],
    stdin: `${answerLine}\n`,
  });
}

/** Stops the chat's run and removes its log, run directories and images. */
export async function deleteRemoteChat(
  lease: ConnectionLease,
  chatId: string,
  projectPath: string,
): Promise<void> {
  await runServerScript(lease, ['done'], {
    script: DELETE_SCRIPT,
    args: [chatId, toHomeRelativePath(projectPath)],
  });
}
