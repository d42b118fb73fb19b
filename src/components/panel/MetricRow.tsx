import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { Usage } from '../../services/panel/types';
import { spacing } from '../../theme';
import { AppText, ProgressBar, type Tone } from '../ui';

interface MetricProps {
  label: string;
  monospace?: boolean;
  /** `null` is shown as unavailable. */
  value: string | null;
  detail?: string;
  /** From 0 to 1. Without it, there is no bar. */
  fraction?: number;
}

function getTone(fraction: number): Tone {
  if (fraction >= 0.9) {
    return 'danger';
  }
  return fraction >= 0.75 ? 'warning' : 'accent';
}

export function MetricRow({
  label,
  monospace,
  value,
  detail,
  fraction,
}: MetricProps) {
  const { t } = useTranslation();
  return (
    <View role="group" tabIndex={0} aria-label={label} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.label}>
          <AppText
            bold={!monospace}
            monospace={monospace}
            variant={monospace ? 'footnote' : 'body'}
            numberOfLines={2}
          >
            {label}
          </AppText>
        </View>
        <AppText color={value === null ? 'secondary' : 'text'}>
          {value ?? t('panel.unavailable')}
        </AppText>
      </View>
      {fraction !== undefined && (
        <ProgressBar
          label={label}
          fraction={fraction}
          tone={getTone(fraction)}
        />
      )}
      {!!detail && (
        <AppText variant="footnote" color="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function UsageRow({
  usage,
  ...labelProps
}: Pick<MetricProps, 'label' | 'monospace'> & { usage: Usage | null }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  if (!usage) {
    return <MetricRow {...labelProps} value={null} />;
  }
  return (
    <MetricRow
      {...labelProps}
      // Rounded up, as `df` does.
      value={t('panel.percent', { value: Math.ceil(usage.usedFraction * 100) })}
      fraction={usage.usedFraction}
      detail={t('panel.usage', {
        used: formatBytes(usage.usedBytes),
        total: formatBytes(usage.totalBytes),
      })}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
