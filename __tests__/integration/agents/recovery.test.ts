import { appendFileSync } from 'node:fs';
import fc from 'fast-check';
import {
  buildCodexReply,
  buildCodexRun,
  formatLogLines,
} from '../../support/agentLogLines';
import { killRunProcesses } from '../../support/killRunProcesses';
import { waitUntil } from '../../support/waitUntil';
import { AGENT_CASES, setUpAgentFixture } from './fixture';

const fixture = setUpAgentFixture();

const listCounts = (total: number) => [
  ...Array.from(
    { length: total },
    (_, index) => `Scripted count ${index + 1} of ${total}.`,
  ),
  `Scripted reply: I counted to ${total}.`,
];

test.each(AGENT_CASES)(
  '$name: after a cut at event 3 of 10 and a relaunch, all ten show once, in order',
  async ({ agent }) => {
    const { device, proxy } = await fixture.openProxiedChat(agent);
    await device.sendText('Count to 10');
    await waitUntil(() => device.listItems('reply').length >= 3);
    proxy.cut();
    await device.kill();
    await waitUntil(() => fixture.readLog(device).includes('paguro.runEnded'));

    await proxy.restore();
    await device.restart();
    await device.openChat();

    expect((await device.waitForRunEnd()).outcome).toBe('completed');
    expect(device.listTexts('reply')).toEqual(listCounts(10));
  },
);

test('an instruction whose acknowledgement is lost runs once', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  await device.runTurn('Hello');
  proxy.setRoundTripMs(400);
  await device.sendText('Only once');
  await waitUntil(() => fixture.readLog(device).includes('Only once'));
  proxy.resetConnections();
  proxy.setRoundTripMs(0);

  await device.restart();
  await device.openChat();
  await device.waitForRunEnd();

  expect(device.listTexts('instruction')).toEqual(['Hello', 'Only once']);
  expect(fixture.countTurns('Only once')).toBe(1);
});

test('an instruction cut off during its upload runs once, whole', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentB');
  const text = `${'word '.repeat(30_000)}end`;
  const cut = proxy.cutAfterBytes(100_000);
  await device.sendText(text);
  await cut;

  await proxy.restore();
  device.reconnectNow();
  await device.waitForRunEnd();

  expect(fixture.model.requests.map(request => request.instructions)).toEqual([
    [text],
  ]);
});

test('an instruction sent offline runs after a relaunch, with its chat closed', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  proxy.cut();
  await device.sendText('From the tunnel');
  await device.restart();
  expect(device.host.mostUrgentChat.activity).toBe('working');

  await proxy.restore();
  device.reconnectNow();

  await waitUntil(() => device.host.mostUrgentChat.activity === 'unread');
  expect(fixture.countTurns('From the tunnel')).toBe(1);
});

test('an instruction cancelled offline returns to the draft and never runs', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  proxy.cut();
  await device.sendText('First');
  await device.sendText('Second');

  await device.chat.stopRun();
  expect(device.state.draft.text).toBe('First\n\nSecond');

  await proxy.restore();
  device.reconnectNow();
  await device.runTurn('Third');
  expect(fixture.model.requests.map(request => request.instructions)).toEqual([
    ['Third'],
  ]);
});

test('an instruction cancelled after a failed upload returns to the draft once the server confirms', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  const text = 'x'.repeat(150_000);
  const cut = proxy.cutAfterBytes(100_000);
  await device.sendText(text);
  await cut;

  await device.chat.stopRun();
  expect(device.state.stoppingRunIds).toHaveLength(1);
  await proxy.restore();
  device.reconnectNow();

  await waitUntil(() => device.state.draft.text === text);
  expect(device.state).toMatchObject({
    items: [],
    queuedInstructions: [],
    stoppingRunIds: [],
  });
});

test('a run killed by a reboot shows as interrupted, even if its PID is in use again', async () => {
  const { server } = fixture;
  const device = await fixture.openChat('agentA');
  // Claude Code writes its transcript late, so a kill in the first turn can lose the session.
  await device.runTurn('Hello');
  await device.sendText('Run `node -e 0`');
  await device.waitForRequest();
  const runId = device.state.activeRun.id;
  await device.kill();
  await killRunProcesses(fixture.server, runId);
  await server.runCommand('ln -sfn "$2" ".paguro/chats/$1/lock"', [
    device.chatId,
    `${runId}:${process.pid}`,
  ]);

  await device.restart();
  await device.openChat();

  expect((await device.waitForRunEnd()).outcome).toBe('interrupted');
  expect(device.listItems('request')[0].status).toBe('expired');
  expect((await device.runTurn('Go on')).outcome).toBe('completed');
});

test('a run that dies while it is followed shows as interrupted', async () => {
  const device = await fixture.openChat('agentA');
  await device.sendText('Run `node -e 0`');
  await device.waitForRequest();

  await killRunProcesses(fixture.server, device.state.activeRun.id);

  expect((await device.waitForRunEnd()).outcome).toBe('interrupted');
});

test('a chat whose log was deleted keeps its history and its session', async () => {
  const device = await fixture.openChat('agentA');
  await device.runTurn('Hello');
  await fixture.server.runCommand('rm -r ".paguro/chats/$1"', [device.chatId]);

  await device.runTurn('Hello again');

  expect(device.listTexts('instruction')).toEqual(['Hello', 'Hello again']);
  expect(device.listTexts('reply').at(-1)).toBe(
    'Scripted reply: this is turn 2.',
  );
});

test('an unknown event is skipped and a 5 MB result is clipped', async () => {
  const device = await fixture.openChat('agentB');
  await device.runTurn('Hello');
  const output = `start${'ñ'.repeat(2_500_000)}end`;
  const run = buildCodexRun('Print a lot', [
    { type: 'weather.changed', item: { type: 'agent_message' } },
    { type: 'item.completed', item: { id: '1', type: 'hologram' } },
    {
      type: 'item.completed',
      item: {
        id: '2',
        type: 'command_execution',
        command: 'cat big',
        aggregated_output: output,
      },
    },
    buildCodexReply('Done'),
  ]);

  appendFileSync(fixture.getLogPath(device), formatLogLines(run));

  await waitUntil(() => device.listItems('runEnd').length === 2);
  const [instruction, step, reply] = device.state.items.slice(3);
  expect([instruction.type, step.type, reply.text]).toEqual([
    'instruction',
    'step',
    'Done',
  ]);
  expect(step).toMatchObject({
    isClipped: true,
    output: expect.stringMatching(/^startñ+\n…\nñ+end$/),
  });
  expect(step.output.length).toBeLessThanOrEqual(8_000);
});

test('a log from a newer version is refused and left as it is', async () => {
  const device = await fixture.openChat('agentA');
  const log = '{"type":"paguro.log","version":2,"id":"x"}\n';
  fixture.server.writeFile(fixture.getLogPath(device), log);

  await device.sendText('Hello');

  expect((await waitUntil(() => device.state.error)).code).toBe(
    'agentLogTooNew',
  );
  expect(fixture.readLog(device)).toBe(log);
});

test('30 random cuts and relaunches during runs lose and repeat nothing', async () => {
  const { device, proxy } = await fixture.openProxiedChat('agentA');
  const faults = fc.sample(
    fc.record({
      agent: fc.constantFrom('agentA', 'agentB'),
      direction: fc.constantFrom('upload', 'download'),
      byteCount: fc.integer({ min: 1, max: 9_000 }),
      isRelaunched: fc.boolean(),
    }),
    { seed: 4, numRuns: 30, unbiased: true },
  );
  const sentTexts = { agentA: [], agentB: [] };

  for (const { agent, direction, byteCount, isRelaunched } of faults) {
    await device.openChat(agent);
    await waitUntil(() => device.isConnected);
    let isCut = false;
    void proxy.cutAfterBytes(byteCount, direction).then(() => (isCut = true));
    await waitUntil(async () => {
      if (
        !device.state.activeRun &&
        device.state.queuedInstructions.length === 0
      ) {
        sentTexts[agent].push(
          `Count to 3 (${agent}, ${sentTexts[agent].length})`,
        );
        await device.sendText(sentTexts[agent].at(-1));
      }
      return isCut;
    });
    await proxy.restore();
    await (isRelaunched ? device.restart() : device.reconnectNow());
  }

  for (const { agent } of AGENT_CASES) {
    await device.openChat(agent);
    await device.waitForRunEnd();
    while (device.state.hasEarlierItems) {
      await device.chat.loadEarlierItems();
    }
    const texts = sentTexts[agent];
    expect(device.listTexts('instruction')).toEqual(texts);
    expect(device.listTexts('reply')).toEqual(
      texts.flatMap(() => listCounts(3)),
    );
    expect(device.listItems('step').map(step => step.output.trim())).toEqual(
      texts.flatMap(() => ['1', '2', '3']),
    );
    expect(texts.map(fixture.countTurns)).toEqual(texts.map(() => 1));
  }
}, 240_000);
