import { SCROLLBACK_LINE_COUNT } from '../pageProtocol';
import type { Reply } from './ControlModeParser';
import { ANCHOR_ROW_COUNT, type PaneCapture } from './paneCapture';

function isSameLine(a: Uint8Array, b: Uint8Array | undefined): boolean {
  return a.length === b?.length && a.every((byte, index) => byte === b[index]);
}

/**
 * The history from the last capture, so that the next one downloads only newer rows. It starts at
 * the cache's last rows, the anchor, which differ if tmux has trimmed, cleared or reflowed the history.
 */
export class HistoryCache {
  private lines: Reply = [];
  private anchorLines: Reply = [];
  /** Where the next capture starts. */
  startRow = 0;

  /** Prepends the cached lines. If they are stale, returns `null`, and the next capture is a full one. */
  completeCapture(capture: PaneCapture): PaneCapture | null {
    const { lines, anchorLines } = this;
    this.clear();
    if (
      !anchorLines.every((line, index) =>
        isSameLine(line, capture.lines[index]),
      )
    ) {
      return null;
    }
    const completedCapture = {
      ...capture,
      lines: [...lines, ...capture.lines.slice(anchorLines.length)],
    };
    this.storeCapture(completedCapture);
    return completedCapture;
  }

  clear(): void {
    this.lines = [];
    this.anchorLines = [];
    this.startRow = 0;
  }

  private storeCapture({
    state,
    lines,
    tailLines,
    anchorLines,
  }: PaneCapture): void {
    // The last line can continue on the screen, where it may still change.
    const stableLines = anchorLines.slice(0, -1);
    // Identical lines, such as blank ones, would match at any position. The first may be partial.
    const isDistinctive = stableLines
      .slice(2)
      .some(line => !isSameLine(line, stableLines[1]));
    if (isDistinctive && state.history_size > ANCHOR_ROW_COUNT) {
      const endIndex = lines.length - tailLines.length + stableLines.length;
      this.lines = lines.slice(0, endIndex).slice(-SCROLLBACK_LINE_COUNT);
      this.anchorLines = stableLines;
      this.startRow = state.history_size - ANCHOR_ROW_COUNT;
    }
  }
}
