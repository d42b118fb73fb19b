import { readFileSync } from 'node:fs';
import { restoreLink, test } from '../support/agentFixtures';
import { openChat, RUN_TIMEOUT } from '../support/chatScreen';
import { getEditorScreen } from '../support/fileScreens';
import { expect } from '../support/fixtures';
import { killRunProcesses } from '../support/killRunProcesses';
import { getButton, getRadio, getTextbox } from '../support/locators';

test('acceptance check 8: read-only agent', async ({
  model,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Codex');
  await chat.chooseMode('Read-only');

  for (const fileName of ['first.txt', 'resumed.txt']) {
    await chat.runTurn(`Create a file named ${fileName}`);
    await chat.waitForText(`I cannot write ${fileName}`);
    expect(host.hasFile(`project/${fileName}`)).toBe(false);
  }
  expect(model.requests.at(-1).instructions).toHaveLength(2);
  await app.captureScreen('chat-read-only');
});

test('project write creates a file in the project, and none outside it', async ({
  openAgentChat,
}) => {
  const { host, chat } = await openAgentChat('Codex');

  await chat.runTurn('Create a file named inside.txt');
  await chat.runTurn('Create a file named ../outside.txt');

  await chat.waitForText('I cannot write ../outside.txt');
  expect(host.hasFile('project/inside.txt')).toBe(true);
  expect(host.hasFile('outside.txt')).toBe(false);
});

test('an edit expands to its diff, and the changed file opens in the Editor', async ({
  page,
  openAgentChat,
}) => {
  const { app, chat } = await openAgentChat('Claude Code');
  await chat.runTurn('Fix src/server.js');

  await chat.tapButton('Edit server.js, Done');
  await chat.waitForText('Seen by the scripted model');
  await app.captureScreen('chat-diff');
  await chat.tapButton('Open server.js');

  await expect(getEditorScreen(page).content).toContainText(
    'Seen by the scripted model',
  );
});

test('after a cut link and a restart, every event is shown once and in order', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Claude Code');
  // Tall enough that the list mounts every row.
  await page.setViewportSize({ width: 360, height: 2000 });
  await chat.sendText('Count to 10');
  await chat.waitForText('Scripted count 3 of 10.');

  host.proxy.cut();
  await app.restart();
  await restoreLink(app, host);
  await openChat(page);

  await chat.waitForText('I counted to 10');
  const texts = await chat.feed
    .getByText('Scripted count')
    .evaluateAll(elements =>
      elements
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(element => element.textContent),
    );
  expect(texts).toEqual(
    Array.from(
      { length: 10 },
      (_, index) => `Scripted count ${index + 1} of 10.`,
    ),
  );
});

test('an edit outside the project asks for approval with its diff', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Claude Code');
  host.server.writeFile('notes.txt', 'first\nTODO second\n');
  const card = page.getByRole('group', { name: 'asks for approval' });
  await chat.sendText('Fix ../notes.txt');
  await expect(card).toContainText('Read', RUN_TIMEOUT);

  await chat.tapButton('Allow');

  await expect(card).toContainText('-TODO second +Seen by the scripted model');
  await app.captureScreen('chat-edit-approval');
});

test('a plan shows as a task list', async ({ openAgentChat }) => {
  const { app, chat } = await openAgentChat('Codex');

  await chat.runTurn('Make a plan');

  await chat.waitForText('3 of 3 tasks done');
  await expect(chat.feed.getByLabel('Read the history, Done')).toBeVisible();
  await app.captureScreen('chat-tasks');
});

test('an approval survives a restart, and an answer given offline counts once', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Claude Code');
  const card = await chat.requestApproval("fs.appendFileSync('runs', 'x')");
  await app.restart();
  await openChat(page);
  await expect(card).toContainText('appendFileSync');
  await app.captureScreen('chat-approval');

  host.proxy.cut();
  await chat.tapButton('Allow');
  await expect(card).toContainText('Sending your answer');
  await restoreLink(app, host);

  await chat.waitForText('the command succeeded');
  expect(host.server.readFile('project/runs')).toBe('x');
});

test('a denied command does not run', async ({ openAgentChat }) => {
  const { host, chat } = await openAgentChat('Claude Code');
  await chat.requestApproval("fs.appendFileSync('runs', 'x')");

  await chat.tapButton('Deny');

  await chat.waitForText('failed or was refused');
  expect(host.hasFile('project/runs')).toBe(false);
});

test('questions take one option, several, and text of the user', async ({
  page,
  model,
  openAgentChat,
}) => {
  const { app, chat } = await openAgentChat('Claude Code');
  await chat.sendText('Ask me a question');
  await getRadio(page, 'Vigo').tap(RUN_TIMEOUT);
  await getRadio(page, 'Brest').tap();
  await expect(getButton(page, 'Send answer')).toBeDisabled();
  const formats = page.getByRole('group', { name: 'Which formats' });
  await formats.getByRole('checkbox', { name: 'JSON' }).tap();
  await getButton(formats, 'Your own answer').tap();
  await getTextbox(page, 'Your own answer').fill('XML');
  await chat.tapButton('Save');
  await app.captureScreen('chat-questions');

  await chat.tapButton('Send answer');

  await chat.waitForText('I got your answers');
  expect(model.requests.at(-1).toolResults[0].output).toMatch(
    /"Brest".*"JSON, XML"/,
  );
});

test('Stop ends the run, and returns a queued message to the composer', async ({
  page,
  openAgentChat,
}) => {
  const { app, chat } = await openAgentChat('Codex');
  await chat.sendText('Run `sleep 600`');
  await expect(getButton(page, 'Run sleep 600, Running')).toBeVisible(
    RUN_TIMEOUT,
  );
  await chat.sendText('Then say hello');
  await chat.waitForText('Queued');
  await app.captureScreen('chat-queued');

  await chat.tapButton('Stop');

  await chat.waitForText('Stopped');
  await expect(chat.input).toHaveValue('Then say hello');
});

test('a refusal shows the text of the provider, and only the user sends again', async ({
  model,
  openAgentChat,
}) => {
  const { app, chat } = await openAgentChat('Claude Code');

  await chat.runTurn('Use up my quota');

  await chat.waitForText('you have used up your quota');
  expect(model.requests).toHaveLength(1);
  await app.captureScreen('chat-refusal');
  await chat.tapButton('Send again');
  await expect.poll(() => model.requests.length, RUN_TIMEOUT).toBe(2);
});

test('a session that is gone keeps its history and offers a new one', async ({
  model,
  openAgentChat,
}) => {
  const { host, chat } = await openAgentChat('Codex');
  await chat.runTurn('Create a file');
  await host.server.runCommand('rm -r .codex/sessions');

  await chat.runTurn('Hello again');

  await chat.waitForText('This session is gone');
  await chat.waitForText('I created notes.txt');
  await chat.tapButton('Send in a new session');
  await chat.waitForText('this is turn 1');
  expect(model.requests.at(-1).instructions).toEqual(['Hello again']);
});

test('a run whose process is gone shows as interrupted', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Claude Code');
  await chat.requestApproval();
  const lock = await host.server.runCommand('readlink .paguro/chats/*/lock');

  await killRunProcesses(host.server, lock.split(':')[0]);

  await chat.waitForText('The server may have restarted');
  await expect(getButton(page, 'Allow')).toBeHidden();
  await expect(getButton(page, 'Send again')).toBeVisible();
  await app.captureScreen('chat-interrupted');
});

test('attached images reach the model and stay out of git status', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Codex');
  const readGitStatus = () =>
    host.server.runCommand('git -C project status --porcelain');
  const expectedStatus = await readGitStatus();
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await chat.tapButton('Attach images');
  await (
    await fileChooser
  ).setFiles(
    [1, 2, 3, 4, 5].map(number => ({
      name: `shot, ${number}.png`,
      mimeType: 'image/png',
      buffer,
    })),
  );
  await expect(getButton(page, 'Remove image 5')).toBeVisible();
  await chat.tapButton('Attach images');
  await expect(page.getByText('up to 5 images')).toBeVisible();
  await chat.tapButton('Remove image 1');
  await app.captureScreen('chat-images');

  await chat.sendText('What do you see?');

  await chat.waitForText('with 4 image(s)');
  await expect(getButton(chat.feed, 'Image 4').locator('img')).toBeAttached();
  expect(await readGitStatus()).toBe(expectedStatus);
});

test('a large image reaches the server at 2048 pixels', async ({
  page,
  openAgentChat,
}) => {
  const { host, chat } = await openAgentChat('Codex');
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 4096,
      height: 3072,
    }).toDataURL(),
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  const fileChooser = page.waitForEvent('filechooser');
  await chat.tapButton('Attach images');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Remove image 1').waitFor();

  await chat.sendText('What do you see?');
  await chat.waitForText('with 1 image(s)');

  const imagePath = await host.server.runCommand(
    'find "$PWD/project" -name "*.png"',
  );
  const png = readFileSync(imagePath.trim());
  // A PNG's header has its width at byte 16 and its height at byte 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([2048, 1536]);
});
