import { expect, test } from '../support/fixtures';
import { getButton, getHostCard, getTextbox } from '../support/locators';
import { getTerminalScreen, openTerminal } from '../support/terminalScreen';

const tapTerminal = (page, hostName = 'Practice') =>
  getButton(getHostCard(page, hostName), 'Terminal').tap();
const getMessage = (page, text) =>
  page.getByText(text).filter({ visible: true });
const getDialog = (page, name) => page.getByRole('dialog', { name });

async function expectNoLoginAttempt(server) {
  await expect.poll(server.readLog).toMatch(/Connection (closed|reset)/);
  expect(server.readLog()).not.toMatch(/Accepted|Failed|authenticating user/);
}

test('a first connection shows the fingerprint, and Trust opens a shell', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp({ hosts: [{ server: sshServer, trusted: false }] });
  const { algorithm, fingerprintSha256 } = await sshServer.getHostKey();

  await tapTerminal(page);
  const dialog = getDialog(page, 'Trust this server?');
  await expect(dialog).toContainText(algorithm);
  await expect(dialog).toContainText(fingerprintSha256);
  await getButton(dialog, 'Trust').tap();

  await getTerminalScreen(page).waitForPrompt();
});

test('Cancel at an unknown key makes no login attempt', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp({ hosts: [{ server: sshServer, trusted: false }] });

  await tapTerminal(page);
  await getButton(page, 'Cancel').tap();

  await expect(getMessage(page, 'was not trusted')).toBeVisible();
  await expectNoLoginAttempt(sshServer);
});

test('acceptance check 3: changed host key', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({ hosts: [{ server: sshServer }] });
  await sshServer.restart({ replaceHostKeys: true });
  const dialog = getDialog(page, 'Host key changed');

  await tapTerminal(page);
  await expect(dialog).toContainText(
    (await sshServer.getHostKey()).fingerprintSha256,
  );
  const titleColor = await dialog
    .getByRole('heading')
    .evaluate(heading => window.getComputedStyle(heading).color);
  const [red, green, blue] = titleColor.match(/\d+/g).map(Number);
  expect(red).toBeGreaterThan(2 * Math.max(green, blue));
  await expect(getButton(dialog, 'Replace key')).toBeDisabled();
  await getButton(dialog, 'Cancel').tap();
  await expect(getMessage(page, 'blocked until you replace it')).toBeVisible();
  await expectNoLoginAttempt(sshServer);

  await getButton(page, 'Retry').tap();
  await dialog.getByRole('textbox').fill('Replace ');
  await getButton(dialog, 'Replace key').tap();
  await getTerminalScreen(page).waitForPrompt();

  await app.restart();
  await openTerminal(page);
});

test('an unknown name has its own message', async ({ page, openApp }) => {
  // The empty label makes the resolver fail without sending a query.
  await openApp({ hosts: [{ hostname: 'unknown..invalid' }] });

  await tapTerminal(page);

  await expect(
    getMessage(page, 'Could not find unknown..invalid'),
  ).toBeVisible();
});

test('a refused connection has its own message, and Retry recovers', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  const proxy = await startProxy({ targetPort: sshServer.port });
  await openApp({ hosts: [{ server: sshServer, port: proxy.port }] });
  proxy.refuse();

  await tapTerminal(page);
  await expect(page.getByRole('alert')).toContainText(
    `127.0.0.1:${proxy.port} refused the connection`,
  );
  await proxy.restore();
  await getButton(page, 'Retry').tap();

  await getTerminalScreen(page).waitForPrompt();
});

test('a timeout has its own message', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  const proxy = await startProxy({ targetPort: sshServer.port });
  await openApp({ hosts: [{ server: sshServer, port: proxy.port }] });
  proxy.blackhole();

  await tapTerminal(page);

  await expect(getMessage(page, 'timed out')).toBeVisible({
    timeout: 45_000,
  });
});

test('a wrong password has its own message, and the corrected one is saved', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({
    hosts: [{ server: sshServer, password: 'stale' }],
  });

  await tapTerminal(page);
  await expect(getMessage(page, 'Wrong password')).toBeVisible();
  await expect(getTextbox(page, 'Password')).toBeFocused();
  await page.keyboard.type(`${sshServer.password}\n`);
  await getTerminalScreen(page).waitForPrompt();

  await app.restart();
  await openTerminal(page);
});

test('after a one-time code, typing goes to the shell', async ({
  page,
  openApp,
  startServer,
}) => {
  const server = await startServer({ authentication: 'passwordAndCode' });
  await openApp({ hosts: [{ server }] });
  const terminal = getTerminalScreen(page);

  await tapTerminal(page);
  await expect(getTextbox(page, 'Verification code')).toBeFocused();
  await page.keyboard.type(`${server.issueOneTimeCode()}\n`, { delay: 150 });
  await terminal.waitForPrompt();
  await terminal.runCommand('expr 40 + 2');

  await terminal.waitForText(/^42$/m);
});

test('a link in the login banner opens in the browser', async ({
  page,
  openApp,
  sshServer,
}) => {
  const url = 'https://login.example.com/a/1f2e';
  const bannerPath = sshServer.writeFile(
    'banner.txt',
    `Request access at ${url}.\n`,
  );
  await sshServer.restart({ configLines: [`Banner ${bannerPath}`] });
  const app = await openApp({
    hosts: [{ server: sshServer, password: undefined }],
  });

  await tapTerminal(page);
  await page.getByRole('link', { name: url }).tap();

  await expect.poll(() => app.controls.getOpenedUrls()).toEqual([url]);
});

test('one tap reaches a server through a bastion, with both keys checked', async ({
  page,
  openApp,
  sshServer,
  startServer,
}) => {
  const bastion = await startServer();
  await openApp({
    hosts: [
      { server: bastion, name: 'Bastion', trusted: false },
      { server: sshServer, jumpHost: 'Bastion', trusted: false },
    ],
  });

  await tapTerminal(page);
  for (const server of [bastion, sshServer]) {
    await expect(page.getByRole('dialog')).toContainText(
      (await server.getHostKey()).fingerprintSha256,
    );
    await getButton(page, 'Trust').tap();
  }

  await getTerminalScreen(page).waitForPrompt();
});

test('a host whose key is on another device imports it during the login', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp({
    hosts: [{ server: sshServer, authMethod: 'key' }],
    beforeLaunch: async app =>
      (await app.getSeedServices()).evaluate(({ keys }) =>
        keys.deleteKey(keys.collection.listRecords()[0].id),
      ),
  });

  await tapTerminal(page);
  await getButton(getDialog(page, 'Choose a key'), 'Import key').tap();
  await getTextbox(page, 'Private key').fill(sshServer.privateKey);
  await getButton(page, 'Import').tap();

  await getTerminalScreen(page).waitForPrompt();
});
