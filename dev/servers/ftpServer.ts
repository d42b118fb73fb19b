import path from 'node:path';
import {
  createPracticeAccount,
  type AccountOptions,
  type PracticeAccount,
} from './practiceAccount';
import { createPracticeProject } from './practiceProject';
import { findFreePort, LOOPBACK_ADDRESS } from './support/ports';
import { findProgram } from './support/programs';
import { startProcess } from './support/startProcess';

export interface FtpServerOptions extends AccountOptions {
  port?: number;
  /** Added to proftpd.conf. */
  configLines?: string[];
}

function writeConfig(
  account: PracticeAccount,
  port: number,
  configLines: string[],
): string {
  const getPath = (name: string) => path.join(account.directory, name);
  // ProFTPD refuses an account file that others can read.
  const passwdPath = account.writeFile(
    getPath('ftp-passwd'),
    account.readFile(account.nssEnvironment.NSS_WRAPPER_PASSWD),
    0o600,
  );
  const lines = [
    'ServerType standalone',
    `DefaultAddress ${LOOPBACK_ADDRESS}`,
    'SocketBindTight on',
    `Port ${port}`,
    'UseIPv6 off',
    'UseReverseDNS off',
    `User ${account.username}`,
    `Group ${account.username}`,
    `PidFile "${getPath('proftpd.pid')}"`,
    `ScoreboardFile "${getPath('proftpd.scoreboard')}"`,
    'DelayEngine off',
    'DelayTable none',
    'ControlsEngine off',
    'CapabilitiesEngine off',
    'WtmpLog off',
    'TransferLog none',
    'AuthOrder mod_auth_file.c',
    `AuthUserFile "${passwdPath}"`,
    'RequireValidShell off',
    'AllowOverwrite on',
    'Umask 022',
    ...configLines,
  ];
  return account.writeFile(getPath('proftpd.conf'), `${lines.join('\n')}\n`);
}

/** Starts ProFTPD on loopback, unprivileged, for one account with a scratch home. */
export async function startFtpServer(options: FtpServerOptions = {}) {
  const program = findProgram('proftpd', 'proftpd-core');
  const { port = await findFreePort(), configLines = [] } = options;
  const account = await createPracticeAccount(options);
  try {
    const projectDirectory = await createPracticeProject(account);
    const server = await startProcess({
      program,
      args: [
        '-n',
        '-S',
        LOOPBACK_ADDRESS,
        '-c',
        writeConfig(account, port, configLines),
      ],
      environment: account.nssEnvironment,
      isReady: output => output.includes('STARTUP'),
    });
    return {
      ...account,
      hostname: LOOPBACK_ADDRESS,
      port,
      projectDirectory,
      readLog: server.getOutput,
      async stop(): Promise<void> {
        await server.stop();
        await account.remove();
      },
    };
  } catch (error) {
    await account.remove();
    throw error;
  }
}
