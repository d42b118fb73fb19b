import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../components/ui';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';

interface Props {
  icon: LucideIcon;
  label: string;
  count?: number;
  isSelected: boolean;
  onPress(): void;
}

export function SidebarItem({
  icon: Icon,
  label,
  count,
  isSelected,
  onPress,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.item,
        isSelected && { backgroundColor: colors.accentTint },
      ]}
    >
      <Icon size={20} color={isSelected ? colors.accent : colors.secondary} />
      <AppText
        bold={isSelected}
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="footnote" color={isSelected ? 'accent' : 'secondary'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  label: { flex: 1 },
});
