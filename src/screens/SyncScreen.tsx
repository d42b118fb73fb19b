import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AccountForm } from '../components/sync/AccountForm';
import { PassphraseSection } from '../components/sync/PassphraseSection';
import { SignOutRow } from '../components/sync/SignOutRow';
import { SyncStatusSection } from '../components/sync/SyncStatusSection';
import { EmptyState, Screen, Section } from '../components/ui';
import { useServices } from '../hooks/useServices';

export function SyncScreen({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const { phase, account } = useStore(useServices().sync.store);

  if (phase === 'unavailable') {
    return (
      <Screen title={t('sync.title')} onBack={onBack}>
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title={t('sync.phases.unavailable')}
          message={t('sync.unavailableMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen scrollable title={t('sync.title')} onBack={onBack}>
      <SyncStatusSection />
      {(phase === 'signedOut' || phase === 'signInAgain') && (
        <AccountForm knownEmail={account?.email} />
      )}
      {phase === 'needsNewPassphrase' && (
        <PassphraseSection initialMode="create" />
      )}
      {phase === 'needsPassphrase' && (
        <PassphraseSection initialMode="unlock" />
      )}
      {phase === 'passphraseChanged' && (
        <PassphraseSection initialMode="unlockAfterReset" />
      )}
      {account && (
        <Section>
          <SignOutRow email={account.email} />
        </Section>
      )}
    </Screen>
  );
}
