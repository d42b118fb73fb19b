import type { AgentAdapter } from './AgentAdapter';
import type { AgentId } from './agentIds';
import { claudeAdapter } from './claude/claudeAdapter';
import { codexAdapter } from './codex/codexAdapter';

export const AGENTS: Record<AgentId, AgentAdapter> = {
  agentA: claudeAdapter,
  agentB: codexAdapter,
};
