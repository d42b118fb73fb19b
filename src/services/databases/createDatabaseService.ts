import type { Platform } from '../../platform/Platform';
import type { DatabaseClient } from '../../platform/remote/database';
import { createId } from '../../utils/createId';
import type { ConnectionService } from '../connections/createConnectionService';
import { onAbort } from '../connections/Login';
import { createDraftStore } from '../drafts/createDraftStore';
import type { SecretService } from '../secrets/createSecretService';
import type { StorageService } from '../storage/createStorageService';
import {
  databaseConnectionSchema,
  type DatabaseConnection,
  type DatabaseConnectionFields,
} from './databaseSchema';
import { QueryConsole } from './QueryConsole';

interface Dependencies {
  platform: Pick<Platform, 'remote'>;
  storage: StorageService;
  secrets: SecretService;
  connections: ConnectionService;
}

const getDraftKey = ({ hostId, id }: DatabaseConnection) => ({
  hostId,
  subject: id,
});

export async function createDatabaseService({
  platform,
  storage,
  secrets,
  connections,
}: Dependencies) {
  const [collection, drafts] = await Promise.all([
    storage.openCollection({
      name: 'databaseConnections',
      schema: databaseConnectionSchema,
    }),
    createDraftStore(storage, 'queryDrafts'),
  ]);
  const consoles = new Map<string, QueryConsole>();

  async function openClient(
    connection: DatabaseConnection,
    signal: AbortSignal,
  ): Promise<DatabaseClient> {
    const { id, engine, hostname, port, database, username } = connection;
    const password = (await secrets.getSecret('dbPassword', id)) ?? '';
    const options = { engine, hostname, port, database, username, password };
    if (!connection.viaTunnel) {
      return platform.remote.connectDatabase(options);
    }
    const lease = connections.acquireLease(connection.hostId);
    onAbort(signal, lease.release);
    return lease.openDatabase(options);
  }

  function getConsole(connection: DatabaseConnection): QueryConsole {
    const queryConsole =
      consoles.get(connection.id) ??
      new QueryConsole(getDraftKey(connection), drafts, signal =>
        openClient(connection, signal),
      );
    consoles.set(connection.id, queryConsole);
    return queryConsole;
  }

  function closeConsole(connectionId: string): void {
    consoles.get(connectionId)?.disconnect();
    consoles.delete(connectionId);
  }

  /** An empty `password` keeps the saved one. Without `id`, adds a connection. */
  async function saveConnection(
    fields: DatabaseConnectionFields,
    password: string,
    id: string = createId(),
  ): Promise<DatabaseConnection> {
    const previous = collection.getRecord(id);
    const createdAt = previous?.createdAt ?? Date.now();
    const connection = { ...fields, id, createdAt };
    if (password) {
      await secrets.setSecret('dbPassword', id, password);
    }
    closeConsole(id);
    try {
      await collection.saveRecord(connection);
    } catch (error) {
      if (!previous) {
        await secrets.deleteSecret('dbPassword', id);
      }
      throw error;
    }
    return connection;
  }

  async function deleteConnection(connection: DatabaseConnection) {
    closeConsole(connection.id);
    await secrets.deleteSecret('dbPassword', connection.id);
    await drafts.deleteDraft(getDraftKey(connection));
    await collection.deleteRecord(connection.id);
  }

  async function deleteHostData(hostId: string): Promise<void> {
    for (const connection of collection.listRecords()) {
      if (connection.hostId === hostId) {
        await deleteConnection(connection);
      }
    }
  }

  return {
    collection,
    drafts,
    getConsole,
    saveConnection,
    deleteConnection,
    deleteHostData,
  };
}
