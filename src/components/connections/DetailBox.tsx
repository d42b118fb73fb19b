import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { AppText, useToneColors, type Tone } from '../ui';

interface Props {
  label: string;
  /** Shown opposite the label. */
  note?: string;
  tone?: Tone;
  children: ReactNode;
}

/** Labelled monospaced text for the user to compare or copy. */
export function DetailBox({ label, note, tone = 'neutral', children }: Props) {
  const { foreground, background } = useToneColors(tone);
  return (
    <View style={[styles.box, { backgroundColor: background }]}>
      <View style={styles.labels}>
        <AppText bold variant="footnote" style={{ color: foreground }}>
          {label}
        </AppText>
        {!!note && (
          <AppText monospace variant="footnote" style={{ color: foreground }}>
            {note}
          </AppText>
        )}
      </View>
      <AppText monospace selectable variant="footnote">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
