import { PRACTICE_ACCOUNT_KEY } from '../../../dev/agents/practiceScripts';
import { waitUntil } from '../../support/waitUntil';
import { AGENT_CASES, setUpAgentFixture } from './fixture';

const fixture = setUpAgentFixture();

const API_KEY = 'sk-practice-0123456789abcdef';

describe('choosing an agent', () => {
  test('with nothing remembered, the one that is signed in is chosen and the other never shows', async () => {
    const device = await fixture.installApp(
      await fixture.startServer({ signedIn: ['agentB'] }),
    );
    const shownAgents = new Set();
    device.agents.store.subscribe(() =>
      shownAgents.add(device.host.currentChat?.agent),
    );

    await device.openChat();

    expect([...shownAgents]).toEqual(['agentB']);
    expect(device.setup.clis).toMatchObject({
      agentA: {
        version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
        isSignedIn: false,
        isReady: false,
      },
      agentB: {
        version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
        isSignedIn: true,
        isReady: true,
      },
    });
  });

  test('a remembered agent that was removed stays selected, and its instruction runs after a reinstall', async () => {
    const server = await fixture.startServer();
    const device = await fixture.openChat('agentA', server);
    await waitUntil(() => device.setup.clis);
    await server.uninstallAgent('agentA');

    await device.sendText('Hello');
    expect((await waitUntil(() => device.state.error)).code).toBe(
      'agentNotReady',
    );
    expect(device.setup.clis.agentA.version).toBeNull();
    expect(device.host.currentChat.agent).toBe('agentA');

    await server.installAgent('agentA');
    await device.agents.setup.checkHost(device.hostId);
    expect((await device.waitForRunEnd()).outcome).toBe('completed');
  });

  test('a CLI that cannot start is reported with its own message', async () => {
    const server = await fixture.startServer({ installed: [] });
    server.writeFile(
      '.local/bin/codex',
      '#!/usr/bin/env no-such-runtime\n',
      0o755,
    );

    const device = await fixture.openChat('agentB', server);

    expect((await waitUntil(() => device.setup.clis)).agentB).toMatchObject({
      version: null,
      startupError: expect.stringContaining('no-such-runtime'),
    });
  });
});

describe('in the terminal', () => {
  test('the install commands make both CLIs available', async () => {
    const device = await fixture.installApp(
      await fixture.startServer({ installed: [] }),
    );
    await device.openChat();
    const { setup } = device.agents;

    for (const { agent } of AGENT_CASES) {
      expect(device.setup.clis[agent].version).toBeNull();
      const terminal = await device.startInTerminal(
        setup.buildInstallCommand(device.hostId, agent),
      );
      expect((await waitUntil(() => terminal.exit)).exitCode).toBe(0);
      expect(terminal.output).toMatch(
        /^\$ curl -fsSL https:.*\r\nPractice installer/,
      );
      await setup.checkHost(device.hostId);
      expect(device.setup.clis[agent].version).not.toBeNull();
    }
  });

  test.each([
    ['agentA', 'claude', /^--resume (\S+)$/],
    ['agentB', 'codex', /^resume --sandbox workspace-write .* (\S+)$/],
  ])(
    'a chat of %s continues in its directory with its session',
    async (agent, program, argsPattern) => {
      const server = await fixture.startServer({ installed: [agent] });
      const device = await fixture.openChat(agent, server);
      await device.runTurn('Hello');
      await server.uninstallAgent(agent);
      server.writeFile(
        `.local/bin/${program}`,
        '#!/bin/sh\npwd; echo "$@"',
        0o755,
      );

      const terminal = await device.startInTerminal(
        device.agents.buildResumeCommand(device.chatId),
      );
      await waitUntil(() => terminal.exit);

      const [directory, args] = terminal.output.split('\r\n');
      expect(directory).toBe(server.projectDirectory);
      expect(argsPattern.exec(args)[1]).toBe(
        device.host.currentChat.remoteSessionId,
      );
    },
  );
});

describe('API keys', () => {
  test.each(AGENT_CASES)(
    '$name: the key reaches the provider, and no command line, command or file',
    async ({ agent }) => {
      const server = await fixture.startServer({ signedIn: [] });
      const device = await fixture.openChat(agent, server);
      await device.agents.setup.saveApiKey(agent, API_KEY);
      await device.agents.setup.setUsesApiKey(device.hostId, agent, true);

      await device.startCommand(
        'env; touch waiting; until [ -e proceed ]; do sleep 0.1; done',
      );
      await waitUntil(() => fixture.hasFile('project/waiting', server));
      const commandLines = await fixture.listCommandLines(server);
      const findFilesWithKey = () =>
        server.runCommand('grep -rls -D skip "$1" . || true', [API_KEY]);
      const filesDuringRun = await findFilesWithKey();
      server.writeFile('project/proceed', '');
      await device.waitForRunEnd();

      expect(fixture.model.requests[0].apiKey).toBe(API_KEY);
      expect(device.listItems('step')[0].output).toContain('PATH=');
      expect(commandLines.join('\n')).not.toContain(API_KEY);
      expect(filesDuringRun + (await findFilesWithKey())).toBe('');
      expect(
        JSON.stringify(await device.platform.controls.dumpStorage()),
      ).not.toContain(API_KEY);
    },
  );

  test('a chat that has only the saved key is not continued in the terminal', async () => {
    const server = await fixture.startServer({ signedIn: [] });
    const device = await fixture.openChat('agentA', server);
    await device.agents.setup.saveApiKey('agentA', API_KEY);
    await device.agents.setup.setUsesApiKey(device.hostId, 'agentA', true);
    await device.runTurn('Hello');

    expect(() => device.agents.buildResumeCommand(device.chatId)).toThrow(
      expect.objectContaining({ code: 'agentTerminalNeedsSignIn' }),
    );
  });

  test('a saved key is not sent to a host for which the user has not chosen it', async () => {
    const device = await fixture.openChat('agentA');
    await device.agents.setup.saveApiKey('agentA', API_KEY);

    await device.runTurn('Hello');

    expect(fixture.model.requests[0].apiKey).toBe(PRACTICE_ACCOUNT_KEY);
  });
});
