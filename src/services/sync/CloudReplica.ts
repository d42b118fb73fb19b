import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  setDoc,
  writeBatch,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { Unsubscribe } from '../../utils/emitter';
import {
  CLOUD_COLLECTIONS,
  syncDocumentSchema,
  type CloudCollection,
  type DocumentPath,
  type SyncDocument,
} from './syncDocument';

/** The SDK sends at most this many writes per round trip. A batch counts as one. */
const WRITE_PIPELINE_DEPTH = 10;

interface Listener {
  onChange(): void;
  /** Firestore refused a subscription, which has ended. */
  onError(error: unknown): void;
}

function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

/** A live copy of one account's documents, as the server has confirmed them. */
export class CloudReplica {
  readonly documents = new Map<DocumentPath, SyncDocument>();
  private readonly currentCollections = new Set<CloudCollection>();
  private readonly subscriptions: Unsubscribe[];

  constructor(
    private readonly firestore: Firestore,
    readonly accountId: string,
    private readonly listener: Listener,
  ) {
    this.subscriptions = CLOUD_COLLECTIONS.map(name =>
      onSnapshot(
        collection(firestore, 'users', accountId, name),
        { includeMetadataChanges: true },
        snapshot => this.applySnapshot(name, snapshot),
        listener.onError,
      ),
    );
  }

  /** False before the first snapshots, and while the server is unreachable. */
  isCurrent(): boolean {
    return this.currentCollections.size === CLOUD_COLLECTIONS.length;
  }

  /** Resolves to `false` if the server holds a document that is at least as new. Offline, it stays pending. */
  async writeDocument(
    path: DocumentPath,
    document: SyncDocument,
  ): Promise<boolean> {
    try {
      await setDoc(this.getReference(path), document);
    } catch (error) {
      if (!isPermissionDenied(error)) {
        throw error;
      }
      // The rules refuse a stale write and a revoked account with the same code.
      const stored = syncDocumentSchema.safeParse(
        (await getDocFromServer(this.getReference(path))).data(),
      ).data;
      if (!stored || stored.updatedAt < document.updatedAt) {
        throw error;
      }
      this.storeIfNewer(path, stored);
      // The SDK sends a write again when its acknowledgement was lost.
      return stored.blob === document.blob;
    }
    this.storeIfNewer(path, document);
    return true;
  }

  /** Skips the stale documents. */
  async writeDocuments(
    documents: [DocumentPath, SyncDocument][],
  ): Promise<void> {
    const isCommitted =
      documents.length > WRITE_PIPELINE_DEPTH &&
      (await this.commitBatch(documents));
    if (!isCommitted) {
      await Promise.all(
        documents.map(([path, document]) => this.writeDocument(path, document)),
      );
    }
  }

  async deleteDocuments(paths: DocumentPath[]): Promise<void> {
    const batch = writeBatch(this.firestore);
    paths.forEach(path => batch.delete(this.getReference(path)));
    await batch.commit();
  }

  close(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** Resolves to `false`, with nothing written, if the rules refuse any document. */
  private async commitBatch(
    documents: [DocumentPath, SyncDocument][],
  ): Promise<boolean> {
    const batch = writeBatch(this.firestore);
    documents.forEach(([path, document]) =>
      batch.set(this.getReference(path), document),
    );
    try {
      await batch.commit();
    } catch (error) {
      if (isPermissionDenied(error)) {
        return false;
      }
      throw error;
    }
    documents.forEach(([path, document]) => this.storeIfNewer(path, document));
    return true;
  }

  private getReference(path: DocumentPath) {
    return doc(this.firestore, 'users', this.accountId, path);
  }

  private storeIfNewer(path: DocumentPath, document: SyncDocument): void {
    if (document.updatedAt > (this.documents.get(path)?.updatedAt ?? -1)) {
      this.documents.set(path, document);
    }
  }

  private applySnapshot(name: CloudCollection, snapshot: QuerySnapshot): void {
    for (const change of snapshot.docChanges({
      includeMetadataChanges: true,
    })) {
      const path = `${name}/${change.doc.id}`;
      const document = syncDocumentSchema.safeParse(change.doc.data()).data;
      if (change.type === 'removed' || !document) {
        this.documents.delete(path);
      } else if (!change.doc.metadata.hasPendingWrites) {
        this.documents.set(path, document);
      }
    }
    if (snapshot.metadata.fromCache) {
      this.currentCollections.delete(name);
    } else {
      this.currentCollections.add(name);
    }
    this.listener.onChange();
  }
}
