import fc from 'fast-check';
import { AGENT_IDS } from '../../../src/agents/agentIds';
import { AGENTS } from '../../../src/agents/agents';
import { unwrapShellCommand } from '../../../src/agents/codex/unwrapShellCommand';
import {
  applyLogLine,
  interruptRun,
} from '../../../src/agents/transcript/applyLogLine';
import {
  createTranscriptState,
  settleItem,
  transcriptStateSchema,
} from '../../../src/agents/transcript/transcriptState';
import { buildRunEnded, buildRunStarted } from '../../support/agentLogLines';
import { generateLogRecords, PROPERTY_OPTIONS } from './logArbitraries';

function readRecords(agent, records: unknown[]) {
  const state = createTranscriptState();
  records.forEach(record =>
    applyLogLine(state, JSON.stringify(record), AGENTS[agent]),
  );
  return state;
}

function readRun(agent, events: unknown[], endFields = {}) {
  const started = buildRunStarted('Hello');
  return readRecords(agent, [
    started,
    ...events,
    buildRunEnded(started.instruction.id, endFields),
  ]).items;
}

describe.each(AGENT_IDS)('any log of %s', agent => {
  const checkLogs = (check: (records: unknown[]) => void) =>
    fc.assert(fc.property(generateLogRecords(agent), check), PROPERTY_OPTIONS);

  test('gives a state that can be stored and read back', () => {
    checkLogs(records => {
      const stored = JSON.parse(JSON.stringify(readRecords(agent, records)));
      expect(transcriptStateSchema.parse(stored)).toEqual(stored);
    });
  });

  test('gives each item its own ID', () => {
    checkLogs(records => {
      const { items } = readRecords(agent, records);
      expect(new Set(items.map(item => item.id)).size).toBe(items.length);
    });
  });

  test('ends each run once, and leaves no item unsettled', () => {
    checkLogs(records => {
      const state = readRecords(agent, records);
      interruptRun(state);
      const boundaries = state.items.map(
        ({ type }) => ({ instruction: '(', runEnd: ')' })[type],
      );
      expect(boundaries.join('')).toMatch(/^(\(\))+$/);
      expect(state.items.map(settleItem)).toEqual(state.items);
    });
  });
});

test.each([
  ['agentA', "error: unknown option '--replay-user-messages'", 'cliOutdated'],
  [
    'agentB',
    "error: unexpected argument '--ignore-rules' found",
    'cliOutdated',
  ],
  ['agentB', 'Error: thread 1 already has an active writer', 'sessionBusy'],
  ['agentB', 'Error loading config.toml: línea 3', 'cliFailed'],
])('%s exiting with "%s" is explained as %s', (agent, stderr, reason) => {
  const items = readRun(agent, [], {
    exitCode: 2,
    stderrHex: Buffer.from(stderr).toString('hex'),
  });

  expect(items.at(-1)).toMatchObject({
    outcome: 'failed',
    failure: { reason, detail: stderr },
  });
});

test('a Codex turn that recovers from a dropped stream completes', () => {
  const items = readRun('agentB', [
    { type: 'error', message: 'Reconnecting... 1/5 (stream disconnected)' },
    { type: 'turn.completed' },
  ]);

  expect(items.at(-1)).toMatchObject({ outcome: 'completed', failure: null });
});

test.each([
  [['add', 'update'], ['added']],
  [['add', 'delete'], []],
  [['delete', 'add'], ['modified']],
  [['update', 'delete'], ['deleted']],
])('the changes %j to one file sum up to %j', (kinds, expectedChanges) => {
  const events = kinds.map(kind => ({
    type: 'item.completed',
    item: { id: kind, type: 'file_change', changes: [{ path: 'a.txt', kind }] },
  }));

  expect(readRun('agentB', events).at(-1).changedFiles).toEqual(
    expectedChanges.map(change => ({ path: '/srv/app/a.txt', change })),
  );
});

test("a subagent's text is not shown as the reply", () => {
  const items = readRun('agentA', [
    {
      type: 'stream_event',
      parent_tool_use_id: 't',
      event: { delta: { text: 'Inner' } },
    },
    {
      type: 'assistant',
      parent_tool_use_id: 't',
      message: { content: [{ type: 'text', text: 'Inner' }] },
    },
  ]);

  expect(items.map(item => item.type)).toEqual(['instruction', 'runEnd']);
});

test('unwrapShellCommand undoes both kinds of quoting', () => {
  const command = fc.string({
    unit: fc.constantFrom(...'ab \'"\\$`\n'),
    minLength: 1,
  });
  fc.assert(
    fc.property(command, text => {
      expect(
        unwrapShellCommand(`/bin/bash -lc '${text.replaceAll("'", `'"'"'`)}'`),
      ).toBe(text);
      expect(
        unwrapShellCommand(`zsh -c "${text.replace(/["\\$`]/g, '\\$&')}"`),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test('unwrapShellCommand leaves a command line with further words unchanged', () => {
  expect(unwrapShellCommand("sh -c 'echo $0' name")).toBe(
    "sh -c 'echo $0' name",
  );
});

test("Codex's wait for a subagent is a step", () => {
  const item = {
    id: 'item_1',
    type: 'collab_tool_call',
    tool: 'wait',
    prompt: null,
    status: 'completed',
  };

  const [, step] = readRun('agentB', [{ type: 'item.completed', item }]);

  expect(step).toMatchObject({
    action: { kind: 'subagent', title: 'wait' },
    status: 'completed',
  });
});
