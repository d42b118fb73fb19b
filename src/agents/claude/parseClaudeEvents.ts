import { z } from 'zod';
import { createThinkingEvents, type AgentEvent } from '../transcript/events';
import type { RunFailure } from '../transcript/items';
import {
  describeToolCall,
  listQuestions,
  parseCreatedTask,
  parseFileChange,
  parseToolCall,
  QUESTION_TOOL,
} from './claudeTools';

const toolInputSchema = z.record(z.string(), z.unknown());

/** `null` for a kind of block that the chat does not show. */
const blockSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('text'), text: z.string() }),
    z.object({ type: z.literal('thinking'), thinking: z.string() }),
    z.object({
      type: z.literal('tool_use'),
      id: z.string(),
      name: z.string(),
      input: toolInputSchema,
    }),
    z.object({
      type: z.literal('tool_result'),
      tool_use_id: z.string(),
      is_error: z.boolean().nullish(),
      content: z
        .union([z.string(), z.array(z.object({ text: z.string().optional() }))])
        .catch(''),
    }),
  ])
  .nullable()
  .catch(null);

const messageSchema = z.object({
  type: z.enum(['assistant', 'user']),
  uuid: z.string().default(''),
  message: z.object({ content: z.array(blockSchema) }),
  parent_tool_use_id: z.string().nullish(),
  tool_use_result: z.unknown().optional(),
  error: z.unknown().optional(),
});

const resultSchema = z.object({
  type: z.literal('result'),
  subtype: z.string(),
  is_error: z.boolean(),
  result: z.string().nullish(),
  errors: z.array(z.string()).catch([]),
  startup_failure_reason: z.string().nullish(),
});

const lineSchema = z.discriminatedUnion('type', [
  messageSchema,
  resultSchema,
  z.object({
    type: z.literal('system'),
    subtype: z.literal('init'),
    session_id: z.guid(),
  }),
  z.object({
    type: z.literal('stream_event'),
    parent_tool_use_id: z.null().optional(),
    event: z.object({ delta: z.object({ text: z.string() }) }),
  }),
  z.object({
    type: z.literal('control_request'),
    request_id: z.string(),
    request: z.object({
      subtype: z.literal('can_use_tool'),
      tool_name: z.string(),
      tool_use_id: z.string().default(''),
      input: toolInputSchema,
    }),
  }),
  z.object({
    type: z.literal('control_cancel_request'),
    request_id: z.string(),
  }),
  z.object({
    type: z.literal('control_response'),
    response: z.object({
      request_id: z.string(),
      response: z.object({
        behavior: z.enum(['allow', 'deny']),
        updatedInput: z
          .object({ answers: z.record(z.string(), z.string()) })
          .optional()
          .catch(undefined),
      }),
    }),
  }),
]);

type Message = z.infer<typeof messageSchema>;

function parseBlock(
  block: z.infer<typeof blockSchema>,
  line: Message,
): AgentEvent[] {
  // A provider's error also comes as a message. The result repeats its text.
  const isReply =
    line.type === 'assistant' && !line.parent_tool_use_id && !line.error;
  switch (block?.type) {
    case 'text':
      return isReply ? [{ type: 'replyCompleted', text: block.text }] : [];
    case 'thinking':
      return isReply ? createThinkingEvents(line.uuid, block.thinking) : [];
    case 'tool_use':
      return parseToolCall(block.id, block.name, block.input);
    case 'tool_result': {
      const { content } = block;
      const output =
        typeof content === 'string'
          ? content
          : content.flatMap(part => part.text ?? []).join('\n');
      return [
        ...parseCreatedTask(line.tool_use_result),
        {
          type: 'stepEnded',
          stepId: block.tool_use_id,
          isError: block.is_error ?? false,
          output: output.replace(/^<tool_use_error>|<\/tool_use_error>$/g, ''),
          ...parseFileChange(line.tool_use_result),
        },
      ];
    }
    default:
      return [];
  }
}

function parseFailure(result: z.infer<typeof resultSchema>): RunFailure {
  const detail = result.result || result.errors.join('\n');
  // The CLI also refuses to resume a session that was started under another sign-in.
  if (
    result.startup_failure_reason === 'resume_target_not_found' ||
    detail.includes('--allow-account-switch')
  ) {
    return { reason: 'sessionGone', detail };
  }
  // A provider's error has the subtype `success`, with `is_error` set.
  const reason = result.subtype === 'success' ? 'providerError' : 'cliFailed';
  return { reason, detail };
}

export function parseClaudeEvents(json: unknown): AgentEvent[] {
  const line = lineSchema.safeParse(json).data;
  switch (line?.type) {
    case 'system':
      return [{ type: 'sessionStarted', sessionId: line.session_id }];
    case 'stream_event':
      return [{ type: 'replyDelta', text: line.event.delta.text }];
    case 'assistant':
    case 'user':
      return line.message.content.flatMap(block => parseBlock(block, line));
    case 'control_request': {
      const { tool_name: name, tool_use_id: stepId, input } = line.request;
      return [
        {
          type: 'requestOpened',
          requestId: line.request_id,
          stepId,
          action: describeToolCall(name, input),
          questions: name === QUESTION_TOOL ? listQuestions(input) : [],
          input,
        },
      ];
    }
    case 'control_cancel_request':
      return [
        {
          type: 'requestClosed',
          requestId: line.request_id,
          status: 'expired',
        },
      ];
    case 'control_response': {
      const { request_id: requestId, response } = line.response;
      return [
        {
          type: 'requestClosed',
          requestId,
          status: response.behavior === 'allow' ? 'allowed' : 'denied',
          answersByQuestion: response.updatedInput?.answers,
        },
      ];
    }
    case 'result':
      return line.is_error
        ? [{ type: 'turnFailed', failure: parseFailure(line) }]
        : [{ type: 'turnCompleted' }];
    default:
      return [];
  }
}
