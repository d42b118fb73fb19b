import { z } from 'zod';
import { createAction, type AgentEvent } from '../transcript/events';
import {
  questionSchema,
  type AgentAction,
  type AgentQuestion,
  type AgentTask,
  type ChangedFile,
} from '../transcript/items';

type ToolInput = Record<string, unknown>;

export const QUESTION_TOOL = 'AskUserQuestion';

/** These show as a question card or in the task list, or are bookkeeping. */
const TOOLS_WITHOUT_STEP = [
  QUESTION_TOOL,
  'TaskCreate',
  'TaskGet',
  'TaskList',
  'ToolSearch',
];

const taskStatusSchema = z
  .enum(['pending', 'in_progress', 'completed'])
  .transform((status): AgentTask['status'] =>
    status === 'in_progress' ? 'inProgress' : status,
  );

const taskUpdateSchema = z.object({
  taskId: z.string(),
  subject: z.string().optional(),
  status: z.union([taskStatusSchema, z.literal('deleted')]).optional(),
});

const todosSchema = z.array(
  z.object({ content: z.string(), status: taskStatusSchema }),
);

/** The result of TaskGet looks the same, but has a status. */
const createdTaskSchema = z.object({
  task: z.object({
    id: z.string(),
    subject: z.string(),
    status: z.never().optional(),
  }),
});

const fileResultSchema = z.object({
  type: z.string().optional(),
  filePath: z.string(),
  structuredPatch: z.array(
    z.object({
      oldStart: z.number(),
      oldLines: z.number(),
      newStart: z.number(),
      newLines: z.number(),
      lines: z.array(z.string()),
    }),
  ),
});

export function listQuestions(input: ToolInput): AgentQuestion[] {
  return z.array(questionSchema).safeParse(input.questions).data ?? [];
}

function formatReplacement(oldText: string, newText: string): string {
  const markLines = (marker: string, text: string) =>
    (text.match(/[^\n]*\n|[^\n]+/g) ?? []).map(
      line => marker + line.replace('\n', ''),
    );
  const removed = markLines('-', oldText);
  const added = markLines('+', newText);
  // Only a whole file is known to start at line 1.
  const header = oldText ? [] : [`@@ -1,0 +1,${added.length} @@`];
  return [...header, ...removed, ...added].join('\n');
}

export function describeToolCall(name: string, input: ToolInput): AgentAction {
  const getText = (key: string) =>
    typeof input[key] === 'string' ? input[key] : '';
  switch (name) {
    case 'Bash':
      return createAction('command', getText('command'), {
        detail: getText('description'),
      });
    case 'Read':
      return createAction('read', getText('file_path'));
    case 'Write':
      return createAction('edit', getText('file_path'), {
        diff: formatReplacement('', getText('content')),
      });
    case 'Edit':
      return createAction('edit', getText('file_path'), {
        diff: formatReplacement(getText('old_string'), getText('new_string')),
      });
    case 'Glob':
    case 'Grep':
      return createAction('search', getText('pattern'), {
        detail: getText('path'),
      });
    case 'WebFetch':
    case 'WebSearch':
      return createAction('web', getText('url') || getText('query'));
    case 'Agent':
    case 'Task':
      return createAction('subagent', getText('description'), {
        detail: getText('prompt'),
      });
    case 'ExitPlanMode':
      return createAction('tool', name, { detail: getText('plan') });
    default:
      return createAction('tool', name, {
        detail: JSON.stringify(input, null, 2),
      });
  }
}

function parseTaskUpdate(input: ToolInput): AgentEvent[] {
  const update = taskUpdateSchema.safeParse(input).data;
  if (!update) {
    return [];
  }
  const { taskId, subject, status } = update;
  return status === 'deleted'
    ? [{ type: 'taskDeleted', taskId }]
    : [{ type: 'taskChanged', task: { id: taskId, text: subject, status } }];
}

export function parseToolCall(
  stepId: string,
  name: string,
  input: ToolInput,
): AgentEvent[] {
  if (name === 'TaskUpdate') {
    return parseTaskUpdate(input);
  }
  if (name === 'TodoWrite') {
    const tasks = (todosSchema.safeParse(input.todos).data ?? []).map(
      ({ content, status }, index) => ({
        id: String(index),
        text: content,
        status,
      }),
    );
    return [{ type: 'tasksReplaced', tasks }];
  }
  return TOOLS_WITHOUT_STEP.includes(name)
    ? []
    : [{ type: 'stepStarted', stepId, action: describeToolCall(name, input) }];
}

/** A new task gets its ID only in the tool's result. */
export function parseCreatedTask(toolResult: unknown): AgentEvent[] {
  const task = createdTaskSchema.safeParse(toolResult).data?.task;
  return task
    ? [
        {
          type: 'taskChanged',
          task: { id: task.id, text: task.subject, status: 'pending' },
        },
      ]
    : [];
}

export function parseFileChange(toolResult: unknown): {
  diff?: string;
  changedFiles?: ChangedFile[];
} {
  const file = fileResultSchema.safeParse(toolResult).data;
  if (!file) {
    return {};
  }
  const lines = file.structuredPatch.flatMap(hunk => [
    `@@ -${hunk.oldStart},${hunk.oldLines} +${hunk.newStart},${hunk.newLines} @@`,
    ...hunk.lines,
  ]);
  const change = file.type === 'create' ? 'added' : 'modified';
  return {
    diff: lines.join('\n'),
    changedFiles: [{ path: file.filePath, change }],
  };
}
