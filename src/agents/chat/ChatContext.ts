import type { Platform } from '../../platform/Platform';
import type { ConnectionService } from '../../services/connections/createConnectionService';
import type { AgentMemoryStore } from '../memory/createAgentMemory';
import type { AgentChat } from '../memory/records';
import type { AgentSetup } from '../setup/createAgentSetup';
import type { ChatFiles } from '../ChatFiles';

/** What the parts of one chat share. */
export interface ChatContext {
  platform: Pick<Platform, 'deviceFiles' | 'pickers' | 'lifecycle'>;
  connections: ConnectionService;
  memory: AgentMemoryStore;
  setup: AgentSetup;
  files: ChatFiles;
  /** The chat's current record, or its last one if the chat has been deleted. */
  getRecord(): AgentChat;
}
