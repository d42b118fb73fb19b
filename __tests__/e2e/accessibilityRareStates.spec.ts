import { startFtpServer } from '../../dev/servers/ftpServer';
import { startAudit } from '../support/accessibilityAudit';
import { test } from '../support/agentFixtures';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';
import { getTerminalScreen } from '../support/terminalScreen';

test.describe.configure({ timeout: 300_000 });

test('one-time code and paste confirmation', async ({
  page,
  openApp,
  startServer,
}) => {
  const server = await startServer({
    authentication: 'passwordAndCode',
    shell: 'dash',
  });
  const screen = await startAudit(openApp, { hosts: [{ server }] });
  await screen.tapButton('sessions.kinds.terminal');
  await screen.auditState('one-time code', 'connections.challenge.title');
  await page.getByRole('textbox').fill(server.issueOneTimeCode());
  await screen.tapButton('connections.challenge.submit');
  await getTerminalScreen(page).waitForPrompt();
  await page.evaluate(() => navigator.clipboard.writeText('cd project\nls\n'));
  await screen.tapButton('terminal.paste.action');
  await screen.auditState('paste confirmation', 'terminal.paste.message');
});

test('a key that is not on this device', async ({ openApp, sshServer }) => {
  const screen = await startAudit(openApp, {
    hosts: [
      {
        server: sshServer,
        authMethod: 'key',
        keyId: 'missing',
        privateKey: undefined,
      },
    ],
  });
  await screen.selectTab('settings.title');
  await screen.tapButton('settings.sshKeys');
  await screen.tapButton('keys.generate');
  await screen.tapButton('keys.generateConfirm');
  await screen.waitForText(screen.t('keys.publicKeyHint'));
  await screen.app.restart();
  await screen.tapButton('sessions.kinds.terminal');
  await screen.auditState('missing key', 'connections.missingKey.message');
});

test('an FTP host', async ({ openApp, stopAfterTest }) => {
  const server = stopAfterTest(await startFtpServer());
  const screen = await startAudit(openApp, {
    hosts: [{ server, protocol: 'ftp' }],
  });
  await screen.tapButton('sessions.kinds.files');
  await screen.waitForText('project');
  await screen.auditState('FTP files');
});

test('an upload in progress', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  const { port } = await startProxy({
    targetPort: sshServer.port,
    bytesPerSecond: 50_000,
  });
  const screen = await startAudit(openApp, {
    hosts: [{ server: sshServer, port }],
  });
  const name = 'backup.tar';
  await screen.tapButton('sessions.kinds.files');
  await screen.waitForText('project');
  const fileChooser = page.waitForEvent('filechooser');
  await screen.tapButton('files.add');
  await screen.tapOption('files.upload');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/x-tar',
    buffer: Buffer.alloc(10_000_000),
  });
  await screen.findButton('files.transfer.cancel', { name }).waitFor();
  await screen.auditState('upload');
});

test('an interrupted save', async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  const text = 'line of text\n'.repeat(20_000);
  sshServer.writeFile('notes.txt', text);
  // A hard link makes the save write in place.
  await sshServer.runCommand('ln notes.txt hard-link');
  const proxy = await startProxy({ targetPort: sshServer.port });
  const screen = await startAudit(openApp, {
    hosts: [{ server: sshServer, port: proxy.port }],
  });
  await screen.tapButton('sessions.kinds.files');
  await getButton(page, 'notes.txt').tap();
  await expect(screen.editorContent).toContainText('line of text');
  await screen.editorContent.press('Enter');
  proxy.cutAfterBytes(text.length / 2);
  await screen.tapButton('common.save');
  await screen.auditState('interrupted save', 'editor.recovery.notice');
  await screen.tapButton('editor.recovery.action');
  await screen.auditAndDismissSheet('recovery options');
});

test('agent sign-in and image attachments', async ({
  page,
  openApp,
  startAgentHost,
}) => {
  const host = await startAgentHost({ signedIn: ['agentB'] });
  const screen = await startAudit(openApp, { hosts: [host.fields], pro: true });
  await screen.tapButton('sessions.kinds.agent');
  await screen.waitForText(screen.t('chat.empty.title', { name: 'Codex' }));
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await screen.tapButton('chat.composer.attach');
  await (
    await fileChooser
  ).setFiles({ name: 'screen.png', mimeType: 'image/png', buffer });
  await screen.findButton('chat.composer.removeImage', { number: 1 }).waitFor();
  await screen.auditState('image attachment');
  await screen.chooseAgent('Claude Code');
  await screen.tapButton('chat.setup.signIn', { provider: 'Anthropic' });
  await screen.auditState('agent sign-in', 'chat.signIn.openPage');
});
