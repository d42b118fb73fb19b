import { test } from '../support/agentFixtures';
import { RUN_TIMEOUT } from '../support/chatScreen';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';
import { getTerminalScreen } from '../support/terminalScreen';

test('a reopened chat resumes its own session in its own directory', async ({
  page,
  model,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Codex');
  await chat.runTurn('In the root');
  await chat.directorySelector.tap();
  await chat.tapButton('src');
  await chat.tapButton('Use this folder');
  await expect(page.getByText('What should Codex do?')).toBeVisible();
  await chat.runTurn('In the sources');

  await chat.tapButton('History');
  await app.captureScreen('history');
  await chat.tapButton('In the root');
  await chat.runTurn('Create a file');

  expect(host.hasFile('project/notes.txt')).toBe(true);
  expect(model.requests.at(-1).instructions).toEqual([
    'In the root',
    'Create a file',
  ]);
});

test('New chat starts a session without the earlier turns', async ({
  model,
  openAgentChat,
}) => {
  const { chat } = await openAgentChat('Codex');
  await chat.runTurn('First');

  await chat.tapButton('New chat');
  await chat.runTurn('Second');

  expect(model.requests.at(-1).instructions).toEqual(['Second']);
});

test('deleting the current chat removes its log from the server', async ({
  page,
  openAgentChat,
}) => {
  const { host, chat } = await openAgentChat('Codex');
  await chat.runTurn('Hello');
  await chat.tapButton('History');

  await chat.tapButton('Options for Hello');
  await chat.tapButton('Delete');
  await getButton(
    page.getByRole('dialog', { name: 'Delete this chat?' }),
    'Delete',
  ).tap();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect.poll(host.listChatIds).toEqual([]);
  await chat.tapButton('Back');
  await expect(page.getByText('What should Codex do?')).toBeVisible();
});

test('Continue in terminal resumes the session in the CLI', async ({
  page,
  openAgentChat,
}) => {
  const { app, chat } = await openAgentChat('Codex');
  await chat.runTurn('Create a file');

  await chat.chooseOption('Continue in terminal');

  const terminal = getTerminalScreen(page);
  await expect
    .poll(terminal.readScreen, RUN_TIMEOUT)
    .toContain('Trust this folder?');
  await terminal.typeText('\n');
  await expect.poll(terminal.readScreen, RUN_TIMEOUT).toContain('I created');
  await app.captureScreen('continue-in-terminal');
});

test('Git opens in the directory of the chat, with the changes of the agent', async ({
  page,
  openAgentChat,
}) => {
  const { chat } = await openAgentChat('Codex');
  await chat.runTurn('Create a file named added.txt');

  await chat.chooseOption('Git');

  await expect(getButton(page, 'Stage added.txt')).toBeVisible();
});
