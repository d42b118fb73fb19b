import Power from 'lucide-react-native/icons/power';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { spacing, useTheme } from '../../theme';
import { ConnectionStatusBanner } from '../connections/ConnectionStatusBanner';
import { Banner, Button, IconButton, useDialogs } from '../ui';

/** Says why the tab takes no input, or else shows its notice. The scrollback stays readable. */
export function TabBanner({ tab }: { tab: TerminalTab }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { terminal } = useServices();
  const { showError } = useDialogs();
  const { id, status, notice } = tab;

  switch (status.state) {
    case 'connecting':
    case 'reconnecting':
    case 'failed':
      return (
        <ConnectionStatusBanner
          status={status}
          reconnectingNote={t('terminal.status.inputDropped')}
          onRetry={() => terminal.retryTab(id)}
        />
      );
    case 'ended':
      return (
        <View style={[styles.row, { backgroundColor: colors.warningTint }]}>
          <View style={styles.banner}>
            <Banner
              tone="warning"
              icon={Power}
              message={
                status.exitCode
                  ? t('terminal.status.endedWithCode', {
                      exitCode: status.exitCode,
                    })
                  : t('terminal.status.ended')
              }
              action={{
                label: t('terminal.status.restart'),
                onPress: () => terminal.restartTab(id),
              }}
            />
          </View>
          <IconButton
            icon={X}
            iconSize={18}
            label={t('terminal.tabs.close')}
            onPress={() => terminal.closeTab(id)}
          />
        </View>
      );
  }

  if (!notice) {
    return null;
  }
  const isOffer = notice === 'offerKeepRunning';
  return (
    <View style={{ backgroundColor: colors.accentTint }}>
      <Banner
        tone={isOffer ? 'accent' : 'warning'}
        message={t(`shells.notices.${notice}`)}
        onDismiss={() => terminal.dismissNotice(id)}
      />
      {isOffer && (
        <Button
          compact
          label={t('shells.keepRunning')}
          onPress={() => terminal.acceptKeepRunning(id).catch(showError)}
          style={styles.offerButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  banner: { flex: 1 },
  offerButton: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
