import type { RemoteFileSystem } from '../../platform/remote/fileSystem';
import type { Remote } from '../../platform/remote/Remote';
import type { SshClient } from '../../platform/remote/ssh';
import { hasErrorCode, type AppError } from '../../utils/errors';
import type { Host } from '../hosts/hostSchema';
import { createClientPool } from './createClientPool';
import type { LoginMemory } from './createLoginMemory';
import { closeQuietly, onAbort, type Login, type LoginRequest } from './Login';
import type { LoginCredentials } from './LoginCredentials';
import type { LoginPrompter } from './LoginPrompter';

/** Allows for a cellular radio that needs two seconds to wake, since a false alarm costs a shell. */
const PROBE_TIMEOUT_MS = 4_000;

export interface LoginContext {
  host: Host;
  request: LoginRequest;
  prompter: LoginPrompter;
  credentials: LoginCredentials;
  memory: LoginMemory;
}

async function connectClient(
  createClient: Remote['createSshClient'],
  context: LoginContext,
  onDisconnect: (error: AppError, client: SshClient) => void,
): Promise<{ client: SshClient; banner: string }> {
  const { host, request, prompter, credentials, memory } = context;
  const { isPasswordSufficient, fallbackKeyId } = memory.getHints(host.id);
  const client: SshClient = await createClient(
    {
      hostname: host.hostname,
      port: host.port,
      username: host.username,
      authMethod: host.authMethod,
      trustedKeyAlgorithm: memory.getTrustedKey(host)?.algorithm,
      isPasswordSufficient,
    },
    {
      verifyHostKey: hostKey => credentials.verifyHostKey(hostKey),
      getPrivateKey: () => credentials.getPrivateKey(),
      getPassword: wasRejected => credentials.getPassword(wasRejected),
      answerChallenge: challenge => credentials.answerChallenge(challenge),
      onBanner: text => prompter.appendBanner(text, () => closeQuietly(client)),
      onDisconnect: error => onDisconnect(error, client),
    },
  );
  onAbort(request.signal, () => closeQuietly(client));
  try {
    await client.connect();
    return { client, banner: prompter.takeBanner() };
  } catch (error) {
    prompter.takeBanner();
    // The server's login grace time, or a switch to a password manager, can end the connection under a prompt.
    if (await prompter.waitForOpenQuestion()) {
      return connectClient(createClient, context, onDisconnect);
    }
    if (fallbackKeyId && hasErrorCode(error, 'keyRejected')) {
      await memory.updateHints(host.id, { fallbackKeyId: undefined });
    }
    throw prompter.takeError() ?? error;
  }
}

export async function openSshLogin(
  createClient: Remote['createSshClient'],
  context: LoginContext,
): Promise<Login> {
  const { client, banner } = await connectClient(
    createClient,
    context,
    context.request.onDisconnect,
  );
  const pool = createClientPool(
    client,
    async () =>
      (await connectClient(createClient, context, handleOverflowDisconnect))
        .client,
  );
  let fileSystem: Promise<RemoteFileSystem> | null = null;
  let fileSystemClient: SshClient | null = null;

  /** The login lasts as long as its first connection, whose shells must not end with another's. */
  function handleOverflowDisconnect(
    _error: AppError,
    lostClient: SshClient,
  ): void {
    pool.removeClient(lostClient);
    if (lostClient === fileSystemClient) {
      fileSystem = null;
    }
  }

  function openSftp(poolClient: SshClient): Promise<RemoteFileSystem> {
    fileSystemClient = poolClient;
    return poolClient.openSftp();
  }

  return {
    banner,
    getClient: () => client,
    openSession: pool.openSession,
    getFileSystem() {
      fileSystem ??= pool.openSession(openSftp).catch(error => {
        fileSystem = null;
        throw error;
      });
      return fileSystem;
    },
    async probeLink() {
      await Promise.allSettled(
        pool.listClients().map(poolClient => poolClient.ping(PROBE_TIMEOUT_MS)),
      );
    },
  };
}
