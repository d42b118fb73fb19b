import { Buffer } from 'buffer';
import { decodeUtf8 } from '../../utils/utf8';
import type { Reply } from './ControlModeParser';

/** A tmux that lacks one of these formats expands it to nothing, which leaves the mode off. */
export const PRIVATE_MODES = [
  ['keypad_cursor_flag', 1],
  ['wrap_flag', 7],
  ['cursor_flag', 25],
  ['keypad_flag', 66],
  ['mouse_standard_flag', 1000],
  ['mouse_button_flag', 1002],
  ['mouse_all_flag', 1003],
  ['mouse_sgr_flag', 1006],
  ['bracket_paste_flag', 2004],
] as const;

/** Whole seconds since the pane's last output. `display-message` expands `%s` to the server's time. */
export const IDLE_SECONDS = 'e|-:%s,#{window_activity}';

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
  'origin_flag',
  IDLE_SECONDS,
  ...PRIVATE_MODES.map(([format]) => format),
] as const;

export type PaneState = Record<(typeof STATE_FORMATS)[number], number>;

const STATE_PREFIX = 'pane-state ';

export const PRINT_STATE_COMMAND = `display-message -p '${STATE_PREFIX}${STATE_FORMATS.map(format => `#{${format}}`).join(',')}'`;

export function isPaneStateReply([firstLine]: Reply): boolean {
  return !!firstLine && decodeUtf8(firstLine).startsWith(STATE_PREFIX);
}

/** An empty value becomes `NaN`. */
export function parsePaneState(reply: Reply): PaneState {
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
