import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import { AppError, hasErrorCode } from '../../utils/errors';
import { createFileError, ignoreRefusal } from '../../utils/fileErrors';
import { isEntryName, joinPath } from '../../utils/remotePath';

/** Deletions in flight at once, so that a directory does not cost a round trip per file. */
const DELETE_BATCH_SIZE = 64;

/** The path in `directory` for a name that a user typed. */
export function parseEntryName(directory: string, text: string): string {
  const name = text.trim();
  if (name === '') {
    throw new AppError('fileNameRequired', 'name is empty');
  }
  if (!isEntryName(name) || /[\r\n]/.test(name)) {
    throw new AppError('fileNameInvalid', 'name is not a single path segment');
  }
  return joinPath(directory, name);
}

export async function requireFreePath(
  fileSystem: RemoteFileSystem,
  path: string,
): Promise<void> {
  if ((await fileSystem.getEntryType(path)) !== null) {
    throw createFileError('remoteNameTaken', path);
  }
}

/** Whether the server declined a request, as opposed to failing in the middle of it. */
export function isRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'remotePermissionDenied',
    'remoteOperationRefused',
    'sftpRequestUnsupported',
  );
}

async function deleteDirectory(
  fileSystem: RemoteFileSystem,
  path: string,
): Promise<void> {
  // Some FTP servers list a link as its target. Only a link can be deleted as a file.
  const wasLink = await fileSystem
    .deleteFile(path)
    .then(() => true, ignoreRefusal);
  if (wasLink) {
    return;
  }
  const entries = await fileSystem.listEntryTypes(path);
  const files = entries.filter(entry => entry.type !== 'directory');
  while (files.length > 0) {
    await Promise.all(
      files
        .splice(0, DELETE_BATCH_SIZE)
        .map(file => fileSystem.deleteFile(joinPath(path, file.name))),
    );
  }
  for (const { name } of entries.filter(entry => entry.type === 'directory')) {
    await deleteDirectory(fileSystem, joinPath(path, name));
  }
  await fileSystem.deleteEmptyDirectory(path);
}

/** Deletes a file, a link, or a directory with its contents. It never follows a link. */
export async function deleteRecursively(
  fileSystem: RemoteFileSystem,
  path: string,
): Promise<void> {
  return (await fileSystem.getEntryType(path)) === 'directory'
    ? deleteDirectory(fileSystem, path)
    : fileSystem.deleteFile(path);
}
