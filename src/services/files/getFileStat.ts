import type {
  FileStat,
  RemoteFileSystem,
} from '../../platform/remote/fileSystem';
import { AppError } from '../../utils/errors';
import { getBaseName } from '../../utils/remotePath';

export function createNotFoundError(path: string): AppError {
  return new AppError('remotePathNotFound', 'path does not exist', {
    name: getBaseName(path),
  });
}

/** `null` if `path` is missing. Rejects unless it is a regular file: opening a pipe would block the session. */
export async function getFileStat(
  fileSystem: RemoteFileSystem,
  path: string,
): Promise<FileStat | null> {
  const stat = await fileSystem.getStat(path);
  if (stat && stat.type !== 'file') {
    throw new AppError('remoteNotRegularFile', `path has type "${stat.type}"`, {
      name: getBaseName(path),
    });
  }
  return stat;
}
