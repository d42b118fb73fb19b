import { useTranslation } from 'react-i18next';
import type { ServerSnapshot } from '../../services/panel/types';
import { Section } from '../ui';
import { MetricRow, UsageRow } from './MetricRow';

function UptimeRow({ seconds }: { seconds: number | null }) {
  const { t } = useTranslation();
  if (seconds === null) {
    return <MetricRow label={t('panel.uptime')} value={null} />;
  }
  const parts = {
    days: Math.floor(seconds / 86_400),
    hours: Math.floor(seconds / 3_600) % 24,
    minutes: Math.floor(seconds / 60) % 60,
  };
  return (
    <MetricRow
      label={t('panel.uptime')}
      value={t(
        parts.days > 0 ? 'panel.durationWithDays' : 'panel.duration',
        parts,
      )}
    />
  );
}

function LoadRow({ snapshot }: { snapshot: ServerSnapshot }) {
  const { t, i18n } = useTranslation();
  const { loadAverages, cpuCount } = snapshot;
  const [latestLoad] = loadAverages;
  if (latestLoad === undefined) {
    return <MetricRow label={t('panel.load')} value={null} />;
  }
  const formatLoad = (load: number) =>
    load.toLocaleString(i18n.language, { minimumFractionDigits: 2 });
  const cpuLabel = cpuCount && t('panel.cpuCount', { count: cpuCount });
  return (
    <MetricRow
      label={t('panel.load')}
      value={loadAverages.map(formatLoad).join(' · ')}
      fraction={cpuCount ? latestLoad / cpuCount : undefined}
      detail={[t('panel.loadPeriods'), cpuLabel].filter(Boolean).join(' · ')}
    />
  );
}

export function SystemSection({ snapshot }: { snapshot: ServerSnapshot }) {
  const { t } = useTranslation();
  return (
    <Section title={t('panel.system')}>
      <UptimeRow seconds={snapshot.uptimeSeconds} />
      <LoadRow snapshot={snapshot} />
      <UsageRow label={t('panel.memory')} usage={snapshot.memory} />
      {snapshot.swap && (
        <UsageRow label={t('panel.swap')} usage={snapshot.swap} />
      )}
    </Section>
  );
}
