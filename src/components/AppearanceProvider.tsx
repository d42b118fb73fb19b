import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { createI18n } from '../i18n/createI18n';
import type { Settings } from '../services/settings/createSettingsService';
import { createTheme } from '../theme/createTheme';
import { ThemeContext } from '../theme/useTheme';

interface Props extends Pick<Settings, 'theme' | 'accent' | 'language'> {
  children: ReactNode;
}

export function AppearanceProvider({
  theme,
  accent,
  language,
  children,
}: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const resolvedTheme = useMemo(
    () => createTheme(scheme, accent),
    [scheme, accent],
  );
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={resolvedTheme}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
