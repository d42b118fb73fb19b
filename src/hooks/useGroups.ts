import { useMemo } from 'react';
import { sortGroups } from '../services/hosts/createGroupService';
import type { HostGroup } from '../services/hosts/hostSchema';
import { useRecords } from './useRecords';
import { useServices } from './useServices';

/** In the user's order. */
export function useGroups(): HostGroup[] {
  const groups = useRecords(useServices().groups.collection);
  return useMemo(() => sortGroups(groups), [groups]);
}
