import { getEditorScreen, openEditor, openFiles } from '../support/fileScreens';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { openTerminal } from '../support/terminalScreen';

test.describe('a file opened while the editor is lower on the stack', () => {
  test.beforeEach(async ({ page, openApp, sshServer }) => {
    sshServer.writeFile('first.txt', 'first');
    sshServer.writeFile('second.txt', 'second');
    await openApp({ hosts: [{ server: sshServer }], device: 'tablet' });
    const sidebar = page.getByRole('navigation');
    await openFiles(page);
    await (await openEditor(page, 'first.txt')).typeAtStart('unsaved ');
    await sidebar.getByRole('tab', { name: 'Hosts' }).tap();
    await getButton(sidebar, 'Editor on Practice').tap();
    await getButton(sidebar, 'Files on Practice').tap();
    const editor = await openEditor(page, 'second.txt');
    await expect(editor.content).toHaveText('second');
  });

  test('returns to Files, and then to Hosts', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'second.txt')).toBeVisible();
    await getButton(page, 'Back').tap();
    await expect(getButton(page, 'Add host')).toBeVisible();
  });

  test('keeps the unsaved text of the other tab', async ({ page }) => {
    await page.getByRole('tab', { name: 'first.txt' }).tap();
    await expect(getEditorScreen(page).content).toHaveText('unsaved first');
  });
});

test('a tab tapped while a screen is opening closes that screen', async ({
  page,
  openApp,
}) => {
  await openApp();
  const controls = [
    await getButton(page, 'Add host').elementHandle(),
    await page.getByRole('tab', { name: 'Settings' }).elementHandle(),
  ];
  await page.evaluate(
    elements => elements.forEach(element => (element as HTMLElement).click()),
    controls,
  );

  await expect(getButton(page, 'SSH keys')).toBeVisible();
  await expect(page.getByLabel('Username')).not.toBeAttached();
});

test('Back skips a comparison whose conflict was resolved in the editor', async ({
  page,
  openApp,
  sshServer,
}) => {
  sshServer.writeFile('notes.txt', 'original');
  await openApp({ hosts: [{ server: sshServer }], device: 'tablet' });
  const sidebar = page.getByRole('navigation');
  await openFiles(page);
  await (await openEditor(page, 'notes.txt')).typeAtStart('mine ');
  await sidebar.getByRole('tab', { name: 'Hosts' }).tap();
  await getButton(sidebar, 'Editor on Practice').tap();
  sshServer.writeFile('notes.txt', 'theirs');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Compare').tap();
  await getButton(sidebar, 'Files on Practice').tap();
  await openEditor(page, 'notes.txt');
  await getButton(page, 'Overwrite').tap();

  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Add host')).toBeVisible();
});

test.describe('leaving an edited form that a terminal covers', () => {
  test.beforeEach(async ({ page, openApp, sshServer }) => {
    await openApp({ hosts: [{ server: sshServer }], device: 'tablet' });
    const sidebar = page.getByRole('navigation');
    await openTerminal(page);
    await sidebar.getByRole('tab', { name: 'Hosts' }).tap();
    await getButton(page, 'Add host').tap();
    await getTextbox(page, 'Name').fill('Staging');
    await getButton(sidebar, 'Terminal on Practice').tap();
    await sidebar.getByRole('tab', { name: 'Hosts' }).tap();
  });

  test('returns to the form after Keep editing', async ({ page }) => {
    await getButton(page, 'Keep editing').tap();
    await expect(getTextbox(page, 'Name')).toHaveValue('Staging');
  });

  test('continues to Hosts after Discard', async ({ page }) => {
    await getButton(page, 'Discard').tap();
    await expect(getButton(page, 'Add host')).toBeVisible();
  });
});
