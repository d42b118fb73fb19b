import path from 'node:path';
import { test, type JSHandle, type Page } from '@playwright/test';
import { PAUSED_FRAGMENT, type PreviewConfig } from '../../dev/preview/config';
import type { PreviewControls } from '../../dev/preview/createPreviewPlatform';
import type {} from '../../dev/preview/DevHandle';
import type { SeedHost } from '../../dev/preview/SeedHost';
import type { SshServer } from '../../dev/servers/sshServer';
import type { Services } from '../../src/createServices';
import type { Entitlement } from '../../src/platform/Billing';
import type { SyncedSettings } from '../../src/services/settings/createSettingsService';
import { VIEWPORTS } from './browser';
import { captureSettledScreen } from './captureSettledScreen';

export interface TestHost extends Partial<SeedHost> {
  /** Supplies the address, the username, the secret for `authMethod` and the host key. */
  server?: Partial<SshServer>;
  /** Whether the server's host key is already trusted. Defaults to true. */
  trusted?: boolean;
}

export interface AppOptions extends Partial<SyncedSettings> {
  hosts?: TestHost[];
  /** `true` is an active monthly plan. Defaults to the free tier. */
  pro?: boolean | Partial<Entitlement>;
  device?: keyof typeof VIEWPORTS;
  config?: Partial<PreviewConfig>;
  /** Runs after seeding and before the app starts. */
  beforeLaunch?(app: TestApp): Promise<unknown>;
}

type AsyncControls = {
  [Name in keyof PreviewControls]: (
    ...args: Parameters<PreviewControls[Name]>
  ) => Promise<Awaited<ReturnType<PreviewControls[Name]>>>;
};

export interface TestApp {
  page: Page;
  /** By host name. */
  hostIds: Record<string, string>;
  controls: AsyncControls;
  /** Services on the app's storage, to `evaluate` in `beforeLaunch`. */
  getSeedServices(): Promise<JSHandle<Services>>;
  /** Kills the app and starts it again. Stored data and the network state persist. */
  restart(options?: Pick<AppOptions, 'beforeLaunch'>): Promise<void>;
  /** Saves NAME.png in SCREENSHOT_DIRECTORY, or else in the test's output directory. */
  captureScreen(name: string): Promise<string>;
}

async function toSeedHost({ server, trusted = true, ...fields }: TestHost) {
  if (!server) {
    return { name: 'Practice', ...fields };
  }
  const { hostname = '127.0.0.1', port, username } = server;
  const secret =
    fields.authMethod === 'key'
      ? { privateKey: server.privateKey }
      : { password: server.password };
  const trustedKey = trusted ? await server.getHostKey?.() : undefined;
  const login = { hostname, port, username, trustedKey, ...secret };
  return { name: 'Practice', ...login, ...fields };
}

function createControls(page: Page): AsyncControls {
  const callControl = (name: string, ...args: unknown[]) =>
    page.evaluate(call => window.paguroDev.controls[call.name](...call.args), {
      name,
      args,
    });
  return new Proxy({} as AsyncControls, {
    get: (_target, name: string) => callControl.bind(null, name),
  });
}

/** Runs in the page. */
async function seedApp({ hosts, entitlement, settings }) {
  const { controls, getSeedServices, seedHosts } = window.paguroDev;
  const services = await getSeedServices();
  // Pro comes first, so that a free user can start with more hosts than the limit.
  await controls.setEntitlement();
  await services.plan.verifyEntitlement();
  const hostIds = await seedHosts(hosts);
  await controls.setEntitlement(entitlement);
  await services.plan.verifyEntitlement();
  if (Object.keys(settings).length > 0) {
    await services.settings.updateSyncedSettings(settings);
  }
  return hostIds;
}

export async function openAppInPage(
  page: Page,
  url: string,
  options: Omit<AppOptions, 'config'>,
): Promise<TestApp> {
  const { hosts = [], pro, device, beforeLaunch, ...settings } = options;

  async function loadPaused(): Promise<void> {
    // Changing only the fragment would not load the page again.
    await page.goto('about:blank');
    await page.goto(url + PAUSED_FRAGMENT);
    await page.waitForFunction(() => 'paguroDev' in window);
  }

  async function launchApp(prepare: AppOptions['beforeLaunch']) {
    await prepare?.(app);
    await page.evaluate(() => window.paguroDev.launch());
    await page.waitForFunction(() => document.body.innerText !== '');
  }

  const app: TestApp = {
    page,
    hostIds: {},
    controls: createControls(page),
    getSeedServices: () =>
      page.evaluateHandle(() => window.paguroDev.getSeedServices()),
    async restart(restartOptions = {}) {
      const isConnected = await page.evaluate(() =>
        window.paguroDev.platform.network.isConnected(),
      );
      await loadPaused();
      await app.controls.setNetworkConnected(isConnected);
      await launchApp(restartOptions.beforeLaunch);
    },
    async captureScreen(name) {
      const directory =
        process.env.SCREENSHOT_DIRECTORY ?? test.info().outputDir;
      const filePath = path.join(directory, `${name}.png`);
      await captureSettledScreen(page, filePath);
      return filePath;
    },
  };

  if (device) {
    await page.setViewportSize(VIEWPORTS[device]);
  }
  await loadPaused();
  app.hostIds = await page.evaluate(seedApp, {
    hosts: await Promise.all(hosts.map(toSeedHost)),
    entitlement: pro === true ? {} : pro || { plan: 'free' },
    settings,
  });
  await launchApp(beforeLaunch);
  return app;
}
