import { existsSync } from 'node:fs';
import {
  startAgentServer,
  type AgentServer,
} from '../../../dev/agents/startAgentServer';
import {
  startScriptedModel,
  type ScriptedModel,
  type ScriptedModelOptions,
} from '../../../dev/agents/startScriptedModel';
import { startDelayProxy } from '../../../dev/servers/delayProxy';
import { SYSTEM_PATH } from '../../../dev/servers/support/unprivileged';
import type { AgentId } from '../../../src/agents/agentIds';
import { TestDevice } from './TestDevice';

export const AGENT_CASES = [
  { name: 'Claude Code', agent: 'agentA' },
  { name: 'Codex', agent: 'agentB' },
] as const;

export const PNG_IMAGE = {
  name: 'screen shot, 1.png',
  content: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
    'base64',
  ),
};

/** Gives a test file the scripted model and a shared server. What a test starts is stopped after it. */
export function setUpAgentFixture(modelOptions?: ScriptedModelOptions) {
  const cleanups: (() => unknown)[] = [];

  const fixture = {
    model: undefined as unknown as ScriptedModel,
    server: undefined as unknown as AgentServer,

    stopAfterTest<Resource extends { stop(): unknown }>(
      resource: Resource,
    ): Resource {
      cleanups.push(() => resource.stop());
      return resource;
    },

    /** For a test that changes the account. */
    async startServer(
      options?: Parameters<typeof startAgentServer>[1],
    ): Promise<AgentServer> {
      return fixture.stopAfterTest(
        await startAgentServer(fixture.model, options),
      );
    },

    async installApp(
      server = fixture.server,
      hostFields = {},
    ): Promise<TestDevice> {
      const device = await new TestDevice().install(server, hostFields);
      cleanups.push(() => device.kill());
      return device;
    },

    async openChat(
      agent: AgentId,
      server = fixture.server,
      hostFields = {},
    ): Promise<TestDevice> {
      const device = await fixture.installApp(server, hostFields);
      await device.openChat(agent);
      return device;
    },

    async openProxiedChat(agent: AgentId, server = fixture.server) {
      const proxy = fixture.stopAfterTest(
        await startDelayProxy({ targetPort: server.port }),
      );
      return {
        proxy,
        device: await fixture.openChat(agent, server, { port: proxy.port }),
      };
    },

    /** Another device, given the records that sync would bring it. */
    async installSyncedApp(
      first: TestDevice,
      server = fixture.server,
    ): Promise<TestDevice> {
      const second = await fixture.installApp(server);
      const { hostId } = second;
      await second.agents.chats.saveRecords(
        first.agents.chats.listRecords().map(chat => ({ ...chat, hostId })),
      );
      await second.agents.memories.saveRecord({
        ...first.agents.memories.getRecord(first.hostId)!,
        id: hostId,
      });
      return second;
    },

    async openSecondDevice(first: TestDevice): Promise<TestDevice> {
      const second = await fixture.installSyncedApp(first);
      await second.openChat();
      return second;
    },

    getLogPath: (device: TestDevice) =>
      fixture.server.resolvePath(`.paguro/chats/${device.chatId}/log`),
    readLog: (device: TestDevice) =>
      fixture.server.readFile(fixture.getLogPath(device)),

    /** Practice accounts share a uid, so a server's processes are told apart by HOME. */
    async listCommandLines(server = fixture.server): Promise<string[]> {
      const output = await server.runCommand(`PATH=${SYSTEM_PATH}
      for file in $(grep -lzx "HOME=$HOME" /proc/[0-9]*/environ); do
        tr '\\0\\n' '  ' <\${file%environ}cmdline; echo
      done`);
      return output.split('\n');
    },

    hasFile: (path: string, server = fixture.server) =>
      existsSync(server.resolvePath(path)),

    /** How many turns the model has been asked to begin for `instruction`. */
    countTurns: (instruction: string) =>
      fixture.model.requests.filter(
        request =>
          request.instructions.at(-1) === instruction &&
          request.toolResults.length === 0,
      ).length,
  };

  beforeAll(async () => {
    fixture.model = await startScriptedModel(modelOptions);
    fixture.server = await startAgentServer(fixture.model);
  });
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) {
      await cleanup();
    }
    fixture.model.requests.length = 0;
    expect(fixture.model.blockedHosts).toEqual([]);
  });
  afterAll(async () => {
    await fixture.server?.stop();
    await fixture.model?.stop();
  });
  return fixture;
}
