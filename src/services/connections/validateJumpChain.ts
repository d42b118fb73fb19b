import { AppError } from '../../utils/errors';
import type { Host } from '../hosts/hostSchema';

/** Throws unless each jump host on the way to `target` exists, speaks SSH and appears once. */
export function validateJumpChain(
  target: Host,
  getHost: (hostId: string) => Host | undefined,
): void {
  const visitedIds = new Set([target.id]);
  let host = target;
  while (host.jumpHostId) {
    const jumpHost = getHost(host.jumpHostId);
    if (!jumpHost || jumpHost.protocol === 'ftp') {
      throw new AppError(
        'jumpHostMissing',
        `jumpHostId "${host.jumpHostId}" is not an SSH host`,
        { name: host.name },
      );
    }
    if (visitedIds.has(jumpHost.id)) {
      throw new AppError(
        'jumpHostCycle',
        `jumpHostId "${jumpHost.id}" forms a cycle`,
        { name: host.name },
      );
    }
    visitedIds.add(jumpHost.id);
    host = jumpHost;
  }
}
