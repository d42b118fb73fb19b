import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, useTheme, type Theme } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: keyof Theme['colors'];
  /** Draws the icon on an accent circle. */
  filled?: boolean;
  iconSize?: number;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  filled,
  iconSize = 22,
  style,
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        filled && { backgroundColor: colors.accentFill },
        style,
      ]}
    >
      <Icon size={iconSize} color={filled ? colors.onAccent : colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
