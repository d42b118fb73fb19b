import { z } from 'zod';
import { agentIdSchema, agentModeSchema } from '../agentIds';

/** What the user last chose on one host. Synced. `id` is the host's ID. */
export const agentMemorySchema = z.object({
  id: z.string(),
  lastAgent: agentIdSchema,
  /** `null` until the user chooses one. */
  mode: agentModeSchema.nullable(),
  projectPath: z.string(),
  currentChatIds: z.partialRecord(agentIdSchema, z.string()),
  updatedAt: z.number(),
});

/** Synced as a record of its own, so that a write from a stale device cannot drop other chats. */
export const agentChatSchema = z.object({
  /** Names a directory on the device and on the server. */
  id: z.guid(),
  hostId: z.string(),
  agent: agentIdSchema,
  /** Absolute, or relative to the home directory with or without `~`. Fixed by the first instruction. */
  projectPath: z.string(),
  remoteSessionId: z.guid().nullable(),
  /** The start of the first instruction. Empty if there is none or if it had only images. */
  title: z.string(),
  lastInstructionAt: z.number().nullable(),
  updatedAt: z.number(),
});

/** Summarizes a chat's device files, so that the Hosts screen reads none of them. Never synced. */
export const chatStatusSchema = z.object({
  id: z.string(),
  activity: z.enum(['idle', 'unread', 'working', 'needsInput']),
  startedAt: z.number(),
});

export type AgentMemory = z.infer<typeof agentMemorySchema>;
export type AgentChat = z.infer<typeof agentChatSchema>;
export type ChatActivity = z.infer<typeof chatStatusSchema>['activity'];
