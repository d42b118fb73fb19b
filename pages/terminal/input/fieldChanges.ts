/** Precedes the typed text, because soft keyboards report no Backspace in an empty field. */
export const FIELD_PADDING = ' '.repeat(64);

/** Scripts whose composition is a reading that the user has yet to convert. */
const CONVERTED_SCRIPT =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{scx=Bopomofo}\uff00-\uffef]/u;
const TRAILING_DEAD_KEY = /[\p{Sk}~ˆˇ'"]$/u;

export interface FieldChange {
  deleteCount: number;
  insertedText: string;
}

/**
 * Returns the end of a composition that must wait for its commit. Android's soft keyboards compose
 * every word, and those letters go to the server at once. iOS and hardware keyboards compose only
 * for dead keys and CJK input.
 */
export function getPreeditText(
  composition: string,
  isFromIdentifiedKey: boolean,
): string {
  if (isFromIdentifiedKey || CONVERTED_SCRIPT.test(composition)) {
    return composition;
  }
  return TRAILING_DEAD_KEY.exec(composition)?.[0] ?? '';
}

/** Identifies lines from a keyboard's own clipboard, which raises no `paste` event. */
export function isMultilineInsertion(text: string): boolean {
  return text.length > 1 && /[\r\n]/.test(text);
}

/** Returns the Backspaces and the text that turn `sentValue` into `value` on a command line. */
export function diffFieldValues(sentValue: string, value: string): FieldChange {
  const sentCharacters = [...sentValue];
  const characters = [...value];
  let commonLength = 0;
  while (
    commonLength < sentCharacters.length &&
    sentCharacters[commonLength] === characters[commonLength]
  ) {
    commonLength += 1;
  }

  // Deleting a word takes all the padding with it, which counts as one Backspace.
  const paddingLength = sentValue.length - sentValue.trimStart().length;
  const typedLength = sentCharacters.length - paddingLength;
  return {
    deleteCount: Math.min(
      sentCharacters.length - commonLength,
      Math.max(typedLength, 1),
    ),
    // A no-break space looks like a space on a command line and does not separate arguments.
    insertedText: characters
      .slice(commonLength)
      .join('')
      .replaceAll('\u00a0', ' '),
  };
}
