import type { TerminalSize } from '../../platform/remote/ssh';
import { encodeUtf8 } from '../../utils/utf8';

/** The parser of tmux has a limit on the number of arguments. */
const MAX_KEYS_PER_COMMAND = 256;

export function buildInputCommand(bytes: Uint8Array): string {
  const keys = Array.from(bytes, byte => byte.toString(16));
  const commands: string[] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_COMMAND) {
    const batch = keys.slice(start, start + MAX_KEYS_PER_COMMAND);
    commands.push(`send-keys -H ${batch.join(' ')}`);
  }
  return commands.join(' ; ');
}

function escapeOctal(text: string): string {
  return Array.from(
    encodeUtf8(text),
    byte => `\\${byte.toString(8).padStart(3, '0')}`,
  ).join('');
}

/** tmux adds the bracketed-paste markers if the program has requested them. */
export function buildPasteCommand(text: string): string {
  // NUL would end the argument, and a terminal ignores it.
  const escapedText = text.replace(/\0/g, '').replace(/[^\w ]+/g, escapeOctal);
  return `set-buffer -b paste -- "${escapedText}" ; paste-buffer -dpr -b paste`;
}

export function buildResizeCommand({ columns, rows }: TerminalSize): string {
  return `refresh-client -C ${columns}x${rows}`;
}
