import { generateKeyPairSync, randomBytes } from 'node:crypto';
import net from 'node:net';
import { buffer as readStream } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { acquireDatabaseServer } from '../../../dev/servers/databaseServers';
import { startFtpServer } from '../../../dev/servers/ftpServer';
import { startSshServer } from '../../../dev/servers/sshServer';
import {
  findFreePort,
  listenOnLoopback,
} from '../../../dev/servers/support/ports';
import { createByteSource } from '../../../src/platform/remote/fileSystem';
import { waitUntil } from '../../support/waitUntil';
import { bundleRemote, startPhoneRuntime } from './phoneRuntime';

/** Several times the socket's buffer, so that transfers pause and resume. */
const PAYLOAD = randomBytes(3_000_000);

const servers = {};
let script;

beforeAll(async () => {
  script = await bundleRemote();
  servers.ssh = await startSshServer();
  servers.ftp = await startFtpServer();
  servers.postgres = await acquireDatabaseServer('postgres');
  servers.mysql = await acquireDatabaseServer('mysql');
}, 240_000);

afterAll(() =>
  Promise.all(Object.values(servers).map(server => server.stop())),
);

describe.each(['android', 'ios'] as const)(
  'with the socket events of %s',
  os => {
    let remote;
    let getOpenSocketCount;

    beforeEach(() => {
      ({ remote, getOpenSocketCount } = startPhoneRuntime(script, os));
    });

    afterEach(() => waitUntil(() => getOpenSocketCount() === 0));

    async function connectSsh({
      port = servers.ssh.port,
      privateKey = servers.ssh.privateKey,
    } = {}) {
      const { hostname, username } = servers.ssh;
      const client = await remote.createSshClient(
        { hostname, port, username, authMethod: 'key' },
        {
          verifyHostKey: async () => true,
          getPrivateKey: async () => privateKey,
          onBanner() {},
          onDisconnect() {},
        },
      );
      await client.connect();
      return client;
    }

    async function expectFileRoundTrip(fileSystem) {
      const filePath = `${await fileSystem.getHomeDirectory()}/año ${os}.bin`;
      await fileSystem.uploadFile(filePath, createByteSource(PAYLOAD));
      const chunks = [];
      await fileSystem.downloadFile(filePath, PAYLOAD.length, async chunk => {
        chunks.push(Buffer.from(chunk));
        await yieldToEventLoop();
      });
      expect(Buffer.concat(chunks).equals(PAYLOAD)).toBe(true);
      expect(await fileSystem.getStat(filePath)).toMatchObject({
        type: 'file',
        size: PAYLOAD.length,
      });
    }

    function openForward(client, localPort, remotePort) {
      return client.openForward(
        { localPort, remoteHost: '127.0.0.1', remotePort },
        { onTargetConnect() {} },
      );
    }

    test('SFTP transfers a file intact', async () => {
      const client = await connectSsh();
      await expectFileRoundTrip(await client.openSftp());
      await client.close();
    });

    test('FTP transfers a file intact', async () => {
      const { port, username, password } = servers.ftp;
      const fileSystem = await remote.connectFtp({
        hostname: '127.0.0.1',
        port,
        username,
        password,
      });
      await expectFileRoundTrip(fileSystem);
      await fileSystem.close();
    });

    test('a tunnel delivers everything that the target sent before closing', async () => {
      const target = net.createServer(socket => socket.end(PAYLOAD));
      await listenOnLoopback(target, 0);
      const client = await connectSsh();
      const localPort = await findFreePort();
      const forward = await openForward(
        client,
        localPort,
        target.address().port,
      );
      const received = await readStream(net.connect(localPort, '127.0.0.1'));
      expect(received.equals(PAYLOAD)).toBe(true);
      await forward.close();
      await client.close();
      target.close();
    });

    test('a busy local port is named', async () => {
      const client = await connectSsh();
      const { port } = servers.ssh;
      await expect(openForward(client, port, port)).rejects.toMatchObject({
        code: 'tunnelPortBusy',
      });
      await client.close();
    });

    test('a refused connection is named', async () => {
      await expect(
        connectSsh({ port: await findFreePort() }),
      ).rejects.toMatchObject({ code: 'connectionRefused' });
    });

    test('an imported encrypted RSA key logs in', async () => {
      const keyText = generateKeyPairSync('rsa', {
        modulusLength: 2048,
      }).privateKey.export({
        type: 'pkcs8',
        format: 'pem',
        cipher: 'aes-256-cbc',
        passphrase: 'shell',
      });
      const { publicKey, privateKey } = await remote.importKeyPair(
        keyText,
        'shell',
      );
      servers.ssh.authorizePublicKey(publicKey);
      const client = await connectSsh({ privateKey });
      expect(await client.ping(30_000)).toBeGreaterThanOrEqual(0);
      await client.close();
    });

    describe.each(['postgres', 'mysql'])('%s', engine => {
      async function expectQueryResult(database) {
        const { results } = await database.runQuery("SELECT 'año 🦀', 42");
        expect(results[0].rows).toEqual([['año 🦀', '42']]);
        await database.close();
      }

      test('answers a query over TCP', async () => {
        await expectQueryResult(
          await remote.connectDatabase(servers[engine].options),
        );
      });

      test('answers a query through SSH', async () => {
        const client = await connectSsh();
        await expectQueryResult(
          await client.openDatabase(servers[engine].options),
        );
        await client.close();
      });
    });
  },
);
