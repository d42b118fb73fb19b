import { startEmulators } from '../../dev/firebase/startEmulators';
import { acquireDatabaseServer } from '../../dev/servers/databaseServers';
import { findFreePort } from '../../dev/servers/support/ports';
import { startAudit } from '../support/accessibilityAudit';
import { test } from '../support/agentFixtures';
import { RUN_TIMEOUT } from '../support/chatScreen';
import { expect } from '../support/fixtures';
import { getButton, getRadio } from '../support/locators';
import {
  ACCOUNT_PASSWORD,
  generateEmail,
  PASSPHRASE,
} from '../support/syncAccount';
import { getTerminalScreen } from '../support/terminalScreen';

test.describe.configure({ timeout: 600_000 });

test('hosts and groups', async ({ page, openApp }) => {
  const screen = await startAudit(openApp);
  const { tapButton, fillField, auditState, auditAndDismissSheet } = screen;
  await auditState('no hosts', 'hosts.emptyTitle');
  await tapButton('hosts.addHost');
  await getRadio(page, screen.t('hosts.editor.key')).tap();
  await tapButton('common.save');
  await auditState('host editor errors', 'errors.hostnameRequired');
  await tapButton('hosts.editor.sshKey');
  await auditAndDismissSheet('key picker');
  await screen.goBack();
  await auditAndDismissSheet('discard confirmation');
  await getRadio(page, screen.t('hosts.editor.password')).tap();
  await fillField(
    'hosts.editor.host',
    'deploy@a-long-name.eu-west-1.compute.invalid',
  );
  await tapButton('common.save');
  await tapButton('hosts.pin');
  await auditState('hosts', 'hosts.pinned');
  await tapButton('common.more');
  await auditAndDismissSheet('host menu');
  await tapButton('hosts.groups.title');
  await auditState('no groups', 'hosts.groups.emptyTitle');
  await tapButton('hosts.groups.new');
  await fillField('hosts.groups.name', 'Clients in northern Europe');
  await auditState('text prompt');
  await tapButton('common.create');
  await auditState('groups', 'hosts.groups.hint');
  await screen.goBack();
  await screen.selectTab('sessions.title');
  await auditState('no sessions', 'sessions.emptyTitle');
});

test('settings, keys, paywall and lock', async ({ page, openApp }) => {
  const screen = await startAudit(openApp);
  const { t, tapButton, goBack, auditState, auditAndDismissSheet } = screen;
  await screen.selectTab('settings.title');
  await auditState('settings', 'settings.appearance');
  await tapButton('settings.accent');
  await auditAndDismissSheet('accent picker');
  await tapButton('settings.sshKeys');
  await auditState('no keys', 'keys.emptyTitle');
  await tapButton('keys.generate');
  await tapButton('keys.generateConfirm');
  await screen.waitForText(t('keys.publicKeyHint'));
  await auditAndDismissSheet('key details');
  await auditState('keys', 'keys.listTitle');
  await tapButton('keys.import');
  await auditState('key import', 'keys.privateKeyHint');
  await goBack(2);
  await tapButton('settings.apiKeys');
  await auditState('API keys', 'chat.apiKeys.privacy');
  await goBack();
  await tapButton('settings.subscription');
  await auditState('paywall', 'plan.names.proYearly');
  await goBack();

  const lockSwitch = page.getByRole('switch', {
    name: t('lock.setting.label'),
  });
  await lockSwitch.tap();
  await tapButton('lock.setting.confirm');
  await getButton(page, 'Authenticate').tap();
  await expect(lockSwitch).toBeChecked();
  await screen.app.restart();
  await getButton(page, 'Cancel').tap();
  await auditState('lock', 'lock.title');
});

test('sync', async ({ openApp, stopAfterTest }) => {
  const { ports } = stopAfterTest(await startEmulators());
  const screen = await startAudit(openApp, {
    pro: true,
    config: { emulatorPorts: ports },
  });
  await screen.selectTab('settings.title');
  await screen.tapButton('sync.account');
  await screen.auditState('sync account', 'sync.explanation');
  await screen.fillField('sync.email', generateEmail());
  await screen.fillField('sync.password', ACCOUNT_PASSWORD);
  await screen.tapButton('sync.createAccount');
  await screen.auditState('sync passphrase', 'sync.confirmPassphrase');
  await screen.fillField('sync.passphrase', PASSPHRASE);
  await screen.fillField('sync.confirmPassphrase', PASSPHRASE);
  await screen.tapButton('sync.passphraseModes.create.submit');
  await screen.auditState('synced', 'sync.phases.synced');
});

test('login prompts and terminal', async ({ page, openApp, sshServer }) => {
  const screen = await startAudit(openApp, {
    hosts: [{ server: sshServer, trusted: false, password: undefined }],
  });
  const { tapButton, auditState } = screen;
  await tapButton('sessions.kinds.terminal');
  await auditState('unknown host key', 'connections.unknownKey.title');
  await tapButton('connections.unknownKey.trust');
  await screen.fillField('connections.password.label', sshServer.password);
  await auditState('password prompt');
  await tapButton('connections.connect');
  await getTerminalScreen(page).waitForPrompt();
  await auditState('terminal');
  await tapButton('terminal.compose.open');
  await auditState('terminal compose box');
  await tapButton('terminal.menu.open');
  await screen.tapOption('terminal.find.open');
  await screen.fillField('terminal.find.field', 'no such text');
  await auditState('terminal find', 'terminal.find.none');
  await screen.goBack();
  await screen.selectTab('sessions.title');
  await auditState('sessions', 'sessions.headings.terminal');
  await tapButton('sessions.name', { kind: 'Terminal', host: 'Practice' });
  await sshServer.restart({ replaceHostKeys: true });
  await screen.app.controls.setNetworkConnected(true);
  await auditState('changed host key', 'connections.changedKey.warning');
  await tapButton('common.cancel');
  await auditState('failed terminal', 'common.retry');
});

test('loading and error states', async ({ openApp, sshServer, startProxy }) => {
  const proxy = await startProxy({ targetPort: sshServer.port });
  const screen = await startAudit(openApp, {
    hosts: [{ server: sshServer, port: proxy.port }],
    pro: true,
  });
  proxy.blackhole();
  await screen.tapButton('sessions.kinds.files');
  await screen.auditState('connecting', 'connections.connecting');
  proxy.refuse();
  proxy.resetConnections();
  await screen.auditState('unreachable files', 'common.retry');
  for (const kind of ['terminal', 'agent']) {
    await screen.goBack();
    await screen.tapButton(`sessions.kinds.${kind}`);
    await screen.auditState(`unreachable ${kind}`, 'common.retry');
  }
  await screen.goBack();
  await screen.openTool('git');
  await screen.auditState('unreachable Git', 'common.retry');
});

test('files and editor', async ({ page, openApp, sshServer }) => {
  sshServer.writeFile('project/image.png', '\0');
  const screen = await startAudit(openApp, {
    hosts: [{ server: sshServer, defaultPath: '~/project' }],
  });
  const { tapButton, goBack, auditState, auditAndDismissSheet } = screen;
  await tapButton('sessions.kinds.files');
  await screen.waitForText('package.json');
  await auditState('files');
  await tapButton('files.actionsFor', { name: 'package.json' });
  await auditAndDismissSheet('file menu');
  await getButton(page, 'image.png').tap();
  await auditState('binary file', 'editor.openFailed');
  await goBack();
  await getButton(page, 'package.json').tap();
  await expect(screen.editorContent).toContainText('tide-tables');
  await screen.editorContent.press('Enter');
  await auditState('editor');
  await tapButton('editor.snippets.title');
  await screen.tapOption('editor.snippets.add');
  await screen.fillField('common.name', 'Strict mode');
  await screen.fillField('editor.snippets.body', 'set -euo pipefail');
  await auditState('snippet editor');
  await tapButton('common.save');
  await tapButton('editor.snippets.title');
  await screen.tapOption('editor.snippets.manage');
  await auditState('snippets');
  await goBack();
  await tapButton('editor.find.open');
  await screen.fillField('editor.find.search', 'node');
  await auditState('find and replace');
  sshServer.writeFile('project/package.json', '{}\n');
  await tapButton('common.save');
  await auditState('save conflict', 'editor.conflict.message');
  await screen.tapOption('editor.conflict.compare');
  await auditState('compare', 'editor.conflict.legend');
});

test('panel, search and Git', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  await sshServer.runCommand(
    'cd project; echo Tides > README.md; touch new.txt; git add new.txt',
  );
  const proxy = await startProxy({ targetPort: sshServer.port });
  const screen = await startAudit(openApp, {
    hosts: [{ server: sshServer, port: proxy.port }],
    pro: true,
  });
  const { tapButton, fillField, goBack, openTool, auditState } = screen;
  await openTool('git');
  await auditState('no repository', 'git.notRepositoryTitle');
  await tapButton('git.chooseDirectory');
  await getButton(page, 'project').tap();
  await getButton(page, 'src').waitFor();
  await auditState('directory picker');
  await tapButton('files.useDirectory');
  await auditState('Git', 'git.stageAll');
  await getButton(page, 'README.md').tap();
  await screen.waitForText('Tide tables');
  await auditState('Git diff');
  await goBack(2);
  await openTool('search');
  await auditState('search', 'search.idleTitle');
  await fillField('search.query', 'harbour');
  await tapButton('common.search');
  await getButton(page, 'src/server.js:5').waitFor();
  await auditState('search matches');
  await goBack();
  await openTool('panel');
  await auditState('panel', 'panel.uptime');
  proxy.cut();
  await auditState('offline panel', 'common.retry');
});

test('tunnels and databases', async ({
  page,
  openApp,
  sshServer,
  stopAfterTest,
}) => {
  const { options } = stopAfterTest(await acquireDatabaseServer('postgres'));
  const screen = await startAudit(openApp, {
    hosts: [{ server: sshServer }],
    pro: true,
  });
  const { tapButton, fillField, auditState } = screen;
  await screen.openTool('tunnels');
  await auditState('no tunnels', 'tunnels.emptyTitle');
  await tapButton('tunnels.add');
  await auditState('tunnel editor', 'tunnels.localPortHint');
  await fillField('tunnels.localPort', await findFreePort());
  await fillField('tunnels.remotePort', sshServer.port);
  await tapButton('common.save');
  await page.getByRole('switch').tap();
  await screen.findButton('tunnels.openInBrowser').waitFor();
  await auditState('tunnels');
  await tapButton('tunnels.openInBrowser');
  await screen.findButton('common.browser.openExternally').waitFor();
  await auditState('browser');
  await screen.goBack(2);

  await screen.openTool('databases');
  await tapButton('databases.add');
  await screen.fillDatabaseForm(options);
  await auditState('database editor');
  await tapButton('common.save');
  await getButton(page, options.database).waitFor();
  await auditState('databases');
  await getButton(page, options.database).tap();
  await fillField('databases.query', 'SELECT no_such_column');
  await tapButton('databases.run');
  await screen.waitForText(/^ERROR/);
  await auditState('query error');
  await fillField(
    'databases.query',
    'SELECT generate_series(1, 600) AS n, NULL AS note',
  );
  await tapButton('databases.run');
  await auditState('query rows', 'databases.truncated', { count: 500 });
  await getButton(page, '1 NULL').tap();
  await screen.auditAndDismissSheet('query row');
});

test('agent setup, chat and history', async ({
  page,
  openApp,
  startAgentHost,
}) => {
  const host = await startAgentHost({ installed: ['agentA'] });
  const screen = await startAudit(openApp, { hosts: [host.fields], pro: true });
  const { tapButton, sendInstruction, auditState } = screen;
  const agent = { name: 'Claude Code' } as const;
  await tapButton('sessions.kinds.agent');
  await screen.chooseAgent('Codex');
  await auditState('agent setup', 'chat.setup.installCommand');
  await tapButton('chat.chooseAgent');
  await screen.auditAndDismissSheet('agent selector');
  await screen.chooseAgent(agent.name);
  await auditState('empty chat', 'chat.empty.title', agent);
  await sendInstruction('Fix src/server.js');
  await screen.waitForText('I changed one line of');
  await page
    .getByRole('button', { name: `${screen.t('chat.actions.edit')} server.js` })
    .tap(RUN_TIMEOUT);
  await auditState('chat steps', 'chat.outcomes.completed');
  await sendInstruction('Run `node -e 0`');
  await auditState('chat approval', 'chat.request.approval', agent);
  await tapButton('chat.request.deny');
  await screen.waitForText('failed or was refused');
  await sendInstruction('Ask me a question');
  await auditState('chat question', 'chat.request.question', agent);
  await tapButton('chat.request.skip');
  await screen.waitForText('I got no answer');
  await sendInstruction('Exceed the quota');
  await screen.waitForText('used up your quota');
  await auditState('chat error');
  await tapButton('chat.history.title');
  await auditState('chat history');
});
