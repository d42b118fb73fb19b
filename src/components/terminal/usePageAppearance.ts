import { colord } from 'colord';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageAppearance } from '../../terminal/pageProtocol';
import { MONOSPACE_FONT, useTheme } from '../../theme';

export function usePageAppearance(fontSize: number): PageAppearance {
  const { t } = useTranslation();
  const { ansi, code, colors, scheme } = useTheme();
  const isScreenReaderEnabled = false;

  return useMemo(
    () => ({
      theme: {
        ...ansi,
        background: code.background,
        foreground: code.foreground,
        cursor: colors.accent,
        cursorAccent: code.background,
        selectionBackground: code.selection,
        overviewRulerBorder: code.background,
      },
      // Programs choose colors for a dark background, which can be illegible on white.
      minimumContrastRatio: scheme === 'light' ? 4.5 : 1,
      accentColor: colors.accent,
      matchColor: colord(code.background).mix(colors.warning, 0.35).toHex(),
      fontFamily: MONOSPACE_FONT,
      fontSize,
      inputLabel: t('terminal.input'),
      isScreenReaderEnabled,
    }),
    [ansi, code, colors, scheme, fontSize, isScreenReaderEnabled, t],
  );
}
