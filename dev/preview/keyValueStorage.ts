import { openDB } from 'idb';
import type { KeyValueStorage } from '../../src/platform/KeyValueStorage';

interface Schema {
  values: { key: string; value: string };
}

/** An IndexedDB database: asynchronous and persistent, as the phone's storage is. */
export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const opening = openDB<Schema>(databaseName, 1, {
    upgrade: database => database.createObjectStore('values'),
  });
  const beginWrite = async () =>
    (await opening).transaction('values', 'readwrite');

  return {
    getAllKeys: async () =>
      (await (await opening).getAllKeys('values')).map(String),
    async getMany(keys) {
      const { store } = (await opening).transaction('values');
      const values = await Promise.all(keys.map(key => store.get(key)));
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(entries) {
      const { store, done } = await beginWrite();
      const writes = Object.entries(entries).map(([key, value]) =>
        store.put(value, key),
      );
      await Promise.all([...writes, done]);
    },
    async removeMany(keys) {
      const { store, done } = await beginWrite();
      await Promise.all([...keys.map(key => store.delete(key)), done]);
    },
  };
}
