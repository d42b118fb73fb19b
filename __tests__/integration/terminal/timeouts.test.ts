import { once } from 'node:events';
import net from 'node:net';
import { startSshServer } from '../../../dev/servers/sshServer';
import { findFreePort } from '../../../dev/servers/support/ports';
import { waitUntil } from '../../support/waitUntil';
import {
  listNumbers,
  startFixture,
  type TerminalFixture,
} from './terminalFixture';

// The clock runs, and a test can also move it forward.
beforeAll(() =>
  jest.useFakeTimers({
    advanceTimers: 1,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  }),
);
afterAll(() => jest.useRealTimers());

async function readGreeting(port: number): Promise<string> {
  const socket = net.connect(port, '127.0.0.1');
  const [greeting] = await once(socket, 'data');
  socket.destroy();
  return String(greeting);
}

test.each([
  [
    'Retry',
    (fixture: TerminalFixture) =>
      fixture.terminal.retryTab(fixture.listTabs()[0].id),
  ],
  [
    'a network change',
    (fixture: TerminalFixture) => fixture.controls.setNetworkConnected(true),
  ],
])(
  'after 90 s without a link, %s brings back the shell, its missed output and the tunnel',
  async (_name, reconnect) => {
    const fixture = await startFixture({ keepShellRunning: true });
    const { plan, tunnels } = fixture.services;
    await fixture.controls.setEntitlement();
    await plan.verifyEntitlement();
    const tab = await fixture.openShell();
    const tunnel = await tunnels.saveTunnel({
      hostId: fixture.hostId,
      localPort: await findFreePort(),
      remoteHost: '127.0.0.1',
      remotePort: fixture.server.port,
    });
    const waitForTunnel = () =>
      waitUntil(() => tunnels.getStatus(tunnel.id).state === 'connected');
    tunnels.startTunnel(tunnel);
    await waitForTunnel();
    tab.typeText(
      'seq 10; until [ -e offline ]; do sleep 0.1; done; seq 11 100; touch counter-finished\r',
    );
    await tab.waitForLine('10');

    await fixture.cutLink();
    fixture.server.writeFile('offline', '');
    await fixture.waitForFile('counter-finished');
    await waitUntil(() => {
      jest.advanceTimersByTime(1000);
      return tab.getTab().status.state === 'failed';
    });
    jest.advanceTimersByTime(90_000);
    await fixture.proxy.restore();
    reconnect(fixture);

    await tab.waitForPrompt();
    expect(tab.readLines().slice(1, -1)).toEqual(listNumbers(1, 100));
    await waitForTunnel();
    expect(await readGreeting(tunnel.localPort)).toMatch(/^SSH-2.0/);
  },
);

test('a ForceCommand receives no tmux command, and then gets a plain terminal', async () => {
  const fixture = await startFixture({ keepShellRunning: true }, () =>
    startSshServer({
      configLines: ['ForceCommand echo menu; cat >> received'],
    }),
  );
  const tab = fixture.openTab();
  await fixture.waitForFile('received');
  tab.setSize({ columns: 50, rows: 20 });

  await waitUntil(() => {
    jest.advanceTimersByTime(250);
    return tab.getTab().notice === 'tmuxFailed';
  });

  await tab.waitForLine('menu');
  expect(fixture.server.readFile('received')).toBe('');
});
