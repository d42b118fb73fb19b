import { truncateSync } from 'node:fs';
import { createPageLink } from '../../../src/services/editor/createPageLink';
import { createEdit } from '../../support/textEdits';
import { waitUntil } from '../../support/waitUntil';
import { launchApp, startServer, typeText } from './support';

let server;
let app;
beforeAll(async () => {
  server = await startServer('sftp');
});
afterAll(() => server.stop());
beforeEach(async () => {
  app = await launchApp(server);
});

const readDeviceFiles = async () =>
  (await app.platform.controls.dumpStorage()).deviceFiles;
const getTabs = () => app.editor.store.getState().tabs;

/** Resolves to the journal's path. */
async function waitForStoredEdit(text) {
  const findJournal = async () =>
    Object.entries(await readDeviceFiles()).find(
      ([path, content]) => path.endsWith('/journal') && content.includes(text),
    );
  await waitUntil(findJournal);
  return (await findJournal())[0];
}

async function restartAndRestoreTab() {
  await app.restart();
  const file = app.editor.getFile(getTabs()[0].id);
  await file.loadDraft();
  return file;
}

describe('drafts', () => {
  test('a dirty tab survives a killed app, with no link', async () => {
    await app.editFile('f', 'one\r\ntwo\n', 'edit ');
    await waitForStoredEdit('edit ');
    app.proxy.cut();

    const file = await restartAndRestoreTab();

    expect(file.content.document.getFileText()).toBe('edit one\r\ntwo\n');
    expect(app.sessions.store.getState().sessions).toMatchObject([
      { kind: 'editor', state: 'unsaved', title: 'f' },
    ]);
  });

  test('a restored draft still detects a change on the server', async () => {
    await app.editFile('f', 'base', 'edit ');
    await waitForStoredEdit('edit ');
    app.writeFile('f', 'else');

    const file = await restartAndRestoreTab();
    await file.save();

    expect(file.tab.conflict).not.toBeNull();
  });

  test('edits made after a half-written journal line survive too', async () => {
    await app.editFile('f', 'base', 'first ');
    const journalPath = await waitForStoredEdit('first ');
    await app.platform.deviceFiles.appendBytes(
      journalPath,
      Buffer.from('{"version":1,"da'),
    );

    typeText(await restartAndRestoreTab(), 'second ');
    await waitForStoredEdit('second ');

    expect((await restartAndRestoreTab()).content.document.getFileText()).toBe(
      'second first base',
    );
  });

  test('an unreadable draft is kept and reported', async () => {
    await app.editFile('f', 'base', 'edit ');
    const journalPath = await waitForStoredEdit('edit ');
    await app.platform.deviceFiles.appendBytes(
      journalPath,
      Buffer.from('{"version":9,"data":0}\n'),
    );
    await app.restart();

    const file = await app.openFile('f');

    expect(file.tab.error.code).toBe('draftUnreadable');
    expect(app.storage.store.getState().unreadableRecords).toHaveLength(1);
    expect((await readDeviceFiles())[journalPath]).toContain('edit ');
  });

  test('a keystroke in a 5 MB file stores and sends under 200 bytes', async () => {
    const file = await app.editFile(
      'f',
      'line of text\n'.repeat(400_000),
      'first',
    );
    await waitForStoredEdit('first');
    const postMessage = jest.fn();
    const link = createPageLink(app.editor, postMessage);
    postMessage.mockClear();
    const appendBytes = jest.spyOn(app.platform.deviceFiles, 'appendBytes');

    const edit = createEdit(file.content.document, { from: 9, insert: 'Ω' });
    link.applyUpdate({ documentId: file.tab.documentId, cursor: 10, edit });
    await waitForStoredEdit('Ω');

    expect(
      Buffer.concat(appendBytes.mock.calls.map(([, data]) => data)).length,
    ).toBeLessThan(200);
    expect(postMessage).not.toHaveBeenCalled();
  });

  test('a full device is reported, and storing resumes when there is room', async () => {
    const file = await app.editFile('f', 'base', 'a');
    app.platform.controls.setWritesFailing('deviceFiles', true);
    typeText(file, 'b');
    await waitUntil(() => file.tab.isDraftFailing);

    app.platform.controls.setWritesFailing('deviceFiles', false);
    typeText(file, 'c');
    await waitUntil(() => !file.tab.isDraftFailing);

    expect((await restartAndRestoreTab()).content.document.getFileText()).toBe(
      'cbabase',
    );
  });

  test('closing a tab removes its text from the device', async () => {
    const file = await app.editFile('f', 'secret');
    await file.save();

    await app.editor.closeTab(file.tab.id);

    expect(await readDeviceFiles()).toEqual({});
  });
});

describe('opening', () => {
  test.each([
    ['a binary file', "printf 'PNG\\0' > f", 'fileIsBinary'],
    ['a pipe', 'mkfifo f', 'remoteNotRegularFile'],
    ['a missing file', 'true', 'remotePathNotFound'],
    ['an unreadable file', 'touch f && chmod 0 f', 'remotePermissionDenied'],
  ])('%s is refused with its cause', async (_kind, script, code) => {
    await app.runCommand(script);

    expect((await app.openFile('f')).tab.error.code).toBe(code);
  });

  test('a file over 10 MB is refused without being downloaded', async () => {
    truncateSync(app.writeFile('f', ''), 10 * 1024 * 1024 + 1);

    expect((await app.openFile('f')).tab.error.code).toBe('fileTooLargeToEdit');
    expect(app.proxy.getByteCounts().download).toBeLessThan(20_000);
  });

  test("reopening a clean tab shows the server's new text", async () => {
    app.writeFile('f', 'old');
    await app.openFile('f');
    app.writeFile('f', 'new');

    expect((await app.openFile('f')).content.document.getFileText()).toBe(
      'new',
    );
    expect(getTabs()).toHaveLength(1);
  });

  test('reopening a clean tab says when its file is gone', async () => {
    app.writeFile('f', 'old');
    await app.openFile('f');
    await app.runCommand('rm f');

    expect((await app.openFile('f')).tab.error.code).toBe('remotePathNotFound');
  });

  test('reopening a dirty tab keeps its edits', async () => {
    await app.editFile('f', 'old');
    app.writeFile('f', 'new');

    expect((await app.openFile('f')).content.document.getFileText()).toBe(
      'Xold',
    );
  });
});

test('a tab follows the rename of its directory', async () => {
  const file = await app.editFile('old/f', 'text');

  await app.files.renameEntry(app.hostId, app.getPath('old'), 'new');
  await file.save();

  expect(app.readText('new/f')).toBe('Xtext');
});

test('deleting the host closes clean tabs, and a dirty one can be exported', async () => {
  app.writeFile('clean', 'text');
  await app.openFile('clean');
  const { tab } = await app.editFile('dirty', 'text');

  await app.hosts.deleteHost(app.hostId);
  await waitUntil(() => getTabs().length === 1);
  await app.editor.exportText(tab.id);

  expect(app.platform.controls.getExportedFiles()).toEqual([
    { name: 'dirty', content: Buffer.from('Xtext') },
  ]);
});
