import { createStore } from 'zustand/vanilla';
import type { ConnectionService } from '../../services/connections/createConnectionService';
import type { HostService } from '../../services/hosts/createHostService';
import { formatHostAddress } from '../../services/hosts/formatHostAddress';
import type { SecretService } from '../../services/secrets/createSecretService';
import type { StorageService } from '../../services/storage/createStorageService';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { AppError, toAppError } from '../../utils/errors';
import type { AgentId } from '../agentIds';
import { AGENTS } from '../agents';
import type { CliStatus, HostSetup } from '../types';
import { buildSignInCommand } from './buildSignInCommand';
import { createApiKeyStore } from './createApiKeyStore';
import { discoverClis, type Discovery } from './discoverClis';
import { buildInstallCommand } from './terminalCommands';

export type AgentSetup = Awaited<ReturnType<typeof createAgentSetup>>;

export interface SetupDependencies {
  storage: StorageService;
  secrets: SecretService;
  hosts: HostService;
  connections: ConnectionService;
}

interface HostCheck {
  discovery: Discovery | null;
  error: AppError | null;
  pendingCheck: Promise<void> | null;
  /** A check has succeeded on the current login. */
  isCurrent: boolean;
  runCheck(): Promise<void>;
}

export function createNotReadyError(agent: AgentId): AppError {
  return new AppError(
    'agentNotReady',
    `${agent} is not installed or not signed in`,
    {
      name: AGENTS[agent].name,
    },
  );
}

/** Which CLIs each host has, and with which credentials they run. */
export async function createAgentSetup({
  storage,
  secrets,
  hosts,
  connections,
}: SetupDependencies) {
  const apiKeys = await createApiKeyStore(storage, secrets);
  const checks = new Map<string, HostCheck>();

  function getCliStatus(
    hostId: string,
    discovery: Discovery,
    agent: AgentId,
  ): CliStatus {
    const cli = discovery.clis[agent];
    const usesApiKey = apiKeys.usesApiKey(hostId, agent);
    return {
      ...cli,
      usesApiKey,
      isReady: cli.version !== null && (cli.isSignedIn || usesApiKey),
    };
  }

  function toHostSetup(
    hostId: string,
    { discovery, error, pendingCheck }: HostCheck,
  ): HostSetup {
    return {
      isChecking: pendingCheck !== null,
      clis: discovery && {
        agentA: getCliStatus(hostId, discovery, 'agentA'),
        agentB: getCliStatus(hostId, discovery, 'agentB'),
      },
      homeDirectory: discovery?.homeDirectory ?? null,
      error,
    };
  }

  function computeState(): {
    hosts: ReadonlyMap<string, HostSetup>;
    agentsWithApiKey: AgentId[];
  } {
    return {
      hosts: new Map(
        [...checks].map(([hostId, check]) => [
          hostId,
          toHostSetup(hostId, check),
        ]),
      ),
      agentsWithApiKey: apiKeys.collection
        .listRecords()
        .map(record => record.id),
    };
  }

  const store = createStore(computeState);
  const refreshStore = () => store.setState(computeState());

  function createCheck(hostId: string): HostCheck {
    const check: HostCheck = {
      discovery: null,
      error: null,
      pendingCheck: null,
      isCurrent: false,
      runCheck: coalesceCalls(async () => {
        const lease = connections.acquireLease(hostId, { interactive: false });
        try {
          check.discovery = await discoverClis(lease);
          check.error = null;
          check.isCurrent = true;
        } catch (error) {
          check.error = toAppError(error);
        } finally {
          lease.release();
        }
      }),
    };
    checks.set(hostId, check);
    return check;
  }

  const getCheck = (hostId: string) =>
    checks.get(hostId) ?? createCheck(hostId);

  /** Never rejects: a failure is in the store. A check already under way is followed by another. */
  async function checkHost(hostId: string): Promise<void> {
    const check = getCheck(hostId);
    const pendingCheck = check.runCheck();
    check.pendingCheck = pendingCheck;
    refreshStore();
    await pendingCheck;
    if (check.pendingCheck === pendingCheck) {
      check.pendingCheck = null;
    }
    refreshStore();
  }

  /** Checks once per login. */
  async function ensureChecked(hostId: string): Promise<void> {
    const { isCurrent, pendingCheck } = getCheck(hostId);
    if (!isCurrent) {
      await (pendingCheck ?? checkHost(hostId));
    }
  }

  /** Uses an earlier login's result if it was good, so that a reconnect does not delay a run. */
  async function prepareRun(hostId: string, agent: AgentId) {
    const check = getCheck(hostId);
    const isReady = () =>
      check.discovery && getCliStatus(hostId, check.discovery, agent).isReady;
    if (!isReady()) {
      await (check.pendingCheck ?? checkHost(hostId));
    }
    if (!check.discovery || !isReady()) {
      throw check.error ?? createNotReadyError(agent);
    }
    return {
      ...check.discovery,
      apiKey: await apiKeys.readApiKey(hostId, agent),
    };
  }

  const getSearchPath = (hostId: string) =>
    checks.get(hostId)?.discovery?.searchPath ?? '';

  apiKeys.collection.store.subscribe(refreshStore);
  connections.store.subscribe(({ statuses }) =>
    checks.forEach((check, hostId) => {
      check.isCurrent &&= statuses.get(hostId)?.state === 'connected';
    }),
  );
  hosts.collection.subscribeToChanges(changes => {
    for (const { id, previous, current } of changes) {
      if (
        !current ||
        (previous && formatHostAddress(previous) !== formatHostAddress(current))
      ) {
        checks.delete(id);
        // The user chose to send the key to the old address, not to the new one.
        void Promise.allSettled([apiKeys.revokeHost(id)]);
      }
    }
    refreshStore();
  });

  return {
    store,
    checkHost,
    ensureChecked,
    prepareRun,
    getSearchPath,
    saveApiKey: apiKeys.saveApiKey,
    deleteApiKey: apiKeys.deleteApiKey,
    setUsesApiKey: apiKeys.setUsesApiKey,
    buildInstallCommand: (hostId: string, agent: AgentId) =>
      buildInstallCommand(agent, getSearchPath(hostId)),
    buildSignInCommand: (hostId: string, agent: AgentId) =>
      buildSignInCommand(agent, getSearchPath(hostId)),
  };
}
