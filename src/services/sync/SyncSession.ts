import { FirebaseError } from 'firebase/app';
import type { Firestore } from 'firebase/firestore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { AppError } from '../../utils/errors';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import type { SecretService } from '../secrets/createSecretService';
import { ignoreUnreadableSecret } from '../secrets/ignoreUnreadableSecret';
import { createCipher, deriveKey, generateSalt } from './cipher';
import { CloudReplica } from './CloudReplica';
import type { LogEntry, RevisionLog } from './createRevisionLog';
import {
  createKeyDocument,
  KEY_DOCUMENT_PATH,
  parseKeyDocument,
  verifyCipher,
} from './keyDocument';
import { Reconciler, type SkippedCounts } from './Reconciler';

/** Batches the snapshots and acknowledgements of a large upload into few passes. */
const PASS_DELAY_MS = 50;
/** With no reply from the server for this long, sync is shown as paused. */
const STALL_TIMEOUT_MS = 10_000;
/** This many blobs of the maximum length fit in Firestore's 10 MiB request. */
const MAX_BATCH_SIZE = 32;

export type SessionPhase =
  | 'connecting'
  | 'needsNewPassphrase'
  | 'needsPassphrase'
  | 'passphraseChanged'
  | 'syncing'
  | 'synced'
  | 'paused';

interface Options {
  firestore: Firestore;
  accountId: string;
  log: RevisionLog;
  secrets: SecretService;
  onProgress(phase: SessionPhase, skippedCounts?: SkippedCounts): void;
  /** The session has closed. */
  onFailure(error: unknown): void;
}

/** Keeps one signed-in account in sync until it is closed. */
export class SyncSession {
  private readonly replica: CloudReplica;
  private readonly enqueueTask = createTaskQueue();
  private readonly uploadingPaths = new Set<string>();
  private readonly unsubscribeFromLog: () => void;
  private unlocked: { keyBlob: string; reconciler: Reconciler } | undefined;
  private passTimer: ReturnType<typeof setTimeout> | undefined;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly options: Options) {
    this.replica = new CloudReplica(options.firestore, options.accountId, {
      onChange: () => this.handleServerActivity(),
      onError: error => this.handleFailure(error),
    });
    this.unsubscribeFromLog = options.log.entries.store.subscribe(() =>
      this.schedulePass(),
    );
    this.enqueueTask(options.log.scanSources).catch(error =>
      this.handleFailure(error),
    );
    this.schedulePass();
  }

  /** Rejects a wrong passphrase without changing anything. */
  async unlockWithPassphrase(passphrase: string): Promise<void> {
    const { accountId, secrets } = this.options;
    const keyDocument = this.replica.documents.get(KEY_DOCUMENT_PATH);
    if (!keyDocument) {
      throw new AppError(
        'syncUnreachable',
        `${KEY_DOCUMENT_PATH} has not loaded`,
      );
    }
    const key = await deriveKey(passphrase, parseKeyDocument(keyDocument).salt);
    if (
      !(await verifyCipher(await createCipher(key, accountId), keyDocument))
    ) {
      throw new AppError(
        'syncWrongPassphrase',
        'The derived key does not decrypt the check value',
      );
    }
    await secrets.setSecret('syncKey', accountId, key);
    await this.enqueueTask(() => this.runPass());
  }

  /** Sets the first passphrase, or resets a forgotten one. The cloud then holds this device's records. */
  replacePassphrase(passphrase: string): Promise<void> {
    const { accountId, secrets } = this.options;
    const previousKeyDocument = this.replica.documents.get(KEY_DOCUMENT_PATH);
    return this.enqueueTask(async () => {
      if (!this.replica.isCurrent()) {
        throw new AppError('syncUnreachable', 'The replica is not current');
      }
      const salt = generateSalt();
      const key = await deriveKey(passphrase, salt);
      const keyDocument = await createKeyDocument(
        await createCipher(key, accountId),
        salt,
        previousKeyDocument,
      );
      if (!(await this.replica.writeDocument(KEY_DOCUMENT_PATH, keyDocument))) {
        throw new AppError(
          'syncPassphraseConflict',
          `Another device wrote ${KEY_DOCUMENT_PATH} first`,
        );
      }
      await secrets.setSecret('syncKey', accountId, key);
      const obsoletePaths = [...this.replica.documents.keys()].filter(
        path => path !== KEY_DOCUMENT_PATH,
      );
      // A document that remains cannot be decrypted, so it is ignored or replaced.
      await Promise.allSettled(
        splitIntoBatches(obsoletePaths, MAX_BATCH_SIZE).map(paths =>
          this.replica.deleteDocuments(paths),
        ),
      );
      await this.runPass();
    });
  }

  close(): void {
    this.isClosed = true;
    this.replica.close();
    this.unsubscribeFromLog();
    clearTimeout(this.passTimer);
    this.clearStallTimer();
  }

  private handleFailure(error: unknown): void {
    const isTransient =
      error instanceof FirebaseError && error.code === 'unavailable';
    if (!this.isClosed && !isTransient) {
      this.close();
      this.options.onFailure(error);
    }
  }

  private handleServerActivity(): void {
    this.clearStallTimer();
    this.schedulePass();
  }

  private schedulePass(): void {
    if (this.isClosed) {
      return;
    }
    this.passTimer ??= setTimeout(() => {
      this.enqueueTask(() => {
        // Reset only now, so that at most one pass waits behind a slow one.
        this.passTimer = undefined;
        return this.runPass();
      }).catch(error => this.handleFailure(error));
    }, PASS_DELAY_MS);
  }

  private async runPass(): Promise<void> {
    if (!this.replica.isCurrent()) {
      this.startStallTimer();
      return;
    }
    const reconciler = await this.getReconciler();
    if (!reconciler || this.isClosed) {
      // Otherwise `paused` would replace the request for a passphrase.
      this.clearStallTimer();
      return;
    }
    // The pull misses an acknowledgement that arrives while it runs, so those paths wait for the next pass.
    const inFlightPaths = new Set(this.uploadingPaths);
    await reconciler.pullRevisions();
    if (this.isClosed) {
      return;
    }
    const outgoingEntries = reconciler.listOutgoingEntries();
    const unsentEntries = outgoingEntries.filter(
      entry => !inFlightPaths.has(entry.id),
    );
    for (const entries of splitIntoBatches(unsentEntries, MAX_BATCH_SIZE)) {
      this.startUpload(reconciler, entries);
    }
    const isSyncing = outgoingEntries.length > 0;
    if (isSyncing) {
      this.startStallTimer();
    } else {
      this.clearStallTimer();
    }
    this.reportProgress(
      isSyncing ? 'syncing' : 'synced',
      reconciler.countSkippedRecords(),
    );
  }

  private startUpload(reconciler: Reconciler, entries: LogEntry[]): void {
    entries.forEach(entry => this.uploadingPaths.add(entry.id));
    void reconciler
      .pushEntries(entries)
      .catch(error => this.handleFailure(error))
      .finally(() => {
        entries.forEach(entry => this.uploadingPaths.delete(entry.id));
        this.handleServerActivity();
      });
  }

  /** If the stored key does not match the key document, reports which passphrase is needed. */
  private async getReconciler(): Promise<Reconciler | undefined> {
    const { accountId, log, secrets } = this.options;
    const keyDocument = this.replica.documents.get(KEY_DOCUMENT_PATH);
    if (!keyDocument) {
      this.reportProgress('needsNewPassphrase');
      return undefined;
    }
    if (this.unlocked?.keyBlob !== keyDocument.blob) {
      const key = await secrets
        .getSecret('syncKey', accountId)
        .catch(ignoreUnreadableSecret);
      const cipher = key === null ? null : await createCipher(key, accountId);
      if (!cipher || !(await verifyCipher(cipher, keyDocument))) {
        this.reportProgress(cipher ? 'passphraseChanged' : 'needsPassphrase');
        return undefined;
      }
      this.unlocked = {
        keyBlob: keyDocument.blob,
        reconciler: new Reconciler(log, this.replica, cipher),
      };
    }
    return this.unlocked.reconciler;
  }

  private reportProgress(
    phase: SessionPhase,
    skippedCounts?: SkippedCounts,
  ): void {
    if (!this.isClosed) {
      this.options.onProgress(phase, skippedCounts);
    }
  }

  private startStallTimer(): void {
    this.stallTimer ??= setTimeout(() => {
      this.stallTimer = undefined;
      this.reportProgress('paused');
    }, STALL_TIMEOUT_MS);
  }

  private clearStallTimer(): void {
    clearTimeout(this.stallTimer);
    this.stallTimer = undefined;
  }
}
