import { colord } from 'colord';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { PageAppearance } from '../../terminal/pageProtocol';
import { MONOSPACE_FONT, useTheme } from '../../theme';

/** Read again on each return to the app, since it is switched on in the system's settings. */
function useIsScreenReaderEnabled(): boolean {
  const { device, lifecycle } = useServices().platform;
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    function readSetting(): void {
      void device.isScreenReaderEnabled().then(setIsEnabled);
    }
    readSetting();
    return lifecycle.subscribe(readSetting);
  }, [device, lifecycle]);
  return isEnabled;
}

export function usePageAppearance(fontSize: number): PageAppearance {
  const { t } = useTranslation();
  const { ansi, code, colors, scheme } = useTheme();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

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
