import { z } from 'zod';

export const CLOUD_COLLECTIONS = [
  'hosts',
  'groups',
  'settings',
  'snippets',
] as const;
export type CloudCollection = (typeof CLOUD_COLLECTIONS)[number];

/** Equals the limit in firestore.rules. */
export const MAX_BLOB_LENGTH = 262_144;

export const syncDocumentSchema = z.strictObject({
  id: z.string(),
  updatedAt: z.number(),
  deleted: z.boolean(),
  blob: z.string(),
});

export type SyncDocument = z.infer<typeof syncDocumentSchema>;

/** `collection/documentId`, relative to `users/{uid}`. */
export type DocumentPath = string;

export function getDocumentId(path: DocumentPath): string {
  return path.slice(path.indexOf('/') + 1);
}

/** One version of a record. */
export interface Revision {
  /** Decides conflicts. Always higher than that of the revision it was edited from. */
  editedAt: number;
  /** The record as versioned JSON. `null` is a tombstone. */
  content: string | null;
}
