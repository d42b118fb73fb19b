import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange(isChecked: boolean): void;
}

export function ToggleIndicator({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isChecked
          ? [
              styles.checkedTrack,
              {
                backgroundColor: colors.accentFill,
                borderColor: colors.accentFill,
              },
            ]
          : { backgroundColor: colors.field, borderColor: colors.secondary },
      ]}
    >
      <View
        style={[
          styles.thumb,
          { backgroundColor: isChecked ? colors.onAccent : colors.secondary },
        ]}
      />
    </View>
  );
}

/** A standalone switch. `label` is its accessible name. */
export function Toggle({ label, isChecked, disabled, onChange }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <ToggleIndicator isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
});
