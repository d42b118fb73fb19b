import path from 'node:path';
import { findSystemProgram, type AccountOptions } from './practiceAccount';
import { startWithSshAccount, type SshAccount } from './sshAccount';
import { findFreePort } from './support/ports';
import { startProcess } from './support/startProcess';
import { runUnprivileged } from './support/unprivileged';

export type DropbearServer = Awaited<ReturnType<typeof startDropbearServer>>;

async function startDropbear(account: SshAccount) {
  const port = await findFreePort();
  const hostKeyPath = path.join(account.directory, 'host-key');
  const keyDescription = await runUnprivileged(
    findSystemProgram('dropbearkey', 'dropbear-bin'),
    ['-t', 'ed25519', '-f', hostKeyPath],
  );
  const dropbear = await startProcess({
    program: findSystemProgram('dropbear', 'dropbear-bin'),
    args: [
      // Foreground, log to stderr, and pass the environment on to sessions.
      ...['-F', '-E', '-e'],
      ...['-r', hostKeyPath],
      ...['-p', `${account.hostname}:${port}`],
      ...['-P', path.join(account.directory, 'dropbear.pid')],
    ],
    environment: account.sessionEnvironment,
    isReady: output => output.includes('Not backgrounding'),
  });
  return {
    port,
    readLog: dropbear.getOutput,
    getHostKey: async () => ({
      algorithm: 'ssh-ed25519',
      fingerprintSha256: /SHA256:\S+/.exec(keyDescription)![0],
    }),
    async stop(): Promise<void> {
      await dropbear.stop();
      await account.remove();
    },
  };
}

/** Starts Dropbear on loopback, with the same kind of account as `startSshServer`. */
export function startDropbearServer(options: AccountOptions = {}) {
  return startWithSshAccount(options, startDropbear);
}
