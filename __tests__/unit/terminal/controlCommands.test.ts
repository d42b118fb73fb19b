import fc from 'fast-check';
import { unescapeOctal } from '../../../src/terminal/tmux/ControlModeParser';
import {
  buildInputCommand,
  buildPasteCommand,
} from '../../../src/terminal/tmux/controlCommands';

test('pasted text becomes one quoted argument that contains no tmux syntax', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(text, pastedText => {
      const [, argument] =
        /^set-buffer -b paste -- "((?:[\w ]|\\[0-7]{3})*)" ; [^";]+$/.exec(
          buildPasteCommand(pastedText),
        )!;
      expect(Buffer.from(unescapeOctal(Buffer.from(argument))).toString()).toBe(
        pastedText.replaceAll('\0', ''),
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('input of any length becomes hexadecimal keys in order', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 1, maxLength: 900, size: 'max' }),
      bytes => {
        const keys = buildInputCommand(bytes)
          .split(' ; ')
          .flatMap(command => command.replace('send-keys -H ', '').split(' '));
        expect(keys.map(key => parseInt(key, 16))).toEqual([...bytes]);
      },
    ),
    { seed: 3 },
  );
});
