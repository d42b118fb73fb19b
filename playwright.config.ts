import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS, VIEWPORTS } from './__tests__/support/browser';

export default defineConfig({
  testDir: '__tests__/e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./__tests__/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // Generous, because tests wait for conditions and a loaded machine is slow to meet them.
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_OPTIONS,
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
