import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { Row, Section } from '../ui';
import { SignOutRow } from './SignOutRow';

export function SyncSettingsSection({ onOpenSync }: { onOpenSync(): void }) {
  const { t } = useTranslation();
  const { phase, account } = useStore(useServices().sync.store);
  return (
    <Section title={t('sync.title')}>
      <Row
        showChevron
        icon={Cloud}
        label={t('sync.account')}
        description={t(`sync.phases.${phase}`)}
        onPress={onOpenSync}
      />
      {account && phase !== 'unavailable' && (
        <SignOutRow email={account.email} />
      )}
    </Section>
  );
}
