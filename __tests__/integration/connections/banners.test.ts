import { once } from 'node:events';
import { Server, utils } from 'ssh2';
import { waitUntil } from '../../support/waitUntil';
import {
  getFailureCode,
  launchApp,
  startServer,
  stopAfterTest,
} from './support';

const APPROVAL_BANNER =
  'To authenticate, visit: https://login.example.com/a/1f2e';

/** Holds a `none` login until it is approved, as identity-aware SSH proxies do. OpenSSH cannot. */
async function startApprovalLogin() {
  const requests = [];
  const hostKeys = [utils.generateKeyPairSync('ed25519').private];
  const server = new Server({ hostKeys, banner: APPROVAL_BANNER }, client =>
    client
      .on('authentication', request => requests.push(request))
      .on('error', () => {}),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  stopAfterTest({ stop: () => server.close() });

  const app = await launchApp();
  const lease = await app.startLogin(
    await app.addHost({
      hostname: '127.0.0.1',
      port: server.address().port,
      username: 'ana',
    }),
  );
  const request = await waitUntil(() => requests[0]);
  const prompt = await waitUntil(() => {
    jest.advanceTimersByTime(100);
    return app.listPrompts()[0];
  });
  return { app, lease, prompt, request };
}

test('a banner with a link stays on screen until access is granted two minutes later', async () => {
  const { app, lease, prompt, request } = await startApprovalLogin();

  jest.advanceTimersByTime(120_000);
  request.accept();
  await lease.waitUntilConnected();

  expect(prompt).toMatchObject({
    kind: 'webApproval',
    banner: `${APPROVAL_BANNER}\n`,
  });
  expect(app.listPrompts()).toEqual([]);
});

test('cancelling the wait for approval ends the login', async () => {
  const { lease, prompt } = await startApprovalLogin();

  prompt.cancel();

  expect(await getFailureCode(lease)).toBe('loginCancelled');
});

test('a static banner reaches the lease without control characters', async () => {
  const server = await startServer();
  const bannerPath = server.writeFile(
    'banner.txt',
    '\x1b[31mAuthorised use only\x1b[0m\x07\r\nAño 2027\n',
  );
  await server.restart({ configLines: [`Banner ${bannerPath}`] });
  const app = await launchApp();

  const lease = await app.logIn(await app.addKeyHost(server));

  expect(lease.getLoginBanner()).toBe('Authorised use only\nAño 2027\n');
});
