import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { waitUntil } from '../../support/waitUntil';
import {
  launchApp,
  PROTOCOLS,
  startFullServer,
  startServer,
  startServerForTest,
} from './support';

const LARGE_CONTENT = randomBytes(3_000_001);

async function startUpload(app, name, content, shouldReplace) {
  app.platform.controls.queuePickedFiles([{ name, content }]);
  const [file] = await app.platform.pickers.pickFiles({ allowMultiple: false });
  app.files.transfers.startUpload(
    app.hostId,
    file,
    app.getPath(name),
    shouldReplace,
  );
}

async function waitForTransfer(app, states = ['done', 'failed']) {
  const getTransfer = () => app.files.transfers.store.getState().transfers[0];
  await waitUntil(() => states.includes(getTransfer().state));
  return getTransfer();
}

async function waitForEmptyCache(app) {
  await waitUntil(
    async () =>
      Object.keys((await app.platform.controls.dumpStorage()).deviceFiles)
        .length === 0,
  );
}

describe.each(PROTOCOLS)('transfers over %s', protocol => {
  let server;
  let app;
  beforeAll(async () => {
    server = await startServer(protocol);
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    app = await launchApp(server);
  });

  const SIZES = [0, 1, 32_768, 262_144, LARGE_CONTENT.length];

  test.each(SIZES)('uploads %i bytes', async size => {
    const content = LARGE_CONTENT.subarray(0, size);

    await startUpload(app, 'data', content);

    expect(await waitForTransfer(app)).toMatchObject({ state: 'done' });
    expect(app.listNames()).toEqual(['data']);
    expect(app.readBytes('data').equals(content)).toBe(true);
  });

  test.each(SIZES)('downloads %i bytes', async size => {
    const content = LARGE_CONTENT.subarray(0, size);

    app.files.transfers.startDownload(
      app.hostId,
      app.writeFile('data', content),
    );

    expect(await waitForTransfer(app)).toMatchObject({ state: 'done' });
    expect(
      app.platform.controls.getExportedFiles()[0].content.equals(content),
    ).toBe(true);
  });

  test('an upload does not replace a file that appeared meanwhile', async () => {
    app.interruptUpload(() => app.writeFile('data', 'kept'));

    await startUpload(app, 'data', LARGE_CONTENT);

    expect((await waitForTransfer(app)).error.code).toBe('remoteNameTaken');
    expect(app.readText('data')).toBe('kept');
  });

  test('an agreed replacement keeps the mode', async () => {
    const path = app.writeFile('run.sh', 'old', 0o750);

    await startUpload(app, 'run.sh', 'new', true);
    await waitForTransfer(app);

    expect(app.readText('run.sh')).toBe('new');
    expect(statSync(path).mode & 0o7777).toBe(0o750);
  });

  test('a cancelled upload leaves the old file and nothing else', async () => {
    app.writeFile('data', 'old');
    app.interruptUpload(async () =>
      app.files.transfers.removeTransfer(
        (await waitForTransfer(app, ['running'])).id,
      ),
    );

    await startUpload(app, 'data', LARGE_CONTENT, true);
    await waitForEmptyCache(app);

    expect(app.listNames()).toEqual(['data']);
    expect(app.readText('data')).toBe('old');
  });

  test('a cancelled download stops reading, and the session stays usable', async () => {
    const path = app.writeFile('data', LARGE_CONTENT);
    const onChunk = jest.fn().mockRejectedValue(new Error('cancelled'));

    await expect(
      app.runOnServer(fileSystem =>
        fileSystem.downloadFile(path, LARGE_CONTENT.length, onChunk),
      ),
    ).rejects.toThrow('cancelled');

    expect(onChunk).toHaveBeenCalledTimes(1);
    app.files.transfers.startDownload(app.hostId, path);
    expect(await waitForTransfer(app)).toMatchObject({ state: 'done' });
  });

  test('an upload cut halfway has no real name until Retry completes it', async () => {
    app.interruptUpload(app.proxy.cut);
    await startUpload(app, 'data', LARGE_CONTENT);
    const transfer = await waitForTransfer(app);
    expect(transfer.error.code).toBe('connectionLost');
    expect(app.listNames()).not.toContain('data');

    await app.restoreLink();
    app.files.transfers.retryTransfer(transfer);

    await app.waitForNames(['data']);
    expect(app.readBytes('data').equals(LARGE_CONTENT)).toBe(true);
  });

  test('a directory can be listed during an upload', async () => {
    let entries;
    app.interruptUpload(async () => {
      entries = await app.runOnServer(fileSystem =>
        fileSystem.listDirectory(app.directory),
      );
    });

    await startUpload(app, 'data', LARGE_CONTENT);
    await waitForTransfer(app);

    expect(entries).toHaveLength(1);
  });

  test('a download fails when the device is full', async () => {
    app.platform.controls.setWritesFailing('deviceFiles', true);

    app.files.transfers.startDownload(
      app.hostId,
      app.writeFile('data', 'text'),
    );

    expect((await waitForTransfer(app)).error.code).toBe('storageWriteFailed');
  });

  test('a download is kept when its location is not chosen', async () => {
    app.platform.controls.setExportsCancelled(true);
    app.files.transfers.startDownload(
      app.hostId,
      app.writeFile('data', 'text'),
    );
    const transfer = await waitForTransfer(app, ['downloaded']);

    app.platform.controls.setExportsCancelled(false);
    await app.files.transfers.exportDownload(transfer);

    expect(app.platform.controls.getExportedFiles()[0].content.toString()).toBe(
      'text',
    );
  });

  test('an upload to a full disk fails and leaves nothing', async () => {
    const fullApp = await launchApp(await startFullServer(protocol));

    await startUpload(fullApp, 'data', LARGE_CONTENT);

    expect((await waitForTransfer(fullApp)).error.code).toMatch(
      /remoteDiskFull|remoteWriteFailed/,
    );
    expect(fullApp.listNames()).toEqual([]);
  });
});

test('an upload replaces a file on a server whose rename does not', async () => {
  const app = await launchApp(
    await startServerForTest('sftp', [
      'Subsystem sftp internal-sftp -P posix-rename',
    ]),
  );
  app.writeFile('data', 'old');

  await startUpload(app, 'data', 'new', true);
  await waitForTransfer(app);

  expect(app.listNames()).toEqual(['data']);
  expect(app.readText('data')).toBe('new');
});

test('a large upload works on an FTP server that allows one login', async () => {
  const app = await launchApp(
    await startServerForTest('ftp', ['MaxClientsPerUser 1']),
  );

  await startUpload(app, 'data', LARGE_CONTENT);

  expect(await waitForTransfer(app)).toMatchObject({ state: 'done' });
});

describe('a download that is large enough for several SFTP channels', () => {
  const content = randomBytes(16_000_001);

  test.each([10, 1])('is exact with MaxSessions %i', async maxSessions => {
    const app = await launchApp(
      await startServerForTest('sftp', [`MaxSessions ${maxSessions}`]),
    );
    app.proxy.setRoundTripMs(20);

    app.files.transfers.startDownload(
      app.hostId,
      app.writeFile('data', content),
    );
    await waitForTransfer(app);

    expect(
      app.platform.controls.getExportedFiles()[0].content.equals(content),
    ).toBe(true);
  });
});
