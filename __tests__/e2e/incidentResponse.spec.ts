import { spawn } from 'node:child_process';
import { acquireDatabaseServer } from '../../dev/servers/databaseServers';
import { restoreLink, test } from '../support/agentFixtures';
import { RUN_TIMEOUT } from '../support/chatScreen';
import { expect } from '../support/fixtures';
import { getLocalizedScreen } from '../support/localizedScreen';
import { getButton } from '../support/locators';

const SETUPS = [
  { device: 'phone', language: 'en' },
  { device: 'tablet', language: 'es' },
] as const;

/** Uses a whole core under `name`. `timeout` ends it even if the test's worker is killed. */
function startBusyProcess(name: string) {
  const child = spawn(
    'timeout',
    ['90', 'bash', '-c', 'exec -a "$0" yes', name],
    { stdio: 'ignore' },
  );
  return { stop: () => child.kill() };
}

for (const { device, language } of SETUPS) {
  test(`an incident is resolved over a failing link (${device}, ${language})`, async ({
    page,
    openApp,
    startAgentHost,
    stopAfterTest,
  }) => {
    test.setTimeout(600_000);
    const [host, database, app] = await Promise.all([
      startAgentHost(),
      acquireDatabaseServer('postgres').then(stopAfterTest),
      openApp({ pro: true, device, language }),
    ]);
    const { server, proxy } = host;
    const screen = getLocalizedScreen(page, language);
    const { t, tapButton, fillField, waitForText, goBack } = screen;
    server.writeFile('project/service.conf', 'pool_size = 1');

    const runStep = (title: string, runActions: () => Promise<void>) =>
      test.step(title, async () => {
        await runActions();
        await app.captureScreen(`${device} ${title}`);
      });

    await runStep('add the server', async () => {
      await tapButton('hosts.addHost');
      await fillField(
        'hosts.editor.host',
        `${server.username}@127.0.0.1:${proxy.port}`,
      );
      await fillField('common.name', 'tides');
      await fillField('hosts.editor.password', server.password);
      await tapButton('common.save');
    });

    await runStep('find the runaway service in the panel', async () => {
      const serviceName = `tides-${device}`;
      const service = stopAfterTest(startBusyProcess(serviceName));
      await screen.openTool('panel');
      await tapButton('connections.unknownKey.trust');
      await expect(page.getByText(serviceName, { exact: true })).toBeVisible(
        RUN_TIMEOUT,
      );
      service.stop();
    });

    await runStep('read the panel across a cut', async () => {
      const staleNotice = page.getByText(
        new RegExp(t('panel.stale', { time: '.+' })),
      );
      proxy.cut();
      await expect(staleNotice).toBeVisible();
      await restoreLink(app, host);
      await expect(staleNotice).toBeHidden(RUN_TIMEOUT);
    });

    await runStep('search the configuration', async () => {
      await goBack();
      await screen.openTool('search');
      await fillField('search.query', 'pool_size');
      await tapButton('common.search');
      await getButton(page, 'project/service.conf:1').tap();
      await expect(screen.editorContent).toHaveText('pool_size = 1');
    });

    await runStep('edit it during a cut', async () => {
      proxy.cut();
      await waitForText(
        new RegExp(t('connections.reconnecting', { attempt: '.', total: 3 })),
      );
      await screen.editorContent.press('End');
      await page.keyboard.type('6');
      await restoreLink(app, host);
      await tapButton('common.save');
      await expect
        .poll(() => server.readFile('project/service.conf'), RUN_TIMEOUT)
        .toBe('pool_size = 16');
    });

    await runStep('ask Claude Code for a fix', async () => {
      await goBack(2);
      await tapButton('sessions.kinds.agent');
      await screen.chooseAgent('Claude Code');
      await tapButton('chat.empty.chooseDirectory');
      await getButton(page, 'project').tap();
      await getButton(page, 'src').waitFor();
      await tapButton('files.useDirectory');
      await screen.sendInstruction('Fix src/server.js');
      proxy.resetConnections();
      await waitForText('I changed one line of');
    });

    await runStep('ask Codex while offline', async () => {
      await screen.chooseAgent('Codex');
      proxy.cut();
      await screen.sendInstruction('Create a file named incident.md');
      await waitForText(t('chat.status.sendsOnReconnect'));
      await restoreLink(app, host);
      await waitForText('I created');
    });

    await runStep('review the diff in the project of the chat', async () => {
      await goBack();
      await screen.openTool('git');
      await getButton(page, 'src/server.js').tap();
      await waitForText('Seen by the scripted model');
    });

    await runStep('commit and push', async () => {
      await goBack();
      await tapButton('git.stageAll');
      await waitForText(t('git.areas.staged', { count: 3 }));
      await fillField('git.commitMessage', 'Enlarge the pool');
      await tapButton('git.commit');
      await waitForText(t('git.clean'));
      await tapButton('git.push');
      await waitForText(
        t('git.divergence', { ahead: 0, behind: 0, upstream: 'origin/main' }),
      );
      expect(
        await server.runCommand(
          'git -C ../origin.git show --format=%s --name-only main',
        ),
      ).toBe('Enlarge the pool\n\nincident.md\nservice.conf\nsrc/server.js\n');
    });

    await runStep('query the database through SSH', async () => {
      await goBack();
      await screen.openTool('databases');
      await tapButton('databases.add');
      proxy.resetConnections();
      await screen.fillDatabaseForm(database.options);
      await tapButton('common.save');
      await getButton(page, database.options.database).tap();
      await fillField('databases.query', "SELECT 'vigo' AS harbour, 6 * 7");
      await tapButton('databases.run');
      await expect(getButton(page, 'vigo 42')).toBeVisible(RUN_TIMEOUT);
    });

    await runStep('return to the open file', async () => {
      if (device === 'phone') {
        await goBack(2);
        await screen.selectTab('sessions.title');
      }
      await tapButton('sessions.name', { kind: 'Editor', host: 'tides' });
      await expect(screen.editorContent).toHaveText('pool_size = 16');
    });
  });
}
