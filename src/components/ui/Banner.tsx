import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useToneColors, type Tone } from './useToneColors';

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** For use between sections. By default it is a full-width strip. */
  rounded?: boolean;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({
  message,
  tone = 'neutral',
  icon: Icon = Info,
  isBusy,
  rounded,
  action,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const { foreground, background } = useToneColors(tone);
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      style={[
        styles.banner,
        rounded && styles.rounded,
        { backgroundColor: background },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={foreground} />
      ) : (
        <Icon size={18} color={foreground} />
      )}
      <AppText
        role={isError ? 'alert' : 'status'}
        aria-live={isError ? undefined : 'polite'}
        variant="footnote"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText bold variant="footnote" style={{ color: foreground }}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          label={t('common.dismiss')}
          onPress={() => onDismiss()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  rounded: { borderRadius: radii.md },
  message: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
