import { z } from 'zod';
import type { StorageService } from '../storage/createStorageService';
import type { DocumentPath, Revision } from './syncDocument';
import type { SyncSource } from './syncSource';

const entrySchema = z.object({
  /** The document path. */
  id: z.string(),
  /** A record is uploaded only to this account. */
  accountId: z.string(),
  editedAt: z.number(),
  content: z.string().nullable(),
  /** The pending entries are the upload queue. */
  isPending: z.boolean(),
});

export type LogEntry = z.infer<typeof entrySchema>;
export type RevisionLog = Awaited<ReturnType<typeof createRevisionLog>>;

interface Dependencies {
  storage: StorageService;
  sources: SyncSource[];
  /** The account that new records belong to. `undefined` while signed out. */
  getAccountId(): string | undefined;
  /** Server time minus device time. */
  getClockOffsetMs(): number;
}

/** The latest revision of every synced record. It also tracks edits while offline or signed out. */
export async function createRevisionLog({
  storage,
  sources,
  getAccountId,
  getClockOffsetMs,
}: Dependencies) {
  const entries = await storage.openCollection({
    name: 'syncRevisions',
    schema: entrySchema,
  });
  /** Remote revisions being written to a source, whose change events are not local edits. */
  const incomingEntries = new Map<DocumentPath, LogEntry>();

  function toUpdatedEntries([path, { editedAt, content }]: [
    DocumentPath,
    Revision,
  ]): LogEntry[] {
    const incoming = incomingEntries.get(path);
    if (incoming?.content === content) {
      return [incoming];
    }
    const previous = entries.getRecord(path);
    const accountId = previous?.accountId ?? getAccountId();
    if (!accountId || previous?.content === content) {
      return [];
    }
    // An edit is newer than the revision that it replaces, whatever the clocks say.
    const monotonicEditedAt = Math.max(
      Math.round(editedAt + getClockOffsetMs()),
      (previous?.editedAt ?? 0) + 1,
    );
    return [
      {
        id: path,
        accountId,
        editedAt: monotonicEditedAt,
        content,
        isPending: true,
      },
    ];
  }

  function recordRevisions(
    revisions: [DocumentPath, Revision][],
  ): Promise<void> {
    return entries.saveRecords(revisions.flatMap(toUpdatedEntries));
  }

  function findSource(path: DocumentPath): SyncSource | undefined {
    return sources.find(source => source.ownsPath(path));
  }

  /** Logs what no change event covered: records from before sign-in, and edits interrupted by a crash. */
  async function scanSources(): Promise<void> {
    const revisions = new Map(
      sources.flatMap(source => source.listRevisions()),
    );
    // A record that is missing without a change event may be unreadable. It is downloaded again, not deleted.
    const missingEntries = entries
      .listRecords()
      .filter(entry => entry.content !== null && !revisions.has(entry.id));
    await Promise.all([
      recordRevisions([...revisions]),
      entries.deleteRecords(missingEntries.map(entry => entry.id)),
    ]);
  }

  /** Writes remote revisions to their source. The records go first, so a crash in between loses nothing. */
  async function applyRemoteRevisions(
    source: SyncSource,
    accountId: string,
    revisions: [DocumentPath, Revision][],
  ): Promise<void> {
    const toEntry = ([id, revision]: [DocumentPath, Revision]) => ({
      ...revision,
      id,
      accountId,
      isPending: false,
    });
    const isApplied = ([path, { content }]: [DocumentPath, Revision]) =>
      source.getContent(path) === content;
    const changed = revisions.filter(revision => !isApplied(revision));
    const unchanged = revisions.filter(isApplied);
    changed.map(toEntry).forEach(entry => incomingEntries.set(entry.id, entry));
    try {
      await Promise.all([
        source.applyRevisions(changed),
        entries.saveRecords(unchanged.map(toEntry)),
      ]);
    } finally {
      changed.forEach(([path]) => incomingEntries.delete(path));
    }
  }

  function listForeignEntries(accountId: string): LogEntry[] {
    return entries
      .listRecords()
      .filter(entry => entry.accountId !== accountId && entry.content !== null);
  }

  for (const source of sources) {
    // If the log cannot be written, the next scan finds the edit.
    source.subscribe(revisions =>
      recordRevisions(revisions).catch(() => undefined),
    );
  }

  return {
    entries,
    sources,
    findSource,
    scanSources,
    applyRemoteRevisions,
    listForeignEntries,
    /** Assigns the records of other accounts to `accountId`. Their tombstones stay behind. */
    adoptForeignEntries: (accountId: string) =>
      entries.saveRecords(
        listForeignEntries(accountId).map(entry => ({
          ...entry,
          accountId,
          isPending: true,
        })),
      ),
  };
}
