import { once } from 'node:events';
import http from 'node:http';
import v8 from 'node:v8';
import vm from 'node:vm';
import { WebSocket } from 'ws';
import { expect, test as base } from '../support/fixtures';

function collectNodeGarbage() {
  v8.setFlagsFromString('--expose-gc');
  vm.runInNewContext('gc()');
}

/** Runs in the page: the smallest client of `Remote`. */
function createDriver({ hostname, port, username, password }) {
  const ignoreEvent = () => undefined;
  const createClient = (listener = {}) =>
    window.paguroDev.platform.remote.createSshClient(
      { hostname, port, username, authMethod: 'password' },
      {
        verifyHostKey: async () => true,
        getPassword: async () => password,
        onBanner: ignoreEvent,
        onDisconnect: ignoreEvent,
        ...listener,
      },
    );
  async function connectClient(listener) {
    const client = await createClient(listener);
    await client.connect();
    return client;
  }
  async function startCommand(client, commandLine) {
    // The listener refers to its channel, as the app's listeners do.
    const command = { chunks: [], ...Promise.withResolvers() };
    command.channel = await client.openExec(commandLine, {
      onStdout: chunk => command.chunks.push(chunk),
      onStderr: ignoreEvent,
      onClose: () => command.resolve(new Blob(command.chunks)),
    });
    return { channel: command.channel, output: command.promise };
  }
  return { connectClient, startCommand };
}

const test = base.extend<{ driver: any; appHost: string }>({
  async driver({ openApp, sshServer }, provide) {
    const { page } = await openApp();
    const { hostname, port, username, password } = sshServer;
    const login = { hostname, port, username, password };
    await provide(await page.evaluateHandle(createDriver, login));
  },
  async appHost({ openApp }, provide) {
    const { page } = await openApp();
    await provide(`127.0.0.1:${new URL(page.url()).port}`);
  },
});

test('writes that are not awaited keep their order', async ({ driver }) => {
  const lines = Array.from({ length: 2000 }, (_, index) => `${index}\n`);
  const echoed = await driver.evaluate(async (ssh, input) => {
    const cat = await ssh.startCommand(await ssh.connectClient(), 'cat');
    input.forEach(line => cat.channel.write(new TextEncoder().encode(line)));
    cat.channel.closeStdin();
    return (await cat.output).text();
  }, lines);
  expect(echoed).toBe(lines.join(''));
});

test('every byte value crosses unchanged', async ({ driver }) => {
  const bytes = Array.from({ length: 256 }, (_, index) => index);
  const echoed = await driver.evaluate(async (ssh, input) => {
    const cat = await ssh.startCommand(await ssh.connectClient(), 'cat');
    await cat.channel.write(new Uint8Array(input));
    await cat.channel.closeStdin();
    return [...new Uint8Array(await (await cat.output).arrayBuffer())];
  }, bytes);
  expect(echoed).toEqual(bytes);
});

test('an empty byte array crosses', async ({ driver }) => {
  const byteCount = await driver.evaluate(async ssh => {
    const cat = await ssh.startCommand(await ssh.connectClient(), 'cat');
    await cat.channel.write(new Uint8Array());
    await cat.channel.closeStdin();
    return (await cat.output).size;
  });
  expect(byteCount).toBe(0);
});

test('a thrown AppError keeps its class, code and params', async ({
  driver,
  sshServer,
}) => {
  await sshServer.stop();
  const error = await driver.evaluate(ssh =>
    ssh
      .connectClient()
      .catch(({ constructor, code, params }) => [
        constructor.name,
        code,
        params,
      ]),
  );
  expect(error).toMatchObject([
    'AppError',
    'connectionRefused',
    { address: `127.0.0.1:${sshServer.port}` },
  ]);
});

test('an AppError argument keeps its class and code', async ({ driver }) => {
  const error = await driver.evaluate(async ssh => {
    const { promise, resolve } = Promise.withResolvers();
    const client = await ssh.connectClient({ onDisconnect: resolve });
    const killer = await ssh.startCommand(client, 'read line; kill -9 $PPID');
    await killer.channel.closeStdin();
    const { constructor, code } = await promise;
    return [constructor.name, code];
  });
  expect(error).toEqual(['AppError', 'connectionLost']);
});

test('200 closed sessions leave no stubs behind', async ({ driver, page }) => {
  const getStubCounts = () =>
    page.evaluate(() => window.paguroDev.getStubCounts());
  const initialCounts = await getStubCounts();
  await driver.evaluate(async ssh => {
    for (let clientIndex = 0; clientIndex < 10; clientIndex++) {
      const client = await ssh.connectClient({ onBanner: () => client });
      for (let index = 0; index < 20; index++) {
        const { channel, output } = await ssh.startCommand(client, 'cat');
        await (index % 2 ? channel.close() : channel.closeStdin());
        await output;
      }
      await client.close();
    }
  });
  await expect
    .poll(async () => {
      collectNodeGarbage();
      await page.requestGC();
      return getStubCounts();
    })
    .toEqual(initialCounts);
});

test("closing a page closes the page's connections", async ({
  driver,
  page,
  sshServer,
}) => {
  await driver.evaluate(ssh => ssh.connectClient().then(() => undefined));
  await page.close();
  await expect
    .poll(sshServer.readLog)
    .toMatch(/Disconnected from user|Connection (closed|reset)/);
});

for (const [description, headers] of Object.entries({
  'another origin': { Origin: 'http://other.invalid' },
  'another local port': { Origin: 'http://127.0.0.1:1' },
  'no origin': {},
  'another Host': { Origin: 'http://other.invalid', Host: 'other.invalid' },
})) {
  test(`a WebSocket with ${description} is refused`, async ({ appHost }) => {
    const socket = new WebSocket(`ws://${appHost}/gateway`, { headers });
    await expect(once(socket, 'open')).rejects.toThrow('403');
  });
}

async function getStatusCode(appHost: string, options: http.RequestOptions) {
  const [response] = await once(
    http.get(`http://${appHost}`, options),
    'response',
  );
  return response.resume().statusCode;
}

test('the configuration is refused to another Host', async ({ appHost }) => {
  const options = { path: '/config.json', headers: { Host: 'other.invalid' } };
  expect(await getStatusCode(appHost, options)).toBe(403);
});

test('no file outside the build is served', async ({ appHost }) => {
  const options = { path: '/../../package.json' };
  expect(await getStatusCode(appHost, options)).toBe(404);
});
