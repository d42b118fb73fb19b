import { StyleSheet } from 'react-native';
import { SignInAccessory } from '../components/chat/SignInAccessory';
import { InertView } from '../components/ui';
import { TerminalScreen } from '../screens/TerminalScreen';
import { useAppNavigation } from './useAppNavigation';

/** Stays mounted at full size while hidden, so that no tab is reloaded or resized. */
export function TerminalLayer({ isVisible }: { isVisible: boolean }) {
  const { openRoute, switchToRoute, goBack } = useAppNavigation();
  const openUrl = (url: string) => openRoute('Browser', { url });
  return (
    <InertView
      isInert={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <TerminalScreen
        isVisible={isVisible}
        onBack={goBack}
        onOpenUrl={openUrl}
        onEditHost={hostId => switchToRoute('HostEditor', { hostId })}
        renderAccessory={tabId => (
          <SignInAccessory
            key={tabId}
            tabId={tabId}
            onOpenUrl={openUrl}
            onDone={goBack}
          />
        )}
      />
    </InertView>
  );
}

const styles = StyleSheet.create({
  // No `zIndex`: Fabric reorders siblings by detaching their native views.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
