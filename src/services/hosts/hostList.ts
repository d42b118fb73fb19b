import { normalizeSearchText } from '../../utils/normalizeSearchText';
import type { ConnectionState } from '../connections/types';
import { formatHostAddress } from './formatHostAddress';
import type { Host, HostGroup } from './hostSchema';

export interface HostEntry {
  host: Host;
  group: HostGroup | undefined;
  searchText: string;
}

export interface HostSection {
  key: string;
  heading: 'pinned' | 'ungrouped' | HostGroup;
  hosts: Host[];
}

interface HostFilter {
  query: string;
  groupId?: string;
  /** When given, only these hosts match. */
  activeHostIds?: ReadonlySet<string>;
}

const nameCollator = new Intl.Collator('en', { numeric: true });

function sortHosts(hosts: readonly Host[]): Host[] {
  return [...hosts].sort((a, b) => nameCollator.compare(a.name, b.name));
}

/** Sorts and normalizes once, so that a keystroke in the search field only filters. */
export function indexHosts(
  hosts: readonly Host[],
  groups: HostGroup[],
): HostEntry[] {
  const groupsById = new Map<string | null, HostGroup>(
    groups.map(group => [group.id, group]),
  );
  return sortHosts(hosts).map(host => {
    const group = groupsById.get(host.groupId);
    return {
      host,
      group,
      searchText: normalizeSearchText(
        `${host.name} ${formatHostAddress(host)} ${group?.name ?? ''}`,
      ),
    };
  });
}

/** Every word of the query must occur in the name, address, username or group name. */
export function filterHosts(
  entries: HostEntry[],
  { query, groupId, activeHostIds }: HostFilter,
): HostEntry[] {
  const terms = normalizeSearchText(query).split(/\s+/);
  return entries.filter(
    ({ host, searchText }) =>
      (!groupId || host.groupId === groupId) &&
      (!activeHostIds || activeHostIds.has(host.id)) &&
      terms.every(term => searchText.includes(term)),
  );
}

/** Pinned hosts, then each group in the given order, then the rest. Empty sections are omitted. */
export function groupHosts(
  entries: HostEntry[],
  groups: HostGroup[],
): HostSection[] {
  const headings: HostSection['heading'][] = ['pinned', ...groups, 'ungrouped'];
  const hostsByHeading = new Map(
    headings.map(heading => [heading, [] as Host[]]),
  );
  for (const { host, group } of entries) {
    hostsByHeading
      .get(host.pinned ? 'pinned' : (group ?? 'ungrouped'))
      ?.push(host);
  }
  return [...hostsByHeading]
    .filter(([, hosts]) => hosts.length > 0)
    .map(([heading, hosts]) => ({
      key: typeof heading === 'string' ? heading : heading.id,
      heading,
      hosts,
    }));
}

/** The SSH hosts that `hostId` can jump through without forming a cycle. */
export function listJumpHostCandidates(
  hosts: readonly Host[],
  hostId: string | undefined,
): Host[] {
  const hostsById = new Map<string | null, Host>(
    hosts.map(host => [host.id, host]),
  );

  function collectChainIds(firstHost: Host): Set<string | undefined> {
    const chainIds = new Set<string>();
    let host: Host | undefined = firstHost;
    while (host && !chainIds.has(host.id)) {
      chainIds.add(host.id);
      host = hostsById.get(host.jumpHostId);
    }
    return chainIds;
  }

  return sortHosts(
    hosts.filter(
      host => host.protocol === 'ssh' && !collectChainIds(host).has(hostId),
    ),
  );
}

export function isActiveState(state: ConnectionState): boolean {
  return state !== 'closed' && state !== 'failed';
}
