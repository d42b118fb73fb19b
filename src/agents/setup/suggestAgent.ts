import { AGENT_IDS, type AgentId } from '../agentIds';
import type { CliStatus } from '../types';

/** For a host with nothing remembered: a ready agent, else an installed one. `shownAgent` wins a tie. */
export function suggestAgent(
  clis: Record<AgentId, CliStatus>,
  shownAgent: AgentId = 'agentA',
): AgentId {
  const candidates = [shownAgent, ...AGENT_IDS];
  return (
    candidates.find(agent => clis[agent].isReady) ??
    candidates.find(agent => clis[agent].version !== null) ??
    shownAgent
  );
}
