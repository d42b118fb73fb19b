import * as fs from '@dr.pogodin/react-native-fs';
import { dirname } from 'path-browserify';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { encodeUtf8 } from '../../utils/utf8';
import type { DeviceFiles } from '../DeviceFiles';

const DATA_DIRECTORY = `${fs.DocumentDirectoryPath}/data`;
/** Outside the data directory, so that no listing shows it. */
const STAGING_PATH = `${fs.DocumentDirectoryPath}/staging`;

const enqueueTextWrite = createTaskQueue();

async function getFileSize(path: string): Promise<number | null> {
  return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
}

function createParentDirectory(path: string): Promise<void> {
  return fs.mkdir(dirname(path), { NSURLIsExcludedFromBackupKey: true });
}

export const deviceFiles: DeviceFiles = {
  dataDirectory: DATA_DIRECTORY,
  cacheDirectory: fs.CachesDirectoryPath,
  getFileSize,

  async listDirectory(path) {
    return (await fs.exists(path)) ? fs.readdir(path) : [];
  },

  async readText(path) {
    if (!(await fs.exists(path))) {
      return null;
    }
    const bytes = toByteArray(await fs.readFile(path, 'base64'));
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
  },

  writeText: (path, text) =>
    enqueueTextWrite(async () => {
      const content = fromByteArray(encodeUtf8(text));
      await createParentDirectory(path);
      await fs.writeFile(STAGING_PATH, content, 'base64');
      // An atomic rename(2) on Android and, with our patch, on iOS.
      await fs.moveFile(STAGING_PATH, path);
    }),

  async readBytes(path, offset, length) {
    // At the end of a file Android rejects, and for a length of 0 iOS reads everything.
    const byteCount = Math.min(length, (await fs.stat(path)).size - offset);
    if (byteCount <= 0) {
      return new Uint8Array();
    }
    return toByteArray(await fs.read(path, byteCount, offset, 'base64'));
  },

  async appendBytes(path, data) {
    await createParentDirectory(path);
    await fs.appendFile(path, fromByteArray(data), 'base64');
  },

  async deletePath(path) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },
};
