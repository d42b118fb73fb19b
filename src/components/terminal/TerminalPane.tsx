import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { terminalHtml } from '../../../pages/dist/terminalHtml';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { spacing } from '../../theme';
import { IconButton, InertView } from '../ui';
import { FirstConnectionState } from './FirstConnectionState';
import { usePinchedFontSize } from './fontSize';
import { InputArea, type InputMode } from './InputArea';
import { PagePromptSheet } from './PagePromptSheet';
import { TabBanner } from './TabBanner';
import { usePageAppearance } from './usePageAppearance';
import { useTerminalPage } from './useTerminalPage';

interface Props {
  tab: TerminalTab;
  isVisible: boolean;
  inputMode: InputMode;
  renderAccessory(tabId: string): ReactNode;
  onChangeInputMode(tabId: string, mode: InputMode): void;
  onOpenUrl(url: string): void;
  onEditHost(hostId: string): void;
}

/** One tab. It keeps its size while hidden, so that its page loses nothing and its program is not resized. */
export const TerminalPane = memo(function TerminalPaneContent({
  tab,
  isVisible,
  inputMode,
  renderAccessory,
  onChangeInputMode,
  onOpenUrl,
  onEditHost,
}: Props) {
  const { t } = useTranslation();
  const { PageView } = useServices().platform;
  const { fontSize, pinchGesture } = usePinchedFontSize();
  const appearance = usePageAppearance(fontSize);
  const page = useTerminalPage(tab.id, appearance, isVisible);
  const backgroundColor = appearance.theme.background;

  const { state } = tab.status;
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && (state === 'connected' || state === 'ended')) {
    setHasStarted(true);
  }

  return (
    <InertView
      isInert={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      {hasStarted && <TabBanner tab={tab} />}
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} style={[styles.page, { backgroundColor }]}>
          <PageView
            key={page.viewKey}
            ref={page.viewRef}
            html={terminalHtml}
            accessibilityLabel={t('terminal.page')}
            backgroundColor={backgroundColor}
            onMessage={page.handleMessage}
            onProcessTerminated={page.reloadPage}
          />
          {!page.viewState.isAtEnd && (
            <IconButton
              filled
              icon={ArrowDownToLine}
              iconSize={20}
              label={t('terminal.jumpToEnd')}
              onPress={() => page.postCommand({ type: 'scrollToEnd' })}
              style={styles.jumpButton}
            />
          )}
        </View>
      </GestureDetector>
      {renderAccessory(tab.id)}
      <InertView isInert={!hasStarted}>
        <InputArea
          tab={tab}
          page={page}
          mode={inputMode}
          isVisible={isVisible && hasStarted}
          onChangeMode={mode => onChangeInputMode(tab.id, mode)}
        />
      </InertView>
      {!hasStarted && (
        <FirstConnectionState
          tab={tab}
          onEditHost={() => onEditHost(tab.hostId)}
        />
      )}
      {page.prompt && (
        <PagePromptSheet
          prompt={page.prompt}
          onPaste={text =>
            page.postCommand({ type: 'pasteText', text, isConfirmed: true })
          }
          onOpenUrl={onOpenUrl}
          onClose={page.closePrompt}
        />
      )}
    </InertView>
  );
});

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  page: { flex: 1 },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
