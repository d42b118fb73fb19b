import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { ConnectionLease } from '../services/connections/types';
import { useConnectionLease } from './useConnectionLease';
import { useConnectionStatus } from './useConnectionStatus';
import { useServices } from './useServices';

interface Options<Data> {
  hostId: string;
  key: unknown[];
  fetchData(lease: ConnectionLease, signal: AbortSignal): Promise<Data>;
  isFocused: boolean;
  intervalMs?: number;
}

/** Reads from a server while the screen is visible and connected, and again when it next is. */
export function useServerQuery<Data>({
  hostId,
  key,
  fetchData,
  isFocused,
  intervalMs,
}: Options<Data>) {
  const lease = useConnectionLease(hostId);
  const isConnected = useConnectionStatus(hostId).state === 'connected';
  const isAppVisible = useStore(
    useServices().lock.store,
    state => state.isAppActive && !state.isLocked,
  );
  return useQuery({
    queryKey: [...key, hostId],
    queryFn: lease ? ({ signal }) => fetchData(lease, signal) : skipToken,
    enabled: isFocused && isAppVisible && isConnected,
    refetchInterval: intervalMs,
    gcTime: 0,
  });
}
