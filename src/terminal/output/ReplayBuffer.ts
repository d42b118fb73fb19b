import { encodeUtf8 } from '../../utils/utf8';
import { SCROLLBACK_LINE_COUNT } from '../pageProtocol';
import { PrivateModeTracker } from './PrivateModeTracker';

/** xterm.js parses this much within about a frame. */
export const MAX_BATCH_BYTES = 64 * 1024;
/** Covers the page's 10,000 lines of scrollback at 200 bytes a line. */
const RETAINED_BYTES = 2 * 1024 * 1024;
/** Above `RETAINED_BYTES`, so that the entry array is not shifted for every chunk. */
export const MAX_BUFFER_BYTES = 3 * 1024 * 1024;
/** Counted per entry, so that one-byte chunks also reach the limit. */
const ENTRY_OVERHEAD_BYTES = 64;
/** A program has stopped waiting for an older query, and would read the reply as typed text. */
const QUERY_TIMEOUT_MS = 10_000;
/** A smaller backlog is parsed quickly enough. */
const MIN_SKIPPABLE_BYTES = 2 * MAX_BATCH_BYTES;
/** The scrollback and the tallest screen. */
const SKIP_RETAINED_LINES = SCROLLBACK_LINE_COUNT + 500;
const LINE_FEED = 0x0a;
/** CAN aborts an escape sequence whose end was discarded. */
const CANCEL = '\x18';

interface Divider {
  type: 'divider';
  startedAt: number;
}

interface OutputEntry {
  type: 'output';
  bytes: Uint8Array;
  /** Until this time, the page may answer queries in `bytes`. */
  replyDeadline: number;
}

type Entry = OutputEntry | Divider;

export type Batch =
  Divider | { type: 'output'; chunks: Uint8Array[]; isReplay: boolean };

function measureEntry(entry: Entry): number {
  return (
    ENTRY_OVERHEAD_BYTES + (entry.type === 'output' ? entry.bytes.length : 0)
  );
}

function countLines(entry: Entry): number {
  let count = 0;
  if (entry.type === 'output') {
    let index = entry.bytes.indexOf(LINE_FEED);
    for (; index !== -1; count++) {
      index = entry.bytes.indexOf(LINE_FEED, index + 1);
    }
  }
  return count;
}

/** A tab's recent output: the queue for its page, and the source from which a new page is rebuilt. */
export class ReplayBuffer {
  private entries: Entry[] = [];
  private readIndex = 0;
  private checkpointIndex: number | null = null;
  private discardedModes = new PrivateModeTracker();
  private hasDiscardedOutput = false;
  private isReadingAfterGap = false;
  byteCount = 0;
  unreadByteCount = 0;

  appendOutput(bytes: Uint8Array, isReplay = false): void {
    const replyDeadline = isReplay ? 0 : Date.now() + QUERY_TIMEOUT_MS;
    for (let offset = 0; offset < bytes.length; offset += MAX_BATCH_BYTES) {
      this.appendEntry({
        type: 'output',
        bytes: bytes.subarray(offset, offset + MAX_BATCH_BYTES),
        replyDeadline,
      });
    }
  }

  appendDivider(startedAt: number): void {
    this.expireQueries();
    this.appendEntry({ type: 'divider', startedAt });
  }

  listOutputChunks(): Uint8Array[] {
    return this.entries.flatMap(entry =>
      entry.type === 'output' ? [entry.bytes] : [],
    );
  }

  readBatch(): Batch | null {
    const first = this.entries[this.readIndex];
    if (!first) {
      return null;
    }
    if (this.isReadingAfterGap) {
      this.isReadingAfterGap = false;
      const modes = encodeUtf8(CANCEL + this.discardedModes.serializeModes());
      return { type: 'output', chunks: [modes], isReplay: true };
    }
    if (first.type === 'divider') {
      this.markEntryRead(first);
      return first;
    }

    const now = Date.now();
    const isReplay = first.replyDeadline < now;
    const chunks: Uint8Array[] = [];
    let batchByteCount = 0;
    let entry: Entry | undefined = first;
    while (
      entry?.type === 'output' &&
      isReplay === entry.replyDeadline < now &&
      batchByteCount + entry.bytes.length <= MAX_BATCH_BYTES
    ) {
      chunks.push(entry.bytes);
      batchByteCount += entry.bytes.length;
      entry.replyDeadline = 0;
      this.markEntryRead(entry);
      entry = this.entries[this.readIndex];
    }
    return { type: 'output', chunks, isReplay };
  }

  /** Makes every entry unread, for a page that is empty. */
  rewindToStart(): void {
    this.readIndex = 0;
    this.checkpointIndex = null;
    this.unreadByteCount = this.byteCount;
    this.isReadingAfterGap = this.hasDiscardedOutput;
  }

  /** Deletes the output after the last divider, and rewinds. */
  deleteCurrentShellOutput(): void {
    const dividerIndex = this.entries
      .map(entry => entry.type)
      .lastIndexOf('divider');
    if (dividerIndex === -1) {
      this.clearEntries();
    } else {
      for (const entry of this.entries.splice(dividerIndex + 1)) {
        this.byteCount -= measureEntry(entry);
      }
      this.rewindToStart();
    }
  }

  /** Marks the entries read so far as those that the next page snapshot covers. */
  setCheckpoint(): void {
    this.checkpointIndex = this.readIndex;
  }

  /** Replaces the entries before the checkpoint. Does nothing if a rewind or a trim removed it. */
  compactToSnapshot(snapshot: Uint8Array): void {
    if (this.checkpointIndex === null) {
      return;
    }
    const laterEntries = this.entries.slice(this.checkpointIndex);
    const unreadEntryCount = this.entries.length - this.readIndex;
    const { unreadByteCount } = this;
    this.clearEntries();
    this.appendOutput(snapshot, true);
    laterEntries.forEach(entry => this.appendEntry(entry));
    this.readIndex = this.entries.length - unreadEntryCount;
    this.unreadByteCount = unreadByteCount;
  }

  /** Discards the oldest entries once the buffer exceeds `MAX_BUFFER_BYTES`. */
  trimEntries({ keepUnread }: { keepUnread: boolean }): void {
    if (this.byteCount <= MAX_BUFFER_BYTES) {
      return;
    }
    const count = this.findTailIndex(RETAINED_BYTES, measureEntry);
    this.discardEntries(keepUnread ? Math.min(count, this.readIndex) : count);
  }

  /** Discards unread output that the lines after it would push out of the page's scrollback. */
  skipToScrollback(): void {
    if (this.unreadByteCount > MIN_SKIPPABLE_BYTES) {
      const count = this.findTailIndex(
        SKIP_RETAINED_LINES,
        countLines,
        this.readIndex,
      );
      if (count > this.readIndex) {
        this.discardEntries(count);
      }
    }
  }

  /** The start of the shortest suffix whose measures add up to `total`, but at least `minIndex`. */
  private findTailIndex(
    total: number,
    measure: (entry: Entry) => number,
    minIndex = 0,
  ): number {
    let index = this.entries.length;
    let sum = 0;
    while (index > minIndex && sum < total) {
      const entry = this.entries[--index];
      sum += entry ? measure(entry) : 0;
    }
    return index;
  }

  private discardEntries(count: number): void {
    this.entries.splice(0, count).forEach((entry, index) => {
      if (index >= this.readIndex) {
        this.markEntryRead(entry);
        this.isReadingAfterGap = true;
      }
      if (entry.type === 'output') {
        this.discardedModes.scanChunk(entry.bytes);
      } else {
        this.discardedModes = new PrivateModeTracker();
      }
      this.byteCount -= measureEntry(entry);
      this.hasDiscardedOutput = true;
    });
    this.readIndex -= count;
    this.checkpointIndex = null;
  }

  private expireQueries(): void {
    for (const entry of this.entries.slice(this.readIndex)) {
      if (entry.type === 'output') {
        entry.replyDeadline = 0;
      }
    }
  }

  private appendEntry(entry: Entry): void {
    const entryByteCount = measureEntry(entry);
    this.entries.push(entry);
    this.byteCount += entryByteCount;
    this.unreadByteCount += entryByteCount;
  }

  private markEntryRead(entry: Entry): void {
    this.readIndex++;
    this.unreadByteCount -= measureEntry(entry);
  }

  private clearEntries(): void {
    this.entries = [];
    this.byteCount = 0;
    this.discardedModes = new PrivateModeTracker();
    this.hasDiscardedOutput = false;
    this.rewindToStart();
  }
}
