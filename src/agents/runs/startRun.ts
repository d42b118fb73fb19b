import type { ConnectionLease } from '../../services/connections/types';
import { encodeUtf8 } from '../../utils/utf8';
import type { TurnLaunch } from '../AgentAdapter';
import type { Instruction } from '../transcript/items';
import { LOG_VERSION, type RunStartedRecord } from './logRecords';
import { runServerScript } from './runServerScript';
import {
  CHATS_DIRECTORY,
  END_RUN_FUNCTIONS,
  HAS_STARTED_FUNCTION,
  LOCK_FUNCTIONS,
  RUN_ID_VARIABLE,
} from './shellFunctions';

const START_RESULTS = [
  /** Now or by an earlier attempt. */
  'started',
  /** It has not run and never will under this ID. */
  'cancelled',
  /** Another run holds the chat's lock. */
  'busy',
  'projectMissing',
  'cliMissing',
] as const;

/**
 * Claims the run. Stdin is checked against its size first, since a cut link only truncates it. The
 * run's `mkdir` fails for a repeated attempt, and for a run that was stopped before it started.
 */
const CLAIM_RUN = `refuse() { rm -f $incoming; echo $1; exit; }
incoming=instruction.$$
read -r api_key && cat >$incoming && [ $(wc -c <$incoming) -eq $byte_count ] || refuse
clear_stale_lock
[ -d $run ] && has_started && refuse started
[ -d "$project" ] || refuse projectMissing
(PATH=$search_path; command -v $program >/dev/null) || refuse cliMissing
ln -s $run_id:$$ lock || refuse busy
if ! mkdir $run; then
  rm lock
  has_started && refuse started
  [ -d $run ] && refuse cancelled || refuse
fi
mv $incoming $run/instruction && mkfifo $run/stdin && {
  [ -s log ] || echo '{"type":"paguro.log","version":${LOG_VERSION},"id":"'$run_id'"}'
  echo
  head -n 1 $run/instruction
} >>log || { rm -r $run lock; refuse; }
echo started
exec </dev/null >/dev/null 2>&1`;

/** The pipeline's first part runs the CLI. Its last part feeds stdin and acts on the trigger. */
const SUPERVISE_RUN = `start_time=$(date +%s)
{
  (
    cd "$project" || exit
    umask $user_umask
    export PATH="$search_path" ${RUN_ID_VARIABLE}=$run_id
    run=$OLDPWD/$run
    eval "$launch_script"
  ) <&3 3<&- 2>$run/stderr &
  echo $! >$run/pid
  [ -e $run/stop ] && kill -KILL $!
  wait $!
  echo $? >$run/exit
} 3<$run/stdin | tee -a log | {
  exec 3>$run/stdin
  tail -n +2 $run/instruction >&3 &
  [ $trigger_action = closeStdin ] || exec 3>&-
  LC_ALL=C grep -Eq "$trigger_pattern" && [ $trigger_action = interrupt ] && kill -INT $(cat $run/pid)
  exec 3>&-
  cat
}
exit_code=$(cat $run/exit)
end_run $run_id \${exit_code:-null} $(($(date +%s) - start_time))
rm lock`;

const SUPERVISOR_SCRIPT = `rm $0
user_umask=$1 run_id=$2 byte_count=$3 project=$4 search_path=$5 program=$6
trigger_pattern=$7 trigger_action=$8 launch_script=$9 run=runs/$2
shift 9
${LOCK_FUNCTIONS}
${END_RUN_FUNCTIONS}
${HAS_STARTED_FUNCTION}
${CLAIM_RUN}
${SUPERVISE_RUN}`;

/** `cat` returns once the supervisor has reported and closed its output. macOS has no `setsid`. */
const DETACH_SCRIPT = `user_umask=$(umask)
umask 077
mkdir -p ${CHATS_DIRECTORY}/$1/runs && cd ${CHATS_DIRECTORY}/$1 && chmod 700 ../.. &&
  printf '%s\\n' "$2" >run.$$.sh || exit
shift 2
{ $(command -v setsid || echo nohup) sh run.$$.sh $user_umask "$@" <&3 3<&- 2>&1 & } 3<&0 | cat`;

export interface RunRequest {
  chatId: string;
  instruction: Instruction;
  sessionId: string | null;
  projectDirectory: string;
  searchPath: string;
  program: string;
  launch: TurnLaunch;
  apiKey: string | null;
}

/** Safe to repeat: an instruction runs at most once. The key and the text travel on stdin only. */
export function startRun(lease: ConnectionLease, request: RunRequest) {
  const { launch, sessionId } = request;
  // `has_started` expects the ID first.
  const { id, ...fields } = request.instruction;
  const record: RunStartedRecord = {
    type: 'paguro.runStarted',
    instruction: { id, ...fields },
    startedAt: Date.now(),
    projectDirectory: request.projectDirectory,
    sessionId,
  };
  const instructionFile = `${JSON.stringify(record)}\n${launch.stdin}`;
  return runServerScript(lease, START_RESULTS, {
    script: DETACH_SCRIPT,
    args: [
      request.chatId,
      SUPERVISOR_SCRIPT,
      id,
      String(encodeUtf8(instructionFile).length),
      request.projectDirectory,
      request.searchPath,
      request.program,
      launch.trigger.pattern,
      launch.trigger.action,
      launch.command.script,
      ...(launch.command.args ?? []),
    ],
    stdin: `${request.apiKey ?? ''}\n${instructionFile}`,
  });
}
