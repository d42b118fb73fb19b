import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { spacing, useTheme } from '../../theme';
import { ConnectionStatusBanner } from '../connections/ConnectionStatusBanner';
import { Banner, Button, useDialogs } from '../ui';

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
        <View style={{ backgroundColor: colors.warningTint }}>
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
          />
          <View style={styles.buttons}>
            <Button
              compact
              variant="secondary"
              label={t('terminal.tabs.close')}
              onPress={() => terminal.closeTab(id)}
              style={styles.button}
            />
            <Button
              compact
              variant={tab.isCommand ? 'secondary' : 'primary'}
              label={t('terminal.status.restart')}
              onPress={() => terminal.restartTab(id)}
              style={styles.button}
            />
          </View>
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
        <View style={styles.buttons}>
          <Button
            compact
            label={t('shells.keepRunning')}
            onPress={() => terminal.acceptKeepRunning(id).catch(showError)}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  button: { flex: 1, maxWidth: 328 },
});
