import type { TerminalSize } from '../../platform/remote/ssh';
import type { ConnectionLease } from '../../services/connections/types';
import { createDeferred } from '../../utils/createDeferred';
import { AppError } from '../../utils/errors';
import { encodeUtf8 } from '../../utils/utf8';
import { ShellChannel } from '../shells/ShellChannel';
import { isSameSize } from '../shells/terminalSize';
import type { Shell, ShellEnd, ShellListener } from '../shells/types';
import {
  ControlModeParser,
  type ControlModeEvent,
  type Reply,
} from './ControlModeParser';
import {
  buildInputCommand,
  buildPasteCommand,
  buildResizeCommand,
} from './controlCommands';
import { drawCapture } from './drawCapture';
import type { HistoryCache } from './HistoryCache';
import {
  buildCaptureCommand,
  CAPTURE_REPLY_COUNT,
  parseCapture,
  type PaneCapture,
} from './paneCapture';
import { IDLE_SECONDS, isPaneStateReply } from './paneState';
import {
  buildAttachCommand,
  EXIT_SHELL_NOT_FOUND,
  EXIT_TMUX_MISSING,
  EXIT_TMUX_TOO_OLD,
  RESUMING_NOTIFICATION,
  type AttachOptions,
} from './serverScripts';

/** A ForceCommand never starts tmux. Longer than keepalives take to notice a dead link. */
const ATTACH_TIMEOUT_MS = 20_000;
/** Less output than this fits in the SSH window, so tmux never falls behind. */
const FLUSH_THRESHOLD_BYTES = 64 * 1024;
const FLUSH_DELAY_MS = 500;

interface Options extends AttachOptions {
  lease: ConnectionLease;
  listener: ShellListener;
  historyCache: HistoryCache;
  /** The server confirmed the shell on an earlier connection. */
  wasRunning: boolean;
  /** Nothing starts until this resolves, so that no shell exists without a record of it. */
  recordSaved?: Promise<void>;
}

/** A control-mode client of the tmux server that keeps one shell running. */
export class TmuxShell implements Shell {
  readonly isTmux = true;
  private readonly parser = new ControlModeParser();
  private readonly historyCache: HistoryCache;
  private readonly wasRunning: boolean;
  private readonly channel: ShellChannel;
  private readonly attachTimer: ReturnType<typeof setTimeout>;
  private readonly attachSettled = createDeferred();
  private listener: ShellListener | null;
  private size: TerminalSize;
  private isResuming = false;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private bytesSinceFlush = 0;
  private isAttached = false;
  private isStarted = false;
  /** Not `null` while a capture is pending. */
  private captureReplies: Reply[] | null = null;
  private captureRequestedAt = 0;

  constructor({
    lease,
    listener,
    historyCache,
    wasRunning,
    recordSaved,
    ...attachOptions
  }: Options) {
    this.listener = listener;
    this.historyCache = historyCache;
    this.wasRunning = wasRunning;
    this.size = attachOptions.size;
    this.channel = new ShellChannel(
      async channelListener => {
        await recordSaved;
        const command = buildAttachCommand(attachOptions);
        return lease.startCommand(command, channelListener);
      },
      {
        onStdout: chunk => this.handleChunk(chunk),
        onEnd: end =>
          this.reportEnd(
            end.reason === 'exited' ? this.classifyExit(end.exitCode) : end,
          ),
      },
    );
    this.attachTimer = setTimeout(
      () => this.reportEnd(this.classifyExit(null)),
      ATTACH_TIMEOUT_MS,
    );
  }

  sendInput(bytes: Uint8Array): void {
    this.sendCommand(buildInputCommand(bytes));
  }

  pasteText(text: string): void {
    this.sendCommand(buildPasteCommand(text));
  }

  setSize(size: TerminalSize): void {
    this.size = size;
    this.sendCommand(buildResizeCommand(size));
  }

  setPaused(isPaused: boolean): void {
    this.channel.setPaused(isPaused);
  }

  restoreScreen(): void {
    if (this.isAttached && !this.captureReplies) {
      this.captureReplies = [];
      this.captureRequestedAt = Date.now();
      this.sendCommand(
        buildCaptureCommand(this.size, this.historyCache.startRow),
      );
    }
  }

  async close(): Promise<void> {
    this.listener = null;
    clearTimeout(this.flushTimer);
    this.channel.setPaused(false);
    await this.attachSettled.promise;
    await this.channel.close();
  }

  private sendCommand(command: string): void {
    // Before tmux answers, a ForceCommand could be reading stdin. An empty line detaches.
    if (this.isAttached && command) {
      this.channel.writeBytes(encodeUtf8(`${command}\n`));
    }
  }

  private handleChunk(chunk: Uint8Array): void {
    this.parser.parseChunk(chunk).forEach(event => this.handleEvent(event));
    this.bytesSinceFlush += chunk.length;
    if (this.listener && this.bytesSinceFlush > FLUSH_THRESHOLD_BYTES) {
      clearTimeout(this.flushTimer);
      this.flushTimer = setTimeout(
        () => this.flushNotifications(),
        FLUSH_DELAY_MS,
      );
    }
  }

  /** After discarding a flood, tmux can hold back `%pause` until it next replies to a command. */
  private flushNotifications(): void {
    this.bytesSinceFlush = 0;
    this.sendCommand('has-session');
  }

  private handleEvent(event: ControlModeEvent): void {
    if (event.type === 'output') {
      // A pending capture includes all output that precedes its replies.
      if (!this.captureReplies) {
        this.listener?.onOutput(event.bytes);
      }
    } else if (event.type === 'reply') {
      this.handleReply(event.lines, event.isError);
    } else if (event.name === RESUMING_NOTIFICATION) {
      this.isResuming = true;
    } else if (event.name === 'session-changed' && !this.isAttached) {
      this.handleAttach();
    } else if (event.name === 'pause') {
      // tmux has discarded output, because this client fell too far behind.
      this.restoreScreen();
    } else if (event.name === 'session-renamed') {
      // The `pane-died` hook has run.
      this.restoreScreen();
    }
  }

  private handleAttach(): void {
    this.isAttached = true;
    this.settleAttach();
    if (this.isResuming) {
      this.restoreScreen();
    } else {
      this.historyCache.clear();
      this.reportStart();
    }
  }

  private reportStart(): void {
    if (!this.isStarted) {
      this.isStarted = true;
      this.listener?.onStart({ isResumed: this.isResuming });
    }
  }

  private handleReply(reply: Reply, isError: boolean): void {
    const replies = this.captureReplies;
    if (!replies || (replies.length === 0 && !isPaneStateReply(reply))) {
      return;
    }
    replies.push(reply);
    if (isError) {
      this.reportEnd(this.classifyExit(null));
    } else if (replies.length === CAPTURE_REPLY_COUNT) {
      this.captureReplies = null;
      this.handleCapture(parseCapture(replies));
    }
  }

  private handleCapture(partialCapture: PaneCapture): void {
    const capture = this.historyCache.completeCapture(partialCapture);
    if (!capture) {
      this.restoreScreen();
      return;
    }
    // A resumed shell accepts input only from now on, so that the user never types at an old screen.
    this.reportStart();
    const maxIdleMs = (capture.state[IDLE_SECONDS] + 1) * 1000;
    this.listener?.onRestore(
      drawCapture(capture),
      this.captureRequestedAt - maxIdleMs,
    );

    const {
      pane_width: columns,
      pane_height: rows,
      pane_dead: isDead,
      pane_dead_status: status,
    } = capture.state;
    if (isDead) {
      const exitCode = Number.isNaN(status) ? null : status;
      this.reportEnd({ reason: 'exited', exitCode });
    } else if (!isSameSize({ columns, rows }, this.size)) {
      this.restoreScreen();
    }
  }

  /** The attach script or the tmux client has exited, which is not the exit of the shell. */
  private classifyExit(exitCode: number | null): ShellEnd {
    if (exitCode === EXIT_SHELL_NOT_FOUND) {
      return { reason: 'exited', exitCode: null };
    }
    // Falling back to a plain shell would end one that may hold the user's work.
    if (this.wasRunning || this.isResuming || this.isAttached) {
      const message = `The tmux client ended with exitCode ${exitCode}`;
      const error = new AppError('shellAttachFailed', message);
      return { reason: 'failed', error };
    }
    switch (exitCode) {
      case EXIT_TMUX_MISSING:
        return { reason: 'tmuxUnavailable', failure: 'tmuxMissing' };
      case EXIT_TMUX_TOO_OLD:
        return { reason: 'tmuxUnavailable', failure: 'tmuxTooOld' };
      default:
        return { reason: 'tmuxUnavailable', failure: 'tmuxFailed' };
    }
  }

  private settleAttach(): void {
    clearTimeout(this.attachTimer);
    this.attachSettled.resolve();
  }

  private reportEnd(end: ShellEnd): void {
    const { listener } = this;
    this.settleAttach();
    void this.close();
    listener?.onEnd(end);
  }
}
