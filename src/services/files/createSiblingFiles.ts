import { z } from 'zod';
import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import { createId } from '../../utils/createId';
import { hasErrorCode } from '../../utils/errors';
import { getParentPath, joinPath } from '../../utils/remotePath';
import type { ConnectionService } from '../connections/createConnectionService';
import type { StorageService } from '../storage/createStorageService';
import { isRefusal } from './entryOperations';
import { runWithFileSystem } from './runWithFileSystem';

const siblingSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  path: z.string(),
});

type SiblingRecord = z.infer<typeof siblingSchema>;
export type SiblingFiles = Awaited<ReturnType<typeof createSiblingFiles>>;

export interface Sibling {
  path: string;
  /** Renames the sibling to the path that it stands beside. */
  commit(): Promise<void>;
}

/** Temporary files beside a real one. Each is recorded, so that one left by a cut link is deleted later. */
export async function createSiblingFiles(
  storage: StorageService,
  connections: ConnectionService,
) {
  const collection = await storage.openCollection({
    name: 'siblingFiles',
    schema: siblingSchema,
  });
  const busyIds = new Set<string>();

  const listAbandoned = (hostId: string) =>
    collection
      .listRecords()
      .filter(record => record.hostId === hostId && !busyIds.has(record.id));

  /** A record that stays only costs one more attempt to delete its file. */
  const deleteRecord = (id: string) =>
    collection.deleteRecord(id).catch(() => {});

  async function deleteSibling(
    fileSystem: RemoteFileSystem,
    { id, path }: SiblingRecord,
  ): Promise<void> {
    busyIds.add(id);
    const isSettled = await fileSystem.deleteFile(path).then(
      () => true,
      error => hasErrorCode(error, 'remotePathNotFound') || isRefusal(error),
    );
    if (isSettled) {
      await deleteRecord(id);
    }
    busyIds.delete(id);
  }

  const deleteAbandoned = (hostId: string, fileSystem: RemoteFileSystem) =>
    Promise.all(
      listAbandoned(hostId).map(record => deleteSibling(fileSystem, record)),
    );

  connections.store.subscribe(({ statuses }, previous) => {
    statuses.forEach((status, hostId) => {
      const hasConnected =
        status.state === 'connected' &&
        status !== previous.statuses.get(hostId);
      if (hasConnected && listAbandoned(hostId).length > 0) {
        runWithFileSystem(connections, hostId, fileSystem =>
          deleteAbandoned(hostId, fileSystem),
        ).catch(() => {});
      }
    });
  });

  /** Runs `operation` with a free path beside `targetPath`, and deletes that file unless it was committed. */
  async function runWithSibling<Result>(
    hostId: string,
    fileSystem: RemoteFileSystem,
    targetPath: string,
    operation: (sibling: Sibling) => Promise<Result>,
  ): Promise<Result> {
    await deleteAbandoned(hostId, fileSystem);
    const id = createId();
    const path = joinPath(getParentPath(targetPath), `.paguro-${id}.tmp`);
    const record = { id, hostId, path };
    let isCommitted = false;
    busyIds.add(id);
    // A full device must not stop a save to the server.
    await collection.saveRecord(record).catch(() => {});
    try {
      return await operation({
        path,
        async commit() {
          await fileSystem.renamePath(path, targetPath);
          isCommitted = true;
        },
      });
    } finally {
      await (isCommitted
        ? deleteRecord(id)
        : deleteSibling(fileSystem, record));
      busyIds.delete(id);
    }
  }

  return {
    runWithSibling,
    deleteHostRecords: (hostId: string) =>
      collection.deleteRecords(listAbandoned(hostId).map(record => record.id)),
  };
}
