import { startSshServer } from '../../../dev/servers/sshServer';
import { waitUntil } from '../../support/waitUntil';
import { DIVIDER, PROMPT, startFixture } from './terminalFixture';

describe('tabs', () => {
  test("a host's Terminal button returns to its most recently selected shell", async () => {
    const fixture = await startFixture();
    const firstTab = await fixture.openShell();
    await fixture.openShell();
    fixture.terminal.selectTab(firstTab.id);
    fixture.openTab({ command: { script: 'cat' } });

    expect(fixture.terminal.showHostTerminal(fixture.hostId)).toBe(firstTab.id);
    expect(fixture.terminal.store.getState().activeTabId).toBe(firstTab.id);
  });

  test("a host's Terminal button opens a new tab when the last one has ended", async () => {
    const fixture = await startFixture();
    const tab = await fixture.openShell();
    tab.typeText('exit\r');
    await tab.waitForState('ended');

    fixture.terminal.showHostTerminal(fixture.hostId);

    expect(fixture.listTabs().map(({ number }) => number)).toEqual([1, 2]);
  });

  test('output marks a hidden tab until it is selected', async () => {
    const fixture = await startFixture();
    const hiddenTab = await fixture.openShell();
    const visibleTab = await fixture.openShell();

    hiddenTab.typeText('echo hidden\r');
    await hiddenTab.waitForLine('hidden');

    expect(hiddenTab.getTab().hasNewOutput).toBe(true);
    expect(visibleTab.getTab().hasNewOutput).toBe(false);
    fixture.terminal.selectTab(hiddenTab.id);
    expect(hiddenTab.getTab().hasNewOutput).toBe(false);
  });

  test('a visible page receives every byte of 20 MB', async () => {
    const fixture = await startFixture();

    const tab = fixture.openTab({
      command: { script: "seq -f '%078g' 250000" },
    });

    await tab.waitForLines(lines => Number(lines.at(-1)) === 250_000);
    expect(tab.counts.receivedBytes).toBe(20_000_000);
  });

  test('the login banner appears above the first shell only', async () => {
    const server = await startSshServer();
    const fixture = await startFixture({}, async () => server);
    const bannerPath = server.writeFile('banner', 'Authorized\nuse only\n');
    await server.restart({ configLines: [`Banner ${bannerPath}`] });

    const firstTab = await fixture.openShell();
    const secondTab = await fixture.openShell();

    expect(firstTab.readLines()).toEqual(['Authorized', 'use only', PROMPT]);
    expect(secondTab.readLines()).toEqual([PROMPT]);
  });

  test('the first shell starts at the size of a page that loads after the login', async () => {
    const fixture = await startFixture();
    const { hostId, terminal, services } = fixture;
    terminal.setScreenVisible(true);
    const tabId = terminal.openTab({
      hostId,
      command: { script: 'stty size' },
    });
    await services.connections
      .acquireLease(hostId)
      .runCommand({ script: 'true' });

    const tab = fixture.attachTab(tabId, { columns: 44, rows: 30 });

    await tab.waitForLine('30 44');
  });

  test('Retry connects a tab whose login failed', async () => {
    const fixture = await startFixture();
    fixture.proxy.refuse();
    const tab = fixture.openTab();
    await tab.waitForState('failed');
    expect(tab.getTab().status).toMatchObject({
      error: { code: 'connectionRefused' },
    });
    await fixture.proxy.restore();

    fixture.terminal.retryTab(tab.id);

    await tab.waitForPrompt();
  });

  test('200 opened and closed tabs leave no channel, timer, process or record', async () => {
    const fixture = await startFixture();
    const countTimers = () =>
      process.getActiveResourcesInfo().filter(type => type === 'Timeout')
        .length;
    await fixture.openShell();
    const initialTimerCount = countTimers();

    for (let index = 0; index < 200; index++) {
      const tab = fixture.openTab({ keepRunning: index % 2 === 0 });
      // Every third tab closes while its shell is still starting.
      if (index % 3 !== 0) {
        await tab.waitForState('connected');
      }
      await fixture.terminal.closeTab(tab.id);
    }

    await waitUntil(
      async () => (await fixture.listServerProcesses()).join() === 'bash',
    );
    const { storage } = await fixture.controls.dumpStorage();
    expect(Object.keys(storage).join()).not.toContain('persistentShells');
    expect(await fixture.server.runCommand('ls -A .paguro/shells')).toBe('');
    // The proxy and xterm.js hold short timers. A leaked attach timeout would outlast this wait.
    await waitUntil(() => countTimers() <= initialTimerCount, {
      timeoutMs: 10_000,
    });
    // OpenSSH allows 10 channels, so leaked ones would have forced another connection.
    expect(fixture.proxy.getAcceptedCount()).toBe(1);
  }, 240_000);
});

describe('a dropped connection without "Keep shell running"', () => {
  test('opens a new shell under a divider and keeps the scrollback', async () => {
    const fixture = await startFixture();
    const tab = await fixture.openShell();
    tab.typeText('echo before; cat\r');
    await tab.waitForLine('before');

    await fixture.cutLink();
    await fixture.restoreLink();

    await tab.waitForPrompt();
    expect(tab.readLines().slice(1).filter(Boolean)).toEqual([
      'before',
      DIVIDER,
      PROMPT,
    ]);
  });

  test('ends a command tab and does not run the command again', async () => {
    const fixture = await startFixture();
    const tab = fixture.openTab({
      command: { script: 'echo run | tee -a runs; cat' },
    });
    await tab.waitForLine('run');
    const shellTab = await fixture.openShell();

    await fixture.cutLink();
    await fixture.restoreLink();
    await shellTab.waitForLine(DIVIDER);

    expect(tab.getTab().status).toEqual({ state: 'ended', exitCode: null });
    expect(fixture.server.readFile('runs')).toBe('run\n');
  });

  test('offers the switch only once, also after a relaunch', async () => {
    const fixture = await startFixture();
    const tab = await fixture.openShell();
    await fixture.cutLink();
    expect(tab.getTab().notice).toBe('offerKeepRunning');
    fixture.terminal.dismissNotice(tab.id);
    await fixture.restoreLink();
    await fixture.restartApp();
    const laterTab = await fixture.openShell();

    await fixture.cutLink();

    expect(laterTab.getTab().notice).toBeNull();
  });

  test('accepting the offer makes the unused new shell persistent', async () => {
    const fixture = await startFixture();
    const tab = await fixture.openShell();
    await fixture.cutLink();
    await fixture.restoreLink();
    await tab.waitForState('connected');

    await fixture.terminal.acceptKeepRunning(tab.id);

    await tab.waitForState('connected');
    expect(tab.getTab()).toMatchObject({ isPersistent: true, notice: null });
    expect(
      fixture.services.hosts.getHost(fixture.hostId)?.keepShellRunning,
    ).toBe(true);
  });

  test('accepting the offer keeps a shell that is in use, with a notice', async () => {
    const fixture = await startFixture();
    const tab = await fixture.openShell();
    await fixture.cutLink();
    await fixture.restoreLink();
    await tab.waitForState('connected');
    tab.typeText('value=kept\r');

    await fixture.terminal.acceptKeepRunning(tab.id);
    tab.typeText('echo; echo $value\r');

    await tab.waitForLine('kept');
    expect(tab.getTab().notice).toBe('shellInUse');
  });
});
