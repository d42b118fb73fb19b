import type { Page } from '@playwright/test';
import { test as base } from './fixtures';
import type { TestApp } from './openApp';
import { openTerminal, type TerminalScreen } from './terminalScreen';
import { createTouchScreen } from './touchScreen';

export { expect } from './fixtures';

/** Drives Chromium's input method pipeline, as a phone's keyboard does. */
async function createInputMethod(page: Page) {
  const session = await page.context().newCDPSession(page);
  return {
    async compose(...texts: string[]) {
      for (const text of texts) {
        await session.send('Input.imeSetComposition', {
          text,
          selectionStart: text.length,
          selectionEnd: text.length,
        });
      }
    },
    commit: (text: string) => session.send('Input.insertText', { text }),
    async pressKey(fields: object) {
      for (const type of ['keyDown', 'keyUp'] as const) {
        await session.send('Input.dispatchKeyEvent', { type, ...fields });
      }
    },
  };
}

interface Fixtures {
  app: TestApp;
  /** A shell on `sshServer`, at its first prompt. */
  terminal: TerminalScreen;
  ime: Awaited<ReturnType<typeof createInputMethod>>;
  touch: Awaited<ReturnType<typeof createTouchScreen>>;
}

export const test = base.extend<Fixtures>({
  app: async ({ openApp, sshServer }, provide) =>
    provide(await openApp({ hosts: [{ server: sshServer }] })),
  terminal: async ({ app }, provide) => provide(await openTerminal(app.page)),
  ime: async ({ app }, provide) => provide(await createInputMethod(app.page)),
  touch: async ({ app }, provide) => provide(await createTouchScreen(app.page)),
});
