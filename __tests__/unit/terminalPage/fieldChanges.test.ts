import fc from 'fast-check';
import {
  diffFieldValues,
  FIELD_PADDING,
  getPreeditText,
} from '../../../pages/terminal/input/fieldChanges';

describe('diffFieldValues', () => {
  test('keeps a command line equal to the field through any edits', () => {
    const word = fc.string({ unit: fc.constantFrom(...'abñ你👻-') });
    fc.assert(
      fc.property(fc.array(word, { minLength: 1 }), values => {
        let line = [];
        let sentValue = FIELD_PADDING;
        for (const value of values) {
          const change = diffFieldValues(sentValue, FIELD_PADDING + value);
          line = [
            ...line.slice(0, line.length - change.deleteCount),
            ...change.insertedText,
          ];
          sentValue = FIELD_PADDING + value;
        }
        expect(line.join('')).toBe(values.at(-1));
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['one space', FIELD_PADDING.slice(1)],
    ['all', ''],
  ])('sends one Backspace when %s of the padding is deleted', (_, value) => {
    expect(diffFieldValues(FIELD_PADDING, value)).toEqual({
      deleteCount: 1,
      insertedText: '',
    });
  });

  test('sends a no-break space as a space', () => {
    expect(diffFieldValues(' |', ' |\u00a0').insertedText).toBe(' ');
  });
});

describe('getPreeditText', () => {
  test.each([
    ['hello', ''],
    ['привет', ''],
    ['´', '´'],
    ['a~', '~'],
    ['にほn', 'にほn'],
    ['한', '한'],
  ])('holds the right part of %s from a soft keyboard', (text, expected) => {
    expect(getPreeditText(text, false)).toBe(expected);
  });

  test('holds Pinyin from a keyboard that identifies its keys', () => {
    expect(getPreeditText('ni hao', true)).toBe('ni hao');
  });
});
