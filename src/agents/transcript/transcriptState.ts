import { z } from 'zod';
import {
  changedFileSchema,
  chatItemSchema,
  failureSchema,
  instructionSchema,
  taskSchema,
  type ChatItem,
} from './items';

const runSchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  projectDirectory: z.string(),
  hasTaskUpdates: z.boolean(),
  changedFiles: z.array(changedFileSchema),
  openRequests: z.array(
    z.object({
      itemId: z.string(),
      requestId: z.string(),
      stepId: z.string(),
      input: z.record(z.string(), z.unknown()),
    }),
  ),
  isCompleted: z.boolean(),
  failure: failureSchema.nullable(),
});

/** The result of reading the server's log up to `offset`. Stored as one file, so the two always agree. */
export const transcriptStateSchema = z.object({
  logId: z.string().nullable(),
  offset: z.number(),
  sessionId: z.string().nullable(),
  run: runSchema.nullable(),
  /** Recognizes a queued instruction that has started, after its item has left `items`. */
  recentRunIds: z.array(z.string()),
  lastInstruction: instructionSchema.nullable(),
  /** A task list can span runs. */
  tasks: z.array(taskSchema),
  isUnread: z.boolean(),
  nextItemNumber: z.number(),
  /** The items before `items` are in this many page files. */
  pageCount: z.number(),
  items: z.array(chatItemSchema),
});

export type TranscriptState = z.infer<typeof transcriptStateSchema>;
export type RunState = z.infer<typeof runSchema>;

export function createTranscriptState(): TranscriptState {
  return {
    logId: null,
    offset: 0,
    sessionId: null,
    run: null,
    recentRunIds: [],
    lastInstruction: null,
    tasks: [],
    isUnread: false,
    nextItemNumber: 0,
    pageCount: 0,
    items: [],
  };
}

/** The form that `item` takes when its run ends. An item that cannot change any more is returned as it is. */
export function settleItem(item: ChatItem): ChatItem {
  if (item.type === 'reply' && item.isStreaming) {
    return { ...item, isStreaming: false };
  }
  if (item.type === 'step' && item.status === 'running') {
    return { ...item, status: 'cancelled' };
  }
  if (item.type === 'request' && item.status === 'pending') {
    return { ...item, status: 'expired' };
  }
  return item;
}
