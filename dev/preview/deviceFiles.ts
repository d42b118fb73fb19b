import { openDB, type DBSchema, type IDBPObjectStore } from 'idb';
import type { DeviceFiles } from '../../src/platform/DeviceFiles';

/** Files are stored in chunks, so that neither an append nor a read touches the whole file. */
export const CHUNK_BYTES = 1024 * 1024;

interface Schema extends DBSchema {
  chunks: { key: [path: string, endOffset: number]; value: Uint8Array };
}

type ChunkStore<Mode extends IDBTransactionMode = 'readonly' | 'readwrite'> =
  IDBPObjectStore<Schema, ['chunks'], 'chunks', Mode>;

const getFileRange = (path: string) =>
  IDBKeyRange.bound([path, 0], [path, Infinity]);

/** "0" is the character after "/". */
const getDirectoryRange = (path: string) =>
  IDBKeyRange.bound([`${path}/`], [`${path}0`]);

async function getSize(store: ChunkStore, path: string) {
  const lastChunk = await store.openKeyCursor(getFileRange(path), 'prev');
  return lastChunk ? lastChunk.key[1] : null;
}

async function readRange(
  store: ChunkStore,
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array | null> {
  const size = await getSize(store, path);
  if (size === null) {
    return null;
  }
  const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
  let cursor = await store.openCursor(
    IDBKeyRange.bound([path, offset + 1], [path, Infinity]),
  );
  let filledLength = 0;
  while (cursor) {
    const chunkOffset = cursor.key[1] - cursor.value.length;
    const part = cursor.value.subarray(
      offset + filledLength - chunkOffset,
      offset + bytes.length - chunkOffset,
    );
    bytes.set(part, filledLength);
    filledLength += part.length;
    cursor = filledLength < bytes.length ? await cursor.continue() : null;
  }
  return bytes;
}

async function appendChunks(
  store: ChunkStore<'readwrite'>,
  path: string,
  data: Uint8Array,
): Promise<void> {
  const size = (await getSize(store, path)) ?? 0;
  // An empty chunk marks an empty file. In any other file it would replace the last chunk.
  const writes = size === 0 ? [store.put(new Uint8Array(), [path, 0])] : [];
  for (let offset = 0; offset < data.length; offset += CHUNK_BYTES) {
    const chunk = new Uint8Array(data.subarray(offset, offset + CHUNK_BYTES));
    writes.push(store.put(chunk, [path, size + offset + chunk.length]));
  }
  await Promise.all([...writes, store.transaction.done]);
}

export function createDeviceFiles(databaseName: string): DeviceFiles {
  const opening = openDB<Schema>(databaseName, 1, {
    upgrade: database => database.createObjectStore('chunks'),
  });
  const beginRead = async () => (await opening).transaction('chunks').store;
  const beginWrite = async () =>
    (await opening).transaction('chunks', 'readwrite').store;

  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    getFileSize: async path => getSize(await beginRead(), path),
    async listDirectory(path) {
      const keys = await (
        await beginRead()
      ).getAllKeys(getDirectoryRange(path));
      const names = keys.map(
        ([filePath]) => filePath.slice(path.length + 1).split('/')[0]!,
      );
      return [...new Set(names)];
    },
    async readText(path) {
      const bytes = await readRange(await beginRead(), path, 0, Infinity);
      return (
        bytes && new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes)
      );
    },
    async writeText(path, text) {
      const store = await beginWrite();
      await store.delete(getFileRange(path));
      await appendChunks(store, path, new TextEncoder().encode(text));
    },
    async readBytes(path, offset, length) {
      const bytes = await readRange(await beginRead(), path, offset, length);
      if (!bytes) {
        throw new Error(`ENOENT: no file at path "${path}"`);
      }
      return bytes;
    },
    appendBytes: async (path, data) =>
      appendChunks(await beginWrite(), path, data),
    async deletePath(path) {
      const store = await beginWrite();
      await Promise.all([
        store.delete(getFileRange(path)),
        store.delete(getDirectoryRange(path)),
        store.transaction.done,
      ]);
    },
  };
}
