import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../platform/Platform';
import type { Remote } from '../../platform/remote/Remote';
import { AppError, hasErrorCode } from '../../utils/errors';
import type { Host } from '../hosts/hostSchema';
import type { StorageService } from '../storage/createStorageService';
import { createLease } from './createLease';
import { createLoginMemory } from './createLoginMemory';
import { createPromptQueue } from './createPromptQueue';
import {
  DEFAULT_CONNECTION_DELAYS,
  HostConnection,
  isTransientError,
  type ConnectionDelays,
} from './HostConnection';
import { onAbort, type Login, type LoginRequest } from './Login';
import {
  listLoginKeyIds,
  LoginCredentials,
  type AcceptedAnswers,
  type CredentialSources,
} from './LoginCredentials';
import { LoginPrompter } from './LoginPrompter';
import { openFtpLogin } from './openFtpLogin';
import { openSshLogin } from './openSshLogin';
import type { ConnectionStatus, LeaseOptions } from './types';
import { validateJumpChain } from './validateJumpChain';

export type ConnectionService = Awaited<
  ReturnType<typeof createConnectionService>
>;

interface Dependencies extends Omit<CredentialSources, 'memory'> {
  platform: Pick<Platform, 'remote' | 'network' | 'lifecycle'>;
  storage: StorageService;
  delays?: Partial<ConnectionDelays>;
}

/** Whether a login made for `previous` reaches the wrong server or account for `current`. */
function isTargetChanged(previous: Host, current: Host): boolean {
  const fields = ['hostname', 'port', 'username', 'jumpHostId'] as const;
  return (
    fields.some(field => previous[field] !== current[field]) ||
    (previous.protocol === 'ftp') !== (current.protocol === 'ftp')
  );
}

export async function createConnectionService({
  platform,
  storage,
  secrets,
  hosts,
  keys,
  delays,
}: Dependencies) {
  const { remote, network, lifecycle } = platform;
  const memory = await createLoginMemory(storage);
  const promptQueue = createPromptQueue();
  const connections = new Map<string, HostConnection>();
  /** In memory only, until the host is disconnected, edited or refused. */
  const unsavedAnswers = new Map<string, AcceptedAnswers>();
  /** A host with no entry is `closed`. */
  const store = createStore<{
    statuses: ReadonlyMap<string, ConnectionStatus>;
  }>(() => ({ statuses: new Map() }));

  function handleStatusChange(hostId: string, status: ConnectionStatus): void {
    if (
      status.state === 'closed' ||
      (status.state === 'failed' && !isTransientError(status.error))
    ) {
      unsavedAnswers.delete(hostId);
    }
    store.setState(({ statuses }) => ({
      statuses: new Map(statuses).set(hostId, status),
    }));
  }

  function getConnection(hostId: string): HostConnection {
    let connection = connections.get(hostId);
    if (!connection) {
      connection = new HostConnection(
        request => openLogin(hostId, request).catch(explainOfflineError),
        {
          ...DEFAULT_CONNECTION_DELAYS,
          ...delays,
        },
      );
      connection.subscribe(status => handleStatusChange(hostId, status));
      connections.set(hostId, connection);
    }
    return connection;
  }

  /** With no network, the system reports an unknown name or a missing route, which would mislead. */
  function explainOfflineError(error: unknown): never {
    if (
      !network.isConnected() &&
      hasErrorCode(
        error,
        'unknownHostname',
        'hostUnreachable',
        'connectionTimedOut',
        'connectionFailed',
      )
    ) {
      throw new AppError('deviceOffline', 'No network is attached');
    }
    throw error;
  }

  function getClientFactory(
    host: Host,
    request: LoginRequest,
  ): Remote['createSshClient'] {
    if (!host.jumpHostId) {
      return (options, listener) => remote.createSshClient(options, listener);
    }
    validateJumpChain(host, hosts.getHost);
    const jumpConnection = getConnection(host.jumpHostId);
    onAbort(request.signal, jumpConnection.addConsumer(request));
    if (!request.isReconnect && request.isInteractive()) {
      jumpConnection.retry();
    }
    return async (options, listener) =>
      (await jumpConnection.waitForLogin())
        .getClient()
        .createJumpClient(options, listener);
  }

  async function openLogin(
    hostId: string,
    request: LoginRequest,
  ): Promise<Login> {
    const host = hosts.requireUsableHost(hostId);
    const prompter = new LoginPrompter(promptQueue, host, request);
    const credentials = new LoginCredentials(
      { hosts, keys, secrets, memory },
      host,
      prompter,
      unsavedAnswers.get(hostId),
    );
    const context = { host, request, prompter, credentials, memory };
    const login = await (host.protocol === 'ftp'
      ? openFtpLogin(remote, context)
      : openSshLogin(getClientFactory(host, request), context));
    if (!request.signal.aborted && request.isInteractive()) {
      unsavedAnswers.set(hostId, credentials.getUnsavedAnswers());
      // A full disk on the device must not lock the user out. An unsaved answer is asked for again.
      hosts.markHostUsed(hostId).catch(() => {});
      await credentials.saveAcceptedAnswers().catch(() => {});
    }
    return login;
  }

  const disconnectHost = (hostId: string): void =>
    connections.get(hostId)?.close();

  network.subscribe(isConnected => {
    if (isConnected) {
      connections.forEach(connection => connection.recover());
    }
  });
  let wasInBackground = lifecycle.getState() === 'background';
  lifecycle.subscribe(state => {
    if (state !== 'active') {
      wasInBackground ||= state === 'background';
      return;
    }
    for (const connection of connections.values()) {
      // A system prompt suspends no socket, and a probe during a brief stall would cost a shell.
      if (wasInBackground || !connection.login) {
        connection.recover();
      }
    }
    wasInBackground = false;
  });
  // The store changes before the record is persisted, and a reconnect in between would read the new one.
  hosts.collection.store.subscribe((state, previousState) => {
    for (const id of connections.keys()) {
      const current = state.records.get(id);
      const previous = previousState.records.get(id);
      if (previous && !current) {
        disconnectHost(id);
      } else if (previous && current && previous !== current) {
        const hasNewTarget = isTargetChanged(previous, current);
        if (hasNewTarget || previous.keyId !== current.keyId) {
          unsavedAnswers.delete(id);
        }
        connections.get(id)?.handleHostEdit(hasNewTarget);
      }
    }
  });

  return {
    store,
    promptStore: promptQueue.store,
    /** Never throws: a host that cannot connect gives the lease a `failed` status. */
    acquireLease: (hostId: string, options: LeaseOptions = {}) =>
      createLease(hostId, getConnection(hostId), options),
    retryConnection: (hostId: string): void => getConnection(hostId).retry(),
    /** Existing leases stay `closed` until a retry or a new lease. */
    disconnectHost,
    /** The key that `host` logs in with on this device, if any. */
    getLoginKeyId: (host: Host) => listLoginKeyIds({ keys, memory }, host)[0],
    async deleteHostData(hostId: string): Promise<void> {
      disconnectHost(hostId);
      await memory.deleteHostRecords(hostId);
    },
  };
}
