import type { SshClient } from '../../platform/remote/ssh';
import { AppError, hasErrorCode } from '../../utils/errors';

/** 80 sessions under OpenSSH's default MaxSessions, and still usable under `MaxSessions 1`. */
const MAX_CLIENT_COUNT = 8;

/** Spreads session channels over connections, adding one when the server refuses on all of them. */
export function createClientPool(
  firstClient: SshClient,
  connectClient: () => Promise<SshClient>,
) {
  /** The client that last accepted a session comes first, which saves a refused round trip. */
  let clients = [firstClient];
  let pendingClient: Promise<void> | null = null;
  let hasOpenedSession = false;
  const pendingSessions = new Set<Promise<unknown>>();

  function removeClient(client: SshClient): void {
    clients = clients.filter(other => other !== client);
  }

  function moveToFront(client: SshClient): void {
    if (clients.includes(client)) {
      removeClient(client);
      clients.unshift(client);
    }
  }

  async function addClient(): Promise<void> {
    if (!hasOpenedSession) {
      await Promise.allSettled([...pendingSessions]);
    }
    // A server that has granted no session at all would refuse on a new connection too.
    if (!hasOpenedSession || clients.length >= MAX_CLIENT_COUNT) {
      throw new AppError(
        'channelRefused',
        `The server refused a session on ${clients.length} connection(s)`,
      );
    }
    pendingClient ??= connectClient()
      .then(client => {
        clients.unshift(client);
      })
      .finally(() => {
        pendingClient = null;
      });
    await pendingClient;
  }

  async function openSession<Session>(
    open: (client: SshClient) => Promise<Session>,
  ): Promise<Session> {
    const fullClients = new Set<SshClient>();
    while (true) {
      const client = clients.find(candidate => !fullClients.has(candidate));
      if (!client) {
        await addClient();
        continue;
      }
      const pendingSession = open(client);
      pendingSessions.add(pendingSession);
      try {
        const session = await pendingSession;
        hasOpenedSession = true;
        moveToFront(client);
        return session;
      } catch (error) {
        if (!hasErrorCode(error, 'channelRefused')) {
          throw error;
        }
        fullClients.add(client);
      } finally {
        pendingSessions.delete(pendingSession);
      }
    }
  }

  return { openSession, removeClient, listClients: () => clients };
}
