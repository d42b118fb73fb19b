import { z } from 'zod';
import type { StorageService } from '../../services/storage/createStorageService';
import { AppError } from '../../utils/errors';
import { ChatFiles } from '../ChatFiles';
import { agentChatSchema } from '../memory/records';
import { deleteRemoteChat } from '../runs/controlRun';
import type { ChatContext } from './ChatContext';
import { createChat, type ChatHandle } from './createChat';

/** Deleting a host must not hang on a link that has died unnoticed. */
const HOST_CLEANUP_TIMEOUT_MS = 3_000;

/** A deleted chat whose files are still on the server. Never synced. */
const deletionSchema = agentChatSchema.pick({
  id: true,
  hostId: true,
  projectPath: true,
});

type Deletion = z.infer<typeof deletionSchema>;

/** Opens each chat once, and removes a deleted chat from the device and from its server. */
export async function createChatRegistry(
  storage: StorageService,
  dependencies: Omit<ChatContext, 'files' | 'getRecord'>,
) {
  const { platform, connections, memory } = dependencies;
  const deletions = await storage.openCollection({
    name: 'agentChatDeletions',
    schema: deletionSchema,
  });
  const handles = new Map<string, ChatHandle>();
  const pendingRemovals = new Map<string, Promise<unknown>>();

  const openFiles = (chatId: string) =>
    new ChatFiles(platform.deviceFiles, storage, chatId);

  function getHandle(chatId: string): ChatHandle {
    let handle = handles.get(chatId);
    if (!handle) {
      const initialRecord = memory.findChat(chatId);
      if (!initialRecord) {
        throw new AppError(
          'agentChatNotFound',
          `No chat has chatId "${chatId}"`,
        );
      }
      const getRecord = () => memory.findChat(chatId) ?? initialRecord;
      handle = createChat({
        ...dependencies,
        files: openFiles(chatId),
        getRecord,
      });
      handles.set(chatId, handle);
    }
    return handle;
  }

  async function removeFromDevice(chatId: string): Promise<void> {
    const handle = handles.get(chatId);
    handles.delete(chatId);
    await Promise.all([
      handle?.dispose() ?? openFiles(chatId).deleteDirectory(),
      memory.deleteChatRecords([chatId]),
    ]);
  }

  async function removeEverywhere({
    id,
    hostId,
    projectPath,
  }: Deletion): Promise<void> {
    // This waits for a start command in flight, which would otherwise recreate the directory.
    await removeFromDevice(id);
    const lease = connections.acquireLease(hostId, { interactive: false });
    try {
      await deleteRemoteChat(lease, id, projectPath);
      await deletions.deleteRecord(id);
    } finally {
      lease.release();
    }
  }

  /** Never rejects. After a failure the deletion stays stored, and the next login repeats it. */
  function attemptRemoval(deletion: Deletion): Promise<unknown> {
    const removal =
      pendingRemovals.get(deletion.id) ??
      Promise.allSettled([removeEverywhere(deletion)]).then(() =>
        pendingRemovals.delete(deletion.id),
      );
    pendingRemovals.set(deletion.id, removal);
    return removal;
  }

  async function deleteChat(chatId: string): Promise<void> {
    const chat = memory.chats.getRecord(chatId);
    if (chat) {
      await Promise.all([
        deletions.saveRecord(chat),
        memory.deleteChatRecords([chatId]),
      ]);
      void attemptRemoval(chat);
    } else if (memory.findChat(chatId)) {
      await removeFromDevice(chatId);
    }
  }

  /** Cleans up the server only if it is connected. */
  async function deleteHostChats(hostId: string): Promise<void> {
    const { chats, emptyChats } = memory.getHostRecords(hostId);
    const hostDeletions = deletions
      .listRecords()
      .filter(deletion => deletion.hostId === hostId);
    const isConnected =
      connections.store.getState().statuses.get(hostId)?.state === 'connected';
    const removals = Promise.all([
      ...emptyChats.map(({ id }) => removeFromDevice(id)),
      ...[...chats, ...hostDeletions].map(chat =>
        isConnected ? attemptRemoval(chat) : removeFromDevice(chat.id),
      ),
    ]);
    await new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => resolve(undefined),
        HOST_CLEANUP_TIMEOUT_MS,
      );
      removals.finally(() => clearTimeout(timer)).then(resolve, reject);
    });
    await deletions.deleteRecords(hostDeletions.map(({ id }) => id));
  }

  memory.chats.subscribeToChanges(changes => {
    for (const { id, previous, current } of changes) {
      if (!current && !deletions.getRecord(id)) {
        // Deleted by sync. The device that deleted it cleans up the server.
        void Promise.allSettled([removeFromDevice(id)]);
      } else if (
        current?.remoteSessionId &&
        current.remoteSessionId !== previous?.remoteSessionId
      ) {
        handles.get(id)?.findMissingLog();
      }
    }
  });
  connections.store.subscribe(({ statuses }, previous) => {
    for (const deletion of deletions.listRecords()) {
      const status = statuses.get(deletion.hostId);
      if (
        status?.state === 'connected' &&
        status !== previous.statuses.get(deletion.hostId)
      ) {
        void attemptRemoval(deletion);
      }
    }
  });
  deletions.listRecords().forEach(attemptRemoval);

  return {
    getHandle,
    listHandles: () => [...handles.values()],
    deleteChat,
    deleteHostChats,
  };
}
