import { waitUntil } from '../../support/waitUntil';
import { AGENT_CASES, setUpAgentFixture } from './fixture';

const DELEGATE_INSTRUCTION = 'Delegate in the background';

const fixture = setUpAgentFixture({
  overrideReply({ instructions, toolResults }) {
    const input = {
      description: 'Check Node',
      prompt: 'Run `sleep 1` and `node -e 0`',
      subagent_type: 'general-purpose',
      run_in_background: true,
    };
    return instructions.at(-1) === DELEGATE_INSTRUCTION &&
      toolResults.length === 0
      ? { toolCall: { type: 'native', name: 'Agent', input } }
      : undefined;
  },
});

/** Needs approval, and adds a line to `fileName` each time that it runs. */
const buildInstruction = (fileName: string) =>
  `Run \`node -p 1 >> ${fileName}\``;

test('an approval survives a relaunch, and an answer given offline counts once', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  await device.sendText(buildInstruction('approved.txt'));
  const request = await device.waitForRequest();
  proxy.cut();
  await device.restart();
  await device.openChat();
  expect(await device.waitForRequest()).toEqual(request);

  await device.chat.answerRequest(request.id, { isAllowed: true });
  await device.chat.answerRequest(request.id, { isAllowed: false });
  expect(device.state.answeringItemIds).toEqual([request.id]);
  await proxy.restore();
  await device.restart();
  await device.openChat();
  await device.waitForRunEnd();

  expect(device.listItems('request')).toMatchObject([{ status: 'allowed' }]);
  expect(fixture.server.readFile('project/approved.txt')).toBe('1\n');
});

test('of two devices that answer one approval, the first counts', async () => {
  const first = await fixture.openChat('agentA');
  await first.sendText(buildInstruction('shared.txt'));
  const request = await first.waitForRequest();
  const second = await fixture.openSecondDevice(first);
  await second.waitForRequest();

  await Promise.all(
    [first, second].map(device =>
      device.chat.answerRequest(request.id, { isAllowed: true }),
    ),
  );
  await Promise.all([first.waitForRunEnd(), second.waitForRunEnd()]);

  expect(fixture.readLog(first).match(/"control_response"/g)).toHaveLength(1);
  expect(second.state.items).toEqual(first.state.items);
});

test('in the home directory, an edit needs approval', async () => {
  const device = await fixture.openChat('agentA', fixture.server, {
    defaultPath: '',
  });

  await device.sendText('Create home.txt');

  expect((await device.waitForRequest()).action.kind).toBe('edit');
  expect(fixture.hasFile('home.txt')).toBe(false);
});

test('a denied command does not run', async () => {
  const device = await fixture.openChat('agentA');
  await device.sendText(buildInstruction('denied.txt'));
  const request = await device.waitForRequest();
  expect(request.action).toMatchObject({
    kind: 'command',
    title: 'node -p 1 >> denied.txt',
  });

  await device.chat.answerRequest(request.id, { isAllowed: false });
  await device.waitForRunEnd();

  expect(device.listItems('request')[0].status).toBe('denied');
  expect(fixture.hasFile('project/denied.txt')).toBe(false);
});

test("a subagent's command can be approved", async () => {
  const device = await fixture.openChat('agentA');
  await device.sendText(DELEGATE_INSTRUCTION);

  await device.chat.answerRequest((await device.waitForRequest()).id, {
    isAllowed: true,
  });
  await device.waitForRunEnd();

  expect(device.listItems('step')).toMatchObject([
    { action: { kind: 'subagent', title: 'Check Node' }, status: 'completed' },
    { action: { title: 'sleep 1' }, status: 'completed' },
    { action: { title: 'node -e 0' }, status: 'completed' },
  ]);
});

test('answers to questions reach the model', async () => {
  const device = await fixture.openChat('agentA');
  await device.sendText('Ask me a question');
  const request = await device.waitForRequest();
  expect(request.questions.map(question => question.header)).toEqual([
    'Harbour',
    'Formats',
  ]);
  const answers = ['A Coruña\\ $HOME', 'JSON, CSV'];

  await device.chat.answerRequest(request.id, { isAllowed: true, answers });
  await device.waitForRunEnd();

  expect(device.listItems('request')).toMatchObject([
    { status: 'allowed', answers },
  ]);
  const [{ output }] = fixture.model.requests.at(-1).toolResults;
  answers.forEach(answer => expect(output).toContain(answer));
});

test('Stop works while an approval waits, after a reconnect', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  await device.sendText(buildInstruction('stopped.txt'));
  await device.waitForRequest();
  proxy.cut();

  await device.chat.stopRun();
  await proxy.restore();
  device.reconnectNow();

  expect((await device.waitForRunEnd()).outcome).toBe('stopped');
  expect(device.listItems('request')[0].status).toBe('expired');
  expect(fixture.hasFile('project/stopped.txt')).toBe(false);
});

test.each(AGENT_CASES)(
  '$name: Stop ends the commands too, and the session resumes',
  async ({ agent }) => {
    const device = await fixture.openChat(agent);
    // The first ignores SIGTERM and leaves the process tree.
    await device.startCommand(
      `(setsid sh -c 'trap "" TERM; exec sleep 601' &); node -e 'setTimeout(() => {}, 602e3)'`,
    );
    const countCommands = async () =>
      (await fixture.listCommandLines()).filter(line =>
        /^(sleep 601|node -e .*602e3)/.test(line),
      ).length;
    await waitUntil(async () => (await countCommands()) === 2);

    await device.chat.stopRun();

    expect((await device.waitForRunEnd()).outcome).toBe('stopped');
    await waitUntil(async () => (await countCommands()) === 0);
    await device.runTurn('Hello');
    expect(device.listTexts('reply').at(-1)).toBe(
      'Scripted reply: this is turn 2.',
    );
  },
);

test('Stop works before the CLI has finished starting', async () => {
  const device = await fixture.openChat('agentB');
  await device.sendText('Reply slowly');
  await waitUntil(() => device.state.activeRun);

  await device.chat.stopRun();

  expect((await device.waitForRunEnd()).outcome).toBe('stopped');
});
