import { expect, type Page } from '@playwright/test';
import { getButton, getHostCard, getRadio, getTextbox } from './locators';

export type AgentName = 'Claude Code' | 'Codex';
export type ChatScreen = ReturnType<typeof getChatScreen>;

/** A run starts a real CLI, which is slow on a loaded machine. */
export const RUN_TIMEOUT = { timeout: 60_000 };

export function getChatScreen(page: Page) {
  const feed = page.getByRole('region', { name: 'Messages' });
  const input = getTextbox(page, 'Message');
  const agentSelector = getButton(page, 'Choose agent');
  const modeSelector = getButton(page, 'Choose mode');
  const tapButton = (name: string) => getButton(page, name).tap();
  const waitForText = (text: string | RegExp) =>
    expect(feed.getByText(text).first()).toBeVisible(RUN_TIMEOUT);
  const waitUntilIdle = () =>
    expect(getButton(page, 'Stop')).toBeHidden(RUN_TIMEOUT);

  async function sendText(text: string): Promise<void> {
    await input.fill(text);
    await tapButton('Send');
    await expect(input).toHaveValue('');
  }

  return {
    feed,
    input,
    agentSelector,
    modeSelector,
    directorySelector: getButton(page, 'Project folder'),
    tapButton,
    sendText,
    waitForText,
    waitUntilIdle,
    async chooseAgent(name: AgentName): Promise<void> {
      await agentSelector.tap();
      await getRadio(page, name).tap();
      await expect(agentSelector).toContainText(name);
    },
    async chooseMode(name: 'Project write' | 'Read-only'): Promise<void> {
      await modeSelector.tap();
      await getRadio(page, name).tap();
      await expect(modeSelector).toHaveText(name);
    },
    async chooseOption(name: string): Promise<void> {
      await tapButton('Chat options');
      await getButton(page.getByRole('dialog'), name).tap();
    },
    async runTurn(text: string): Promise<void> {
      await sendText(text);
      await waitUntilIdle();
    },
    /** Claude Code asks before it runs `node`. */
    async requestApproval(script = '0') {
      await sendText(`Run \`node -e "${script}"\``);
      const card = page.getByRole('group', { name: 'asks for approval' });
      await expect(card).toBeVisible(RUN_TIMEOUT);
      return card;
    },
  };
}

/** Taps Agent on a host card, and chooses `agent` if one is given. */
export async function openChat(
  page: Page,
  {
    agent,
    hostName = 'Practice',
  }: { agent?: AgentName; hostName?: string } = {},
): Promise<ChatScreen> {
  await getButton(getHostCard(page, hostName), 'Agent').tap();
  const chat = getChatScreen(page);
  if (agent) {
    await chat.chooseAgent(agent);
  }
  return chat;
}
