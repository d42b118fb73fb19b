import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { SyncPhase } from '../../services/sync/createSyncService';
import { Banner } from '../ui';

const STOPPED_PHASES: SyncPhase[] = [
  'signInAgain',
  'failed',
  'needsNewPassphrase',
  'needsPassphrase',
  'passphraseChanged',
];

/** Shown on Hosts while sync needs the user, or holds changes that it cannot send. */
export function SyncAttentionBanner({ onOpenSync }: { onOpenSync(): void }) {
  const { t } = useTranslation();
  const { phase, pendingCount } = useStore(useServices().sync.store);
  const isStopped = STOPPED_PHASES.includes(phase);
  if (!isStopped && !(phase === 'paused' && pendingCount > 0)) {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      tone={isStopped ? 'warning' : 'neutral'}
      message={t(`sync.phases.${phase}`)}
      action={{ label: t('sync.open'), onPress: onOpenSync }}
    />
  );
}
