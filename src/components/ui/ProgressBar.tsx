import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { useToneColors, type Tone } from './useToneColors';

interface Props {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  const { foreground } = useToneColors(tone);
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: foreground },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
