import { useStore } from 'zustand';
import type { ConnectionStatus } from '../services/connections/types';
import { useServices } from './useServices';

const CLOSED_STATUS: ConnectionStatus = { state: 'closed' };

export function useConnectionStatus(hostId: string): ConnectionStatus {
  return useStore(
    useServices().connections.store,
    state => state.statuses.get(hostId) ?? CLOSED_STATUS,
  );
}
