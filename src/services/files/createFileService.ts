import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../platform/Platform';
import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import { createEmitter } from '../../utils/emitter';
import { getBaseName, getParentPath } from '../../utils/remotePath';
import { subscribeToStores } from '../../utils/subscribeToStores';
import type { ConnectionService } from '../connections/createConnectionService';
import type { ConnectionLease } from '../connections/types';
import type { SessionSource } from '../sessions/types';
import type { StorageService } from '../storage/createStorageService';
import { createSiblingFiles } from './createSiblingFiles';
import { createTransferQueue } from './createTransferQueue';
import {
  deleteRecursively,
  parseEntryName,
  requireFreePath,
} from './entryOperations';
import { runWithFileSystem } from './runWithFileSystem';

export type FileService = Awaited<ReturnType<typeof createFileService>>;

/** Keeps a host's login and directory after its screen closes. */
interface BrowsingSession {
  lease: ConnectionLease;
  path: string;
  startedAt: number;
}

interface Dependencies {
  platform: Pick<Platform, 'deviceFiles' | 'pickers'>;
  storage: StorageService;
  connections: ConnectionService;
}

export async function createFileService({
  platform,
  storage,
  connections,
}: Dependencies) {
  const store = createStore<{ sessions: ReadonlyMap<string, BrowsingSession> }>(
    () => ({ sessions: new Map() }),
  );
  const changeEmitter = createEmitter<string>();
  const renameEmitter = createEmitter<{
    hostId: string;
    path: string;
    newPath: string;
  }>();
  const siblings = await createSiblingFiles(storage, connections);
  const transfers = createTransferQueue({
    platform,
    connections,
    siblings,
    onUploadEnd: changeEmitter.emit,
  });

  const getSession = (hostId: string) => store.getState().sessions.get(hostId);

  /** Also reports a failure, which can follow a partial change. */
  function runChange(
    hostId: string,
    operation: (fileSystem: RemoteFileSystem) => Promise<void>,
  ): Promise<void> {
    return runWithFileSystem(connections, hostId, fileSystem =>
      operation(fileSystem).finally(() => changeEmitter.emit(hostId)),
    );
  }

  function closeSession(hostId: string): void {
    const sessions = new Map(store.getState().sessions);
    sessions.get(hostId)?.lease.release();
    sessions.delete(hostId);
    store.setState({ sessions });
  }

  const sessionSource: SessionSource = {
    listSessions: () =>
      [...store.getState().sessions].map(
        ([hostId, { lease, path, startedAt }]) => ({
          id: hostId,
          hostId,
          kind: 'files',
          state: lease.getStatus().state,
          title: getBaseName(path),
          startedAt,
        }),
      ),
    subscribe: listener =>
      subscribeToStores([store, connections.store], listener),
    closeSession,
  };

  return {
    transfers,
    siblings,
    sessionSource,
    /** Fires with the ID of a host whose directories this service may have changed. */
    subscribeToChanges: changeEmitter.subscribe,
    subscribeToRenames: renameEmitter.subscribe,
    getSessionPath: (hostId: string) => getSession(hostId)?.path,
    /** Opens the host's session if it has none. */
    setSessionPath(hostId: string, path: string): void {
      const session = getSession(hostId) ?? {
        lease: connections.acquireLease(hostId),
        startedAt: Date.now(),
      };
      store.setState(({ sessions }) => ({
        sessions: new Map(sessions).set(hostId, { ...session, path }),
      }));
    },
    /** Resolves to the new entry's path. */
    async createEntry(
      hostId: string,
      directory: string,
      name: string,
      type: 'file' | 'directory',
    ): Promise<string> {
      const path = parseEntryName(directory, name);
      await runChange(hostId, async fileSystem => {
        await requireFreePath(fileSystem, path);
        await (type === 'file'
          ? fileSystem.writeFile(path, new Uint8Array())
          : fileSystem.createDirectory(path));
      });
      return path;
    },
    async renameEntry(
      hostId: string,
      path: string,
      name: string,
    ): Promise<void> {
      const newPath =
        name === getBaseName(path)
          ? path
          : parseEntryName(getParentPath(path), name);
      if (newPath !== path) {
        await runChange(hostId, async fileSystem => {
          await requireFreePath(fileSystem, newPath);
          await fileSystem.renamePath(path, newPath);
          renameEmitter.emit({ hostId, path, newPath });
        });
      }
    },
    deleteEntry: (hostId: string, path: string) =>
      runChange(hostId, fileSystem => deleteRecursively(fileSystem, path)),
    async deleteHostData(hostId: string): Promise<void> {
      closeSession(hostId);
      for (const transfer of transfers.store.getState().transfers) {
        if (transfer.hostId === hostId) {
          transfers.removeTransfer(transfer.id);
        }
      }
      await siblings.deleteHostRecords(hostId);
    },
  };
}
