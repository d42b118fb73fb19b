import Gem from 'lucide-react-native/icons/gem';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LockSettingsRow } from '../components/lock/LockSettingsRow';
import { usePlanSummary } from '../components/plan/usePlanSummary';
import { AppearanceSection } from '../components/settings/AppearanceSection';
import { SyncSettingsSection } from '../components/sync/SyncSettingsSection';
import { AppText, Row, Screen, Section } from '../components/ui';
import { useServices } from '../hooks/useServices';

interface Props {
  onOpenSshKeys(): void;
  onOpenApiKeys(): void;
  onOpenSubscription(): void;
  onOpenSync(): void;
}

export function SettingsScreen({
  onOpenSshKeys,
  onOpenApiKeys,
  onOpenSubscription,
  onOpenSync,
}: Props) {
  const { t } = useTranslation();
  const { device } = useServices().platform;
  const planSummary = usePlanSummary();
  return (
    <Screen scrollable title={t('settings.title')}>
      <Section>
        <Row
          showChevron
          icon={Gem}
          label={t('settings.subscription')}
          description={planSummary}
          onPress={onOpenSubscription}
        />
      </Section>
      <AppearanceSection />
      <Section title={t('settings.security')}>
        <LockSettingsRow />
        <Row
          showChevron
          icon={KeyRound}
          label={t('settings.sshKeys')}
          onPress={onOpenSshKeys}
        />
        <Row
          showChevron
          icon={Sparkles}
          label={t('settings.apiKeys')}
          onPress={onOpenApiKeys}
        />
      </Section>
      <SyncSettingsSection onOpenSync={onOpenSync} />
      <AppText variant="footnote" color="secondary" style={styles.version}>
        {t('settings.version', { version: device.appVersion })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
