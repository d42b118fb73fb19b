import { createPatch } from 'diff';
import fc from 'fast-check';
import { parseDiffLines } from '../../../src/utils/diffLines';

test("every line has its own text and number, even one that looks like a diff's header", () => {
  const lines = fc.array(
    fc.constantFrom('a', 'b', '', '-- x', '++ y', '@@ -1 +1 @@', '\\ z'),
    { maxLength: 30, size: 'max' },
  );
  const joinLines = texts => texts.map(text => `${text}\n`).join('');
  fc.assert(
    fc.property(lines, lines, (oldLines, newLines) => {
      const diffLines = parseDiffLines(
        createPatch('f', joinLines(oldLines), joinLines(newLines)),
      );
      const countLines = kind =>
        diffLines.filter(line => line.kind === kind).length;

      expect(countLines('added') - countLines('removed')).toBe(
        newLines.length - oldLines.length,
      );
      for (const { kind, text, lineNumber } of diffLines.filter(
        line => line.kind !== 'hunk',
      )) {
        expect(text).toBe(
          (kind === 'removed' ? oldLines : newLines)[lineNumber - 1],
        );
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a missing final newline is marked', () => {
  const kinds = parseDiffLines(createPatch('f', 'a\n', 'a')).map(
    line => line.kind,
  );

  expect(kinds).toEqual(['hunk', 'removed', 'added', 'noNewline']);
});
