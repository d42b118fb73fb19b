import { z } from 'zod';
import { createEmitter } from '../../utils/emitter';
import { agentModeSchema } from '../agentIds';
import type { ChatFiles } from '../ChatFiles';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { instructionSchema } from '../transcript/items';
import type { TranscriptState } from '../transcript/transcriptState';

const draftSchema = instructionSchema.pick({ text: true, imageNames: true });

const queueEntrySchema = z.object({
  instruction: instructionSchema,
  mode: agentModeSchema,
  /** Stored before the first start command. From then on, only the server knows whether it runs. */
  wasAttempted: z.boolean(),
});

const outboxStateSchema = z.object({
  draft: draftSchema,
  queue: z.array(queueEntrySchema),
  stoppingRunIds: z.array(z.string()),
  answers: z.array(
    z.object({ itemId: z.string(), requestId: z.string(), line: z.string() }),
  ),
});

const format = { schema: outboxStateSchema };

export type Draft = z.infer<typeof draftSchema>;
export type QueueEntry = z.infer<typeof queueEntrySchema>;
type OutboxState = z.infer<typeof outboxStateSchema>;

export const EMPTY_DRAFT: Draft = { text: '', imageNames: [] };

export function mergeDrafts(first: Draft, second: Draft): Draft {
  return {
    text: [first.text, second.text].filter(Boolean).join('\n\n'),
    imageNames: [...new Set([...first.imageNames, ...second.imageNames])],
  };
}

/**
 * What the user has entered and the server's log does not show yet. It is one file, so that Send
 * moves the draft to the queue in one write.
 */
export class Outbox {
  private readonly changeEmitter = createEmitter();
  readonly subscribe = this.changeEmitter.subscribe;

  private constructor(
    private readonly files: ChatFiles,
    private readonly fileName: string,
    public state: OutboxState,
  ) {}

  static async open(files: ChatFiles): Promise<Outbox> {
    const { name, data } = await files.openJson('outbox', format);
    const state = data ?? {
      draft: EMPTY_DRAFT,
      queue: [],
      stoppingRunIds: [],
      answers: [],
    };
    return new Outbox(files, name, state);
  }

  readonly save = coalesceCalls(() =>
    this.files.writeJson(this.fileName, format, this.state),
  );

  /** The change applies at once, and stays in memory if it cannot be stored. */
  updateState(changes: Partial<OutboxState>): Promise<void> {
    this.state = { ...this.state, ...changes };
    this.changeEmitter.emit();
    return this.save();
  }

  findEntry(instructionId: string): QueueEntry | undefined {
    return this.state.queue.find(
      entry => entry.instruction.id === instructionId,
    );
  }

  setAttempted(instructionId: string, wasAttempted: boolean): Promise<void> {
    const target = this.findEntry(instructionId);
    return this.updateState({
      queue: this.state.queue.map(entry =>
        entry === target ? { ...entry, wasAttempted } : entry,
      ),
    });
  }

  async returnToDraft(instructionId: string): Promise<void> {
    const { draft, queue, stoppingRunIds } = this.state;
    const entry = this.findEntry(instructionId);
    if (entry) {
      await this.updateState({
        draft: mergeDrafts(entry.instruction, draft),
        queue: queue.filter(other => other !== entry),
        stoppingRunIds: stoppingRunIds.filter(id => id !== instructionId),
      });
    }
  }

  /** Drops the instructions, stops and answers that `transcript` shows to have taken effect. */
  omitConfirmed({ run, recentRunIds }: TranscriptState): OutboxState {
    const { draft, stoppingRunIds, answers } = this.state;
    const queue = this.state.queue.filter(
      entry => !recentRunIds.includes(entry.instruction.id),
    );
    const openRunIds = [run?.id, ...queue.map(entry => entry.instruction.id)];
    return {
      draft,
      queue,
      stoppingRunIds: stoppingRunIds.filter(id => openRunIds.includes(id)),
      answers: answers.filter(({ itemId }) =>
        run?.openRequests.some(request => request.itemId === itemId),
      ),
    };
  }

  async removeConfirmed(transcript: TranscriptState): Promise<void> {
    const remaining = this.omitConfirmed(transcript);
    const lists = ['queue', 'stoppingRunIds', 'answers'] as const;
    if (lists.some(list => remaining[list].length < this.state[list].length)) {
      await this.updateState(remaining);
    }
  }
}
