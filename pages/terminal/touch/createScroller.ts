import type { Terminal } from '@xterm/xterm';
import type { Grid, Point } from '../createGrid';
import { advanceMomentum } from './momentum';

export type Scroller = ReturnType<typeof createScroller>;

/** In pixels per millisecond. Slower than this, whole-row steps look like stutter. */
const MIN_VELOCITY = 0.15;

export function createScroller(terminal: Terminal, grid: Grid) {
  let remainingDistance = 0;
  let animationFrame: number | null = null;

  function isScrolledByProgram(): boolean {
    const { mouseTrackingMode } = terminal.modes;
    return (
      terminal.buffer.active.type === 'alternate' ||
      (mouseTrackingMode !== 'none' && mouseTrackingMode !== 'x10')
    );
  }

  /** xterm.js turns each wheel event into a mouse report or an arrow key, as the program's modes ask. */
  function dispatchWheelEvents(rowCount: number, point: Point): void {
    for (let index = 0; index < Math.abs(rowCount); index += 1) {
      terminal.element?.dispatchEvent(
        new WheelEvent('wheel', {
          ...point,
          deltaY: Math.sign(rowCount),
          deltaMode: WheelEvent.DOM_DELTA_LINE,
        }),
      );
    }
  }

  /** Scrolls towards the end by `distance` pixels. Returns false at either end of the scrollback. */
  function scrollBy(distance: number, point: Point): boolean {
    const rowHeight = grid.getCellSize().height;
    const rowCount = Math.trunc((remainingDistance + distance) / rowHeight);
    if (!Number.isFinite(rowCount)) {
      return false;
    }
    remainingDistance += distance - rowCount * rowHeight;
    if (rowCount === 0 || isScrolledByProgram()) {
      dispatchWheelEvents(rowCount, point);
      return true;
    }
    const previousRow = terminal.buffer.active.viewportY;
    terminal.scrollLines(rowCount);
    return terminal.buffer.active.viewportY !== previousRow;
  }

  function startMomentum(velocity: number, point: Point): void {
    if (Math.abs(velocity) < MIN_VELOCITY) {
      return;
    }
    const startTime = performance.now();
    animationFrame = requestAnimationFrame(() => {
      animationFrame = null;
      const step = advanceMomentum(velocity, performance.now() - startTime);
      if (scrollBy(step.distance, point)) {
        startMomentum(step.velocity, point);
      }
    });
  }

  /** Returns whether the view was moving. */
  function stopMomentum(): boolean {
    if (animationFrame === null) {
      return false;
    }
    cancelAnimationFrame(animationFrame);
    animationFrame = null;
    return true;
  }

  // Momentum from a pager must not go on as arrow keys in the next program.
  terminal.buffer.onBufferChange(stopMomentum);

  return { scrollBy, startMomentum, stopMomentum };
}
