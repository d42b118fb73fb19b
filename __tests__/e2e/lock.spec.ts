import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { getButton, getHostCard, getTextbox } from '../support/locators';
import { openTerminal } from '../support/terminalScreen';

const getSystemPrompt = (page: Page) =>
  page.getByRole('dialog', { name: 'Device authentication' });
const getLockHeading = (page: Page) =>
  page.getByRole('heading', { name: 'Paguro is locked' });
const getLockSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'Biometric lock' });

function answerPrompt(page: Page, answer: 'Authenticate' | 'Cancel') {
  return getButton(getSystemPrompt(page), answer).tap();
}

async function confirmEnablingLock(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getLockSwitch(page).tap();
  await expect(page.getByText('if you remove the passcode')).toBeVisible();
  await getButton(page, 'Turn on').tap();
}

async function enableLock(page: Page) {
  await confirmEnablingLock(page);
  await answerPrompt(page, 'Authenticate');
  await expect(getLockSwitch(page)).toBeChecked();
  await page.getByRole('tab', { name: 'Hosts' }).tap();
}

async function runInBackground(app, durationMs: number) {
  await app.controls.setLifecycleState('background');
  const nowMs = await app.page.evaluate(() => Date.now());
  await app.page.clock.setSystemTime(nowMs + durationMs);
  await app.controls.setLifecycleState('active');
}

test('one unlock at launch opens a terminal with the saved password', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({ hosts: [{ server: sshServer }] });
  await enableLock(page);
  await app.restart();

  await answerPrompt(page, 'Authenticate');
  await openTerminal(page);
  expect(await app.controls.getPromptReasons()).toEqual(['Unlock Paguro']);
});

test('the app stays locked after Cancel until Unlock is tapped', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ hosts: [{ name: 'Practice' }] });
  await enableLock(page);
  await app.restart();

  await answerPrompt(page, 'Cancel');
  await expect(getLockHeading(page)).toBeVisible();
  await expect(getHostCard(page, 'Practice')).toBeHidden();

  await getButton(page, 'Unlock').tap();
  await answerPrompt(page, 'Authenticate');
  await expect(getHostCard(page, 'Practice')).toBeVisible();
});

test('a minute in the background locks the app and keeps its shell, which gets no keys', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({ hosts: [{ server: sshServer }] });
  await enableLock(page);
  const terminal = await openTerminal(page);
  await terminal.runCommand('state=original');

  await runInBackground(app, 61_000);
  await answerPrompt(page, 'Cancel');
  await expect(getLockHeading(page)).toBeVisible();
  await page.keyboard.type('state=changed;');
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.type('state=changed;');
  await getButton(page, 'Unlock').tap();
  await answerPrompt(page, 'Authenticate');

  await terminal.input.focus();
  await terminal.runCommand('echo "is $state"');
  await terminal.waitForText('is original');
});

test('the lock covers an open sheet and then restores it', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({ hosts: [{ server: sshServer, trusted: false }] });
  await enableLock(page);
  await getButton(getHostCard(page, 'Practice'), 'Terminal').tap();
  await expect(getButton(page, 'Trust')).toBeVisible();

  await runInBackground(app, 61_000);
  await expect(getButton(page, 'Trust')).toBeHidden();
  await answerPrompt(page, 'Authenticate');
  await expect(getButton(page, 'Trust')).toBeVisible();
});

test('the app switcher shows nothing, and a short visit to it needs no unlock', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ hosts: [{ name: 'Practice' }] });
  await enableLock(page);

  await app.controls.setLifecycleState('inactive');
  await expect(getHostCard(page, 'Practice')).toBeHidden();
  expect(await app.controls.isHiddenInAppSwitcher()).toBe(true);

  await app.controls.setLifecycleState('active');
  await expect(getHostCard(page, 'Practice')).toBeVisible();
});

test('after the lock is turned off, the saved password works with no prompt', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({ hosts: [{ server: sshServer }] });
  await enableLock(page);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getLockSwitch(page).tap();
  await answerPrompt(page, 'Authenticate');
  await expect(getLockSwitch(page)).not.toBeChecked();

  await app.restart();
  await openTerminal(page);
  expect(await app.controls.getPromptReasons()).toEqual([]);
});

test('a device with no passcode is told to set one', async ({
  page,
  openApp,
}) => {
  const app = await openApp();
  await app.controls.removePasscode();
  await confirmEnablingLock(page);
  await expect(page.getByText('Set a passcode')).toBeVisible();
  await expect(getLockSwitch(page)).not.toBeChecked();
});

test('after the passcode is removed, a reset keeps the host and asks for its password', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({ hosts: [{ server: sshServer }] });
  await enableLock(page);
  await app.controls.removePasscode();
  await app.restart();

  await getButton(page, 'Reset the lock').tap();
  await getButton(page, 'Erase and continue').tap();
  await getButton(getHostCard(page, 'Practice'), 'Terminal').tap();
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeVisible();
});

test.describe('an SSH key whose private half a reset erased', () => {
  const getMissingNotice = (page: Page) =>
    page.getByText('Private key missing');

  test.beforeEach(async ({ page, openApp, sshServer }) => {
    const app = await openApp({
      hosts: [{ server: sshServer, authMethod: 'key' }],
    });
    await enableLock(page);
    await app.controls.removePasscode();
    await app.restart();
    await getButton(page, 'Reset the lock').tap();
    await getButton(page, 'Erase and continue').tap();
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await getButton(page, 'SSH keys').tap();
  });

  test('says how to restore it', async ({ page }) => {
    await getMissingNotice(page).tap();
    await expect(page.getByRole('dialog')).toContainText('Import it again');
  });

  test('is no longer marked once it is imported again', async ({
    page,
    sshServer,
  }) => {
    await expect(getMissingNotice(page)).toBeVisible();
    await getButton(page, 'Import key').tap();
    await getTextbox(page, 'Private key').fill(sshServer.privateKey);
    await getButton(page, 'Import').tap();
    await expect(page.getByText('Ed25519 · Used by 1 host')).toBeVisible();
  });
});
