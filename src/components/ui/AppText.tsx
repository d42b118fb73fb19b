import { StyleSheet, Text, type TextProps } from 'react-native';
import { MONOSPACE_FONT, typeScale, useTheme, type Theme } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: 'display' | 'title' | 'headline' | 'body' | 'footnote' | 'caption';
  color?: keyof Theme['colors'];
  bold?: boolean;
  monospace?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  monospace,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        bold && styles.bold,
        monospace && styles.monospace,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontSize: typeScale.display, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: typeScale.title, lineHeight: 26, fontWeight: '700' },
  headline: { fontSize: typeScale.headline, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: typeScale.body, lineHeight: 21 },
  footnote: { fontSize: typeScale.footnote, lineHeight: 18 },
  caption: { fontSize: typeScale.caption, lineHeight: 15 },
  bold: { fontWeight: '600' },
  monospace: { fontFamily: MONOSPACE_FONT },
});
