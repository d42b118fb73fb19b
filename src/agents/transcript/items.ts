import { z } from 'zod';

/** A generated file name. It is the same in the chat's directories on the device and the server. */
const imageNameSchema = z.string().regex(/^[\w-]+\.(png|jpg)$/);

export const taskSchema = z.object({
  id: z.string(),
  text: z.string(),
  status: z.enum(['pending', 'inProgress', 'completed']),
});

export const changedFileSchema = z.object({
  /** Absolute. */
  path: z.string(),
  change: z.enum(['added', 'modified', 'deleted']),
});

export const questionSchema = z.object({
  question: z.string(),
  header: z.string().default(''),
  options: z
    .array(z.object({ label: z.string(), description: z.string().default('') }))
    .default([]),
  multiSelect: z.boolean().default(false),
});

const actionSchema = z.object({
  kind: z.enum([
    'command',
    'read',
    'edit',
    'search',
    'web',
    'thinking',
    'subagent',
    'tool',
  ]),
  /** Untranslated: the command, path, pattern, URL or tool name. */
  title: z.string(),
  /** The rest of the input, such as a command's description or a tool's arguments. */
  detail: z.string(),
  /** Lines that start with `+`, `-`, a space or `@@`. Empty if the agent reports no diff. */
  diff: z.string(),
});

export const failureSchema = z.object({
  reason: z.enum([
    'providerError',
    'sessionGone',
    'sessionBusy',
    'sandboxUnavailable',
    'cliOutdated',
    'cliFailed',
  ]),
  /** The provider's or the CLI's own text. */
  detail: z.string(),
});

export const instructionSchema = z.object({
  /** Also the ID of its run. */
  id: z.guid(),
  text: z.string(),
  imageNames: z.array(imageNameSchema),
  /** The agent does not see the turns before this one. */
  startsNewSession: z.boolean(),
  createdAt: z.number(),
});

export const chatItemSchema = z.discriminatedUnion('type', [
  instructionSchema.extend({ type: z.literal('instruction') }),
  z.object({
    type: z.literal('reply'),
    id: z.string(),
    /** Markdown. */
    text: z.string(),
    isStreaming: z.boolean(),
  }),
  z.object({
    type: z.literal('step'),
    id: z.string(),
    action: actionSchema,
    status: z.enum(['running', 'completed', 'failed', 'cancelled']),
    output: z.string(),
    /** The middle of `output` was left out. */
    isClipped: z.boolean(),
  }),
  z.object({
    type: z.literal('request'),
    id: z.string(),
    requestId: z.string(),
    action: actionSchema,
    /** Empty if the agent asks for approval of `action`. */
    questions: z.array(questionSchema),
    status: z.enum(['pending', 'allowed', 'denied', 'expired']),
    /** One per question, once `allowed`. */
    answers: z.array(z.string()),
  }),
  z.object({
    type: z.literal('runEnd'),
    id: z.string(),
    outcome: z.enum(['completed', 'stopped', 'interrupted', 'failed']),
    failure: failureSchema.nullable(),
    tasks: z.array(taskSchema),
    changedFiles: z.array(changedFileSchema),
    durationSeconds: z.number().nullable(),
  }),
]);

export type ChatItem = z.infer<typeof chatItemSchema>;
export type ItemOfType<Type extends ChatItem['type']> = Extract<
  ChatItem,
  { type: Type }
>;
export type Instruction = z.infer<typeof instructionSchema>;
export type AgentAction = z.infer<typeof actionSchema>;
export type AgentTask = z.infer<typeof taskSchema>;
export type AgentQuestion = z.infer<typeof questionSchema>;
export type ChangedFile = z.infer<typeof changedFileSchema>;
export type RunFailure = z.infer<typeof failureSchema>;
