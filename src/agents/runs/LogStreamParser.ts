import { Buffer } from 'buffer';

/** Starts the lines that the follow script adds to the log's own. JSON never holds it unescaped. */
export const CONTROL_PREFIX = '\x1e';

/** A longer line is skipped without being held in memory. */
const MAX_LINE_BYTES = 32 * 1024 * 1024;
const NEWLINE = 0x0a;

/** `idle` means that no run is active and that nothing was left to read. */
export type LogStatus = 'idle' | 'running' | 'missing';

export interface LogStreamListener {
  /** `endOffset` is the position in the log after the line. */
  onLine(line: string, endOffset: number): void;
  /** Everything that was in the log at the start has been reported. */
  onCaughtUp(status: LogStatus): void;
}

/** Splits the follow script's output into lines, and tracks their position in the log. */
export class LogStreamParser {
  private readonly decoder = new TextDecoder();
  private offset = 0;
  private lineParts: Uint8Array[] = [];
  private lineByteCount = 0;

  constructor(private readonly listener: LogStreamListener) {}

  pushChunk(chunk: Uint8Array): void {
    let start = 0;
    for (
      let end = chunk.indexOf(NEWLINE);
      end >= 0;
      end = chunk.indexOf(NEWLINE, start)
    ) {
      this.addLinePart(chunk.subarray(start, end));
      this.finishLine();
      start = end + 1;
    }
    this.addLinePart(chunk.subarray(start));
  }

  private addLinePart(part: Uint8Array): void {
    this.lineByteCount += part.length;
    if (this.lineByteCount > MAX_LINE_BYTES) {
      this.lineParts = [];
    } else {
      this.lineParts.push(part);
    }
  }

  private finishLine(): void {
    const line = this.decoder.decode(Buffer.concat(this.lineParts));
    const byteCount = this.lineByteCount + 1;
    this.lineParts = [];
    this.lineByteCount = 0;
    if (!line.startsWith(CONTROL_PREFIX) || !this.applyControlLine(line)) {
      this.offset += byteCount;
      this.listener.onLine(line, this.offset);
    }
  }

  /** Returns whether `line` was one of ours. */
  private applyControlLine(line: string): boolean {
    const [name, value] = line.slice(CONTROL_PREFIX.length).split(' ');
    switch (name) {
      case 'skip':
        this.offset += Number(value);
        return true;
      case 'idle':
      case 'running':
      case 'missing':
        this.listener.onCaughtUp(name);
        return true;
      default:
        return false;
    }
  }
}
