import { startDropbearServer } from '../../../dev/servers/dropbearServer';
import { startSshServer } from '../../../dev/servers/sshServer';
import { waitUntil } from '../../support/waitUntil';
import { DIVIDER, listNumbers, PROMPT, startFixture } from './terminalFixture';

describe.each([
  ['a plain shell', false],
  ['a persistent shell', true],
])('%s', (_name, keepShellRunning) => {
  test.each([
    ['bash on OpenSSH', () => startSshServer()],
    ['zsh on OpenSSH', () => startSshServer({ shell: 'zsh' })],
    ['fish on OpenSSH', () => startSshServer({ shell: 'fish' })],
    ['tcsh on OpenSSH', () => startSshServer({ shell: 'tcsh' })],
    ['bash on Dropbear', () => startDropbearServer()],
  ])('runs a command in %s', async (_server, startServer) => {
    const fixture = await startFixture({ keepShellRunning }, startServer);
    const tab = await fixture.openShell();

    tab.typeText('echo "año 日本 $TERM"\r');

    await tab.waitForLine('año 日本 xterm-256color');
    expect(tab.getTab()).toMatchObject({
      isPersistent: keepShellRunning,
      notice: null,
    });
  });

  test('starts when an rc file prints text', async () => {
    const fixture = await startFixture({ keepShellRunning }, () =>
      startSshServer({ shell: 'fish' }),
    );
    fixture.server.writeFile('.config/fish/config.fish', 'echo "%begin 1 1 0"');

    const tab = await fixture.openShell();

    expect(tab.readLines()).toEqual(['%begin 1 1 0', PROMPT]);
  });

  test.each(['~/project', "it's $(x) #{pid};"])(
    'starts in the default directory %s',
    async defaultPath => {
      const fixture = await startFixture({ keepShellRunning, defaultPath });
      const directory = fixture.server.resolvePath(
        defaultPath.replace('~/', ''),
      );
      fixture.server.writeFile(`${directory}/file`, '');
      const tab = await fixture.openShell();

      tab.typeText('pwd\r');

      await tab.waitForLine(directory);
    },
  );

  test('names a missing default directory and starts at home', async () => {
    const fixture = await startFixture({
      keepShellRunning,
      defaultPath: '/missing',
    });
    const tab = await fixture.openShell();

    tab.typeText('pwd\r');

    await tab.waitForLine(fixture.server.homeDirectory);
    expect(tab.readLines()[0]).toContain('/missing');
  });

  test('follows the size of the page', async () => {
    const tab = await (await startFixture({ keepShellRunning })).openShell();

    tab.setSize({ columns: 47, rows: 13 });
    tab.typeText('while sleep 0.1; do stty size; done\r');

    await tab.waitForLine('13 47');
  });

  test('Ctrl-C interrupts a flood', async () => {
    const tab = await (await startFixture({ keepShellRunning })).openShell();
    tab.typeText('yes\r');
    await waitUntil(() => tab.counts.receivedBytes > 200_000);

    tab.typeText('\x03');

    await tab.waitForPrompt();
  });

  test('2,500 pasted lines arrive unchanged', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    const lines = listNumbers(1, 2500).map(
      number => `-${number} ~ "$HOME" #{pid} 'año' \\n ; 👻 %`,
    );
    tab.typeText('echo ready; cat > pasted; touch finished\r');
    // The page has then seen the shell turn bracketed paste off.
    await tab.waitForLine('ready');

    tab.pasteText(`${lines.join('\r')}\r`);
    tab.typeText('\x04');

    await fixture.waitForFile('finished');
    expect(fixture.server.readFile('pasted')).toBe(`${lines.join('\n')}\n`);
  });

  test('a paste is bracketed if the program has requested it', async () => {
    const tab = await (await startFixture({ keepShellRunning })).openShell();
    tab.typeText("printf '\\033[?2004hready\\n'; cat\r");
    await tab.waitForLine('ready');

    tab.pasteText('text');

    await tab.waitForLine('^[[200~text^[[201~');
  });

  test('after exit, the tab stays ended when the phone is locked and unlocked', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    tab.typeText('exit 3\r');
    await tab.waitForState('ended');

    fixture.controls.setLifecycleState('background');
    fixture.controls.setLifecycleState('active');
    fixture.controls.setNetworkConnected(true);

    await fixture.waitForNoServerProcesses();
    expect(tab.getTab().status).toEqual({ state: 'ended', exitCode: 3 });
  });

  test('an ended tab restarts under a divider', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    tab.typeText('exit\r');
    await tab.waitForState('ended');

    fixture.terminal.restartTab(tab.id);

    await tab.waitForPrompt();
    expect(tab.readLines().filter(Boolean)).toEqual([
      `${PROMPT} exit`,
      'logout',
      DIVIDER,
      PROMPT,
    ]);
  });

  test('a command tab keeps its last output and its exit code', async () => {
    const fixture = await startFixture({ keepShellRunning });

    const tab = fixture.openTab({
      command: { script: 'seq 5000; echo "$1"; exit 7', args: ['last;'] },
    });

    await tab.waitForState('ended');
    await tab.waitForLine('last;');
    expect(tab.getTab().status).toEqual({ state: 'ended', exitCode: 7 });
    expect(tab.readLines()).toEqual([...listNumbers(1, 5000), 'last;']);
  });

  test('subscribers receive a 500-character URL without line breaks', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const url = 'https://example.com/'.padEnd(500, 'x');
    let output = '';

    const tab = fixture.openTab({
      command: { script: 'echo "$1"', args: [url] },
    });
    fixture.terminal.subscribeToOutput(tab.id, text => (output += text));

    await tab.waitForState('ended');
    expect(output).toContain(url);
  });

  test('a late subscriber receives earlier output', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    let output = '';

    fixture.terminal.subscribeToOutput(tab.id, text => (output += text));

    expect(output).toContain(PROMPT);
  });

  test('a suspended page does not stall the job, and shows its end afterwards', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    const resumePage = tab.suspendPage();

    tab.typeText("seq -f '%070g' 150000; touch finished\r");
    await fixture.waitForFile('finished');
    resumePage();

    await tab.waitForLines(lines => Number(lines.at(-2)) === 150_000);
    const lastLines = tab.readLines().slice(-9001, -1);
    expect(lastLines.map(Number).map(String)).toEqual(
      listNumbers(141_001, 150_000),
    );
  });

  test('a replaced page shows the same text and answers no old query', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    tab.typeText("seq 100; read -sd R -p $'\\e[6n'; echo answered\r");
    await tab.waitForLine('answered');
    await tab.waitForPrompt();
    tab.detach();

    const newPage = fixture.attachTab(tab.id);

    await newPage.waitForPrompt();
    expect(newPage.readLines()).toEqual(tab.readLines());
    expect(newPage.counts.queryReplies).toBe(0);
  });

  test('keys typed while disconnected never reach a shell', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    await fixture.cutLink();

    tab.typeText('echo offline-keys\r');
    tab.pasteText('echo offline-paste');
    await fixture.restoreLink();
    await tab.waitForState('connected');
    tab.typeText('echo online\r');

    await tab.waitForLine('online');
    expect(tab.readLines().join('\n')).not.toContain('offline');
  });

  test('closing the tab ends the shell and its background job', async () => {
    const fixture = await startFixture({ keepShellRunning });
    const tab = await fixture.openShell();
    tab.typeText('sleep 1000 &\r');
    await waitUntil(async () =>
      (await fixture.listServerProcesses()).includes('sleep'),
    );

    await fixture.terminal.closeTab(tab.id);

    await fixture.waitForNoServerProcesses();
    expect(fixture.listTabs()).toEqual([]);
  });
});
