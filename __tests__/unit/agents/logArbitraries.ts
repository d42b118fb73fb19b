import fc from 'fast-check';
import { buildRunEnded, buildRunStarted } from '../../support/agentLogLines';

export const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };

const text = fc.string({ unit: 'grapheme', maxLength: 12 });
/** Few values, so that events refer to each other, repeat, and come out of order. */
const id = fc.constantFrom('1', '2', '3', '4', '5', '6');

const buildMessage = (type: string, block: object) => ({
  type,
  message: { content: [block] },
});

const claudeEvent = fc.oneof(
  text.map(value => ({
    type: 'stream_event',
    event: { delta: { text: value } },
  })),
  text.map(value => buildMessage('assistant', { type: 'text', text: value })),
  fc
    .record({
      id,
      name: fc.constantFrom(
        'Bash',
        'Edit',
        'Write',
        'TaskUpdate',
        'TodoWrite',
        'AskUserQuestion',
        'Other',
      ),
      input: fc.dictionary(
        fc.constantFrom(
          'command',
          'file_path',
          'content',
          'taskId',
          'subject',
          'todos',
          'questions',
        ),
        fc.oneof(text, fc.jsonValue({ maxDepth: 1 })),
      ),
    })
    .map(call => buildMessage('assistant', { type: 'tool_use', ...call })),
  fc
    .record({
      tool_use_id: id,
      is_error: fc.boolean(),
      content: fc.oneof(text, fc.jsonValue({ maxDepth: 1 })),
    })
    .map(result => buildMessage('user', { type: 'tool_result', ...result })),
  id.map(value => ({
    type: 'control_request',
    request_id: value,
    request: {
      subtype: 'can_use_tool',
      tool_name: 'Bash',
      tool_use_id: value,
      input: {},
    },
  })),
  id.map(value => ({
    type: 'control_response',
    response: { request_id: value, response: { behavior: 'allow' } },
  })),
  fc.boolean().map(isError => ({
    subtype: 'success',
    is_error: isError,
    type: 'result',
  })),
);

const codexEvent = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constantFrom('item.started', 'item.updated', 'item.completed'),
      item: fc.record({
        id,
        type: fc.constantFrom(
          'agent_message',
          'reasoning',
          'command_execution',
          'file_change',
          'todo_list',
          'other',
        ),
        status: fc.constantFrom('completed', 'failed'),
        text,
        command: text,
        aggregated_output: fc.option(text),
        changes: fc.array(
          fc.record({
            path: id,
            kind: fc.constantFrom('add', 'update', 'delete'),
          }),
          { maxLength: 3 },
        ),
        items: fc.array(fc.record({ text, completed: fc.boolean() }), {
          maxLength: 3,
        }),
      }),
    }),
  },
  fc.constant({ type: 'turn.completed' }),
  text.map(message => ({ type: 'error', message })),
);

/** The records of several runs. Some have no end record, as after a crash. */
export function generateLogRecords(
  agent: 'agentA' | 'agentB',
): fc.Arbitrary<unknown[]> {
  const event = fc.oneof(
    { weight: 9, arbitrary: agent === 'agentA' ? claudeEvent : codexEvent },
    fc.jsonValue({ maxDepth: 1 }),
  );
  const run = fc.record({
    text,
    events: fc.array(event, { maxLength: 40, size: 'max' }),
    hasEnd: fc.boolean(),
  });
  return fc.array(run, { minLength: 1, maxLength: 10 }).map(runs =>
    runs.flatMap(({ events, hasEnd, ...instruction }, index) => {
      const runId = `00000000-0000-4000-8000-00000000000${index}`;
      return [
        buildRunStarted(instruction.text, runId),
        ...events,
        ...(hasEnd ? [buildRunEnded(runId)] : []),
      ];
    }),
  );
}
