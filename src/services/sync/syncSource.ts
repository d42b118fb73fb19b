import type { Unsubscribe } from '../../utils/emitter';
import type { Collection, StoredRecord } from '../storage/types';
import {
  decodeVersionedJson,
  encodeVersionedJson,
  type DecodeResult,
} from '../storage/versionedJson';
import type { CloudCollection, DocumentPath, Revision } from './syncDocument';

/** Ends a document ID's prefix. Record IDs never contain it. */
const PREFIX_SEPARATOR = '.';

/** A local collection, seen as revisions by document path. `editedAt` is on the device's clock. */
export interface SyncSource {
  ownsPath(path: DocumentPath): boolean;
  listRevisions(): [DocumentPath, Revision][];
  getContent(path: DocumentPath): string | null;
  /** Validates and migrates content from another device. */
  normalizeContent(content: string): DecodeResult<string>;
  /** Takes normalized content. */
  applyRevisions(revisions: [DocumentPath, Revision][]): Promise<void>;
  subscribe(
    listener: (revisions: [DocumentPath, Revision][]) => void,
  ): Unsubscribe;
}

interface Options {
  /** For a second record type in one cloud collection. */
  idPrefix?: string;
  /** For records whose deletion has side effects. */
  deleteRecord?(id: string): Promise<void>;
}

export function createSyncSource<
  T extends StoredRecord & { updatedAt: number },
>(
  cloudCollection: CloudCollection,
  collection: Collection<T>,
  { idPrefix, deleteRecord = collection.deleteRecord }: Options = {},
): SyncSource {
  const { definition } = collection;
  const pathPrefix = `${cloudCollection}/${idPrefix ? idPrefix + PREFIX_SEPARATOR : ''}`;
  const getRecordId = (path: DocumentPath) => path.slice(pathPrefix.length);
  const encodeRecord = (record: T | undefined) =>
    record ? encodeVersionedJson(definition, record) : null;

  function toRevision(
    id: string,
    record: T | undefined,
  ): [DocumentPath, Revision] {
    return [
      pathPrefix + id,
      {
        editedAt: record?.updatedAt ?? Date.now(),
        content: encodeRecord(record),
      },
    ];
  }

  return {
    ownsPath: path =>
      path.startsWith(pathPrefix) &&
      !getRecordId(path).includes(PREFIX_SEPARATOR),
    listRevisions: () =>
      collection.listRecords().map(record => toRevision(record.id, record)),
    getContent: path => encodeRecord(collection.getRecord(getRecordId(path))),
    normalizeContent(content) {
      const result = decodeVersionedJson(definition, content);
      return result.success
        ? { success: true, data: encodeVersionedJson(definition, result.data) }
        : result;
    },
    async applyRevisions(revisions) {
      const records: T[] = [];
      const deletedIds: string[] = [];
      for (const [path, { content }] of revisions) {
        const result =
          content === null ? null : decodeVersionedJson(definition, content);
        if (result === null) {
          deletedIds.push(getRecordId(path));
        } else if (result.success) {
          records.push(result.data);
        }
      }
      await Promise.all([
        collection.saveRecords(records),
        ...deletedIds.map(id => deleteRecord(id)),
      ]);
    },
    subscribe: listener =>
      collection.subscribeToChanges(changes =>
        listener(changes.map(({ id, current }) => toRevision(id, current))),
      ),
  };
}
