import type { Page } from '@playwright/test';
import { restoreLink, test } from '../support/agentFixtures';
import { openChat, RUN_TIMEOUT } from '../support/chatScreen';
import { expect } from '../support/fixtures';
import { getButton, getHostCard } from '../support/locators';

/** Returns a function that says whether `text` has been in the page at any moment since. */
async function watchForText(page: Page, text: string) {
  const result = await page.evaluateHandle(expected => {
    const state = { wasSeen: false };
    new MutationObserver(() => {
      state.wasSeen ||= document.body.textContent.includes(expected);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return state;
  }, text);
  return () => result.evaluate(state => state.wasSeen);
}

test('acceptance check 7: agent memory', async ({ page, openAgentChat }) => {
  const { app, chat } = await openAgentChat('Codex');
  await app.captureScreen('chat-empty');
  await chat.runTurn('Hello from the train');
  await chat.tapButton('Back');
  await expect(getHostCard(page, 'Practice')).toContainText('Codex');
  const wasOtherAgentSeen = await watchForText(page, 'Claude Code');

  await openChat(page);

  await expect(chat.agentSelector).toContainText('Codex');
  await chat.waitForText('Hello from the train');
  await chat.waitForText('this is turn 1');
  expect(await wasOtherAgentSeen()).toBe(false);
});

test('after a restart with no network, the agent, mode, directory, messages and draft are there', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Codex');
  await chat.chooseMode('Read-only');
  await chat.directorySelector.tap();
  await chat.tapButton('src');
  await chat.tapButton('Use this folder');
  await chat.sendText('Hello');
  await chat.input.fill('An unsent draft');
  await chat.waitUntilIdle();
  await chat.tapButton('Back');
  host.proxy.cut();
  await app.controls.setNetworkConnected(false);

  await app.restart();
  await openChat(page);

  await expect(chat.agentSelector).toContainText('Codex');
  await expect(chat.modeSelector).toHaveText('Read-only');
  await expect(chat.directorySelector).toHaveText('src');
  await chat.waitForText('this is turn 1');
  await expect(chat.input).toHaveValue('An unsent draft');
  await app.captureScreen('chat-offline');
});

test('a message sent offline runs once after a restart, with the earlier turns', async ({
  page,
  model,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Claude Code');
  await chat.runTurn('First');
  host.proxy.cut();
  await chat.sendText('Second');
  await expect(page.getByText('Sends when you are back online')).toBeVisible();
  await chat.tapButton('Back');

  await app.restart();
  await restoreLink(app, host);
  await openChat(page);

  await chat.waitForText('this is turn 2');
  expect(model.requests.map(request => request.instructions)).toEqual([
    ['First'],
    ['First', 'Second'],
  ]);
});

test('two servers remember their own agent and messages', async ({
  page,
  openApp,
  startAgentHost,
}) => {
  const [web, database] = await Promise.all([
    startAgentHost(),
    startAgentHost(),
  ]);
  await openApp({
    pro: true,
    hosts: [
      { ...web.fields, name: 'web' },
      { ...database.fields, name: 'database' },
    ],
  });
  const chat = await openChat(page, { hostName: 'web', agent: 'Codex' });
  await chat.runTurn('Hello web');
  await chat.tapButton('Back');
  await openChat(page, { hostName: 'database', agent: 'Claude Code' });
  await chat.runTurn('Hello database');
  await chat.tapButton('Back');

  await openChat(page, { hostName: 'web' });

  await expect(chat.agentSelector).toContainText('Codex');
  await chat.waitForText('Hello web');
  await expect(chat.feed).not.toContainText('Hello database');
});

test('the host card and Open sessions follow a run from needs you to read', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Claude Code');
  const card = getHostCard(page, 'Practice');
  await chat.requestApproval(
    "setInterval(() => fs.existsSync('done') && process.exit(), 100)",
  );
  await chat.tapButton('Back');
  await expect(card).toContainText('Claude Code · Needs you');
  await app.captureScreen('host-card');

  await page.getByRole('tab', { name: 'Open sessions' }).tap();
  await page.getByRole('button', { name: /Agent on Practice/ }).tap();
  await chat.tapButton('Allow');
  await chat.tapButton('Back');
  await page.getByRole('tab', { name: 'Hosts' }).tap();
  await expect(card).toContainText('Claude Code · Working');

  host.server.writeFile('project/done', '');
  await expect(card).toContainText(
    'Claude Code · Finished, unread',
    RUN_TIMEOUT,
  );
  await openChat(page);
  await chat.waitForText('the command succeeded');
  await chat.tapButton('Back');
  await expect(card.getByText('Claude Code', { exact: true })).toBeVisible();
});

test('a run goes on after a switch of agent, and lands in its own chat', async ({
  page,
  openAgentChat,
}) => {
  const { host, chat } = await openAgentChat('Codex');
  await chat.sendText('Run `until [ -e done ]; do sleep 0.2; done`');
  await expect(page.getByRole('button', { name: /Running$/ })).toBeVisible(
    RUN_TIMEOUT,
  );

  await chat.chooseAgent('Claude Code');
  host.server.writeFile('project/done', '');
  await chat.runTurn('Hello');

  await expect(chat.feed).not.toContainText('the command succeeded');
  await expect(
    page.getByText('Codex has finished in another chat'),
  ).toBeVisible(RUN_TIMEOUT);
  await chat.tapButton('Open');
  await chat.waitForText('the command succeeded');
});

test('with nothing remembered, the agent that is signed in is chosen', async ({
  openAgentChat,
}) => {
  const { chat } = await openAgentChat(undefined, { signedIn: ['agentB'] });

  await expect(chat.agentSelector).toContainText('Codex', RUN_TIMEOUT);
  await expect(chat.input).toBeVisible();
});

test('a remembered agent that was signed out opens its setup and keeps its chat', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Codex');
  await chat.runTurn('Hello');
  await host.server.signOutAgent('agentB');

  await app.restart();
  await openChat(page);

  await expect(page.getByRole('heading', { name: 'Set up Codex' })).toBeVisible(
    RUN_TIMEOUT,
  );
  await app.captureScreen('setup-signed-out');
  await chat.chooseAgent('Claude Code');
  await expect(chat.input).toBeVisible();
  await chat.chooseAgent('Codex');
  await chat.tapButton('Show messages');
  await chat.waitForText('this is turn 1');
});

test('Agent opens the Paywall on the free tier', async ({ page, openApp }) => {
  await openApp({ hosts: [{}] });

  const chat = await openChat(page);

  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(chat.agentSelector).toBeHidden();
});
