import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { toAppError, type AppError } from '../../utils/errors';
import { Transcript } from '../transcript/Transcript';
import type { ChatState } from '../types';
import type { ChatContext } from './ChatContext';
import { ChatImages } from './ChatImages';
import { computeActivity, computeChatState } from './chatState';
import type { LoadedChatContext } from './LoadedChatContext';
import { Outbox } from './Outbox';
import { ServerLink } from './ServerLink';

/** Two frames: log lines that arrive within it are drawn and stored together. */
const BATCH_DELAY_MS = 32;
/** A reply that is still streaming can be read from the server again, so it is stored less often. */
const STREAMING_SAVE_INTERVAL_MS = 1_000;

/** A chat whose files have been read. Publishes and stores each change, and drives its `ServerLink`. */
export class LoadedChat {
  readonly link: ServerLink;
  private isVisible = false;
  private isClosed = false;
  private saveError: AppError | null = null;
  private savedAt = 0;
  private batchTimer: ReturnType<typeof setTimeout> | null = null;

  private constructor(
    readonly context: LoadedChatContext,
    private readonly store: StoreApi<ChatState>,
  ) {
    context.outbox.subscribe(() => this.publishState());
    this.link = new ServerLink(context, {
      onTranscriptChange: () => {
        this.batchTimer ??= setTimeout(
          () => this.publishState(),
          BATCH_DELAY_MS,
        );
      },
      onStatusChange: () => this.publishState(),
    });
  }

  static async open(
    context: ChatContext,
    store: StoreApi<ChatState>,
  ): Promise<LoadedChat> {
    const [transcript, outbox] = await Promise.all([
      Transcript.open(context.files),
      Outbox.open(context.files),
    ]);
    const images = new ChatImages(context);
    return new LoadedChat({ ...context, transcript, outbox, images }, store);
  }

  setVisible(isVisible: boolean): void {
    this.isVisible = isVisible;
    this.publishState();
  }

  retry(): void {
    if (this.saveError) {
      this.saveError = null;
      this.reportSaveError(this.context.outbox.save());
      this.saveTranscript();
    }
    this.link.retry();
  }

  /** For a write that no caller awaits. */
  reportSaveError(save: Promise<unknown>): void {
    save.catch(error => {
      if (!this.saveError) {
        this.saveError = toAppError(error);
        this.publishState();
      }
    });
  }

  /** Resolves once no command is in flight. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.link.close();
  }

  publishState(): void {
    if (this.isClosed) {
      return;
    }
    const { context, link, store } = this;
    const { state } = context.transcript;
    if (this.isVisible && state.isUnread) {
      state.isUnread = false;
      this.saveTranscript();
    }
    if (this.batchTimer !== null) {
      clearTimeout(this.batchTimer);
      this.batchTimer = null;
      this.storeBatch();
    }
    const record = context.getRecord();
    const activity = computeActivity(context, link.error !== null);
    const needsServer =
      activity === 'working' || activity === 'needsInput' || this.isVisible;
    const chatState = {
      ...computeChatState(store.getState(), context),
      isCatchingUp:
        needsServer &&
        record.lastInstructionAt !== null &&
        link.logStatus === null,
      isReadingBacklog: link.isReadingBacklog,
      error: link.error ?? this.saveError,
    };
    if (!shallow(chatState, store.getState())) {
      store.setState(chatState);
    }
    if (!this.saveError) {
      this.reportSaveError(context.memory.setActivity(record.id, activity));
    }
    link.setActive(needsServer);
  }

  private storeBatch(): void {
    const { transcript, memory, setup, getRecord } = this.context;
    const { items, sessionId } = transcript.state;
    const { id, hostId } = getRecord();
    const lastItem = items[items.length - 1];
    const isStreaming = lastItem?.type === 'reply' && lastItem.isStreaming;
    if (
      !isStreaming ||
      Date.now() - this.savedAt > STREAMING_SAVE_INTERVAL_MS
    ) {
      this.saveTranscript();
    }
    if (this.link.logStatus === 'idle' || this.link.logStatus === 'running') {
      this.reportSaveError(memory.setRemoteSessionId(id, sessionId));
    }
    const hasRunFailed =
      lastItem?.type === 'runEnd' && lastItem.failure !== null;
    if (hasRunFailed && !this.store.getState().items.includes(lastItem)) {
      // The CLI may have been signed out.
      void setup.checkHost(hostId);
    }
  }

  /** The transcript goes first, so that a kill in between leaves an instruction in both files. */
  private saveTranscript(): void {
    const { transcript, outbox } = this.context;
    this.savedAt = Date.now();
    this.reportSaveError(
      transcript.save().then(() => outbox.removeConfirmed(transcript.state)),
    );
  }
}
