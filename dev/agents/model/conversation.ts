import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

export type Provider = 'anthropic' | 'openai';

export interface ToolResult {
  output: string;
  isError: boolean;
  /** Codex returns from a long command before it ends, with an ID to poll. */
  runningSessionId?: string;
}

/** One request to the model, in the terms that both providers share. */
export interface Conversation {
  provider: Provider;
  /** Oldest first. The last is the current one. */
  instructions: string[];
  /** Attached to the current instruction. */
  imageCount: number;
  /** Since the current instruction. */
  toolResults: ToolResult[];
}

export interface PlanTask {
  id: string;
  text: string;
  status: 'pending' | 'in_progress' | 'completed';
}

export type ToolCall =
  | { type: 'command'; command: string }
  | { type: 'readFile'; path: string }
  | { type: 'createFile'; path: string; content: string }
  | { type: 'replaceLine'; path: string; oldLine: string; newLines: string[] }
  | { type: 'plan'; tasks: PlanTask[]; changedTask: PlanTask }
  | { type: 'native'; name: string; input: object };

export interface Reply {
  text?: string;
  toolCall?: ToolCall;
  /** Between two words. */
  wordDelayMs?: number;
  refusal?: { status: number; type: string; message: string };
}

export interface ProviderApi {
  parseRequest(body: unknown): Conversation;
  streamReply(reply: Reply, response: ServerResponse): Promise<void>;
}

export function sendEvent(
  response: ServerResponse,
  type: string,
  fields: object = {},
): void {
  response.write(
    `event: ${type}\ndata: ${JSON.stringify({ type, ...fields })}\n\n`,
  );
}

/** Yields the reply's text word by word, until the client disconnects. */
export async function* streamWords(
  { text = '', wordDelayMs }: Reply,
  response: ServerResponse,
): AsyncGenerator<string> {
  for (const word of text.match(/\s*\S+\s*/g) ?? []) {
    if (response.destroyed) {
      return;
    }
    yield word;
    if (wordDelayMs) {
      await sleep(wordDelayMs);
    }
  }
}
