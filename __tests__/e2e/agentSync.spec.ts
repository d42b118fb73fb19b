import { mergeTests } from '@playwright/test';
import { test as agentTest } from '../support/agentFixtures';
import { openChat, RUN_TIMEOUT } from '../support/chatScreen';
import { expect } from '../support/fixtures';
import { getHostCard, getTextbox } from '../support/locators';
import { test as syncTest } from '../support/syncFixtures';

const test = mergeTests(agentTest, syncTest);

test('a second device opens the same agent with its earlier turns', async ({
  openSyncedApp,
  startAgentHost,
}) => {
  const host = await startAgentHost();
  const phone = await openSyncedApp({ hosts: [host.fields] });
  const phoneChat = await openChat(phone.page, { agent: 'Codex' });
  await phoneChat.chooseMode('Read-only');
  await phoneChat.runTurn('Hello from the phone');

  const { page } = await openSyncedApp({ device: 'tablet' });
  await expect(getHostCard(page, 'Practice')).toContainText(
    'Codex',
    RUN_TIMEOUT,
  );
  const chat = await openChat(page);
  await chat.tapButton('Trust');
  await getTextbox(page, 'Password').fill(host.server.password);
  await page.keyboard.press('Enter');

  await expect(chat.modeSelector).toHaveText('Read-only');
  await chat.waitForText('Hello from the phone');
  await chat.sendText('Hello from the tablet');
  await chat.waitForText('this is turn 2');
});
