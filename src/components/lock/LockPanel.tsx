import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { translateError } from '../../i18n/translateError';
import { spacing, useTheme } from '../../theme';
import { hasErrorCode } from '../../utils/errors';
import { CrabIllustration } from '../companion/CrabIllustration';
import { AppText, Banner } from '../ui';

interface Props {
  title: string;
  message: string;
  error: Error | null;
  /** The buttons. */
  children: ReactNode;
}

export function LockPanel({ title, message, error, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <CrabIllustration size={120} />
        <View style={styles.column}>
          <AppText role="heading" variant="title" style={styles.text}>
            {title}
          </AppText>
          <AppText color="secondary" style={styles.text}>
            {message}
          </AppText>
        </View>
        <View style={styles.column}>
          {error && !hasErrorCode(error, 'lockCancelled') && (
            <Banner rounded tone="danger" message={translateError(t, error)} />
          )}
          {children}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
  column: { width: '100%', maxWidth: 360, gap: spacing.md },
  text: { textAlign: 'center' },
});
