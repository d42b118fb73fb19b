import { seedHosts } from '../../../dev/preview/seedHosts';
import { startDelayProxy } from '../../../dev/servers/delayProxy';
import { findSystemProgram } from '../../../dev/servers/practiceAccount';
import { startSshServer } from '../../../dev/servers/sshServer';
import { createServices } from '../../../src/createServices';
import { createTestPlatform } from '../../support/createTestPlatform';

const cleanups: (() => unknown)[] = [];

export function runAfterTest(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0)) {
    await runCleanup();
  }
});

/** A Pro user's app with one host, which it reaches through a proxy that can cut the link. */
export async function launchWithServer(serverOptions = {}) {
  const server = await startSshServer(serverOptions);
  runAfterTest(server.stop);
  const proxy = await startDelayProxy({ targetPort: server.port });
  runAfterTest(proxy.stop);

  const seedPlatform = createTestPlatform();
  await seedPlatform.controls.setEntitlement();
  const { Practice: hostId } = await seedHosts(
    await createServices(seedPlatform),
    [
      {
        name: 'Practice',
        hostname: server.hostname,
        port: proxy.port,
        password: server.password,
        trustedKey: await server.getHostKey(),
      },
    ],
  );

  async function restartApp(previousPlatform) {
    const platform = await previousPlatform.restart();
    const services = await createServices(platform);
    await services.plan.verifyEntitlement();
    runAfterTest(platform.terminate);
    runAfterTest(() => services.connections.disconnectHost(hostId));
    return {
      ...services,
      platform,
      server,
      proxy,
      hostId,
      lease: services.connections.acquireLease(hostId),
      restart: () => restartApp(platform),
      async restoreLink() {
        await proxy.restore();
        services.connections.retryConnection(hostId);
      },
    };
  }

  return restartApp(seedPlatform);
}

/** An app whose server has only BusyBox's programs on PATH, in ~/bin. */
export async function launchWithBusyBox() {
  const app = await launchWithServer();
  await app.server.runCommand(
    'mkdir bin && "$1" --install -s bin && echo "PATH=$HOME/bin" > .bashrc',
    [findSystemProgram('busybox')],
  );
  return app;
}

export const ODD_NAMES = [
  'my file.txt',
  'año.txt',
  '.htaccess',
  '-rf',
  "it's $(touch injected).txt",
  'quote"back\\slash\ttab',
  'line\nbreak\n',
  'a:12:b',
  '*',
];
