import { chownSync, statSync } from 'node:fs';
import {
  launchApp,
  PROTOCOLS,
  startServer,
  startServerForTest,
} from './support';

/** Only root can give a file away. For another user, the file is only reported as root's. */
function assignFileToRoot(app, name) {
  if (process.getuid() === 0) {
    chownSync(app.getPath(name), 0, 0);
    return;
  }
  app.wrapFileSystem(fileSystem => ({
    getFileDetails: async path => ({
      ...(await fileSystem.getFileDetails(path)),
      owner: '0',
    }),
  }));
}

test.each(PROTOCOLS)(
  "a save over %s keeps another user's file theirs",
  async protocol => {
    const app = await launchApp(await startServerForTest(protocol));
    const file = await app.editFile('f', 'text');
    await app.runCommand('chmod 666 f');
    assignFileToRoot(app, 'f');
    const { ino, uid, gid } = statSync(app.getPath('f'));

    await file.save();

    expect(app.readText('f')).toBe('Xtext');
    expect(statSync(app.getPath('f'))).toMatchObject({ ino, uid, gid });
    expect(app.listNames()).toEqual(['f']);
  },
);

describe('a save on an SSH host', () => {
  const FILE_NAME = "it's $(x).txt";
  let server;
  let app;
  beforeAll(async () => {
    server = await startServer('sftp');
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    app = await launchApp(server, 'ssh');
  });

  test.each([
    ['keeps an ACL', 'chmod 600 * && setfacl -m u:0:rw *'],
    ['keeps an extended attribute', 'setfattr -n user.origin -v deploy *'],
    ["does not add the directory's default ACL", 'setfacl -d -m u:0:rw .'],
  ])('%s', async (_title, script) => {
    const readAttributes = () => app.runCommand('getfacl * && getfattr -d *');
    const file = await app.editFile(FILE_NAME, 'text');
    await app.runCommand(script);
    const expectedAttributes = await readAttributes();

    await file.save();

    expect(app.readText(FILE_NAME)).toBe('Xtext');
    expect(await readAttributes()).toBe(expectedAttributes);
  });

  test('replaces a file that has neither by rename', async () => {
    const file = await app.editFile(FILE_NAME, 'text');
    const { ino } = statSync(app.getPath(FILE_NAME));

    await file.save();

    expect(statSync(app.getPath(FILE_NAME)).ino).not.toBe(ino);
  });

  test('works for an account that cannot run commands', async () => {
    const restrictedApp = await launchApp(
      await startServerForTest('sftp', ['ForceCommand internal-sftp']),
      'ssh',
    );
    const file = await restrictedApp.editFile('f', 'text');

    await file.save();

    expect(restrictedApp.readText('f')).toBe('Xtext');
  });
});
