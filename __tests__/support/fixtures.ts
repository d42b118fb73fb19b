import { test as base, expect } from '@playwright/test';
import type { Stoppable } from '../../dev/practice/PracticeService';
import { startPreviewServer } from '../../dev/preview/server/startPreviewServer';
import {
  startDelayProxy,
  type DelayProxy,
  type DelayProxyOptions,
} from '../../dev/servers/delayProxy';
import { startSshServer, type SshServer } from '../../dev/servers/sshServer';
import { findFreePort } from '../../dev/servers/support/ports';
import { openAppInPage, type AppOptions, type TestApp } from './openApp';

interface Fixtures {
  stopAfterTest<Resource extends Stoppable>(resource: Resource): Resource;
  startServer: typeof startSshServer;
  startProxy(options: DelayProxyOptions): Promise<DelayProxy>;
  /** OpenSSH with the default options. */
  sshServer: SshServer;
  /** Uncaught errors of every page and frame. Any that remain in the list fail the test. */
  pageErrors: Error[];
  /** The first call opens the app in `page`. Each further call is another device. */
  openApp(options?: AppOptions): Promise<TestApp>;
}

export { expect };

export const test = base.extend<Fixtures>({
  async stopAfterTest({}, provide) {
    const resources: Stoppable[] = [];
    await provide(resource => {
      resources.unshift(resource);
      return resource;
    });
    for (const resource of resources) {
      await resource.stop();
    }
  },

  startServer: ({ stopAfterTest }, provide) =>
    provide(options => startSshServer(options).then(stopAfterTest)),

  startProxy: ({ stopAfterTest }, provide) =>
    provide(options => startDelayProxy(options).then(stopAfterTest)),

  sshServer: async ({ startServer }, provide) => provide(await startServer()),

  async pageErrors({ context }, provide) {
    const errors: Error[] = [];
    context.on('weberror', webError => errors.push(webError.error()));
    await provide(errors);
    const descriptions = errors.map(error => error.stack || String(error));
    expect(descriptions, 'uncaught page errors').toEqual([]);
  },

  async openApp({ browser, page, pageErrors, stopAfterTest }, provide) {
    const unusedPages = [page];

    async function openPageInNewProfile() {
      const context = await browser.newContext();
      stopAfterTest({ stop: () => context.close() });
      context.on('weberror', webError => pageErrors.push(webError.error()));
      return context.newPage();
    }

    await provide(async ({ config, ...options } = {}) => {
      const appPage = unusedPages.pop() ?? (await openPageInNewProfile());
      const server = await startPreviewServer({
        port: await findFreePort(),
        buildDirectory: process.env.PREVIEW_BUILD_DIRECTORY!,
        config: { profile: 'test', ...config },
      });
      stopAfterTest(server);
      return openAppInPage(appPage, server.url, options);
    });
    // Stopping the gateway under a running app raises errors that are not the app's.
    browser.contexts().forEach(each => each.removeAllListeners('weberror'));
  },
});
