import { useStore } from 'zustand';
import type { HostAgents, HostSetup } from '../agents/types';
import { useServices } from './useServices';

/** `undefined` once the host is deleted. */
export function useHostAgents(hostId: string): HostAgents | undefined {
  return useStore(useServices().agents.store, state => state.hosts.get(hostId));
}

/** `undefined` until a check of the host has started. */
export function useHostSetup(hostId: string): HostSetup | undefined {
  return useStore(useServices().agents.setup.store, state =>
    state.hosts.get(hostId),
  );
}

export function useAgentsWithApiKey() {
  return useStore(
    useServices().agents.setup.store,
    state => state.agentsWithApiKey,
  );
}
