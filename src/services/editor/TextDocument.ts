import { ChangeSet, Text } from '@codemirror/state';
import type { TextEdit } from './pageProtocol';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = /\r\n?|\n/g;

function findCommonestLineBreak(text: string): string {
  const counts = new Map([['\n', 0]]);
  for (const lineBreak of text.match(LINE_BREAK) ?? []) {
    counts.set(lineBreak, (counts.get(lineBreak) ?? 0) + 1);
  }
  return [...counts].reduce((best, entry) =>
    entry[1] > best[1] ? entry : best,
  )[0];
}

/** Maps ascending editor offsets, where CRLF counts as one, to offsets in `text`. */
function createOffsetMapper(text: string): (offset: number) => number {
  let crlfCount = 0;
  let crlfIndex = text.indexOf('\r\n');
  return offset => {
    while (crlfIndex !== -1 && crlfIndex - crlfCount < offset) {
      crlfCount++;
      crlfIndex = text.indexOf('\r\n', crlfIndex + 2);
    }
    return offset + crlfCount;
  };
}

function countCommonEnds(
  a: string,
  b: string,
): [prefix: number, suffix: number] {
  const maxLength = Math.min(a.length, b.length);
  let prefix = 0;
  let suffix = 0;
  while (prefix < maxLength && a[prefix] === b[prefix]) {
    prefix++;
  }
  while (
    prefix + suffix < maxLength &&
    a[a.length - 1 - suffix] === b[b.length - 1 - suffix]
  ) {
    suffix++;
  }
  return [prefix, suffix];
}

/** By halves, so that the keystrokes after a large replacement do not each copy it. `edits` is not empty. */
function composeEdits(edits: readonly TextEdit[]): ChangeSet {
  const half = Math.floor(edits.length / 2);
  return half === 0
    ? ChangeSet.fromJSON(edits[0]?.changes)
    : composeEdits(edits.slice(0, half)).compose(
        composeEdits(edits.slice(half)),
      );
}

/** A file's text and the edits made to it. The editor sees no byte order mark, and LF for every line break. */
export class TextDocument {
  /** With the file's own line breaks. */
  readonly savedText: string;
  readonly edits: TextEdit[] = [];
  private readonly prefix: string;
  private readonly savedLines: Text;
  private lines: Text;

  constructor(fileText: string) {
    this.prefix = fileText.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
    this.savedText = fileText.slice(this.prefix.length);
    this.savedLines = Text.of(this.savedText.split(LINE_BREAK));
    this.lines = this.savedLines;
  }

  get isDirty(): boolean {
    return !this.lines.eq(this.savedLines);
  }

  /** In the editor's offsets. */
  get length(): number {
    return this.lines.length;
  }

  applyEdit(edit: TextEdit): void {
    this.lines = ChangeSet.fromJSON(edit.changes).apply(this.lines);
    this.edits.push(edit);
  }

  /** One edit that replaces all the text with that of `source`. */
  copyTextFrom(source: TextDocument): void {
    const changes = ChangeSet.of(
      { from: 0, to: this.length, insert: source.lines },
      this.length,
    );
    this.applyEdit({ changes: changes.toJSON(), time: Date.now() });
  }

  /** Untouched text keeps its own line breaks, and new lines get the file's commonest one. */
  getFileText(): string {
    if (!this.isDirty) {
      return this.prefix + this.savedText;
    }
    const lineBreak = findCommonestLineBreak(this.savedText);
    const toSavedOffset = createOffsetMapper(this.savedText);
    const parts = [this.prefix];
    let copiedOffset = 0;
    composeEdits(this.edits).iterChanges(
      (from, to, _newFrom, _newTo, lines) => {
        // Text that was deleted and then restored, as by undo, counts as untouched.
        const inserted = lines.toString();
        const [prefix, suffix] = countCommonEnds(
          this.savedLines.sliceString(from, to),
          inserted,
        );
        parts.push(
          this.savedText.slice(copiedOffset, toSavedOffset(from + prefix)),
          inserted
            .slice(prefix, inserted.length - suffix)
            .replace(/\n/g, lineBreak),
        );
        copiedOffset = toSavedOffset(to - suffix);
      },
    );
    return parts.join('') + this.savedText.slice(copiedOffset);
  }
}
