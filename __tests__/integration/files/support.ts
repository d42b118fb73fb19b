import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { types } from 'node:util';
import { seedHosts } from '../../../dev/preview/seedHosts';
import { startDelayProxy } from '../../../dev/servers/delayProxy';
import { startFtpServer } from '../../../dev/servers/ftpServer';
import { startSshServer } from '../../../dev/servers/sshServer';
import { findProgram } from '../../../dev/servers/support/programs';
import { createServices } from '../../../src/createServices';
import { runWithFileSystem } from '../../../src/services/files/runWithFileSystem';
import { createTestPlatform } from '../../support/createTestPlatform';
import { createEdit } from '../../support/textEdits';
import { waitUntil } from '../../support/waitUntil';

export const PROTOCOLS = ['sftp', 'ftp'];

// basic-ftp recognizes a socket's error with `instanceof Error`, which fails across Jest's sandbox.
Object.defineProperty(Error, Symbol.hasInstance, {
  value(candidate) {
    return (
      this.prototype.isPrototypeOf(candidate) ||
      (this === Error && types.isNativeError(candidate))
    );
  },
});

const cleanups = [];
afterEach(async () => {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
});

export function startServer(protocol, configLines = []) {
  return (protocol === 'ftp' ? startFtpServer : startSshServer)({
    configLines,
  });
}

export async function startServerForTest(protocol, configLines) {
  const server = await startServer(protocol, configLines);
  cleanups.push(server.stop);
  return server;
}

/** Refuses to let a file grow past 100 KB, as a full disk would. */
export async function startFullServer(protocol) {
  if (protocol === 'ftp') {
    return startServerForTest('ftp', ['MaxStoreFileSize 100 Kb']);
  }
  const server = await startServerForTest('sftp');
  const script = `#!/bin/sh\ntrap '' XFSZ\nulimit -f 200\nexec ${findSftpServer()}\n`;
  const scriptPath = server.writeFile('limited-sftp', script, 0o755);
  await server.restart({ configLines: [`Subsystem sftp ${scriptPath}`] });
  return server;
}

export function findSftpServer() {
  return findProgram('sftp-server', 'openssh-sftp-server', [
    '/usr/lib/openssh',
    '/usr/libexec/openssh',
    '/usr/lib/ssh',
  ]);
}

/** The app's services with one host behind a proxy, and an empty directory on that host. */
export async function launchApp(
  server,
  protocol = server.getHostKey ? 'sftp' : 'ftp',
) {
  const proxy = await startDelayProxy({ targetPort: server.port });
  const directory = server.resolvePath(randomUUID());
  await server.runCommand('mkdir "$1"', [directory]);
  const platform = createTestPlatform();
  const { Practice: hostId } = await seedHosts(await createServices(platform), [
    {
      name: 'Practice',
      protocol,
      hostname: server.hostname,
      port: proxy.port,
      username: server.username,
      password: server.password,
      trustedKey: await server.getHostKey?.(),
    },
  ]);
  const services = await createServices(await platform.restart());
  const getPath = name => `${directory}/${name}`;

  const app = {
    ...services,
    hostId,
    proxy,
    directory,
    getPath,
    writeFile: (name, content, mode) =>
      server.writeFile(getPath(name), content, mode),
    readText: name => readFileSync(getPath(name), 'utf8'),
    readBytes: name => readFileSync(getPath(name)),
    listNames: () => readdirSync(directory).sort(),
    runCommand: script =>
      server.runCommand(`cd "$1" && ${script}`, [directory]),
    runOnServer: operation =>
      runWithFileSystem(app.connections, hostId, operation),
    openFile: name => app.editor.openFile({ hostId, path: getPath(name) }),
    /** Opens a new file and types `text` at its start. */
    async editFile(name, content, text = 'X') {
      app.writeFile(name, content);
      const file = await app.openFile(name);
      typeText(file, text);
      return file;
    },
    /** Kills the app and starts it again with the same stored data. */
    async restart() {
      Object.assign(app, await createServices(await app.platform.restart()));
    },
    async restoreLink() {
      await proxy.restore();
      app.connections.retryConnection(hostId);
    },
    waitForNames: names =>
      waitUntil(() => app.listNames().join('/') === names.join('/'), {
        description: `names ${names}`,
      }),
    /** Runs `action` in the middle of the next upload of several chunks. */
    interruptUpload: action => interruptUpload(app, action),
    wrapFileSystem: createOverrides =>
      wrapFileSystem(app.connections, createOverrides),
  };
  cleanups.push(proxy.stop, async () => {
    services.connections.disconnectHost(hostId);
    app.connections.disconnectHost(hostId);
    await app.platform.terminate();
  });
  return app;
}

export function typeText(file, insert, from = 0, to = from) {
  file.applyEdit(createEdit(file.content.document, { from, to, insert }));
}

/** Replaces the methods that `createOverrides` returns, for every later lease. */
function wrapFileSystem(connections, createOverrides) {
  const { acquireLease } = connections;
  connections.acquireLease = hostId => {
    const lease = acquireLease(hostId);
    async function getFileSystem() {
      const fileSystem = await lease.getFileSystem();
      return { ...fileSystem, ...createOverrides(fileSystem) };
    }
    return { ...lease, getFileSystem };
  };
}

function interruptUpload(app, action) {
  const pendingActions = [action];
  const wrapSource = ({ size, readChunk }) => ({
    size,
    async readChunk(offset, length) {
      if (offset >= size / 2) {
        await pendingActions.pop()?.();
      }
      return readChunk(offset, length);
    },
  });
  app.wrapFileSystem(fileSystem => ({
    uploadFile: (path, source, attributes) =>
      fileSystem.uploadFile(path, wrapSource(source), attributes),
  }));
}
