import { expect, test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';

async function openSshKeys(page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'SSH keys').tap();
}

const readClipboard = page =>
  page.evaluate(() => navigator.clipboard.readText());

test('a generated key shows its public key for copying', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSshKeys(page);

  await getButton(page, 'Generate key').tap();
  await getTextbox(page, 'Name').fill('My phone');
  await getButton(page, 'Generate').tap();
  await getButton(page, 'Copy public key').tap();

  await expect
    .poll(() => readClipboard(page))
    .toMatch(/^ssh-ed25519 AAAA\S+ My phone$/);
});

test('an encrypted key file imports once its passphrase is right', async ({
  page,
  openApp,
  sshServer,
}) => {
  await sshServer.runCommand(
    'ssh-keygen -q -t ecdsa -C laptop -N "correct horse" -f id_work',
  );
  await openApp();
  await openSshKeys(page);
  await getButton(page, 'Import key').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').tap();
  await (await fileChooser).setFiles(sshServer.resolvePath('id_work'));
  await expect(getTextbox(page, 'Name')).toHaveValue('id_work');

  await getTextbox(page, 'Passphrase').fill('wrong');
  await getButton(page, 'Import').tap();
  await expect(page.getByRole('alert')).toContainText('Wrong passphrase');
  await getTextbox(page, 'Passphrase').fill('correct horse');
  await getButton(page, 'Import').tap();
  await getButton(page, 'Copy public key of id_work').tap();

  await expect
    .poll(() => readClipboard(page))
    .toBe(sshServer.readFile('id_work.pub').trim());
});

test('a pasted public key is named as such', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp();
  await openSshKeys(page);
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    sshServer.publicKey,
  );

  await getButton(page, 'Import key').tap();
  await getButton(page, 'Paste').tap();
  await expect(getTextbox(page, 'Private key')).toHaveValue(
    sshServer.publicKey,
  );
  await getButton(page, 'Import').tap();

  await expect(page.getByRole('alert')).toContainText('This is a public key');
});

test('a renamed key keeps its name after a restart', async ({
  page,
  openApp,
  sshServer,
}) => {
  const app = await openApp({
    hosts: [{ server: sshServer, authMethod: 'key' }],
  });
  await openSshKeys(page);

  await page.getByText('Used by 1 host').tap();
  await getButton(page, 'Rename').tap();
  await getTextbox(page, 'Name').fill(' Deploy ');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('dialog', { name: 'Deploy' })).toBeVisible();
  await app.restart();
  await openSshKeys(page);

  await expect(getButton(page, 'Deploy')).toBeVisible();
});

test('deleting a key first names the hosts that use it', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp({
    hosts: [{ server: sshServer, name: 'web-1', authMethod: 'key' }],
  });
  await openSshKeys(page);

  await page.getByText('Used by 1 host').tap();
  await getButton(page, 'Delete').tap();
  await expect(page.getByRole('dialog')).toContainText(
    'will ask for another key: web-1',
  );
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('No keys yet')).toBeVisible();
});
