import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import {
  ANSI_COLORS,
  BASE_COLORS,
  CODE_COLORS,
  type ColorScheme,
} from './palettes';

extend([a11yPlugin, mixPlugin]);

/** WCAG AA for body text is 4.5. The margin absorbs rounding to 8-bit channels. */
const MIN_CONTRAST = 4.55;
const TINT_RATIO = 0.12;

export type Theme = ReturnType<typeof createTheme>;

/** Derives a tinted background, and the nearest shade of `color` that is legible on every surface. */
function deriveShades(
  color: string,
  scheme: ColorScheme,
): { foreground: string; tint: string } {
  const { page, card, field } = BASE_COLORS[scheme];
  const tint = colord(card).mix(color, TINT_RATIO).toHex();
  const isLegible = (candidate: string) =>
    [page, card, field, tint].every(
      surface => colord(candidate).contrast(surface) >= MIN_CONTRAST,
    );

  let foreground = color;
  while (!isLegible(foreground)) {
    foreground = colord(foreground)
      .lighten(scheme === 'dark' ? 0.01 : -0.01)
      .toHex();
  }
  return { foreground, tint };
}

function pickTextColor(background: string): string {
  const color = colord(background);
  return color.contrast('#FFFFFF') >= color.contrast('#000000')
    ? '#FFFFFF'
    : '#000000';
}

export function createTheme(scheme: ColorScheme, customAccent: string | null) {
  const base = BASE_COLORS[scheme];
  const accent = deriveShades(customAccent ?? base.accent, scheme);
  const success = deriveShades(base.success, scheme);
  const danger = deriveShades(base.danger, scheme);
  const warning = deriveShades(base.warning, scheme);
  const accentFill = customAccent ? accent.foreground : base.accent;

  return {
    scheme,
    code: CODE_COLORS[scheme],
    ansi: ANSI_COLORS[scheme],
    colors: {
      ...base,
      accent: accent.foreground,
      accentTint: accent.tint,
      accentFill,
      onAccent: pickTextColor(accentFill),
      success: success.foreground,
      successTint: success.tint,
      danger: danger.foreground,
      dangerTint: danger.tint,
      onDanger: pickTextColor(danger.foreground),
      warning: warning.foreground,
      warningTint: warning.tint,
    },
  };
}
