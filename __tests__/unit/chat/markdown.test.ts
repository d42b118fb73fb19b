import fc from 'fast-check';
import { createRowBuilder } from '../../../src/components/chat/feed/createRowBuilder';
import { highlightCode } from '../../../src/components/chat/markdown/highlightCode';
import { parseBlocks } from '../../../src/components/chat/markdown/parseBlocks';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

const MARKDOWN_LINES = [
  '',
  '',
  '',
  'Some **bold** text',
  '# Heading',
  '- item',
  '1. item',
  '  continued',
  '> quote',
  '```',
  '```js',
  '    indented',
  '---',
  '| a | b |',
  '| - | - |',
];

const markdownArbitrary = fc
  .array(fc.constantFrom(...MARKDOWN_LINES), { maxLength: 30, size: 'max' })
  .map(lines => lines.join('\n'));

function buildReply(text: string, isStreaming: boolean) {
  return { type: 'reply' as const, id: 'reply', text, isStreaming };
}

test('parsing streamed chunks gives the same tokens as parsing the whole text', () => {
  fc.assert(
    fc.property(
      markdownArbitrary,
      fc.integer({ min: 1, max: 20 }),
      (markdown, chunkLength) => {
        let tokens = [];
        for (
          let end = 0;
          end < markdown.length + chunkLength;
          end += chunkLength
        ) {
          tokens = parseBlocks(markdown.slice(0, end), tokens);
        }
        expect(tokens).toEqual(parseBlocks(markdown));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('earlier tokens are dropped when the text does not start with them', () => {
  const previousTokens = parseBlocks('a\n\nb\n\nc\n\nd');

  expect(parseBlocks('replaced', previousTokens)).toEqual(
    parseBlocks('replaced'),
  );
});

test('text that overflows the stack of the lexer is kept', () => {
  const markdown = `${'>'.repeat(20_000)} deep`;

  expect(parseBlocks(markdown).map(token => token.raw)).toEqual([markdown]);
});

test('a streamed word leaves the rows of earlier blocks identical', () => {
  const buildRows = createRowBuilder();
  const text = 'one\n\ntwo\n\nthree\n\nfour';
  const [firstRow] = buildRows([buildReply(text, true)], []);

  expect(buildRows([buildReply(`${text} five`, true)], [])[0]).toBe(firstRow);
});

test('a link whose definition comes last resolves when the reply ends', () => {
  const buildRows = createRowBuilder();
  const text = '[docs]\n\ntwo\n\nthree\n\nfour\n\n';
  buildRows([buildReply(text, true)], []);

  const [firstRow] = buildRows(
    [buildReply(`${text}[docs]: https://example.com`, false)],
    [],
  );

  expect(firstRow.token.tokens).toMatchObject([
    { type: 'link', href: 'https://example.com' },
  ]);
});

test('highlighting never changes the text', () => {
  const codeArbitrary = fc
    .array(
      fc.oneof(
        fc.string(),
        fc.constantFrom('</span>', '&amp;', '&copy', '"', "'", '\n', 'ñ🦀'),
      ),
    )
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(
      codeArbitrary,
      fc.constantFrom('js', 'HTML', 'sh', 'yaml', 'unknown', 'constructor', ''),
      (code, language) => {
        expect(
          highlightCode(code, language)
            .map(span => span.text)
            .join(''),
        ).toBe(code);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
