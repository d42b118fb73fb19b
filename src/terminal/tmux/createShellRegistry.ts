import { z } from 'zod';
import type { ConnectionService } from '../../services/connections/createConnectionService';
import type { ConnectionLease } from '../../services/connections/types';
import type { StorageService } from '../../services/storage/createStorageService';
import { hasErrorCode } from '../../utils/errors';
import { buildTerminateCommand } from './serverScripts';

const shellRecordSchema = z.object({
  /** Also the name of the tmux socket. */
  id: z.uuid(),
  hostId: z.string(),
  number: z.number().int(),
  title: z.string().nullable(),
  tag: z.string().nullable(),
  startedAt: z.number(),
  command: z
    .object({ script: z.string(), args: z.array(z.string()).optional() })
    .nullable(),
  /** `starting`: the server has not confirmed it. `closed`: it has no tab and awaits termination. */
  state: z.enum(['starting', 'running', 'closed']),
});

export type ShellRecord = z.infer<typeof shellRecordSchema>;
export type ShellRegistry = Awaited<ReturnType<typeof createShellRegistry>>;

interface Dependencies {
  storage: StorageService;
  connections: ConnectionService;
}

/** Resolves to whether the shell is certainly gone. */
async function endShellOnServer(
  lease: ConnectionLease,
  shellId: string,
): Promise<boolean> {
  try {
    const result = await lease.runCommand(buildTerminateCommand(shellId));
    return result.exitCode === 0;
  } catch (error) {
    // An account that runs no commands cannot have started the shell.
    return hasErrorCode(error, 'commandNotStarted');
  }
}

/** Records the persistent shells of this device, so that each is either resumed or terminated. */
export async function createShellRegistry({
  storage,
  connections,
}: Dependencies) {
  const collection = await storage.openCollection({
    name: 'persistentShells',
    schema: shellRecordSchema,
  });
  const pendingTerminations = new Map<string, Promise<void>>();

  const getConnectionState = (hostId: string) =>
    connections.store.getState().statuses.get(hostId)?.state;

  async function runTermination({ id, hostId }: ShellRecord): Promise<void> {
    const lease = connections.acquireLease(hostId, { interactive: false });
    try {
      if (await endShellOnServer(lease, id)) {
        await collection.deleteRecord(id);
      }
    } catch {
      // The record remains, so the next connection to the host repeats the attempt.
    } finally {
      pendingTerminations.delete(id);
      lease.release();
    }
  }

  /** Joins a connection that is open or recovering, and never starts one. */
  async function terminateIfReachable(record: ShellRecord): Promise<void> {
    const state = getConnectionState(record.hostId);
    const isReachable = state === 'connected' || state === 'reconnecting';
    if (isReachable && !pendingTerminations.has(record.id)) {
      pendingTerminations.set(record.id, runTermination(record));
    }
    await pendingTerminations.get(record.id);
  }

  connections.store.subscribe(() => {
    for (const record of collection.listRecords()) {
      if (
        record.state === 'closed' &&
        getConnectionState(record.hostId) === 'connected'
      ) {
        void terminateIfReachable(record);
      }
    }
  });

  /** If the write fails, the stored record keeps its earlier state and its tab returns at the next launch. */
  function saveState(record: ShellRecord, state: ShellRecord['state']): void {
    collection.saveRecord({ ...record, state }).catch(() => undefined);
  }

  return {
    listOpenShells: () =>
      collection
        .listRecords()
        .filter(record => record.state !== 'closed')
        .sort((a, b) => a.startedAt - b.startedAt || a.number - b.number),
    addShell: collection.saveRecord,
    markRunning: (record: ShellRecord) => saveState(record, 'running'),

    /** Waits for `channelClosed`, so that the termination cannot overtake the shell's creation. */
    async terminateShell(
      record: ShellRecord,
      channelClosed: Promise<void>,
    ): Promise<void> {
      saveState(record, 'closed');
      pendingTerminations.set(record.id, channelClosed);
      await channelClosed;
      pendingTerminations.delete(record.id);
      await terminateIfReachable(record);
    },

    deleteHostRecords: (hostId: string) =>
      collection.deleteRecords(
        collection
          .listRecords()
          .filter(record => record.hostId === hostId)
          .map(record => record.id),
      ),
  };
}
