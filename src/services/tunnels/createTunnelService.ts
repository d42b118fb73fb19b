import { createStore } from 'zustand/vanilla';
import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import type { ConnectionService } from '../connections/createConnectionService';
import type { ConnectionState } from '../connections/types';
import type { PlanService } from '../plan/createPlanService';
import type { SessionSource } from '../sessions/types';
import type { StorageService } from '../storage/createStorageService';
import { runTunnel } from './runTunnel';
import { formatTunnel, tunnelSchema, type Tunnel } from './tunnelSchema';

export interface TunnelStatus {
  /** `closed` means stopped. In any other state, the tunnel reopens with its host's login. */
  state: ConnectionState;
  /** Why it stopped, or why the last connection did not reach the target. */
  error: AppError | null;
}

interface ActiveTunnel {
  tunnel: Tunnel;
  startedAt: number;
  stop(): void;
}

interface Dependencies {
  storage: StorageService;
  plan: PlanService;
  connections: ConnectionService;
}

const STOPPED_STATUS: TunnelStatus = { state: 'closed', error: null };

export async function createTunnelService({
  storage,
  plan,
  connections,
}: Dependencies) {
  const collection = await storage.openCollection({
    name: 'tunnels',
    schema: tunnelSchema,
  });
  const store = createStore<{ statuses: ReadonlyMap<string, TunnelStatus> }>(
    () => ({ statuses: new Map() }),
  );
  const activeTunnels = new Map<string, ActiveTunnel>();

  const getStatus = (tunnelId: string) =>
    store.getState().statuses.get(tunnelId) ?? STOPPED_STATUS;

  function updateStatus(tunnelId: string, changes: Partial<TunnelStatus>) {
    const status = { ...getStatus(tunnelId), ...changes };
    store.setState(({ statuses }) => ({
      statuses: new Map(statuses).set(tunnelId, status),
    }));
  }

  function findPortConflict({ id, localPort }: Tunnel): AppError | null {
    const isTaken = [...activeTunnels.values()].some(
      ({ tunnel }) => tunnel.id !== id && tunnel.localPort === localPort,
    );
    return isTaken
      ? new AppError(
          'tunnelPortTaken',
          `An active tunnel has localPort ${localPort}`,
        )
      : null;
  }

  function stopTunnel(tunnelId: string, error: AppError | null = null): void {
    activeTunnels.get(tunnelId)?.stop();
    activeTunnels.delete(tunnelId);
    updateStatus(tunnelId, { state: 'closed', error });
  }

  /** Never throws: a failure becomes the tunnel's status. */
  function startTunnel(tunnel: Tunnel): void {
    const { id } = tunnel;
    const conflict = findPortConflict(tunnel);
    stopTunnel(id, conflict);
    if (conflict) {
      return;
    }
    const activeTunnel = { tunnel, startedAt: Date.now(), stop: () => {} };
    // Registered first, because `runTunnel` can report a state before it returns.
    activeTunnels.set(id, activeTunnel);
    updateStatus(id, { state: 'connecting' });
    activeTunnel.stop = runTunnel(
      tunnel,
      connections.acquireLease(tunnel.hostId),
      {
        onStateChange: state => updateStatus(id, { state, error: null }),
        onTargetResult: error => updateStatus(id, { error }),
        onEnd: error => stopTunnel(id, error),
      },
    );
  }

  /** Without `id`, adds a tunnel. An active tunnel restarts with the new fields. */
  async function saveTunnel(
    fields: Omit<Tunnel, 'id'>,
    id: string = createId(),
  ): Promise<Tunnel> {
    const tunnel = { ...fields, id };
    const conflict = activeTunnels.has(id) && findPortConflict(tunnel);
    if (conflict) {
      throw conflict;
    }
    await collection.saveRecord(tunnel);
    if (activeTunnels.has(id)) {
      startTunnel(tunnel);
    } else {
      updateStatus(id, STOPPED_STATUS);
    }
    return tunnel;
  }

  function deleteTunnels(tunnels: Tunnel[]): Promise<void> {
    tunnels.forEach(tunnel => stopTunnel(tunnel.id));
    return collection.deleteRecords(tunnels.map(tunnel => tunnel.id));
  }

  plan.store.subscribe(() => {
    if (!plan.isPro()) {
      activeTunnels.forEach(({ tunnel }) => stopTunnel(tunnel.id));
    }
  });

  const sessionSource: SessionSource = {
    listSessions: () =>
      [...activeTunnels.values()].map(({ tunnel, startedAt }) => ({
        id: tunnel.id,
        hostId: tunnel.hostId,
        kind: 'tunnel',
        state: getStatus(tunnel.id).state,
        title: formatTunnel(tunnel),
        startedAt,
      })),
    subscribe: store.subscribe,
    closeSession: stopTunnel,
  };

  return {
    collection,
    store,
    sessionSource,
    getStatus,
    startTunnel,
    stopTunnel,
    saveTunnel,
    deleteTunnel: (tunnel: Tunnel) => deleteTunnels([tunnel]),
    deleteHostData: (hostId: string) =>
      deleteTunnels(
        collection.listRecords().filter(tunnel => tunnel.hostId === hostId),
      ),
  };
}
