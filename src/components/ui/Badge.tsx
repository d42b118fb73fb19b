import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { useToneColors, type Tone } from './useToneColors';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: Props) {
  const { foreground, background } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={12} color={foreground} />}
      <AppText
        bold
        variant="caption"
        numberOfLines={1}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
