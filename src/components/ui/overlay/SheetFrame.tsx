import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../../../hooks/useBackButton';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../theme';
import { AppText } from '../AppText';

const ENTER_DISTANCE = 80;
const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 160 };

export interface SheetProps {
  title: string;
  message?: string;
  isDanger?: boolean;
  /** Removes the horizontal padding, for rows. */
  edgeToEdge?: boolean;
  /** Buttons, fixed below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
  /** A tap outside, a swipe down or the back button. */
  onDismiss(): void;
}

export function SheetFrame({
  title,
  message,
  isDanger,
  edgeToEdge,
  footer,
  children,
  onDismiss,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTER_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);
  useBackButton(onDismiss);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (offsetY.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      offsetY.set(withTiming(0, SLIDE_TIMING));
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        role="button"
        aria-label={t('common.dismissSheet')}
        onPress={() => onDismiss()}
        style={[styles.scrim, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.card,
            paddingBottom: insets.bottom + spacing.lg,
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View
              style={[styles.handle, { backgroundColor: colors.hairline }]}
            />
            <AppText
              role="heading"
              variant="title"
              color={isDanger ? 'danger' : 'text'}
              numberOfLines={3}
            >
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {!!message && (
            <AppText color="secondary" style={styles.padded}>
              {message}
            </AppText>
          )}
          {!!children && (
            <View style={!edgeToEdge && [styles.content, styles.padded]}>
              {children}
            </View>
          )}
        </ScrollView>
        {!!footer && (
          <View style={[styles.footer, styles.padded]}>{footer}</View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  scrim: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
  content: { gap: spacing.md },
  padded: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
