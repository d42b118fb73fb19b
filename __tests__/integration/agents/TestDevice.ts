import { seedHosts } from '../../../dev/preview/seedHosts';
import type { AgentId } from '../../../src/agents/agentIds';
import type {
  ChatItem,
  ItemOfType,
} from '../../../src/agents/transcript/items';
import { createServices, type Services } from '../../../src/createServices';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { waitUntil } from '../../support/waitUntil';

/** The app on one device, driven as its agent screens drive it. */
export class TestDevice {
  platform: TestPlatform = createTestPlatform();
  services!: Services;
  hostId!: string;
  private releases: (() => void)[] = [];

  async install(server, fields = {}): Promise<this> {
    this.services = await createServices(this.platform);
    this.hostId = await this.addHost(server, fields);
    return this;
  }

  async addHost(server, fields = {}): Promise<string> {
    const { hostname, port, username, password } = server;
    const seed = {
      name: 'Practice',
      ...{ hostname, port, username, password },
      trustedKey: await server.getHostKey(),
      defaultPath: '~/project',
      ...fields,
    };
    const hostIds = await seedHosts(this.services, [seed]);
    // The trusted key is read at launch.
    await this.restart();
    return hostIds.Practice!;
  }

  get agents() {
    return this.services.agents;
  }

  get host() {
    return this.agents.store.getState().hosts.get(this.hostId)!;
  }

  get setup() {
    return this.agents.setup.store.getState().hosts.get(this.hostId);
  }

  get isConnected() {
    const { statuses } = this.services.connections.store.getState();
    return statuses.get(this.hostId)?.state === 'connected';
  }

  get chatId() {
    return this.host.currentChat!.id;
  }

  get chat() {
    return this.agents.getChat(this.chatId);
  }

  get state() {
    return this.chat.store.getState();
  }

  /** Shows the chat screen, after choosing `agent` in its header. */
  async openChat(agent?: AgentId): Promise<void> {
    this.leaveChat();
    this.releases.push(this.agents.openHost(this.hostId));
    if (agent) {
      await this.agents.selectAgent(this.hostId, agent);
    }
    await waitUntil(() => this.host.currentChat);
    this.releases.push(this.chat.markVisible());
    await waitUntil(() => this.state.isLoaded);
  }

  leaveChat(): void {
    this.releases.splice(0).forEach(release => release());
  }

  attachImage(image: { name: string; content: Uint8Array }): Promise<void> {
    this.platform.controls.queuePickedFiles([image]);
    return this.chat.attachImages();
  }

  async sendText(text: string): Promise<void> {
    this.chat.setDraftText(text);
    await this.chat.sendDraft();
  }

  /** Resolves to the last `runEnd` item once nothing is running or queued. */
  async waitForRunEnd(): Promise<ItemOfType<'runEnd'>> {
    return waitUntil(() => {
      const { error, activeRun, queuedInstructions } = this.state;
      if (error) {
        throw new Error(`${error.code}: ${JSON.stringify(error.params)}`);
      }
      return (
        !activeRun &&
        queuedInstructions.length === 0 &&
        this.listItems('runEnd').at(-1)
      );
    });
  }

  async runTurn(text: string): Promise<ItemOfType<'runEnd'>> {
    await this.sendText(text);
    return this.waitForRunEnd();
  }

  waitForRequest(): Promise<ItemOfType<'request'>> {
    return waitUntil(() =>
      this.listItems('request').find(item => item.status === 'pending'),
    );
  }

  /** Asks the agent to run `command`, and approves it if the agent is Claude Code. */
  async startCommand(command: string): Promise<void> {
    await this.sendText(`Run \`${command}\``);
    if (this.host.currentChat!.agent === 'agentA') {
      const { id } = await this.waitForRequest();
      await this.chat.answerRequest(id, { isAllowed: true });
    }
  }

  /** Runs `command` on a PTY of 40 columns. */
  async startInTerminal(command) {
    const terminal = { output: '', exit: undefined, channel: undefined };
    const appendOutput = chunk => (terminal.output += Buffer.from(chunk));
    terminal.channel = await this.services.connections
      .acquireLease(this.hostId)
      .startCommand(
        command,
        {
          onStdout: appendOutput,
          onStderr: appendOutput,
          onClose: exit => (terminal.exit = exit),
        },
        { columns: 40, rows: 20 },
      );
    return terminal;
  }

  listItems<Type extends ChatItem['type']>(type: Type) {
    return this.state.items.filter(
      item => item.type === type,
    ) as ItemOfType<Type>[];
  }

  listTexts(type: 'instruction' | 'reply'): string[] {
    return this.listItems(type).map(item => item.text);
  }

  /** Skips the wait before the next login attempt, as a network change does. */
  reconnectNow(): void {
    this.platform.controls.setNetworkConnected(true);
  }

  /** Kills the app and launches it again on the Hosts screen. */
  async restart(): Promise<void> {
    await this.kill();
    this.platform = await this.platform.restart();
    this.services = await createServices(this.platform);
  }

  async kill(): Promise<void> {
    await this.platform.terminate();
    this.releases = [];
    // Clears the killed app's timers, which live on in this process.
    for (const { id } of this.services.hosts.collection.listRecords()) {
      this.services.connections.disconnectHost(id);
    }
  }
}
