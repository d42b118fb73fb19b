import { AGENT_IDS, type AgentId } from '../../agents/agentIds';
import type { TerminalService } from '../../terminal/createTerminalService';
import type { OpenTabOptions } from '../../terminal/types';

const SETUP_STEPS = ['install', 'signIn'] as const;

export interface SetupTask {
  step: (typeof SETUP_STEPS)[number];
  agent: AgentId;
}

export function formatSetupTag({ step, agent }: SetupTask): string {
  return `agentSetup:${step}:${agent}`;
}

export function parseSetupTag(tag: string | null): SetupTask | undefined {
  return SETUP_STEPS.flatMap(step =>
    AGENT_IDS.map(agent => ({ step, agent })),
  ).find(task => formatSetupTag(task) === tag);
}

/** Selects the host's running tab with `options.tag`, or opens one that outlives the connection. */
export function showCommandTab(
  terminal: TerminalService,
  options: OpenTabOptions & { tag: string },
): void {
  const runningTab = terminal.store
    .getState()
    .tabs.find(
      ({ hostId, tag, status }) =>
        hostId === options.hostId &&
        tag === options.tag &&
        status.state !== 'ended',
    );
  if (runningTab) {
    terminal.selectTab(runningTab.id);
  } else {
    terminal.openTab({ ...options, keepRunning: true });
  }
}
