import type { Terminal } from '@xterm/xterm';
import { appendElement } from '../appendElement';
import type { Grid } from '../createGrid';
import { readTextAfterCursor } from './cursorLine';
import type { Prediction } from './EchoPredictor';

/** Returns a function that draws over xterm.js's rows, so that nothing predicted enters the buffer. */
export function createEchoOverlay(terminal: Terminal, grid: Grid) {
  const overlay = appendElement(grid.element, 'echo-overlay');
  overlay.setAttribute('aria-hidden', 'true');

  return ({ deleteCount, text }: Prediction, preeditText: string): void => {
    const isEmpty = deleteCount === 0 && text === '' && preeditText === '';
    if (isEmpty && !overlay.hasChildNodes()) {
      return;
    }
    overlay.replaceChildren();
    grid.element.style.transform = '';
    if (isEmpty) {
      return;
    }

    const { width, height } = grid.getCellSize();
    const { baseY, viewportY, cursorX, cursorY } = terminal.buffer.active;
    const cursorOffset =
      (baseY + cursorY - viewportY) * terminal.cols + cursorX;

    function drawCell(offset: number, className: string, content: string) {
      const cell = appendElement(overlay, className);
      cell.textContent = content;
      cell.style.left = `${(offset % terminal.cols) * width}px`;
      cell.style.top = `${Math.floor(offset / terminal.cols) * height}px`;
      cell.style.minWidth = `${width}px`;
      cell.style.lineHeight = `${height}px`;
      return cell;
    }

    const startOffset = cursorOffset - deleteCount;
    const endOffset = startOffset + text.length;
    [...text].forEach((character, index) =>
      drawCell(startOffset + index, 'predicted', character),
    );
    // The blanks cover the erased cells and the real cursor.
    const blanks = ' '.repeat(Math.max(0, cursorOffset - endOffset) + 1);
    [...(readTextAfterCursor(terminal) + blanks)].forEach((character, index) =>
      drawCell(endOffset + index, index === 0 ? 'cursor' : 'moved', character),
    );

    // Text that wraps past the last row lifts the screen, as its echo will.
    const overflowRowCount =
      Math.floor((endOffset - 1) / terminal.cols) + 1 - terminal.rows;
    if (overflowRowCount > 0 && viewportY === baseY) {
      grid.element.style.transform = `translateY(${-overflowRowCount * height}px)`;
    }

    if (preeditText) {
      const preedit = drawCell(endOffset, 'preedit', preeditText);
      const maxLeft = terminal.cols * width - preedit.offsetWidth;
      preedit.style.left = `${Math.min(preedit.offsetLeft, maxLeft)}px`;
    }
  };
}
