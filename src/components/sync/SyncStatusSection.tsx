import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { SyncPhase } from '../../services/sync/createSyncService';
import { Banner, Row, Section, SwitchRow, useDialogs } from '../ui';

function getPhaseAppearance(phase: SyncPhase) {
  switch (phase) {
    case 'synced':
      return { icon: CloudCheck, tone: 'success' } as const;
    case 'connecting':
    case 'syncing':
      return { icon: CloudUpload, tone: 'accent' } as const;
    default:
      return { icon: CloudOff, tone: 'warning' } as const;
  }
}

export function SyncStatusSection() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { showError } = useDialogs();
  const { phase, account, pendingCount, foreignCount, skippedCounts, error } =
    useStore(sync.store);
  if (!account) {
    return null;
  }
  return (
    <>
      <Section>
        <Row
          {...getPhaseAppearance(phase)}
          label={t(`sync.phases.${phase}`)}
          description={
            pendingCount > 0
              ? t('sync.pendingCount', { count: pendingCount })
              : undefined
          }
        />
        <SwitchRow
          icon={RefreshCw}
          label={t('sync.enable')}
          isChecked={account.isEnabled}
          onChange={isEnabled =>
            sync.setSyncEnabled(isEnabled).catch(showError)
          }
        />
      </Section>
      {error && (
        <Banner
          rounded
          tone="danger"
          message={translateError(t, error)}
          action={
            phase === 'failed'
              ? { label: t('common.retry'), onPress: sync.retrySync }
              : undefined
          }
        />
      )}
      {!!skippedCounts?.newerVersion && (
        <Banner
          rounded
          tone="warning"
          message={t('sync.newerVersionCount', {
            count: skippedCounts.newerVersion,
          })}
        />
      )}
      {!!skippedCounts?.oversized && (
        <Banner
          rounded
          tone="warning"
          message={t('sync.oversizedCount', { count: skippedCounts.oversized })}
        />
      )}
      {phase === 'synced' && foreignCount > 0 && (
        <Banner
          rounded
          message={t('sync.foreignCount', { count: foreignCount })}
          action={{
            label: t('sync.adopt'),
            onPress: () =>
              sync.adoptForeignRecords(account.accountId).catch(showError),
          }}
        />
      )}
    </>
  );
}
