import fc from 'fast-check';
import {
  MAX_BUFFER_BYTES,
  ReplayBuffer,
} from '../../../src/terminal/output/ReplayBuffer';

function appendText(buffer: ReplayBuffer, ...texts: string[]): void {
  for (const text of texts) {
    buffer.appendOutput(Buffer.from(text));
    buffer.trimEntries({ keepUnread: false });
  }
}

function readBatches(buffer: ReplayBuffer) {
  const batches = [];
  for (let batch = buffer.readBatch(); batch; batch = buffer.readBatch()) {
    batches.push(
      batch.type === 'divider'
        ? { text: '|' }
        : {
            text: Buffer.concat(batch.chunks).toString(),
            isReplay: batch.isReplay,
          },
    );
  }
  return batches;
}

const readText = (buffer: ReplayBuffer) =>
  readBatches(buffer)
    .map(({ text }) => text)
    .join('');

afterEach(() => jest.useRealTimers());

test('a snapshot changes neither what the page reads nor what a new page replays', () => {
  const texts = fc.array(fc.string());
  fc.assert(
    fc.property(texts, texts, texts, (covered, readLater, unread) => {
      const buffer = new ReplayBuffer();
      appendText(buffer, ...covered);
      readText(buffer);
      buffer.setCheckpoint();
      appendText(buffer, ...readLater);
      readText(buffer);
      appendText(buffer, ...unread);

      buffer.compactToSnapshot(Buffer.from('snapshot'));

      expect(readText(buffer)).toBe(unread.join(''));
      expect(buffer.unreadByteCount).toBe(0);
      buffer.rewindToStart();
      expect(readText(buffer)).toBe(
        ['snapshot', ...readLater, ...unread].join(''),
      );
    }),
    { seed: 4 },
  );
});

test('only output that no page has read may be answered', () => {
  const buffer = new ReplayBuffer();
  appendText(buffer, 'old');
  readText(buffer);
  appendText(buffer, 'new');

  buffer.rewindToStart();

  expect(readBatches(buffer)).toEqual([
    { text: 'old', isReplay: true },
    { text: 'new', isReplay: false },
  ]);
});

test('a query that has waited for a minute may not be answered', () => {
  jest.useFakeTimers();
  const buffer = new ReplayBuffer();
  appendText(buffer, '\x1b[6n');

  jest.advanceTimersByTime(60_000);

  expect(readBatches(buffer)).toMatchObject([{ isReplay: true }]);
});

test('a query of the previous shell may not be answered', () => {
  const buffer = new ReplayBuffer();
  appendText(buffer, '\x1b[6n');

  buffer.appendDivider(0);

  expect(readBatches(buffer)[0].isReplay).toBe(true);
});

test.each([1, 50_000])(
  'chunks of %d bytes keep the buffer within its limit',
  chunkLength => {
    const buffer = new ReplayBuffer();
    const chunkCount = Math.min(200_000, 20_000_000 / chunkLength);

    for (let index = 0; index < chunkCount; index++) {
      appendText(buffer, 'x'.repeat(chunkLength));
    }

    expect(buffer.byteCount).toBeLessThanOrEqual(MAX_BUFFER_BYTES);
    expect(readText(buffer).length).toBeLessThan(
      (chunkCount * chunkLength) / 3,
    );
  },
);

test('modes that discarded output has set are restored, also from split sequences', () => {
  const buffer = new ReplayBuffer();

  appendText(
    buffer,
    '\x1b[?2004h\x1b[31m\x1b[?10',
    '49;1h\x1b',
    '[?2004l',
    'x'.repeat(MAX_BUFFER_BYTES),
  );

  expect(readBatches(buffer)[0].text).toBe(
    '\x18\x1b[?1049h\x1b[?1h\x1b[?2004l',
  );
});

test('skipping keeps enough lines to fill the scrollback', () => {
  const buffer = new ReplayBuffer();
  appendText(buffer, 'yes\r\n'.repeat(200_000));

  buffer.skipToScrollback();

  const lineCount = readText(buffer).split('\n').length;
  expect(lineCount).toBeGreaterThan(10_500);
  expect(lineCount).toBeLessThan(30_000);
});

test('skipping discards nothing that fits in the scrollback', () => {
  const buffer = new ReplayBuffer();
  const text = `${'x'.repeat(100)}\r\n`.repeat(9000);
  appendText(buffer, text);

  buffer.skipToScrollback();

  expect(readText(buffer)).toBe(text);
});
