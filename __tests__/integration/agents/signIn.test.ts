import {
  buildSignInUrl,
  PRACTICE_PASTED_CODE,
  PRACTICE_SIGN_IN_CODE,
} from '../../../dev/agents/practiceScripts';
import { extractSignInPrompt } from '../../../src/agents/setup/extractSignInPrompt';
import { waitUntil } from '../../support/waitUntil';
import { setUpAgentFixture } from './fixture';

const fixture = setUpAgentFixture();

const waitForUrl = terminal =>
  waitUntil(() => extractSignInPrompt(terminal.output).url);
const waitForExitCode = async terminal =>
  (await waitUntil(() => terminal.exit)).exitCode;
const typeText = (terminal, text: string) =>
  terminal.channel.write(Buffer.from(text));

/** Resolves once the sign-in shows its URL. */
async function startSignIn(agent, { canDetach = true } = {}) {
  const server = await fixture.startServer({
    signedIn: [],
    pathDirectories: ['tools'],
  });
  if (!canDetach) {
    server.writeFile('tools/script', '#!/bin/sh\nexit 1', 0o755);
  }
  const { device, proxy } = await fixture.openProxiedChat(agent, server);
  const { setup } = device.agents;
  const command = setup.buildSignInCommand(device.hostId, agent);
  const terminal = await device.startInTerminal(command);
  return {
    server,
    device,
    terminal,
    url: await waitForUrl(terminal),
    async isSignedIn() {
      await setup.checkHost(device.hostId);
      return device.setup.clis[agent].isSignedIn;
    },
    async cutLink() {
      proxy.cut();
      await waitUntil(() => !device.isConnected);
    },
    async reattachTerminal() {
      await proxy.restore();
      device.reconnectNow();
      await waitUntil(() => device.isConnected);
      return device.startInTerminal(command);
    },
  };
}

test("Claude Code's 500-character URL is found whole at 40 columns", async () => {
  const { url } = await startSignIn('agentA');

  expect(url).toBe(buildSignInUrl(fixture.model.url));
});

test("Claude Code's code reaches the same process after a dropped link", async () => {
  const signIn = await startSignIn('agentA');
  await signIn.cutLink();
  // A second process could not start.
  await signIn.server.uninstallAgent('agentA');

  const terminal = await signIn.reattachTerminal();
  await waitForUrl(terminal);
  await typeText(terminal, `${PRACTICE_PASTED_CODE}\r`);

  expect(await waitForExitCode(terminal)).toBe(0);
  expect(terminal.output).toContain('Login successful.');
});

test("Codex's sign-in completes while the link is down", async () => {
  const signIn = await startSignIn('agentB');
  await signIn.cutLink();

  await fetch(signIn.url);
  await waitUntil(() => fixture.hasFile('.codex/auth.json', signIn.server));
  const terminal = await signIn.reattachTerminal();

  expect(await waitForExitCode(terminal)).toBe(0);
  expect(extractSignInPrompt(terminal.output).code).toBe(PRACTICE_SIGN_IN_CODE);
  expect(await signIn.isSignedIn()).toBe(true);
});

test.each([true, false])(
  'Ctrl-C ends a sign-in, with canDetach %s',
  async canDetach => {
    const signIn = await startSignIn('agentA', { canDetach });
    expect(fixture.hasFile('.paguro/signIn', signIn.server)).toBe(canDetach);

    await typeText(signIn.terminal, '\x03');

    expect(await waitForExitCode(signIn.terminal)).toBe(1);
    expect(await signIn.isSignedIn()).toBe(false);
  },
);

test('a new sign-in ends the previous one', async () => {
  const { device, server, terminal } = await startSignIn('agentA');
  const countProcesses = async () =>
    (await fixture.listCommandLines(server)).filter(line =>
      line.startsWith('script -q'),
    ).length;

  await waitForUrl(
    await device.startInTerminal(
      device.agents.setup.buildSignInCommand(device.hostId, 'agentA'),
    ),
  );

  expect(await waitForExitCode(terminal)).toBe(1);
  await waitUntil(async () => (await countProcesses()) === 1);
});
