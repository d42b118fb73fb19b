import type { TerminalSize } from '../../platform/remote/ssh';
import type { Reply } from './ControlModeParser';
import { buildResizeCommand } from './controlCommands';
import {
  parsePaneState,
  PRINT_STATE_COMMAND,
  type PaneState,
} from './paneState';

export const ANCHOR_ROW_COUNT = 50;
/** The pane state, `set-environment`, `if-shell` and six captures. */
export const CAPTURE_REPLY_COUNT = 9;

/** Wrapped rows are joined into lines, except in `visibleRows`. */
export interface PaneCapture {
  state: PaneState;
  /** The history from `startRow`, and then the screen unless it is the alternate one. */
  lines: Reply;
  /** The end of `lines`, from the first row of `anchorLines`. */
  tailLines: Reply;
  /** The last `ANCHOR_ROW_COUNT` rows of the history. */
  anchorLines: Reply;
  /** The normal screen, while the alternate one covers it. */
  savedLines: Reply;
  visibleRows: Reply;
  /** The start of an escape sequence that the next output completes. */
  incompleteSequence: Reply;
}

/**
 * `startRow` counts from the oldest row of the history. tmux reads no output from the pane within
 * one command line, so the capture is atomic.
 */
export function buildCaptureCommand(
  size: TerminalSize,
  startRow: number,
): string {
  const captureLines = (endRow: string) =>
    `capture-pane -peJ -S $START -E ${endRow} ; capture-pane -peJ -S -${ANCHOR_ROW_COUNT} -E ${endRow}`;
  return [
    buildResizeCommand(size),
    // Discards the queued output, which the capture includes.
    "refresh-client -A '%0:pause' -A '%0:continue'",
    PRINT_STATE_COMMAND,
    // Before tmux 3.4, `-S` expands no format, but `if-shell` expands variables when it runs.
    `set-environment -gF START '#{e|-:${startRow},#{history_size}}'`,
    `if-shell -F '#{alternate_on}' '${captureLines('-1')}' '${captureLines('-')}'`,
    `capture-pane -peJ -S -${ANCHOR_ROW_COUNT} -E -1`,
    'capture-pane -peJ -aq',
    'capture-pane -peN',
    'capture-pane -pPC',
  ].join(' ; ');
}

export function parseCapture(replies: Reply[]): PaneCapture {
  const [stateReply = []] = replies;
  const [
    lines = [],
    tailLines = [],
    anchorLines = [],
    savedLines = [],
    visibleRows = [],
    incompleteSequence = [],
  ] = replies.slice(-6);
  return {
    state: parsePaneState(stateReply),
    lines,
    tailLines,
    anchorLines,
    savedLines,
    visibleRows,
    incompleteSequence,
  };
}
