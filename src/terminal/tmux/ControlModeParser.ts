import { Buffer } from 'buffer';
import { decodeUtf8, encodeUtf8 } from '../../utils/utf8';

const LINE_FEED = 0x0a;
const SPACE = 0x20;
const PERCENT = 0x25;
const DIGIT_ZERO = 0x30;
const COLON = 0x3a;
const BACKSLASH = 0x5c;

/** `%output PANE DATA` */
const OUTPUT_PREFIX = encodeUtf8('%output ');
/** `%extended-output PANE AGE ... : DATA` */
const EXTENDED_OUTPUT_PREFIX = encodeUtf8('%extended-output ');

/** The lines that one tmux command printed. */
export type Reply = Uint8Array[];

export type ControlModeEvent =
  | { type: 'output'; bytes: Uint8Array }
  | { type: 'reply'; lines: Reply; isError: boolean }
  | { type: 'notification'; name: string };

function hasPrefix(line: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => line[index] === byte);
}

/** tmux writes control characters and backslashes as `\ooo`, and all other bytes unchanged. */
export function unescapeOctal(escaped: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(escaped.length);
  const readDigit = (index: number) =>
    (escaped[index] ?? DIGIT_ZERO) - DIGIT_ZERO;
  let length = 0;
  for (let index = 0; index < escaped.length; index++) {
    const byte = escaped[index] ?? 0;
    bytes[length++] =
      byte === BACKSLASH
        ? readDigit(++index) * 64 + readDigit(++index) * 8 + readDigit(++index)
        : byte;
  }
  return bytes.slice(0, length);
}

/** Splits the stdout of `tmux -C` into events. It works on bytes, because tmux splits UTF-8 sequences across lines. */
export class ControlModeParser {
  private lineParts: Uint8Array[] = [];
  private openReply: { guard: string; lines: Reply } | null = null;

  parseChunk(chunk: Uint8Array): ControlModeEvent[] {
    const events: ControlModeEvent[] = [];
    let start = 0;
    let end = chunk.indexOf(LINE_FEED);
    while (end !== -1) {
      const event = this.parseLine(
        this.completeLine(chunk.subarray(start, end)),
      );
      if (event) {
        events.push(event);
      }
      start = end + 1;
      end = chunk.indexOf(LINE_FEED, start);
    }
    if (start < chunk.length) {
      this.lineParts.push(chunk.subarray(start));
    }
    return events;
  }

  private completeLine(lastPart: Uint8Array): Uint8Array {
    return this.lineParts.length === 0
      ? lastPart
      : Buffer.concat([...this.lineParts.splice(0), lastPart]);
  }

  private parseLine(line: Uint8Array): ControlModeEvent | null {
    if (this.openReply) {
      // Pane content can also start with `%end`, so the guard must match that of `%begin`.
      const { guard, lines } = this.openReply;
      const text = line[0] === PERCENT ? decodeUtf8(line) : '';
      const isError = text === `%error ${guard}`;
      if (isError || text === `%end ${guard}`) {
        this.openReply = null;
        return { type: 'reply', lines, isError };
      }
      lines.push(line);
      return null;
    }
    if (hasPrefix(line, EXTENDED_OUTPUT_PREFIX)) {
      const data = line.subarray(line.indexOf(COLON) + 2);
      return { type: 'output', bytes: unescapeOctal(data) };
    }
    if (hasPrefix(line, OUTPUT_PREFIX)) {
      const data = line.subarray(line.indexOf(SPACE, OUTPUT_PREFIX.length) + 1);
      return { type: 'output', bytes: unescapeOctal(data) };
    }
    const [, name, parameters = ''] =
      /^%(\S+) ?(.*)/.exec(decodeUtf8(line)) ?? [];
    if (name === 'begin') {
      this.openReply = { guard: parameters, lines: [] };
      return null;
    }
    return name ? { type: 'notification', name } : null;
  }
}
