import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { startFtpServer } from '../../dev/servers/ftpServer';
import { startSshServer } from '../../dev/servers/sshServer';
import {
  chooseFromMenu,
  getSheet,
  openEditor,
  openFiles,
  pickUpload,
} from '../support/fileScreens';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { openTerminal } from '../support/terminalScreen';

async function submitName(page, name, buttonName) {
  await getTextbox(page, 'Name').fill(name);
  await getButton(getSheet(page), buttonName).tap();
}

async function renameEntry(page, name, newName) {
  await chooseFromMenu(page, `Actions for ${name}`, 'Rename');
  await submitName(page, newName, 'Rename');
}

test('acceptance check 5: file rename', async ({
  page,
  openApp,
  sshServer,
}) => {
  sshServer.writeFile('site/a.txt', '');
  await openApp({ hosts: [{ server: sshServer, defaultPath: '~/site' }] });
  await openFiles(page);

  await renameEntry(page, 'a.txt', 'b.txt');

  await expect(getButton(page, 'b.txt')).toBeVisible();
  await expect(getButton(page, 'a.txt')).toBeHidden();
  await getButton(page, 'Back').tap();
  const terminal = await openTerminal(page, 'Practice');
  await terminal.runCommand('ls ~/site');
  await terminal.waitForText('b.txt');
  expect(await terminal.readScreen()).not.toContain('a.txt');
});

for (const [protocol, startFileServer] of [
  ['sftp', startSshServer],
  ['ftp', startFtpServer],
]) {
  test.describe(`over ${protocol}`, () => {
    let server;
    let app;
    const listNames = () => readdirSync(server.resolvePath('site')).sort();

    test.beforeEach(async ({ page, openApp, stopAfterTest }) => {
      server = stopAfterTest(await startFileServer());
      server.writeFile('site/a.txt', 'one\ntwo\n');
      app = await openApp({
        hosts: [{ server, protocol, defaultPath: '~/site' }],
      });
      await openFiles(page);
    });

    test('acceptance check 6: save conflict', async ({ page }) => {
      const editor = await openEditor(page, 'a.txt');
      await editor.typeAtStart('my ');
      server.writeFile('site/a.txt', 'one\ntheir two\n');

      await getButton(page, 'Save').tap();

      await expect(getButton(getSheet(page), 'Overwrite')).toBeVisible();
      await expect(getButton(getSheet(page), 'Reload')).toBeVisible();
      await app.captureScreen('conflict');
      await getButton(getSheet(page), 'Compare').tap();
      await expect(
        page.getByRole('region', { name: 'Differences' }),
      ).toContainText(/-\s*their two.*\+\s*my one/);
      await app.captureScreen('compare');
      expect(server.readFile('site/a.txt')).toBe('one\ntheir two\n');
      await getButton(page, 'Overwrite').tap();
      await expect
        .poll(() => server.readFile('site/a.txt'))
        .toBe('my one\ntwo\n');
    });

    test('creates, renames and deletes entries', async ({ page }) => {
      await expect(getButton(page, 'a.txt')).toContainText('8 B');
      await expect(
        page.getByText('Not encrypted').filter({ visible: true }),
      ).toHaveCount(protocol === 'ftp' ? 1 : 0);
      await chooseFromMenu(page, 'Add', 'New folder');
      await submitName(page, 'docs', 'Create');
      await chooseFromMenu(page, 'Add', 'New file');
      await submitName(page, 'notes.md', 'Create');

      await renameEntry(page, 'a.txt', 'notes.md');
      await expect(getSheet(page)).toContainText('notes.md already exists');
      await submitName(page, 'b.txt', 'Rename');
      await expect(getButton(page, 'b.txt')).toBeVisible();
      await app.captureScreen(`files-${protocol}`);
      await chooseFromMenu(page, 'Actions for docs', 'Delete');
      await expect(getSheet(page)).toContainText('Delete docs?');
      await getButton(getSheet(page), 'Delete').tap();

      await expect.poll(listNames).toEqual(['b.txt', 'notes.md']);
      await expect(getButton(page, 'docs')).toBeHidden();
    });

    test('an upload asks before it replaces, and downloads unchanged', async ({
      page,
    }) => {
      const buffer = randomBytes(1_500_000);
      await pickUpload(page, { name: 'a.txt', buffer });
      await getButton(getSheet(page), 'Replace').tap();
      await expect(getButton(page, 'a.txt')).toContainText('1.4 MB');

      const downloading = page.waitForEvent('download');
      await chooseFromMenu(page, 'Actions for a.txt', 'Download');

      expect(
        readFileSync(await (await downloading).path()).equals(buffer),
      ).toBe(true);
    });
  });
}

test('a cancelled upload leaves nothing on the server', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  await sshServer.runCommand('mkdir site');
  const listNames = () => readdirSync(sshServer.resolvePath('site'));
  const { port } = await startProxy({
    targetPort: sshServer.port,
    bytesPerSecond: 300_000,
  });
  const app = await openApp({
    hosts: [{ server: sshServer, port, defaultPath: 'site' }],
  });
  await openFiles(page);
  await pickUpload(page, {
    name: 'backup.tar',
    buffer: randomBytes(15_000_000),
  });
  await expect(
    page.getByRole('progressbar', { name: 'Uploading backup.tar' }),
  ).toBeVisible();
  await expect.poll(listNames).toHaveLength(1);
  await app.captureScreen('upload');

  await getButton(page, 'Cancel transfer of backup.tar').tap();

  await expect.poll(listNames).toEqual([]);
});

test('breadcrumbs lead up, and the session resumes in its directory', async ({
  page,
  openApp,
  sshServer,
}) => {
  sshServer.writeFile('site/css/deep/main.css', '');
  await openApp({ hosts: [{ server: sshServer, defaultPath: '~/gone' }] });
  await openFiles(page);
  await expect(page.getByText('~/gone could not be opened')).toBeVisible();
  await chooseFromMenu(page, 'More', 'Go to folder');
  await getTextbox(page, 'Path').fill(' ~/site/css/deep/ ');
  await getButton(page, 'Go').tap();

  await getButton(page.getByRole('navigation', { name: 'Path' }), 'css').tap();
  await getButton(page, 'Back').tap();
  await openFiles(page);

  await expect(getButton(page, 'Actions for deep')).toBeVisible();
});
