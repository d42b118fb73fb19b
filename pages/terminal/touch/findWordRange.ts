import type { Terminal } from '@xterm/xterm';

/** Cell offsets. `end` is exclusive. */
export interface CellRange {
  start: number;
  end: number;
}

/** Paths, addresses and URLs stay whole. */
const WORD_SEPARATOR = /^[\s()[\]{}<>'"`,;|│]?$/;

/** Returns the word at `offset`, across wrapped rows, or the one cell there if it is a separator. */
export function findWordRange(terminal: Terminal, offset: number): CellRange {
  const getLine = (cellOffset: number) =>
    terminal.buffer.active.getLine(Math.floor(cellOffset / terminal.cols));

  function isWordCell(cellOffset: number): boolean {
    const cell = getLine(cellOffset)?.getCell(cellOffset % terminal.cols);
    // The second cell of a wide character has width 0 and no text.
    return (
      cell !== undefined &&
      (cell.getWidth() === 0 || !WORD_SEPARATOR.test(cell.getChars()))
    );
  }

  function continuesWord(cellOffset: number): boolean {
    const isLineStart =
      cellOffset % terminal.cols === 0 && !getLine(cellOffset)?.isWrapped;
    return !isLineStart && isWordCell(cellOffset - 1) && isWordCell(cellOffset);
  }

  const range = { start: offset, end: offset + 1 };
  while (range.start > 0 && continuesWord(range.start)) {
    range.start -= 1;
  }
  while (continuesWord(range.end)) {
    range.end += 1;
  }
  return range;
}
