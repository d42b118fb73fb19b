import { waitUntil } from '../../support/waitUntil';
import {
  getFailureCode,
  launchApp,
  runEcho,
  startProxy,
  startServer,
} from './support';

async function expectNoLoginAttempt(server) {
  await waitUntil(() => /Connection (closed|reset)/.test(server.readLog()));
  expect(server.readLog()).not.toMatch(/Accepted|Failed|authenticating user/);
}

test('an unknown key is shown with the fingerprint that ssh-keygen prints', async () => {
  const server = await startServer();
  const app = await launchApp();
  app.connections.acquireLease((await app.addHost(server)).id);

  const prompt = await app.waitForPrompt('unknownHostKey');

  expect(prompt.hostKey).toEqual(await server.getHostKey());
});

test('cancelling the prompt makes no login attempt', async () => {
  const server = await startServer();
  const app = await launchApp();
  const lease = app.connections.acquireLease((await app.addHost(server)).id);

  (await app.waitForPrompt('unknownHostKey')).cancel();

  expect(await getFailureCode(lease)).toBe('hostKeyNotTrusted');
  await expectNoLoginAttempt(server);
});

test.each([undefined, 'yes', {}])(
  'verifyHostKey resolving to %p makes no login attempt',
  async verdict => {
    const server = await startServer();
    const { platform } = await launchApp();
    const { hostname, port, username } = server;
    const client = await platform.remote.createSshClient(
      { hostname, port, username, authMethod: 'password' },
      {
        verifyHostKey: async () => verdict,
        getPassword: async () => server.password,
      },
    );

    await expect(client.connect()).rejects.toMatchObject({
      code: 'hostKeyNotTrusted',
    });
    await expectNoLoginAttempt(server);
  },
);

test('trust survives a restart of the app', async () => {
  const server = await startServer();
  const firstLaunch = await launchApp();
  const { hostId } = await firstLaunch.logIn(await firstLaunch.addHost(server));

  const app = await launchApp(await firstLaunch.platform.restart());

  expect(await runEcho(app.connections.acquireLease(hostId))).toBe('hello');
});

test('a changed key blocks the login', async () => {
  const server = await startServer();
  const app = await launchApp();
  const lease = await app.logIn(await app.addHost(server));
  await server.restart({ replaceHostKeys: true });

  app.restartLogin(lease);
  (await app.waitForPrompt('changedHostKey')).cancel();

  expect(await getFailureCode(lease)).toBe('hostKeyChanged');
  await expectNoLoginAttempt(server);
});

test('a server that adds an ed25519 key to its trusted RSA key raises no alarm', async () => {
  const server = await startServer({ hostKeyTypes: ['rsa'] });
  const app = await launchApp();
  const lease = await app.logIn(await app.addHost(server));
  await server.restart({ hostKeyTypes: ['ed25519', 'rsa'] });

  app.restartLogin(lease);

  expect(await runEcho(lease)).toBe('hello');
});

test('a server that offers only another key type raises the alarm', async () => {
  const server = await startServer({ hostKeyTypes: ['ecdsa'] });
  const app = await launchApp();
  const lease = await app.logIn(await app.addHost(server));
  await server.restart({ hostKeyTypes: ['ed25519'] });

  app.restartLogin(lease);

  expect((await app.waitForPrompt('changedHostKey')).trustedKey.algorithm).toBe(
    'ecdsa-sha2-nistp256',
  );
});

test('a server that replaces two keys raises one alarm', async () => {
  const server = await startServer({ hostKeyTypes: ['rsa'] });
  const app = await launchApp();
  const lease = await app.logIn(await app.addHost(server));
  await server.restart({
    hostKeyTypes: ['ed25519', 'rsa'],
    replaceHostKeys: true,
  });
  app.restartLogin(lease);
  (await app.waitForPrompt('changedHostKey')).submit(true);
  await lease.waitUntilConnected();

  app.restartLogin(lease);

  expect(await runEcho(lease)).toBe('hello');
});

test('trust does not follow a host to another port', async () => {
  const server = await startServer();
  const proxy = await startProxy(server);
  const app = await launchApp();
  const { hostId } = await app.logIn(await app.addHost(server));

  await app.hosts.updateHost(hostId, { port: proxy.port });

  expect((await app.waitForPrompt('unknownHostKey')).host.port).toBe(
    proxy.port,
  );
});

test('Trust still logs in after the server has dropped the waiting connection', async () => {
  const server = await startServer();
  const proxy = await startProxy(server);
  const app = await launchApp();
  const lease = app.connections.acquireLease(
    (await app.addHost(server, { port: proxy.port })).id,
  );
  const prompt = await app.waitForPrompt('unknownHostKey');
  proxy.resetConnections();
  await expectNoLoginAttempt(server);

  prompt.submit(true);

  expect(await runEcho(lease)).toBe('hello');
});

test('a re-key in the middle of a transfer asks nothing and loses nothing', async () => {
  const server = await startServer({ configLines: ['RekeyLimit 256K'] });
  const app = await launchApp();
  const lease = await app.logIn(await app.addHost(server));

  const { stdout } = await lease.runCommand(
    { script: 'cat' },
    { stdin: 'x'.repeat(3_000_000) },
  );

  expect(stdout).toHaveLength(3_000_000);
});

test('deleting a host leaves nothing about it in storage', async () => {
  const server = await startServer();
  const app = await launchApp();
  const { hostId } = await app.logIn(await app.addHost(server));

  await app.hosts.deleteHost(hostId);

  const { storage, secureStorage } = app.platform;
  const storageKeys = [
    ...(await storage.getAllKeys()),
    ...(await secureStorage.getAllKeys()),
  ];
  expect(
    storageKeys.filter(key => key.includes(hostId) && !key.includes('sync')),
  ).toEqual([]);
});
