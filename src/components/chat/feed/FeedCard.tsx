import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme } from '../../../theme';

export function FeedCard({
  padded,
  style,
  ...viewProps
}: ViewProps & { padded?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        padded && styles.padded,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  padded: { gap: spacing.sm, padding: spacing.md },
});
