import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../utils/emitter';

export interface StoredRecord {
  id: string;
}

export interface VersionedFormat<T> {
  schema: z.ZodType<T>;
  /** `migrations[0]` upgrades version 1 to 2, and so on. The current version is one more than their count. */
  migrations?: ((data: unknown) => unknown)[];
}

export interface CollectionDefinition<
  T extends StoredRecord,
> extends VersionedFormat<T> {
  name: string;
}

export interface RecordChange<T> {
  id: string;
  /** `undefined` for a created record. */
  previous: T | undefined;
  /** `undefined` for a deleted record. */
  current: T | undefined;
}

/**
 * Records of one type, held in memory and persisted one per storage key. A write is visible at
 * once. If it cannot be persisted, it is rolled back and the promise rejects.
 */
export interface Collection<T extends StoredRecord> {
  definition: CollectionDefinition<T>;
  store: StoreApi<{ records: ReadonlyMap<string, T> }>;
  getRecord(id: string): T | undefined;
  listRecords(): T[];
  saveRecord(record: T): Promise<void>;
  saveRecords(records: T[]): Promise<void>;
  deleteRecord(id: string): Promise<void>;
  deleteRecords(ids: string[]): Promise<void>;
  /** Fires after a write has been persisted. */
  subscribeToChanges(
    listener: (changes: RecordChange<T>[]) => void,
  ): Unsubscribe;
}

export interface UnreadableRecord {
  storageKey: string;
  reason: 'newerVersion' | 'invalid';
}
