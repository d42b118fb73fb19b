import { shallow } from 'zustand/vanilla/shallow';
import { expandUserPath } from '../../utils/remotePath';
import type { AgentId, AgentMode } from '../agentIds';
import type { ChatSummary, HostAgents } from '../types';
import type { AgentChat, AgentMemory, ChatActivity } from './records';

const ACTIVITIES_BY_URGENCY: ChatActivity[] = [
  'needsInput',
  'working',
  'unread',
];

export interface HostRecords {
  memory: AgentMemory | undefined;
  /** The latest first. */
  chats: AgentChat[];
  /** At most one per agent. */
  emptyChats: AgentChat[];
}

/** In `~` or `/`, project-write would cover SSH keys and rc files, so it is never the default there. */
export function resolveMode(
  memory: AgentMemory | undefined,
  projectPath: string,
): AgentMode {
  const isHomeOrRoot = expandUserPath('/', projectPath) === '/';
  return memory?.mode ?? (isHomeOrRoot ? 'readOnly' : 'projectWrite');
}

/** The remembered chat can be missing: deleted, not synced yet, or still empty on another device. */
export function findChatOfAgent(
  { memory, chats, emptyChats }: HostRecords,
  agent: AgentId,
): AgentChat | undefined {
  const candidates = [...emptyChats, ...chats].filter(
    chat => chat.agent === agent,
  );
  return (
    candidates.find(chat => chat.id === memory?.currentChatIds[agent]) ??
    candidates[0]
  );
}

export function findCurrentChat(records: HostRecords): AgentChat | undefined {
  const { memory, chats, emptyChats } = records;
  return memory
    ? findChatOfAgent(records, memory.lastAgent)
    : (chats[0] ?? emptyChats[0]);
}

/** Reuses `previous`, or its parts, where nothing has changed. */
export function summarizeHost(
  records: HostRecords,
  getActivity: (chatId: string) => ChatActivity,
  previous: HostAgents | undefined,
): HostAgents {
  const reuseIfEqual = <Value>(value: Value, oldValue: Value | undefined) =>
    oldValue !== undefined && shallow(value, oldValue) ? oldValue : value;
  const chats = records.chats.map((chat, index) =>
    reuseIfEqual<ChatSummary>(
      { ...chat, activity: getActivity(chat.id) },
      previous?.chats[index],
    ),
  );
  const activeChats = ACTIVITIES_BY_URGENCY.flatMap(activity =>
    chats.filter(chat => chat.activity === activity),
  );
  const currentChat = findCurrentChat(records) ?? null;
  return reuseIfEqual<HostAgents>(
    {
      rememberedAgent: records.memory?.lastAgent ?? null,
      mode: resolveMode(records.memory, currentChat?.projectPath ?? '~'),
      currentChat,
      chats: reuseIfEqual(chats, previous?.chats),
      mostUrgentChat: activeChats[0] ?? null,
    },
    previous,
  );
}
