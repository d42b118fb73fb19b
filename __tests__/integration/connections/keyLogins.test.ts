import { getFailureCode, launchApp, runEcho, startServer } from './support';

const SYNCED_KEY_HOST = {
  authMethod: 'key',
  keyId: 'on-another-device',
  password: '',
};

test('a generated key logs in', async () => {
  const server = await startServer();
  const app = await launchApp();
  const key = await app.keys.generateKey('My phone');
  server.authorizePublicKey(key.publicKey);

  const lease = await app.logIn(
    await app.addHost(server, { ...SYNCED_KEY_HOST, keyId: key.id }),
  );

  expect(await runEcho(lease)).toBe('hello');
});

test('a server that requires a key and a password asks for the password', async () => {
  const server = await startServer({
    configLines: ['AuthenticationMethods publickey,password'],
  });
  const app = await launchApp();
  const lease = await app.startLogin(await app.addKeyHost(server));

  (await app.waitForPrompt('password')).submit({
    password: server.password,
    shouldSave: false,
  });

  expect(await runEcho(lease)).toBe('hello');
});

test('a server that requires the password before the key gets both', async () => {
  const server = await startServer({
    configLines: ['AuthenticationMethods password,publickey'],
  });
  const app = await launchApp();

  const lease = await app.logIn(
    await app.addKeyHost(server, { password: server.password }),
  );

  expect(await runEcho(lease)).toBe('hello');
});

test('a key chosen for a synced host is remembered without changing the synced record', async () => {
  const server = await startServer();
  const app = await launchApp();
  const key = await app.keys.importKey({
    label: 'local',
    keyText: server.privateKey,
  });
  const host = await app.addHost(server, SYNCED_KEY_HOST);
  const lease = await app.startLogin(host);
  (await app.waitForPrompt('missingKey')).submit({
    keyId: key.id,
    shouldSave: true,
  });
  await lease.waitUntilConnected();

  app.restartLogin(lease);

  expect(await runEcho(lease)).toBe('hello');
  expect(app.hosts.getHost(host.id)).toEqual(host);
});

test('a chosen key that the server rejects is not remembered', async () => {
  const server = await startServer();
  const app = await launchApp();
  const key = await app.keys.generateKey('unauthorized');
  const host = await app.addHost(server, SYNCED_KEY_HOST);
  const lease = await app.startLogin(host);

  (await app.waitForPrompt('missingKey')).submit({
    keyId: key.id,
    shouldSave: true,
  });

  expect(await getFailureCode(lease)).toBe('keyRejected');
  expect(app.connections.getLoginKeyId(host)).toBeUndefined();
});

test('a key that secure storage has lost works again once it is imported', async () => {
  const server = await startServer();
  const app = await launchApp();
  const host = await app.addKeyHost(server);
  await app.secrets.deleteSecret('privateKey', host.keyId);
  const lease = await app.startLogin(host);
  const prompt = await app.waitForPrompt('missingKey');

  const key = await app.keys.importKey({
    label: 'again',
    keyText: server.privateKey,
  });
  prompt.submit({ keyId: key.id, shouldSave: false });

  expect(key.id).toBe(host.keyId);
  expect(await runEcho(lease)).toBe('hello');
});
