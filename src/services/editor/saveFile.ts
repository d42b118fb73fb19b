import {
  createByteSource,
  type FileDetails,
  type RemoteFileSystem,
} from '../../platform/remote/fileSystem';
import { hasErrorCode } from '../../utils/errors';
import type { Sibling, SiblingFiles } from '../files/createSiblingFiles';
import { isRefusal } from '../files/entryOperations';
import { readFileVersion, type FileVersion } from './readFileVersion';
import { areBytesEqual } from './textCodec';

const OWNER_WRITE_BIT = 0o200;

/** The device's copy of a file that is being written in place. */
export interface RecoveryCopy {
  /** An earlier write was interrupted, and the copy from before it is still kept. */
  exists: boolean;
  keep(data: Uint8Array): Promise<void>;
  discard(): void;
}

export interface SaveRequest {
  hostId: string;
  path: string;
  data: Uint8Array;
  /** The version that `data` may replace. `null` stands for a missing file. */
  expected: FileVersion | null;
  fileSystem: RemoteFileSystem;
  siblings: SiblingFiles;
  recoveryCopy: RecoveryCopy;
  hasExtendedAttributes(realPath: string): Promise<boolean>;
}

export type SaveResult =
  | { status: 'saved'; modifiedAt: number | null }
  | { status: 'conflict'; remote: FileVersion | null };

/** Compares content too, because modified times miss a change within the same second. */
function isExpectedVersion(
  remote: FileVersion | null,
  expected: FileVersion | null,
): boolean {
  if (!remote || !expected) {
    return remote === expected;
  }
  const isNewer = (remote.modifiedAt ?? 0) > (expected.modifiedAt ?? Infinity);
  return !isNewer && areBytesEqual(remote.data, expected.data);
}

function isOwnPartialWrite(
  remote: FileVersion | null,
  { data, recoveryCopy }: SaveRequest,
): boolean {
  return (
    recoveryCopy.exists &&
    !!remote &&
    areBytesEqual(remote.data, data.subarray(0, remote.data.length))
  );
}

/** `null` if the save may replace `remote`. */
function findResultWithoutWrite(
  request: SaveRequest,
  remote: FileVersion | null,
): SaveResult | null {
  // An earlier save can have arrived although its reply was lost.
  if (remote && areBytesEqual(remote.data, request.data)) {
    return { status: 'saved', modifiedAt: remote.modifiedAt };
  }
  return isExpectedVersion(remote, request.expected) ||
    isOwnPartialWrite(remote, request)
    ? null
    : { status: 'conflict', remote };
}

/** A rename would detach other hard links, and would get past a missing write permission. */
function isReplaceable(details: FileDetails): boolean {
  return details.hardLinkCount === 1 && (details.mode & OWNER_WRITE_BIT) !== 0;
}

/** Uploads while the server's version is still being read, and renames only after checking it. */
async function replaceWithSibling(
  request: SaveRequest,
  pendingRemote: Promise<FileVersion | null>,
  details: FileDetails,
  sibling: Sibling,
): Promise<SaveResult | null> {
  const { path, data, fileSystem } = request;
  const [{ hasAttributes, modifiedAt }, hasExtendedAttributes] =
    await Promise.all([
      fileSystem.uploadFile(sibling.path, createByteSource(data), details),
      request.hasExtendedAttributes(details.realPath),
    ]);
  const remote = await pendingRemote;
  if (!remote || findResultWithoutWrite(request, remote)) {
    return null;
  }
  // On a slow link, the file can change during the upload.
  const stat = await fileSystem.getStat(path);
  if (
    stat?.modifiedAt !== remote.modifiedAt ||
    stat.size !== remote.data.length
  ) {
    return {
      status: 'conflict',
      remote: await readFileVersion(fileSystem, path),
    };
  }
  if (!hasAttributes || hasExtendedAttributes) {
    return null;
  }
  await sibling.commit();
  return { status: 'saved', modifiedAt };
}

/** `null` if the file was left as it is: the server refuses, or a rename would lose something. */
async function saveThroughSibling(
  request: SaveRequest,
  pendingRemote: Promise<FileVersion | null>,
): Promise<SaveResult | null> {
  const { hostId, path, fileSystem, siblings } = request;
  const details = await fileSystem.getFileDetails(path);
  if (!details || !isReplaceable(details)) {
    return null;
  }
  try {
    return await siblings.runWithSibling(
      hostId,
      fileSystem,
      details.realPath,
      sibling => replaceWithSibling(request, pendingRemote, details, sibling),
    );
  } catch (error) {
    // /proc answers a new file with ENOENT.
    if (isRefusal(error) || hasErrorCode(error, 'remotePathNotFound')) {
      return null;
    }
    throw error;
  }
}

async function undoFailedWrite(
  { path, fileSystem, recoveryCopy }: SaveRequest,
  previousData: Uint8Array,
): Promise<void> {
  const current = await readFileVersion(fileSystem, path);
  if (!current || !areBytesEqual(current.data, previousData)) {
    await fileSystem.writeFile(path, previousData);
  }
  recoveryCopy.discard();
}

async function saveInPlace(
  request: SaveRequest,
  remote: FileVersion | null,
): Promise<SaveResult> {
  const { path, data, fileSystem, recoveryCopy } = request;
  const previousData = recoveryCopy.exists ? undefined : remote?.data;
  if (previousData) {
    await recoveryCopy.keep(previousData);
  }
  try {
    const { modifiedAt } = await fileSystem.uploadFile(
      path,
      createByteSource(data),
    );
    return { status: 'saved', modifiedAt };
  } catch (error) {
    if (previousData) {
      // If this fails too, the copy stays and the editor offers it.
      await undoFailedWrite(request, previousData).catch(() => {});
    }
    throw error;
  }
}

/** Writes `data` unless the file has changed. It keeps the file's mode, owner and links. */
export async function saveFile(request: SaveRequest): Promise<SaveResult> {
  const pendingRemote = readFileVersion(request.fileSystem, request.path);
  const [remote, result] = await Promise.all([
    pendingRemote,
    saveThroughSibling(request, pendingRemote),
  ]);
  return (
    result ??
    findResultWithoutWrite(request, remote) ??
    saveInPlace(request, remote)
  );
}
