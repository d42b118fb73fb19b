import { waitUntil } from '../../support/waitUntil';
import { AGENT_CASES, PNG_IMAGE, setUpAgentFixture } from './fixture';

const fixture = setUpAgentFixture();

const PNG_URI = `data:image/png;base64,${PNG_IMAGE.content.toString('base64')}`;

test('the agent, mode, directory, messages and draft are there after a relaunch offline', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentB');
  await device.agents.setMode(device.hostId, 'readOnly');
  await device.agents.setProjectPath(device.hostId, '~/project/src');
  await device.runTurn('Hello');
  device.chat.setDraftText('Half a thought');
  await device.attachImage(PNG_IMAGE);
  const { items, draft } = device.state;

  proxy.cut();
  await device.restart();

  expect(device.host).toMatchObject({
    rememberedAgent: 'agentB',
    mode: 'readOnly',
    currentChat: {
      agent: 'agentB',
      projectPath: '~/project/src',
      title: 'Hello',
    },
  });
  await device.openChat();
  expect(device.state).toMatchObject({ items, draft });
  expect(await device.chat.readImageUri(draft.imageNames[0])).toBe(PNG_URI);
});

test('a run goes on in its own chat after a switch of agent, and each agent resumes its own session', async () => {
  const device = await fixture.openChat('agentA');
  await device.sendText('For Claude');
  await device.openChat('agentB');
  await device.runTurn('For Codex');
  await waitUntil(() => device.host.mostUrgentChat?.activity === 'unread');
  expect(device.listTexts('instruction')).toEqual(['For Codex']);

  await device.openChat('agentA');
  await device.runTurn('Again');

  expect(fixture.model.requests.at(-1)).toMatchObject({
    provider: 'anthropic',
    instructions: ['For Claude', 'Again'],
  });
});

test('with the chat closed, Open sessions goes from working to needs input to unread', async () => {
  const device = await fixture.openChat('agentA');
  const listStates = () =>
    device.services.sessions.store
      .getState()
      .sessions.map(({ state }) => state);
  await device.sendText('Run `node -e 0`');
  await device.restart();
  expect(listStates()).toEqual(['working']);

  await waitUntil(() => listStates()[0] === 'needsInput');
  await device.chat.answerRequest((await device.waitForRequest()).id, {
    isAllowed: true,
  });
  await waitUntil(() => listStates()[0] === 'unread');
  await device.openChat();

  expect(listStates()).toEqual([]);
});

test('catching up at launch never prompts', async () => {
  const device = await fixture.openChat('agentA');
  await device.sendText('Hello');
  await device.services.hosts.updateHost(device.hostId, {}, '');

  await device.restart();

  const { store, promptStore } = device.services.connections;
  const error = await waitUntil(
    () => store.getState().statuses.get(device.hostId)?.error,
  );
  expect(error.code).toBe('loginNeedsInput');
  expect(promptStore.getState().prompts).toEqual([]);
});

test.each(AGENT_CASES)(
  '$name: a second device rebuilds the chat and continues its session',
  async ({ agent }) => {
    const first = await fixture.openChat(agent);
    await first.attachImage(PNG_IMAGE);
    await first.runTurn('Count to 2');

    const second = await fixture.openSecondDevice(first);
    await second.waitForRunEnd();

    expect(second.state.items).toEqual(first.state.items);
    expect(
      await second.chat.readImageUri(
        second.listItems('instruction')[0].imageNames[0],
      ),
    ).toBe(PNG_URI);
    await second.runTurn('From the tablet');
    await waitUntil(
      () =>
        first.listTexts('reply').at(-1) === 'Scripted reply: this is turn 2.',
    );
  },
);

test('instructions sent from two devices at once run one after the other', async () => {
  const first = await fixture.openChat('agentA');
  await first.runTurn('Hello');
  const second = await fixture.openSecondDevice(first);
  await waitUntil(() => second.setup?.clis && !second.state.isCatchingUp);

  await Promise.all([first.runTurn('Phone'), second.runTurn('Tablet')]);

  expect(
    fixture.model.requests.map(request => request.instructions.length),
  ).toEqual([1, 2, 3]);
});

test('a chat deleted offline is stopped and removed from the server at the next login', async () => {
  const server = await fixture.startServer();
  const { device, proxy } = await fixture.openProxiedChat('agentA', server);
  await device.attachImage(PNG_IMAGE);
  await device.sendText('Run `node -e 0`');
  await device.waitForRequest();
  const { chatId } = device;
  proxy.cut();

  await device.agents.deleteChat(chatId);
  expect(device.host).toMatchObject({
    chats: [],
    currentChat: { agent: 'agentA', title: '' },
  });
  await device.kill();
  await proxy.restore();
  await device.restart();

  await waitUntil(
    async () =>
      !JSON.stringify(await device.platform.controls.dumpStorage()).includes(
        `/${chatId}`,
      ),
  );
  expect(await server.runCommand('ls .paguro/chats')).toBe('');
  expect(fixture.hasFile('project/.paguro', server)).toBe(false);
  expect((await fixture.listCommandLines(server)).join('\n')).not.toContain(
    'stream-json',
  );
});

test('deleting a host offline leaves nothing of its chats on the device', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  proxy.cut();
  await device.sendText('Hello');

  await device.services.hosts.deleteHost(device.hostId);

  await waitUntil(async () => {
    const { storage, deviceFiles } =
      await device.platform.controls.dumpStorage();
    return !/agent|chats/i.test(
      Object.keys({ ...storage, ...deviceFiles }).join(),
    );
  });
  expect(device.services.sessions.store.getState().sessions).toEqual([]);
});

test('leaving a finished chat leaves no process on the server', async () => {
  const server = await fixture.startServer();
  const device = await fixture.openChat('agentA', server);
  await device.runTurn('Hello');

  device.leaveChat();

  await waitUntil(
    async () =>
      !/tail|run\.\d+\.sh|claude/.test(
        (await fixture.listCommandLines(server)).join('\n'),
      ),
  );
  expect(await server.runCommand('stat -c %a .paguro')).toBe('700\n');
});
