import type { DeviceFiles } from '../../platform/DeviceFiles';
import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import { AppError, getErrorMessage } from '../../utils/errors';
import { createFileError } from '../../utils/fileErrors';
import type { Sibling, SiblingFiles } from './createSiblingFiles';
import { isRefusal, requireFreePath } from './entryOperations';
import { getFileStat } from './getFileStat';

export interface TransferRequest {
  hostId: string;
  direction: 'upload' | 'download';
  remotePath: string;
  devicePath: string;
  /** 0 until a download has started. */
  size: number;
  /** The user agreed to replace the file at `remotePath`. */
  shouldReplace: boolean;
}

export interface JobContext {
  fileSystem: RemoteFileSystem;
  deviceFiles: DeviceFiles;
  siblings: SiblingFiles;
  /** Throws once the transfer is cancelled. */
  reportProgress(transferredBytes: number, size: number): void;
}

/** Where rename does not replace, as on Windows, the old file is moved aside first. */
async function commitOverExistingFile(
  fileSystem: RemoteFileSystem,
  sibling: Sibling,
  path: string,
): Promise<void> {
  try {
    await sibling.commit();
  } catch (error) {
    if (!isRefusal(error) || !(await getFileStat(fileSystem, path))) {
      throw error;
    }
    const backupPath = `${sibling.path}.old`;
    await fileSystem.renamePath(path, backupPath);
    await sibling.commit().catch(async commitError => {
      await fileSystem.renamePath(backupPath, path);
      throw commitError;
    });
    await fileSystem.deleteFile(backupPath);
  }
}

/** The file gets its real name only once it is complete. */
export async function runUpload(
  { hostId, remotePath, devicePath, size, shouldReplace }: TransferRequest,
  { fileSystem, deviceFiles, siblings, reportProgress }: JobContext,
): Promise<void> {
  async function readChunk(offset: number, length: number) {
    reportProgress(offset, size);
    const chunk = await deviceFiles
      .readBytes(devicePath, offset, length)
      .catch(() => null);
    if (chunk?.length !== length) {
      throw new AppError(
        'transferSourceUnreadable',
        `Could not read ${length} bytes at offset ${offset}`,
      );
    }
    return chunk;
  }

  const details = shouldReplace
    ? await fileSystem.getFileDetails(remotePath)
    : null;
  const targetPath = details?.realPath ?? remotePath;
  await siblings.runWithSibling(
    hostId,
    fileSystem,
    targetPath,
    async sibling => {
      await fileSystem.uploadFile(
        sibling.path,
        { size, readChunk },
        details ?? undefined,
      );
      if (!shouldReplace) {
        await requireFreePath(fileSystem, targetPath);
      }
      reportProgress(size, size);
      await (shouldReplace
        ? commitOverExistingFile(fileSystem, sibling, targetPath)
        : sibling.commit());
    },
  );
}

export async function runDownload(
  { remotePath, devicePath }: TransferRequest,
  { fileSystem, deviceFiles, reportProgress }: JobContext,
): Promise<void> {
  const stat = await getFileStat(fileSystem, remotePath);
  if (!stat) {
    throw createFileError('remotePathNotFound', remotePath);
  }
  let byteCount = 0;
  const appendChunk = async (chunk: Uint8Array) => {
    byteCount += chunk.length;
    reportProgress(byteCount, Math.max(stat.size, byteCount));
    await deviceFiles.appendBytes(devicePath, chunk).catch(error => {
      throw new AppError('storageWriteFailed', getErrorMessage(error));
    });
  };
  try {
    // Creates the file, which an empty download would not.
    await appendChunk(new Uint8Array());
    await fileSystem.downloadFile(remotePath, stat.size, appendChunk);
  } catch (error) {
    await deviceFiles.deletePath(devicePath);
    throw error;
  }
}
