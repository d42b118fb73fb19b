import { randomUUID } from 'node:crypto';
import {
  sendEvent,
  streamWords,
  type Conversation,
  type ProviderApi,
  type ToolCall,
  type ToolResult,
} from './conversation';

type Parts = { type: string; text?: string }[];

interface InputItem {
  role?: string;
  content?: Parts;
  output?: string | Parts;
}

/** Codex adds context of its own as user messages, and wraps each image in tags. */
const INJECTED_TEXT_PATTERN =
  /^(<\/?(environment_context|turn_aborted|image)\b|# AGENTS\.md)/;

function parseToolOutput(output: string | Parts): ToolResult {
  const text =
    typeof output === 'string'
      ? output
      : output.map(part => part.text).join('');
  const [, header = '', body = text] =
    /^(.*?)^Output:\n(.*)/ms.exec(text) ?? [];
  return {
    output: body,
    isError: !/code:? 0$/m.test(header) && text !== 'Plan updated',
    runningSessionId: /running with session ID (\d+)/.exec(header)?.[1],
  };
}

function parseRequest(body: unknown): Conversation {
  const conversation: Conversation = {
    provider: 'openai',
    instructions: [],
    imageCount: 0,
    toolResults: [],
  };
  for (const { role, content = [], output } of (body as { input: InputItem[] })
    .input) {
    if (output !== undefined) {
      conversation.toolResults.push(parseToolOutput(output));
    } else if (role === 'user') {
      const part = content.find(
        ({ text }) => text && !INJECTED_TEXT_PATTERN.test(text),
      );
      if (part?.text) {
        conversation.instructions.push(part.text.trim());
        conversation.imageCount = content.filter(
          ({ type }) => type === 'input_image',
        ).length;
        conversation.toolResults = [];
      }
    }
  }
  return conversation;
}

function encodeFunctionCall(name: string, input: object): object {
  return { type: 'function_call', name, arguments: JSON.stringify(input) };
}

function encodePatch(lines: string[]): object {
  const input = ['*** Begin Patch', ...lines, '*** End Patch\n'].join('\n');
  return { type: 'custom_tool_call', name: 'apply_patch', input };
}

function encodeToolCall(call: ToolCall): object {
  const markAdded = (lines: string[]) => lines.map(line => `+${line}`);
  switch (call.type) {
    case 'command':
      return encodeFunctionCall('exec_command', { cmd: call.command });
    case 'readFile':
      return encodeFunctionCall('exec_command', { cmd: `cat -n ${call.path}` });
    case 'createFile':
      return encodePatch([
        `*** Add File: ${call.path}`,
        ...markAdded(call.content.trimEnd().split('\n')),
      ]);
    case 'replaceLine':
      return encodePatch([
        `*** Update File: ${call.path}`,
        '@@',
        `-${call.oldLine}`,
        ...markAdded(call.newLines),
      ]);
    case 'plan':
      return encodeFunctionCall('update_plan', {
        plan: call.tasks.map(({ text, status }) => ({ step: text, status })),
      });
    case 'native':
      return encodeFunctionCall(call.name, call.input);
  }
}

/** The Responses API, as far as Codex needs it. */
export const openaiApi: ProviderApi = {
  parseRequest,
  async streamReply(reply, response) {
    const id = randomUUID();
    const sendItem = (item: object) =>
      sendEvent(response, 'response.output_item.done', { item });

    sendEvent(response, 'response.created', { response: { id: `resp_${id}` } });
    if (reply.text) {
      const message = { type: 'message', role: 'assistant', id: `msg_${id}` };
      sendEvent(response, 'response.output_item.added', {
        item: { ...message, content: [] },
      });
      for await (const delta of streamWords(reply, response)) {
        sendEvent(response, 'response.output_text.delta', { delta });
      }
      sendItem({
        ...message,
        content: [{ type: 'output_text', text: reply.text }],
      });
    }
    if (reply.toolCall) {
      sendItem({ ...encodeToolCall(reply.toolCall), call_id: `call_${id}` });
    }
    sendEvent(response, 'response.completed', {
      response: {
        id: `resp_${id}`,
        usage: { input_tokens: 1, output_tokens: 1, total_tokens: 2 },
      },
    });
  },
};
