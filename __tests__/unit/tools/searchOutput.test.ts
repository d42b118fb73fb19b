import fc from 'fast-check';
import { createExcerpt } from '../../../src/services/search/createExcerpt';
import { MatchParser } from '../../../src/services/search/MatchParser';

function parseOutput(output: string, chunkSize = 4096) {
  const parser = new MatchParser();
  const bytes = Buffer.from(`/srv\0${output}`);
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    parser.pushChunk(bytes.subarray(offset, offset + chunkSize));
  }
  return parser.matches;
}

test('matches do not depend on where chunks end', () => {
  const match = fc.record({
    path: fc.string({ unit: fc.constantFrom(...'a1:./\n ñ👻'), minLength: 1 }),
    line: fc.integer({ min: 1 }),
    text: fc.string({ unit: fc.constantFrom(...'a1:./ñ👻') }),
  });
  fc.assert(
    fc.property(
      fc.array(match),
      fc.oneof(
        fc.integer({ min: 1, max: 20 }),
        fc.integer({ min: 21, max: 500 }),
      ),
      (matches, chunkSize) => {
        const lines = matches.map(
          ({ path, line, text }) => `./${path}\0${line}:${text}\n`,
        );
        expect(parseOutput(lines.join(''), chunkSize)).toEqual(matches);
      },
    ),
    { seed: 1 },
  );
});

test('a match in the same chunk as the header is read', () => {
  expect(parseOutput('./a\x001:x\n')).toEqual([
    { path: 'a', line: 1, text: 'x' },
  ]);
});

test('a minified line is clipped, and the next match is read', () => {
  const matches = parseOutput(
    `./a\x001:${'x'.repeat(1_000_000)}\n./b\x002:y\n`,
  );
  expect(matches.map(match => match.text.length)).toEqual([2000, 1]);
});

test('ripgrep’s notice about a binary file is not part of the next path', () => {
  const notice =
    './a: WARNING: stopped searching binary file after match (found "\\0" byte around offset 70000)\n';
  expect(parseOutput(`${notice}./b\x002:y\n`)).toEqual([
    { path: 'b', line: 2, text: 'y' },
  ]);
});

test('an excerpt starts shortly before the match', () => {
  const request = {
    directory: '',
    query: 'needle',
    isCaseSensitive: false,
    isRegex: false,
  };
  expect(createExcerpt(`${'x'.repeat(500)}Needle();`, request)).toEqual({
    before: `…${'x'.repeat(30)}`,
    match: 'Needle',
    after: '();',
  });
});
