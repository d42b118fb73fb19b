import fc from 'fast-check';
import { preparePaste } from '../../../pages/terminal/input/preparePaste';

test.each([
  ['ls', { text: 'ls', lineCount: 1, hasLineBreak: false }],
  ['ls\n', { text: 'ls\r', lineCount: 1, hasLineBreak: true }],
  ['a\r\n\tb\nc', { text: 'a\r\tb\rc', lineCount: 3, hasLineBreak: true }],
])('prepares %j', (text, expected) => {
  expect(preparePaste(text)).toEqual(expected);
});

test('leaves nothing that could end a bracketed paste or send a signal', () => {
  const unit = fc.constantFrom('\x1b', '\x9b', '[201~', '\x03', 'a', '\n');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      expect(preparePaste(text).text).not.toMatch(/[\x1b\x9b\x03]/);
    }),
    { seed: 1 },
  );
});
