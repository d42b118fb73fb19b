import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createEmitter } from '../../utils/emitter';
import { AppError, getErrorMessage } from '../../utils/errors';
import type {
  Collection,
  CollectionDefinition,
  RecordChange,
  StoredRecord,
  UnreadableRecord,
} from './types';
import { decodeVersionedJson, encodeVersionedJson } from './versionedJson';

/** Appended to a storage key that an unreadable record occupies, so that it is never overwritten. */
const REPLACEMENT_SUFFIX = '+';

/** A record ID and its new value. `undefined` deletes the record. */
type Write<T> = [id: string, record: T | undefined];

function applyWrites<T>(
  records: Map<string, T>,
  writes: Write<T>[],
): Map<string, T> {
  for (const [id, record] of writes) {
    if (record) {
      records.set(id, record);
    } else {
      records.delete(id);
    }
  }
  return records;
}

export async function loadCollection<T extends StoredRecord>(
  storage: KeyValueStorage,
  allKeys: string[],
  definition: CollectionDefinition<T>,
): Promise<{
  collection: Collection<T>;
  unreadableRecords: UnreadableRecord[];
}> {
  const keyPrefix = `paguro/${definition.name}/`;
  // Sorted, so that a replacement wins over an original that has become readable.
  const storageKeys = allKeys.filter(key => key.startsWith(keyPrefix)).sort();
  const storedValues = await storage.getMany(storageKeys);

  const persistedRecords = new Map<string, T>();
  const loadedKeysById = new Map<string, string[]>();
  const unreadableRecords: UnreadableRecord[] = [];
  for (const storageKey of storageKeys) {
    const result = decodeVersionedJson(
      definition,
      storedValues[storageKey] ?? '',
    );
    if (result.success) {
      const { id } = result.data;
      persistedRecords.set(id, result.data);
      loadedKeysById.set(id, [storageKey, ...(loadedKeysById.get(id) ?? [])]);
    } else {
      unreadableRecords.push({ storageKey, reason: result.reason });
    }
  }

  const unreadableKeys = new Set(
    unreadableRecords.map(record => record.storageKey),
  );
  const store: Collection<T>['store'] = createStore(() => ({
    records: new Map(persistedRecords) as ReadonlyMap<string, T>,
  }));
  const changeEmitter = createEmitter<RecordChange<T>[]>();
  const enqueueTask = createTaskQueue();

  function getStorageKey(id: string): string {
    let storageKey =
      loadedKeysById.get(id)?.[0] ?? keyPrefix + encodeURIComponent(id);
    while (unreadableKeys.has(storageKey)) {
      storageKey += REPLACEMENT_SUFFIX;
    }
    return storageKey;
  }

  function updateStore(writes: Write<T>[]): void {
    store.setState(({ records }) => ({
      records: applyWrites(new Map(records), writes),
    }));
  }

  function rollBackWrites(writes: Write<T>[]): void {
    const { records } = store.getState();
    const latestWrites = writes.filter(
      ([id, record]) => records.get(id) === record,
    );
    updateStore(latestWrites.map(([id]) => [id, persistedRecords.get(id)]));
  }

  async function commitWrites(
    writes: Write<T>[],
    persistWrites: () => Promise<void>,
  ): Promise<void> {
    if (writes.length === 0) {
      return;
    }
    // Enqueued before the store notifies, so that a subscriber's own write is persisted after this one.
    const persistence = enqueueTask(async () => {
      try {
        await persistWrites();
      } catch (error) {
        rollBackWrites(writes);
        throw new AppError(
          'storageWriteFailed',
          `Cannot write collection "${definition.name}": ${getErrorMessage(error)}`,
        );
      }
      const changes = writes.map(([id, current]) => ({
        id,
        previous: persistedRecords.get(id),
        current,
      }));
      applyWrites(persistedRecords, writes);
      changeEmitter.emit(changes);
    });
    updateStore(writes);
    await persistence;
  }

  async function saveRecords(records: T[]): Promise<void> {
    const validRecords = records.map(record => definition.schema.parse(record));
    const entries = validRecords.map(record => [
      getStorageKey(record.id),
      encodeVersionedJson(definition, record),
    ]);
    await commitWrites(
      validRecords.map(record => [record.id, record]),
      () => storage.setMany(Object.fromEntries(entries)),
    );
  }

  function deleteRecords(ids: string[]): Promise<void> {
    const existingIds = ids.filter(id => store.getState().records.has(id));
    const keys = existingIds.flatMap(
      id => loadedKeysById.get(id) ?? getStorageKey(id),
    );
    return commitWrites(
      existingIds.map(id => [id, undefined]),
      () => storage.removeMany(keys),
    );
  }

  const collection: Collection<T> = {
    definition,
    store,
    getRecord: id => store.getState().records.get(id),
    listRecords: () => [...store.getState().records.values()],
    saveRecord: record => saveRecords([record]),
    saveRecords,
    deleteRecord: id => deleteRecords([id]),
    deleteRecords,
    subscribeToChanges: changeEmitter.subscribe,
  };
  return { collection, unreadableRecords };
}
