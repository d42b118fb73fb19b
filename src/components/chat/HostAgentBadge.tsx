import { useTranslation } from 'react-i18next';
import type { AgentId } from '../../agents/agentIds';
import { AGENTS } from '../../agents/agents';
import type { ChatActivity } from '../../agents/memory/records';
import { useHostAgents } from '../../hooks/useAgents';
import { SESSION_ICONS, STATE_TONES } from '../sessions/sessionAppearance';
import { Badge } from '../ui';

export function AgentBadge({
  agent,
  activity,
}: {
  agent: AgentId;
  activity: ChatActivity;
}) {
  const { t } = useTranslation();
  const { name } = AGENTS[agent];
  return activity === 'idle' ? (
    <Badge icon={SESSION_ICONS.agent} label={name} />
  ) : (
    <Badge
      icon={SESSION_ICONS.agent}
      tone={STATE_TONES[activity]}
      label={`${name} · ${t(`sessions.states.${activity}`)}`}
    />
  );
}

/** The remembered agent, and the other one too while it has the most urgent chat. */
export function HostAgentBadge({ hostId }: { hostId: string }) {
  const hostAgents = useHostAgents(hostId);
  if (!hostAgents) {
    return null;
  }
  const { rememberedAgent, mostUrgentChat, chats } = hostAgents;
  const getActivity = (agent: AgentId) =>
    [mostUrgentChat, ...chats].find(
      chat => chat?.agent === agent && chat.activity !== 'idle',
    )?.activity ?? 'idle';
  return [...new Set([rememberedAgent, mostUrgentChat?.agent])].map(
    agent =>
      agent && (
        <AgentBadge key={agent} agent={agent} activity={getActivity(agent)} />
      ),
  );
}
