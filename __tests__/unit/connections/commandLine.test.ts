import fc from 'fast-check';
import {
  buildCommandLine,
  filterStartupOutput,
  START_MARKER,
} from '../../../src/services/connections/commandLine';

test('output after the start marker is kept exactly, however it is chunked', () => {
  const noise = fc.string({ maxLength: 3_000, size: 'max' });
  const outputs = fc.array(
    fc.oneof(fc.constant(START_MARKER), fc.string({ unit: 'binary' })),
  );
  const chunkSizes = fc.oneof(
    fc.integer({ min: 1, max: 9 }),
    fc.integer({ min: 1, max: 4_000 }),
  );

  fc.assert(
    fc.property(noise, outputs, chunkSizes, (preamble, parts, chunkSize) => {
      const chunks = [];
      const { listener } = filterStartupOutput({
        onStdout: chunk => chunks.push(chunk),
      });
      const bytes = Buffer.from(preamble + START_MARKER + parts.join(''));
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        listener.onStdout(bytes.subarray(offset, offset + chunkSize));
      }
      expect(Buffer.concat(chunks).toString()).toBe(parts.join(''));
    }),
    { seed: 30, numRuns: 300 },
  );
});

test('an argument with a NUL byte is refused', () => {
  expect(() =>
    buildCommandLine({ script: 'rm -- "$1"', args: ['a\0b'] }),
  ).toThrow(expect.objectContaining({ code: 'commandHasNullByte' }));
});
