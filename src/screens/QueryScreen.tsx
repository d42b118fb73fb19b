import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConsoleOutput } from '../components/databases/ConsoleOutput';
import { QueryBox } from '../components/databases/QueryBox';
import { ToolScreen } from '../components/tools/ToolScreen';
import { Badge } from '../components/ui';
import { useServices } from '../hooks/useServices';
import {
  getConnectionName,
  type DatabaseConnection,
} from '../services/databases/databaseSchema';
import { spacing } from '../theme';

interface Props {
  connection: DatabaseConnection;
  onBack(): void;
  onTransactionChange(isInTransaction: boolean): void;
}

export function QueryScreen({
  connection,
  onBack,
  onTransactionChange,
}: Props) {
  const { t } = useTranslation();
  const { databases } = useServices();
  const queryConsole = useMemo(
    () => databases.getConsole(connection),
    [databases, connection],
  );
  const isInTransaction = useStore(
    queryConsole.store,
    state => state.isInTransaction,
  );
  useEffect(() => queryConsole.attachView(), [queryConsole]);
  useEffect(
    () => onTransactionChange(isInTransaction),
    [isInTransaction, onTransactionChange],
  );

  return (
    <ToolScreen
      hostId={connection.hostId}
      title={getConnectionName(connection)}
      onBack={onBack}
      actions={
        !connection.viaTunnel && (
          <View style={styles.badge}>
            <Badge
              tone="warning"
              icon={LockOpen}
              label={t('common.notEncrypted')}
            />
          </View>
        )
      }
    >
      <QueryBox queryConsole={queryConsole} />
      <ConsoleOutput queryConsole={queryConsole} />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md },
});
