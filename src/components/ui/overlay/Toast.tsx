import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { radii, spacing, useTheme } from '../../../theme';
import { Banner } from '../Banner';
import { useAnnouncement } from '../useAnnouncement';
import { useOverlayStore } from './overlayStore';

const CONFIRMATION_DURATION_MS = 2500;
/** Long enough to read a cause and a next step. */
const ERROR_DURATION_MS = 10_000;
/** Below the header, where neither the keyboard nor a sheet covers it. */
const TOP_OFFSET = 60;

export function Toast() {
  const store = useOverlayStore();
  const toast = useStore(store, state => state.toast);
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();

  // A danger `Banner` announces itself.
  useAnnouncement(toast?.isError ? undefined : toast?.message);
  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View
      style={[
        styles.container,
        !toast.isError && styles.passThrough,
        { top: insets.top + TOP_OFFSET },
      ]}
    >
      <View style={[styles.toast, { borderColor: colors.hairline }]}>
        {toast.isError ? (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={toast.message}
            onDismiss={() => store.setState({ toast: null })}
          />
        ) : (
          <Banner tone="success" icon={CircleCheck} message={toast.message} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: 440,
    borderRadius: radii.md,
    borderWidth: 1,
    overflow: 'hidden',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
});
