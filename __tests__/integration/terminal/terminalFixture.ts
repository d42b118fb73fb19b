import { DEFAULT_HOST_FIELDS } from '../../../dev/preview/seedHosts';
import { startDelayProxy } from '../../../dev/servers/delayProxy';
import type { DropbearServer } from '../../../dev/servers/dropbearServer';
import { startSshServer } from '../../../dev/servers/sshServer';
import { createServices } from '../../../src/createServices';
import type { HostFields } from '../../../src/services/hosts/hostSchema';
import type { OpenTabOptions, TabStatus } from '../../../src/terminal/types';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { attachHeadlessPage } from '../../support/headlessTerminal';
import { waitUntil } from '../../support/waitUntil';

export const PROMPT = 'practice$';
export const DIVIDER = '--- new shell ---';

export type TerminalFixture = Awaited<ReturnType<typeof startFixture>>;

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
});

export function listNumbers(first: number, last: number): string[] {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String(first + index),
  );
}

async function launchServices(platform: TestPlatform) {
  const services = await createServices(platform);
  services.connections.promptStore.subscribe(({ prompts: [prompt] }) => {
    if (prompt?.kind === 'unknownHostKey') {
      prompt.submit(true);
    }
  });
  return services;
}

/** The app's services with one host, which they reach through a proxy. */
export async function startFixture(
  hostFields: Partial<HostFields> = {},
  startServer: () => Promise<DropbearServer> = startSshServer,
) {
  const server = await startServer();
  cleanups.push(server.stop);
  const proxy = await startDelayProxy({ targetPort: server.port });
  cleanups.push(proxy.stop);
  let platform = createTestPlatform();
  let services = await launchServices(platform);
  const { id: hostId } = await services.hosts.createHost(
    {
      ...DEFAULT_HOST_FIELDS,
      name: 'Practice',
      hostname: server.hostname,
      port: proxy.port,
      username: server.username,
      ...hostFields,
    },
    server.password,
  );
  cleanups.push(() => {
    services.connections.disconnectHost(hostId);
    return platform.terminate();
  });

  const listTabs = () => services.terminal.store.getState().tabs;

  function attachTab(id: string, size?: { columns: number; rows: number }) {
    const { terminal } = services;
    const page = attachHeadlessPage(
      view => terminal.attachPage(id, view),
      size,
    );
    const getTab = () => listTabs().find(tab => tab.id === id)!;
    terminal.setScreenVisible(true);

    async function waitForLines(isMatch: (lines: string[]) => boolean) {
      await waitUntil(() => page.isIdle() && isMatch(page.readLines())).catch(
        () => {
          const lastLines = page.readLines().slice(-30).join('\n');
          throw new Error(
            `No match in the tab ${JSON.stringify(getTab())}:\n${lastLines}`,
          );
        },
      );
    }

    return {
      ...page,
      id,
      getTab,
      waitForLines,
      waitForLine: (line: string) =>
        waitForLines(lines => lines.includes(line)),
      waitForPrompt: () => waitForLines(lines => lines.at(-1) === PROMPT),
      waitForState: (state: TabStatus['state']) =>
        waitForLines(() => getTab().status.state === state),
    };
  }

  const openTab = (options: Partial<OpenTabOptions> = {}) =>
    attachTab(services.terminal.openTab({ hostId, ...options }));
  const getConnectionState = () =>
    services.connections.store.getState().statuses.get(hostId)?.state;

  /** The names of the processes that SSH sessions have started and that still run. */
  async function listServerProcesses(): Promise<string[]> {
    const names = await server.runCommand(
      `for path in $(grep -lszx "SSH_CONNECTION=.* $1" /proc/[0-9]*/environ); do
          cat "\${path%environ}comm" 2>/dev/null
        done; true`,
      [String(server.port)],
    );
    return names.split('\n').filter(Boolean);
  }

  return {
    server,
    proxy,
    hostId,
    listTabs,
    attachTab,
    openTab,
    get services() {
      return services;
    },
    get terminal() {
      return services.terminal;
    },
    get controls() {
      return platform.controls;
    },
    async openShell() {
      const tab = openTab();
      await tab.waitForPrompt();
      return tab;
    },
    async cutLink() {
      proxy.cut();
      await waitUntil(() => getConnectionState() !== 'connected');
    },
    /** Also reports a network change, which skips the delay before the next retry. */
    async restoreLink() {
      await proxy.restore();
      platform.controls.setNetworkConnected(true);
      await waitUntil(() => getConnectionState() === 'connected');
    },
    async restartApp() {
      platform = await platform.restart();
      services = await launchServices(platform);
    },
    listServerProcesses,
    waitForNoServerProcesses: () =>
      waitUntil(async () => (await listServerProcesses()).length === 0),
    waitForFile: (path: string) =>
      waitUntil(() =>
        server.runCommand('ls -d "$1" 2>/dev/null; true', [path]),
      ),
  };
}
