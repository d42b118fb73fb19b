export interface DiffLine {
  /** `hunk` is an `@@` header. `noNewline` follows a last line that has no line break. */
  kind: 'context' | 'added' | 'removed' | 'hunk' | 'noNewline';
  /** Without the leading marker. */
  text: string;
  /** In the old file for a removed line, and in the new file for an added or context line. */
  lineNumber?: number;
}

const HUNK_HEADER = /^@@ -(\d+)(?:,(\d+))? \+(\d+)(?:,(\d+))? @@/;

/** The hunks of a unified diff, which may be truncated. File headers are dropped. */
export function parseDiffLines(unifiedDiff: string): DiffLine[] {
  const lines: DiffLine[] = [];
  let [oldNumber, oldEnd, newNumber, newEnd] = [0, 0, 0, 0];

  for (const line of unifiedDiff.split('\n')) {
    const header = HUNK_HEADER.exec(line);
    const text = line.slice(1);
    if (header) {
      oldNumber = Number(header[1]);
      oldEnd = oldNumber + Number(header[2] ?? 1);
      newNumber = Number(header[3]);
      newEnd = newNumber + Number(header[4] ?? 1);
      lines.push({ kind: 'hunk', text: line });
    } else if (line[0] === '\\') {
      lines.push({ kind: 'noNewline', text: text.trim() });
    } else if (line[0] === '-' && oldNumber < oldEnd) {
      lines.push({ kind: 'removed', text, lineNumber: oldNumber++ });
    } else if (line[0] === '+' && newNumber < newEnd) {
      lines.push({ kind: 'added', text, lineNumber: newNumber++ });
    } else if (newNumber < newEnd) {
      oldNumber++;
      lines.push({ kind: 'context', text, lineNumber: newNumber++ });
    }
  }
  return lines;
}
