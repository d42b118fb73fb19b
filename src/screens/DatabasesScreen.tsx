import Database from 'lucide-react-native/icons/database';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../components/tools/RecordListScreen';
import { IconButton, Row, Section } from '../components/ui';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import {
  getConnectionName,
  type DatabaseConnection,
} from '../services/databases/databaseSchema';
import { formatAddress } from '../utils/formatAddress';

interface Props {
  hostId: string;
  onBack(): void;
  onOpen(connection: DatabaseConnection): void;
  /** Without `connection`, adds one. */
  onEdit(connection?: DatabaseConnection): void;
}

export function DatabasesScreen({ hostId, onBack, onOpen, onEdit }: Props) {
  const { t } = useTranslation();
  const connections = useRecords(useServices().databases.collection)
    .filter(connection => connection.hostId === hostId)
    .sort((a, b) => a.createdAt - b.createdAt);

  function renderConnection(connection: DatabaseConnection) {
    const { id, engine, username, viaTunnel } = connection;
    const name = getConnectionName(connection);
    const transport = viaTunnel ? 'SSH' : t('common.notEncrypted');
    return (
      <Row
        key={id}
        icon={viaTunnel ? Database : LockOpen}
        tone={viaTunnel ? 'accent' : 'warning'}
        label={name}
        monospaceDescription
        description={[
          `${username}@${formatAddress(connection)}`,
          `${t(`databases.engines.${engine}`)} · ${transport}`,
        ].join('\n')}
        onPress={() => onOpen(connection)}
        actions={
          <IconButton
            icon={Pencil}
            iconSize={18}
            label={t('databases.editNamed', { name })}
            onPress={() => onEdit(connection)}
          />
        }
      />
    );
  }

  return (
    <RecordListScreen
      hostId={hostId}
      title={t('hosts.tools.databases')}
      onBack={onBack}
      addAction={{ label: t('databases.add'), onPress: () => onEdit() }}
      isEmpty={connections.length === 0}
      emptyState={{
        icon: Database,
        title: t('databases.emptyTitle'),
        message: t('databases.emptyMessage'),
      }}
    >
      <Section>{connections.map(renderConnection)}</Section>
    </RecordListScreen>
  );
}
