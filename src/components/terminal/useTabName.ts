import { useHost } from '../../hooks/useHost';
import type { TerminalTab } from '../../terminal/types';

/** `suffix` tells a host's tabs apart, so it is drawn even when `baseName` is truncated. */
export function useTabName({ hostId, title, number }: TerminalTab) {
  const hostName = useHost(hostId)?.name ?? '';
  const baseName = title ?? hostName;
  const suffix = title === null && number > 1 ? String(number) : '';
  return { baseName, suffix, name: `${baseName} ${suffix}`.trim() };
}
