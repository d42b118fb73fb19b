import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  /** An element replaces the title and subtitle, for a selector or tabs. */
  title: ReactNode;
  subtitle?: string;
  /** Top-level screens have none, and get a large title. */
  onBack?(): void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.header,
        onBack
          ? [styles.nested, { borderColor: colors.hairline }]
          : styles.topLevel,
      ]}
    >
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          iconSize={24}
          label={t('common.back')}
          onPress={() => onBack()}
        />
      )}
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant={onBack ? 'headline' : 'display'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {!!subtitle && (
          <AppText
            variant="footnote"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  nested: {
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  topLevel: {
    minHeight: 64,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  titles: { flex: 1, minWidth: 0 },
});
