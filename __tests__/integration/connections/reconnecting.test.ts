import { waitUntil } from '../../support/waitUntil';
import {
  createRecorder,
  getFailureCode,
  launchApp,
  runEcho,
  startProxy,
  startServer,
  TERMINAL_SIZE,
  waitForState,
} from './support';

async function logInThroughProxy() {
  const server = await startServer();
  const proxy = await startProxy(server);
  const app = await launchApp();
  const lease = await app.logIn(
    await app.addKeyHost(server, { port: proxy.port }),
  );
  // Drains the server's post-login messages, which would count as signs of life.
  await runEcho(lease);
  return { server, proxy, app, lease, controls: app.platform.controls };
}

const waitForAttempt = (lease, attempt) =>
  waitUntil(() => lease.getStatus().attempt === attempt);

async function exhaustRetries(lease, proxy) {
  proxy.cut();
  for (const [index, delayMs] of [2_000, 4_000, 8_000].entries()) {
    await waitForAttempt(lease, index + 1);
    jest.advanceTimersByTime(delayMs);
  }
  await waitForState(lease, 'failed');
}

test('a cut link is tried three times and then fails', async () => {
  const { lease, proxy } = await logInThroughProxy();

  await exhaustRetries(lease, proxy);

  expect(proxy.getAcceptedCount()).toBe(1 + 3);
});

test.each([
  ['Retry', ({ app, lease }) => app.connections.retryConnection(lease.hostId)],
  ['a network change', ({ controls }) => controls.setNetworkConnected(true)],
  [
    'a return to the app',
    ({ controls }) =>
      ['background', 'active'].forEach(state =>
        controls.setLifecycleState(state),
      ),
  ],
  [
    'a new lease',
    ({ app, lease }) => app.connections.acquireLease(lease.hostId),
  ],
])('%s reconnects a failed link at once', async (_trigger, trigger) => {
  const context = await logInThroughProxy();
  await exhaustRetries(context.lease, context.proxy);
  await context.proxy.restore();

  trigger(context);

  expect(await runEcho(context.lease)).toBe('hello');
});

test('a channel that loses its link already sees the reconnecting state', async () => {
  const { lease, proxy } = await logInThroughProxy();
  const closes = [];
  await lease.openShell(TERMINAL_SIZE, {
    ...createRecorder().listener,
    onClose: exit =>
      closes.push([exit.connectionLost, lease.getStatus().state]),
  });

  proxy.resetConnections();
  await waitUntil(() => closes.length);

  expect(closes).toEqual([[true, 'reconnecting']]);
});

test('a command that loses its link rejects', async () => {
  const { lease, proxy, server } = await logInThroughProxy();
  server.writeFile('started', '');
  const result = lease.runCommand({ script: 'echo yes > started; sleep 60' });
  await waitUntil(() => server.readFile('started'));

  proxy.resetConnections();

  await expect(result).rejects.toMatchObject({ code: 'connectionLost' });
});

test('a command cancelled during a reconnect never runs', async () => {
  const { lease, proxy } = await logInThroughProxy();
  const controller = new AbortController();
  proxy.resetConnections();
  await waitForState(lease, 'reconnecting');
  const result = lease.runCommand(
    { script: 'touch ran' },
    { signal: controller.signal },
  );

  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'commandCancelled' });
  jest.advanceTimersByTime(2_000);
  await runEcho(lease);

  expect((await lease.runCommand({ script: 'test -e ran' })).exitCode).toBe(1);
});

test('a silent link is noticed within 15 s', async () => {
  const { lease, proxy } = await logInThroughProxy();
  proxy.blackhole();

  await jest.advanceTimersByTimeAsync(14_000);

  expect(lease.getStatus().state).toBe('reconnecting');
});

test('a link that stalls for 10 s is kept', async () => {
  const { lease, proxy } = await logInThroughProxy();
  proxy.blackhole();

  await jest.advanceTimersByTimeAsync(10_000);
  await proxy.restore({ resumeConnections: true });

  expect(await runEcho(lease)).toBe('hello');
  expect(proxy.getAcceptedCount()).toBe(1);
});

test('a network change replaces a dead link after a 4 s probe', async () => {
  const { lease, proxy, controls } = await logInThroughProxy();
  proxy.blackhole();
  await proxy.restore();

  controls.setNetworkConnected(true);
  await jest.advanceTimersByTimeAsync(4_000);

  expect(await runEcho(lease)).toBe('hello');
});

test.each([
  ['background', 'reconnecting'],
  ['inactive', 'connected'],
])(
  'a stalled link, 4 s after a return from "%s", is %s',
  async (lifecycleState, expectedState) => {
    const { lease, proxy, controls } = await logInThroughProxy();
    proxy.blackhole();

    controls.setLifecycleState(lifecycleState);
    controls.setLifecycleState('active');
    await jest.advanceTimersByTimeAsync(4_000);

    expect(lease.getStatus().state).toBe(expectedState);
  },
);

describe('after the loss of an overflow connection', () => {
  async function dropOverflowConnection() {
    const server = await startServer({ configLines: ['MaxSessions 2'] });
    const app = await launchApp();
    const lease = await app.logIn(await app.addKeyHost(server));
    const recorder = createRecorder();
    const channel = await lease.startCommand(
      { script: 'cat' },
      recorder.listener,
    );
    await lease.openShell(TERMINAL_SIZE, createRecorder().listener);
    await lease.getFileSystem();
    // The parent is the sshd process of the second connection.
    await expect(
      lease.runCommand({ script: 'kill $PPID; sleep 1' }),
    ).rejects.toMatchObject({ code: 'connectionLost' });
    return { server, lease, channel, recorder };
  }

  test("the first connection's sessions keep running", async () => {
    const { channel, recorder } = await dropOverflowConnection();

    await channel.write(Buffer.from('alive'));
    await waitUntil(() => recorder.stdout || recorder.exit);

    expect(recorder.stdout).toBe('alive');
  });

  test('files reopen on a new connection', async () => {
    const { server, lease } = await dropOverflowConnection();

    const fileSystem = await lease.getFileSystem();

    expect(await fileSystem.getHomeDirectory()).toBe(server.homeDirectory);
  });
});

test('a refused login is not retried by time, the network, the app or a new lease', async () => {
  const { app, lease, proxy, server, controls } = await logInThroughProxy();
  server.writeFile('.ssh/authorized_keys', '');
  proxy.resetConnections();
  await waitForAttempt(lease, 1);
  jest.advanceTimersByTime(2_000);
  await waitForState(lease, 'failed');

  jest.advanceTimersByTime(30_000);
  controls.setNetworkConnected(true);
  controls.setLifecycleState('active');
  app.connections.acquireLease(lease.hostId);

  expect(await getFailureCode(lease)).toBe('keyRejected');
  expect(proxy.getAcceptedCount()).toBe(2);
});

test('a lease taken soon after the last one reuses the login', async () => {
  const { app, lease, proxy } = await logInThroughProxy();
  lease.release();
  jest.advanceTimersByTime(3_000);

  await runEcho(app.connections.acquireLease(lease.hostId));

  expect(proxy.getAcceptedCount()).toBe(1);
});

test('releasing the last lease withdraws its prompt', async () => {
  const app = await launchApp();
  const lease = app.connections.acquireLease(
    (await app.addHost(await startServer())).id,
  );
  await app.waitForPrompt('unknownHostKey');

  lease.release();
  jest.advanceTimersByTime(1);

  expect(app.listPrompts()).toEqual([]);
  expect(lease.getStatus().state).toBe('closed');
});

test('renaming a host keeps its login', async () => {
  const { app, lease, proxy } = await logInThroughProxy();

  await app.hosts.updateHost(lease.hostId, { name: 'renamed', pinned: true });
  await runEcho(lease);

  expect(proxy.getAcceptedCount()).toBe(1);
});

test('a host deleted by sync is disconnected', async () => {
  const { app, lease, proxy } = await logInThroughProxy();

  await app.hosts.collection.deleteRecord(lease.hostId);
  await waitUntil(() => proxy.getOpenCount() === 0);

  expect(await getFailureCode(lease)).toBe('connectionClosed');
});
