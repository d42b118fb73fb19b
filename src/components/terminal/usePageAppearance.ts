import { colord } from 'colord';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PageAppearance } from '../../terminal/pageProtocol';
import { MONOSPACE_FONT, useTheme } from '../../theme';

export function usePageAppearance(fontSize: number): PageAppearance {
  const { t } = useTranslation();
  const { ansi, code, colors } = useTheme();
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
      accentColor: colors.accent,
      matchColor: colord(code.background).mix(colors.warning, 0.35).toHex(),
      fontFamily: MONOSPACE_FONT,
      fontSize,
      inputLabel: t('terminal.input'),
      isScreenReaderEnabled,
    }),
    [ansi, code, colors, fontSize, isScreenReaderEnabled, t],
  );
}
