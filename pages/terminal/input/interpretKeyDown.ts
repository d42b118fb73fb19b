import { isCharacterKey, type KeyPress } from './encodeKey';

export type KeyDownEvent = Pick<
  KeyboardEvent,
  | 'key'
  | 'code'
  | 'keyCode'
  | 'ctrlKey'
  | 'altKey'
  | 'shiftKey'
  | 'metaKey'
  | 'getModifierState'
>;

export type KeyDownAction =
  | { type: 'press'; press: KeyPress }
  | { type: 'copy' }
  | { type: 'scroll'; pageCount: number }
  /** The browser or the IME edits the field, and the `input` or `paste` event carries the result. */
  | { type: 'default' };

const IME_KEY_CODE = 229;

/** Apple's Option key and Windows-style AltGr report as Alt, so the character has to tell them from Meta. */
const THIRD_LEVEL_CHARACTER = /[@#|\\[\]{}~^`]|[^\x00-\x7f]/;

function interpretCommandKey(key: string): KeyDownAction {
  if (key === 'c') {
    return { type: 'copy' };
  }
  // Many iPad keyboards have no Escape key, and use Cmd+. for it.
  return key === '.'
    ? { type: 'press', press: { key: 'Escape' } }
    : { type: 'default' };
}

function interpretCharacterKey(
  event: KeyDownEvent,
  press: KeyPress,
): KeyDownAction {
  if (event.getModifierState('AltGraph') || !(press.ctrl || press.alt)) {
    return { type: 'default' };
  }
  if (press.alt && THIRD_LEVEL_CHARACTER.test(press.key)) {
    return { type: 'press', press: { key: press.key } };
  }
  // On a non-Latin layout, Ctrl applies to the Latin letter of the physical key.
  const physicalLetter = /^Key([A-Z])$/.exec(event.code)?.[1]?.toLowerCase();
  const key = press.key > '\x7f' ? (physicalLetter ?? press.key) : press.key;
  if (press.ctrl && press.shift && /^[cv]$/i.test(key)) {
    return { type: key.toLowerCase() === 'c' ? 'copy' : 'default' };
  }
  return { type: 'press', press: { ...press, key } };
}

/** Reads `key`, never the key code: an iPad reports Ctrl+C with the key code of Enter. */
export function interpretKeyDown(event: KeyDownEvent): KeyDownAction {
  const { key, ctrlKey: ctrl, altKey: alt, shiftKey: shift } = event;
  const press = { key, ctrl, alt, shift };
  if (event.keyCode === IME_KEY_CODE) {
    return { type: 'default' };
  }
  if (event.metaKey) {
    return interpretCommandKey(key);
  }
  if (isCharacterKey(key)) {
    return interpretCharacterKey(event, press);
  }
  // iOS repeats a held Backspace only while it deletes from the field.
  if (key === 'Backspace' && !ctrl && !alt) {
    return { type: 'default' };
  }
  if (shift && key === 'Insert') {
    return { type: 'default' };
  }
  if (shift && (key === 'PageUp' || key === 'PageDown')) {
    return { type: 'scroll', pageCount: key === 'PageUp' ? -1 : 1 };
  }
  return { type: 'press', press };
}
