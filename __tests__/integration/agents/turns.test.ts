import { waitUntil } from '../../support/waitUntil';
import { AGENT_CASES, PNG_IMAGE, setUpAgentFixture } from './fixture';

const fixture = setUpAgentFixture();

describe.each(AGENT_CASES)('$name', ({ agent }) => {
  test('the model sees the earlier turns after an app restart', async () => {
    const device = await fixture.openChat(agent);
    await device.runTurn('Hello');
    await device.restart();
    await device.openChat();

    const runEnd = await device.runTurn('Hello again');

    expect(runEnd).toMatchObject({ outcome: 'completed', failure: null });
    expect(fixture.model.requests.at(-1).instructions).toEqual([
      'Hello',
      'Hello again',
    ]);
    expect(device.listTexts('reply').at(-1)).toBe(
      'Scripted reply: this is turn 2.',
    );
  });

  test('text reaches the model unchanged', async () => {
    const device = await fixture.openChat(agent);
    const text =
      '/clear --help $(touch injected) \'a\' "b" \\n %s\n\n\tañó 日本 🦀 \u2028 end';

    await device.runTurn(text);

    expect(fixture.model.requests.at(-1).instructions).toEqual([text]);
    expect(device.listTexts('instruction')).toEqual([text]);
  });

  test("a created file is listed as changed and has the account's usual mode", async () => {
    const { server } = fixture;
    const device = await fixture.openChat(agent);

    const { changedFiles } = await device.runTurn(`Create ${agent}.txt`);

    const path = `${server.projectDirectory}/${agent}.txt`;
    expect(changedFiles).toEqual([{ path, change: 'added' }]);
    const [mode, usualMode] = (
      await server.runCommand('touch usual; stat -c %a "$1" usual', [path])
    ).split('\n');
    expect(mode).toBe(usualMode);
  });

  test('a plan gives a task list and commands with their output', async () => {
    const device = await fixture.openChat(agent);

    const { tasks } = await device.runTurn('Make a plan');

    expect(tasks).toMatchObject([
      { text: 'List the files', status: 'completed' },
      { text: 'Read the history', status: 'completed' },
      { text: 'Check the work tree', status: 'completed' },
    ]);
    expect(device.listItems('step')).toMatchObject([
      {
        action: { kind: 'command', title: 'ls' },
        output: expect.stringContaining('README.md'),
      },
      { action: { title: 'git log --oneline' }, status: 'completed' },
      { action: { title: 'git status --short' }, status: 'completed' },
    ]);
  });

  test('five images reach the model and stay out of git status', async () => {
    const { server } = fixture;
    const directory = `it's ${agent}, "año"`;
    await server.runCommand('git init -q "$1"', [directory]);
    const device = await fixture.openChat(agent, server, {
      defaultPath: directory,
    });
    device.platform.controls.queuePickedFiles(Array(5).fill(PNG_IMAGE));
    await device.chat.attachImages();

    await device.runTurn('');

    expect(fixture.model.requests.at(-1).imageCount).toBe(5);
    expect(
      await server.runCommand('git -C "$1" status --porcelain', [directory]),
    ).toBe('');
  });

  test.each([
    ['Use an expired key', 'the API key is not valid'],
    ['Exceed the quota', /quota/i],
  ])(
    'the refusal of "%s" shows its text and is not retried',
    async (text, expectedDetail) => {
      const device = await fixture.openChat(agent);

      const runEnd = await device.runTurn(text);

      expect(runEnd).toMatchObject({
        outcome: 'failed',
        failure: {
          reason: 'providerError',
          detail: expect.stringMatching(expectedDetail),
        },
      });
      expect(device.listTexts('reply')).toEqual([]);
      expect(fixture.countTurns(text)).toBe(1);
    },
  );

  test('a deleted session is reported as gone, and a new one keeps the history', async () => {
    const device = await fixture.openChat(agent);
    await device.runTurn('Hello');
    const { remoteSessionId } = device.host.currentChat;
    await fixture.server.runCommand('find . -name "*$1.jsonl" -delete', [
      remoteSessionId,
    ]);

    const { failure } = await device.runTurn('Still there?');
    expect(failure.reason).toBe('sessionGone');
    await device.chat.resendLastInstruction({ startsNewSession: true });

    expect((await device.waitForRunEnd()).outcome).toBe('completed');
    expect(fixture.model.requests.at(-1).instructions).toEqual([
      'Still there?',
    ]);
    expect(device.listTexts('instruction')[0]).toBe('Hello');
    expect([null, remoteSessionId]).not.toContain(
      device.host.currentChat.remoteSessionId,
    );
  });

  test('a chat resumes in its own directory after the project path has changed', async () => {
    const device = await fixture.openChat(agent);
    await device.runTurn('Hello');
    const firstChatId = device.chatId;
    await device.agents.setProjectPath(device.hostId, '~/project/data');
    await device.openChat();
    await device.runTurn(`Create second-${agent}.txt`);

    await device.agents.selectChat(firstChatId);
    await device.openChat();
    await device.runTurn(`Create first-${agent}.txt`);

    expect(fixture.hasFile(`project/data/second-${agent}.txt`)).toBe(true);
    expect(fixture.hasFile(`project/first-${agent}.txt`)).toBe(true);
    expect(fixture.model.requests.at(-1).instructions[0]).toBe('Hello');
  });
});

test("Claude Code's reply is shown while it streams, and Stop keeps it", async () => {
  const device = await fixture.openChat('agentA');
  await device.sendText('Reply slowly');

  const reply = await waitUntil(() =>
    device.listItems('reply').find(item => item.text.includes('Section 1')),
  );
  expect(reply.isStreaming).toBe(true);
  await device.chat.stopRun();

  expect((await device.waitForRunEnd()).outcome).toBe('stopped');
  expect(device.listItems('reply')).toMatchObject([
    {
      id: reply.id,
      isStreaming: false,
      text: expect.stringContaining('Section 1'),
    },
  ]);
});

test("Claude Code's edit shows its diff", async () => {
  const device = await fixture.openChat('agentA');

  const { changedFiles } = await device.runTurn('Fix src/server.js');

  const [read, edit] = device.listItems('step');
  expect(read.action.kind).toBe('read');
  expect(edit.action.diff).toMatch(
    /^@@ -7,7 \+7,7 @@\n.*\n- +\/\/ TODO.*\n\+ +\/\/ Seen by/s,
  );
  expect(changedFiles).toMatchObject([{ change: 'modified' }]);
});

test('instructions sent during a run start after it, in order', async () => {
  const device = await fixture.openChat('agentB');

  await device.sendText('One');
  await device.sendText('Two');
  await device.runTurn('Three');

  expect(fixture.model.requests.map(request => request.instructions)).toEqual([
    ['One'],
    ['One', 'Two'],
    ['One', 'Two', 'Three'],
  ]);
});

test('an image for a read-only directory is refused with its path', async () => {
  const device = await fixture.openChat('agentA', fixture.server, {
    defaultPath: '~/locked',
  });
  await fixture.server.runCommand('mkdir -m 555 locked');
  await device.attachImage(PNG_IMAGE);

  await device.sendText('Look');

  expect(await waitUntil(() => device.state.error)).toMatchObject({
    code: 'agentProjectReadOnly',
    params: { path: fixture.server.resolvePath('locked') },
  });
});

test('an instruction for a missing directory waits, and runs once it exists', async () => {
  const device = await fixture.openChat('agentA', fixture.server, {
    defaultPath: '~/later',
  });
  await device.sendText('Hello');

  expect(await waitUntil(() => device.state.error)).toMatchObject({
    code: 'agentProjectMissing',
    params: { path: fixture.server.resolvePath('later') },
  });
  expect(device.host.mostUrgentChat.activity).toBe('needsInput');
  await fixture.server.runCommand('mkdir later');
  device.chat.retry();

  expect((await device.waitForRunEnd()).outcome).toBe('completed');
});
