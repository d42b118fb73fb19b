import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';
import { useToneColors, type Tone } from './useToneColors';

export function IconTile({
  icon: Icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: Tone;
}) {
  const { foreground, background } = useToneColors(tone);
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon size={19} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
