const ESCAPE = 0x1b;
const QUESTION_MARK = 0x3f;
const PARTIAL_SEQUENCE = /^\x1b(\[(\?[\d;]{0,64})?)?$/;
const COMPLETE_SEQUENCE = /^\x1b\[\?([\d;]+)([hl])$/;

/** Cursor keys, wrapping, cursor visibility, mouse and focus reports, alternate screen, bracketed paste. */
const TRACKED_MODES = new Set([
  1, 7, 25, 47, 1000, 1002, 1003, 1004, 1006, 1047, 1049, 2004,
]);

/** The next ESC that can start `ESC [ ?`, or -1. Color sequences are far more common, and are skipped. */
function findCandidateIndex(chunk: Uint8Array, fromIndex: number): number {
  let index = chunk.indexOf(ESCAPE, fromIndex);
  while (
    index !== -1 &&
    (chunk[index + 2] ?? QUESTION_MARK) !== QUESTION_MARK
  ) {
    index = chunk.indexOf(ESCAPE, index + 1);
  }
  return index;
}

/** Follows DECSET and DECRST in discarded output, so that the output after it keeps its meaning. */
export class PrivateModeTracker {
  private readonly finalCharacterByMode = new Map<number, string>();
  private sequence = '';

  scanChunk(chunk: Uint8Array): void {
    let index = this.sequence ? 0 : findCandidateIndex(chunk, 0);
    while (index !== -1 && index < chunk.length) {
      const byte = chunk[index++] ?? 0;
      this.sequence =
        (byte === ESCAPE ? '' : this.sequence) + String.fromCharCode(byte);
      if (!PARTIAL_SEQUENCE.test(this.sequence)) {
        this.recordSequence();
        index = findCandidateIndex(chunk, index);
      }
    }
  }

  serializeModes(): string {
    return [...this.finalCharacterByMode]
      .map(([mode, finalCharacter]) => `\x1b[?${mode}${finalCharacter}`)
      .join('');
  }

  private recordSequence(): void {
    const [, modes, finalCharacter] =
      COMPLETE_SEQUENCE.exec(this.sequence) ?? [];
    this.sequence = '';
    if (!modes || !finalCharacter) {
      return;
    }
    for (const mode of modes.split(';').map(Number)) {
      if (TRACKED_MODES.has(mode)) {
        // Mouse modes replace each other, so the map keeps the order of the last changes.
        this.finalCharacterByMode.delete(mode);
        this.finalCharacterByMode.set(mode, finalCharacter);
      }
    }
  }
}
