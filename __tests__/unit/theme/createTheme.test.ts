import { colord } from 'colord';
import fc from 'fast-check';
import { parseAccent } from '../../../src/services/settings/parseAccent';
import { createTheme } from '../../../src/theme/createTheme';

test.each(['light', 'dark'])(
  'every accent is legible in the %s theme',
  scheme => {
    fc.assert(
      fc.property(fc.option(fc.stringMatching(/^#[0-9A-F]{6}$/)), accent => {
        const { colors } = createTheme(scheme, accent);
        const contrasts = [
          ...[colors.page, colors.card, colors.field, colors.accentTint].map(
            surface => colord(colors.accent).contrast(surface),
          ),
          colord(colors.onAccent).contrast(colors.accentFill),
        ];
        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 300, examples: [['#000000'], ['#FFFFFF']] },
    );
  },
);

test.each(['#00AAFF', '00aaff', ' #0af '])('parseAccent accepts %j', text => {
  expect(parseAccent(text)).toBe('#00AAFF');
});

test.each(['', 'blue', '#12345'])('parseAccent rejects %j', text => {
  expect(() => parseAccent(text)).toThrow(
    expect.objectContaining({ code: 'accentInvalid' }),
  );
});
