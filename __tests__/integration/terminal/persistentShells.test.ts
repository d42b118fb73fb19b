import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { startDropbearServer } from '../../../dev/servers/dropbearServer';
import { startSshServer } from '../../../dev/servers/sshServer';
import { waitUntil } from '../../support/waitUntil';
import { DIVIDER, listNumbers, PROMPT, startFixture } from './terminalFixture';

const PERSISTENT = { keepShellRunning: true };

describe.each([
  ['OpenSSH', () => startSshServer()],
  ['Dropbear', () => startDropbearServer()],
])('on %s', (_name, startServer) => {
  test('50 random link cuts lose and repeat no line', async () => {
    const fixture = await startFixture(PERSISTENT, startServer);
    const tab = await fixture.openShell();
    const cuts = fc.sample(
      fc.record({
        // Covers the login, the attachment, the capture and live output.
        byteCount: fc.noBias(fc.integer({ min: 1, max: 6000 })),
        waitsForRestore: fc.boolean(),
      }),
      { seed: 50, numRuns: 50 },
    );
    const readLastNumber = () => Number(tab.readLines().at(-1)) || 0;
    tab.typeText(
      'until [ -e stop ]; do echo $((++i)); sleep 0.02; done; echo $i > line_count\r',
    );
    await tab.waitForLine('1');

    for (const { byteCount, waitsForRestore } of cuts) {
      await fixture.proxy.cutAfterBytes(
        waitsForRestore ? byteCount % 3000 : byteCount,
        'download',
      );
      await fixture.cutLink();
      const lastNumber = readLastNumber();
      await fixture.proxy.restore();
      fixture.controls.setNetworkConnected(true);
      if (waitsForRestore) {
        await tab.waitForLines(() => readLastNumber() > lastNumber + 15);
        expect(tab.readLines().slice(1)).toEqual(
          listNumbers(1, readLastNumber()),
        );
      }
    }
    fixture.server.writeFile('stop', '');

    await tab.waitForPrompt();
    const count = Number(fixture.server.readFile('line_count'));
    expect(tab.readLines().slice(1, -1)).toEqual(listNumbers(1, count));
  }, 180_000);

  test('a killed app returns to vim, and then to the shell beneath it', async () => {
    const fixture = await startFixture(PERSISTENT, startServer);
    const tab = await fixture.openShell();
    tab.typeText('seq 50; vim -u NONE -N notes\r');
    await tab.waitForLine('~');
    tab.typeText('ibefore');
    await tab.waitForLine('before');

    await fixture.restartApp();
    expect(fixture.listTabs()).toMatchObject([
      { status: { state: 'detached' } },
    ]);
    const resumedTab = fixture.attachTab(
      fixture.terminal.showHostTerminal(fixture.hostId),
      { columns: 50, rows: 18 },
    );
    await resumedTab.waitForLine('before');
    expect(resumedTab.terminal.modes.applicationCursorKeysMode).toBe(true);
    resumedTab.typeText(' after\x1b:wq\r');

    await resumedTab.waitForPrompt();
    expect(fixture.server.readFile('notes')).toBe('before after\n');
    expect(resumedTab.readLines().slice(1)).toEqual([
      ...listNumbers(1, 50),
      PROMPT,
    ]);
  });
});

test('a job keeps running while the server still holds a dead connection', async () => {
  const fixture = await startFixture(PERSISTENT);
  const tab = await fixture.openShell();
  tab.typeText(
    "echo waiting; until [ -e start ]; do sleep 0.1; done; seq -f '%070g' 150000; touch finished\r",
  );
  await tab.waitForLine('waiting');

  fixture.proxy.blackhole();
  fixture.server.writeFile('start', '');

  await fixture.waitForFile('finished');
  await fixture.restartApp();
  await fixture.proxy.restore();
  const resumedTab = fixture.attachTab(fixture.listTabs()[0].id);
  await resumedTab.waitForLines(lines => Number(lines.at(-2)) === 150_000);
  await fixture.terminal.closeTab(resumedTab.id);
  await fixture.waitForNoServerProcesses();
});

test('a command runs exactly once when the link is cut as it starts', async () => {
  const fixture = await startFixture(PERSISTENT);
  await fixture.openShell();
  const names = listNumbers(1, 12);

  for (const name of names) {
    const linkCut = fixture.proxy.cutAfterBytes(Number(name) * 70, 'download');
    const tab = fixture.openTab({
      command: { script: 'echo "$1" >> runs; seq 200; cat', args: [name] },
    });
    await linkCut;
    await fixture.cutLink();
    await fixture.restoreLink();
    await tab.waitForLine('200');
    await fixture.terminal.closeTab(tab.id);
  }

  expect(fixture.server.readFile('runs')).toBe(`${names.join('\n')}\n`);
});

test('a reconnection on which tmux cannot run leaves the shell for Retry', async () => {
  const fixture = await startFixture(PERSISTENT);
  const tab = await fixture.openShell();
  tab.typeText('value=kept; echo ready\r');
  await tab.waitForLine('ready');
  fixture.server.writeFile('.bashrc', 'exit 1');
  await fixture.cutLink();
  await fixture.restoreLink();
  await tab.waitForState('failed');
  fixture.server.writeFile('.bashrc', '');

  fixture.terminal.retryTab(tab.id);
  await tab.waitForState('connected');
  tab.typeText('echo $value\r');

  await tab.waitForLine('kept');
});

test('a half-typed command line continues at its cursor', async () => {
  const fixture = await startFixture(PERSISTENT);
  const tab = await fixture.openShell();
  tab.typeText('echo ac\x1b[D');
  await tab.waitForLine(`${PROMPT} echo ac`);

  await fixture.restartApp();
  const resumedTab = fixture.attachTab(fixture.listTabs()[0].id);
  await resumedTab.waitForLine(`${PROMPT} echo ac`);
  resumedTab.typeText('b');

  await resumedTab.waitForLine(`${PROMPT} echo abc`);
});

test('colors, wide characters, line drawing and wrapped lines are restored', async () => {
  const fixture = await startFixture(PERSISTENT);
  const tab = fixture.openTab({
    command: {
      script: String.raw`printf '\033[38;2;1;2;3m日本👻\033[m\n\033(0lqk\033(B\n%0400d\n%%end 1 1 1\n'; cat`,
    },
  });
  await tab.waitForLine('%end 1 1 1');

  await fixture.restartApp();
  const resumedTab = fixture.attachTab(fixture.listTabs()[0].id);

  await resumedTab.waitForLine('%end 1 1 1');
  expect(resumedTab.readLines()).toEqual([
    '日本👻',
    '┌─┐',
    '0'.repeat(400),
    '%end 1 1 1',
  ]);
  const firstCell = resumedTab.terminal.buffer.active.getLine(0)?.getCell(0);
  expect(firstCell?.getFgColor()).toBe(0x010203);
});

test('a tab closed while offline ends its shell at the next connection, also after a relaunch', async () => {
  const fixture = await startFixture(PERSISTENT);
  const tab = await fixture.openShell();
  await fixture.cutLink();
  void fixture.terminal.closeTab(tab.id);
  expect(await fixture.listServerProcesses()).toContain('bash');

  await fixture.restartApp();
  expect(fixture.listTabs()).toEqual([]);
  await fixture.proxy.restore();
  fixture.services.connections.acquireLease(fixture.hostId);

  await fixture.waitForNoServerProcesses();
});

test('a command that exits while offline shows its result and does not run again', async () => {
  const fixture = await startFixture();
  const tab = fixture.openTab({
    keepRunning: true,
    command: {
      script:
        'echo started; until [ -e stop ]; do sleep 0.1; done; echo result; exit 5',
    },
  });
  await tab.waitForLine('started');
  await fixture.cutLink();
  fixture.server.writeFile('stop', '');
  await waitUntil(
    async () =>
      (await fixture.server.runCommand(
        "tmux -S .paguro/shells/* display -p '#{pane_dead}'",
      )) === '1\n',
  );

  await fixture.restoreLink();

  await tab.waitForLine('result');
  expect(tab.getTab().status).toEqual({ state: 'ended', exitCode: 5 });
  expect(tab.readLines()).toEqual(['started', 'result']);
});

describe('when the server has lost the shell', () => {
  const KILL_TMUX = 'tmux -S .paguro/shells/* kill-server';

  test('a new shell opens under a divider, and later reconnections keep the text above it', async () => {
    const fixture = await startFixture(PERSISTENT);
    const tab = await fixture.openShell();
    tab.typeText('echo old; cat\r');
    await tab.waitForLine('old');
    await fixture.cutLink();
    await fixture.server.runCommand(KILL_TMUX);
    await fixture.waitForNoServerProcesses();

    await fixture.restoreLink();
    await tab.waitForPrompt();
    expect(tab.getTab().notice).toBe('shellLost');
    await fixture.cutLink();
    await fixture.restoreLink();
    await tab.waitForState('connected');
    tab.typeText('new');

    await tab.waitForLine(`${PROMPT} new`);
    expect(tab.readLines().slice(1).filter(Boolean)).toEqual([
      'old',
      DIVIDER,
      `${PROMPT} new`,
    ]);
  });

  test('a command does not run again', async () => {
    const fixture = await startFixture(PERSISTENT);
    const tab = fixture.openTab({
      command: { script: 'echo run | tee -a runs; cat' },
    });
    await tab.waitForLine('run');
    await fixture.cutLink();
    await fixture.server.runCommand(KILL_TMUX);
    await fixture.waitForNoServerProcesses();

    await fixture.restoreLink();

    await tab.waitForState('ended');
    expect(fixture.server.readFile('runs')).toBe('run\n');
  });
});

test("the user's own tmux runs inside the shell, on its own server", async () => {
  const tab = await (await startFixture(PERSISTENT)).openShell();

  tab.typeText('tmux new -d -s own; echo "sessions: $(tmux ls -F \'#S\')"\r');

  await tab.waitForLine('sessions: own');
});

test('the sockets are in a private directory, and the shell keeps its umask', async () => {
  const fixture = await startFixture(PERSISTENT);
  const [plainTab, persistentTab] = [false, true].map(keepRunning =>
    fixture.openTab({
      keepRunning,
      command: { script: 'umask; echo done; cat' },
    }),
  );
  await plainTab.waitForLine('done');
  await persistentTab.waitForLine('done');

  expect(persistentTab.readLines()).toEqual(plainTab.readLines());
  expect(
    await fixture.server.runCommand('stat -c %a .paguro .paguro/shells'),
  ).toBe('700\n700\n');
});

test('deleting a connected host ends its shells', async () => {
  const fixture = await startFixture(PERSISTENT);
  await fixture.openShell();

  await fixture.services.hosts.deleteHost(fixture.hostId);

  await fixture.waitForNoServerProcesses();
  expect(fixture.listTabs()).toEqual([]);
});

test('no shell starts if its record cannot be saved, and Retry starts a resumable one', async () => {
  const fixture = await startFixture();
  await fixture.openTab({ command: { script: 'true' } }).waitForState('ended');
  fixture.controls.setWritesFailing('storage', true);

  const tab = fixture.openTab({ keepRunning: true });
  await tab.waitForState('failed');
  expect(tab.getTab().status).toMatchObject({
    error: { code: 'storageWriteFailed' },
  });
  expect(await fixture.listServerProcesses()).toEqual([]);

  fixture.controls.setWritesFailing('storage', false);
  fixture.terminal.retryTab(tab.id);
  await tab.waitForPrompt();
  await fixture.restartApp();
  expect(fixture.listTabs()).toHaveLength(1);
});

describe('without a usable tmux', () => {
  test.each([
    ['tmuxTooOld', 'echo tmux 2.7'],
    ['tmuxTooOld', 'echo tmux 3.1c'],
    ['tmuxFailed', 'echo tmux 3.10; exit 1'],
  ])(
    'a plain shell opens with the notice %s for "%s"',
    async (notice, script) => {
      const fixture = await startFixture(PERSISTENT, () =>
        startSshServer({ pathDirectories: ['bin'] }),
      );
      fixture.server.writeFile('bin/tmux', `#!/bin/sh\n${script}`, 0o755);

      const tab = await fixture.openShell();

      expect(tab.getTab()).toMatchObject({ notice, isPersistent: false });
    },
  );

  test('a plain shell opens with the notice tmuxMissing', async () => {
    const fixture = await startFixture(PERSISTENT, () =>
      startSshServer({ shell: 'zsh' }),
    );
    fixture.server.writeFile('.zshenv', 'PATH=/nonexistent');

    const tab = await fixture.openShell();

    expect(tab.getTab()).toMatchObject({
      notice: 'tmuxMissing',
      isPersistent: false,
    });
  });
});

describe('a hidden tab, after a reconnect', () => {
  /** Longer than the error of tmux's activity time, which is in whole seconds. */
  const QUIET_INTERVAL_MS = 3000;
  let fixture;
  let tab;

  beforeEach(async () => {
    fixture = await startFixture(PERSISTENT);
    tab = await fixture.openShell();
    tab.typeText(
      'until [ -e ~/go ]; do sleep 0.1; done; echo; echo woke; touch ~/printed\r',
    );
    await tab.waitForLines(lines => lines.join('').endsWith('~/printed'));
    await sleep(QUIET_INTERVAL_MS);
    fixture.terminal.setScreenVisible(false);
    await fixture.cutLink();
  });

  test('is not marked if its shell printed nothing', async () => {
    await fixture.restoreLink();
    await tab.waitForState('connected');
    expect(tab.getTab().hasNewOutput).toBe(false);
  });

  test('is marked if its shell printed during the gap', async () => {
    fixture.server.writeFile('go', '');
    await fixture.waitForFile('printed');
    await fixture.restoreLink();
    await tab.waitForLine('woke');
    expect(tab.getTab().hasNewOutput).toBe(true);
  });
});
