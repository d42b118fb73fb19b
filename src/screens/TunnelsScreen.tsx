import Cable from 'lucide-react-native/icons/cable';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../components/tools/RecordListScreen';
import { TunnelCard } from '../components/tunnels/TunnelCard';
import { AppText } from '../components/ui';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import type { Tunnel } from '../services/tunnels/tunnelSchema';

interface Props {
  hostId: string;
  onBack(): void;
  /** Without `tunnel`, adds one. */
  onEdit(tunnel?: Tunnel): void;
  onOpenInBrowser(tunnel: Tunnel): void;
}

export function TunnelsScreen({
  hostId,
  onBack,
  onEdit,
  onOpenInBrowser,
}: Props) {
  const { t } = useTranslation();
  const tunnels = useRecords(useServices().tunnels.collection)
    .filter(tunnel => tunnel.hostId === hostId)
    .sort((a, b) => a.localPort - b.localPort);

  return (
    <RecordListScreen
      hostId={hostId}
      title={t('hosts.tools.tunnels')}
      onBack={onBack}
      addAction={{ label: t('tunnels.add'), onPress: () => onEdit() }}
      isEmpty={tunnels.length === 0}
      emptyState={{
        icon: Cable,
        title: t('tunnels.emptyTitle'),
        message: t('tunnels.emptyMessage'),
      }}
    >
      {tunnels.map(tunnel => (
        <TunnelCard
          key={tunnel.id}
          tunnel={tunnel}
          onEdit={() => onEdit(tunnel)}
          onOpenInBrowser={() => onOpenInBrowser(tunnel)}
        />
      ))}
      <AppText variant="footnote" color="secondary">
        {t('tunnels.hint')}
      </AppText>
    </RecordListScreen>
  );
}
