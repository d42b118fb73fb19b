import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';
import { startDelayProxy } from '../../../dev/servers/delayProxy';
import {
  findFreePort,
  listenOnLoopback,
} from '../../../dev/servers/support/ports';

let echoServer;
let proxy;

async function startEchoProxy(options = {}) {
  const targetPort = await findFreePort();
  echoServer = net.createServer({ allowHalfOpen: true }, socket =>
    socket.on('error', () => undefined).pipe(socket),
  );
  await listenOnLoopback(echoServer, targetPort);
  proxy = await startDelayProxy({ targetPort, ...options });
}

const connectSocket = () =>
  net.connect(proxy.port, '127.0.0.1').on('error', () => undefined);
const echoData = data => buffer(connectSocket().end(data));

async function openEstablishedSocket() {
  const socket = connectSocket();
  socket.write('x');
  await once(socket, 'data');
  return socket;
}

async function measureEchoMs(data) {
  const startedAt = performance.now();
  await echoData(data);
  return performance.now() - startedAt;
}

afterEach(async () => {
  await proxy.stop();
  echoServer.close();
});

test('delivers a stream larger than its queue unchanged', async () => {
  await startEchoProxy({ roundTripMs: 20 });
  const data = randomBytes(40 * 1024 * 1024);
  expect((await echoData(data)).equals(data)).toBe(true);
});

test('a reply takes at least roundTripMs', async () => {
  await startEchoProxy({ roundTripMs: 150 });
  expect(await measureEchoMs('x')).toBeGreaterThanOrEqual(150);
});

test('a transfer is no faster than bytesPerSecond', async () => {
  await startEchoProxy({ bytesPerSecond: 1_000_000 });
  const data = randomBytes(300_000);
  expect(await measureEchoMs(data)).toBeGreaterThanOrEqual(300);
});

test('cut resets an open connection', async () => {
  await startEchoProxy();
  const socket = await openEstablishedSocket();
  proxy.cut();
  const [error] = await once(socket, 'error');
  expect(error.code).toBe('ECONNRESET');
});

test.each([
  ['cut', /ECONNRESET|EPIPE/],
  ['refuse', /ECONNREFUSED/],
])('%s fails new connections until restore', async (method, expected) => {
  await startEchoProxy();
  proxy[method]();
  await expect(buffer(connectSocket())).rejects.toThrow(expected);
  await proxy.restore();
  expect(String(await echoData('back'))).toBe('back');
});

test('cutAfterBytes delivers exactly that many bytes', async () => {
  await startEchoProxy();
  const linkCut = proxy.cutAfterBytes(1000, 'upload');
  connectSocket().write(randomBytes(5000));
  await linkCut;
  expect(proxy.getByteCounts().upload).toBe(1000);
});

test('a blackholed connection stays silent after restore', async () => {
  await startEchoProxy();
  const socket = await openEstablishedSocket();
  proxy.blackhole();
  socket.write('lost');
  await proxy.restore();
  await echoData('a later connection');
  expect([socket.bytesRead, socket.readyState]).toEqual([1, 'open']);
});

test('resumeConnections delivers what a blackhole held back', async () => {
  await startEchoProxy();
  const socket = await openEstablishedSocket();
  proxy.blackhole();
  socket.write('held');
  await proxy.restore({ resumeConnections: true });
  expect(String(await once(socket, 'data'))).toBe('held');
});
