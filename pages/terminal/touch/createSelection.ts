import type { Terminal } from '@xterm/xterm';
import { appendElement } from '../appendElement';
import type { Grid, Point } from '../createGrid';
import { createFlagReporter, postEvent } from '../pageEvents';
import { findWordRange, type CellRange } from './findWordRange';

export type Selection = ReturnType<typeof createSelection>;

const AUTO_SCROLL_INTERVAL_MS = 50;
const MAX_AUTO_SCROLL_ROW_COUNT = 8;

interface Drag {
  /** The cells that stay selected wherever the finger goes. */
  anchor: CellRange;
  /** From the finger to the cell that it moves, since a handle hangs below its cell. */
  shift: Point;
  target: Point | null;
  autoScrollTimer: number;
}

/** Touch selection with two handles, on top of xterm.js's own selection. */
export function createSelection(
  terminal: Terminal,
  grid: Grid,
  isFindActive: () => boolean,
) {
  const startHandle = appendElement(grid.element, 'selection-handle start');
  const endHandle = appendElement(grid.element, 'selection-handle end');
  const reportHasSelection = createFlagReporter('hasSelection');
  let drag: Drag | null = null;

  function getRange(): CellRange | null {
    const position = terminal.getSelectionPosition();
    // The search addon marks its current match with a selection.
    if (!position || isFindActive()) {
      return null;
    }
    return {
      start: position.start.y * terminal.cols + position.start.x,
      end: position.end.y * terminal.cols + position.end.x,
    };
  }

  function positionHandle(handle: HTMLElement, cellOffset: number): void {
    const { width, height } = grid.getCellSize();
    const row =
      Math.floor(cellOffset / terminal.cols) - terminal.buffer.active.viewportY;
    const column =
      (cellOffset % terminal.cols) + (handle === endHandle ? 1 : 0);
    const isAbove = row >= terminal.rows - 2;
    handle.hidden = row < 0 || row >= terminal.rows;
    handle.classList.toggle('above', isAbove);
    // A handle points away from the selection, unless the edge of the page would cut it off.
    handle.classList.toggle(
      'leftward',
      handle === startHandle ? column > 2 : column > terminal.cols - 3,
    );
    handle.style.left = `${column * width}px`;
    handle.style.top = `${(isAbove ? row : row + 1) * height}px`;
  }

  function updateHandles(): void {
    const range = getRange();
    reportHasSelection(range !== null);
    if (range) {
      positionHandle(startHandle, range.start);
      positionHandle(endHandle, range.end - 1);
    } else {
      startHandle.hidden = true;
      endHandle.hidden = true;
    }
  }

  function selectRange({ start, end }: CellRange): void {
    const { cols } = terminal;
    terminal.select(start % cols, Math.floor(start / cols), end - start);
  }

  function extendSelection(): void {
    if (drag?.target) {
      const offset = grid.getCellOffset(drag.target);
      selectRange({
        start: Math.min(drag.anchor.start, offset),
        end: Math.max(drag.anchor.end, offset + 1),
      });
    }
  }

  /** Scrolls while the drag is on or past the first or last row, faster the further out it is. */
  function scrollAtEdge(): void {
    if (!drag?.target) {
      return;
    }
    const { top } = grid.element.getBoundingClientRect();
    const row = (drag.target.clientY - top) / grid.getCellSize().height;
    const excess = Math.max(0.5 - row, row - (terminal.rows - 0.5));
    if (excess > 0) {
      const rowCount = Math.min(Math.round(excess), MAX_AUTO_SCROLL_ROW_COUNT);
      terminal.scrollLines(row < 1 ? -rowCount : rowCount);
      extendSelection();
    }
  }

  function endDrag(): void {
    clearInterval(drag?.autoScrollTimer);
    drag = null;
  }

  function startDrag(anchor: CellRange, shift: Point): void {
    endDrag();
    const autoScrollTimer = window.setInterval(
      scrollAtEdge,
      AUTO_SCROLL_INTERVAL_MS,
    );
    drag = { anchor, shift, target: null, autoScrollTimer };
  }

  function startWordDrag(point: Point): void {
    const word = findWordRange(terminal, grid.getCellOffset(point));
    selectRange(word);
    startDrag(word, { clientX: 0, clientY: 0 });
  }

  /** Returns false if `target` is not a handle. */
  function startHandleDrag(target: EventTarget | null, point: Point): boolean {
    const range = getRange();
    if (!range || (target !== startHandle && target !== endHandle)) {
      return false;
    }
    const [movedOffset, fixedOffset] =
      target === startHandle
        ? [range.start, range.end - 1]
        : [range.end - 1, range.start];
    const center = grid.getCellCenter(movedOffset);
    startDrag(
      { start: fixedOffset, end: fixedOffset + 1 },
      {
        clientX: center.clientX - point.clientX,
        clientY: center.clientY - point.clientY,
      },
    );
    return true;
  }

  function moveDrag(point: Point): void {
    if (drag) {
      drag.target = {
        clientX: point.clientX + drag.shift.clientX,
        clientY: point.clientY + drag.shift.clientY,
      };
      extendSelection();
    }
  }

  function copySelection(): void {
    const text = terminal.getSelection();
    if (text) {
      postEvent({ type: 'copy', text });
    }
    terminal.clearSelection();
  }

  terminal.onSelectionChange(updateHandles);
  terminal.onRender(updateHandles);
  updateHandles();

  return { startWordDrag, startHandleDrag, moveDrag, endDrag, copySelection };
}
