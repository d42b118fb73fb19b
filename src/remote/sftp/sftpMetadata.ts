import type { Buffer } from 'buffer';
import type { FileEntryWithStats, SFTPWrapper, Stats } from 'ssh2';
import type {
  DirectoryEntry,
  FileAttributes,
  FileDetails,
  FileStat,
  FileType,
} from '../../platform/remote/fileSystem';
import { hasErrorCode } from '../../utils/errors';
import {
  getBaseName,
  getParentPath,
  isEntryName,
  joinPath,
} from '../../utils/remotePath';
import { ignoreRefusal } from '../../utils/fileErrors';
import { RequestWindow } from './RequestWindow';
import { getStatusCode, sendRequest, STATUS_END_OF_FILE } from './sendRequest';

function toFileType(stats: Stats): FileType {
  if (stats.isFile()) {
    return 'file';
  }
  if (stats.isDirectory()) {
    return 'directory';
  }
  return stats.isSymbolicLink() ? 'symlink' : 'other';
}

/** A server may omit any attribute, although ssh2's types declare them all. */
export function toFileStat(stats: Stats): FileStat {
  return {
    type: toFileType(stats),
    size: stats.size ?? 0,
    modifiedAt: stats.mtime === undefined ? null : stats.mtime * 1000,
  };
}

export function toFileAttributes({
  mode,
  uid,
  gid,
}: Stats): FileAttributes | null {
  return mode === undefined || uid === undefined
    ? null
    : { mode: mode & 0o7777, owner: String(uid), group: String(gid) };
}

export async function getStat(
  sftp: SFTPWrapper,
  path: string,
  method: 'stat' | 'lstat' = 'stat',
): Promise<FileStat | null> {
  try {
    return toFileStat(
      await sendRequest<Stats>(path, callback => sftp[method](path, callback)),
    );
  } catch (error) {
    if (hasErrorCode(error, 'remotePathNotFound')) {
      return null;
    }
    throw error;
  }
}

/** A reply holds about 100 names, so requests are pipelined. */
async function readDirectory(
  sftp: SFTPWrapper,
  path: string,
): Promise<FileEntryWithStats[]> {
  const handle = await sendRequest<Buffer>(path, callback =>
    sftp.opendir(path, callback),
  );
  const readBatch = () =>
    sendRequest<FileEntryWithStats[] | null>(path, callback =>
      sftp.readdir(handle, (error, batch) =>
        getStatusCode(error) === STATUS_END_OF_FILE
          ? callback(null, null)
          : callback(error, batch),
      ),
    );
  const reads = new RequestWindow<FileEntryWithStats[] | null>();
  // A directory that changes while it is read can repeat a name.
  const entriesByName = new Map<string, FileEntryWithStats>();
  try {
    for (let batchCount = 0; ; batchCount++) {
      // Most directories end after one batch, so the window is refilled only from the second on.
      while (reads.hasCapacity && batchCount !== 1) {
        reads.addRequest(readBatch());
      }
      const batch = await reads.takeResult();
      if (!batch) {
        return [...entriesByName.values()].filter(entry =>
          isEntryName(entry.filename),
        );
      }
      batch.forEach(entry => entriesByName.set(entry.filename, entry));
    }
  } finally {
    sftp.close(handle, () => {});
  }
}

export async function listDirectory(
  sftp: SFTPWrapper,
  path: string,
): Promise<DirectoryEntry[]> {
  const entries = (await readDirectory(sftp, path)).map(
    ({ filename, attrs }) => ({
      ...toFileStat(attrs),
      name: filename,
      isLink: attrs.isSymbolicLink(),
    }),
  );
  await Promise.all(
    entries
      .filter(entry => entry.isLink)
      .map(async link => {
        const linkPath = joinPath(path, link.name);
        Object.assign(link, await getStat(sftp, linkPath).catch(ignoreRefusal));
      }),
  );
  return entries;
}

export async function listEntryTypes(sftp: SFTPWrapper, path: string) {
  return (await readDirectory(sftp, path)).map(({ filename, attrs }) => ({
    name: filename,
    type: toFileType(attrs),
  }));
}

/** SFTP 3 reports the hard link count only in a listing's `ls -l` lines. */
async function findEntry(sftp: SFTPWrapper, path: string) {
  const name = getBaseName(path);
  const entries = await readDirectory(sftp, getParentPath(path));
  return entries.find(entry => entry.filename === name);
}

export async function getFileDetails(
  sftp: SFTPWrapper,
  path: string,
): Promise<FileDetails | null> {
  let realPath = path;
  let entry = await findEntry(sftp, path);
  if (entry?.attrs.isSymbolicLink()) {
    realPath = await sendRequest<string>(path, callback =>
      sftp.realpath(path, callback),
    );
    entry = await findEntry(sftp, realPath);
  }
  const attributes = entry?.attrs.isFile() && toFileAttributes(entry.attrs);
  if (!entry || !attributes) {
    return null;
  }
  const linkCountText = /^\S{10,}\s+(\d+)\s/.exec(entry.longname)?.[1];
  return {
    ...attributes,
    realPath,
    hardLinkCount: Number(linkCountText) || null,
  };
}
