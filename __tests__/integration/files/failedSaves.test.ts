import { waitUntil } from '../../support/waitUntil';
import { launchApp, PROTOCOLS, startFullServer, startServer } from './support';

const LARGE_TEXT = 'line of text\n'.repeat(100_000);

describe.each(PROTOCOLS)('failed saves over %s', protocol => {
  let server;
  let app;
  beforeAll(async () => {
    server = await startServer(protocol);
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    app = await launchApp(server);
  });

  /** FTP's data connection bypasses the proxy, so the upload is also ended here. */
  function cutLink() {
    app.proxy.cut();
    if (protocol === 'ftp') {
      return new Promise(() => {});
    }
  }

  /** A second hard link makes the save write in place. */
  async function interruptWriteInPlace() {
    const file = await app.editFile('f', LARGE_TEXT);
    await app.runCommand('ln f other');
    app.interruptUpload(async () => {
      await waitUntil(() => app.readText('f').startsWith('X'));
      await cutLink();
    });
    await file.save();
    return file;
  }

  test('a link cut halfway shows an error, keeps the dot and leaves the old content', async () => {
    const file = await app.editFile('f', LARGE_TEXT);
    app.interruptUpload(cutLink);

    await file.save();

    expect(file.tab).toMatchObject({
      isDirty: true,
      error: { code: 'connectionLost' },
    });
    expect(app.readText('f') === LARGE_TEXT).toBe(true);
  });

  test('the save after a cut link succeeds and removes the abandoned sibling', async () => {
    const file = await app.editFile('f', LARGE_TEXT);
    app.interruptUpload(cutLink);
    await file.save();

    await app.restoreLink();
    await file.save();

    expect(app.readText('f') === `X${LARGE_TEXT}`).toBe(true);
    await app.waitForNames(['f']);
  });

  test('after a cut write in place, a restarted app restores the old content', async () => {
    const { tab } = await interruptWriteInPlace();
    expect(tab).toMatchObject({ isDirty: true, hasRecoveryCopy: true });
    expect(app.readText('f').length).toBeLessThan(LARGE_TEXT.length);

    await app.restart();
    await app.restoreLink();
    const file = await app.openFile('f');
    await file.restoreRecoveryCopy();

    expect(app.readText('f') === LARGE_TEXT).toBe(true);
    expect(file.tab).toMatchObject({ isDirty: true, hasRecoveryCopy: false });
  });

  test('after a cut write in place, the half file is no conflict', async () => {
    const file = await interruptWriteInPlace();

    await app.restoreLink();
    await file.save();

    expect(app.readText('other') === `X${LARGE_TEXT}`).toBe(true);
    expect(file.tab).toMatchObject({ isDirty: false, hasRecoveryCopy: false });
  });

  test('a save that arrived without its reply is no conflict', async () => {
    const file = await app.editFile('f', 'text');
    app.writeFile('f', 'Xtext');

    await file.save();

    expect(file.tab).toMatchObject({ isDirty: false, conflict: null });
  });

  test('a read-only file is not replaced', async () => {
    const file = await app.editFile('f', 'text');
    await app.runCommand('chmod 444 f');

    await file.save();

    expect(file.tab).toMatchObject({
      isDirty: true,
      hasRecoveryCopy: false,
      error: { code: 'remotePermissionDenied' },
    });
    expect(app.readText('f')).toBe('text');
  });

  test.each([
    ['through a sibling', 'true'],
    ['in place', 'ln f other'],
  ])(
    'a full disk fails a save %s and leaves the old content',
    async (_method, script) => {
      const fullApp = await launchApp(await startFullServer(protocol));
      const file = await fullApp.editFile('f', 'text', LARGE_TEXT);
      await fullApp.runCommand(script);

      await file.save();

      expect(file.tab.error.code).toMatch(/remoteDiskFull|remoteWriteFailed/);
      expect(file.tab.isDirty).toBe(true);
      expect(fullApp.readText('f')).toBe('text');
    },
  );

  test('nothing is written in place unless the device holds a copy', async () => {
    const file = await app.editFile('f', 'text');
    await app.runCommand('ln f other');
    app.platform.controls.setWritesFailing('deviceFiles', true);

    await file.save();

    expect(file.tab.error.code).toBe('storageWriteFailed');
    expect(app.readText('f')).toBe('text');
  });
});
