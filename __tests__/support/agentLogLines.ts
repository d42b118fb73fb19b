import { randomUUID } from 'node:crypto';
import type {
  RunEndedRecord,
  RunStartedRecord,
} from '../../src/agents/runs/logRecords';

export function buildRunStarted(
  text: string,
  runId: string = randomUUID(),
): RunStartedRecord {
  return {
    type: 'paguro.runStarted',
    instruction: {
      id: runId,
      text,
      imageNames: [],
      startsNewSession: false,
      createdAt: 1,
    },
    startedAt: 1,
    projectDirectory: '/srv/app',
    sessionId: null,
  };
}

export function buildRunEnded(
  runId: string,
  fields: Partial<RunEndedRecord> = {},
): RunEndedRecord {
  return {
    type: 'paguro.runEnded',
    runId,
    exitCode: 0,
    isStopped: false,
    durationSeconds: 1,
    stderrHex: '',
    ...fields,
  };
}

export function buildCodexReply(text: string) {
  return {
    type: 'item.completed',
    item: { id: randomUUID(), type: 'agent_message', text },
  };
}

/** A whole Codex run, with `events` between its start and its successful end. */
export function buildCodexRun(text: string, events: unknown[]): unknown[] {
  const runId = randomUUID();
  return [
    buildRunStarted(text, runId),
    ...events,
    { type: 'turn.completed' },
    buildRunEnded(runId),
  ];
}

export function formatLogLines(records: unknown[]): string {
  return records.map(record => `${JSON.stringify(record)}\n`).join('');
}
