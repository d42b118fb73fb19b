import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openTerminal } from '../support/terminalScreen';

test('the first drop offers Keep shell running, and the next one returns to the same shell', async ({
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
  const reconnectingBanner = page.getByText('Keys are not being sent');

  proxy.resetConnections();
  await terminal.waitForText(/New shell[^]*\$$/);
  await app.captureScreen('offer');
  await terminal.tapButton('Keep shell running');
  await terminal.waitForText(/New shell[^]*New shell[^]*\$$/);
  await terminal.runCommand(
    'value=kept; echo waiting; until [ -e offline ]; do sleep 0.1; done; echo missed',
  );
  await terminal.waitForText(/^waiting$/m);

  proxy.cut();
  await expect(reconnectingBanner).toBeVisible();
  await terminal.runCommand('value=replayed');
  sshServer.writeFile('offline', '');
  await proxy.restore();
  await app.controls.setNetworkConnected(true);

  await terminal.waitForText(/^waiting\nmissed\npractice\$$/m);
  await terminal.runCommand('echo $value');
  await terminal.waitForText(/^practice\$ echo \$value\nkept$/m);
  await expect(getButton(page, 'Keep shell running')).toBeHidden();
  await app.captureScreen('resumed');
});

test('a reconnect keeps the scroll position', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  const proxy = await startProxy({ targetPort: sshServer.port });
  const app = await openApp({
    hosts: [{ server: sshServer, port: proxy.port, keepShellRunning: true }],
  });
  const terminal = await openTerminal(page);
  await terminal.runCommand('seq 5000');
  await terminal.waitForText(/^5000\npractice\$$/m);
  await page.keyboard.press('Shift+PageUp');
  await expect(getButton(page, 'Jump to the end')).toBeVisible();
  const rows = await terminal.readRows();

  proxy.cut();
  await expect(terminal.rows).not.toHaveCount(rows.length);
  await proxy.restore();
  await app.controls.setNetworkConnected(true);

  // The banner's rows return after the screen has been restored.
  await expect(terminal.rows).toHaveCount(rows.length);
  await terminal.waitForText(rows[10]);
});

test('a killed app returns to vim, and closing the tab ends the shell', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({
    hosts: [{ server: sshServer, keepShellRunning: true }],
  });
  const terminal = await openTerminal(page);
  await terminal.runCommand('vim project/src/tides.js');
  await terminal.waitForText('PERIOD_MS');
  await terminal.typeText('Gounsaved');
  await terminal.waitForText(/^unsaved$/m);

  await app.restart();
  await terminal.tapButton('Terminal');
  await terminal.waitForText(/^unsaved$/m);
  await app.captureScreen('vim-after-relaunch');
  await terminal.typeText(' text');
  await terminal.tapButton('Esc');
  await terminal.runCommand(':wq');
  await terminal.waitForPrompt();
  expect(sshServer.readFile('project/src/tides.js')).toMatch(
    /\nunsaved text\n$/,
  );

  await terminal.tapButton('Terminal options');
  await terminal.tapButton('Close tab');
  await terminal.tapButton('Close');
  await expect
    .poll(() => sshServer.runCommand('ls -A .paguro/shells'))
    .toBe('');
});

test('a tmux that is too old gives a plain shell and says what to do', async ({
  page,
  openApp,
  startServer,
}) => {
  const server = await startServer({ pathDirectories: ['bin'] });
  server.writeFile('bin/tmux', '#!/bin/sh\necho tmux 3.0a', 0o755);
  const app = await openApp({
    hosts: [{ server, keepShellRunning: true }],
    language: 'es',
    theme: 'dark',
  });

  await openTerminal(page);

  await expect(page.getByText('Actualiza tmux en el servidor')).toBeVisible();
  await app.captureScreen('tmux-too-old');
});
