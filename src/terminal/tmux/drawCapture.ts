import { Buffer } from 'buffer';
import { decodeUtf8, encodeUtf8 } from '../../utils/utf8';
import { unescapeOctal, type Reply } from './ControlModeParser';
import type { PaneCapture } from './paneCapture';
import { PRIVATE_MODES, type PaneState } from './paneState';

const LINE_BREAK = encodeUtf8('\r\n');
/** `capture-pane -e` marks line-drawing characters with SO and SI, which select G1 and G0. */
const LOAD_LINE_DRAWING_INTO_G1 = '\x1b)0';
const LOAD_ASCII_INTO_G1 = '\x1b)B';
const RESET_ATTRIBUTES = '\x1b[m\x0f';
const ENTER_ALTERNATE_SCREEN = '\x1b[?1049h\x1b[H';

function joinLines(lines: Reply): Uint8Array {
  return Buffer.concat(lines.flatMap(line => [LINE_BREAK, line]).slice(1));
}

/** Leaves the cursor after the last text, where the shell continues when the full-screen program exits. */
function drawSavedScreen(lines: Reply, state: PaneState): Uint8Array {
  const lastTextIndex = lines.map(line => line.length > 0).lastIndexOf(true);
  const cursorLine = state.alternate_saved_x === 0 ? [new Uint8Array()] : [];
  return joinLines([...lines.slice(0, lastTextIndex + 1), ...cursorLine]);
}

/** tmux 3.2 has no option to omit this last row. */
function eraseDeadPaneNotice(lines: Reply): Reply {
  const blankLine = new Uint8Array();
  const hasNotice = decodeUtf8(lines.at(-1) ?? blankLine).includes(
    'Pane is dead (',
  );
  return hasNotice ? [...lines.slice(0, -1), blankLine] : lines;
}

function serializeModes(state: PaneState): string {
  const listModes = (isSet: boolean) =>
    PRIVATE_MODES.filter(([format]) => (state[format] === 1) === isSet)
      .map(([, mode]) => mode)
      .join(';');
  const insertMode = state.insert_flag ? '\x1b[4h' : '';
  // Resetting any mouse mode turns off the others, so the resets come first.
  return `\x1b[?${listModes(false)}l\x1b[?${listModes(true)}h${insertMode}`;
}

function serializeRegionAndCursor(state: PaneState): string {
  const { scroll_region_upper: top, scroll_region_lower: bottom } = state;
  const column = state.cursor_x + 1;
  if (state.origin_flag || top > 0 || bottom < state.pane_height - 1) {
    const row = state.cursor_y - (state.origin_flag ? top : 0) + 1;
    const originMode = state.origin_flag ? '\x1b[?6h' : '';
    return `\x1b[${top + 1};${bottom + 1}r${originMode}\x1b[${row};${column}H`;
  }
  // Moving up from the last row stays correct if the page grows while it draws.
  const rowsBelow = bottom - state.cursor_y;
  return `${rowsBelow > 0 ? `\x1b[${rowsBelow}A` : ''}\x1b[${column}G`;
}

/** Escape sequences that redraw the history, the screen, the cursor and the modes. */
export function drawCapture({
  state,
  lines,
  savedLines,
  visibleRows,
  incompleteSequence,
}: PaneCapture): Uint8Array {
  // With an empty history, `-E -1` returns the first visible row.
  const historyLines = state.history_size > 0 ? lines : [];
  const content = state.alternate_on
    ? [
        drawSavedScreen([...historyLines, ...savedLines], state),
        encodeUtf8(RESET_ATTRIBUTES + ENTER_ALTERNATE_SCREEN),
        joinLines(visibleRows),
      ]
    : [joinLines(state.pane_dead ? eraseDeadPaneNotice(lines) : lines)];
  return Buffer.concat([
    encodeUtf8(LOAD_LINE_DRAWING_INTO_G1),
    ...content,
    encodeUtf8(RESET_ATTRIBUTES + LOAD_ASCII_INTO_G1),
    encodeUtf8(serializeModes(state) + serializeRegionAndCursor(state)),
    ...incompleteSequence.map(unescapeOctal),
  ]);
}
