import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useToneColors, type Tone } from './useToneColors';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon: Icon,
  tone = 'accent',
  title,
  message,
  action,
}: Props) {
  const { foreground, background } = useToneColors(tone);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon size={32} color={foreground} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondary" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.button}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
  button: { marginTop: spacing.md },
});
