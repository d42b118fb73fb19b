import { expect, type Page } from '@playwright/test';
import type { SshServer } from '../../dev/servers/sshServer';
import { getButton, getHostCard } from './locators';

export type TerminalScreen = ReturnType<typeof getTerminalScreen>;

/** Drives whichever tab is visible, in either language. */
export function getTerminalScreen(page: Page) {
  const frame = page.frameLocator('iframe:not([aria-hidden="true"] *)');
  const input = frame.getByRole('textbox');
  const rows = frame.locator('.xterm-rows > div');

  async function readRows(): Promise<string[]> {
    const texts = await rows.allTextContents();
    return texts.map(text => text.replaceAll('\u00a0', ' ').trimEnd());
  }

  /** The visible rows. A wrapped line has a line break at each wrap. */
  const readScreen = async () => (await readRows()).join('\n').trimEnd();

  async function typeText(text: string): Promise<void> {
    await expect(input).toBeFocused();
    await page.keyboard.type(text);
  }

  const waitForText = (expected: string | RegExp) =>
    expect.poll(readScreen, { intervals: [50] }).toMatch(expected);
  const runCommand = (command: string) => typeText(`${command}\n`);

  return {
    frame,
    input,
    rows,
    readRows,
    readScreen,
    typeText,
    runCommand,
    waitForText,
    /** Waits for the last row to be an empty prompt. */
    waitForPrompt: () => waitForText(/\$$/),
    tapButton: (name: string) => getButton(page, name).tap(),

    /** Needs a visible cursor, whose width is that of a cell. */
    async getCellCenter(rowIndex: number, columnIndex: number) {
      const row = await rows.nth(rowIndex).boundingBox();
      const cellWidth = await input.evaluate(
        () =>
          document.querySelector('.xterm-cursor').getBoundingClientRect().width,
      );
      return {
        x: row.x + (columnIndex + 0.5) * cellWidth,
        y: row.y + row.height / 2,
      };
    },

    /** Starts a raw reader after printing `modes`, and returns a function that reads what it received. */
    async recordInput(server: SshServer, modes = '') {
      await runCommand(
        `stty raw -echo; { printf '${modes}RE%s' CORDING >&2; cat; } > ~/input`,
      );
      await waitForText('RECORDING');
      return () => server.readFile('input');
    },
  };
}

/** Taps Terminal on a host card and waits for the prompt. */
export async function openTerminal(page: Page, hostName = 'Practice') {
  await getButton(getHostCard(page, hostName), 'Terminal').tap();
  const terminal = getTerminalScreen(page);
  await terminal.waitForPrompt();
  return terminal;
}
