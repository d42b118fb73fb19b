export type FileType = 'file' | 'directory' | 'symlink' | 'other';

export interface FileStat {
  type: FileType;
  size: number;
  /** Epoch milliseconds, or `null` if the server does not report it. */
  modifiedAt: number | null;
}

/** A link has its target's `type`, or `symlink` if the target is missing or was not looked up. */
export interface DirectoryEntry extends FileStat {
  name: string;
  isLink: boolean;
}

export interface FileAttributes {
  /** The permission, setuid, setgid and sticky bits. */
  mode: number;
  /** A numeric ID or a name, as the server reports it. */
  owner: string;
  group: string;
}

export interface FileDetails extends FileAttributes {
  /** The file's path once links to it are followed. */
  realPath: string;
  hardLinkCount: number | null;
}

export interface ByteSource {
  size: number;
  /** Called in order. A rejection aborts the upload. */
  readChunk(offset: number, length: number): Promise<Uint8Array>;
}

export interface UploadResult {
  modifiedAt: number | null;
  /** `false` if the server did not apply the requested attributes. */
  hasAttributes: boolean;
}

export interface FtpOptions {
  hostname: string;
  port: number;
  username: string;
  password: string;
}

/** Implemented over SFTP and FTP. Paths are absolute. */
export interface RemoteFileSystem {
  getHomeDirectory(): Promise<string>;
  /** Unsorted, without `.` and `..`. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Follows no link. Includes dangling links, which some FTP servers omit from `listDirectory`. */
  listEntryTypes(path: string): Promise<{ name: string; type: FileType }[]>;
  /** Follows links. `null` if nothing is there. */
  getStat(path: string): Promise<FileStat | null>;
  /** Does not follow a link. `null` if nothing is there. */
  getEntryType(path: string): Promise<FileType | null>;
  /** Follows links. `null` if the file is missing or the server does not reveal its details. */
  getFileDetails(path: string): Promise<FileDetails | null>;
  /**
   * Reads a regular file to its end, in order. `expectedSize` comes from `getStat`. The transfer
   * waits for `onChunk`, and a rejection aborts it.
   */
  downloadFile(
    path: string,
    expectedSize: number,
    onChunk: (chunk: Uint8Array) => Promise<void>,
  ): Promise<void>;
  /** Creates or truncates `path`. With `attributes`, the content is never more exposed than they allow. */
  uploadFile(
    path: string,
    source: ByteSource,
    attributes?: FileAttributes,
  ): Promise<UploadResult>;
  /** `uploadFile` for bytes in memory. */
  writeFile(path: string, data: Uint8Array): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** Replaces a file at `newPath` on servers that can, and rejects on the others. */
  renamePath(path: string, newPath: string): Promise<void>;
  /** Deletes a link itself, not its target. */
  deleteFile(path: string): Promise<void>;
  deleteEmptyDirectory(path: string): Promise<void>;
  close(): Promise<void>;
}

export function createByteSource(data: Uint8Array): ByteSource {
  return {
    size: data.length,
    readChunk: async (offset, length) => data.subarray(offset, offset + length),
  };
}
