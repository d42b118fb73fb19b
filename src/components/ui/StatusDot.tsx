import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { useToneColors, type Tone } from './useToneColors';

/** The neutral dot is a ring, so that idle and active differ by more than color. */
export function StatusDot({ tone, label }: { tone: Tone; label: string }) {
  const { foreground } = useToneColors(tone);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.dot,
        { borderColor: foreground },
        tone !== 'neutral' && { backgroundColor: foreground },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill, borderWidth: 1.5 },
});
