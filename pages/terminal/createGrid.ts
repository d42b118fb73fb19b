import type { Terminal } from '@xterm/xterm';

export interface Point {
  clientX: number;
  clientY: number;
}

export type Grid = ReturnType<typeof createGrid>;

function clampIndex(position: number, count: number): number {
  return Math.max(0, Math.min(count - 1, Math.floor(position)));
}

/** Converts between pixels and cells. A cell's offset is `bufferRow * columns + column`. */
export function createGrid(terminal: Terminal, element: HTMLElement) {
  function getCellSize() {
    return {
      width: element.clientWidth / terminal.cols,
      height: element.clientHeight / terminal.rows,
    };
  }

  /** Returns the offset of the visible cell nearest to `point`. */
  function getCellOffset(point: Point): number {
    const { left, top } = element.getBoundingClientRect();
    const { width, height } = getCellSize();
    const column = clampIndex((point.clientX - left) / width, terminal.cols);
    const row = clampIndex((point.clientY - top) / height, terminal.rows);
    return (terminal.buffer.active.viewportY + row) * terminal.cols + column;
  }

  function getCellCenter(offset: number): Point {
    const { left, top } = element.getBoundingClientRect();
    const { width, height } = getCellSize();
    const row =
      Math.floor(offset / terminal.cols) - terminal.buffer.active.viewportY;
    return {
      clientX: left + ((offset % terminal.cols) + 0.5) * width,
      clientY: top + (row + 0.5) * height,
    };
  }

  return { element, getCellSize, getCellOffset, getCellCenter };
}
