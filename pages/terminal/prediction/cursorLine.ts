import type { Terminal } from '@xterm/xterm';
import type { CursorLine } from './EchoPredictor';

/** Bounds the work per batch when output has no line breaks. */
const MAX_WRAPPED_ROW_COUNT = 50;

/**
 * A multiplexer can set the same modes as an editor while a command runs in it. Under that
 * command's cursor, there is only a blank row, a pane border or the status line.
 */
function isEditorActive(terminal: Terminal): boolean {
  const buffer = terminal.buffer.active;
  const nextRow = buffer.cursorY + 1;
  const hasTextBelow =
    nextRow < terminal.rows - 1 &&
    /[!-~]/.test(
      buffer.getLine(buffer.baseY + nextRow)?.translateToString() ?? '',
    );
  return (
    terminal.modes.bracketedPasteMode &&
    (buffer.type === 'normal' || hasTextBelow)
  );
}

export function readCursorLine(terminal: Terminal): CursorLine {
  const buffer = terminal.buffer.active;
  const cursorRow = buffer.baseY + buffer.cursorY;
  let text =
    buffer.getLine(cursorRow)?.translateToString(false, 0, buffer.cursorX) ??
    '';
  for (
    let row = cursorRow;
    row > Math.max(0, cursorRow - MAX_WRAPPED_ROW_COUNT) &&
    buffer.getLine(row)?.isWrapped;
    row -= 1
  ) {
    const previousRow = buffer.getLine(row - 1);
    text =
      (previousRow?.translateToString(false, 0, terminal.cols) ?? '') + text;
  }
  return { text, isEditorActive: isEditorActive(terminal) };
}

/**
 * Returns the text that an insertion at the cursor pushes along. It ends at a colored cell or a
 * gap, which is where a shell's suggestion or right-hand prompt starts.
 */
export function readTextAfterCursor(terminal: Terminal): string {
  const buffer = terminal.buffer.active;
  const line = buffer.getLine(buffer.baseY + buffer.cursorY);
  let text = '';
  for (let column = buffer.cursorX; column < terminal.cols; column += 1) {
    const cell = line?.getCell(column);
    if (!cell?.isFgDefault() || cell.isDim() || cell.getWidth() !== 1) {
      break;
    }
    text += cell.getChars() || ' ';
  }
  return text.replace(/ {2}.*| $/, '');
}
