import { shallow } from 'zustand/vanilla/shallow';
import type { DecodeResult } from '../storage/versionedJson';
import type { Cipher } from './cipher';
import type { CloudReplica } from './CloudReplica';
import type { LogEntry, RevisionLog } from './createRevisionLog';
import { KEY_DOCUMENT_PATH } from './keyDocument';
import { decodeRevision, encodeRevision } from './revisionCodec';
import {
  MAX_BLOB_LENGTH,
  type DocumentPath,
  type Revision,
  type SyncDocument,
} from './syncDocument';
import type { SyncSource } from './syncSource';

export interface SkippedCounts {
  /** Written by a newer version of the app. */
  newerVersion: number;
  oversized: number;
}

interface RemoteState {
  document: SyncDocument;
  revision: DecodeResult<Revision>;
}

/** Merges the revision log and the cloud under one key. The higher `editedAt` wins, and the cloud wins a tie. */
export class Reconciler {
  private remoteStates = new Map<DocumentPath, RemoteState>();
  private readonly oversizedEntries = new WeakSet<LogEntry>();

  constructor(
    private readonly log: RevisionLog,
    private readonly replica: CloudReplica,
    private readonly cipher: Cipher,
  ) {}

  async pullRevisions(): Promise<void> {
    await this.decodeDocuments();
    for (const source of this.log.sources) {
      const revisions: [DocumentPath, Revision][] = [];
      for (const [path, { revision }] of this.remoteStates) {
        if (
          revision.success &&
          source.ownsPath(path) &&
          this.shouldPull(source, path, revision.data)
        ) {
          revisions.push([path, revision.data]);
        }
      }
      await this.log.applyRemoteRevisions(
        source,
        this.replica.accountId,
        revisions,
      );
    }
  }

  /** Compares with the cloud as of the last `pullRevisions`. */
  listOutgoingEntries(): LogEntry[] {
    return this.log.entries
      .listRecords()
      .filter(entry => this.shouldPush(entry));
  }

  async pushEntries(entries: LogEntry[]): Promise<void> {
    const documents: [DocumentPath, SyncDocument][] = [];
    await Promise.all(
      entries.map(async entry => {
        const document = await encodeRevision(
          this.cipher,
          entry.id,
          entry,
          this.remoteStates.get(entry.id)?.document,
        );
        if (document.blob.length > MAX_BLOB_LENGTH) {
          this.oversizedEntries.add(entry);
        } else {
          documents.push([entry.id, document]);
        }
      }),
    );
    await this.replica.writeDocuments(documents);
  }

  countSkippedRecords(): SkippedCounts {
    return {
      newerVersion: [...this.remoteStates.values()].filter(
        ({ revision }) =>
          !revision.success && revision.reason === 'newerVersion',
      ).length,
      oversized: this.log.entries
        .listRecords()
        .filter(entry => this.oversizedEntries.has(entry)).length,
    };
  }

  private shouldPull(
    source: SyncSource,
    path: DocumentPath,
    revision: Revision,
  ): boolean {
    const entry = this.log.entries.getRecord(path);
    if (!entry) {
      return true;
    }
    if (entry.accountId !== this.replica.accountId) {
      // A newer edit made under another account stays, until the user adds it to this one.
      return entry.content === null || revision.editedAt >= entry.editedAt;
    }
    const isCloudPreferred =
      revision.editedAt === entry.editedAt
        ? entry.isPending || revision.content !== entry.content
        : revision.editedAt > entry.editedAt;
    // A local edit that is still being saved is not in the log yet. The next pass compares it.
    return isCloudPreferred && source.getContent(path) === entry.content;
  }

  private shouldPush(entry: LogEntry): boolean {
    if (
      entry.accountId !== this.replica.accountId ||
      this.oversizedEntries.has(entry)
    ) {
      return false;
    }
    const revision = this.remoteStates.get(entry.id)?.revision;
    if (!revision) {
      return true;
    }
    // An invalid document is corrupt or has the key from before a reset, so it is replaced.
    return revision.success
      ? entry.editedAt > revision.data.editedAt
      : revision.reason === 'invalid';
  }

  private async decodeDocuments(): Promise<void> {
    const states = new Map<DocumentPath, RemoteState>();
    await Promise.all(
      [...this.replica.documents].map(async ([path, document]) => {
        const cached = this.remoteStates.get(path);
        if (cached && shallow(cached.document, document)) {
          states.set(path, { ...cached, document });
          return;
        }
        const source = this.log.findSource(path);
        if (source && path !== KEY_DOCUMENT_PATH) {
          states.set(path, {
            document,
            revision: await this.decodeDocument(source, path, document),
          });
        }
      }),
    );
    this.remoteStates = states;
  }

  private async decodeDocument(
    source: SyncSource,
    path: DocumentPath,
    document: SyncDocument,
  ): Promise<DecodeResult<Revision>> {
    const revision = await decodeRevision(this.cipher, path, document);
    if (!revision.success || revision.data.content === null) {
      return revision;
    }
    const content = source.normalizeContent(revision.data.content);
    return content.success
      ? { success: true, data: { ...revision.data, content: content.data } }
      : content;
  }
}
