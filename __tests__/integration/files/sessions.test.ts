import { startDelayProxy } from '../../../dev/servers/delayProxy';
import { connectFtp } from '../../../src/remote/ftp/connectFtp';
import { DEFAULT_FTP_TIMEOUTS } from '../../../src/remote/ftp/FtpSession';
import { waitUntil } from '../../support/waitUntil';
import { findSftpServer, launchApp, startServerForTest } from './support';

const listDirectory = app =>
  app.runOnServer(fileSystem => fileSystem.listDirectory(app.directory));

describe('FTP', () => {
  test('logs in again after the idle timeout', async () => {
    const app = await launchApp(
      await startServerForTest('ftp', ['TimeoutIdle 3']),
    );
    await listDirectory(app);
    await waitUntil(() => app.proxy.getOpenCount() === 0);

    expect(await listDirectory(app)).toEqual([]);
  });

  test('logs in again when an idle connection was dropped silently', async () => {
    const server = await startServerForTest('ftp');
    const { proxy, directory } = await launchApp(server);
    const timeouts = {
      ...DEFAULT_FTP_TIMEOUTS,
      probeAfterIdleMs: 0,
      probeReplyMs: 200,
    };
    const fileSystem = await connectFtp(
      { ...server, port: proxy.port },
      timeouts,
    );
    proxy.blackhole();
    await proxy.restore();

    expect(
      await fileSystem.listDirectory(directory).finally(fileSystem.close),
    ).toEqual([]);
  });

  test('a wrong password is named', async () => {
    const server = await startServerForTest('ftp');

    await expect(
      connectFtp({ ...server, password: 'wrong' }),
    ).rejects.toMatchObject({ code: 'wrongPassword' });
  });

  test('a closed port is named', async () => {
    const server = await startServerForTest('ftp');
    const proxy = await startDelayProxy({ targetPort: server.port });
    await proxy.stop();

    await expect(
      connectFtp({ ...server, port: proxy.port }),
    ).rejects.toMatchObject({ code: 'connectionRefused' });
  });

  test('an SSH server on the port is named', async () => {
    await expect(
      connectFtp(await startServerForTest('sftp')),
    ).rejects.toMatchObject({ code: 'notAnFtpServer' });
  });

  test('a line break in a path never becomes a second command', async () => {
    const app = await launchApp(await startServerForTest('ftp'));
    const keptPath = app.writeFile('kept', '');

    await expect(
      app.runOnServer(fileSystem =>
        fileSystem.createDirectory(`${app.getPath('a')}\r\nDELE ${keptPath}`),
      ),
    ).rejects.toMatchObject({ code: 'fileNameInvalid' });
    expect(app.listNames()).toEqual(['kept']);
  });
});

describe('SFTP', () => {
  test('an rc file that prints text is named', async () => {
    const server = await startServerForTest('sftp', [
      `Subsystem sftp ${findSftpServer()}`,
    ]);
    server.writeFile('.bashrc', 'echo Welcome\n');

    await expect(listDirectory(await launchApp(server))).rejects.toMatchObject({
      code: 'sftpStartupOutput',
    });
  });

  test('a server without SFTP is named', async () => {
    const server = await startServerForTest('sftp', [
      'Subsystem sftp /nonexistent',
    ]);

    await expect(listDirectory(await launchApp(server))).rejects.toMatchObject({
      code: 'sftpUnavailable',
    });
  });

  test('a channel that the server closed is reopened on the same login', async () => {
    const server = await startServerForTest('sftp', [
      `Subsystem sftp echo $$ > sftp.pid; exec ${findSftpServer()}`,
    ]);
    const app = await launchApp(server);
    await listDirectory(app);

    await server.runCommand('kill "$(cat sftp.pid)"');

    await waitUntil(() => listDirectory(app).catch(() => false));
    expect(app.proxy.getAcceptedCount()).toBe(1);
  });

  test('a name that is not UTF-8 is named as the cause', async () => {
    const app = await launchApp(await startServerForTest('sftp'));
    await app.runCommand('touch "$(printf \'a\\361o\')"');

    const [{ name }] = await listDirectory(app);

    expect((await app.openFile(name)).tab.error.code).toBe('remoteNameNotUtf8');
  });
});
