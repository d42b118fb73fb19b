import Languages from 'lucide-react-native/icons/languages';
import Shell from 'lucide-react-native/icons/shell';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import type { SyncedSettings } from '../../services/settings/createSettingsService';
import { Row, Section, SwitchRow, useDialogs } from '../ui';
import { AccentPicker } from './AccentPicker';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['en', 'es'] as const;

export function AppearanceSection() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const current = useStore(settings.store);
  const { chooseOption, showError } = useDialogs();
  const saveSettings = (changes: Partial<SyncedSettings>) =>
    settings.updateSyncedSettings(changes).catch(showError);

  async function chooseTheme() {
    const theme = await chooseOption({
      title: t('settings.theme'),
      options: THEMES.map(value => ({
        value,
        label: t(`settings.themes.${value}`),
      })),
      selectedValue: current.theme,
    });
    if (theme) {
      await saveSettings({ theme });
    }
  }

  async function chooseLanguage() {
    const language = await chooseOption({
      title: t('settings.language'),
      options: LANGUAGES.map(value => ({
        value,
        label: LANGUAGE_NAMES[value],
      })),
      selectedValue: current.language,
    });
    if (language) {
      await saveSettings({ language });
    }
  }

  return (
    <Section title={t('settings.appearance')}>
      <Row
        showChevron
        icon={SunMoon}
        label={t('settings.theme')}
        value={t(`settings.themes.${current.theme}`)}
        onPress={chooseTheme}
      />
      <AccentPicker />
      <Row
        showChevron
        icon={Languages}
        label={t('settings.language')}
        value={LANGUAGE_NAMES[current.language]}
        onPress={chooseLanguage}
      />
      <SwitchRow
        icon={Shell}
        label={t('settings.companion')}
        description={t('settings.companionDescription')}
        isChecked={current.companionOn}
        onChange={companionOn => saveSettings({ companionOn })}
      />
    </Section>
  );
}
