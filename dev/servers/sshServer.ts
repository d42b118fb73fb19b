import { rmSync } from 'node:fs';
import path from 'node:path';
import type { AccountOptions } from './practiceAccount';
import {
  ensureKeyPair,
  runSshKeygen,
  startWithSshAccount,
  type KeyType,
  type SshAccount,
} from './sshAccount';
import { configurePam, generateOneTimeCodes, removePamCopies } from './sshdPam';
import { findFreePort } from './support/ports';
import { findProgram } from './support/programs';
import { startProcess, type ServerProcess } from './support/startProcess';
import {
  createUnprivilegedDirectory,
  runUnprivileged,
} from './support/unprivileged';

export const HOST_KEY_DIRECTORY_NAME = 'host-keys';

interface SshdSettings {
  /** Defaults to ed25519 only. */
  hostKeyTypes?: KeyType[];
  /** sshd_config lines. Each replaces the default with the same keyword. */
  configLines?: string[];
}

export interface SshServerOptions extends AccountOptions, SshdSettings {
  port?: number;
  /**
   * `keyboardInteractive` asks for the password in a challenge, and `passwordAndCode` follows it
   * with "Verification code: ". The key login works in every mode.
   */
  authentication?: 'password' | 'keyboardInteractive' | 'passwordAndCode';
}

export type SshServer = Awaited<ReturnType<typeof startSshServer>>;

function buildDefaultConfig(account: SshAccount, usesPam: boolean): string[] {
  const variables = Object.entries(account.sessionEnvironment).map(
    ([name, value]) => JSON.stringify(`${name}=${value}`),
  );
  return [
    `ListenAddress ${account.hostname}`,
    'PidFile none',
    // Logs every authentication attempt, failed ones included.
    'LogLevel VERBOSE',
    'StrictModes no',
    'MaxStartups 200',
    'PrintMotd no',
    'PrintLastLog no',
    `AllowUsers ${account.username}`,
    `UsePAM ${usesPam ? 'yes' : 'no'}`,
    `KbdInteractiveAuthentication ${usesPam ? 'yes' : 'no'}`,
    `PasswordAuthentication ${usesPam ? 'no' : 'yes'}`,
    'Subsystem sftp internal-sftp',
    `SetEnv ${variables.join(' ')}`,
  ];
}

function mergeConfig(defaults: string[], overrides: string[]): string {
  const getKeyword = (line: string) => line.split(' ')[0];
  const overriddenKeywords = new Set(overrides.map(getKeyword));
  const retainedDefaults = defaults.filter(
    line => !overriddenKeywords.has(getKeyword(line)),
  );
  return `${[...retainedDefaults, ...overrides].join('\n')}\n`;
}

async function spawnSshd(args: string[], environment: Record<string, string>) {
  const program = findProgram('sshd', 'openssh-server');
  // OpenSSH 9.8 and later block an address after failed logins. Earlier ones reject the option.
  const argsWithoutPenalties = [...args, '-o', 'PerSourcePenalties=no'];
  const supportedArgs = await runUnprivileged(
    program,
    ['-t', ...argsWithoutPenalties],
    { environment },
  ).then(
    () => argsWithoutPenalties,
    () => args,
  );
  return startProcess({
    program,
    args: ['-D', '-e', ...supportedArgs],
    environment,
    isReady: output => output.includes('Server listening on'),
  });
}

async function startSshd(account: SshAccount, options: SshServerOptions) {
  const { authentication = 'password', port = await findFreePort() } = options;
  let { hostKeyTypes = ['ed25519'], configLines = [] } = options;
  const usesPam = authentication !== 'password';
  const oneTimeCodes =
    authentication === 'passwordAndCode' ? generateOneTimeCodes() : [];
  const environment = usesPam
    ? configurePam(account, oneTimeCodes)
    : account.nssEnvironment;
  const hostKeyDirectory = path.join(
    account.directory,
    HOST_KEY_DIRECTORY_NAME,
  );
  const getHostKeyPath = (type: KeyType) => path.join(hostKeyDirectory, type);
  const launches: ServerProcess[] = [];

  async function launchSshd(): Promise<void> {
    createUnprivilegedDirectory(hostKeyDirectory);
    await Promise.all(
      hostKeyTypes.map(type =>
        ensureKeyPair(account, getHostKeyPath(type), type),
      ),
    );
    const defaults = [
      `Port ${port}`,
      ...hostKeyTypes.map(type => `HostKey "${getHostKeyPath(type)}"`),
      ...buildDefaultConfig(account, usesPam),
    ];
    const configPath = account.writeFile(
      path.join(account.directory, 'sshd_config'),
      mergeConfig(defaults, configLines),
    );
    launches.push(await spawnSshd(['-f', configPath], environment));
  }

  await launchSshd();
  return {
    port,
    /** The log since the last start or restart. */
    readLog: () => launches.at(-1)!.getOutput(),
    issueOneTimeCode: () => oneTimeCodes.pop(),
    async getHostKey(type: KeyType = hostKeyTypes[0]!) {
      const publicKeyPath = `${getHostKeyPath(type)}.pub`;
      const description = await runSshKeygen(account, [
        '-l',
        '-f',
        publicKeyPath,
      ]);
      return {
        algorithm: account.readFile(publicKeyPath).split(' ')[0]!,
        fingerprintSha256: description.split(' ')[1]!,
      };
    },
    /** Drops every connection and listens on the same port. Detached processes keep running. */
    async restart(changes: SshdSettings & { replaceHostKeys?: boolean } = {}) {
      await launches.at(-1)!.killAttachedProcesses();
      hostKeyTypes = changes.hostKeyTypes ?? hostKeyTypes;
      configLines = changes.configLines ?? configLines;
      if (changes.replaceHostKeys) {
        rmSync(hostKeyDirectory, { recursive: true });
      }
      await launchSshd();
    },
    /** Ends every process started through the server and removes its scratch directory. */
    async stop(): Promise<void> {
      await Promise.all(launches.map(launch => launch.stop()));
      removePamCopies(account);
      await account.remove();
    },
  };
}

/** Starts OpenSSH on loopback, unprivileged, for one account with a scratch home. */
export function startSshServer(options: SshServerOptions = {}) {
  return startWithSshAccount(options, account => startSshd(account, options));
}
