export interface KeyPress {
  /** A `KeyboardEvent.key` value. */
  key: string;
  ctrl?: boolean;
  alt?: boolean;
  shift?: boolean;
}

const ESC = '\x1b';

const CURSOR_KEY_FINALS: Record<string, string> = {
  ArrowUp: 'A',
  ArrowDown: 'B',
  ArrowRight: 'C',
  ArrowLeft: 'D',
  Home: 'H',
  End: 'F',
};

const FUNCTION_KEY_FINALS: Record<string, string> = {
  F1: 'P',
  F2: 'Q',
  F3: 'R',
  F4: 'S',
};

const TILDE_KEY_NUMBERS: Record<string, number> = {
  Insert: 2,
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};

/** The VT220's control codes for characters outside `@` to `_`. */
const CONTROL_ALIASES: Record<string, string> = {
  ' ': '\x00',
  '2': '\x00',
  '3': '\x1b',
  '4': '\x1c',
  '|': '\x1c',
  '5': '\x1d',
  '6': '\x1e',
  '~': '\x1e',
  '7': '\x1f',
  '/': '\x1f',
  '-': '\x1f',
  '8': '\x7f',
  '?': '\x7f',
};

export function isCharacterKey(key: string): boolean {
  return [...key].length === 1;
}

function encodeControlCharacter(character: string): string {
  return /^[@-_a-z]$/.test(character)
    ? String.fromCharCode(character.charCodeAt(0) & 0x1f)
    : (CONTROL_ALIASES[character] ?? character);
}

function encodeTypingKey({ key, ctrl, shift }: KeyPress): string | null {
  switch (key) {
    case 'Enter':
      return '\r';
    case 'Escape':
      return ESC;
    case 'Tab':
      return shift ? `${ESC}[Z` : '\t';
    case 'Backspace':
      return ctrl ? '\b' : '\x7f';
    default:
      if (!isCharacterKey(key)) {
        return null;
      }
      return ctrl ? encodeControlCharacter(key) : key;
  }
}

/** Returns what xterm sends for `press`, or `null` for a key that sends nothing. */
export function encodeKey(
  press: KeyPress,
  isApplicationCursorMode: boolean,
): string | null {
  const { key, ctrl, alt, shift } = press;
  const modifierMask = (shift ? 1 : 0) | (alt ? 2 : 0) | (ctrl ? 4 : 0);
  const modifierParameter = modifierMask ? `;${modifierMask + 1}` : '';

  const tildeNumber = TILDE_KEY_NUMBERS[key];
  if (tildeNumber) {
    return `${ESC}[${tildeNumber}${modifierParameter}~`;
  }

  const final = CURSOR_KEY_FINALS[key] ?? FUNCTION_KEY_FINALS[key];
  if (final && modifierMask) {
    return `${ESC}[1${modifierParameter}${final}`;
  }
  if (final) {
    const usesSs3 = isApplicationCursorMode || key in FUNCTION_KEY_FINALS;
    return `${ESC}${usesSs3 ? 'O' : '['}${final}`;
  }

  const data = encodeTypingKey(press);
  return data !== null && alt ? ESC + data : data;
}
