import { readFileSync } from 'node:fs';
import {
  chooseFromMenu,
  getEditorScreen,
  openEditor,
  openFiles,
} from '../support/fileScreens';
import { expect, test } from '../support/fixtures';
import { getButton, getRadio, getTextbox } from '../support/locators';

let app;
let proxy;

test.beforeEach(async ({ page, openApp, sshServer, startProxy }) => {
  sshServer.writeFile(
    'site/app.py',
    'def main():\r\n    port = 80\n    return port\r\n',
  );
  sshServer.writeFile('site/notes.txt', 'a.b axb\n');
  sshServer.writeFile('site/old.txt', Buffer.from('año', 'latin1'));
  sshServer.writeFile('site/logo.png', Buffer.from([137, 80, 0, 1]));
  proxy = await startProxy({ targetPort: sshServer.port });
  app = await openApp({
    hosts: [{ server: sshServer, port: proxy.port, defaultPath: 'site' }],
  });
  await openFiles(page);
});

test('Ctrl-S saves typed text and symbol keys, and keeps mixed line endings', async ({
  page,
  sshServer,
}) => {
  const editor = await openEditor(page, 'app.py');
  await editor.typeAtStart('x');
  await getButton(page, '{').tap();
  await expect(editor.activeLine).toHaveText('x{def main():');

  await page.keyboard.press('Control+s');

  await expect
    .poll(() => sshServer.readFile('site/app.py'))
    .toBe('x{def main():\r\n    port = 80\n    return port\r\n');
  await expect(editor.unsavedDot).toBeHidden();
});

test('a word that is still being composed is saved', async ({
  page,
  sshServer,
}) => {
  const editor = await openEditor(page, 'notes.txt');
  await editor.typeAtStart('');
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'año',
    selectionStart: 3,
    selectionEnd: 3,
  });

  await editor.save();

  expect(sshServer.readFile('site/notes.txt')).toBe('añoa.b axb\n');
});

test('highlights by file name and goes to a line', async ({ page }) => {
  const editor = await openEditor(page, 'app.py');

  await editor.goToLine(3);

  await expect(editor.activeLine).toHaveText('return port');
  await expect(editor.frame.getByText('def', { exact: true })).toHaveCSS(
    'color',
    'rgb(207, 34, 46)',
  );
});

test('find is literal until the regex toggle is on', async ({ page }) => {
  const editor = await openEditor(page, 'notes.txt');
  await getButton(page, 'Find and replace').tap();
  await getTextbox(page, 'Find').pressSequentially('a.b');
  await expect(page.getByText('1/1')).toBeVisible();
  await getTextbox(page, 'Replace with').fill('$&\\n');
  await getButton(page, 'Replace all').tap();
  await expect(editor.content).toHaveText('$&\\n axb');

  await page.getByRole('checkbox', { name: 'Regular expression' }).tap();
  await getTextbox(page, 'Find').fill('a(');
  await expect(page.getByText('Invalid')).toBeVisible();
  await getTextbox(page, 'Find').fill('a(.)b');
  await expect(page.getByText('1/1')).toBeVisible();
  await getTextbox(page, 'Replace with').fill('[$1]');
  await app.captureScreen('find');
  await getButton(page, 'Replace').tap();

  await expect(editor.content).toHaveText('$&\\n [x]');
});

test('find scrolls to a distant match', async ({ page, sshServer }) => {
  const filler = 'line\n'.repeat(5_000);
  sshServer.writeFile('site/notes.txt', `${filler}needle\n${filler}`);
  const editor = await openEditor(page, 'notes.txt');

  await getButton(page, 'Find and replace').tap();
  await getTextbox(page, 'Find').fill('needle');

  await expect(editor.frame.locator('.cm-searchMatch')).toBeInViewport({
    ratio: 1,
  });
});

test('a tab keeps its edits and undo history while another file is opened', async ({
  page,
}) => {
  const editor = await openEditor(page, 'notes.txt');
  await editor.typeAtStart('Z');
  await expect(editor.unsavedDot).toBeVisible();
  await getButton(page, 'Back').tap();
  await openEditor(page, 'app.py');

  await page.getByRole('tab', { name: 'notes.txt' }).tap();
  await expect(editor.content).toHaveText('Za.b axb');
  await getButton(page, 'Undo').tap();

  await expect(editor.content).toHaveText('a.b axb');
  await expect(editor.unsavedDot).toBeHidden();
});

test('a saved edit can be undone after leaving the editor', async ({
  page,
  sshServer,
}) => {
  const editor = await openEditor(page, 'notes.txt');
  await editor.typeAtStart('Z');
  await editor.save();
  await getButton(page, 'Back').tap();
  await openEditor(page, 'notes.txt');

  await getButton(page, 'Undo').tap();
  await editor.save();

  expect(sshServer.readFile('site/notes.txt')).toBe('a.b axb\n');
});

test('a tab that is still loading takes the keyboard from the previous one', async ({
  page,
}) => {
  const editor = await openEditor(page, 'notes.txt');
  await getButton(page, 'Back').tap();
  proxy.blackhole();
  await getButton(page, 'app.py').tap();
  await page.getByRole('tab', { name: 'notes.txt' }).tap();
  await editor.typeAtStart('');
  await expect(editor.frame.locator('.cm-focused')).toHaveCount(1);

  await page.getByRole('tab', { name: 'app.py' }).tap();

  await expect(editor.frame.locator('.cm-focused')).toHaveCount(0);
});

test('closing a dirty tab asks first', async ({ page }) => {
  const editor = await openEditor(page, 'notes.txt');
  await editor.typeAtStart('Z');
  await expect(editor.unsavedDot).toBeVisible();

  await chooseFromMenu(page, 'Close tab', 'Keep editing');
  await expect(editor.content).toHaveText('Za.b axb');
  await chooseFromMenu(page, 'Close tab', 'Discard');

  await expect(page.getByText('No open files')).toBeVisible();
});

test("Reload in a conflict shows the server's text", async ({
  page,
  sshServer,
}) => {
  const editor = await openEditor(page, 'notes.txt');
  await editor.typeAtStart('Z');
  sshServer.writeFile('site/notes.txt', 'theirs');

  await chooseFromMenu(page, 'Save', 'Reload');

  await expect(editor.content).toHaveText('theirs');
  await expect(editor.unsavedDot).toBeHidden();
});

test('edits survive a killed page, a dropped link and a killed app', async ({
  page,
  sshServer,
}) => {
  const editor = await openEditor(page, 'notes.txt');
  await editor.typeAtStart('Y');
  await expect(editor.unsavedDot).toBeVisible();
  await app.controls.terminatePageViews();
  await expect(editor.content).toHaveText('Ya.b axb');
  proxy.cut();
  await editor.typeAtStart('Z');
  await expect
    .poll(async () =>
      Object.values((await app.controls.dumpStorage()).deviceFiles).join(),
    )
    .toContain('"Z"');

  await app.restart();
  await page.getByRole('tab', { name: 'Open sessions' }).tap();
  await page.getByText('notes.txt').tap();
  await getButton(page, 'Save').tap();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Not saved.' }),
  ).toBeVisible();
  await app.captureScreen('not-saved');
  await proxy.restore();
  await editor.save();

  expect(sshServer.readFile('site/notes.txt')).toBe('ZYa.b axb\n');
});

test('a write in place that is cut offers the old content back', async ({
  page,
  sshServer,
}) => {
  const text = 'line of text\n'.repeat(50_000);
  const isIntact = () => sshServer.readFile('site/notes.txt') === text;
  sshServer.writeFile('site/notes.txt', text);
  await sshServer.runCommand('ln site/notes.txt hard-link');
  const editor = await openEditor(page, 'notes.txt');
  await editor.typeAtStart('Z');
  proxy.cutAfterBytes(text.length / 2);

  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Recover')).toBeVisible();
  await app.captureScreen('recovery');
  expect(isIntact()).toBe(false);
  await proxy.restore();
  await chooseFromMenu(page, 'Recover', 'Restore previous version');

  await expect.poll(isIntact).toBe(true);
  await expect(editor.unsavedDot).toBeVisible();
});

test('a Latin-1 file reopens in a chosen encoding and saves in it', async ({
  page,
  sshServer,
}) => {
  await getButton(page, 'old.txt').tap();
  await expect(page.getByText('not valid UTF-8')).toBeVisible();
  await getButton(page, 'Choose encoding').tap();
  await getRadio(page, 'ISO-8859-1').tap();
  const editor = getEditorScreen(page);
  await expect(editor.content).toHaveText('año');

  await editor.typeAtStart('¡');
  await editor.save();

  expect(readFileSync(sshServer.resolvePath('site/old.txt'), 'latin1')).toBe(
    '¡año',
  );
});

test('a binary file is offered for download', async ({ page }) => {
  await getButton(page, 'logo.png').tap();
  await expect(page.getByText('It is a binary file')).toBeVisible();
  await app.captureScreen('binary');
  const downloading = page.waitForEvent('download');

  await getButton(page, 'Download').tap();

  expect((await downloading).suggestedFilename()).toBe('logo.png');
});

test('a snippet is created, edited, inserted and deleted', async ({ page }) => {
  const editor = await openEditor(page, 'notes.txt');
  const openSnippet = async () => {
    await chooseFromMenu(page, 'Snippets', 'Manage snippets');
    await getButton(page, 'Header').tap();
  };
  await chooseFromMenu(page, 'Snippets', 'New snippet');
  await getTextbox(page, 'Name').fill('Header');
  await getTextbox(page, 'Text').fill('draft');
  await getButton(page, 'Save').tap();
  await openSnippet();
  await getTextbox(page, 'Text').fill('# ${HOME} ');
  await app.captureScreen('snippet');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Header')).toBeVisible();
  await getButton(page, 'Back').tap();

  await chooseFromMenu(page, 'Snippets', 'Header');
  await expect(editor.content).toHaveText('# ${HOME} a.b axb');

  await openSnippet();
  await chooseFromMenu(page, 'Delete snippet', 'Delete');
  await expect(page.getByText('No snippets yet')).toBeVisible();
});
