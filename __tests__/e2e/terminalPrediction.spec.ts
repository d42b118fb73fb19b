import { expect, test as base } from '../support/fixtures';
import { openTerminal, type TerminalScreen } from '../support/terminalScreen';

const PASSWORD = 'XYZXYZXY';

const test = base.extend<{ terminal: TerminalScreen }>({
  async terminal({ page, openApp, sshServer, startProxy }, provide) {
    const { port } = await startProxy({
      targetPort: sshServer.port,
      roundTripMs: 200,
    });
    await openApp({ hosts: [{ server: sshServer, port }] });
    const terminal = await openTerminal(page);
    await terminal.frame.locator('.echo-overlay').evaluate(overlay => {
      window.predictions = [];
      new MutationObserver(() => {
        const cells = [...overlay.querySelectorAll('.predicted')];
        window.predictions.push(cells.map(cell => cell.textContent).join(''));
      }).observe(overlay, { childList: true });
    });
    await provide(terminal);
  },
});

const readPredictions = (terminal: TerminalScreen) =>
  terminal.input.evaluate(() => window.predictions.join(' '));

test('shows a key before its echo once an earlier key was echoed', async ({
  terminal,
}) => {
  await terminal.typeText('a');
  await terminal.waitForText(/\$ a$/);
  await terminal.typeText('b');
  expect(await readPredictions(terminal)).toMatch(/^b/);
  await terminal.waitForText(/\$ ab$/);
  await expect(terminal.frame.locator('.predicted')).toHaveCount(0);
});

test('removes a guess that is never echoed', async ({ terminal }) => {
  await terminal.runCommand(`clear; read -n1 -p 'key: '; read -s`);
  await terminal.waitForText(/^key:$/);
  await terminal.typeText('a');
  await terminal.waitForText('key: a');
  await terminal.typeText('b');
  expect(await readPredictions(terminal)).toMatch(/b ?$/);
  await expect(terminal.frame.locator('.predicted')).toHaveCount(0);
  expect(await terminal.readScreen()).toBe('key: a');
});

for (const { name, command, prompt } of [
  {
    name: 'at a silent prompt',
    command: `read -sp 'pin: '`,
    prompt: /^pin:$/m,
  },
  {
    name: 'at a prompt that prints *',
    command: `stty -echo; printf 'pin: '; while read -n1 c && [ "$c" ]; do printf '*'; done`,
    prompt: /^pin:$/m,
  },
  { name: 'ahead of read -s', command: 'sleep 0.4; read -s', prompt: '' },
  {
    name: "ahead of read -s on a multiplexer's alternate screen",
    command: `printf '\\e[?1049;2004h'; sleep 0.4; read -s`,
    prompt: '',
  },
]) {
  test(`never shows a password typed ${name}`, async ({ page, terminal }) => {
    await terminal.runCommand(`${command}; echo en""ded`);
    await terminal.waitForText(prompt);
    await page.keyboard.type(`${PASSWORD}\n`, { delay: 120 });
    await terminal.waitForText('ended');
    expect(await readPredictions(terminal)).not.toMatch(/[XYZ]/);
  });
}
