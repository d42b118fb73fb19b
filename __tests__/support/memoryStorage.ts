import type { DeviceFiles } from '../../src/platform/DeviceFiles';
import type { KeyValueStorage } from '../../src/platform/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export function createMemoryDeviceFiles(): DeviceFiles {
  const chunksByPath = new Map<string, Buffer[]>();

  /** Joins on read, so that a series of appends takes linear time. */
  function readContent(path: string): Buffer | undefined {
    const chunks = chunksByPath.get(path);
    if (chunks && chunks.length > 1) {
      chunksByPath.set(path, [Buffer.concat(chunks)]);
    }
    return chunksByPath.get(path)?.[0];
  }

  const listPathsUnder = (directory: string) =>
    [...chunksByPath.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    getFileSize: async path => readContent(path)?.length ?? null,
    async listDirectory(directory) {
      const names = listPathsUnder(directory).map(
        path => path.slice(directory.length + 1).split('/')[0]!,
      );
      return [...new Set(names)];
    },
    readText: async path => readContent(path)?.toString() ?? null,
    async writeText(path, text) {
      chunksByPath.set(path, [Buffer.from(text)]);
    },
    async readBytes(path, offset, length) {
      const content = readContent(path);
      if (!content) {
        throw new Error(`ENOENT: no file at path "${path}"`);
      }
      return new Uint8Array(content.subarray(offset, offset + length));
    },
    async appendBytes(path, data) {
      const chunks = chunksByPath.get(path) ?? [];
      chunks.push(Buffer.from(data));
      chunksByPath.set(path, chunks);
    },
    async deletePath(path) {
      for (const filePath of [path, ...listPathsUnder(path)]) {
        chunksByPath.delete(filePath);
      }
    },
  };
}
