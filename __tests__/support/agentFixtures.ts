import { appendFileSync, existsSync, readdirSync } from 'node:fs';
import {
  startAgentServer,
  type AgentOptions,
} from '../../dev/agents/startAgentServer';
import {
  startScriptedModel,
  type ScriptedModel,
} from '../../dev/agents/startScriptedModel';
import { startDelayProxy } from '../../dev/servers/delayProxy';
import { createPracticeProject } from '../../dev/servers/practiceProject';
import { formatLogLines } from './agentLogLines';
import { openChat, type AgentName, type ChatScreen } from './chatScreen';
import { test as base } from './fixtures';
import type { TestApp } from './openApp';

export type AgentHost = Awaited<ReturnType<typeof createAgentHost>>;

async function createAgentHost(model: ScriptedModel, options?: AgentOptions) {
  const server = await startAgentServer(model, options);
  const defaultPath = await createPracticeProject(server);
  const proxy = await startDelayProxy({ targetPort: server.port });
  const hasFile = (path: string) => existsSync(server.resolvePath(path));
  const listChatIds = () =>
    hasFile('.paguro/chats')
      ? readdirSync(server.resolvePath('.paguro/chats'))
      : [];
  return {
    server,
    proxy,
    /** For `openApp`. It connects through `proxy` and starts in the practice project. */
    fields: { server, defaultPath, port: proxy.port },
    hasFile,
    listChatIds,
    /** Appends to the log of the server's only chat. */
    appendToLog: (records: unknown[]) =>
      appendFileSync(
        server.resolvePath(`.paguro/chats/${listChatIds()[0]}/log`),
        formatLogLines(records),
      ),
    stop: () => proxy.stop().then(server.stop),
  };
}

interface Fixtures {
  model: ScriptedModel;
  /** OpenSSH with the real CLIs, on the scripted model. */
  startAgentHost(options?: AgentOptions): Promise<AgentHost>;
  /** Opens a Pro app with one such host, at the chat of `agent`. */
  openAgentChat(
    agent: AgentName | undefined,
    options?: AgentOptions,
  ): Promise<{ app: TestApp; host: AgentHost; chat: ChatScreen }>;
}

export const test = base.extend<Fixtures>({
  async model({ stopAfterTest }, provide, testInfo) {
    testInfo.slow();
    await provide(stopAfterTest(await startScriptedModel()));
  },

  startAgentHost: ({ model, stopAfterTest }, provide) =>
    provide(options => createAgentHost(model, options).then(stopAfterTest)),

  openAgentChat: ({ startAgentHost, openApp }, provide) =>
    provide(async (agent, options) => {
      const host = await startAgentHost(options);
      const app = await openApp({ hosts: [host.fields], pro: true });
      return { app, host, chat: await openChat(app.page, { agent }) };
    }),
});

/** Ends a `proxy.cut()`, and reports the network as back, so that the app reconnects at once. */
export async function restoreLink(
  app: TestApp,
  host: AgentHost,
): Promise<void> {
  await host.proxy.restore();
  await app.controls.setNetworkConnected(true);
}
