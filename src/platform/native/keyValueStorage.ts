import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import type { KeyValueStorage } from '../KeyValueStorage';

/** AsyncStorage binds one SQL variable per key, and Android 11's SQLite allows 999. */
const MAX_BATCH_SIZE = 900;

const asyncStorage = createAsyncStorage('paguro');

function mapBatches<Item, Result>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(splitIntoBatches(items, MAX_BATCH_SIZE).map(processBatch));
}

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => asyncStorage.getAllKeys(),
  async getMany(keys) {
    const results = await mapBatches(keys, batch =>
      asyncStorage.getMany(batch),
    );
    return Object.assign({}, ...results);
  },
  async setMany(entries) {
    await mapBatches(Object.entries(entries), batch =>
      asyncStorage.setMany(Object.fromEntries(batch)),
    );
  },
  async removeMany(keys) {
    await mapBatches(keys, batch => asyncStorage.removeMany(batch));
  },
};
