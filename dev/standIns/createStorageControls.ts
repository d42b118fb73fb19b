import type { DeviceFiles } from '../../src/platform/DeviceFiles';
import type { Platform } from '../../src/platform/Platform';
import { isFunction, mapLeaves } from './mapLeaves';

type StoreName = 'storage' | 'secureStorage' | 'deviceFiles';
export type Stores = Pick<Platform, StoreName>;

const WRITE_METHODS: { [Name in StoreName]: (keyof Stores[Name])[] } = {
  storage: ['setMany', 'removeMany'],
  secureStorage: ['setItem', 'removeItem'],
  deviceFiles: ['writeText', 'appendBytes'],
};

async function listFilePaths(
  deviceFiles: DeviceFiles,
  path: string,
): Promise<string[]> {
  if ((await deviceFiles.getFileSize(path)) !== null) {
    return [path];
  }
  const names = await deviceFiles.listDirectory(path);
  const nestedPaths = await Promise.all(
    names.map(name => listFilePaths(deviceFiles, `${path}/${name}`)),
  );
  return nestedPaths.flat();
}

async function readEntries(
  keys: string[],
  readValue: (key: string) => Promise<string | null>,
): Promise<Record<string, string | null>> {
  return Object.fromEntries(
    await Promise.all(keys.map(async key => [key, await readValue(key)])),
  );
}

/** Wraps the three stores, with controls to read them whole and to make their writes fail. */
export function createStorageControls(stores: Stores) {
  const { storage, secureStorage, deviceFiles } = stores;
  const isFailing: Partial<Record<StoreName, boolean>> = {};

  function wrapStore<Name extends StoreName>(name: Name): Stores[Name] {
    return mapLeaves(stores[name], (member, key) => {
      const isWrite = WRITE_METHODS[name].some(method => method === key);
      if (!isWrite || !isFunction(member)) {
        return member;
      }
      return (...args: unknown[]) =>
        isFailing[name]
          ? Promise.reject(new Error(`ENOSPC: ${name}.${key} failed`))
          : member(...args);
    });
  }

  const platform: Stores = {
    storage: wrapStore('storage'),
    secureStorage: wrapStore('secureStorage'),
    deviceFiles: wrapStore('deviceFiles'),
  };

  const controls = {
    setWritesFailing(name: StoreName, areWritesFailing: boolean): void {
      isFailing[name] = areWritesFailing;
    },
    /** Every stored value by key or path. Files are decoded as UTF-8. */
    async dumpStorage() {
      const filePaths = [
        ...(await listFilePaths(deviceFiles, deviceFiles.dataDirectory)),
        ...(await listFilePaths(deviceFiles, deviceFiles.cacheDirectory)),
      ];
      return {
        storage: await storage.getMany(await storage.getAllKeys()),
        secureStorage: await readEntries(
          await secureStorage.getAllKeys(),
          secureStorage.getItem,
        ),
        deviceFiles: await readEntries(filePaths, deviceFiles.readText),
      };
    },
  };

  return { platform, controls };
}
