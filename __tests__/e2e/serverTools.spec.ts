import http from 'node:http';
import {
  findFreePort,
  isPortFree,
  listenOnLoopback,
} from '../../dev/servers/support/ports';
import { getEditorScreen } from '../support/fileScreens';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { addTunnel, openTool } from '../support/toolScreens';

test('each server tool opens the Paywall on the free tier', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp({ hosts: [{ server: sshServer }] });
  for (const name of [
    'Project search',
    'Git',
    'Tunnels',
    'Databases',
    'Server panel',
  ]) {
    await openTool(page, name);
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await getButton(page, 'Back').tap();
  }
  expect(sshServer.readLog()).not.toContain('Connection from');
});

test.describe('project search', () => {
  test.beforeEach(async ({ page, openApp, sshServer }) => {
    sshServer.writeFile(
      'project/long.txt',
      `${'filler\n'.repeat(1499)}the needle\n`,
    );
    await openApp({ hosts: [{ server: sshServer }], pro: true });
    await openTool(page, 'Project search');
  });

  test('a match opens the editor at its line', async ({ page }) => {
    await getTextbox(page, 'Folder').fill(' ~/project/ ');
    await getTextbox(page, 'Text to find').fill('Needle');
    await getButton(page, 'Search').tap();
    await getButton(page, 'long.txt:1500').tap();
    await expect(getEditorScreen(page).activeLine).toHaveText('the needle');
  });

  test('stops at the limit with a note', async ({ page }) => {
    await getTextbox(page, 'Text to find').fill('filler');
    await page.keyboard.press('Enter');
    await expect(
      page.getByText('Showing the first 1000 matches'),
    ).toBeVisible();
  });

  test('a chosen directory is remembered for Git', async ({
    page,
    sshServer,
  }) => {
    await getButton(page, 'Browse folders').tap();
    await getButton(page, 'project').tap();
    await expect(getButton(page, 'src')).toBeVisible();
    await getButton(page, 'Use this folder').tap();
    await getButton(page, 'Back').tap();
    await openTool(page, 'Git');
    await expect(getTextbox(page, 'Folder')).toHaveValue(
      sshServer.projectDirectory,
    );
  });
});

test.describe('tunnels', () => {
  let proxy;
  let localPort;
  let remotePort;

  test.beforeEach(
    async ({ page, openApp, sshServer, startProxy, stopAfterTest }) => {
      const site = http.createServer((_request, response) =>
        response.setHeader('Content-Type', 'text/html').end('Private site'),
      );
      remotePort = await findFreePort();
      await listenOnLoopback(site, remotePort);
      stopAfterTest({ stop: () => site.close() });
      proxy = await startProxy({ targetPort: sshServer.port });
      await openApp({
        hosts: [{ server: sshServer, port: proxy.port }],
        pro: true,
      });
      localPort = await findFreePort();
      await openTool(page, 'Tunnels');
    },
  );

  test('a tunnel starts, opens in the browser and stops', async ({ page }) => {
    await addTunnel(page, localPort, remotePort);
    await page.getByRole('switch').tap();
    await getButton(page, 'Open in browser').tap();
    await expect(
      page.getByTitle('Web page').contentFrame().getByText('Private site'),
    ).toBeVisible();
    await getButton(page, 'Back').tap();
    await page.getByRole('switch').tap();
    await expect.poll(() => isPortFree(localPort)).toBe(true);
  });

  test('the browser says why a tunnel cannot reach its target', async ({
    page,
  }) => {
    const closedPort = await findFreePort();
    await addTunnel(page, localPort, closedPort);
    await page.getByRole('switch').tap();
    await getButton(page, 'Open in browser').tap();
    await expect(page.getByRole('alert')).toContainText(`:${closedPort}`);
  });

  test('the browser reconnects a tunnel after a long cut', async ({ page }) => {
    await addTunnel(page, localPort, remotePort);
    await page.getByRole('switch').tap();
    await getButton(page, 'Open in browser').tap();
    proxy.cut();
    await expect(page.getByText('Reconnecting').last()).toBeVisible();
    await getButton(page, 'Retry').waitFor({ timeout: 60_000 });
    await proxy.restore();
    await getButton(page, 'Retry').tap();
    await expect.poll(() => isPortFree(localPort)).toBe(false);
  });

  test('a privileged local port is refused', async ({ page }) => {
    await addTunnel(page, 1023, remotePort);
    await expect(page.getByRole('alert')).toHaveText(
      'Enter a port from 1024 to 65535.',
    );
  });

  test('a busy local port is named', async ({ page }) => {
    await addTunnel(page, remotePort, remotePort);
    await page.getByRole('switch').tap();
    await expect(page.getByRole('alert')).toContainText(
      `Port ${remotePort} is in use`,
    );
    await expect(page.getByRole('switch')).not.toBeChecked();
  });

  test('Retry brings a tunnel back after a long cut', async ({ page }) => {
    const runningLabel = page.getByText('Running', { exact: true });
    await addTunnel(page, localPort, remotePort);
    await page.getByRole('switch').tap();
    await expect(runningLabel).toBeVisible();
    proxy.cut();
    await getButton(page, 'Retry').waitFor({ timeout: 60_000 });
    await proxy.restore();
    await getButton(page, 'Retry').tap();
    await expect(runningLabel).toBeVisible();
    const response = await fetch(`http://127.0.0.1:${localPort}`);
    expect(await response.text()).toBe('Private site');
  });
});

test.describe('server panel', () => {
  test('shows the server’s figures', async ({ page, openApp, sshServer }) => {
    await openApp({ hosts: [{ server: sshServer }], pro: true });
    await openTool(page, 'Server panel');
    await expect(
      page.getByRole('group', { name: 'Uptime', exact: true }),
    ).toContainText(/\d min/);
    await expect(
      page.getByRole('progressbar', { name: 'Memory' }),
    ).toBeVisible();
    await expect(page.getByText(/^PID \d+/).first()).toBeVisible();
  });

  test('polls only while it is visible', async ({ openApp, startServer }) => {
    async function openPanel() {
      const server = await startServer();
      const app = await openApp({ hosts: [{ server }], pro: true });
      await openTool(app.page, 'Server panel');
      await app.page.getByRole('progressbar', { name: 'Memory' }).waitFor();
      const countCommands = () =>
        server.readLog().split('Starting session: command').length - 1;
      return { ...app, countCommands };
    }

    const hidden = await openPanel();
    await hidden.controls.setLifecycleState('background');
    // A second device's polls show that two intervals have passed.
    const visible = await openPanel();
    const commandCount = hidden.countCommands();
    await expect
      .poll(visible.countCommands, { timeout: 40_000 })
      .toBeGreaterThan(2);
    expect(hidden.countCommands()).toBe(commandCount);

    await hidden.controls.setLifecycleState('active');
    await expect.poll(hidden.countCommands).toBeGreaterThan(commandCount);
  });
});
