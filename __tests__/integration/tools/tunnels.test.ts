import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import {
  findFreePort,
  isPortFree,
  listenOnLoopback,
} from '../../../dev/servers/support/ports';
import { waitUntil } from '../../support/waitUntil';
import { launchWithServer, runAfterTest } from './support';

let app;
let echoPort;

beforeEach(async () => {
  const echoServer = net.createServer({ allowHalfOpen: true }, socket =>
    socket.on('error', () => socket.destroy()).pipe(socket),
  );
  echoPort = await findFreePort();
  await listenOnLoopback(echoServer, echoPort);
  runAfterTest(() => echoServer.close());
  app = await launchWithServer();
});

afterEach(() => jest.restoreAllMocks());

const getStatus = tunnel => app.tunnels.getStatus(tunnel.id);
const waitForState = (tunnel, state: string) =>
  waitUntil(() => getStatus(tunnel).state === state);

async function startTunnel(fields = {}, expectedState = 'connected') {
  const tunnel = await app.tunnels.saveTunnel({
    hostId: app.hostId,
    localPort: await findFreePort(),
    remoteHost: '127.0.0.1',
    remotePort: echoPort,
    ...fields,
  });
  app.tunnels.startTunnel(tunnel);
  await waitForState(tunnel, expectedState);
  return tunnel;
}

function exchangeBytes({ localPort }, data: string | Buffer): Promise<Buffer> {
  return buffer(net.connect(localPort, '127.0.0.1').end(data));
}

test('carries several connections at once, byte for byte', async () => {
  const tunnel = await startTunnel();
  const payloads = [
    randomBytes(8_000_000),
    randomBytes(3_000_000),
    randomBytes(1),
  ];
  const replies = await Promise.all(
    payloads.map(data => exchangeBytes(tunnel, data)),
  );
  expect(replies.map((reply, index) => reply.equals(payloads[index]))).toEqual([
    true,
    true,
    true,
  ]);
});

test('listens on loopback only', async () => {
  const listen = jest.spyOn(net.Server.prototype, 'listen');
  const { localPort } = await startTunnel();
  expect(listen.mock.contexts.at(-1).address()).toMatchObject({
    address: '127.0.0.1',
    port: localPort,
  });
});

test('stopping ends its connections and frees the port', async () => {
  const tunnel = await startTunnel();
  const socket = net.connect(tunnel.localPort, '127.0.0.1');
  socket.write('ping');
  await once(socket, 'data');
  app.tunnels.stopTunnel(tunnel.id);
  await once(socket, 'close');
  expect(await isPortFree(tunnel.localPort)).toBe(true);
});

test('comes back after a cut that outlasts every retry', async () => {
  const tunnel = await startTunnel();
  app.proxy.cut();
  await waitForState(tunnel, 'failed');
  await app.proxy.restore();
  app.platform.controls.setNetworkConnected(true);
  await waitForState(tunnel, 'connected');
  expect(String(await exchangeBytes(tunnel, 'back'))).toBe('back');
});

test('names a port that another program holds', async () => {
  const tunnel = await startTunnel({ localPort: echoPort }, 'closed');
  expect(getStatus(tunnel).error.code).toBe('tunnelPortBusy');
});

test('starts on a port that is released just after the first attempt', async () => {
  const localPort = await findFreePort();
  const closingServer = net.createServer().unref();
  await listenOnLoopback(closingServer, localPort);
  const tunnel = await startTunnel({ localPort }, 'closed');
  const { listen } = net.Server.prototype;
  jest
    .spyOn(net.Server.prototype, 'listen')
    .mockImplementationOnce(function (options) {
      return listen
        .call(this, options)
        .once('error', () => closingServer.close());
    });
  app.tunnels.startTunnel(tunnel);
  await waitForState(tunnel, 'connected');
  expect(String(await exchangeBytes(tunnel, 'ping'))).toBe('ping');
});

test('two active tunnels cannot share a local port', async () => {
  const { localPort } = await startTunnel();
  const second = await startTunnel({ localPort }, 'closed');
  expect(getStatus(second).error.code).toBe('tunnelPortTaken');
});

test('names a target that refuses, and keeps listening', async () => {
  const remotePort = await findFreePort();
  const tunnel = await startTunnel({ remotePort });
  await exchangeBytes(tunnel, '');
  expect(getStatus(tunnel)).toMatchObject({
    state: 'connected',
    error: {
      code: 'connectionRefused',
      params: { address: `127.0.0.1:${remotePort}` },
    },
  });
});

test('editing an active tunnel moves it to the new port', async () => {
  const tunnel = await startTunnel();
  const edited = { ...tunnel, localPort: await findFreePort() };
  await app.tunnels.saveTunnel(edited, tunnel.id);
  await waitForState(tunnel, 'connected');
  expect(String(await exchangeBytes(edited, 'moved'))).toBe('moved');
  expect(await isPortFree(tunnel.localPort)).toBe(true);
});

async function expirePlan() {
  await app.platform.controls.setEntitlement({ status: 'expired' });
  await app.plan.verifyEntitlement();
}

test.each([
  [
    'its host is disconnected',
    () => app.connections.disconnectHost(app.hostId),
  ],
  ['its host is deleted', () => app.hosts.deleteHost(app.hostId)],
  ['Pro expires', expirePlan],
])('stops when %s', async (_name, triggerStop) => {
  const tunnel = await startTunnel();
  await triggerStop();
  expect(app.sessions.store.getState().sessions).toEqual([]);
  await waitUntil(() => isPortFree(tunnel.localPort));
});
