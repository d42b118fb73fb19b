import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';
import type { Tone } from './useToneColors';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  description?: string;
  monospaceDescription?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
  /** The current value of a setting. */
  value?: string;
  showChevron?: boolean;
  /** Decoration inside the pressable area. */
  accessory?: ReactNode;
  /** Controls beside the pressable area. */
  actions?: ReactNode;
}

export function Row({
  label,
  description,
  monospaceDescription,
  icon,
  tone,
  value,
  showChevron,
  accessory,
  actions,
  ...touchableProps
}: RowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText
          bold
          numberOfLines={2}
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {label}
        </AppText>
        {!!description && (
          <AppText
            variant="footnote"
            color="secondary"
            monospace={monospaceDescription}
          >
            {description}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
      {showChevron && <ChevronRight size={18} color={colors.secondary} />}
    </>
  );
  const contentStyle = [
    styles.content,
    !!actions && styles.contentBeforeActions,
  ];

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable
          aria-label={label}
          accessibilityHint={value ?? description}
          {...touchableProps}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeActions: { paddingRight: spacing.xs },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
});
