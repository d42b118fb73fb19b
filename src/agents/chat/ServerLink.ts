import type { ConnectionLease } from '../../services/connections/types';
import { hasErrorCode, toAppError, type AppError } from '../../utils/errors';
import { AGENTS } from '../agents';
import { sendAnswer, stopRun } from '../runs/controlRun';
import { followLog } from '../runs/followLog';
import type { LogStatus } from '../runs/LogStreamParser';
import {
  applyLogLine,
  beginRun,
  interruptRun,
} from '../transcript/applyLogLine';
import { deliverInstruction } from './deliverInstruction';
import type { LoadedChatContext } from './LoadedChatContext';
import type { QueueEntry } from './Outbox';

/** After the lock was busy or a channel ended, so that neither can become a tight loop. */
const RETRY_DELAY_MS = 200;

interface LinkListener {
  onTranscriptChange(): void;
  onStatusChange(): void;
}

/**
 * Keeps one chat in step with its server: follows the log and sends the outbox. Every command can
 * be repeated, so after a reconnect or a relaunch it sends whatever the log does not show yet.
 */
export class ServerLink {
  /** Blocks following and delivery until `retry` or the next login. */
  error: AppError | null = null;
  /** `null` until the log has been read to its end on the current connection. */
  logStatus: LogStatus | null = null;
  /** Lines have arrived that were logged before this link attached, and more may follow. */
  isReadingBacklog = false;
  private lease: ConnectionLease | null = null;
  private releaseLease: (() => void) | null = null;
  private stopFollowing: (() => void) | null = null;
  private pendingDelivery: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  /** What the server has acknowledged and its log has yet to show. */
  private readonly acknowledged = {
    instructionIds: new Set<string>(),
    stoppedRunIds: new Set<string>(),
    answeredItemIds: new Set<string>(),
  };

  constructor(
    private readonly context: LoadedChatContext,
    private readonly listener: LinkListener,
  ) {}

  /** The lease never prompts. While the chat's screen is open, that screen's own lease does. */
  setActive(isActive: boolean): void {
    if (!isActive) {
      this.detach();
      this.releaseLease?.();
      this.releaseLease = null;
      this.lease = null;
    } else if (!this.lease) {
      this.acquireLease();
    }
    this.advance();
  }

  retry(): void {
    this.error = null;
    this.listener.onStatusChange();
  }

  /** Call when another device may have created the log. */
  findMissingLog(): void {
    if (this.logStatus === 'missing') {
      this.detach();
      this.listener.onStatusChange();
    }
  }

  /** Resolves once no command is in flight. */
  async close(): Promise<void> {
    this.setActive(false);
    await this.pendingDelivery;
  }

  private acquireLease(): void {
    const { connections, getRecord } = this.context;
    const lease = connections.acquireLease(getRecord().hostId, {
      interactive: false,
    });
    const unsubscribe = lease.subscribe(({ state }) => {
      if (state === 'connected') {
        this.error = null;
      } else {
        this.detach();
      }
      this.listener.onStatusChange();
    });
    this.lease = lease;
    this.releaseLease = () => {
      unsubscribe();
      lease.release();
    };
  }

  private advance(): void {
    const { lease } = this;
    if (
      lease?.getStatus().state !== 'connected' ||
      this.error ||
      this.retryTimer !== null
    ) {
      return;
    }
    this.stopFollowing ??= this.attach(lease);
    this.pendingDelivery ??=
      this.deliverNext(lease)
        ?.catch(error => this.handleError(error))
        .finally(() => {
          this.pendingDelivery = null;
          this.listener.onStatusChange();
        }) ?? null;
  }

  private attach(lease: ConnectionLease): () => void {
    const { transcript, getRecord } = this.context;
    const { state } = transcript;
    const { id: chatId, agent } = getRecord();
    const startedIds = [...this.acknowledged.instructionIds];
    return followLog(
      lease,
      { chatId, logId: state.logId, offset: state.offset },
      {
        onLine: (line, endOffset) => {
          applyLogLine(state, line, AGENTS[agent]);
          state.offset = endOffset;
          this.isReadingBacklog = this.logStatus === null;
          this.listener.onTranscriptChange();
        },
        onCaughtUp: status => {
          this.logStatus = status;
          this.isReadingBacklog = false;
          if (status === 'missing') {
            state.sessionId = getRecord().remoteSessionId;
          }
          if (status !== 'running') {
            this.interruptLostRuns(startedIds);
          }
          this.listener.onTranscriptChange();
        },
        onEnd: error => {
          // Without a log there is nothing to follow until an instruction creates one.
          if (this.logStatus !== 'missing') {
            this.detach();
            this.handleError(error);
            this.listener.onStatusChange();
          }
        },
      },
    );
  }

  private detach(): void {
    this.stopFollowing?.();
    this.stopFollowing = null;
    this.logStatus = null;
    this.isReadingBacklog = false;
  }

  /** The server is idle, so a run that its log has not ended, or has lost, is over. */
  private interruptLostRuns(startedIds: string[]): void {
    const { transcript, outbox } = this.context;
    for (const { instruction } of outbox.omitConfirmed(transcript.state)
      .queue) {
      if (startedIds.includes(instruction.id)) {
        const { sessionId } = transcript.state;
        beginRun(transcript.state, {
          instruction,
          sessionId,
          startedAt: instruction.createdAt,
          projectDirectory: '',
        });
      }
    }
    interruptRun(transcript.state);
  }

  private deliverNext(lease: ConnectionLease): Promise<void> | null {
    const { transcript, outbox, getRecord } = this.context;
    const { instructionIds, stoppedRunIds, answeredItemIds } =
      this.acknowledged;
    const { run } = transcript.state;
    const { stoppingRunIds, answers, queue } = outbox.omitConfirmed(
      transcript.state,
    );

    const stoppingRunId = stoppingRunIds.find(id => !stoppedRunIds.has(id));
    if (stoppingRunId) {
      return this.deliverStop(lease, stoppingRunId);
    }
    const answer = answers.find(({ itemId }) => !answeredItemIds.has(itemId));
    if (run && answer) {
      const address = { chatId: getRecord().id, runId: run.id };
      return sendAnswer(lease, address, answer.requestId, answer.line).then(
        () => {
          answeredItemIds.add(answer.itemId);
        },
      );
    }
    const [entry] = queue;
    return entry &&
      !run &&
      this.logStatus &&
      !instructionIds.has(entry.instruction.id)
      ? this.deliverEntry(lease, entry)
      : null;
  }

  private async deliverStop(
    lease: ConnectionLease,
    runId: string,
  ): Promise<void> {
    const result = await stopRun(lease, {
      chatId: this.context.getRecord().id,
      runId,
    });
    this.acknowledged.stoppedRunIds.add(runId);
    if (result === 'cancelled') {
      await this.context.outbox.returnToDraft(runId);
    } else {
      this.acknowledged.instructionIds.add(runId);
    }
    // Attaching again also ends a run whose last record could not be written, as on a full disk.
    this.detach();
  }

  private async deliverEntry(
    lease: ConnectionLease,
    entry: QueueEntry,
  ): Promise<void> {
    const result = await deliverInstruction(this.context, lease, entry);
    if (result === 'started') {
      this.acknowledged.instructionIds.add(entry.instruction.id);
    } else if (result === 'cancelled') {
      await this.context.outbox.returnToDraft(entry.instruction.id);
    } else {
      this.scheduleRetry();
    }
    // The log may be newer than the command that looks for it.
    if (this.logStatus === 'missing' || this.logStatus === null) {
      this.detach();
    }
  }

  private handleError(error: unknown): void {
    const isConnected = this.lease?.getStatus().state === 'connected';
    if (
      error &&
      isConnected &&
      !hasErrorCode(error, 'connectionLost', 'connectionClosed')
    ) {
      this.error = toAppError(error);
    } else if (isConnected) {
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    this.retryTimer ??= setTimeout(() => {
      this.retryTimer = null;
      this.advance();
    }, RETRY_DELAY_MS);
  }
}
