import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { findFreePort, isPortListening } from '../../dev/servers/support/ports';
import { expect, test as base } from '../support/fixtures';
import { getButton, getHostCard } from '../support/locators';
import { getTerminalScreen } from '../support/terminalScreen';
import { waitUntil } from '../support/waitUntil';

const STARTUP_TIMEOUT_MS = 240_000;

function spawnDevCommand(args: string[], environment: object) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts', ...args],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: { ...process.env, ...environment },
    },
  );
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => exitCode);
  return { child, exit, getOutput: () => output };
}

const test = base.extend<{ startDev: (args?: string[]) => Promise<any> }>({
  async startDev({ stopAfterTest }, provide, testInfo) {
    testInfo.setTimeout(2 * STARTUP_TIMEOUT_MS);
    const port = await findFreePort();
    await provide(async (args = []) => {
      const { child, exit, getOutput } = spawnDevCommand(args, {
        PORT: port,
        DEV_STATE_DIRECTORY: testInfo.outputPath('state'),
      });
      const dev = {
        port,
        url: `http://localhost:${port}/`,
        getSshPort: () => Number(/SSH server .*:(\d+)/.exec(getOutput())[1]),
        stop: () => child.kill('SIGINT') && exit,
        removeServerFiles() {
          for (const [, directory] of getOutput().matchAll(
            / (\S+paguro-dev-\S+)\/home$/gm,
          )) {
            rmSync(directory, { recursive: true, force: true });
          }
        },
      };
      stopAfterTest({ stop: dev.removeServerFiles });
      stopAfterTest(dev);
      await waitUntil(
        () => getOutput().includes(dev.url) || child.exitCode !== null,
        { timeoutMs: STARTUP_TIMEOUT_MS },
      );
      expect(getOutput()).toContain(dev.url);
      return dev;
    });
  },
});

async function openPracticeTerminal(page, url: string) {
  await page.goto(url);
  await getButton(getHostCard(page, 'Practice'), 'Terminal').tap();
}

const trustHostKey = page => getButton(page, 'Trust').tap();
const expectShellPrompt = page =>
  getTerminalScreen(page).waitForText('crab@practice');

async function completeFirstRun(page, dev) {
  await openPracticeTerminal(page, dev.url);
  await trustHostKey(page);
  await expectShellPrompt(page);
  await page.goto('about:blank');
  await dev.stop();
}

test('a second run opens the practice shell without a question', async ({
  page,
  startDev,
}) => {
  await completeFirstRun(page, await startDev());
  const dev = await startDev();
  await openPracticeTerminal(page, dev.url);
  await expectShellPrompt(page);
});

test('after temporary files are cleared, the practice host is unknown and not changed', async ({
  page,
  startDev,
}) => {
  const firstRun = await startDev();
  await completeFirstRun(page, firstRun);
  firstRun.removeServerFiles();
  const dev = await startDev();
  await openPracticeTerminal(page, dev.url);
  await trustHostKey(page);
  await expectShellPrompt(page);
});

test('--empty starts with no hosts', async ({ page, startDev }) => {
  const dev = await startDev(['--empty']);
  await page.goto(dev.url);
  await expect(page.getByText('Add your first server')).toBeVisible();
});

test('Ctrl-C stops the app and the SSH server', async ({ startDev }) => {
  const dev = await startDev();
  await dev.stop();
  const ports = [dev.port, dev.getSshPort()];
  expect(await Promise.all(ports.map(isPortListening))).toEqual([false, false]);
});

test('an invalid PORT is named', async () => {
  const { exit, getOutput } = spawnDevCommand([], { PORT: 'http' });
  expect(await exit).toBe(1);
  expect(getOutput()).toContain('PORT is "http", expected a number');
});
