import { getButton, getTextbox } from '../support/locators';
import { expect, test } from '../support/terminalFixtures';
import { openTerminal } from '../support/terminalScreen';
import { getCenter } from '../support/touchScreen';

test('acceptance check 4: terminal keys', async ({ terminal }) => {
  await terminal.runCommand(`sh -c 'echo BEG""UN; exec sleep 600'`);
  await terminal.waitForText('BEGUN');

  await terminal.tapButton('Ctrl');
  await terminal.typeText('c');

  await terminal.waitForPrompt();
  await terminal.runCommand('echo status=$?');
  await terminal.waitForText('status=130');
});

test.describe('key row', () => {
  test('sends every key and keeps the focus', async ({
    terminal,
    sshServer,
  }) => {
    const keys = {
      Esc: '\x1b',
      Tab: '\t',
      'Left arrow': '\x1b[D',
      'Down arrow': '\x1b[B',
      'Up arrow': '\x1b[A',
      'Right arrow': '\x1b[C',
      '|': '|',
      '~': '~',
      '/': '/',
      'Shift-Tab': '\x1b[Z',
      Home: '\x1b[H',
      End: '\x1b[F',
      PgUp: '\x1b[5~',
      PgDn: '\x1b[6~',
      F1: '\x1bOP',
      F12: '\x1b[24~',
    };
    const readInput = await terminal.recordInput(sshServer);
    for (const name of Object.keys(keys)) {
      await terminal.tapButton(name);
    }
    await expect.poll(readInput).toBe(Object.values(keys).join(''));
    await expect(terminal.input).toBeFocused();
  });

  test('follows the cursor mode', async ({ terminal, sshServer }) => {
    const readInput = await terminal.recordInput(sshServer, '\\e[?1h');
    await terminal.tapButton('Up arrow');
    await expect.poll(readInput).toBe('\x1bOA');
  });

  test('applies Alt to one key', async ({ page, terminal, sshServer }) => {
    const alt = getButton(page, 'Alt');
    const readInput = await terminal.recordInput(sshServer);
    await alt.tap();
    await expect(alt).toHaveAttribute('aria-pressed', 'true');
    await terminal.typeText('bb');
    await expect.poll(readInput).toBe('\x1bbb');
    await expect(alt).toHaveAttribute('aria-pressed', 'false');
  });

  test('locks a held Ctrl until it is tapped', async ({
    page,
    terminal,
    touch,
    sshServer,
  }) => {
    const ctrl = getButton(page, 'Ctrl');
    const readInput = await terminal.recordInput(sshServer);
    await touch.press(await getCenter(ctrl));
    await expect(ctrl).toHaveAttribute('aria-pressed', 'true');
    await touch.release();
    await terminal.typeText('ab');
    await ctrl.tap();
    await expect(ctrl).toHaveAttribute('aria-pressed', 'false');
    await terminal.typeText('c');
    await expect.poll(readInput).toBe('\x01\x02c');
  });

  test('locks Ctrl on a double tap', async ({ page, terminal, sshServer }) => {
    const ctrl = getButton(page, 'Ctrl');
    const readInput = await terminal.recordInput(sshServer);
    // A fixed clock keeps the taps within the double-tap interval on a slow machine.
    await page.clock.setFixedTime(Date.now());
    await ctrl.tap();
    await expect(ctrl).toHaveAttribute('aria-pressed', 'true');
    await ctrl.tap();
    await terminal.tapButton('Left arrow');
    await terminal.tapButton('Right arrow');
    await expect.poll(readInput).toBe('\x1b[1;5D\x1b[1;5C');
  });

  test('repeats an arrow until it is released', async ({
    page,
    terminal,
    touch,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await touch.press(await getCenter(getButton(page, 'Left arrow')));
    await expect.poll(readInput).toMatch(/^(\x1b\[D){5,}$/);
    await touch.release();
    await expect(async () => {
      await page.keyboard.type('x', { delay: 100 });
      expect(await readInput()).toMatch(/xx$/);
    }).toPass();
  });
});

test.describe('composing keyboard', () => {
  test('runs a corrected word once', async ({
    page,
    terminal,
    ime,
    sshServer,
  }) => {
    await terminal.runCommand('help() { echo ran >> ~/log; }; : > ~/log');
    await ime.compose('h', 'he', 'hel', 'hell', 'hello', 'hell', 'hel', 'help');
    await ime.commit('help');
    await page.keyboard.press('Enter');
    await terminal.runCommand('echo status=$?');
    await terminal.waitForText('status=0');
    expect(await sshServer.readFile('log')).toBe('ran\n');
  });

  test('sends letters before their word is committed', async ({
    terminal,
    ime,
  }) => {
    await ime.compose('a', 'ab', 'abc');
    await terminal.waitForText(/\$ abc$/);
  });

  test('sends Tab after the composed text', async ({
    terminal,
    ime,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await ime.compose('a', 'ab', 'abc');
    await terminal.tapButton('Tab');
    await expect.poll(readInput).toBe('abc\t');
    await ime.compose('d');
    await expect.poll(readInput).toBe('abc\td');
  });

  test('sends Ctrl+C at once', async ({ page, terminal, ime, sshServer }) => {
    const readInput = await terminal.recordInput(sshServer);
    await terminal.tapButton('Ctrl');
    await expect(page.getByRole('button', { pressed: true })).toHaveText(
      'Ctrl',
    );
    await ime.compose('c');
    await expect.poll(readInput).toBe('\x03');
  });

  test('combines dead keys', async ({ terminal, ime, sshServer }) => {
    const readInput = await terminal.recordInput(sshServer);
    for (const [accent, result] of ['´á', '~ñ', '~~']) {
      await ime.compose(accent);
      await ime.commit(result);
    }
    await expect.poll(readInput).toBe('áñ~');
  });

  test('leaves only the characters picked for Pinyin', async ({
    terminal,
    ime,
  }) => {
    await ime.compose('n', 'ni', 'nih', 'niha', 'nihao');
    await ime.commit('你好');
    await terminal.waitForText(/\$ 你好$/);
  });

  test('draws kana locally until they are converted', async ({
    terminal,
    ime,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await ime.compose('に', 'にほ', 'にほん');
    await expect(terminal.frame.locator('.preedit')).toHaveText('にほん');
    await ime.commit('日本');
    await expect.poll(readInput).toBe('日本');
  });

  test('sends any number of Backspaces from an empty line', async ({
    page,
    terminal,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    for (let index = 0; index < 80; index += 1) {
      await page.keyboard.press('Backspace');
    }
    await expect.poll(readInput).toBe('\x7f'.repeat(80));
  });
});

test.describe('hardware keyboard', () => {
  const [ALT, CTRL, SHIFT] = [1, 2, 8];

  test('types Shift+7 and AltGr+2 on a Spanish layout', async ({
    terminal,
    ime,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await ime.pressKey({
      key: '/',
      code: 'Digit7',
      text: '/',
      modifiers: SHIFT,
    });
    await ime.pressKey({ key: '@', code: 'Digit2', text: '@', modifiers: ALT });
    await ime.pressKey({
      key: '@',
      code: 'Digit2',
      text: '@',
      modifiers: CTRL | ALT,
    });
    await expect.poll(readInput).toBe('/@@');
  });

  test("reads an iPad's Ctrl+C, which has the key code of Enter", async ({
    terminal,
    ime,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await ime.pressKey({
      key: 'c',
      windowsVirtualKeyCode: 13,
      modifiers: CTRL,
    });
    await expect.poll(readInput).toBe('\x03');
  });
});

test.describe('compose box', () => {
  test('runs a command typed with smart punctuation', async ({
    page,
    terminal,
  }) => {
    await terminal.tapButton('Compose');
    await getTextbox(page, 'Command').fill('echo “a  b” —c');
    await terminal.tapButton('Run');
    await terminal.waitForText(/^a {2}b --c$/m);
  });

  test('inserts text without running it', async ({
    page,
    terminal,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await terminal.tapButton('Compose');
    await getTextbox(page, 'Command').fill('git comm');
    await terminal.tapButton('Insert without running');
    await terminal.typeText('it');
    await expect.poll(readInput).toBe('git commit');
  });

  test('asks before inserting lines that would run', async ({
    page,
    terminal,
    sshServer,
  }) => {
    const readInput = await terminal.recordInput(sshServer);
    await terminal.tapButton('Compose');
    await getTextbox(page, 'Command').fill('one\ntwo');
    await terminal.tapButton('Insert without running');
    await expect(
      page.getByRole('dialog', { name: 'Paste 2 lines?' }),
    ).toBeVisible();
    await terminal.tapButton('Cancel');
    await terminal.typeText('x');
    await expect.poll(readInput).toBe('x');
  });

  test('keeps its draft while closed', async ({ page, terminal }) => {
    const field = getTextbox(page, 'Command');
    await terminal.tapButton('Compose');
    await field.fill('a long command');
    await terminal.tapButton('Close compose box');
    await terminal.tapButton('Compose');
    await expect(field).toHaveValue('a long command');
  });

  test('keeps its draft when the app is killed', async ({
    app,
    page,
    terminal,
  }) => {
    const field = getTextbox(page, 'Command');
    const listSecretKeys = () =>
      page.evaluate(() => window.paguroDev.platform.secureStorage.getAllKeys());
    await terminal.tapButton('Compose');
    await field.fill('a long command');
    await expect
      .poll(listSecretKeys)
      .toContainEqual(expect.stringContaining('composeDraft'));

    await app.restart();
    await openTerminal(page);
    await terminal.tapButton('Compose');
    await expect(field).toHaveValue('a long command');
  });

  test('restores the last command', async ({ page, terminal }) => {
    const field = getTextbox(page, 'Command');
    await terminal.tapButton('Compose');
    await field.fill('true');
    await terminal.tapButton('Run');
    await terminal.tapButton('Restore the last command');
    await expect(field).toHaveValue('true');
  });
});
