import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import type { ModifierState } from '../../terminal/pageProtocol';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';
import type { TouchableProps } from '../ui/Touchable';

export interface KeyCapProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  /** The accessible name, and the legend unless there is another. */
  label: string;
  legend?: string;
  icon?: LucideIcon;
  state?: ModifierState;
}

export function KeyCap({
  label,
  legend = label,
  icon: Icon,
  state = 'off',
  ...touchableProps
}: KeyCapProps) {
  const { colors } = useTheme();
  const [backgroundColor, borderColor, color] = {
    off: [colors.control, colors.control, colors.text],
    once: [colors.accentTint, colors.accent, colors.accent],
    locked: [colors.accentFill, colors.accentFill, colors.onAccent],
  }[state];

  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.target}>
      <View style={[styles.cap, { backgroundColor, borderColor }]}>
        {Icon ? (
          <Icon size={18} color={color} />
        ) : (
          <AppText
            bold
            variant={legend.length === 1 ? 'headline' : 'footnote'}
            monospace={legend.length === 1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={{ color }}
          >
            {legend}
          </AppText>
        )}
        {state === 'locked' && <Lock size={10} strokeWidth={3} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    paddingVertical: 3,
  },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
});
