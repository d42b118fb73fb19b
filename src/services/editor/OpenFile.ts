import { shallow } from 'zustand/vanilla/shallow';
import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import { createId } from '../../utils/createId';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { AppError, getErrorMessage, toAppError } from '../../utils/errors';
import { createFileError } from '../../utils/fileErrors';
import type { ConnectionService } from '../connections/createConnectionService';
import type { SiblingFiles } from '../files/createSiblingFiles';
import { runWithFileSystem } from '../files/runWithFileSystem';
import type { HostService } from '../hosts/createHostService';
import { hasExtendedAttributes } from './hasExtendedAttributes';
import type { EditHistory, TextEdit } from './pageProtocol';
import {
  mayHaveChanged,
  readFileVersion,
  requireEditableSize,
  type FileVersion,
} from './readFileVersion';
import { saveFile } from './saveFile';
import { hasUnsavedText, type EditorTab, type TabContent } from './tabSchema';
import { TabStorage, type TabStorageDependencies } from './TabStorage';
import {
  areBytesEqual,
  decodeText,
  encodeText,
  rejectBinaryContent,
  type Encoding,
} from './textCodec';
import { TextDocument } from './TextDocument';

export interface OpenFileDependencies extends TabStorageDependencies {
  hosts: HostService;
  connections: ConnectionService;
  siblings: SiblingFiles;
  onTabChange(): void;
}

/** One tab. Its loads and saves run in order and never reject: a failure becomes `tab.error`. */
export class OpenFile {
  readonly storage: TabStorage;
  content: TabContent | null = null;
  cursor = 0;
  /** Unlike the document's edits, it outlasts a save, so that a new page can undo past one. */
  history: EditHistory = { initialText: '', edits: [] };
  private readonly enqueueTask = createTaskQueue();

  constructor(
    public tab: EditorTab,
    private readonly dependencies: OpenFileDependencies,
  ) {
    this.storage = new TabStorage(tab.id, dependencies);
  }

  updateTab(changes: Partial<EditorTab>): void {
    const tab = { ...this.tab, ...changes };
    if (!shallow(tab, this.tab)) {
      this.tab = tab;
      this.dependencies.onTabChange();
    }
  }

  requireContent(): TabContent {
    if (!this.content) {
      throw new Error('The tab has no content');
    }
    return this.content;
  }

  applyEdit(edit: TextEdit): void {
    const { document } = this.requireContent();
    document.applyEdit(edit);
    this.history.edits.push(edit);
    this.commitChanges({ isDirty: document.isDirty });
  }

  async setPath(path: string): Promise<void> {
    this.commitChanges({ path });
    await this.loadDraft();
  }

  loadDraft(): Promise<void> {
    return this.runTask(() => this.restoreDraft());
  }

  /** Shows the device's draft at once, then takes the server's version unless that would lose text. */
  load(): Promise<void> {
    return this.runTask(async () => {
      await this.restoreDraft();
      if (!this.content) {
        await this.fetchContent(this.tab.encoding);
      } else {
        await this.refreshContent(this.content);
      }
    });
  }

  /** Discards the edits. */
  reload(encoding = this.tab.encoding): Promise<void> {
    this.updateTab({ conflict: null });
    return this.runTask(() => this.fetchContent(encoding));
  }

  /** With `conflict`, overwrites the version that it found. Ends in `tab.conflict` if the file has changed. */
  save(conflict?: EditorTab['conflict']): Promise<void> {
    this.updateTab({ isSaving: true, conflict: null });
    return this.runTask(async () => {
      this.updateTab({ isSaving: true, error: null });
      try {
        await this.writeContent(
          conflict ? conflict.remote : this.requireContent().version,
        );
      } finally {
        this.updateTab({ isSaving: false });
      }
    });
  }

  /** Puts back what the file held before an interrupted save. The edits stay. */
  restoreRecoveryCopy(): Promise<void> {
    return this.runTask(async () => {
      this.updateTab({ error: null });
      const data = await this.storage.readRecoveryCopy();
      await this.runOnServer(fileSystem =>
        fileSystem.writeFile(this.tab.path, data),
      );
      this.discardRecoveryCopy();
    });
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    return this.enqueueTask(task).catch(error =>
      this.updateTab({ error: toAppError(error) }),
    );
  }

  private runOnServer<Result>(
    operation: (fileSystem: RemoteFileSystem) => Promise<Result>,
  ) {
    return runWithFileSystem(
      this.dependencies.connections,
      this.tab.hostId,
      operation,
    );
  }

  private writeDraft(): Promise<void> {
    return this.storage.writeDraft(() => {
      const { id, hostId, path, openedAt, isDirty, hasRecoveryCopy } = this.tab;
      return [
        { id, hostId, path, openedAt, isDirty, hasRecoveryCopy },
        this.requireContent(),
      ];
    });
  }

  /** Updates the tab and stores it in the background. */
  private commitChanges(changes: Partial<EditorTab>): void {
    this.updateTab(changes);
    if (this.content) {
      this.writeDraft().then(
        () => this.updateTab({ isDraftFailing: false }),
        () => this.updateTab({ isDraftFailing: true }),
      );
    }
  }

  private setContent(
    content: TabContent,
    documentId: string | null = createId(),
  ): void {
    this.content = content;
    if (documentId !== this.tab.documentId) {
      const { savedText, edits } = content.document;
      this.history = { initialText: savedText, edits: [...edits] };
    }
    this.commitChanges({
      documentId,
      encoding: content.encoding,
      isDirty: content.document.isDirty,
      conflict: null,
    });
  }

  private async restoreDraft(): Promise<void> {
    const draft = this.content ? null : await this.storage.readDraft();
    if (draft) {
      this.setContent(draft);
    }
  }

  private async refreshContent({
    version,
    encoding,
  }: TabContent): Promise<void> {
    const mayBeStale =
      !hasUnsavedText(this.tab) &&
      (await this.runOnServer(fileSystem =>
        mayHaveChanged(fileSystem, this.tab.path, version),
      ));
    if (mayBeStale && !hasUnsavedText(this.tab)) {
      await this.fetchContent(encoding);
    }
  }

  private async fetchContent(encoding: Encoding): Promise<void> {
    this.updateTab({ error: null });
    const { content } = this;
    const editCount = content?.document.edits.length;
    const version = await this.runOnServer(fileSystem =>
      readFileVersion(fileSystem, this.tab.path, bytes =>
        rejectBinaryContent(bytes, encoding),
      ),
    );
    if (!version) {
      throw createFileError('remotePathNotFound', this.tab.path);
    }
    if (content?.document.edits.length !== editCount) {
      // The user typed during the download, and did not agree to lose that.
      return;
    }
    if (
      content?.encoding === encoding &&
      !this.tab.isDirty &&
      areBytesEqual(content.version.data, version.data)
    ) {
      this.setContent({ ...content, version }, this.tab.documentId);
    } else {
      this.setContent({
        version,
        encoding,
        document: new TextDocument(decodeText(version.data, encoding)),
      });
    }
  }

  private async writeContent(expected: FileVersion | null): Promise<void> {
    const { document, encoding } = this.requireContent();
    const sent = {
      text: document.getFileText(),
      length: document.length,
      editCount: document.edits.length,
    };
    const data = encodeText(sent.text, encoding);
    requireEditableSize(data.length);
    const { hostId, path, hasRecoveryCopy } = this.tab;
    const result = await this.runOnServer(fileSystem =>
      saveFile({
        hostId,
        path,
        data,
        expected,
        fileSystem,
        siblings: this.dependencies.siblings,
        hasExtendedAttributes: realPath =>
          hasExtendedAttributes(this.dependencies, hostId, realPath),
        recoveryCopy: {
          exists: hasRecoveryCopy,
          keep: previousData => this.keepRecoveryCopy(previousData),
          discard: () => this.discardRecoveryCopy(),
        },
      }),
    );
    if (result.status === 'conflict') {
      this.updateTab({ conflict: { remote: result.remote } });
      return;
    }

    const savedDocument = new TextDocument(sent.text);
    // An edit that joins a lone CR and an LF leaves the file with one line break where the page has two.
    const matchesPage = savedDocument.length === sent.length;
    const laterEdits = document.edits.slice(sent.editCount);
    if (matchesPage) {
      laterEdits.forEach(edit => savedDocument.applyEdit(edit));
    } else if (laterEdits.length > 0) {
      savedDocument.copyTextFrom(document);
    }
    this.updateTab({ hasRecoveryCopy: false });
    this.setContent(
      {
        version: { data, modifiedAt: result.modifiedAt },
        encoding,
        document: savedDocument,
      },
      matchesPage ? this.tab.documentId : createId(),
    );
  }

  private async keepRecoveryCopy(data: Uint8Array): Promise<void> {
    try {
      await this.storage.writeRecoveryCopy(data);
      this.updateTab({ hasRecoveryCopy: true });
      await this.writeDraft();
    } catch (error) {
      this.updateTab({ hasRecoveryCopy: false });
      throw new AppError('storageWriteFailed', getErrorMessage(error));
    }
  }

  private discardRecoveryCopy(): void {
    // Writing the old content back gave the file a new modified time, which is no conflict.
    this.requireContent().version.modifiedAt = null;
    this.commitChanges({ hasRecoveryCopy: false });
  }
}
