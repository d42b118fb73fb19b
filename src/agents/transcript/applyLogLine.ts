import { Buffer } from 'buffer';
import { AppError } from '../../utils/errors';
import type { AgentAdapter } from '../AgentAdapter';
import {
  LOG_VERSION,
  logRecordSchema,
  type RunEndedRecord,
  type RunStartedRecord,
} from '../runs/logRecords';
import { stripEscapeSequences } from '../stripEscapeSequences';
import { applyAgentEvent } from './applyAgentEvent';
import type { ItemOfType } from './items';
import {
  settleItem,
  type RunState,
  type TranscriptState,
} from './transcriptState';

const RECENT_RUN_COUNT = 50;
const LOG_RECORD_PREFIX = '{"type":"paguro.';

type RunResult = Pick<ItemOfType<'runEnd'>, 'outcome' | 'failure'>;

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    // A launcher's own output, or a line cut short by a crash.
    return null;
  }
}

function finishRun(
  state: TranscriptState,
  run: RunState,
  result: RunResult,
  durationSeconds: number | null,
): void {
  state.items = state.items.map(settleItem);
  state.items.push({
    type: 'runEnd',
    id: `runEnd:${state.nextItemNumber++}`,
    ...result,
    tasks: run.hasTaskUpdates ? state.tasks : [],
    changedFiles: run.changedFiles,
    durationSeconds,
  });
  state.run = null;
  state.isUnread ||= result.outcome !== 'stopped';
}

/** Ends the active run, if any, when the server has no such run and its log does not say why. */
export function interruptRun(state: TranscriptState): void {
  if (state.run) {
    finishRun(
      state,
      state.run,
      { outcome: 'interrupted', failure: null },
      null,
    );
  }
}

export function beginRun(
  state: TranscriptState,
  {
    instruction,
    startedAt,
    projectDirectory,
    sessionId,
  }: Omit<RunStartedRecord, 'type'>,
): void {
  interruptRun(state);
  if (!sessionId || state.tasks.every(task => task.status === 'completed')) {
    state.tasks = [];
  }
  state.items.push({ type: 'instruction', ...instruction });
  state.lastInstruction = instruction;
  state.sessionId = sessionId;
  state.recentRunIds = [...state.recentRunIds, instruction.id].slice(
    -RECENT_RUN_COUNT,
  );
  state.run = {
    id: instruction.id,
    startedAt,
    projectDirectory,
    hasTaskUpdates: false,
    changedFiles: [],
    openRequests: [],
    isCompleted: false,
    failure: null,
  };
}

/** The exit code does not tell: Claude Code exits with 0 when it is stopped, and Codex with 1. */
function getRunResult(
  run: RunState,
  record: RunEndedRecord,
  adapter: AgentAdapter,
): RunResult {
  if (run.isCompleted) {
    return { outcome: 'completed', failure: null };
  }
  if (record.isStopped) {
    return { outcome: 'stopped', failure: null };
  }
  if (record.exitCode === null) {
    return { outcome: 'interrupted', failure: null };
  }
  const stderr = stripEscapeSequences(
    Buffer.from(record.stderrHex, 'hex').toString(),
  ).trim();
  return {
    outcome: 'failed',
    failure:
      run.failure ?? adapter.explainExit(stderr || `exit ${record.exitCode}`),
  };
}

/** Changes `state` in place. A line that it does not know is skipped. */
export function applyLogLine(
  state: TranscriptState,
  line: string,
  adapter: AgentAdapter,
): void {
  const { run } = state;
  if (!line.startsWith(LOG_RECORD_PREFIX)) {
    if (run && line !== '') {
      adapter
        .parseEvents(parseJson(line))
        .forEach(event => applyAgentEvent(state, run, event));
    }
    return;
  }
  const record = logRecordSchema.safeParse(parseJson(line)).data;
  if (record?.type === 'paguro.log') {
    if (record.version > LOG_VERSION) {
      throw new AppError(
        'agentLogTooNew',
        `Log version ${record.version} exceeds ${LOG_VERSION}`,
      );
    }
    state.logId = record.id;
  } else if (record?.type === 'paguro.runStarted') {
    beginRun(state, record);
  } else if (record && record.runId === run?.id) {
    finishRun(
      state,
      run,
      getRunResult(run, record, adapter),
      record.durationSeconds,
    );
  }
}
