import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'primary' | 'tinted' | 'secondary' | 'danger' | 'plain';
  icon?: LucideIcon;
  /** For rows of buttons inside a card. */
  compact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  compact,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.accentFill, color: colors.onAccent },
    tinted: { backgroundColor: colors.accentTint, color: colors.accent },
    secondary: { backgroundColor: colors.control, color: colors.text },
    danger: { backgroundColor: colors.danger, color: colors.onDanger },
    plain: { backgroundColor: 'transparent', color: colors.accent },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {!isBusy && Icon && <Icon size={compact ? 16 : 18} color={color} />}
      <AppText
        bold
        variant={compact ? 'footnote' : 'body'}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
