import type { SearchMatch } from './types';

/** grep prints the whole line of a minified file. */
const MAX_TEXT_LENGTH = 2_000;

const HEADER = /([^\0]+)\0/y;
const LOCATION = /^\.\/([^\0]+)\0(\d+):/gm;
/** ripgrep prints this line among the matches, with no NUL after the path. */
const BINARY_FILE_NOTICE = /^[^]*\(found "\\0" byte around offset \d+\)\n\.\//;

/** Reads the search command's output, in chunks that can end anywhere. */
export class MatchParser {
  directory = '';
  readonly matches: SearchMatch[] = [];
  private readonly decoder = new TextDecoder();
  /** The match whose text is being read. */
  private pendingMatch: SearchMatch | null = null;
  private buffer = '';
  private offset = 0;

  pushChunk(chunk: Uint8Array): void {
    this.buffer += this.decoder.decode(chunk, { stream: true });
    while (this.readNextPart()) {}
    this.discardConsumedInput();
  }

  private discardConsumedInput(): void {
    this.buffer = this.buffer.slice(this.offset);
    this.offset = 0;
  }

  /** Returns `false` when it needs more input. */
  private readNextPart(): boolean {
    if (!this.directory) {
      return this.readHeader();
    }
    return this.pendingMatch
      ? this.readText(this.pendingMatch)
      : this.readLocation();
  }

  private consumePattern(pattern: RegExp): string[] {
    pattern.lastIndex = this.offset;
    const groups = pattern.exec(this.buffer)?.slice(1);
    this.offset = groups ? pattern.lastIndex : this.offset;
    return groups ?? [];
  }

  private readHeader(): boolean {
    this.directory = this.consumePattern(HEADER)[0] ?? '';
    // LOCATION matches at the start of the buffer or of a line, and the header ends with a NUL.
    this.discardConsumedInput();
    return this.directory !== '';
  }

  private readLocation(): boolean {
    const [path, line] = this.consumePattern(LOCATION);
    if (path) {
      this.pendingMatch = {
        path: path.replace(BINARY_FILE_NOTICE, ''),
        line: Number(line),
        text: '',
      };
    }
    return this.pendingMatch !== null;
  }

  private readText(match: SearchMatch): boolean {
    const newlineIndex = this.buffer.indexOf('\n', this.offset);
    const endIndex = newlineIndex < 0 ? this.buffer.length : newlineIndex + 1;
    const text = match.text + this.buffer.slice(this.offset, endIndex);
    match.text = text.slice(0, MAX_TEXT_LENGTH);
    this.offset = endIndex;
    if (newlineIndex < 0) {
      return false;
    }
    this.pendingMatch = null;
    this.matches.push({ ...match, text: match.text.trim() });
    return true;
  }
}
