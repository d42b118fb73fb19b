import type { SshClient } from '../../platform/remote/ssh';
import { buildCommandLine, filterStartupOutput } from './commandLine';
import type { HostConnection } from './HostConnection';
import { createCancellationError, runCommand } from './runCommand';
import type { ConnectionLease, LeaseOptions } from './types';

export function createLease(
  hostId: string,
  connection: HostConnection,
  { interactive = true }: LeaseOptions,
): ConnectionLease {
  const getClient = async () => (await connection.waitForLogin()).getClient();

  async function openSession<Session>(
    open: (client: SshClient) => Promise<Session>,
  ): Promise<Session> {
    return (await connection.waitForLogin()).openSession(open);
  }

  return {
    hostId,
    getStatus: () => connection.status,
    subscribe: listener => connection.subscribe(listener),
    async waitUntilConnected() {
      await connection.waitForLogin();
    },
    getLoginBanner: () => connection.login?.banner ?? '',
    openShell: (size, listener) =>
      openSession(client => client.openShell(size, listener)),
    async startCommand(command, listener, ptySize) {
      const commandLine = buildCommandLine(command, ptySize !== undefined);
      return openSession(client =>
        client.openExec(
          commandLine,
          filterStartupOutput(listener).listener,
          ptySize,
        ),
      );
    },
    runCommand: (command, options = {}) =>
      runCommand(
        (commandLine, listener) =>
          openSession(async client => {
            // A command that was cancelled while it waited for a reconnect must not run afterwards.
            if (options.signal?.aborted) {
              throw createCancellationError();
            }
            return client.openExec(commandLine, listener);
          }),
        command,
        options,
      ),
    getFileSystem: async () =>
      (await connection.waitForLogin()).getFileSystem(),
    openForward: async (options, listener) =>
      (await getClient()).openForward(options, listener),
    openDatabase: async options => (await getClient()).openDatabase(options),
    release: connection.addConsumer({ isInteractive: () => interactive }),
  };
}
