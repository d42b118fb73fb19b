import { formatAddress } from '../../utils/formatAddress';
import type { Host } from './hostSchema';

export function formatHostAddress(
  host: Pick<Host, 'username' | 'hostname' | 'port'>,
): string {
  return `${host.username}@${formatAddress(host)}`;
}
