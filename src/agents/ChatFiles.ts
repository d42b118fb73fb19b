import type { DeviceFiles } from '../platform/DeviceFiles';
import type { StorageService } from '../services/storage/createStorageService';
import type { VersionedFormat } from '../services/storage/types';
import {
  decodeVersionedJson,
  encodeVersionedJson,
} from '../services/storage/versionedJson';
import { createTaskQueue } from '../utils/createTaskQueue';
import { AppError, getErrorMessage } from '../utils/errors';

/** Appended to the name of an unreadable file, so that the file is never overwritten. */
const REPLACEMENT_SUFFIX = '+';

/** One chat's directory on the device. Names are relative to it. */
export class ChatFiles {
  private readonly directory: string;
  private readonly enqueueTask = createTaskQueue();
  private isDeleted = false;

  constructor(
    private readonly deviceFiles: DeviceFiles,
    private readonly storage: Pick<StorageService, 'reportUnreadableRecords'>,
    chatId: string,
  ) {
    this.directory = `${deviceFiles.dataDirectory}/chats/${chatId}`;
  }

  /** `undefined` if the file is missing. `null` if it is unreadable, which is reported. */
  async readJson<T>(
    name: string,
    format: VersionedFormat<T>,
  ): Promise<T | null | undefined> {
    const storageKey = this.getPath(name);
    const json = await this.deviceFiles.readText(storageKey);
    if (json === null) {
      return undefined;
    }
    const result = decodeVersionedJson(format, json);
    if (!result.success) {
      this.storage.reportUnreadableRecords([
        { storageKey, reason: result.reason },
      ]);
      return null;
    }
    return result.data;
  }

  /** Reads a file that will be written again, and gives the name under which to write it. */
  async openJson<T>(
    name: string,
    format: VersionedFormat<T>,
  ): Promise<{ name: string; data: T | undefined }> {
    const data = await this.readJson(name, format);
    return data === null
      ? this.openJson(name + REPLACEMENT_SUFFIX, format)
      : { name, data };
  }

  writeJson<T>(
    name: string,
    format: VersionedFormat<T>,
    data: T,
  ): Promise<void> {
    const json = encodeVersionedJson(format, data);
    return this.enqueueWrite(() =>
      this.deviceFiles.writeText(this.getPath(name), json),
    );
  }

  async readBytes(name: string): Promise<Uint8Array | null> {
    const size = await this.deviceFiles.getFileSize(this.getPath(name));
    return size === null
      ? null
      : this.deviceFiles.readBytes(this.getPath(name), 0, size);
  }

  writeBytes(name: string, bytes: Uint8Array): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.deviceFiles.deletePath(this.getPath(name));
      await this.deviceFiles.appendBytes(this.getPath(name), bytes);
    });
  }

  deleteFile(name: string): Promise<void> {
    return this.enqueueWrite(() =>
      this.deviceFiles.deletePath(this.getPath(name)),
    );
  }

  /** Later writes do nothing. */
  deleteDirectory(): Promise<void> {
    this.isDeleted = true;
    return this.enqueueTask(() => this.deviceFiles.deletePath(this.directory));
  }

  private getPath(name: string): string {
    return `${this.directory}/${name}`;
  }

  private async enqueueWrite(write: () => Promise<void>): Promise<void> {
    try {
      await this.enqueueTask(async () =>
        this.isDeleted ? undefined : write(),
      );
    } catch (error) {
      throw new AppError(
        'storageWriteFailed',
        `Cannot write a chat file: ${getErrorMessage(error)}`,
      );
    }
  }
}
