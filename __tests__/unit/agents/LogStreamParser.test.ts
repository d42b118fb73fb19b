import fc from 'fast-check';
import {
  CONTROL_PREFIX,
  LogStreamParser,
} from '../../../src/agents/runs/LogStreamParser';

function parseChunks(chunks: Uint8Array[]) {
  const calls = [];
  const parser = new LogStreamParser({
    onLine: (line, endOffset) => calls.push([line, endOffset]),
    onCaughtUp: status => calls.push(status),
  });
  chunks.forEach(chunk => parser.pushChunk(chunk));
  return calls;
}

test('lines and their byte offsets do not depend on where chunks end', () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: 'grapheme' })),
      fc.array(fc.nat()),
      (lines, cuts) => {
        const bytes = Buffer.from(
          `${lines.map(line => `${line}\n`).join('')}unfinished`,
        );
        const offsets = [
          0,
          ...cuts.map(cut => cut % bytes.length).sort((a, b) => a - b),
        ];
        const chunks = offsets.map((offset, index) =>
          bytes.subarray(offset, offsets[index + 1]),
        );

        let endOffset = 0;
        expect(parseChunks(chunks)).toEqual(
          lines.map(line => [line, (endOffset += Buffer.byteLength(line) + 1)]),
        );
      },
    ),
    { seed: 1 },
  );
});

test('invalid UTF-8 counts by its bytes', () => {
  expect(parseChunks([Buffer.from([0xff, 0xfe, 0x0a])])).toEqual([
    ['\ufffd\ufffd', 3],
  ]);
});

test('skipped bytes count towards the offset, and control lines do not', () => {
  const stream = `${CONTROL_PREFIX}skip 100\na\n${CONTROL_PREFIX}skip 50\n${CONTROL_PREFIX}idle\nb\n`;

  expect(parseChunks([Buffer.from(stream)])).toEqual([
    ['a', 102],
    'idle',
    ['b', 154],
  ]);
});

test('a line over 32 MB is dropped, and the next one is read', () => {
  const megabyte = Buffer.alloc(2 ** 20, 'x');

  expect(
    parseChunks([...Array(33).fill(megabyte), Buffer.from('\nnext\n')]),
  ).toEqual([
    ['', 33 * 2 ** 20 + 1],
    ['next', 33 * 2 ** 20 + 6],
  ]);
});
