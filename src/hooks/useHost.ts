import { useStore } from 'zustand';
import type { Host } from '../services/hosts/hostSchema';
import { useServices } from './useServices';

/** `undefined` once the host is deleted, which sync can do at any time. */
export function useHost(hostId: string | undefined): Host | undefined {
  return useStore(useServices().hosts.collection.store, state =>
    hostId ? state.records.get(hostId) : undefined,
  );
}
