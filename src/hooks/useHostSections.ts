import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  filterHosts,
  groupHosts,
  indexHosts,
  isActiveState,
  type HostSection,
} from '../services/hosts/hostList';
import { useGroups } from './useGroups';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

interface Filter {
  query: string;
  groupId: string | undefined;
  isActiveOnly: boolean;
}

export function useHostSections({
  query,
  groupId,
  isActiveOnly,
}: Filter): HostSection[] {
  const { hosts, connections } = useServices();
  const hostRecords = useRecords(hosts.collection);
  const groups = useGroups();
  const statuses = useStore(connections.store, state =>
    isActiveOnly ? state.statuses : undefined,
  );
  const entries = useMemo(
    () => indexHosts(hostRecords, groups),
    [hostRecords, groups],
  );

  return useMemo(() => {
    const activeHostIds =
      statuses &&
      new Set(
        [...statuses]
          .filter(([, status]) => isActiveState(status.state))
          .map(([hostId]) => hostId),
      );
    return groupHosts(
      filterHosts(entries, { query, groupId, activeHostIds }),
      groups,
    );
  }, [entries, groups, query, groupId, statuses]);
}
