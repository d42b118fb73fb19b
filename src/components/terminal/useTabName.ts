import { useHost } from '../../hooks/useHost';
import type { TerminalTab } from '../../terminal/types';

/** `suffix` tells a host's tabs apart, so it is drawn even when `baseName` is truncated. */
export function getTabName({ title, number }: TerminalTab, hostName = '') {
  const baseName = title ?? hostName;
  const suffix = title === null && number > 1 ? String(number) : '';
  return { baseName, suffix, name: `${baseName} ${suffix}`.trim() };
}

export function useTabName(tab: TerminalTab) {
  return getTabName(tab, useHost(tab.hostId)?.name);
}
