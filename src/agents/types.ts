import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../utils/emitter';
import type { AppError } from '../utils/errors';
import type { AgentId, AgentMode } from './agentIds';
import type { AgentChat, ChatActivity } from './memory/records';
import type {
  AgentTask,
  ChangedFile,
  ChatItem,
  Instruction,
} from './transcript/items';

export interface ChatSummary extends AgentChat {
  activity: ChatActivity;
}

/** What the device knows about one host's agents without any network. */
export interface HostAgents {
  /** `null` until the user chooses an agent or sends an instruction. */
  rememberedAgent: AgentId | null;
  mode: AgentMode;
  /** Gives the selected agent and directory. `null` while an agent has yet to be chosen. */
  currentChat: AgentChat | null;
  /** Chats that have an instruction, the latest first. */
  chats: ChatSummary[];
  /** The chat whose activity is most urgent. `null` if all are idle. */
  mostUrgentChat: ChatSummary | null;
}

export interface RequestAnswer {
  isAllowed: boolean;
  /** One per question: an option's label, labels joined with ", ", or the user's own text. */
  answers?: string[];
}

export interface ChatState {
  /** `false` until the device files have been read. */
  isLoaded: boolean;
  /** Oldest first. An item keeps its identity until it changes. */
  items: ChatItem[];
  hasEarlierItems: boolean;
  /** Sent by the user and not started yet. Each joins `items` under the same ID. */
  queuedInstructions: Instruction[];
  draft: { text: string; imageNames: string[] };
  activeRun: {
    id: string;
    startedAt: number;
    tasks: AgentTask[];
    changedFiles: ChangedFile[];
  } | null;
  /** Runs and queued instructions whose stop the server has yet to confirm. */
  stoppingRunIds: string[];
  /** IDs of the request items whose answer the agent has yet to confirm. */
  answeringItemIds: string[];
  /** The server's log may hold events that are not in `items` yet. */
  isCatchingUp: boolean;
  /** Part of `isCatchingUp`: such events are arriving now. */
  isReadingBacklog: boolean;
  /** Why the chat cannot send, follow or save, other than the connection. `retry` clears it. */
  error: AppError | null;
}

export interface Chat {
  store: StoreApi<ChatState>;
  /** Marks the chat as read and follows its log until the result is called. */
  markVisible(): Unsubscribe;
  loadEarlierItems(): Promise<void>;
  setDraftText(text: string): void;
  /** Opens the system's picker and adds the selection to the draft. */
  attachImages(): Promise<void>;
  removeImage(imageName: string): Promise<void>;
  /** A `data:` URI. An image sent from another device is fetched from the server. */
  readImageUri(imageName: string): Promise<string>;
  /** Resolves once the draft is in the stored queue, offline too. On rejection the draft is kept. */
  sendDraft(): Promise<void>;
  resendLastInstruction(options?: { startsNewSession: boolean }): Promise<void>;
  /** Returns a queued instruction to the draft, or stops its run if it has started meanwhile. */
  cancelInstruction(instructionId: string): Promise<void>;
  /** Stops the active run and cancels every queued instruction. */
  stopRun(): Promise<void>;
  answerRequest(itemId: string, answer: RequestAnswer): Promise<void>;
  retry(): void;
}

export interface CliStatus {
  /** `null` if the CLI is not installed or does not start. */
  version: string | null;
  /** What an installed CLI printed when it failed to start. */
  startupError: string | null;
  /** The server has its own credentials for the provider. */
  isSignedIn: boolean;
  /** The user chose to send the saved API key to this host. */
  usesApiKey: boolean;
  isReady: boolean;
}

export interface HostSetup {
  isChecking: boolean;
  /** The result of the last successful check since launch. */
  clis: Record<AgentId, CliStatus> | null;
  homeDirectory: string | null;
  /** Why the last check failed. */
  error: AppError | null;
}
