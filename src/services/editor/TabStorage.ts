import { z } from 'zod';
import type { DeviceFiles } from '../../platform/DeviceFiles';
import { createId } from '../../utils/createId';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { AppError, getErrorMessage } from '../../utils/errors';
import { decodeUtf8, encodeUtf8 } from '../../utils/utf8';
import type { StorageService } from '../storage/createStorageService';
import type { Collection } from '../storage/types';
import {
  decodeVersionedJson,
  encodeVersionedJson,
} from '../storage/versionedJson';
import type { TabContent, TabFields, TabRecord } from './tabSchema';
import { decodeText } from './textCodec';
import { TextDocument } from './TextDocument';

const EDIT_FORMAT = {
  schema: z.object({ changes: z.unknown(), time: z.number() }),
};

export interface TabStorageDependencies {
  deviceFiles: DeviceFiles;
  storage: StorageService;
  collection: Collection<TabRecord>;
}

/**
 * One tab's record and files on the device. A draft is the server's bytes, written once, and a
 * journal to which each edit appends one line.
 */
export class TabStorage {
  private readonly directory: string;
  private readonly enqueueTask = createTaskQueue();
  private journal: {
    draftId: string;
    document: TextDocument;
    editCount: number;
  } | null = null;
  private queuedWrite: Promise<void> | null = null;
  private isDeleted = false;

  constructor(
    private readonly tabId: string,
    private readonly dependencies: TabStorageDependencies,
  ) {
    this.directory = `${dependencies.deviceFiles.dataDirectory}/editor/${tabId}`;
  }

  get recoveryCopyPath(): string {
    return `${this.directory}/recovery`;
  }

  /** `null` if the tab has never been stored. */
  async readDraft(): Promise<TabContent | null> {
    const draft = this.dependencies.collection.getRecord(this.tabId)?.draft;
    try {
      return draft ? await this.replayDraft(draft) : null;
    } catch (error) {
      this.dependencies.storage.reportUnreadableRecords([
        { storageKey: this.directory, reason: 'invalid' },
      ]);
      throw new AppError('draftUnreadable', getErrorMessage(error));
    }
  }

  /** Calls that arrive during a write share the next one, which takes the state at its start. */
  writeDraft(getState: () => [TabFields, TabContent]): Promise<void> {
    this.queuedWrite ??= this.enqueueTask(async () => {
      this.queuedWrite = null;
      if (!this.isDeleted) {
        await this.writeState(...getState());
      }
    });
    return this.queuedWrite;
  }

  readRecoveryCopy(): Promise<Uint8Array> {
    return this.readFile(this.recoveryCopyPath);
  }

  writeRecoveryCopy(data: Uint8Array): Promise<void> {
    const { deviceFiles } = this.dependencies;
    return this.enqueueTask(async () => {
      if (this.isDeleted) {
        throw new Error('The tab is closed');
      }
      await deviceFiles.deletePath(this.recoveryCopyPath);
      await deviceFiles.appendBytes(this.recoveryCopyPath, data);
    });
  }

  deleteAll(): Promise<void> {
    this.isDeleted = true;
    return this.enqueueTask(async () => {
      await this.dependencies.collection.deleteRecord(this.tabId);
      await this.dependencies.deviceFiles.deletePath(this.directory);
    });
  }

  private async readFile(path: string): Promise<Uint8Array> {
    const { deviceFiles } = this.dependencies;
    const size = await deviceFiles.getFileSize(path);
    if (size === null) {
      throw new Error('A stored file of the tab is missing');
    }
    return size === 0 ? new Uint8Array() : deviceFiles.readBytes(path, 0, size);
  }

  private async replayDraft({
    id,
    size,
    encoding,
    modifiedAt,
  }: TabRecord['draft']): Promise<TabContent> {
    const data = await this.readFile(`${this.directory}/${id}/base`);
    if (data.length !== size) {
      throw new Error(`The draft has ${data.length} of ${size} bytes`);
    }
    const document = new TextDocument(decodeText(data, encoding));
    const lines = decodeUtf8(
      await this.readFile(`${this.directory}/${id}/journal`),
    ).split('\n');
    // A killed app can leave part of a line. Nothing may be appended to that.
    const isAppendable = lines.pop() === '';
    for (const line of lines) {
      const result = decodeVersionedJson(EDIT_FORMAT, line);
      if (!result.success) {
        throw new Error(`A journal line is unreadable: ${result.reason}`);
      }
      document.applyEdit(result.data);
    }
    this.journal = isAppendable
      ? { draftId: id, document, editCount: lines.length }
      : null;
    return { version: { data, modifiedAt }, encoding, document };
  }

  /** The record switches to a new draft only once that is complete, so a crash leaves the old one. */
  private async writeState(
    fields: TabFields,
    { version, encoding, document }: TabContent,
  ): Promise<void> {
    const { deviceFiles, collection } = this.dependencies;
    const storedRecord = collection.getRecord(this.tabId);
    const journal = this.journal?.document === document ? this.journal : null;
    const draftId = journal?.draftId ?? createId();
    const editCount = document.edits.length;
    const lines = document.edits
      .slice(journal?.editCount)
      .map(edit => `${encodeVersionedJson(EDIT_FORMAT, edit)}\n`);
    const draft = {
      id: draftId,
      size: version.data.length,
      encoding,
      modifiedAt: version.modifiedAt,
    };
    const record = { ...fields, draft };

    this.journal = null;
    try {
      if (!journal) {
        await deviceFiles.appendBytes(
          `${this.directory}/${draftId}/base`,
          version.data,
        );
      }
      await deviceFiles.appendBytes(
        `${this.directory}/${draftId}/journal`,
        encodeUtf8(lines.join('')),
      );
      if (JSON.stringify(record) !== JSON.stringify(storedRecord)) {
        await collection.saveRecord(record);
      }
      this.journal = { draftId, document, editCount };
    } finally {
      const unusedDraftId = this.journal ? storedRecord?.draft.id : draftId;
      if (!journal && unusedDraftId) {
        await deviceFiles.deletePath(`${this.directory}/${unusedDraftId}`);
      }
    }
  }
}
