import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Leaves room for the hint or error below the focused field. */
const FOCUSED_FIELD_MARGIN = 56;

interface Props extends ScreenHeaderProps {
  /** Fixed below the header, for connection state. */
  banner?: ReactNode;
  /** Makes the children a padded, scrolling column of sections. Otherwise they fill the space above the keyboard. */
  scrollable?: boolean;
  isHeaderHidden?: boolean;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas and keyboard avoidance. */
export function Screen({
  banner,
  scrollable,
  isHeaderHidden,
  children,
  ...headerProps
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {!isHeaderHidden && <ScreenHeader {...headerProps} />}
      {banner}
      {scrollable ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          bottomOffset={FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
        >
          <View
            style={[
              styles.column,
              { paddingBottom: insets.bottom + spacing.xxl },
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        // The keyboard covers the bottom inset, so the offset cancels that padding.
        <KeyboardAvoidingView
          style={styles.fill}
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
        >
          <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
