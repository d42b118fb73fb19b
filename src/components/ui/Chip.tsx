import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useToneColors } from './useToneColors';

interface Props {
  label: string;
  icon?: LucideIcon;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A filter that is on or off. */
export function Chip({ label, icon: Icon, isChecked, onChange }: Props) {
  const { foreground, background } = useToneColors(
    isChecked ? 'accent' : 'neutral',
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[
        styles.chip,
        {
          backgroundColor: background,
          borderColor: isChecked ? foreground : background,
        },
      ]}
    >
      {Icon && <Icon size={16} color={foreground} />}
      <AppText bold variant="footnote" style={{ color: foreground }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
