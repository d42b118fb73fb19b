import type { OpenSession } from '../services/sessions/types';
import type { TabDefinition } from './TabSession';
import type { TerminalTab } from './types';

export function createTab(
  id: string,
  { hostId, number, title, tag, startedAt, command }: TabDefinition,
  isDetached: boolean,
): TerminalTab {
  return {
    id,
    hostId,
    number,
    title,
    tag,
    startedAt,
    isCommand: command !== null,
    isPersistent: isDetached,
    status: { state: isDetached ? 'detached' : 'connecting' },
    hasNewOutput: false,
    notice: null,
  };
}

export function findFreeTabNumber(hostTabs: TerminalTab[]): number {
  const usedNumbers = new Set(hostTabs.map(tab => tab.number));
  let number = 1;
  while (usedNumbers.has(number)) {
    number++;
  }
  return number;
}

function getSessionState(tab: TerminalTab): OpenSession['state'] {
  const { state } = tab.status;
  if (state === 'ended') {
    return 'closed';
  }
  return state === 'connected' && tab.hasNewOutput ? 'unread' : state;
}

export function toOpenSession(tab: TerminalTab): OpenSession {
  return {
    id: tab.id,
    hostId: tab.hostId,
    kind: 'terminal',
    state: getSessionState(tab),
    title: tab.title ?? (tab.number > 1 ? String(tab.number) : undefined),
    startedAt: tab.startedAt,
  };
}
