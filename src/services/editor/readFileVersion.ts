import { Buffer } from 'buffer';
import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import { AppError } from '../../utils/errors';
import { getFileStat } from '../files/getFileStat';

const MAX_FILE_MEGABYTES = 10;
/** A file up to this size is simply read again, which also catches a change within the same second. */
const MAX_REREAD_BYTES = 256 * 1024;

/** What a file on the server held at one moment. */
export interface FileVersion {
  data: Uint8Array;
  modifiedAt: number | null;
}

export function requireEditableSize(size: number): void {
  if (size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new AppError('fileTooLargeToEdit', `size is ${size} bytes`, {
      limit: MAX_FILE_MEGABYTES,
    });
  }
}

/** `null` if the file is missing. If `checkFirstBytes` throws, the rest is not downloaded. */
export async function readFileVersion(
  fileSystem: RemoteFileSystem,
  path: string,
  checkFirstBytes?: (bytes: Uint8Array) => void,
): Promise<FileVersion | null> {
  const stat = await getFileStat(fileSystem, path);
  if (!stat) {
    return null;
  }
  requireEditableSize(stat.size);
  const chunks: Uint8Array[] = [];
  let size = 0;
  await fileSystem.downloadFile(path, stat.size, async chunk => {
    if (size === 0) {
      checkFirstBytes?.(chunk);
    }
    size += chunk.length;
    // Files under /proc report a size of 0, and logs grow.
    requireEditableSize(size);
    chunks.push(chunk);
  });
  return { data: Buffer.concat(chunks), modifiedAt: stat.modifiedAt };
}

export async function mayHaveChanged(
  fileSystem: RemoteFileSystem,
  path: string,
  { data, modifiedAt }: FileVersion,
): Promise<boolean> {
  if (data.length <= MAX_REREAD_BYTES || modifiedAt === null) {
    return true;
  }
  const stat = await fileSystem.getStat(path);
  return stat?.modifiedAt !== modifiedAt || stat.size !== data.length;
}
