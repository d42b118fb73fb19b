import dns from 'node:dns';
import net from 'node:net';
import {
  findFreePort,
  listenOnLoopback,
} from '../../../dev/servers/support/ports';
import { waitUntil } from '../../support/waitUntil';
import {
  getFailureCode,
  launchApp,
  runEcho,
  startProxy,
  startServer,
  stopAfterTest,
} from './support';

const ACCOUNT = { hostname: '127.0.0.1', username: 'ana', password: 'secret' };

async function acquireLease(app, server, fields?) {
  return app.connections.acquireLease((await app.addHost(server, fields)).id);
}

/** The name has an empty label, so no resolver would send a query for it. */
function acquireUnknownNameLease(app) {
  jest
    .spyOn(dns, 'lookup')
    .mockImplementation((_hostname, _options, callback) =>
      process.nextTick(
        callback,
        Object.assign(new Error('getaddrinfo ENOTFOUND'), {
          code: 'ENOTFOUND',
        }),
      ),
    );
  return acquireLease(app, {
    ...ACCOUNT,
    hostname: 'unknown..invalid',
    port: 22,
  });
}

test('an unknown name', async () => {
  const lease = await acquireUnknownNameLease(await launchApp());

  expect(await getFailureCode(lease)).toBe('unknownHostname');
});

test('an unknown name while the device is offline', async () => {
  const app = await launchApp();
  app.platform.controls.setNetworkConnected(false);

  expect(await getFailureCode(await acquireUnknownNameLease(app))).toBe(
    'deviceOffline',
  );
});

test('a closed port', async () => {
  const server = await startServer();
  const proxy = await startProxy(server);
  proxy.refuse();

  const lease = await acquireLease(await launchApp(), server, {
    port: proxy.port,
  });

  expect(await getFailureCode(lease)).toBe('connectionRefused');
});

test('a server that stays silent for 15 s', async () => {
  const server = await startServer();
  const proxy = await startProxy(server);
  proxy.blackhole();
  const lease = await acquireLease(await launchApp(), server, {
    port: proxy.port,
  });
  await waitUntil(() => proxy.getAcceptedCount());

  jest.advanceTimersByTime(15_000);

  expect(await getFailureCode(lease)).toBe('connectionTimedOut');
});

test.each([
  ['HTTP', socket => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n')],
  ['FTP', socket => socket.write('220 Service ready\r\n')],
])('an %s server on the port', async (_protocol, greetClient) => {
  const server = net.createServer(socket =>
    greetClient(socket.resume().on('error', () => {})),
  );
  const port = await findFreePort();
  await listenOnLoopback(server, port);
  stopAfterTest({ stop: () => server.close() });

  const lease = await acquireLease(await launchApp(), { ...ACCOUNT, port });

  expect(await getFailureCode(lease)).toBe('notAnSshServer');
});

test('a server with no cipher in common', async () => {
  const server = await startServer({
    configLines: ['Ciphers chacha20-poly1305@openssh.com'],
  });

  expect(
    await getFailureCode(await acquireLease(await launchApp(), server)),
  ).toBe('noCommonAlgorithm');
});

test('a wrong password whose prompt is cancelled', async () => {
  const app = await launchApp();
  const lease = await app.startLogin(
    await app.addHost(await startServer(), { password: 'wrong' }),
  );

  (await app.waitForPrompt('password')).cancel();

  expect(await getFailureCode(lease)).toBe('wrongPassword');
});

test('a password for a server that takes only keys', async () => {
  const server = await startServer({
    configLines: ['PasswordAuthentication no'],
  });
  const app = await launchApp();

  expect(
    await getFailureCode(await app.startLogin(await app.addHost(server))),
  ).toBe('serverRequiresKey');
});

test('a key for a server that takes only passwords', async () => {
  const server = await startServer({
    configLines: ['PubkeyAuthentication no'],
  });
  const app = await launchApp();
  await app.startLogin(await app.addKeyHost(server));

  expect((await app.waitForPrompt('password')).wasRejected).toBe(false);
});

describe('a non-interactive lease', () => {
  async function failBackgroundLogin() {
    const app = await launchApp();
    const host = await app.addHost(await startServer());
    const lease = app.connections.acquireLease(host.id, { interactive: false });
    return { app, host, lease, code: await getFailureCode(lease) };
  }

  test('fails instead of prompting', async () => {
    const { app, code } = await failBackgroundLogin();

    expect(code).toBe('loginNeedsInput');
    expect(app.listPrompts()).toEqual([]);
  });

  test('works once an interactive lease has logged in', async () => {
    const { app, host, lease } = await failBackgroundLogin();

    await app.logIn(host);

    expect(await runEcho(lease)).toBe('hello');
  });
});
