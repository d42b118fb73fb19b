import { useTheme } from '../../theme';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export function useToneColors(tone: Tone): {
  foreground: string;
  background: string;
} {
  const { colors } = useTheme();
  return tone === 'neutral'
    ? { foreground: colors.secondary, background: colors.field }
    : { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
