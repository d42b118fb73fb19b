import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import type { TerminalTab } from '../../terminal/types';
import { useTheme } from '../../theme';
import { InertView, useDialogs } from '../ui';
import { ComposeBox } from './ComposeBox';
import { FindBar } from './FindBar';
import { KeyRow } from './KeyRow';
import { SelectionBar } from './SelectionBar';
import { useComposeDraft } from './useComposeDraft';
import { usePageFocus } from './usePageFocus';
import type { TerminalPageControls } from './useTerminalPage';

export type InputMode = 'keys' | 'compose' | 'find';

interface Props {
  tab: TerminalTab;
  page: TerminalPageControls;
  mode: InputMode;
  isVisible: boolean;
  onChangeMode(mode: InputMode): void;
}

/** The controls between the terminal and the keyboard, where a thumb reaches them. */
export function InputArea({ tab, page, mode, isVisible, onChangeMode }: Props) {
  const { colors } = useTheme();
  const { clipboard } = useServices().platform;
  const { showError } = useDialogs();
  const { viewState, postCommand } = page;
  const hideKeyboard = usePageFocus(page, isVisible, mode === 'keys');
  const isConnected = tab.status.state === 'connected';
  const draft = useComposeDraft(tab);
  const [submittedText, setSubmittedText] = useState('');
  const showKeys = () => onChangeMode('keys');
  const hasTextField = mode !== 'keys';
  useBackButton(showKeys, isVisible && hasTextField);

  // A hidden tab stays mounted, so its field would keep the keyboard.
  useEffect(() => {
    if (hasTextField && !isVisible) {
      Keyboard.dismiss();
    }
  }, [hasTextField, isVisible]);

  function pasteClipboard(): void {
    clipboard
      .readText()
      .then(
        text => postCommand({ type: 'pasteText', text, isConfirmed: false }),
        showError,
      );
  }

  function submitDraft(shouldRun: boolean): void {
    postCommand({ type: 'submitText', text: draft.text, shouldRun });
    setSubmittedText(draft.text);
    draft.changeText('');
    if (!shouldRun) {
      showKeys();
    }
  }

  return (
    <View style={[styles.area, { borderColor: colors.hairline }]}>
      <InertView isInert={viewState.hasSelection}>
        {mode === 'keys' && (
          <KeyRow
            page={page}
            isConnected={isConnected}
            hasDraft={draft.text !== ''}
            onPaste={pasteClipboard}
            onCompose={() => onChangeMode('compose')}
            onHideKeyboard={hideKeyboard}
          />
        )}
        {mode === 'compose' && (
          <ComposeBox
            text={draft.text}
            storageError={draft.storageError}
            previousText={submittedText}
            isConnected={isConnected}
            onChangeText={draft.changeText}
            onSubmit={submitDraft}
            onClose={showKeys}
          />
        )}
        {mode === 'find' && <FindBar page={page} onClose={showKeys} />}
      </InertView>
      {viewState.hasSelection && (
        <SelectionBar
          postCommand={postCommand}
          isConnected={isConnected}
          onPaste={pasteClipboard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { borderTopWidth: StyleSheet.hairlineWidth },
});
