import { randomBytes } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { test as base, type AgentHost } from '../support/agentFixtures';
import { buildCodexReply, buildCodexRun } from '../support/agentLogLines';
import { openChat, RUN_TIMEOUT, type ChatScreen } from '../support/chatScreen';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';
import type { TestApp } from '../support/openApp';

const test = base.extend<{
  startedChat: { app: TestApp; host: AgentHost; chat: ChatScreen };
}>({
  async startedChat({ openAgentChat }, provide) {
    const startedChat = await openAgentChat('Codex', { installed: ['agentB'] });
    await startedChat.chat.runTurn('Hello');
    await provide(startedChat);
  },
});

function buildTurns(count: number): unknown[] {
  return Array.from({ length: count }, (_, index) =>
    buildCodexRun(`Question ${index + 1}.`, [
      buildCodexReply(`Answer ${index + 1}.`),
    ]),
  ).flat();
}

async function scrollUpUntilVisible(
  feed: Locator,
  target: Locator,
): Promise<void> {
  await feed.hover();
  await expect(async () => {
    await feed.page().mouse.wheel(0, -500);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], ...RUN_TIMEOUT });
}

test('the feed follows a streamed reply to its end', async ({
  page,
  openAgentChat,
}) => {
  const { app, chat } = await openAgentChat('Claude Code', {
    installed: ['agentA'],
  });

  await chat.runTurn('Give me a long reply');

  await expect(chat.feed.getByText('End of the notes.')).toBeInViewport();
  await expect(getButton(page, 'Jump to latest')).toBeHidden();
  await app.captureScreen('chat-long');
});

test('new messages do not move a feed that the user has scrolled up', async ({
  page,
  startedChat: { host, chat },
}) => {
  host.appendToLog(buildTurns(10));
  await expect(chat.feed.getByText('Answer 10.')).toBeInViewport();
  const anchor = chat.feed.getByText('Answer 5.');
  await scrollUpUntilVisible(chat.feed, anchor);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  const readHeight = () => chat.feed.evaluate(element => element.scrollHeight);
  const previousHeight = await readHeight();

  host.appendToLog(
    buildCodexRun('More', [buildCodexReply('The latest answer')]),
  );

  await expect.poll(readHeight).toBeGreaterThan(previousHeight);
  await expect(anchor).toBeInViewport();
  await chat.tapButton('Jump to latest');
  await expect(chat.feed.getByText('The latest answer')).toBeInViewport();
});

test('a long chat opens at its end and pages back to its start', async ({
  page,
  startedChat: { app, host, chat },
}) => {
  host.appendToLog(buildTurns(60));
  await chat.waitForText('Answer 60.');
  await chat.tapButton('Back');
  await app.restart();
  await openChat(page);
  await expect(chat.feed.getByText('Answer 60.')).toBeInViewport();

  for (const text of ['Answer 45.', 'Answer 25.', 'Start of the chat']) {
    await scrollUpUntilVisible(chat.feed, chat.feed.getByText(text));
  }

  await chat.waitForText('this is turn 1');
});

test('code is highlighted, and copied exactly', async ({
  page,
  startedChat: { host, chat },
}) => {
  const code = 'if (a < b && c) {\n\treturn "&amp;";\n}';
  host.appendToLog(
    buildCodexRun('Code', [buildCodexReply(`\`\`\`js\n${code}\n\`\`\``)]),
  );

  await chat.tapButton('Copy code');

  await expect(chat.feed.getByText('return', { exact: true })).toHaveCSS(
    'color',
    'rgb(207, 34, 46)',
  );
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(code);
});

test('a reply loads no image, runs no HTML and links only to the web', async ({
  page,
  model,
  startedChat: { host, chat },
}) => {
  const url = `${model.url}/oauth/authorize`;
  const markdown = `![chart](${url}) [call](tel:5550100) [script](javascript:void(0)) <img src="${url}"> \`?a=1&copy=2\``;
  host.appendToLog(buildCodexRun('Links', [buildCodexReply(markdown)]));

  await chat.waitForText(`chart call script <img src="${url}"> ?a=1&copy=2`);
  await expect(chat.feed.locator('img')).toHaveCount(0);
  await expect(chat.feed.getByRole('link')).toHaveText(['chart']);
  await chat.feed.getByRole('link').tap();
  await expect(page.getByTitle('Web page')).toHaveAttribute('src', url);
});

test('a 5 MB output is shown clipped', async ({
  startedChat: { app, host, chat },
}) => {
  const item = {
    id: '1',
    type: 'command_execution',
    command: 'cat big.log',
    status: 'completed',
    exit_code: 0,
    aggregated_output: `first line\n${'middle...\n'.repeat(500_000)}last line`,
  };
  host.appendToLog(
    buildCodexRun('Print it', [{ type: 'item.completed', item }]),
  );

  await chat.tapButton('Run cat big.log, Done');
  await chat.waitForText('The middle of this output was left out');
  await app.captureScreen('chat-output');
  await chat.tapButton('Show all');

  await chat.waitForText('last line');
});

test('after a large catch-up, the feed shows its end and pages back', async ({
  startedChat: { host, chat },
}) => {
  host.appendToLog(buildTurns(120));
  await expect(chat.feed.getByText('Answer 120.')).toBeInViewport();

  await scrollUpUntilVisible(
    chat.feed,
    chat.feed.getByText(/Answer 9[0-3]\./).first(),
  );
});

test('an idle chat says that it is catching up until its backlog has arrived', async ({
  page,
  openApp,
  startAgentHost,
  startProxy,
}) => {
  const host = await startAgentHost({ installed: ['agentB'] });
  const slowProxy = await startProxy({
    targetPort: host.server.port,
    bytesPerSecond: 20_000,
  });
  const app = await openApp({
    hosts: [{ ...host.fields, port: slowProxy.port }],
    pro: true,
  });
  await (await openChat(page, { agent: 'Codex' })).runTurn('Hello');
  const ignoredRecords = Array.from({ length: 100 }, () => ({
    type: 'unknown',
    padding: randomBytes(500).toString('base64'),
  }));

  await app.restart();
  host.appendToLog([...ignoredRecords, ...buildTurns(1)]);
  const chat = await openChat(page);

  await expect(page.getByText('Catching up…')).toBeVisible();
  await chat.waitForText('Answer 1.');
  await expect(page.getByText('Catching up…')).toBeHidden();
});
