import type { Terminal } from '@xterm/xterm';

const LEAVE_ALTERNATE_SCREEN = '\x1b[?1049l';
const SOFT_RESET = '\x1b[!p';
/** What a soft reset leaves on: mouse tracking, SGR mouse encoding and changed colors. */
const RESET_MOUSE_AND_COLORS =
  '\x1b[?1000;1006l\x1b]104\x07\x1b]110\x07\x1b]111\x07\x1b]112\x07';

/** Undoes the modes of a program that was cut off, and keeps the scrollback. */
export function buildModeReset(terminal: Terminal): string {
  const isAlternate = terminal.buffer.active.type === 'alternate';
  return `${isAlternate ? LEAVE_ALTERNATE_SCREEN : ''}${SOFT_RESET}${RESET_MOUSE_AND_COLORS}`;
}

/** Draws a labelled rule under the last row that has text. */
export function buildDivider(terminal: Terminal, label: string): string {
  const buffer = terminal.buffer.active;
  let usedRowCount = terminal.rows;
  while (
    usedRowCount > 0 &&
    !buffer.getLine(buffer.baseY + usedRowCount - 1)?.translateToString(true)
  ) {
    usedRowCount -= 1;
  }
  const moveCursor = usedRowCount > 0 ? `\x1b[${usedRowCount}H\r\n` : '\x1b[H';
  const rule = `── ${label} `.padEnd(terminal.cols, '─');
  return `${moveCursor}\x1b[37m${rule}\x1b[0m\r\n`;
}
