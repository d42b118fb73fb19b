import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Collection, StoredRecord } from '../services/storage/types';

/** All records of a collection. The array keeps its identity until one changes. */
export function useRecords<T extends StoredRecord>(
  collection: Collection<T>,
): readonly T[] {
  const records = useStore(collection.store, state => state.records);
  return useMemo(() => [...records.values()], [records]);
}
