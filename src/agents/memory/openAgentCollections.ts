import type { StorageService } from '../../services/storage/createStorageService';
import {
  agentChatSchema,
  agentMemorySchema,
  chatStatusSchema,
} from './records';
import type { HostRecords } from './summarizeHost';

export async function openAgentCollections(storage: StorageService) {
  const [memories, chats, emptyChats, statuses] = await Promise.all([
    storage.openCollection({
      name: 'agentMemories',
      schema: agentMemorySchema,
    }),
    storage.openCollection({ name: 'agentChats', schema: agentChatSchema }),
    // A chat stays on this device until its first instruction.
    storage.openCollection({
      name: 'emptyAgentChats',
      schema: agentChatSchema,
    }),
    storage.openCollection({
      name: 'agentChatStatuses',
      schema: chatStatusSchema,
    }),
  ]);

  function getHostRecords(hostId: string): HostRecords {
    return {
      memory: memories.getRecord(hostId),
      chats: chats
        .listRecords()
        .filter(chat => chat.hostId === hostId)
        .sort(
          (a, b) => (b.lastInstructionAt ?? 0) - (a.lastInstructionAt ?? 0),
        ),
      emptyChats: emptyChats
        .listRecords()
        .filter(chat => chat.hostId === hostId && !chats.getRecord(chat.id)),
    };
  }

  return {
    memories,
    chats,
    emptyChats,
    statuses,
    getHostRecords,
    findChat: (chatId: string) =>
      chats.getRecord(chatId) ?? emptyChats.getRecord(chatId),
    getActivity: (chatId: string) =>
      statuses.getRecord(chatId)?.activity ?? 'idle',
    async deleteChatRecords(chatIds: string[]): Promise<void> {
      await Promise.all(
        [emptyChats, chats, statuses].map(collection =>
          collection.deleteRecords(chatIds),
        ),
      );
    },
  };
}
