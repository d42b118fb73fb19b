import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { HostService } from '../../services/hosts/createHostService';
import type { StorageService } from '../../services/storage/createStorageService';
import { createId } from '../../utils/createId';
import type { AgentId, AgentMode } from '../agentIds';
import type { HostAgents } from '../types';
import { openAgentCollections } from './openAgentCollections';
import type { AgentChat, ChatActivity } from './records';
import {
  findChatOfAgent,
  findCurrentChat,
  resolveMode,
  summarizeHost,
} from './summarizeHost';

const MAX_TITLE_LENGTH = 80;

export type AgentMemoryStore = Awaited<ReturnType<typeof createAgentMemory>>;

/** Later than `previous` even if another device's clock is ahead, so that the change wins in sync. */
function getNextTimestamp(previous: { updatedAt: number } | undefined): number {
  return Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1);
}

function createTitle(text: string): string {
  return [...text.replace(/\s+/g, ' ').slice(0, 2 * MAX_TITLE_LENGTH)]
    .slice(0, MAX_TITLE_LENGTH)
    .join('');
}

/** Each host's agent, mode, directory and chats. Every change is in `store` before it is saved. */
export async function createAgentMemory(
  storage: StorageService,
  hosts: HostService,
) {
  const collections = await openAgentCollections(storage);
  const {
    memories,
    chats,
    emptyChats,
    statuses,
    getHostRecords,
    findChat,
    getActivity,
  } = collections;
  const store = createStore<{ hosts: ReadonlyMap<string, HostAgents> }>(() => ({
    hosts: new Map(),
  }));

  let isRefreshPaused = false;

  function refreshStore(): void {
    if (isRefreshPaused) {
      return;
    }
    const previous = store.getState().hosts;
    const current = new Map(
      hosts.collection
        .listRecords()
        .map(({ id }) => [
          id,
          summarizeHost(getHostRecords(id), getActivity, previous.get(id)),
        ]),
    );
    if (!shallow<ReadonlyMap<string, HostAgents>>(current, previous)) {
      store.setState({ hosts: current });
    }
  }

  const getCurrentChat = (hostId: string) =>
    findCurrentChat(getHostRecords(hostId));
  const getMode = ({ hostId, projectPath }: AgentChat) =>
    resolveMode(memories.getRecord(hostId), projectPath);
  const getAgent = (hostId: string) =>
    getCurrentChat(hostId)?.agent ?? memories.getRecord(hostId)?.lastAgent;

  function getProjectPath(hostId: string): string {
    const { memory, ...records } = getHostRecords(hostId);
    const source = memory
      ? (getCurrentChat(hostId) ?? memory)
      : records.chats[0];
    return source?.projectPath ?? (hosts.getHost(hostId)?.defaultPath || '~');
  }

  /** Reuses the agent's empty chat, and so its draft. */
  function buildEmptyChat(
    hostId: string,
    agent: AgentId,
    projectPath = getProjectPath(hostId),
  ): AgentChat {
    const existing = getHostRecords(hostId).emptyChats.find(
      chat => chat.agent === agent,
    );
    return {
      id: existing?.id ?? createId(),
      hostId,
      agent,
      projectPath,
      remoteSessionId: null,
      title: '',
      lastInstructionAt: null,
      updatedAt: Date.now(),
    };
  }

  async function makeChatCurrent(
    chat: AgentChat,
    mode?: AgentMode,
  ): Promise<void> {
    const previous = memories.getRecord(chat.hostId);
    // Subscribers must not see the chat without the memory that selects it.
    isRefreshPaused = true;
    const chatSave =
      chat.lastInstructionAt === null && emptyChats.saveRecord(chat);
    isRefreshPaused = false;
    const memorySave = memories.saveRecord({
      id: chat.hostId,
      lastAgent: chat.agent,
      mode: mode ?? previous?.mode ?? null,
      projectPath: chat.projectPath,
      currentChatIds: { ...previous?.currentChatIds, [chat.agent]: chat.id },
      updatedAt: getNextTimestamp(previous),
    });
    await Promise.all([chatSave, memorySave]);
  }

  function selectAgent(
    hostId: string,
    agent: AgentId,
    mode?: AgentMode,
  ): Promise<void> {
    const chat = findChatOfAgent(getHostRecords(hostId), agent);
    return makeChatCurrent(
      chat?.lastInstructionAt ? chat : buildEmptyChat(hostId, agent),
      mode,
    );
  }

  function startNewChat(hostId: string, projectPath?: string): Promise<void> {
    return makeChatCurrent(
      buildEmptyChat(hostId, getAgent(hostId) ?? 'agentA', projectPath),
    );
  }

  /**
   * The empty chat that the host lacks, if any. `suggestedAgent` is not remembered: it is not the
   * user's choice, and would win over a choice from another device that has yet to sync.
   */
  function buildMissingChat(
    hostId: string,
    suggestedAgent: AgentId | undefined,
  ): AgentChat | null {
    const memory = memories.getRecord(hostId);
    const current = getCurrentChat(hostId);
    const agent = memory?.lastAgent ?? suggestedAgent;
    if (
      !agent ||
      !hosts.getHost(hostId) ||
      (current && (memory || current.lastInstructionAt))
    ) {
      return null;
    }
    const chat = buildEmptyChat(hostId, agent);
    const isUpToDate =
      current?.agent === agent && current.projectPath === chat.projectPath;
    return isUpToDate ? null : { ...chat, id: current?.id ?? chat.id };
  }

  async function recordInstruction(
    previous: AgentChat,
    text: string,
  ): Promise<void> {
    const chat = {
      ...previous,
      title: previous.title || createTitle(text),
      lastInstructionAt: Date.now(),
      updatedAt: getNextTimestamp(previous),
    };
    await Promise.all([chats.saveRecord(chat), makeChatCurrent(chat)]);
    await emptyChats.deleteRecord(chat.id);
  }

  for (const collection of [
    hosts.collection,
    memories,
    chats,
    emptyChats,
    statuses,
  ]) {
    collection.store.subscribe(refreshStore);
  }
  refreshStore();

  return {
    ...collections,
    store,
    getCurrentChat,
    getMode,
    buildMissingChat,
    recordInstruction,
    startNewChat,
    selectAgent: (hostId: string, agent: AgentId) => selectAgent(hostId, agent),
    setMode: (hostId: string, mode: AgentMode) =>
      selectAgent(hostId, getAgent(hostId) ?? 'agentB', mode),
    async selectChat(chatId: string): Promise<void> {
      const chat = findChat(chatId);
      if (chat && chat.id !== getCurrentChat(chat.hostId)?.id) {
        await makeChatCurrent(chat);
      }
    },
    async setRemoteSessionId(
      chatId: string,
      remoteSessionId: string | null,
    ): Promise<void> {
      const chat = chats.getRecord(chatId);
      if (chat && chat.remoteSessionId !== remoteSessionId) {
        await chats.saveRecord({
          ...chat,
          remoteSessionId,
          updatedAt: getNextTimestamp(chat),
        });
      }
    },
    async setActivity(chatId: string, activity: ChatActivity): Promise<void> {
      if (activity === getActivity(chatId) || !findChat(chatId)) {
        return;
      }
      const startedAt = statuses.getRecord(chatId)?.startedAt ?? Date.now();
      await (activity === 'idle'
        ? statuses.deleteRecord(chatId)
        : statuses.saveRecord({ id: chatId, activity, startedAt }));
    },
  };
}
