import { ChangeSet, Text } from '@codemirror/state';
import fc from 'fast-check';
import { TextDocument } from '../../../src/services/editor/TextDocument';
import { createEdit } from '../../support/textEdits';

const createTextArbitrary = (...units) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength: 30 });
const fileText = createTextArbitrary('a', 'ñ', '\n', '\r\n');
const changeSeeds = fc.array(
  fc.tuple(fc.nat(), fc.nat(5), createTextArbitrary('x', '\n')),
  { maxLength: 8 },
);

function toChange([offsetSeed, length, insert], documentLength) {
  const from = offsetSeed % (documentLength + 1);
  return { from, to: Math.min(from + length, documentLength), insert };
}

function editText(text, ...changes) {
  const document = new TextDocument(text);
  changes.forEach(change => document.applyEdit(createEdit(document, change)));
  return document;
}

test('a new line gets the commonest line break', () => {
  expect(
    editText('a\nb\r\nc\r\n', { from: 0, insert: 'x\n' }).getFileText(),
  ).toBe('x\r\na\nb\r\nc\r\n');
});

test('text typed at the start goes after the byte order mark', () => {
  expect(editText('\ufeffa', { from: 0, insert: 'x' }).getFileText()).toBe(
    '\ufeffxa',
  );
});

test('deleting a line break removes both bytes of a CRLF', () => {
  expect(editText('a\r\nb\nc', { from: 1, to: 2 }).getFileText()).toBe('ab\nc');
});

test('lines that are deleted and restored keep their own line breaks', () => {
  const document = editText(
    'a\r\nb\nc\nd\n',
    { from: 0, to: 4 },
    { from: 0, insert: 'a\nb\n' },
    { from: 6, insert: 'x' },
  );

  expect(document.getFileText()).toBe('a\r\nb\nc\nxd\n');
});

test('undoing every edit makes the document clean', () => {
  expect(
    editText('a', { from: 0, insert: 'x' }, { from: 0, to: 1 }).isDirty,
  ).toBe(false);
});

test("the file's text is always the editor's, apart from line breaks", () => {
  fc.assert(
    fc.property(fileText, changeSeeds, (text, seeds) => {
      const document = new TextDocument(text);
      let expected = Text.of(text.split(/\r?\n/));
      for (const seed of seeds) {
        const change = toChange(seed, expected.length);
        document.applyEdit(createEdit(document, change));
        expected = ChangeSet.of(change, expected.length).apply(expected);
      }
      expect(document.getFileText().replace(/\r\n/g, '\n')).toBe(
        expected.toString(),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('inserted characters leave every other byte as it was', () => {
  fc.assert(
    fc.property(
      createTextArbitrary('a', '\n', '\r\n', '\r', '\ufeff'),
      fc.array(fc.nat()),
      (text, offsets) => {
        const document = new TextDocument(text);
        for (const offset of offsets) {
          document.applyEdit(
            createEdit(document, toChange([offset, 0, 'x'], document.length)),
          );
        }
        expect(document.getFileText().replace(/x/g, '')).toBe(text);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});
