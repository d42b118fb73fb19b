import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ProcessUsage } from '../../services/panel/types';
import { Section } from '../ui';
import { MetricRow } from './MetricRow';

function ProcessRow({ usage }: { usage: ProcessUsage }) {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const { pid, username, command, cpuPercent, memoryBytes } = usage;
  const memoryLabel = memoryBytes !== null && formatBytes(memoryBytes);
  return (
    <MetricRow
      monospace
      label={command}
      value={
        cpuPercent === null
          ? ''
          : t('panel.cpu', { value: formatNumber(cpuPercent) })
      }
      detail={[t('panel.pid', { pid }), username, memoryLabel]
        .filter(Boolean)
        .join(' · ')}
    />
  );
}

export function ProcessSection({ processes }: { processes: ProcessUsage[] }) {
  const { t } = useTranslation();
  const lacksCpuUse = processes[0]?.cpuPercent === null;
  return (
    <Section
      title={t('panel.processes')}
      footer={lacksCpuUse ? t('panel.cpuUnavailable') : undefined}
    >
      {processes.length === 0 && (
        <MetricRow label={t('panel.processes')} value={null} />
      )}
      {processes.map(usage => (
        <ProcessRow key={usage.pid} usage={usage} />
      ))}
    </Section>
  );
}
