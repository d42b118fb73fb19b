export type FileType = 'file' | 'directory' | 'symlink' | 'other';

export interface FileStat {
  type: FileType;
  size: number;
  /** Epoch milliseconds, or `null` if the server does not report it. */
  modifiedAt: number | null;
}

export interface DirectoryEntry extends FileStat {
  name: string;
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
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  readFile(path: string, maxBytes: number): Promise<Uint8Array>;
  writeFile(path: string, data: Uint8Array): Promise<void>;
  close(): Promise<void>;
}
