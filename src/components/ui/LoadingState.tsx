import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = message ?? t('common.loading');
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <AppText color="secondary" style={styles.message}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  message: { textAlign: 'center' },
});
