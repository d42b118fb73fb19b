export interface PreparedPaste {
  text: string;
  lineCount: number;
  /** Unless it is bracketed, the text runs a command as it arrives. */
  hasLineBreak: boolean;
}

/** Control characters could end a bracketed paste early or act as keys. */
const CONTROL_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;

export function preparePaste(clipboardText: string): PreparedPaste {
  const text = clipboardText
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\r?\n/g, '\r');
  return {
    text,
    lineCount: text.replace(/\r$/, '').split('\r').length,
    hasLineBreak: text.includes('\r'),
  };
}
