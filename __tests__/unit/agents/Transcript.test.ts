import fc from 'fast-check';
import { AGENT_IDS } from '../../../src/agents/agentIds';
import { AGENTS } from '../../../src/agents/agents';
import { ChatFiles } from '../../../src/agents/ChatFiles';
import { applyLogLine } from '../../../src/agents/transcript/applyLogLine';
import {
  PAGE_SIZE,
  Transcript,
} from '../../../src/agents/transcript/Transcript';
import {
  buildCodexReply,
  buildCodexRun,
  buildRunStarted,
} from '../../support/agentLogLines';
import { createMemoryDeviceFiles } from '../../support/memoryStorage';
import { generateLogRecords, PROPERTY_OPTIONS } from './logArbitraries';

const STATE_PATH = '/data/chats/chat/transcript';

function openTranscript(deviceFiles, reportUnreadableRecords = jest.fn()) {
  return Transcript.open(
    new ChatFiles(deviceFiles, { reportUnreadableRecords }, 'chat'),
  );
}

/** Continues from the stored offset, which here counts records instead of bytes. */
async function storeRecords(
  transcript: Transcript,
  records: unknown[],
  { agent = 'agentB', batchSize = 10 } = {},
) {
  const { state } = transcript;
  while (state.offset < records.length) {
    for (const record of records.slice(
      state.offset,
      state.offset + batchSize,
    )) {
      applyLogLine(state, JSON.stringify(record), AGENTS[agent]);
      state.offset++;
    }
    await transcript.save();
  }
}

async function listAllItems(deviceFiles) {
  const transcript = await openTranscript(deviceFiles);
  while (transcript.hasEarlierItems()) {
    await transcript.loadEarlierItems();
  }
  return transcript.listItems();
}

const buildTurns = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    buildCodexRun(`Question ${index}`, [buildCodexReply('Answer')]),
  ).flat();

test.each(AGENT_IDS)(
  '%s: a kill before any write loses and repeats nothing',
  async agent => {
    const launch = fc.record({
      writeCount: fc.nat(12),
      batchSize: fc.integer({ min: 1, max: 80 }),
    });
    await fc.assert(
      fc.asyncProperty(
        generateLogRecords(agent),
        fc.array(launch),
        async (records, launches) => {
          const expectedFiles = createMemoryDeviceFiles();
          await storeRecords(await openTranscript(expectedFiles), records, {
            agent,
            batchSize: Infinity,
          });

          const deviceFiles = createMemoryDeviceFiles();
          for (let { writeCount, batchSize } of [
            ...launches,
            { writeCount: Infinity, batchSize: 3 },
          ]) {
            const writeText = (path, text) =>
              writeCount-- > 0
                ? deviceFiles.writeText(path, text)
                : Promise.reject(new Error('Killed'));
            const transcript = await openTranscript({
              ...deviceFiles,
              writeText,
            });
            await Promise.allSettled([
              storeRecords(transcript, records, { agent, batchSize }),
            ]);
          }

          expect(await listAllItems(deviceFiles)).toEqual(
            await listAllItems(expectedFiles),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);

describe('a chat of 2,000 messages', () => {
  const deviceFiles = createMemoryDeviceFiles();
  const writeText = jest.spyOn(deviceFiles, 'writeText');
  beforeAll(async () =>
    storeRecords(await openTranscript(deviceFiles), buildTurns(1_000)),
  );

  test('opens by reading one file of at most two pages', async () => {
    const readText = jest.fn(deviceFiles.readText);

    const transcript = await openTranscript({ ...deviceFiles, readText });

    expect(readText).toHaveBeenCalledTimes(1);
    expect(transcript.listItems().length).toBeLessThan(2 * PAGE_SIZE);
  });

  test('wrote no more at its end than near its start', () => {
    const sizes = writeText.mock.calls.map(([, text]) => text.length);

    expect(Math.max(...sizes.slice(-100))).toBeLessThan(
      1.05 * Math.max(...sizes.slice(0, 100)),
    );
  });

  test('pages back to its first message, in order', async () => {
    const instructions = (await listAllItems(deviceFiles)).filter(
      item => item.type === 'instruction',
    );

    expect(instructions.map(item => item.text)).toEqual(
      Array.from({ length: 1_000 }, (_, index) => `Question ${index}`),
    );
  });

  test('loads a page once when asked twice at the same time', async () => {
    const transcript = await openTranscript(deviceFiles);

    await Promise.all([
      transcript.loadEarlierItems(),
      transcript.loadEarlierItems(),
    ]);

    const ids = transcript.listItems().map(item => item.id);
    expect(new Set(ids).size).toBe(ids.length);
  });
});

test('a command that keeps running does not make the state file grow', async () => {
  const transcript = await openTranscript(createMemoryDeviceFiles());
  const command = {
    id: 'server',
    type: 'command_execution',
    command: 'npm start',
  };

  await storeRecords(transcript, [
    buildRunStarted('Start the server'),
    { type: 'item.started', item: command },
    ...Array.from({ length: 500 }, () => buildCodexReply('Still working')),
  ]);

  expect(transcript.state.items.length).toBeLessThanOrEqual(5 * PAGE_SIZE);
  expect(transcript.listItems()).toHaveLength(502);
});

test.each([
  ['invalid', '{"version":1,"data":'],
  ['newerVersion', '{"version":99,"data":{}}'],
])(
  'a state file that is %s is reported and kept, and the chat is rebuilt beside it',
  async (reason, content) => {
    const deviceFiles = createMemoryDeviceFiles();
    const reportUnreadableRecords = jest.fn();
    await deviceFiles.writeText(STATE_PATH, content);

    await storeRecords(
      await openTranscript(deviceFiles, reportUnreadableRecords),
      buildTurns(20),
    );

    expect(reportUnreadableRecords).toHaveBeenCalledWith([
      { storageKey: STATE_PATH, reason },
    ]);
    expect(await deviceFiles.readText(STATE_PATH)).toBe(content);
    expect(await listAllItems(deviceFiles)).toHaveLength(60);
  },
);
