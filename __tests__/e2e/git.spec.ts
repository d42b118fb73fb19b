import { expect, test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { openTool } from '../support/toolScreens';

let app;
let proxy;

test.beforeEach(async ({ page, openApp, sshServer, startProxy }) => {
  await sshServer.runCommand('echo "A new line" >> project/README.md');
  proxy = await startProxy({ targetPort: sshServer.port });
  app = await openApp({
    hosts: [{ server: sshServer, port: proxy.port, defaultPath: '~/project' }],
    pro: true,
  });
  await openTool(page, 'Git');
});

test('a change is reviewed, staged, committed and pushed', async ({
  page,
  sshServer,
}) => {
  await getButton(page, 'README.md').tap();
  await expect(page.getByText('A new line')).toBeVisible();
  await getButton(page, 'Back').tap();

  await getButton(page, 'Stage README.md').tap();
  await getTextbox(page, 'Commit message').fill('Explain $(it)');
  await getButton(page, 'Commit').tap();
  await expect(page.getByText('1 ahead, 0 behind origin/main')).toBeVisible();
  await expect(getTextbox(page, 'Commit message')).toHaveValue('');

  await getButton(page, 'Push').tap();
  await expect(page.getByText('0 ahead, 0 behind origin/main')).toBeVisible();
  expect(
    await sshServer.runCommand('git -C ../origin.git log -1 --format=%s main'),
  ).toBe('Explain $(it)\n');
});

test('Pull offers to merge branches that have diverged', async ({
  page,
  sshServer,
}) => {
  await getButton(page, 'README.md').waitFor();
  await sshServer.runCommand(
    'cd project; git config pull.ff only; git reset -q --hard HEAD~; git commit -q --allow-empty -m ours',
  );
  await getButton(page, 'Pull').tap();
  await getButton(page, 'Merge').tap();
  await expect(page.getByText('2 ahead, 0 behind origin/main')).toBeVisible();
});

test('a commit message survives leaving the screen', async ({ page }) => {
  await getTextbox(page, 'Commit message').fill('Half a thought');
  await getButton(page, 'Back').tap();
  await openTool(page, 'Git');
  await expect(getTextbox(page, 'Commit message')).toHaveValue(
    'Half a thought',
  );
});

test('a commit cut short keeps its message and its warning across a restart', async ({
  page,
  sshServer,
}) => {
  const warning = page.getByText('did not hear whether the commit was made');
  sshServer.writeFile(
    'project/.git/hooks/pre-commit',
    '#!/bin/sh\necho started > ~/hook; sleep 600',
    0o755,
  );
  sshServer.writeFile('hook', '');
  await getTextbox(page, 'Commit message').fill('In a tunnel');
  await getButton(page, 'Commit').tap();
  await expect.poll(() => sshServer.readFile('hook')).toBe('started\n');
  proxy.resetConnections();
  await expect(warning).toBeVisible();

  await app.restart();
  await openTool(page, 'Git');
  await expect(warning).toBeVisible();
  await expect(getTextbox(page, 'Commit message')).toHaveValue('In a tunnel');
});

test('a directory that is no repository says so', async ({ page }) => {
  await getTextbox(page, 'Folder').fill('~');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No Git repository here')).toBeVisible();
});
