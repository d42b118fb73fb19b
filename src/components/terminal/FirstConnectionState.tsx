import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHost } from '../../hooks/useHost';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { spacing, useTheme } from '../../theme';
import { Button, ErrorState, LoadingState } from '../ui';

interface Props {
  tab: TerminalTab;
  onEditHost(): void;
}

/** Covers a tab that has had no shell yet. Its page loads underneath during the login. */
export function FirstConnectionState({ tab, onEditHost }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { terminal } = useServices();
  const name = useHost(tab.hostId)?.name ?? '';

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
      {tab.status.state === 'failed' ? (
        <View role="alert" aria-live="assertive" style={styles.failure}>
          <ErrorState
            title={t('terminal.status.failed')}
            error={tab.status.error}
            onRetry={() => terminal.retryTab(tab.id)}
          />
          <Button
            variant="plain"
            label={t('terminal.status.editHost')}
            onPress={() => onEditHost()}
            style={styles.editButton}
          />
        </View>
      ) : (
        <LoadingState message={t('terminal.status.connecting', { name })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1 },
  editButton: { alignSelf: 'center', margin: spacing.lg },
});
