import { randomUUID } from 'node:crypto';
import {
  sendEvent,
  streamWords,
  type Conversation,
  type ProviderApi,
  type ToolCall,
} from './conversation';

interface Block {
  type: string;
  text?: string;
  content?: Content;
  is_error?: boolean;
}
type Content = string | Block[];

/** Claude Code adds context of its own to the user's messages. */
const INJECTED_TEXT_PATTERN =
  /^\s*(<system-reminder>|\[Request interrupted|\[Image)/;

function listBlocks(content: Content = []): Block[] {
  return typeof content === 'string'
    ? [{ type: 'text', text: content }]
    : content;
}

function parseRequest(body: unknown): Conversation {
  const { messages } = body as {
    messages: { role: string; content: Content }[];
  };
  const conversation: Conversation = {
    provider: 'anthropic',
    instructions: [],
    imageCount: 0,
    toolResults: [],
  };
  for (const message of messages.filter(({ role }) => role === 'user')) {
    const blocks = listBlocks(message.content);
    for (const block of blocks) {
      if (block.type === 'tool_result') {
        conversation.toolResults.push({
          output: listBlocks(block.content)
            .map(({ text }) => text)
            .join('')
            .replace(/<system-reminder>.*<\/system-reminder>/s, ''),
          isError: block.is_error ?? false,
        });
      } else if (block.text && !INJECTED_TEXT_PATTERN.test(block.text)) {
        conversation.instructions.push(block.text.trim());
        conversation.imageCount = blocks.filter(
          ({ type }) => type === 'image',
        ).length;
        conversation.toolResults = [];
      }
    }
  }
  return conversation;
}

function encodeToolCall(call: ToolCall): { name: string; input: object } {
  switch (call.type) {
    case 'command':
      return { name: 'Bash', input: { command: call.command } };
    case 'readFile':
      return { name: 'Read', input: { file_path: call.path } };
    case 'createFile':
      return {
        name: 'Write',
        input: { file_path: call.path, content: call.content },
      };
    case 'replaceLine':
      return {
        name: 'Edit',
        input: {
          file_path: call.path,
          old_string: call.oldLine,
          new_string: call.newLines.join('\n'),
        },
      };
    case 'plan': {
      const { id, text, status } = call.changedTask;
      return status === 'pending'
        ? { name: 'TaskCreate', input: { subject: text, description: text } }
        : { name: 'TaskUpdate', input: { taskId: id, status } };
    }
    case 'native':
      return call;
  }
}

/** The Messages API, as far as Claude Code needs it. */
export const anthropicApi: ProviderApi = {
  parseRequest,
  async streamReply(reply, response) {
    const usage = { input_tokens: 1, output_tokens: 1 };
    let index = 0;
    const startBlock = (block: object) =>
      sendEvent(response, 'content_block_start', {
        index,
        content_block: block,
      });
    const sendDelta = (delta: object) =>
      sendEvent(response, 'content_block_delta', { index, delta });
    const stopBlock = () =>
      sendEvent(response, 'content_block_stop', { index: index++ });

    sendEvent(response, 'message_start', {
      message: {
        id: `msg_${randomUUID()}`,
        type: 'message',
        role: 'assistant',
        model: 'scripted',
        content: [],
        usage,
      },
    });
    if (reply.text) {
      startBlock({ type: 'text', text: '' });
      for await (const text of streamWords(reply, response)) {
        sendDelta({ type: 'text_delta', text });
      }
      stopBlock();
    }
    if (reply.toolCall) {
      const { name, input } = encodeToolCall(reply.toolCall);
      startBlock({
        type: 'tool_use',
        id: `toolu_${randomUUID()}`,
        name,
        input: {},
      });
      sendDelta({
        type: 'input_json_delta',
        partial_json: JSON.stringify(input),
      });
      stopBlock();
    }
    sendEvent(response, 'message_delta', {
      delta: { stop_reason: reply.toolCall ? 'tool_use' : 'end_turn' },
      usage,
    });
    sendEvent(response, 'message_stop');
  },
};
