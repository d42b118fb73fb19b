export interface CursorLine {
  /** The text from the start of the cursor's unwrapped line to the cursor. */
  text: string;
  /** A line editor or a text editor is reading, rather than the kernel's line discipline. */
  isEditorActive: boolean;
}

/** What to draw at the cursor: erase `deleteCount` cells to its left, then write `text`. */
export interface Prediction {
  deleteCount: number;
  text: string;
}

interface PendingKey {
  /** A character, `BACKSPACE`, or `null` for input whose effect is unknown, such as Enter. */
  edit: string | null;
  sentAt: number;
  isShown: boolean;
  /** Other output arrived after it, so its cell is unknown and its echo proves nothing. */
  isStale: boolean;
}

const BACKSPACE = '\x7f';
/** Latin, Greek and Cyrillic characters, which are one cell wide. */
const PREDICTABLE_EDIT =
  /^[\x20-\x7f\u00a1-\u00ac\u00ae-\u024f\u0370-\u0481\u20ac]$/;
/** A prompt that masks with `*` would otherwise seem to echo a typed `*`. */
const CONFIRMING_EDIT = /^[\p{L}\p{N}]$/u;

/** Under about two frames, a prediction would only flicker. */
const MIN_ROUND_TRIP_MS = 30;
const JITTER_ALLOWANCE_MS = 60;
const ROUND_TRIP_SAMPLE_COUNT = 5;
const DEFAULT_ROUND_TRIP_MS = 500;
/** Bounds the matching work when a key repeats into a program that prints nothing. */
const MAX_PENDING_KEY_COUNT = 128;

function applyEdit(text: string, edit: string): string {
  return edit === BACKSPACE ? text.slice(0, -1) : text + edit;
}

function isSubsequence(part: string, text: string): boolean {
  let matchedCount = 0;
  for (const character of text) {
    matchedCount += character === part[matchedCount] ? 1 : 0;
  }
  return matchedCount === part.length;
}

/**
 * Decides which unechoed keys may be drawn. Every key is tracked, but keys are shown only while the
 * latest output was the exact echo of a key typed since the last control key.
 */
export class EchoPredictor {
  private pendingKeys: PendingKey[] = [];
  /** The cursor line before any pending key is echoed. */
  private baseText = '';
  /** Every key since the last control key, including the erased ones. */
  private typedText = '';
  /** Where echoed input starts in `baseText`, or `null` until a letter or digit is echoed. */
  private inputStartIndex: number | null = null;
  private isConfirmed = false;
  private roundTripSamples: number[] = [];

  constructor(private readonly readCursorLine: () => CursorLine) {}

  reset(): void {
    this.pendingKeys = [];
    this.endInputRun();
  }

  /** `data` is one key's bytes, or `null` for a paste. */
  handleInput(data: string | null, now: number): void {
    const edit = data !== null && PREDICTABLE_EDIT.test(data) ? data : null;
    if (this.pendingKeys.length === 0) {
      this.baseText = this.readCursorLine().text;
    }
    if (edit === null) {
      this.endInputRun();
    } else {
      this.typedText += edit;
    }

    const expiredBefore = now - 2 * this.getEchoTimeout();
    this.pendingKeys = this.pendingKeys
      .filter(key => !key.isStale || key.sentAt > expiredBefore)
      .slice(1 - MAX_PENDING_KEY_COUNT);
    this.pendingKeys.push({
      edit,
      sentAt: now,
      isShown: this.isConfirmed,
      isStale: false,
    });
  }

  /** Call after each batch is parsed. A repaint of the same line hides nothing, but no new key is shown. */
  handleOutput(now: number): void {
    this.isConfirmed = false;
    if (this.pendingKeys.length === 0) {
      this.inputStartIndex = null;
      return;
    }

    const line = this.readCursorLine();
    const echoedKeys = this.takeEchoedKeys(line.text);
    if (echoedKeys) {
      this.handleEcho(echoedKeys, line, now);
    } else if (line.text !== this.baseText) {
      this.suspend();
      this.inputStartIndex = null;
      for (const key of this.pendingKeys) {
        key.isStale = true;
      }
    }
    this.baseText = line.text;
  }

  /** Hides the prediction until the next echo. */
  suspend(): void {
    this.isConfirmed = false;
    for (const key of this.pendingKeys) {
      key.isShown = false;
    }
  }

  getPrediction(): Prediction {
    const prediction = { deleteCount: 0, text: '' };
    if (this.getRoundTrip() < MIN_ROUND_TRIP_MS) {
      return prediction;
    }
    const erasableCount =
      this.baseText.length - (this.inputStartIndex ?? this.baseText.length);
    for (const { edit, isShown } of this.pendingKeys) {
      if (edit === null || !isShown) {
        break;
      }
      if (edit === BACKSPACE && prediction.text === '') {
        prediction.deleteCount +=
          prediction.deleteCount < erasableCount ? 1 : 0;
      } else {
        prediction.text = applyEdit(prediction.text, edit);
      }
    }
    return prediction;
  }

  /** When the oldest shown key counts as a wrong guess, or `null` if none is shown. */
  getExpiryTime(): number | null {
    const [oldestKey] = this.pendingKeys;
    return oldestKey?.isShown ? oldestKey.sentAt + this.getEchoTimeout() : null;
  }

  private endInputRun(): void {
    this.isConfirmed = false;
    this.inputStartIndex = null;
    this.typedText = '';
  }

  /**
   * Removes and returns the earliest run of pending keys that turns `baseText` into `lineText`.
   * Only stale keys and control keys can go without an echo of their own.
   */
  private takeEchoedKeys(lineText: string): PendingKey[] | null {
    for (const [startIndex, startKey] of this.pendingKeys.entries()) {
      let expectedText = this.baseText;
      let endIndex = startIndex;
      for (const { edit } of this.pendingKeys.slice(startIndex)) {
        if (edit === null) {
          break;
        }
        expectedText = applyEdit(expectedText, edit);
        endIndex += 1;
        if (expectedText === lineText && lineText !== this.baseText) {
          return this.pendingKeys.splice(0, endIndex).slice(startIndex);
        }
      }
      if (startKey.edit !== null && !startKey.isStale) {
        break;
      }
    }
    return null;
  }

  private handleEcho(keys: PendingKey[], line: CursorLine, now: number): void {
    const confirmingKey = keys
      .filter(key => !key.isStale && CONFIRMING_EDIT.test(key.edit ?? ''))
      .pop();
    const precedesControlKey = this.pendingKeys.some(key => key.edit === null);
    // The kernel echoes keys typed ahead of a running command, and can stop doing so without any output.
    const isTypeAhead =
      !line.isEditorActive && isSubsequence(line.text, this.typedText);
    if (precedesControlKey || isTypeAhead) {
      return;
    }

    if (confirmingKey) {
      this.roundTripSamples = [
        ...this.roundTripSamples,
        now - confirmingKey.sentAt,
      ].slice(-ROUND_TRIP_SAMPLE_COUNT);
      this.inputStartIndex ??= this.baseText.length;
    }
    this.isConfirmed = this.inputStartIndex !== null;
    for (const key of this.pendingKeys) {
      key.isShown = this.isConfirmed;
    }
  }

  /** Rises with the first slow echo, and forgets a single stall at the next echo. */
  private getRoundTrip(): number {
    const samples = [...this.roundTripSamples].sort((a, b) => a - b);
    const median =
      samples[Math.floor(samples.length / 2)] ?? DEFAULT_ROUND_TRIP_MS;
    return Math.max(median, ...this.roundTripSamples.slice(-1));
  }

  private getEchoTimeout(): number {
    return this.getRoundTrip() + JITTER_ALLOWANCE_MS;
  }
}
