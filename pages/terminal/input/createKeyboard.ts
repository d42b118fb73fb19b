import type { Terminal } from '@xterm/xterm';
import type {
  ModifierName,
  Modifiers,
  ModifierState,
} from '../../../src/terminal/pageProtocol';
import type { Session } from '../createSession';
import { postEvent, postViewState } from '../pageEvents';
import { encodeKey, type KeyPress } from './encodeKey';
import { preparePaste } from './preparePaste';

export type Keyboard = ReturnType<typeof createKeyboard>;

/** The one encoder for the soft keyboard, hardware keyboards, the key row and pastes. */
export function createKeyboard(
  terminal: Terminal,
  session: Session,
  onInput: () => void,
) {
  const modifiers: Modifiers = { ctrl: 'off', alt: 'off' };

  function setModifier(name: ModifierName, state: ModifierState): void {
    modifiers[name] = state;
    postViewState({ modifiers });
  }

  function consumeModifier(name: ModifierName): boolean {
    const state = modifiers[name];
    if (state === 'once') {
      setModifier(name, 'off');
    }
    return state !== 'off';
  }

  function pressKey(press: KeyPress): void {
    const data = encodeKey(
      {
        ...press,
        ctrl: consumeModifier('ctrl') || press.ctrl,
        alt: consumeModifier('alt') || press.alt,
      },
      terminal.modes.applicationCursorKeysMode,
    );
    if (data !== null) {
      onInput();
      session.sendKey(data);
    }
  }

  function pasteText(clipboardText: string, isConfirmed: boolean): void {
    const { text, lineCount, hasLineBreak } = preparePaste(clipboardText);
    if (hasLineBreak && !isConfirmed && !terminal.modes.bracketedPasteMode) {
      postEvent({ type: 'confirmPaste', text, lineCount });
    } else if (text) {
      onInput();
      session.sendPaste(text);
    }
  }

  function submitText(text: string, shouldRun: boolean): void {
    // Run confirms that every line may run. Insert does not.
    pasteText(text, shouldRun);
    if (shouldRun) {
      session.sendKey('\r');
    }
  }

  return {
    setModifier,
    pressKey,
    pasteText,
    submitText,
    hasModifier: () => modifiers.ctrl !== 'off' || modifiers.alt !== 'off',
  };
}
