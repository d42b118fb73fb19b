import type { Terminal } from '@xterm/xterm';
import { postViewState } from '../pageEvents';
import type { Keyboard } from './createKeyboard';
import { encodeKey } from './encodeKey';
import {
  diffFieldValues,
  FIELD_PADDING,
  getPreeditText,
  isMultilineInsertion,
} from './fieldChanges';
import { interpretKeyDown } from './interpretKeyDown';

interface Dependencies {
  terminal: Terminal;
  field: HTMLTextAreaElement;
  keyboard: Keyboard;
  showPreedit(text: string): void;
  copySelection(): void;
}

/**
 * Replaces xterm.js's input handling, which holds composed letters until their commit and drops
 * some IME input. Keyboards edit the field freely, and each change is sent as Backspaces and text.
 */
export function attachInputField({
  terminal,
  field,
  keyboard,
  showPreedit,
  copySelection,
}: Dependencies) {
  let sentValue = FIELD_PADDING;
  let isIdentifiedKeyDown = false;
  let isCompositionFromIdentifiedKey = false;

  /** Handles an event of the field in the capture phase, so that xterm.js never sees it. */
  function interceptEvent<Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener?: (event: HTMLElementEventMap[Type]) => void,
  ): void {
    document.body.addEventListener(
      type,
      event => {
        if (event.target === field) {
          event.stopPropagation();
          listener?.(event);
        }
      },
      { capture: true },
    );
  }

  /** Also ends a composition. */
  function resetField(): void {
    sentValue = FIELD_PADDING;
    field.value = FIELD_PADDING;
    field.setSelectionRange(FIELD_PADDING.length, FIELD_PADDING.length);
    showPreedit('');
  }

  function sendFieldChange(preeditText: string): void {
    const value = field.value.slice(0, field.value.length - preeditText.length);
    const { deleteCount, insertedText } = diffFieldValues(sentValue, value);
    sentValue = value;
    for (let index = 0; index < deleteCount; index += 1) {
      keyboard.pressKey({ key: 'Backspace' });
    }
    if (isMultilineInsertion(insertedText)) {
      keyboard.pasteText(insertedText, false);
    } else {
      for (const character of insertedText) {
        keyboard.pressKey({ key: character === '\n' ? 'Enter' : character });
      }
    }
    showPreedit(preeditText);
  }

  /** Sends what is still being composed, so that the next key follows it. */
  function commitText(): void {
    sendFieldChange('');
    resetField();
  }

  function handleCommittedInput(): void {
    sendFieldChange('');
    // With no earlier word in the field, a keyboard cannot correct it or turn two spaces into a period.
    const hasFinishedWord = /\S\s+$|\n/.test(sentValue);
    if (hasFinishedWord || sentValue.length < FIELD_PADDING.length / 2) {
      resetField();
    }
  }

  interceptEvent('keydown', event => {
    // Android's soft keyboards report every letter as `Unidentified`.
    isIdentifiedKeyDown = event.key !== 'Unidentified';
    const action = interpretKeyDown(event);
    if (action.type === 'copy') {
      copySelection();
    } else if (action.type === 'scroll') {
      terminal.scrollPages(action.pageCount);
    } else if (action.type === 'press' && encodeKey(action.press, false)) {
      commitText();
      keyboard.pressKey(action.press);
    } else {
      return;
    }
    event.preventDefault();
  });
  interceptEvent('keypress');
  interceptEvent('keyup', () => {
    isIdentifiedKeyDown = false;
  });

  interceptEvent('beforeinput', event => {
    // The field could report these lines one by one. The end of a composition cannot be cancelled, and arrives whole.
    if (event.cancelable && event.data && isMultilineInsertion(event.data)) {
      event.preventDefault();
      commitText();
      keyboard.pasteText(event.data, false);
    } else if (event.inputType.startsWith('history')) {
      event.preventDefault();
    }
  });
  interceptEvent('input', event => {
    const { isComposing, data } = event as InputEvent;
    if (keyboard.hasModifier()) {
      commitText();
    } else if (isComposing) {
      sendFieldChange(
        getPreeditText(data ?? '', isCompositionFromIdentifiedKey),
      );
    } else {
      handleCommittedInput();
    }
  });
  interceptEvent('compositionstart', () => {
    isCompositionFromIdentifiedKey = isIdentifiedKeyDown;
  });
  interceptEvent('compositionupdate');
  interceptEvent('compositionend', handleCommittedInput);
  interceptEvent('paste', event => {
    event.preventDefault();
    commitText();
    keyboard.pasteText(event.clipboardData?.getData('text/plain') ?? '', false);
  });

  // A keyboard's trackpad gesture moves the caret, but the diff assumes that edits are at the end.
  document.addEventListener('selectionchange', () => {
    const { value, selectionStart, selectionEnd } = field;
    const isCaretMoved =
      selectionStart === selectionEnd && selectionEnd < value.length;
    if (isCaretMoved && value === sentValue) {
      field.setSelectionRange(value.length, value.length);
    }
  });

  // xterm.js empties the field on blur, and fills it with the text that a mouse selects or right-clicks.
  window.addEventListener('mouseup', event => event.isTrusted && resetField());
  window.addEventListener('contextmenu', resetField);
  for (const type of ['focus', 'blur']) {
    field.addEventListener(type, () => {
      resetField();
      postViewState({ isFocused: type === 'focus' });
    });
  }

  // Android shows no suggestions with this. xterm.js turns off correction, capitals and smart punctuation.
  field.autocomplete = 'off';
  resetField();

  return { commitText };
}
