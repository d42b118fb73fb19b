import type {
  FileStat,
  RemoteFileSystem,
} from '../../platform/remote/fileSystem';
import { createFileError } from '../../utils/fileErrors';

/** `null` if `path` is missing. Rejects unless it is a regular file: opening a pipe would block the session. */
export async function getFileStat(
  fileSystem: RemoteFileSystem,
  path: string,
): Promise<FileStat | null> {
  const stat = await fileSystem.getStat(path);
  if (stat && stat.type !== 'file') {
    throw createFileError('remoteNotRegularFile', path);
  }
  return stat;
}
