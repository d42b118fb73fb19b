import { createEmulatorAdmin } from '../support/emulatorAdmin';
import { chooseFromMenu, openEditor, openFiles } from '../support/fileScreens';
import { expect } from '../support/fixtures';
import { getButton, getHostCard, getTextbox } from '../support/locators';
import { ACCOUNT_PASSWORD, PASSPHRASE } from '../support/syncAccount';
import { test } from '../support/syncFixtures';

test.describe.configure({ mode: 'default', timeout: 180_000 });

test('acceptance check 9: sync', async ({ openSyncedApp, sshServer }) => {
  const { page: phone } = await openSyncedApp();
  const { page: tablet } = await openSyncedApp({ device: 'tablet' });
  await getButton(phone, 'Add host').tap();
  await getTextbox(phone, 'Name').fill('web');
  await getTextbox(phone, 'Host').fill(
    `${sshServer.username}@127.0.0.1:${sshServer.port}`,
  );
  await getTextbox(phone, 'Password').fill(sshServer.password);
  await getButton(phone, 'Save').tap();

  await expect(getHostCard(tablet, 'web')).toBeVisible({ timeout: 30_000 });
  await getButton(tablet, 'Terminal').tap();
  await getButton(tablet, 'Trust').tap();
  await expect(
    tablet.getByRole('dialog', { name: 'Enter your password' }),
  ).toBeVisible();
});

test('a synced change of address asks before the saved password is sent', async ({
  openSyncedApp,
  sshServer,
  startServer,
}) => {
  const otherServer = await startServer();
  const { page: phone } = await openSyncedApp({
    hosts: [{ server: sshServer }],
  });
  const { page: tablet } = await openSyncedApp();
  await getButton(tablet, 'Edit').tap();
  await getTextbox(tablet, 'Port').fill(String(otherServer.port));
  await getButton(tablet, 'Save').tap();

  await expect(getHostCard(phone, 'Practice')).toContainText(
    `:${otherServer.port}`,
  );
  await getButton(phone, 'Terminal').tap();
  await getButton(phone, 'Trust').tap();
  await expect(
    phone.getByRole('dialog', { name: 'Send the saved password?' }),
  ).toBeVisible();
});

test('a synced delete keeps a dirty editor tab', async ({
  openSyncedApp,
  sshServer,
}) => {
  sshServer.writeFile('notes.txt', 'saved');
  const { page: phone } = await openSyncedApp({
    hosts: [{ server: sshServer }],
  });
  const { page: tablet } = await openSyncedApp();
  await openFiles(phone);
  const editor = await openEditor(phone, 'notes.txt');
  await editor.typeAtStart('un');
  await expect(editor.unsavedDot).toBeVisible();
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Back').tap();

  await chooseFromMenu(tablet, 'More', 'Delete host');
  await getButton(tablet, 'Delete').tap();
  await expect(phone.getByText('Add your first server')).toBeVisible();

  await phone.getByRole('tab', { name: 'Open sessions' }).tap();
  await phone.getByText('notes.txt').tap();
  await expect(editor.content).toHaveText('unsaved');
});

test('an offline change shows Sync paused and is sent after a restart', async ({
  openSyncedApp,
}) => {
  const phone = await openSyncedApp({ hosts: [{ name: 'web' }] });
  const tablet = await openSyncedApp();
  await phone.controls.setNetworkConnected(false);
  await getButton(phone.page, 'Pin').tap();
  await expect(phone.page.getByText('Sync paused')).toBeVisible();
  await phone.restart();
  await phone.controls.setNetworkConnected(true);
  await expect(getButton(tablet.page, 'Unpin')).toBeVisible();
});

test('an older edit loses even if its device’s clock is an hour ahead', async ({
  page,
  openSyncedApp,
}) => {
  async function renameHostOffline(app, name) {
    await app.controls.setNetworkConnected(false);
    await getButton(app.page, 'Edit').tap();
    await getTextbox(app.page, 'Name').fill(name);
    await getButton(app.page, 'Save').tap();
    await expect(getHostCard(app.page, name)).toBeVisible();
  }

  await page.clock.setSystemTime(Date.now() + 60 * 60_000);
  const phone = await openSyncedApp({ hosts: [{ name: 'web' }] });
  const tablet = await openSyncedApp();
  await renameHostOffline(phone, 'older');
  // A minute passes, which is more than the error of the measured clock offset.
  await tablet.page.clock.setSystemTime(Date.now() + 60_000);
  await renameHostOffline(tablet, 'newer');
  await phone.controls.setNetworkConnected(true);
  await tablet.controls.setNetworkConnected(true);
  await expect(getHostCard(phone.page, 'newer')).toBeVisible();
});

test('after a reset, the other device asks for the new passphrase', async ({
  openSyncedApp,
  openSyncSetup,
}) => {
  const { page: phone } = await openSyncedApp();
  const { page: tablet } = await openSyncSetup();
  await getButton(tablet, 'Forgot passphrase').tap();
  await getTextbox(tablet, 'Passphrase').fill('a new passphrase');
  await getTextbox(tablet, 'Repeat passphrase').fill('a new passphrase');
  await getButton(tablet, 'Reset sync data').tap();
  await expect(phone.getByText('Sync needs the new passphrase')).toBeVisible();
});

test('no store holds a secret, and Firestore holds no host name', async ({
  openSyncedApp,
  sshServer,
  emulators,
}) => {
  const host = {
    name: 'payroll',
    hostname: 'payroll.example.invalid',
    password: 'host-password',
    group: 'accounting',
  };
  const app = await openSyncedApp({
    hosts: [host, { server: sshServer, authMethod: 'key' }],
  });
  const secrets = [
    host.password,
    sshServer.privateKey.split('\n')[3],
    ACCOUNT_PASSWORD,
    PASSPHRASE,
  ];
  const deviceDump = JSON.stringify([
    await app.controls.dumpStorage(),
    await app.page.context().storageState(),
  ]);
  const documents = await createEmulatorAdmin(emulators.ports).listDocuments();
  const decodedBlobs = documents.map(({ fields }) =>
    Buffer.from(
      String(JSON.parse(fields.blob.stringValue).data),
      'base64',
    ).toString(),
  );
  const cloudDump = JSON.stringify([documents, decodedBlobs]);

  expect(cloudDump).toContain(app.hostIds.payroll);
  expect(secrets.filter(text => deviceDump.includes(text))).toEqual([]);
  expect(
    [...secrets, host.name, host.group].filter(text =>
      cloudDump.includes(text),
    ),
  ).toEqual([]);
});

test('without a Firebase project, sync says that it is unavailable', async ({
  page,
  openApp,
}) => {
  await openApp({ pro: true });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Sync account').tap();
  await expect(
    page.getByRole('heading', { name: 'Sync is unavailable' }),
  ).toBeVisible();
});

test('sync opens the Paywall on the free tier', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Sync account').tap();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});
