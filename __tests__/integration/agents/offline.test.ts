// What the device does on its own. Every host here is behind a cut proxy.
import { startDelayProxy } from '../../../dev/servers/delayProxy';
import { waitUntil } from '../../support/waitUntil';
import { PNG_IMAGE, setUpAgentFixture } from './fixture';
import type { TestDevice } from './TestDevice';

const fixture = setUpAgentFixture();
let port: number;
let device: TestDevice;

beforeEach(async () => {
  const proxy = fixture.stopAfterTest(
    await startDelayProxy({ targetPort: fixture.server.port }),
  );
  proxy.cut();
  port = proxy.port;
  device = await fixture.openChat('agentA', fixture.server, { port });
});

test('hosts never share an agent, a mode or a draft', async () => {
  device.chat.setDraftText('For the first host');
  const otherHostId = await device.addHost(fixture.server, { port });

  await device.agents.selectAgent(otherHostId, 'agentB');
  await device.agents.setMode(otherHostId, 'readOnly');

  expect(device.host).toMatchObject({
    rememberedAgent: 'agentA',
    mode: 'projectWrite',
  });
  device.hostId = otherHostId;
  await device.openChat('agentA');
  expect(device.state.draft.text).toBe('');
});

test.each([
  ['~', 'readOnly'],
  ['~/', 'readOnly'],
  ['/', 'readOnly'],
  ['/srv/app', 'projectWrite'],
])('in %s, the default mode is %s', async (projectPath, expectedMode) => {
  await device.agents.setProjectPath(device.hostId, projectPath);

  expect(device.host.mode).toBe(expectedMode);
});

test('a chosen mode applies in the home directory too', async () => {
  await device.agents.setProjectPath(device.hostId, '~');

  await device.agents.setMode(device.hostId, 'projectWrite');
  await device.agents.selectAgent(device.hostId, 'agentB');

  expect(device.host.mode).toBe('projectWrite');
});

test('a switch of agent reaches the store at once, in one step', () => {
  const shownAgents = [];
  device.agents.store.subscribe(() =>
    shownAgents.push(device.host.currentChat?.agent),
  );

  void device.agents.selectAgent(device.hostId, 'agentB');

  expect(shownAgents).toEqual(['agentB']);
});

test('each agent keeps its own draft', async () => {
  device.chat.setDraftText('For Claude');
  await device.openChat('agentB');
  expect(device.state.draft.text).toBe('');

  await device.openChat('agentA');

  expect(device.state.draft.text).toBe('For Claude');
});

test('a change of directory starts a new chat and takes the draft along', async () => {
  await device.sendText('Hello');
  device.chat.setDraftText('Next');
  await device.attachImage(PNG_IMAGE);
  const { draft } = device.state;

  await device.agents.setProjectPath(device.hostId, '/srv/other');

  expect(device.host.chats).toMatchObject([
    { title: 'Hello', projectPath: '~/project' },
  ]);
  expect(device.host.currentChat.projectPath).toBe('/srv/other');
  expect(device.state.draft).toEqual(draft);
  expect(await device.chat.readImageUri(draft.imageNames[0])).toContain(
    PNG_IMAGE.content.toString('base64'),
  );
});

test('a memory record from a stale device drops no chat', async () => {
  const staleMemory = device.agents.memories.getRecord(device.hostId);
  await device.sendText('First');
  await device.agents.startNewChat(device.hostId);
  await device.sendText('Second');

  await device.agents.memories.saveRecord({
    ...staleMemory,
    currentChatIds: {},
  });

  expect(device.host.chats.map(chat => chat.title).sort()).toEqual([
    'First',
    'Second',
  ]);
});

test('a change is newer than a synced record from a device whose clock is ahead', async () => {
  const { memories } = device.agents;
  const updatedAt = Date.now() + 3_600_000;
  await memories.saveRecord({
    ...memories.getRecord(device.hostId),
    updatedAt,
  });

  await device.agents.selectAgent(device.hostId, 'agentB');

  expect(memories.getRecord(device.hostId).updatedAt).toBeGreaterThan(
    updatedAt,
  );
});

test('opening a chat and typing change no synced record', async () => {
  await device.sendText('Hello');
  const listRecords = () => [
    device.agents.memories.listRecords(),
    device.agents.chats.listRecords(),
  ];
  const records = listRecords();

  await device.restart();
  await device.openChat();
  device.chat.setDraftText('A private thought');
  await device.attachImage(PNG_IMAGE);

  expect(listRecords()).toEqual(records);
});

test('a chat deleted by sync is removed from the device', async () => {
  await device.sendText('Hello');

  await device.agents.chats.deleteRecord(device.chatId);

  await waitUntil(
    async () =>
      Object.keys((await device.platform.controls.dumpStorage()).deviceFiles)
        .length === 0,
  );
  expect(device.services.sessions.store.getState().sessions).toEqual([]);
});

test("a change of the host's address withdraws the choice of API key", async () => {
  const { setup } = device.agents;
  await setup.saveApiKey('agentA', 'sk-practice-key');
  await setup.setUsesApiKey(device.hostId, 'agentA', true);
  const readRecord = async () =>
    (await device.platform.controls.dumpStorage()).storage[
      'paguro/agentApiKeys/agentA'
    ];
  expect(await readRecord()).toContain(device.hostId);

  await device.services.hosts.updateHost(device.hostId, { username: 'other' });

  await waitUntil(async () => !(await readRecord()).includes(device.hostId));
});

test('a double tap on Send queues one instruction', async () => {
  device.chat.setDraftText('Hello');

  await Promise.all([device.chat.sendDraft(), device.chat.sendDraft()]);

  expect(device.state.queuedInstructions).toHaveLength(1);
});

test.each(['deviceFiles', 'storage'])(
  'Send fails and keeps the draft when %s is full',
  async storeName => {
    device.platform.controls.setWritesFailing(storeName, true);

    await expect(device.sendText('Hello')).rejects.toMatchObject({
      code: 'storageWriteFailed',
    });

    expect(device.state).toMatchObject({
      draft: { text: 'Hello' },
      queuedInstructions: [],
    });
  },
);

test('an instruction over the limit is refused and stays in the draft', async () => {
  const text = 'x'.repeat(200_001);

  await expect(device.sendText(text)).rejects.toMatchObject({
    code: 'agentInstructionTooLong',
  });

  expect(device.state.draft.text).toBe(text);
});

test('a sixth image is refused', async () => {
  device.platform.controls.queuePickedFiles(Array(7).fill(PNG_IMAGE));
  await device.chat.attachImages();

  await expect(device.attachImage(PNG_IMAGE)).rejects.toMatchObject({
    code: 'agentTooManyImages',
  });

  expect(device.state.draft.imageNames).toHaveLength(5);
});
