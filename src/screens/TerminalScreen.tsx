import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { InputMode } from '../components/terminal/InputArea';
import { TabActions } from '../components/terminal/TabActions';
import { TabStrip } from '../components/terminal/TabStrip';
import { TerminalPane } from '../components/terminal/TerminalPane';
import { Screen } from '../components/ui';
import { useServices } from '../hooks/useServices';

/** Below this is a phone on its side, where the keyboard and the header would leave five rows. */
const SHORT_WINDOW_HEIGHT = 480;

interface Props {
  /** The screen stays mounted while another is open, so that its pages keep their state. */
  isVisible: boolean;
  onBack(): void;
  onOpenUrl(url: string): void;
  onEditHost(hostId: string): void;
  /** Drawn between a tab's terminal and its key row. */
  renderAccessory(tabId: string): ReactNode;
}

export function TerminalScreen({
  isVisible,
  onBack,
  onOpenUrl,
  onEditHost,
  renderAccessory,
}: Props) {
  const { terminal, platform } = useServices();
  const { tabs, activeTabId } = useStore(terminal.store);
  // A new pane mounts after its shell has been requested, so rendering overlaps the round trips.
  const mountedTabs = useDeferredValue(tabs);
  const [inputModes, setInputModes] = useState<Record<string, InputMode>>({});
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const activeTab = tabs.find(tab => tab.id === activeTabId);
  const hasTabs = tabs.length > 0;

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    terminal.setScreenVisible(true);
    platform.device.setKeepAwake(true);
    return () => {
      terminal.setScreenVisible(false);
      platform.device.setKeepAwake(false);
    };
  }, [isVisible, terminal, platform]);

  const leaveScreen = useEffectEvent(onBack);
  useEffect(() => {
    if (isVisible && !hasTabs) {
      leaveScreen();
    }
  }, [isVisible, hasTabs]);

  // Stable, so that a change in one tab does not render the other panes.
  const setInputMode = useCallback((tabId: string, mode: InputMode) => {
    setInputModes(modes => ({ ...modes, [tabId]: mode }));
  }, []);

  if (!activeTab) {
    return null;
  }
  return (
    <Screen
      title={<TabStrip tabs={tabs} activeTabId={activeTab.id} />}
      actions={
        <TabActions
          tab={activeTab}
          onFind={() => setInputMode(activeTab.id, 'find')}
        />
      }
      isHeaderHidden={isShortWindow && isKeyboardVisible}
      onBack={onBack}
    >
      <View style={styles.panes}>
        {tabs
          .filter(
            tab =>
              tab.status.state !== 'detached' &&
              mountedTabs.some(({ id }) => id === tab.id),
          )
          .map(tab => (
            <TerminalPane
              key={tab.id}
              tab={tab}
              isVisible={isVisible && tab === activeTab}
              inputMode={inputModes[tab.id] ?? 'keys'}
              renderAccessory={renderAccessory}
              onChangeInputMode={setInputMode}
              onOpenUrl={onOpenUrl}
              onEditHost={onEditHost}
            />
          ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
});
