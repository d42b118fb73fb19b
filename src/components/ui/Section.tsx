import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title?: string;
  footer?: string;
  /** Pads and spaces the children, for fields. By default they are rows between hairlines. */
  padded?: boolean;
  children: ReactNode;
}

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      bold
      variant="caption"
      color="secondary"
      numberOfLines={1}
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

export function Section({ title, footer, padded, children }: Props) {
  const { colors } = useTheme();
  return (
    <View>
      {!!title && <SectionHeading title={title} />}
      <View
        style={[
          styles.group,
          padded && styles.padded,
          { backgroundColor: colors.card },
        ]}
      >
        {padded
          ? children
          : Children.toArray(children)
              .filter(isValidElement)
              .map((child, index) => (
                <View
                  key={child.key}
                  style={
                    index > 0 && [
                      styles.separator,
                      { borderColor: colors.hairline },
                    ]
                  }
                >
                  {child}
                </View>
              ))}
      </View>
      {!!footer && (
        <AppText variant="footnote" color="secondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  group: { borderRadius: radii.md, overflow: 'hidden' },
  padded: { gap: spacing.lg, padding: spacing.lg },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
