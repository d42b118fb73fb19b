import {
  buildSignInUrl,
  PRACTICE_PASTED_CODE,
  PRACTICE_SIGN_IN_CODE,
} from '../../dev/agents/practiceScripts';
import { LOCAL_TOOLS_DIRECTORY } from '../../dev/agents/startAgentServer';
import { restoreLink, test } from '../support/agentFixtures';
import { RUN_TIMEOUT } from '../support/chatScreen';
import { expect } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { getTerminalScreen } from '../support/terminalScreen';

const API_KEY = 'sk-practice-0123456789';

test('a missing CLI is installed with its official command in a visible terminal', async ({
  page,
  openAgentChat,
}) => {
  const { app, chat } = await openAgentChat('Claude Code', { installed: [] });
  await expect(page.getByText('https://claude.ai/install.sh')).toBeVisible(
    RUN_TIMEOUT,
  );
  await app.captureScreen('setup-install');

  await chat.tapButton('Install Claude Code');
  await getTerminalScreen(page).waitForText('Installed claude');
  await expect(page.getByText('Claude Code: Version')).toBeVisible(RUN_TIMEOUT);
  await app.captureScreen('setup-installed');
  await chat.tapButton('Back to setup');

  await expect(getButton(page, 'Update Claude Code')).toBeVisible();
  await expect(getButton(page, 'Sign in with Anthropic')).toBeEnabled();
});

for (const hasTmux of [true, false]) {
  test(`a sign-in with a 500-character URL survives a cut link ${hasTmux ? 'with' : 'without'} tmux`, async ({
    page,
    model,
    openAgentChat,
  }) => {
    const { app, host, chat } = await openAgentChat('Claude Code', {
      installed: ['agentA'],
      signedIn: [],
    });
    if (!hasTmux) {
      host.server.writeFile(
        `${LOCAL_TOOLS_DIRECTORY}/tmux`,
        '#!/bin/sh\nexit 127',
        0o755,
      );
    }
    await getButton(page, 'Sign in with Anthropic').tap(RUN_TIMEOUT);
    await chat.tapButton('Open in system browser');
    await expect
      .poll(() => app.controls.getOpenedUrls())
      .toEqual([buildSignInUrl(model.url)]);
    await app.captureScreen('setup-sign-in');

    await app.controls.setLifecycleState('background');
    host.proxy.cut();
    await expect(getButton(page, 'Paste code')).toBeDisabled();
    await page.evaluate(
      code => navigator.clipboard.writeText(` ${code}\n`),
      PRACTICE_PASTED_CODE,
    );
    await restoreLink(app, host);
    await app.controls.setLifecycleState('active');
    await chat.tapButton('Paste code');

    await getButton(page, 'Done').tap(RUN_TIMEOUT);
    await chat.sendText('Hello');
    await chat.waitForText('this is turn 1');
  });
}

test('a device-code sign-in that completes while the link is cut is noticed', async ({
  page,
  openAgentChat,
}) => {
  const { app, host, chat } = await openAgentChat('Codex', {
    installed: ['agentB'],
    signedIn: [],
  });
  await getButton(page, 'Sign in with OpenAI').tap(RUN_TIMEOUT);
  await chat.tapButton(`Copy code ${PRACTICE_SIGN_IN_CODE}`);
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(PRACTICE_SIGN_IN_CODE);

  host.proxy.cut();
  await chat.tapButton('Open sign-in page');
  await expect(
    page.getByTitle('Web page').contentFrame().getByText('You are signed in'),
  ).toBeVisible();
  await expect.poll(() => host.hasFile('.codex/auth.json')).toBe(true);
  await restoreLink(app, host);
  await chat.tapButton('Back');

  await getButton(page, 'Done').tap(RUN_TIMEOUT);
  await expect(chat.input).toBeVisible();
});

test('an API key takes the place of a sign-in', async ({
  page,
  model,
  openAgentChat,
}) => {
  const { chat } = await openAgentChat('Codex', {
    installed: ['agentB'],
    signedIn: [],
  });
  await expect(page.getByText('separate from Paguro Pro')).toBeVisible(
    RUN_TIMEOUT,
  );

  await chat.tapButton('Use my API key');
  await getTextbox(page, 'API key').fill(
    ` export OPENAI_API_KEY="${API_KEY}" `,
  );
  await chat.tapButton('Save');
  await chat.runTurn('Hello');

  expect(model.requests.map(request => request.apiKey)).toEqual([API_KEY]);
});

test('Settings refuses an abbreviated API key and saves a whole one', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ pro: true });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'API keys').tap();
  await getButton(page, 'Anthropic API key').tap();

  await getTextbox(page, 'API key').fill('sk-ant-...abcd');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('not a whole API key')).toBeVisible();
  await getTextbox(page, 'API key').fill(API_KEY);
  await getButton(page, 'Save').tap();

  await expect(page.getByText('Saved, for Claude Code')).toBeVisible();
  await app.captureScreen('api-keys');
});

test('without Pro, a saved API key can be deleted but not added', async ({
  page,
  openApp,
}) => {
  await openApp({
    pro: { status: 'expired' },
    beforeLaunch: async app =>
      (await app.getSeedServices()).evaluate(
        (services, key) => services.agents.setup.saveApiKey('agentB', key),
        API_KEY,
      ),
  });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'API keys').tap();

  await getButton(page, 'Delete OpenAI API key').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('Not saved. For Codex')).toBeVisible();
  await getButton(page, 'OpenAI API key').tap();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});
