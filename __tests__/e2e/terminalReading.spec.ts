import { getButton, getTextbox } from '../support/locators';
import { expect, test } from '../support/terminalFixtures';
import { openTerminal, type TerminalScreen } from '../support/terminalScreen';

const TOP = { x: 180, y: 150 };
const BOTTOM = { x: 180, y: 350 };

async function readFirstNumber(terminal: TerminalScreen): Promise<number> {
  return Number((await terminal.readRows())[0]);
}

async function swipeDown(touch): Promise<void> {
  await touch.press(TOP);
  await touch.moveTo(BOTTOM);
  await touch.release();
}

test.describe('swipe', () => {
  test('scrolls back in a shell, and a button jumps to the end', async ({
    page,
    terminal,
    touch,
  }) => {
    await terminal.runCommand('seq 500');
    await terminal.waitForText(/500\n.*\$$/);
    const firstNumber = await readFirstNumber(terminal);

    await swipeDown(touch);
    await expect
      .poll(() => readFirstNumber(terminal))
      .toBeLessThan(firstNumber - 8);

    await terminal.tapButton('Jump to the end');
    await terminal.waitForPrompt();
    await expect(getButton(page, 'Jump to the end')).toBeHidden();
  });

  test('goes on after a fling', async ({ terminal, touch }) => {
    await terminal.runCommand('seq 500');
    await terminal.waitForText(/500\n.*\$$/);
    const firstNumber = await readFirstNumber(terminal);

    await touch.press(TOP);
    await touch.moveTo(BOTTOM);
    await touch.fling();
    await expect
      .poll(() => readFirstNumber(terminal))
      .toBeLessThan(firstNumber - 30);
  });

  test('sends arrow keys to less', async ({ terminal, touch }) => {
    await terminal.runCommand('seq 500 | less +100');
    await terminal.waitForText(/^100\n/);
    await swipeDown(touch);
    await terminal.waitForText(/^8\d\n/);
  });

  test('sends wheel reports to tmux with the mouse on', async ({
    terminal,
    touch,
  }) => {
    await terminal.runCommand(
      `tmux -S ~/socket new 'seq 500; cat' \\; set mouse on`,
    );
    await terminal.waitForText(/^500$/m);
    await swipeDown(touch);
    await terminal.waitForText(/\[\d+\/\d+\]/);
  });
});

test('reports a tap to a program that tracks the mouse', async ({
  page,
  terminal,
  sshServer,
}) => {
  const readInput = await terminal.recordInput(sshServer, '\\e[?1000;1006h');
  const { x, y } = await terminal.getCellCenter(10, 4);
  await page.touchscreen.tap(x, y);
  await expect.poll(readInput).toBe('\x1b[<0;5;11M\x1b[<0;5;11m');
});

test('gives wide characters their cells', async ({ terminal, sshServer }) => {
  const queries = ['👻', '日本', '⏺'].map(text => `\\e[H${text}\\e[6n`);
  const readInput = await terminal.recordInput(sshServer, queries.join(''));
  await expect.poll(readInput).toBe('\x1b[1;3R\x1b[1;5R\x1b[1;2R');
});

test('draws truecolor', async ({ terminal }) => {
  await terminal.runCommand(`printf '\\e[38;2;123;45;67m%s\\e[m\\n' $((6*7))`);
  await expect(terminal.frame.getByText('42', { exact: true })).toHaveCSS(
    'color',
    'rgb(123, 45, 67)',
  );
});

test('finds text 10,000 lines back, newest first', async ({
  page,
  terminal,
}) => {
  await terminal.runCommand('echo Need""le one; seq 10000; echo need""le two');
  await terminal.waitForText('needle two');
  await terminal.tapButton('Terminal options');
  await terminal.tapButton('Find');

  await expect(getTextbox(page, 'Find in terminal')).toBeFocused();
  await page.keyboard.type('needle');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await terminal.tapButton('Previous match');

  await expect(page.getByText('1 of 2')).toBeVisible();
  await terminal.waitForText('Needle one');
});

test.describe('link', () => {
  test('opens whole from its second row', async ({ page, terminal }) => {
    const url = `https://example.test/${'a'.repeat(100)}?b=1`;
    await terminal.runCommand(`clear; echo '${url}'`);
    await terminal.waitForText(/^https/);
    const { x, y } = await terminal.getCellCenter(1, 10);
    await page.touchscreen.tap(x, y);
    await terminal.tapButton('Open link');
    await expect(page.getByTitle('Web page')).toHaveAttribute('src', url);
  });

  test('shows the address behind its label on every tap', async ({
    page,
    terminal,
  }) => {
    await terminal.runCommand(
      `clear; printf '\\e]8;;https://example.test/\\alabel\\e]8;;\\a\\n'`,
    );
    await terminal.waitForText(/^label/);
    const { x, y } = await terminal.getCellCenter(0, 2);
    for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
      await page.touchscreen.tap(x, y);
      await expect(page.getByRole('dialog')).toContainText(
        'https://example.test/',
      );
      await terminal.tapButton('Dismiss sheet');
    }
  });
});

test('remembers the font size of a pinch', async ({ app, terminal, touch }) => {
  const readFontSize = () =>
    terminal.frame
      .locator('.xterm-rows')
      .evaluate(row => parseFloat(getComputedStyle(row).fontSize));
  await touch.press({ x: 180, y: 250 }, { x: 180, y: 350 });
  await touch.moveTo({ x: 180, y: 150 }, { x: 180, y: 450 });
  await touch.release();
  await expect
    .poll(async () => JSON.stringify(await app.controls.dumpStorage()))
    .toContain('terminalFontSize');
  await expect.poll(readFontSize).toBeGreaterThan(18);

  await app.restart();
  await openTerminal(app.page);
  expect(await readFontSize()).toBeGreaterThan(18);
});

test.describe('resize', () => {
  test('keeps the last row above a keyboard', async ({ page, terminal }) => {
    await terminal.runCommand('seq 200');
    await terminal.waitForText(/200\n.*\$$/);
    await page.setViewportSize({ width: 360, height: 420 });
    await expect(terminal.rows.last()).toBeInViewport({ ratio: 0.99 });
    await expect(terminal.rows.last()).toContainText('$');
  });

  test('matches stty after two rotations in vim', async ({
    page,
    terminal,
  }) => {
    await terminal.runCommand('vim -u NONE; clear; stty size');
    await terminal.waitForText(/^~$/m);
    await page.setViewportSize({ width: 740, height: 360 });
    await expect.poll(() => terminal.rows.count()).toBeLessThan(20);
    await page.setViewportSize({ width: 400, height: 700 });
    await expect.poll(() => terminal.rows.count()).toBeGreaterThan(30);
    await terminal.waitForText(/(~.*\n){29}/);
    await terminal.runCommand(':q');
    await terminal.waitForText(/^\d+ \d+\n.*\$$/);

    const [rowCount, columnCount] = (await terminal.readRows())[0]
      .split(' ')
      .map(Number);
    await expect(terminal.rows).toHaveCount(rowCount);
    await terminal.runCommand(`printf '%0${columnCount + 1}d\\n'`);
    await terminal.waitForText(`\n${'0'.repeat(columnCount)}\n0\n`);
  });
});

test('lists its rows for a screen reader', async ({ app }) => {
  await app.controls.setScreenReaderEnabled(true);
  const terminal = await openTerminal(app.page);
  await terminal.runCommand('echo answer=$((6*7))');
  await expect(terminal.frame.getByRole('list')).toContainText('answer=42');
});

test('edits a file in vim', async ({ terminal, sshServer }) => {
  await terminal.runCommand('vim -u NONE -N ~/note; echo EXIT""ED');
  await terminal.waitForText(/^~$/m);
  await terminal.typeText('iaño');
  await terminal.waitForText('INSERT');
  await terminal.tapButton('Esc');
  await expect.poll(terminal.readScreen).not.toContain('INSERT');
  await terminal.runCommand(':wq');
  await terminal.waitForText('EXITED');
  expect(await sshServer.readFile('note')).toBe('año\n');
});

test('runs and quits top', async ({ terminal }) => {
  await terminal.runCommand('top');
  await terminal.waitForText(/^top - [^]*PID USER/);
  await terminal.typeText('q');
  await terminal.waitForPrompt();
});
