import { useTranslation } from 'react-i18next';
import { UsageRow } from '../components/panel/MetricRow';
import { ProcessSection } from '../components/panel/ProcessSection';
import { SystemSection } from '../components/panel/SystemSection';
import { PendingState } from '../components/tools/PendingState';
import { ToolScreen } from '../components/tools/ToolScreen';
import { Banner, Section } from '../components/ui';
import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useFormatters } from '../hooks/useFormatters';
import { useServerQuery } from '../hooks/useServerQuery';
import { translateError } from '../i18n/translateError';
import { fetchServerSnapshot } from '../services/panel/fetchServerSnapshot';

const REFRESH_INTERVAL_MS = 5_000;

interface Props {
  hostId: string;
  isFocused: boolean;
  onBack(): void;
}

export function PanelScreen({ hostId, isFocused, onBack }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isConnected = useConnectionStatus(hostId).state === 'connected';
  const query = useServerQuery({
    hostId,
    key: ['serverSnapshot'],
    fetchData: fetchServerSnapshot,
    isFocused,
    intervalMs: REFRESH_INTERVAL_MS,
  });
  const { data: snapshot, error, dataUpdatedAt } = query;
  const screenProps = { hostId, title: t('hosts.tools.panel'), onBack };

  if (!snapshot) {
    return (
      <ToolScreen {...screenProps}>
        <PendingState
          hostId={hostId}
          errorTitle={t('panel.failed')}
          query={query}
        />
      </ToolScreen>
    );
  }

  return (
    <ToolScreen
      {...screenProps}
      scrollable
      banner={
        <>
          {error && isConnected && (
            <Banner tone="danger" message={translateError(t, error)} />
          )}
          {(error || !isConnected) && (
            <Banner
              message={t('panel.stale', {
                time: formatDateTime(dataUpdatedAt),
              })}
            />
          )}
        </>
      }
    >
      <SystemSection snapshot={snapshot} />
      <Section title={t('panel.disks')}>
        {snapshot.disks.length === 0 && (
          <UsageRow label={t('panel.disks')} usage={null} />
        )}
        {snapshot.disks.map((disk, index) => (
          <UsageRow
            key={index}
            monospace
            label={disk.mountPoint}
            usage={disk}
          />
        ))}
      </Section>
      <ProcessSection processes={snapshot.processes} />
    </ToolScreen>
  );
}
