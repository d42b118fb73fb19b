import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/KeyValueStorage';
import { loadCollection } from './loadCollection';
import type {
  Collection,
  CollectionDefinition,
  StoredRecord,
  UnreadableRecord,
} from './types';

export type StorageService = Awaited<ReturnType<typeof createStorageService>>;

interface StorageState {
  unreadableRecords: UnreadableRecord[];
  /** How many of them the user has dismissed since launch. */
  dismissedCount: number;
}

export async function createStorageService(keyValueStorage: KeyValueStorage) {
  const allKeys = await keyValueStorage.getAllKeys();
  const store = createStore<StorageState>(() => ({
    unreadableRecords: [],
    dismissedCount: 0,
  }));

  /** Adds to the notice on the Hosts screen. For a file, `storageKey` is its path. */
  function reportUnreadableRecords(records: UnreadableRecord[]): void {
    store.setState(({ unreadableRecords }) => ({
      unreadableRecords: [
        ...unreadableRecords,
        ...records.filter(
          record =>
            !unreadableRecords.some(
              known => known.storageKey === record.storageKey,
            ),
        ),
      ],
    }));
  }

  function dismissUnreadableRecords(): void {
    store.setState(({ unreadableRecords }) => ({
      dismissedCount: unreadableRecords.length,
    }));
  }

  /** Call once per collection name. */
  async function openCollection<T extends StoredRecord>(
    definition: CollectionDefinition<T>,
  ): Promise<Collection<T>> {
    const { collection, unreadableRecords } = await loadCollection(
      keyValueStorage,
      allKeys,
      definition,
    );
    reportUnreadableRecords(unreadableRecords);
    return collection;
  }

  return {
    store,
    openCollection,
    reportUnreadableRecords,
    dismissUnreadableRecords,
  };
}
