import type { Page } from '@playwright/test';
import { getButton } from '../support/locators';
import { expect, test } from '../support/terminalFixtures';
import { getCenter } from '../support/touchScreen';

const readClipboard = (page: Page) =>
  page.evaluate(() => navigator.clipboard.readText());
const writeClipboard = (page: Page, text: string) =>
  page.evaluate(value => navigator.clipboard.writeText(value), text);

test.describe('copy', () => {
  test('takes a wrapped 400-character line as one line', async ({
    page,
    terminal,
    touch,
    sshServer,
  }) => {
    const line = `${'some text '.repeat(39)}final-word`;
    await sshServer.writeFile('line', `${line}\n`);
    await terminal.runCommand('clear; cat ~/line');
    await terminal.waitForText(/^some text[^]*\$$/);
    const lastRowIndex = (await terminal.readScreen()).split('\n').length - 2;

    await touch.press(await terminal.getCellCenter(0, 1));
    await expect(getButton(page, 'Copy')).toBeVisible();
    await touch.moveTo({
      ...(await terminal.getCellCenter(lastRowIndex, 0)),
      x: 355,
    });
    await touch.release();
    await getButton(page, 'Copy').tap();

    await expect.poll(() => readClipboard(page)).toBe(line);
  });

  test('takes what the handles are dragged over', async ({
    page,
    terminal,
    touch,
  }) => {
    await terminal.runCommand(`clear; printf '%s\\n' aaaa bbbb cccc dddd eeee`);
    await terminal.waitForText(/^aaaa[^]*\$$/);
    await touch.press(await terminal.getCellCenter(2, 1));
    await expect(getButton(page, 'Copy')).toBeVisible();
    await touch.release();

    const { height } = await terminal.rows.first().boundingBox();
    for (const [side, distance] of [
      ['start', -height],
      ['end', height],
    ]) {
      const { x, y } = await getCenter(
        terminal.frame.locator(`.selection-handle.${side}`),
      );
      await touch.press({ x, y });
      await touch.moveTo({ x, y: y + distance });
      await touch.release();
    }
    await getButton(page, 'Copy').tap();

    await expect.poll(() => readClipboard(page)).toBe('bbbb\ncccc\ndddd');
  });
});

test.describe('paste', () => {
  test('is bracketed for a program that asks for it', async ({
    page,
    terminal,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer, '\\e[?2004h');
    await writeClipboard(page, 'one\r\n  two\nthree');
    await terminal.tapButton('Paste');
    await expect.poll(readInput).toBe('\x1b[200~one\r  two\rthree\x1b[201~');
  });

  test('sends nothing when its confirmation is cancelled', async ({
    page,
    terminal,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await writeClipboard(page, 'one\ntwo\nthree');
    await terminal.tapButton('Paste');
    await expect(
      page.getByRole('dialog', { name: 'Paste 3 lines?' }),
    ).toBeVisible();
    await terminal.tapButton('Cancel');
    await terminal.typeText('x');
    await expect.poll(readInput).toBe('x');
  });

  test("asks first for lines from a keyboard's own clipboard", async ({
    page,
    terminal,
    ime,
    sshServer,
  }) => {
    await terminal.recordInput(sshServer);
    await ime.commit('one\ntwo');
    await expect(
      page.getByRole('dialog', { name: 'Paste 2 lines?' }),
    ).toBeVisible();
  });

  test('holds back lines that a keyboard inserts during a composition', async ({
    terminal,
    ime,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await ime.compose('a');
    await ime.commit('a one\ntwo');
    await terminal.tapButton('Cancel');
    await terminal.typeText('x');
    await expect.poll(readInput).toMatch(/x$/);
    expect(readInput()).toBe('ax');
  });

  test('delivers 2,500 lines unchanged', async ({
    page,
    terminal,
    sshServer,
  }) => {
    const text = Array.from(
      { length: 2500 },
      (_, index) => `${index}\tseñal 日本 $(x)\n`,
    ).join('');
    await terminal.runCommand('{ echo REA""DY >&2; cat; } > ~/pasted');
    await terminal.waitForText('READY');
    await writeClipboard(page, text);
    await terminal.tapButton('Paste');
    await page.getByRole('dialog').getByRole('button', { name: 'Paste' }).tap();
    await expect.poll(() => sshServer.readFile('pasted')).toBe(text);
  });
});

test('does not answer a request for the clipboard', async ({
  page,
  terminal,
  sshServer,
}) => {
  await writeClipboard(page, 'secret');
  const readInput = await terminal.recordInput(
    sshServer,
    '\\e]52;c;?\\a\\e[5n',
  );
  await expect.poll(readInput).toBe('\x1b[0n');
});
