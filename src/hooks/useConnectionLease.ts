import { useEffect, useState } from 'react';
import type { ConnectionLease } from '../services/connections/types';
import { useServices } from './useServices';

/** Holds the host's login while the component is mounted. `null` on the first render. */
export function useConnectionLease(hostId: string): ConnectionLease | null {
  const { connections } = useServices();
  const [lease, setLease] = useState<ConnectionLease | null>(null);
  useEffect(() => {
    const acquiredLease = connections.acquireLease(hostId);
    setLease(acquiredLease);
    return acquiredLease.release;
  }, [connections, hostId]);
  return lease?.hostId === hostId ? lease : null;
}
