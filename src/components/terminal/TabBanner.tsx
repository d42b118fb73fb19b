import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { TerminalTab } from '../../terminal/types';
import { spacing, useTheme } from '../../theme';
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
      return (
        <Banner
          isBusy
          tone="warning"
          message={t('terminal.states.connecting')}
        />
      );
    case 'reconnecting':
      return (
        <Banner
          isBusy
          tone="warning"
          message={t('terminal.status.reconnecting', {
            attempt: status.attempt,
          })}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={translateError(t, status.error)}
          action={{
            label: t('common.retry'),
            onPress: () => terminal.retryTab(id),
          }}
        />
      );
    case 'ended':
      return (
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
  offerButton: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
