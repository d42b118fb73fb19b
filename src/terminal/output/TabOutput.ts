import { Buffer } from 'buffer';
import { encodeUtf8 } from '../../utils/utf8';
import type { TerminalPage } from '../types';
import { MAX_BATCH_BYTES, ReplayBuffer } from './ReplayBuffer';

/** Keeps the page busy while acknowledgements cross the bridge. Further chunks are coalesced. */
const MAX_BATCHES_IN_FLIGHT = 12;
const HIGH_WATER_MARK_BYTES = 512 * 1024;
const LOW_WATER_MARK_BYTES = 256 * 1024;
/** A page that acknowledges nothing for this long is throttled or dead, and must not block the job. */
export const PAGE_STALL_TIMEOUT_MS = 3000;
/** Pages can share a thread, so a hidden page that falls behind gets one batch per interval. */
export const HIDDEN_BATCH_INTERVAL_MS = 500;
/** After Ctrl-C, the backlog is skipped for this long, so that the prompt does not wait behind it. */
export const INTERRUPT_SKIP_MS = 2000;
/** Serializing a full scrollback blocks the page for several frames, so it is done rarely. */
const SNAPSHOT_INTERVAL_MS = 30_000;
const SNAPSHOT_THRESHOLD_BYTES = 64 * 1024;

/** Delivers a tab's output to its page at the page's pace, and rebuilds a page that was replaced. */
export class TabOutput {
  private readonly buffer = new ReplayBuffer();
  private page: TerminalPage | null = null;
  private inFlightCount = 0;
  private isPageStalled = false;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;
  private throttleTimer: ReturnType<typeof setTimeout> | undefined;
  private skipDeadline = 0;
  private bytesSinceSnapshot = 0;
  private snapshotRequestedAt = 0;
  private sessionState = { isConnected: false, isTmux: false };
  isVisible = false;
  isPaused = false;

  constructor(private readonly onPauseChange: (isPaused: boolean) => void) {}

  /** `page` is empty and ready for commands, or `null` while there is none. */
  setPage(page: TerminalPage | null): void {
    this.page = page;
    this.inFlightCount = 0;
    this.isPageStalled = false;
    this.stopThrottle();
    this.buffer.rewindToStart();
    this.setSessionState(this.sessionState);
    this.flushBuffer();
  }

  setVisible(isVisible: boolean): void {
    if (isVisible && !this.isVisible) {
      this.stopThrottle();
      this.buffer.skipToScrollback();
    }
    this.isVisible = isVisible;
    this.flushBuffer();
  }

  setSessionState(changes: { isConnected: boolean; isTmux?: boolean }): void {
    this.sessionState = { ...this.sessionState, ...changes };
    this.page?.postCommand({ type: 'sessionState', ...this.sessionState });
  }

  writeOutput(chunk: Uint8Array): void {
    this.buffer.appendOutput(chunk);
    this.bytesSinceSnapshot += chunk.length;
    this.flushBuffer();
  }

  listRetainedChunks(): Uint8Array[] {
    return this.buffer.listOutputChunks();
  }

  writeBanner(banner: string): void {
    if (banner.trim()) {
      this.writeOutput(
        encodeUtf8(`${banner.trimEnd()}\n`.replace(/\n/g, '\r\n')),
      );
    }
  }

  /** Separates a new shell from the output of earlier ones, if there is any. */
  writeDivider(): void {
    if (this.buffer.byteCount > 0) {
      this.buffer.appendDivider(Date.now());
      this.flushBuffer();
    }
  }

  /** Redraws the current shell from `screen`. The output of earlier shells stays above it. */
  replaceShellOutput(screen: Uint8Array): void {
    this.buffer.deleteCurrentShellOutput();
    this.buffer.appendOutput(screen, true);
    this.page?.postCommand({ type: 'reset' });
    this.flushBuffer();
  }

  handleAcknowledgement(): void {
    this.inFlightCount--;
    this.isPageStalled = false;
    this.restartStallTimer();
    if (!this.isVisible && this.buffer.unreadByteCount > MAX_BATCH_BYTES) {
      this.throttleTimer ??= setTimeout(() => {
        this.stopThrottle();
        this.flushBuffer();
      }, HIDDEN_BATCH_INTERVAL_MS);
    } else if (Date.now() < this.skipDeadline) {
      this.buffer.skipToScrollback();
    }
    this.flushBuffer();
  }

  handleInterrupt(): void {
    this.skipDeadline = Date.now() + INTERRUPT_SKIP_MS;
    this.flushBuffer();
  }

  handleSnapshot(data: string): void {
    this.buffer.compactToSnapshot(encodeUtf8(data));
  }

  /** Output that addresses the cursor replays incorrectly at another size, but a snapshot does not. */
  handleResize(): void {
    this.bytesSinceSnapshot = SNAPSHOT_THRESHOLD_BYTES;
  }

  private stopThrottle(): void {
    clearTimeout(this.throttleTimer);
    this.throttleTimer = undefined;
  }

  private flushBuffer(): void {
    const maxInFlightCount = this.isVisible ? MAX_BATCHES_IN_FLIGHT : 1;
    while (
      this.page &&
      !this.throttleTimer &&
      this.inFlightCount < maxInFlightCount
    ) {
      const batch = this.buffer.readBatch();
      if (!batch) {
        break;
      }
      if (batch.type === 'divider') {
        const label = this.page.formatDividerLabel(batch.startedAt);
        this.page.postCommand({ type: 'divider', label });
      } else {
        this.inFlightCount++;
        this.page.postCommand({
          type: 'output',
          base64: Buffer.concat(batch.chunks).toString('base64'),
          isReplay: batch.isReplay,
        });
      }
    }
    this.updateBackpressure();
    this.buffer.trimEntries({ keepUnread: this.isPaused });
    this.requestSnapshotIfDue();
  }

  /** Only a page that the user is watching sets the job's pace. For any other, old output is discarded. */
  private updateBackpressure(): void {
    const waterMark = this.isPaused
      ? LOW_WATER_MARK_BYTES
      : HIGH_WATER_MARK_BYTES;
    const shouldPause =
      this.page !== null &&
      this.isVisible &&
      !this.isPageStalled &&
      Date.now() >= this.skipDeadline &&
      this.buffer.unreadByteCount > waterMark;
    if (shouldPause !== this.isPaused) {
      this.isPaused = shouldPause;
      this.restartStallTimer();
      this.onPauseChange(shouldPause);
    }
  }

  private restartStallTimer(): void {
    clearTimeout(this.stallTimer);
    if (this.isPaused) {
      this.stallTimer = setTimeout(() => {
        this.isPageStalled = true;
        this.flushBuffer();
      }, PAGE_STALL_TIMEOUT_MS);
    }
  }

  /** The OS kills hidden pages. A tmux tab needs no snapshot, because the server has its screen. */
  private requestSnapshotIfDue(): void {
    const isDue =
      !this.isVisible &&
      !this.sessionState.isTmux &&
      this.inFlightCount === 0 &&
      this.bytesSinceSnapshot >= SNAPSHOT_THRESHOLD_BYTES &&
      Date.now() - this.snapshotRequestedAt >= SNAPSHOT_INTERVAL_MS;
    if (this.page && isDue) {
      this.bytesSinceSnapshot = 0;
      this.snapshotRequestedAt = Date.now();
      this.buffer.setCheckpoint();
      this.page.postCommand({ type: 'requestSnapshot' });
    }
  }
}
