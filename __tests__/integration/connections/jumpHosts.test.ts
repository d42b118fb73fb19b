import {
  countLogins,
  getFailureCode,
  launchApp,
  runEcho,
  startProxy,
  startServer,
  waitForState,
} from './support';

async function trustKeys(app, count) {
  const prompts = [];
  while (prompts.length < count) {
    prompts.push(await app.waitForPrompt('unknownHostKey'));
    prompts.at(-1).submit(true);
  }
  return prompts;
}

async function addJumpPair(bastionOptions?) {
  const [bastionServer, server] = [
    await startServer(bastionOptions),
    await startServer(),
  ];
  const [outerProxy, innerProxy] = [
    await startProxy(bastionServer),
    await startProxy(server),
  ];
  const app = await launchApp();
  const bastion = await app.addHost(bastionServer, {
    name: 'bastion',
    port: outerProxy.port,
  });
  const target = await app.addHost(server, {
    name: 'target',
    port: innerProxy.port,
    jumpHostId: bastion.id,
  });
  const acquireLease = () => app.connections.acquireLease(target.id);
  return {
    app,
    bastion,
    target,
    bastionServer,
    server,
    outerProxy,
    innerProxy,
    acquireLease,
  };
}

test('a chain of two jump hosts checks every key and reaches the last server', async () => {
  const { app, target, bastionServer, server } = await addJumpPair();
  const lastServer = await startServer();
  const lease = app.connections.acquireLease(
    (await app.addKeyHost(lastServer, { jumpHostId: target.id })).id,
  );

  const prompts = await trustKeys(app, 3);

  expect(prompts.map(prompt => prompt.hostKey)).toEqual(
    await Promise.all(
      [bastionServer, server, lastServer].map(hop => hop.getHostKey()),
    ),
  );
  expect((await lease.runCommand({ script: 'pwd' })).stdout).toBe(
    `${lastServer.homeDirectory}\n`,
  );
});

test('the jump host shares its login with its own sessions', async () => {
  const { app, bastion, bastionServer, acquireLease } = await addJumpPair();
  await app.logIn(bastion);
  const lease = acquireLease();

  await trustKeys(app, 1);
  await runEcho(lease);

  expect(countLogins(bastionServer)).toBe(1);
});

test('10 MB pass through a jump host in both directions', async () => {
  const { app, acquireLease } = await addJumpPair();
  const lease = acquireLease();
  await trustKeys(app, 2);

  const { stdout } = await lease.runCommand(
    { script: 'cat' },
    { stdin: 'x'.repeat(10_000_000) },
  );

  expect(stdout).toHaveLength(10_000_000);
});

test.each(['outerProxy', 'innerProxy'])(
  'a cut at %s reconnects',
  async proxyName => {
    const context = await addJumpPair();
    const lease = context.acquireLease();
    await trustKeys(context.app, 2);
    await lease.waitUntilConnected();

    context[proxyName].resetConnections();
    await waitForState(lease, 'reconnecting');
    jest.advanceTimersByTime(2_000);

    expect(await runEcho(lease)).toBe('hello');
  },
);

test('disconnecting the jump host by hand does not strand its targets', async () => {
  const { app, bastion, acquireLease } = await addJumpPair();
  const lease = acquireLease();
  await trustKeys(app, 2);
  await lease.waitUntilConnected();

  app.connections.disconnectHost(bastion.id);
  await waitForState(lease, 'reconnecting');
  jest.advanceTimersByTime(2_000);

  expect(await runEcho(lease)).toBe('hello');
});

test('a jump host that prohibits forwarding is named as the cause', async () => {
  const { app, acquireLease } = await addJumpPair({
    configLines: ['AllowTcpForwarding no'],
  });
  const lease = acquireLease();

  await trustKeys(app, 1);

  expect(await getFailureCode(lease)).toBe('forwardingProhibited');
});

test('a target that refuses the jump host is named as the cause', async () => {
  const { app, innerProxy, acquireLease } = await addJumpPair();
  innerProxy.refuse();
  const lease = acquireLease();

  await trustKeys(app, 1);

  await expect(lease.waitUntilConnected()).rejects.toMatchObject({
    code: 'connectionRefused',
    params: { address: `127.0.0.1:${innerProxy.port}` },
  });
});

test('a missing jump host fails instead of connecting directly', async () => {
  const { app, bastion, innerProxy, acquireLease } = await addJumpPair();
  await app.hosts.collection.deleteRecord(bastion.id);

  expect(await getFailureCode(acquireLease())).toBe('jumpHostMissing');
  expect(innerProxy.getAcceptedCount()).toBe(0);
});

test('a cycle of jump hosts fails', async () => {
  const { app, bastion, target, acquireLease } = await addJumpPair();
  await app.hosts.collection.saveRecord({ ...bastion, jumpHostId: target.id });

  expect(await getFailureCode(acquireLease())).toBe('jumpHostCycle');
});
