import { chmodSync, utimesSync } from 'node:fs';
import {
  resolveStartDirectory,
  sortEntries,
} from '../../../src/services/files/directories';
import { launchApp, startServer, startServerForTest } from './support';

describe.each([
  ['SFTP', 'sftp', []],
  ['FTP with MLSD', 'ftp', []],
  ['FTP with LIST only', 'ftp', ['FactsAdvertise off']],
])('browsing over %s', (_title, protocol, configLines) => {
  let server;
  let app;
  beforeAll(async () => {
    server = await startServer(protocol, configLines);
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    app = await launchApp(server);
  });

  const listEntries = (path = app.directory) =>
    app.runOnServer(async fileSystem =>
      sortEntries(await fileSystem.listDirectory(path)),
    );
  const resolveStart = userPath =>
    app.runOnServer(fileSystem => resolveStartDirectory(fileSystem, userPath));

  test('lists names, sizes and dates, directories first', async () => {
    const modifiedAt = Math.floor(Date.now() / 60_000 - 90) * 60_000;
    utimesSync(
      app.writeFile('a.txt', 'hello'),
      new Date(),
      new Date(modifiedAt),
    );
    await app.runCommand('mkdir z');

    expect(await listEntries()).toMatchObject([
      { name: 'z', type: 'directory' },
      { name: 'a.txt', type: 'file', size: 5, modifiedAt },
    ]);
  });

  test('lists every entry of a large directory once', async () => {
    await app.runCommand('seq 3000 | xargs touch');

    const names = (await listEntries()).map(entry => entry.name);

    expect(names).toEqual(
      Array.from({ length: 3000 }, (_, index) => `${index + 1}`),
    );
  });

  test('lists a link to a directory as a directory', async () => {
    await app.runCommand('mkdir target && ln -s target link');

    expect((await listEntries())[0]).toMatchObject({
      name: 'link',
      type: 'directory',
      isLink: true,
    });
  });

  test('lists a directory whose name is a wildcard', async () => {
    app.writeFile('[ab]*/inside', '');
    app.writeFile('a/other', '');

    expect(await listEntries(app.getPath('[ab]*'))).toMatchObject([
      { name: 'inside' },
    ]);
  });

  test.each([
    ['missing', 'true', 'remotePathNotFound'],
    ['closed', 'mkdir -m 0 closed', 'remotePermissionDenied'],
  ])('names the cause for a %s directory', async (name, script, code) => {
    await app.runCommand(script);

    await expect(listEntries(app.getPath(name))).rejects.toMatchObject({
      code,
    });
  });

  test.each([
    'my file.txt',
    'año.txt',
    '.htaccess',
    '-rf',
    "it's $(x).txt",
    ' padded ',
    'a -> b',
  ])('lists, opens, renames and deletes "%s"', async name => {
    const path = app.writeFile(name, 'content');
    const newName = `${name.trim()} 2`;

    expect(await listEntries()).toMatchObject([{ name }]);
    expect((await app.openFile(name)).content.document.savedText).toBe(
      'content',
    );
    await app.files.renameEntry(app.hostId, path, newName);
    expect(app.listNames()).toEqual([newName]);
    await app.files.deleteEntry(app.hostId, app.getPath(newName));
    expect(app.listNames()).toEqual([]);
  });

  test('opens at home with no default directory and an unreadable ancestor', async () => {
    chmodSync(server.directory, 0o100);
    try {
      const { path } = await resolveStart('');

      expect(path).toBe(server.homeDirectory);
      expect((await listEntries(path)).length).toBeGreaterThan(0);
    } finally {
      chmodSync(server.directory, 0o700);
    }
  });

  test('resolves a default directory that starts with a tilde', async () => {
    server.writeFile('site/index.html', '');

    expect(await resolveStart('~/site/')).toEqual({
      path: server.resolvePath('site'),
      isFallback: false,
    });
  });

  test('falls back to home when the default directory is missing', async () => {
    expect(await resolveStart('~/gone')).toEqual({
      path: server.homeDirectory,
      isFallback: true,
    });
  });

  test('creates a file and a directory', async () => {
    await app.files.createEntry(app.hostId, app.directory, 'notes.md ', 'file');
    await app.files.createEntry(app.hostId, app.directory, 'docs', 'directory');

    expect(await listEntries()).toMatchObject([
      { name: 'docs', type: 'directory' },
      { name: 'notes.md', type: 'file', size: 0 },
    ]);
  });

  test('refuses to create over an existing file', async () => {
    app.writeFile('a', 'kept');

    await expect(
      app.files.createEntry(app.hostId, app.directory, 'a', 'file'),
    ).rejects.toMatchObject({ code: 'remoteNameTaken' });
    expect(app.readText('a')).toBe('kept');
  });

  test.each([
    ['a file', 'echo kept > b'],
    ['a dangling link', 'ln -s missing b'],
  ])('refuses to rename over %s', async (_kind, script) => {
    const path = app.writeFile('a', '');
    await app.runCommand(script);

    await expect(
      app.files.renameEntry(app.hostId, path, 'b'),
    ).rejects.toMatchObject({ code: 'remoteNameTaken' });
    expect(app.listNames()).toEqual(['a', 'b']);
  });

  test('deletes a tree without following the links in it', async () => {
    app.writeFile('outside/kept', 'kept');
    app.writeFile('tree/deep/.hidden', '');
    await app.runCommand(
      'ln -s ../outside tree/link && ln -s missing tree/dangling',
    );

    await app.files.deleteEntry(app.hostId, app.getPath('tree'));

    expect(app.listNames()).toEqual(['outside']);
    expect(app.readText('outside/kept')).toBe('kept');
  });

  test('deletes a link to a directory, and not the directory', async () => {
    app.writeFile('target/kept', 'kept');
    await app.runCommand('ln -s target link');

    await app.files.deleteEntry(app.hostId, app.getPath('link'));

    expect(app.listNames()).toEqual(['target']);
    expect(app.readText('target/kept')).toBe('kept');
  });
});

test.each(['tree/link', 'tree'])(
  'deleting %s follows no link on an FTP server that lists links as directories',
  async name => {
    const app = await launchApp(
      await startServerForTest('ftp', ['ShowSymlinks off']),
    );
    app.writeFile('target/kept', 'kept');
    await app.runCommand('mkdir tree && ln -s ../target tree/link');

    await app.files.deleteEntry(app.hostId, app.getPath(name));

    expect(app.readText('target/kept')).toBe('kept');
  },
);
