import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePrefersReducedMotion } from '../../hooks/usePrefersReducedMotion';
import { useSetting } from '../../hooks/useSetting';
import { AnimatedCrab } from './AnimatedCrab';
import { CrabIllustration } from './CrabIllustration';

const COMPANION_SIZE = 40;

export function Companion() {
  const { t } = useTranslation();
  const isEnabled = useSetting('companionOn');
  const prefersReducedMotion = usePrefersReducedMotion();
  if (!isEnabled) {
    return null;
  }
  const Crab = prefersReducedMotion ? CrabIllustration : AnimatedCrab;
  return (
    <View
      accessible
      role="img"
      aria-label={t('lock.companion')}
      style={styles.companion}
    >
      <Crab size={COMPANION_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  companion: {
    width: COMPANION_SIZE,
    height: COMPANION_SIZE,
    pointerEvents: 'none',
  },
});
