/** Files in the app's private sandbox. Paths are absolute. Writes create parent directories. */
export interface DeviceFiles {
  /** Persistent and excluded from backups. */
  dataDirectory: string;
  /** The OS may empty it while the app is not running. */
  cacheDirectory: string;
  /** `null` if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Entry names. Empty if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** UTF-8. `null` if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** UTF-8. After a crash, a read returns either the old or the new content. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  appendBytes(path: string, data: Uint8Array): Promise<void>;
  /** Recursive. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
