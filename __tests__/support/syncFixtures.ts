import type { Page } from '@playwright/test';
import {
  startEmulators,
  type Emulators,
} from '../../dev/firebase/startEmulators';
import { expect, test as base } from './fixtures';
import { getButton, getTextbox } from './locators';
import type { AppOptions, TestApp } from './openApp';
import { ACCOUNT_PASSWORD, generateEmail, PASSPHRASE } from './syncAccount';

interface Fixtures {
  /** Opens a Pro device at the passphrase form, filled in. The first device creates the account. */
  openSyncSetup(options?: AppOptions): Promise<TestApp>;
  /** Opens a Pro device on Hosts, signed in and up to date. */
  openSyncedApp(options?: AppOptions): Promise<TestApp>;
}

export async function submitPassphrase(page: Page): Promise<void> {
  await getButton(page, 'Start syncing').tap();
  await expect(page.getByText('Up to date').last()).toBeVisible({
    timeout: 120_000,
  });
}

export const test = base.extend<Fixtures, { emulators: Emulators }>({
  emulators: [
    async ({}, provide) => {
      const emulators = await startEmulators();
      await provide(emulators);
      await emulators.stop();
    },
    { scope: 'worker', timeout: 200_000 },
  ],

  async openSyncSetup({ openApp, emulators }, provide) {
    const email = generateEmail();
    let deviceCount = 0;
    await provide(async options => {
      const isFirstDevice = deviceCount++ === 0;
      const app = await openApp({
        pro: true,
        config: { emulatorPorts: emulators.ports },
        ...options,
      });
      const { page } = app;
      await page.getByRole('tab', { name: 'Settings' }).tap();
      await getButton(page, 'Sync account').tap();
      await getTextbox(page, 'Email').fill(email);
      await getTextbox(page, 'Password').fill(ACCOUNT_PASSWORD);
      await getButton(page, isFirstDevice ? 'Create account' : 'Sign in').tap();
      await getTextbox(page, 'Passphrase').fill(PASSPHRASE);
      if (isFirstDevice) {
        await getTextbox(page, 'Repeat passphrase').fill(PASSPHRASE);
      }
      return app;
    });
  },

  openSyncedApp: ({ openSyncSetup }, provide) =>
    provide(async options => {
      const app = await openSyncSetup(options);
      await submitPassphrase(app.page);
      await getButton(app.page, 'Back').tap();
      await app.page.getByRole('tab', { name: 'Hosts' }).tap();
      return app;
    }),
});
