import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type {
  DatabaseEngine,
  DatabaseOptions,
} from '../../src/platform/remote/database';
import { readDatabaseUrl } from './databaseUrl';
import { createPracticeAccount, type PracticeAccount } from './practiceAccount';
import { findFreePort, LOOPBACK_ADDRESS } from './support/ports';
import { findProgram } from './support/programs';
import { startProcess } from './support/startProcess';
import { runUnprivileged } from './support/unprivileged';

export interface DatabaseServer {
  options: DatabaseOptions;
  stop(): Promise<void>;
}

interface ScratchInstance {
  account: PracticeAccount;
  port: number;
  requiresTls: boolean;
}

/** Debian keeps the server's programs off PATH, in a directory per version. */
function findPostgresProgram(name: string): string {
  const root = '/usr/lib/postgresql';
  const versions = existsSync(root) ? readdirSync(root).reverse() : [];
  return findProgram(
    name,
    'postgresql',
    versions.map(version => path.join(root, version, 'bin')),
  );
}

async function startPostgres({ account, port, requiresTls }: ScratchInstance) {
  const dataDirectory = account.resolvePath('data');
  const environment = account.nssEnvironment;
  await runUnprivileged(
    findPostgresProgram('initdb'),
    [
      `--pgdata=${dataDirectory}`,
      `--username=${account.username}`,
      `--pwfile=${account.writeFile('password', account.password)}`,
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    { environment },
  );
  account.writeFile(
    'data/pg_hba.conf',
    requiresTls
      ? 'hostssl all all all scram-sha-256\n'
      : 'host all all all scram-sha-256\n',
  );
  return startProcess({
    program: findPostgresProgram('postgres'),
    args: [
      ...['-D', dataDirectory, '-h', LOOPBACK_ADDRESS, '-p', String(port)],
      '--unix_socket_directories=',
      '--fsync=off',
    ],
    environment,
    isReady: output => output.includes('ready to accept connections'),
    // SIGTERM would wait for every client to disconnect.
    stopSignal: 'SIGINT',
  });
}

async function startMariadb({ account, port, requiresTls }: ScratchInstance) {
  const commonArgs = [
    '--no-defaults',
    `--datadir=${account.resolvePath('data')}`,
    `--tmpdir=${account.directory}`,
    '--innodb-log-file-size=16M',
    '--innodb-flush-log-at-trx-commit=0',
    '--skip-name-resolve',
  ];
  const environment = account.nssEnvironment;
  await runUnprivileged(
    findProgram('mariadb-install-db', 'mariadb-server'),
    [...commonArgs, '--skip-test-db', '--auth-root-socket-user=root'],
    { environment },
  );
  const initPath = account.writeFile(
    'init.sql',
    `CREATE DATABASE practice CHARACTER SET utf8mb4;
GRANT ALL ON *.* TO '${account.username}'@'%' IDENTIFIED BY '${account.password}' REQUIRE ${requiresTls ? 'SSL' : 'NONE'};
`,
  );
  return startProcess({
    program: findProgram('mariadbd', 'mariadb-server'),
    args: [
      ...commonArgs,
      `--bind-address=${LOOPBACK_ADDRESS}`,
      `--port=${port}`,
      `--socket=${account.resolvePath('socket')}`,
      `--init-file=${initPath}`,
    ],
    environment,
    isReady: output => output.includes('ready for connections'),
  });
}

/** Starts the installed server on loopback, unprivileged. */
export async function startScratchDatabase(
  engine: DatabaseEngine,
  { requiresTls = false } = {},
): Promise<DatabaseServer> {
  const account = await createPracticeAccount();
  const { username, password } = account;
  const port = await findFreePort();
  const [startServer, database] =
    engine === 'postgres'
      ? [startPostgres, 'postgres']
      : [startMariadb, 'practice'];
  try {
    const server = await startServer({ account, port, requiresTls });
    const hostname = LOOPBACK_ADDRESS;
    return {
      options: { engine, hostname, port, database, username, password },
      async stop() {
        await server.stop();
        await account.remove();
      },
    };
  } catch (error) {
    await account.remove();
    throw error;
  }
}

/** The server in `DATABASE_URL` or `MYSQL_URL`, or else a scratch instance. */
export async function acquireDatabaseServer(
  engine: DatabaseEngine,
): Promise<DatabaseServer> {
  const options = readDatabaseUrl(engine);
  return options
    ? { options, stop: async () => {} }
    : startScratchDatabase(engine);
}
