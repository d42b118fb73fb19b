import { lstatSync, statSync, utimesSync } from 'node:fs';
import {
  launchApp,
  PROTOCOLS,
  startServer,
  startServerForTest,
  typeText,
} from './support';

const LARGE_TEXT = 'line of text\n'.repeat(100_000);

describe.each(PROTOCOLS)('saving over %s', protocol => {
  let server;
  let app;
  beforeAll(async () => {
    server = await startServer(protocol);
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    app = await launchApp(server);
  });

  test.each([
    ['UTF-8', 'año 日本 👻\nb\n'],
    ['BOM', '\ufeffa\nb\n'],
    ['CRLF', 'a\r\nb\r\n'],
    ['mixed-ending', 'a\r\nb\nc\rd\r\n'],
    ['no-final-newline', 'a\nb'],
  ])(
    'one changed character in a %s file changes no other byte',
    async (_kind, text) => {
      app.writeFile('f', text);
      const file = await app.openFile('f');

      typeText(file, 'Z', 0, 1);
      await file.save();

      expect(app.readBytes('f')).toEqual(Buffer.from(text.replace('a', 'Z')));
      expect(file.tab).toMatchObject({ isDirty: false, error: null });
      expect(app.listNames()).toEqual(['f']);
    },
  );

  test('a Latin-1 file is refused as UTF-8, reopens as Latin-1 and saves as that', async () => {
    app.writeFile('f', Buffer.from('año', 'latin1'));
    const file = await app.openFile('f');
    expect(file.tab.error).toMatchObject({
      code: 'fileEncodingMismatch',
      params: { encoding: 'UTF-8' },
    });

    await file.reload('ISO-8859-1');
    typeText(file, '¡');
    await file.save();

    expect(app.readBytes('f')).toEqual(Buffer.from('¡año', 'latin1'));
  });

  test('a 0755 script saved through a symlink keeps the link and the mode', async () => {
    const targetPath = app.writeFile('bin/run.sh', 'echo\n', 0o755);
    await app.runCommand('ln -s bin/run.sh link');
    const file = await app.openFile('link');

    typeText(file, '# ');
    await file.save();

    expect(lstatSync(app.getPath('link')).isSymbolicLink()).toBe(true);
    expect(app.readText('bin/run.sh')).toBe('# echo\n');
    expect(statSync(targetPath).mode & 0o7777).toBe(0o755);
  });

  test.each(['600', '664', '2755'])(
    'a file with mode %s is replaced whole and keeps it',
    async octalMode => {
      const path = app.writeFile('f', 'text', parseInt(octalMode, 8));
      const before = statSync(path);
      const file = await app.openFile('f');

      typeText(file, 'X');
      await file.save();

      expect(statSync(path)).toMatchObject({
        mode: before.mode,
        uid: before.uid,
        gid: before.gid,
      });
      expect(statSync(path).ino).not.toBe(before.ino);
    },
  );

  test('a private file is never readable by others during its save', async () => {
    app.writeFile('f', LARGE_TEXT, 0o600);
    const file = await app.openFile('f');
    let modes;
    app.interruptUpload(() => {
      modes = app
        .listNames()
        .map(name => statSync(app.getPath(name)).mode & 0o777);
    });

    typeText(file, 'X');
    await file.save();

    expect(modes).toEqual([0o600, 0o600]);
  });

  test('a hard link sees the saved text', async () => {
    const file = await app.editFile('f', 'text');
    await app.runCommand('ln f other');

    await file.save();

    expect(app.readText('other')).toBe('Xtext');
    expect(file.tab).toMatchObject({ isDirty: false, hasRecoveryCopy: false });
  });

  test('a file in a read-only directory is saved in place', async () => {
    const file = await app.editFile('f', 'text');
    await app.runCommand('chmod 555 .');

    await file.save();

    expect(app.readText('f')).toBe('Xtext');
  });

  test.each([
    ['rename', 'rename,posix-rename', 'RNFR'],
    ['chmod', 'fsetstat', 'SITE_CHMOD'],
  ])(
    'a server that refuses %s gets a write in place',
    async (_operation, requests, command) => {
      const configLines =
        protocol === 'sftp'
          ? [`Subsystem sftp internal-sftp -P ${requests}`]
          : [`<Limit ${command}>`, 'DenyAll', '</Limit>'];
      const strictApp = await launchApp(
        await startServerForTest(protocol, configLines),
      );
      const { ino, mode } = statSync(strictApp.writeFile('f', 'text', 0o755));
      const file = await strictApp.openFile('f');

      typeText(file, 'X');
      await file.save();

      expect(strictApp.readText('f')).toBe('Xtext');
      expect(statSync(strictApp.getPath('f'))).toMatchObject({ ino, mode });
      expect(strictApp.listNames()).toEqual(['f']);
    },
  );

  test('text typed during a save stays unsaved, and the next save has no conflict', async () => {
    const file = await app.editFile('f', LARGE_TEXT, 'A');
    app.interruptUpload(() => typeText(file, 'B'));

    await file.save();
    expect(app.readText('f').slice(0, 5)).toBe('Aline');
    expect(file.tab.isDirty).toBe(true);

    await file.save();
    expect(app.readText('f').slice(0, 6)).toBe('BAline');
  });

  describe('conflicts', () => {
    async function provokeConflict() {
      const file = await app.editFile('f', 'base');
      app.writeFile('f', 'theirs');
      await file.save();
      return file;
    }

    test('a change with the same size and modified time is caught', async () => {
      const file = await app.editFile('f', 'aaaa');
      const { atime, mtime } = statSync(app.getPath('f'));
      utimesSync(app.writeFile('f', 'bbbb'), atime, mtime);

      await file.save();

      expect(file.tab.conflict).not.toBeNull();
      expect(app.readText('f')).toBe('bbbb');
    });

    test('a newer modified time is a conflict', async () => {
      const file = await app.editFile('f', 'text');
      utimesSync(app.getPath('f'), new Date(), new Date(Date.now() + 60_000));

      await file.save();

      expect(file.tab.conflict).not.toBeNull();
    });

    test('a change during the upload is caught', async () => {
      const file = await app.editFile('f', LARGE_TEXT);
      app.interruptUpload(() => app.writeFile('f', 'theirs'));

      await file.save();

      expect(file.tab.conflict).not.toBeNull();
      expect(app.readText('f')).toBe('theirs');
    });

    test('a conflict leaves no sibling', async () => {
      await provokeConflict();

      expect(app.listNames()).toEqual(['f']);
    });

    test('Overwrite saves the edited text', async () => {
      const file = await provokeConflict();

      await file.save(file.tab.conflict);

      expect(app.readText('f')).toBe('Xbase');
    });

    test('Overwrite asks again if the file changed once more', async () => {
      const file = await provokeConflict();
      app.writeFile('f', 'theirs again');

      await file.save(file.tab.conflict);

      expect(file.tab.conflict).not.toBeNull();
      expect(app.readText('f')).toBe('theirs again');
    });

    test("Reload takes the server's text", async () => {
      const file = await provokeConflict();

      await file.reload();

      expect(file.content.document.getFileText()).toBe('theirs');
      expect(file.tab).toMatchObject({ isDirty: false, conflict: null });
    });

    test('a deleted file is created again only on request', async () => {
      const file = await app.editFile('f', 'text');
      await app.runCommand('rm f');

      await file.save();
      expect(app.listNames()).toEqual([]);

      await file.save(file.tab.conflict);
      expect(app.readText('f')).toBe('Xtext');
    });
  });
});
