import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import {
  findFreePort,
  listenOnLoopback,
  LOOPBACK_ADDRESS,
} from '../servers/support/ports';
import { anthropicApi } from './model/anthropicApi';
import type { Conversation, ProviderApi, Reply } from './model/conversation';
import { openaiApi } from './model/openaiApi';
import { chooseReply } from './model/scenarios';
import { createSignInPages } from './model/signInPages';

const APIS_BY_PATH: Record<string, ProviderApi> = {
  '/v1/messages': anthropicApi,
  '/v1/responses': openaiApi,
};

export interface ModelRequest extends Conversation {
  apiKey: string | undefined;
}

export interface ScriptedModelOptions {
  /** Between two words, unless the scenario sets its own pace. */
  wordDelayMs?: number;
  /** A result replaces the built-in scenario's reply. */
  overrideReply?(conversation: Conversation): Reply | undefined;
}

export type ScriptedModel = Awaited<ReturnType<typeof startScriptedModel>>;

/** Serves both providers' model APIs on loopback. Nothing is forwarded anywhere. */
export async function startScriptedModel({
  wordDelayMs,
  overrideReply,
}: ScriptedModelOptions = {}) {
  const requests: ModelRequest[] = [];
  const blockedHosts: string[] = [];
  const signInPages = createSignInPages();

  async function handleRequest(
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ): Promise<void> {
    const urlPath = request.url!.split('?')[0]!;
    const sendSignInPage = signInPages[urlPath];
    if (sendSignInPage) {
      sendSignInPage(response);
      return;
    }
    const api = APIS_BY_PATH[urlPath];
    if (!api || request.method !== 'POST') {
      response.writeHead(404).end();
      return;
    }
    const conversation = api.parseRequest(JSON.parse(await readText(request)));
    const credential =
      request.headers['x-api-key'] ?? request.headers.authorization;
    requests.push({
      ...conversation,
      apiKey: credential?.toString().replace(/^Bearer /, ''),
    });
    const reply = overrideReply?.(conversation) ?? chooseReply(conversation);
    if (reply.refusal) {
      const { status, ...error } = reply.refusal;
      response.writeHead(status, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ type: 'error', error }));
      return;
    }
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    await api.streamReply({ wordDelayMs, ...reply }, response);
    response.end();
  }

  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(error => response.destroy(error)),
  );
  // On 426, Codex falls back from WebSocket to HTTP.
  server.on('upgrade', (_request, socket) =>
    socket
      .on('error', () => undefined)
      .end('HTTP/1.1 426 Upgrade Required\r\n\r\n'),
  );
  // The CLIs have this server as their proxy, so that no request of theirs leaves the machine.
  server.on('connect', (request, socket) => {
    blockedHosts.push(request.url!);
    socket.on('error', () => undefined).end('HTTP/1.1 403 Forbidden\r\n\r\n');
  });
  const port = await findFreePort();
  await listenOnLoopback(server, port);

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    requests,
    /** Other hosts that a CLI tried to reach. */
    blockedHosts,
    async stop(): Promise<void> {
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
