import { Buffer } from 'buffer';
import type { TerminalSize } from '../../platform/remote/ssh';
import { decodeUtf8, encodeUtf8 } from '../../utils/utf8';
import { SCROLLBACK_LINE_COUNT } from '../pageProtocol';
import { unescapeOctal } from './ControlModeParser';
import { buildResizeCommand } from './controlCommands';

/** The lines that one tmux command printed. */
export type Reply = Uint8Array[];

export interface PaneCapture {
  /** Escape sequences that redraw the history, the screen, the cursor and the modes. */
  screen: Uint8Array;
  size: TerminalSize;
  exit: { exitCode: number | null } | null;
}

/** A tmux that lacks one of these formats expands it to nothing, which leaves the mode off. */
const PRIVATE_MODES = [
  ['keypad_cursor_flag', 1],
  ['origin_flag', 6],
  ['wrap_flag', 7],
  ['cursor_flag', 25],
  ['keypad_flag', 66],
  ['mouse_standard_flag', 1000],
  ['mouse_button_flag', 1002],
  ['mouse_all_flag', 1003],
  ['mouse_sgr_flag', 1006],
  ['bracket_paste_flag', 2004],
] as const;

const STATE_FORMATS = [
  'pane_width',
  'pane_height',
  'pane_dead',
  'pane_dead_status',
  'history_size',
  'cursor_x',
  'cursor_y',
  'alternate_on',
  'alternate_saved_x',
  'scroll_region_upper',
  'scroll_region_lower',
  'insert_flag',
  ...PRIVATE_MODES.map(([format]) => format),
] as const;

type PaneState = Record<(typeof STATE_FORMATS)[number], number>;

const STATE_PREFIX = 'pane-state ';
const LINE_BREAK = encodeUtf8('\r\n');
/** `capture-pane -e` marks line-drawing characters with SO and SI, which select G1 and G0. */
const LOAD_LINE_DRAWING_INTO_G1 = '\x1b)0';
const LOAD_ASCII_INTO_G1 = '\x1b)B';
const RESET_ATTRIBUTES = '\x1b[m\x0f';
const ENTER_ALTERNATE_SCREEN = '\x1b[?1049h\x1b[H';

/** The pane state, `if-shell` itself, and the four captures. */
export const CAPTURE_REPLY_COUNT = 6;

/** tmux reads no output from the pane within one command line, so the capture is atomic. */
export function buildCaptureCommand(size: TerminalSize): string {
  const captureHistory = `capture-pane -peJ -S -${SCROLLBACK_LINE_COUNT}`;
  return [
    buildResizeCommand(size),
    // Discards the queued output, which the capture includes.
    "refresh-client -A '%0:pause' -A '%0:continue'",
    `display-message -p '${STATE_PREFIX}${STATE_FORMATS.map(format => `#{${format}}`).join(',')}'`,
    // The normal screen is captured with the history, so that a line wrapped across both stays joined.
    `if-shell -F '#{alternate_on}' '${captureHistory} -E -1' '${captureHistory}'`,
    'capture-pane -peJ -aq',
    'capture-pane -peN',
    'capture-pane -pPC',
  ].join(' ; ');
}

export function isFirstCaptureReply([firstLine]: Reply): boolean {
  return !!firstLine && decodeUtf8(firstLine).startsWith(STATE_PREFIX);
}

/** An empty value becomes `NaN`. */
function parsePaneState(reply: Reply): PaneState {
  const values = decodeUtf8(Buffer.concat(reply))
    .slice(STATE_PREFIX.length)
    .split(',');
  return Object.fromEntries(
    STATE_FORMATS.map((format, index) => [
      format,
      parseInt(values[index] ?? '', 10),
    ]),
  ) as PaneState;
}

function joinLines(lines: Reply): Uint8Array {
  return Buffer.concat(lines.flatMap(line => [LINE_BREAK, line]).slice(1));
}

/** Leaves the cursor after the last text, where the shell continues when the full-screen program exits. */
function drawSavedScreen(lines: Reply, state: PaneState): Uint8Array {
  const lastTextIndex = lines.map(line => line.length > 0).lastIndexOf(true);
  const cursorLine = state.alternate_saved_x === 0 ? [new Uint8Array()] : [];
  return joinLines([...lines.slice(0, lastTextIndex + 1), ...cursorLine]);
}

function serializeModesAndCursor(state: PaneState): string {
  const listModes = (isSet: boolean) =>
    PRIVATE_MODES.filter(([format]) => (state[format] === 1) === isSet)
      .map(([, mode]) => mode)
      .join(';');
  const originRow = state.origin_flag ? state.scroll_region_upper : 0;
  return [
    `\x1b[${state.scroll_region_upper + 1};${state.scroll_region_lower + 1}r`,
    // Resetting any mouse mode turns off the others, so the resets come first.
    `\x1b[?${listModes(false)}l`,
    `\x1b[?${listModes(true)}h`,
    state.insert_flag ? '\x1b[4h' : '',
    `\x1b[${state.cursor_y - originRow + 1};${state.cursor_x + 1}H`,
  ].join('');
}

export function parseCapture(replies: Reply[]): PaneCapture {
  const [
    stateReply = [],
    ,
    normalLines = [],
    savedLines = [],
    visibleRows = [],
    incompleteSequence = [],
  ] = replies;
  const state = parsePaneState(stateReply);
  // With an empty history, `-E -1` returns the first visible row.
  const historyLines = state.history_size > 0 ? normalLines : [];
  const content = state.alternate_on
    ? [
        drawSavedScreen([...historyLines, ...savedLines], state),
        encodeUtf8(RESET_ATTRIBUTES + ENTER_ALTERNATE_SCREEN),
        joinLines(visibleRows),
      ]
    : [joinLines(normalLines)];
  const exitCode = Number.isNaN(state.pane_dead_status)
    ? null
    : state.pane_dead_status;

  return {
    screen: Buffer.concat([
      encodeUtf8(LOAD_LINE_DRAWING_INTO_G1),
      ...content,
      encodeUtf8(
        RESET_ATTRIBUTES + LOAD_ASCII_INTO_G1 + serializeModesAndCursor(state),
      ),
      ...incompleteSequence.map(unescapeOctal),
    ]),
    size: { columns: state.pane_width, rows: state.pane_height },
    exit: state.pane_dead ? { exitCode } : null,
  };
}
