import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { LockScreen } from './LockScreen';

/**
 * A modal window keeps a hardware keyboard from reaching the views beneath it. iOS needs none for
 * that, and could not present one while a system picker is open.
 */
function LockLayer() {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') {
    return <LockScreen />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('lock.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      <LockScreen />
    </Modal>
  );
}

/** Hides its children without unmounting them, so that terminals and typed text survive the lock. */
export function LockGate({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { isEnabled, isLocked, isAppActive } = useStore(
    useServices().lock.store,
  );
  // Hiding on the way out means that the first frame after a long absence shows nothing.
  const isHidden = isLocked || (isEnabled && !isAppActive);
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[
          styles.fill,
          isHidden && styles.hidden,
          isLocked && styles.locked,
        ]}
      >
        {children}
      </View>
      {isLocked && <LockLayer />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  locked: { pointerEvents: 'none' },
});
