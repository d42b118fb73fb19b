import { getHostCard } from '../support/locators';
import { expect, test } from '../support/terminalFixtures';
import { openTerminal } from '../support/terminalScreen';

test('keeps shells on several hosts at once', async ({
  page,
  openApp,
  startServer,
}) => {
  await openApp({
    hosts: [
      { name: 'Web', server: await startServer({ prompt: 'web$ ' }) },
      { name: 'Database', server: await startServer({ prompt: 'db$ ' }) },
    ],
  });
  const terminal = await openTerminal(page, 'Web');
  await terminal.typeText('unfinished');
  await terminal.tapButton('Back');
  await openTerminal(page, 'Database');
  await terminal.typeText('other');
  await terminal.waitForText(/db\$ other$/);

  await page.getByRole('tab', { name: 'Web' }).tap();
  await terminal.typeText(' line');
  await terminal.waitForText(/web\$ unfinished line$/);
});

test('marks a hidden tab that has new output', async ({ page, terminal }) => {
  await terminal.runCommand(
    'until [ -e ~/go ]; do sleep 0.1; done; echo WO""KE',
  );
  await terminal.tapButton('New tab');
  await terminal.waitForPrompt();
  await terminal.runCommand('touch ~/go');

  const firstTab = page.getByRole('tab', { name: 'Practice', exact: true });
  await expect(firstTab.getByLabel('New output')).toBeVisible();
  await firstTab.tap();
  await terminal.waitForText('WOKE');
  await expect(firstTab.getByLabel('New output')).toBeHidden();
});

test.describe('after the window is resized', () => {
  let firstTab;

  test.beforeEach(async ({ page, terminal }) => {
    firstTab = page.getByRole('tab', { name: 'Practice', exact: true });
    await terminal.tapButton('New tab');
    await expect(page.getByRole('tab', { name: 'Practice 2' })).toBeVisible();
    await terminal.waitForPrompt();
    const rowCount = await terminal.rows.count();
    await page.setViewportSize({ width: 600, height: 400 });
    await expect(terminal.rows).not.toHaveCount(rowCount);
  });

  test('a hidden tab is not marked as having new output', async ({
    terminal,
  }) => {
    await terminal.runCommand('echo DO""NE');
    await terminal.waitForText('DONE');
    await expect(firstTab.getByLabel('New output')).toBeHidden();
  });

  test('a hidden tab takes the new size when it is shown', async ({
    terminal,
  }) => {
    const rowCount = await terminal.rows.count();
    await firstTab.tap();
    await expect(terminal.rows).toHaveCount(rowCount);
    await terminal.runCommand('stty size');
    await terminal.waitForText(new RegExp(`^${rowCount} \\d+$`, 'm'));
  });
});

test('recovers from a killed WebView without answering old queries', async ({
  app,
  terminal,
  sshServer,
}) => {
  const readInput = await terminal.recordInput(sshServer, '\\e[5n');
  await expect.poll(readInput).toBe('\x1b[0n');
  await app.controls.terminatePageViews();
  await terminal.waitForText('RECORDING');
  await terminal.typeText('x');
  await expect.poll(readInput).toBe('\x1b[0nx');
});

test('keeps its text when a hidden WebView is killed after a rotation', async ({
  app,
  page,
  terminal,
}) => {
  const longCommand = `echo ${'x'.repeat(50)}`;
  await terminal.runCommand('echo EAR""LIER');
  await terminal.waitForText(/^EARLIER\npractice\$$/m);
  await terminal.typeText(`${longCommand} end`);
  await terminal.waitForText(/end$/);
  await terminal.tapButton('Back');

  await page.setViewportSize({ width: 740, height: 360 });
  await app.controls.terminatePageViews();
  const hiddenRows = page.frameLocator('iframe').locator('.xterm-rows');
  await expect(hiddenRows).toContainText('end');

  await terminal.tapButton('Terminal');
  await terminal.runCommand('');
  await terminal.waitForText(/^x+ end$/m);
  expect(await terminal.readScreen()).toContain(
    `EARLIER\npractice$ ${longCommand} end`,
  );
});

test('keeps the screen awake only while it is shown', async ({
  app,
  terminal,
}) => {
  expect(await app.controls.isKeepAwakeEnabled()).toBe(true);
  await terminal.tapButton('Back');
  await expect.poll(() => app.controls.isKeepAwakeEnabled()).toBe(false);
});

test('restarts an ended shell under a divider', async ({ page, terminal }) => {
  await terminal.runCommand('exit 3');
  await expect(page.getByText('ended with exit code 3')).toBeVisible();
  await terminal.tapButton('Restart');
  await terminal.waitForText(/exit 3[^]*── New shell[^]*\$$/);
});

test('never sends keys meant for a lost vim to the next shell', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  const proxy = await startProxy({ targetPort: sshServer.port });
  const app = await openApp({
    hosts: [{ server: sshServer, port: proxy.port }],
  });
  const terminal = await openTerminal(page);
  await terminal.runCommand('echo EAR""LIER; vim -u NONE');
  await terminal.waitForText(/^~$/m);

  proxy.cut();
  await expect(page.getByText('Keys are not being sent')).toBeVisible();
  await terminal.runCommand('dropped');
  await proxy.restore();
  await app.controls.setNetworkConnected(true);

  await terminal.waitForText(/EARLIER\n── New shell[^]*\$$/);
  await terminal.typeText('next');
  await terminal.waitForText(/\$ next$/);
  expect(await terminal.readScreen()).not.toContain('dropped');
});

test('returns to Hosts when the last tab is closed', async ({
  page,
  terminal,
}) => {
  await terminal.tapButton('Terminal options');
  await terminal.tapButton('Close tab');
  await terminal.tapButton('Close');
  await expect(
    page.getByRole('heading', { name: 'Hosts' }).first(),
  ).toBeVisible();
});

test('closes an ended tab with one tap', async ({ page, terminal }) => {
  await terminal.runCommand('exit');
  await terminal.tapButton('Close tab');
  await expect(getHostCard(page, 'Practice')).toBeVisible();
});
