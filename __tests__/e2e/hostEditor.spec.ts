import { expect, test } from '../support/fixtures';
import {
  getButton,
  getHostCard,
  getRadio,
  getTextbox,
} from '../support/locators';

let app;

test.beforeEach(async ({ page, openApp }) => {
  app = await openApp();
  await getButton(page, 'Add host').tap();
});

async function expectFirstLoginToSucceed(page) {
  await getButton(page, 'Terminal').tap();
  await getButton(page, 'Trust').tap();
  await getButton(page, 'Back').tap();
  await expect(
    page.getByRole('img', { name: 'Connected', exact: true }),
  ).toBeVisible();
}

test('a pasted ssh command fills the fields', async ({ page }) => {
  await getTextbox(page, 'Host').fill(' ssh -p 2222 deploy@Example.COM ');
  await expect(getTextbox(page, 'Host')).toHaveValue('example.com');
  await expect(getTextbox(page, 'Port')).toHaveValue('2222');
  await expect(getTextbox(page, 'Username')).toHaveValue('deploy');
});

test('a typed address is split when the host is saved', async ({ page }) => {
  await getTextbox(page, 'Host').pressSequentially('deploy@[2001:db8::1]:2222');
  await getButton(page, 'Save').tap();
  await expect(getHostCard(page, '2001:db8::1')).toContainText(
    'deploy@[2001:db8::1]:2222',
  );
});

test('each invalid field shows its error', async ({ page }) => {
  await getTextbox(page, 'Port').fill('70000');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a host name or an IP address.',
    'Enter a port from 1 to 65535.',
    'Enter the username you log in with.',
  ]);
});

test('leaving an edited form asks first', async ({ page }) => {
  await getTextbox(page, 'Name').fill('web');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').tap();
  await expect(getTextbox(page, 'Name')).toHaveValue('web');
});

test('a group created in the editor is assigned to the host', async ({
  page,
}) => {
  await getTextbox(page, 'Host').fill('deploy@example.invalid');
  await getButton(page, 'Group').tap();
  await getRadio(page, 'New group').tap();
  await getTextbox(page, 'Group name').fill('Clients');
  await getButton(page, 'Create').tap();
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible();
});

test('a saved password logs in after a restart', async ({
  page,
  sshServer,
}) => {
  await getTextbox(page, 'Host').fill(
    `${sshServer.username}@127.0.0.1:${sshServer.port}`,
  );
  await getTextbox(page, 'Password').fill(sshServer.password);
  await getButton(page, 'Save').tap();
  await expect(getHostCard(page, '127.0.0.1')).toBeVisible();
  await app.restart();
  await expectFirstLoginToSucceed(page);
});

test('a generated key logs in once its copied public key is authorized', async ({
  page,
  sshServer,
}) => {
  await getTextbox(page, 'Host').fill(
    `${sshServer.username}@127.0.0.1:${sshServer.port}`,
  );
  await getRadio(page, 'Key').tap();
  await getButton(page, 'SSH key').tap();
  await getRadio(page, 'Generate a key').tap();
  await getButton(page, 'Copy public key').tap();
  await expect(page.getByText('Copied')).toBeVisible();
  sshServer.authorizePublicKey(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
  await getButton(page, 'Save').tap();
  await expectFirstLoginToSucceed(page);
});

test('a failed save is shown and keeps the form', async ({ page }) => {
  await getTextbox(page, 'Host').fill('deploy@example.invalid');
  await app.controls.setWritesFailing('storage', true);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText(
    'Could not save on this device',
  );
  await expect(getTextbox(page, 'Username')).toHaveValue('deploy');
});
