import { startFtpServer } from '../../../dev/servers/ftpServer';
import { AppError } from '../../../src/utils/errors';
import {
  countLogins,
  getFailureCode,
  launchApp,
  runEcho,
  startProxy,
  startServer,
  stopAfterTest,
  waitForState,
} from './support';

describe.each(['password', 'keyboardInteractive'])(
  'a server that uses %s',
  authentication => {
    test('accepts the saved password without a prompt, twice', async () => {
      const server = await startServer({ authentication });
      const app = await launchApp();
      const lease = await app.logIn(await app.addHost(server));

      app.restartLogin(lease);

      expect(await runEcho(lease)).toBe('hello');
    });

    test('has a wrong saved password replaced by the typed one', async () => {
      const server = await startServer({ authentication });
      const app = await launchApp();
      const lease = await app.startLogin(
        await app.addHost(server, { password: 'stale' }),
      );

      const prompt = await app.waitForPrompt('password');
      prompt.submit({ password: server.password, shouldSave: true });
      await lease.waitUntilConnected();

      expect(prompt.wasRejected).toBe(true);
      expect(await app.secrets.getSecret('password', lease.hostId)).toBe(
        server.password,
      );
    });
  },
);

test('a password with spaces and accents is sent as typed', async () => {
  const server = await startServer({ password: ' contraseña 日本 ' });
  const app = await launchApp();

  expect(await runEcho(await app.logIn(await app.addHost(server)))).toBe(
    'hello',
  );
});

test('three wrong passwords end the login, and none is saved', async () => {
  const server = await startServer();
  const app = await launchApp();
  const lease = await app.startLogin(
    await app.addHost(server, { password: '' }),
  );

  for (const password of ['first', 'second', 'third']) {
    (await app.waitForPrompt('password')).submit({
      password,
      shouldSave: true,
    });
  }

  expect(await getFailureCode(lease)).toBe('wrongPassword');
  expect(await app.secrets.getSecret('password', lease.hostId)).toBeNull();
});

test('an FTP server has a wrong saved password replaced by the typed one', async () => {
  const server = stopAfterTest(await startFtpServer());
  const app = await launchApp();
  const host = await app.addHost(server, {
    protocol: 'ftp',
    password: 'stale',
  });
  const lease = app.connections.acquireLease(host.id);

  (await app.waitForPrompt('password')).submit({
    password: server.password,
    shouldSave: true,
  });
  await lease.waitUntilConnected();

  expect(await app.secrets.getSecret('password', host.id)).toBe(
    server.password,
  );
});

test('a saved password that cannot be decrypted is asked for', async () => {
  const app = await launchApp();
  const host = await app.addHost(await startServer());
  jest
    .spyOn(app.secrets, 'getSecret')
    .mockRejectedValue(new AppError('secretUnreadable', 'Cannot decrypt'));

  await app.startLogin(host);

  expect((await app.waitForPrompt('password')).wasRejected).toBe(false);
});

describe('a typed password that is not to be saved', () => {
  async function logInWithoutSaving() {
    const server = await startServer();
    const proxy = await startProxy(server);
    const app = await launchApp();
    const lease = await app.startLogin(
      await app.addHost(server, { password: '', port: proxy.port }),
    );
    (await app.waitForPrompt('password')).submit({
      password: server.password,
      shouldSave: false,
    });
    await lease.waitUntilConnected();
    return { app, lease, proxy };
  }

  test('stays out of secure storage', async () => {
    const { app, lease } = await logInWithoutSaving();

    expect(await app.secrets.getSecret('password', lease.hostId)).toBeNull();
  });

  test('serves a reconnect', async () => {
    const { lease, proxy } = await logInWithoutSaving();
    proxy.resetConnections();
    await waitForState(lease, 'reconnecting');

    jest.advanceTimersByTime(2_000);

    expect(await runEcho(lease)).toBe('hello');
  });

  test('is forgotten when the host is disconnected', async () => {
    const { app, lease } = await logInWithoutSaving();

    app.restartLogin(lease);

    expect((await app.waitForPrompt('password')).wasRejected).toBe(false);
  });
});

describe('a saved password and a one-time code', () => {
  test.each([[[]], [['PasswordAuthentication yes']]])(
    'only the code is asked for, and it can take 90 s (sshd_config: %j)',
    async configLines => {
      const server = await startServer({
        authentication: 'passwordAndCode',
        configLines,
      });
      const app = await launchApp();
      const lease = await app.startLogin(await app.addHost(server));

      const prompt = await app.waitForPrompt('challenge');
      jest.advanceTimersByTime(90_000);
      prompt.submit([server.issueOneTimeCode()]);
      await lease.waitUntilConnected();

      expect(prompt.challenge.prompts).toEqual([
        { text: 'Verification code: ', echo: false },
      ]);
      expect(server.readLog()).not.toMatch(/Failed (password|keyboard)/);
    },
  );

  test('a wrong code is asked for again, without the password', async () => {
    const server = await startServer({ authentication: 'passwordAndCode' });
    const app = await launchApp();
    const lease = await app.startLogin(await app.addHost(server));
    (await app.waitForPrompt('challenge')).submit(['00000000']);

    const prompt = await app.waitForPrompt('challenge');
    prompt.submit([server.issueOneTimeCode()]);

    expect(prompt.challenge.wasRejected).toBe(true);
    expect(await runEcho(lease)).toBe('hello');
  });

  test('leaving the app to fetch the code keeps the prompt', async () => {
    const server = await startServer({ authentication: 'passwordAndCode' });
    const app = await launchApp();
    const lease = await app.startLogin(await app.addHost(server));
    const prompt = await app.waitForPrompt('challenge');

    app.platform.controls.setLifecycleState('background');
    app.platform.controls.setLifecycleState('active');
    prompt.submit([server.issueOneTimeCode()]);

    expect(await runEcho(lease)).toBe('hello');
  });

  test('the prompt is withdrawn when its connection drops', async () => {
    const server = await startServer({ authentication: 'passwordAndCode' });
    const proxy = await startProxy(server);
    const app = await launchApp();
    const lease = await app.startLogin(
      await app.addHost(server, { port: proxy.port }),
    );
    await app.waitForPrompt('challenge');

    proxy.resetConnections();

    expect(await getFailureCode(lease)).toBe('loginInterrupted');
    expect(app.listPrompts()).toEqual([]);
  });
});

describe('a change of endpoint', () => {
  async function addMovedHost(changes) {
    const server = await startServer();
    const app = await launchApp();
    const host = await app.addHost(server, changes);
    const syncHost = fields =>
      app.hosts.collection.saveRecord({ ...host, ...fields });
    return { app, host, server, syncHost };
  }

  test('by sync sends no password when the user cancels', async () => {
    const { app, host, server, syncHost } = await addMovedHost({ port: 2222 });
    await syncHost({ port: server.port });
    const lease = await app.startLogin(host);

    const prompt = await app.waitForPrompt('changedEndpoint');
    prompt.cancel();

    expect(prompt.savedEndpoint.port).toBe(2222);
    expect(await getFailureCode(lease)).toBe('loginCancelled');
    expect(countLogins(server)).toBe(0);
  });

  test('by sync is confirmed once', async () => {
    const { app, host, server, syncHost } = await addMovedHost({ port: 2222 });
    await syncHost({ port: server.port });
    const lease = await app.startLogin(host);
    (await app.waitForPrompt('changedEndpoint')).submit('sendSaved');
    await lease.waitUntilConnected();

    app.restartLogin(lease);

    expect(await runEcho(lease)).toBe('hello');
  });

  test('by sync from SSH to FTP asks, even after an unrelated local edit', async () => {
    const { app, host, syncHost } = await addMovedHost({});
    await syncHost({ protocol: 'ftp' });
    await app.hosts.updateHost(host.id, { pinned: true });

    app.connections.acquireLease(host.id);

    expect(
      (await app.waitForPrompt('changedEndpoint')).savedEndpoint.protocol,
    ).toBe('ssh');
  });

  test('by sync does not redirect a password that is held only in memory', async () => {
    const { app, host, server, syncHost } = await addMovedHost({
      password: '',
    });
    const lease = await app.startLogin(host);
    (await app.waitForPrompt('password')).submit({
      password: server.password,
      shouldSave: false,
    });
    await lease.waitUntilConnected();

    await syncHost({ protocol: 'ftp' });

    expect((await app.waitForPrompt('password')).host.protocol).toBe('ftp');
  });

  test('on this device asks nothing', async () => {
    const { app, host, server } = await addMovedHost({ port: 2222 });

    await app.hosts.updateHost(host.id, { port: server.port });

    expect(await runEcho(await app.logIn(host))).toBe('hello');
  });
});
