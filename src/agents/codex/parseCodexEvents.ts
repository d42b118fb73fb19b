import { z } from 'zod';
import {
  createAction,
  createThinkingEvents,
  type AgentEvent,
} from '../transcript/events';
import type { AgentAction, ChangedFile } from '../transcript/items';
import { unwrapShellCommand } from './unwrapShellCommand';

const baseItemSchema = z.object({
  id: z.string(),
  status: z.string().default('completed'),
});

const itemSchema = z.discriminatedUnion('type', [
  baseItemSchema.extend({ type: z.literal('agent_message'), text: z.string() }),
  baseItemSchema.extend({ type: z.literal('reasoning'), text: z.string() }),
  baseItemSchema.extend({ type: z.literal('web_search'), query: z.string() }),
  baseItemSchema.extend({
    type: z.literal('command_execution'),
    command: z.string(),
    aggregated_output: z.string().catch(''),
  }),
  baseItemSchema.extend({
    type: z.literal('file_change'),
    changes: z.array(
      z.object({
        path: z.string(),
        kind: z.enum(['add', 'update', 'delete']).catch('update'),
      }),
    ),
  }),
  baseItemSchema.extend({
    type: z.literal('todo_list'),
    items: z.array(z.object({ text: z.string(), completed: z.boolean() })),
  }),
  baseItemSchema.extend({
    type: z.literal('collab_tool_call'),
    tool: z.string(),
    prompt: z.string().catch(''),
  }),
]);

const lineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('thread.started'), thread_id: z.guid() }),
  z.object({
    type: z.enum(['item.started', 'item.updated', 'item.completed']),
    item: itemSchema,
  }),
  z.object({ type: z.literal('turn.completed') }),
  z.object({
    type: z.literal('turn.failed'),
    error: z.object({ message: z.string() }),
  }),
  z.object({ type: z.literal('error'), message: z.string() }),
]);

const CHANGES_BY_KIND = {
  add: 'added',
  update: 'modified',
  delete: 'deleted',
} as const;

function parseItem(
  item: z.infer<typeof itemSchema>,
  isCompleted: boolean,
): AgentEvent[] {
  const isError = item.status !== 'completed';

  function createStepEvents(
    action: AgentAction,
    { stepId = item.id, output = '', changedFiles = [] as ChangedFile[] } = {},
  ): AgentEvent[] {
    const started = { type: 'stepStarted', stepId, action } as const;
    return isCompleted
      ? [started, { type: 'stepEnded', stepId, isError, output, changedFiles }]
      : [started];
  }

  switch (item.type) {
    case 'agent_message':
      return isCompleted ? [{ type: 'replyCompleted', text: item.text }] : [];
    case 'reasoning':
      return isCompleted ? createThinkingEvents(item.id, item.text) : [];
    case 'web_search':
      // The query is empty until then.
      return isCompleted
        ? createStepEvents(createAction('web', item.query))
        : [];
    case 'command_execution':
      return createStepEvents(
        createAction('command', unwrapShellCommand(item.command)),
        {
          output: item.aggregated_output,
        },
      );
    case 'file_change':
      return item.changes.flatMap(({ path, kind }) =>
        createStepEvents(createAction('edit', path), {
          stepId: `${item.id}:${path}`,
          changedFiles: [{ path, change: CHANGES_BY_KIND[kind] }],
        }),
      );
    case 'collab_tool_call':
      return createStepEvents(
        createAction('subagent', item.tool, { detail: item.prompt }),
      );
    case 'todo_list': {
      // Codex reports only whether a task is complete, and works through them in order.
      const currentIndex = item.items.findIndex(task => !task.completed);
      const tasks = item.items.map(({ text, completed }, index) => {
        const openStatus = index === currentIndex ? 'inProgress' : 'pending';
        return {
          id: String(index),
          text,
          status: completed ? 'completed' : openStatus,
        } as const;
      });
      return [{ type: 'tasksReplaced', tasks }];
    }
  }
}

function createFailureEvent(message: string): AgentEvent {
  const detail = message.replace(
    /^Reconnecting\.\.\. \d+\/\d+ \(([^]*)\)$/,
    '$1',
  );
  return { type: 'turnFailed', failure: { reason: 'providerError', detail } };
}

export function parseCodexEvents(json: unknown): AgentEvent[] {
  const line = lineSchema.safeParse(json).data;
  switch (line?.type) {
    case 'thread.started':
      return [{ type: 'sessionStarted', sessionId: line.thread_id }];
    case 'item.started':
    case 'item.updated':
    case 'item.completed':
      return parseItem(line.item, line.type === 'item.completed');
    case 'turn.completed':
      return [{ type: 'turnCompleted' }];
    case 'turn.failed':
      return [createFailureEvent(line.error.message)];
    case 'error':
      return [createFailureEvent(line.message)];
    default:
      return [];
  }
}
