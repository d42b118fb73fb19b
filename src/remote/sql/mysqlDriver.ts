import { once } from 'events';
import { createConnection, type Connection } from 'mysql2';
import type { Duplex } from 'stream';
import type { DatabaseOptions } from '../../platform/remote/database';
import type { Driver } from './Driver';
import { MysqlSession, runInternalQuery } from './MysqlSession';

const TLS_REQUIRED = /^ERROR 3159:|(SSL|TLS)\b.* required/i;
/** The answer to both a wrong password and an account with REQUIRE SSL. */
const ACCESS_DENIED = /^ERROR 1045:/;

async function openConnection(
  stream: Duplex,
  options: DatabaseOptions,
): Promise<Connection> {
  const connection = createConnection({
    stream,
    user: options.username,
    password: options.password,
    database: options.database,
    // Without TLS, MySQL 8's default login encrypts the password with the server's RSA key.
    allowPublicKeyRetrieval: true,
    // mysql2 would otherwise compile a row parser from source text for each result.
    disableEval: true,
    // IGNORE_SPACE would make function names reserved words.
    flags: ['-LOCAL_FILES', '-IGNORE_SPACE'],
    rowsAsArray: true,
    typeCast: false,
  });
  connection.on('error', () => stream.destroy());
  await once(connection, 'connect');
  return connection;
}

export const mysqlDriver: Driver = {
  async openSession(stream, options, openSecondStream) {
    const connection = await openConnection(stream, options);
    const session = new MysqlSession(connection, async () => {
      const secondConnection = await openConnection(
        await openSecondStream(),
        options,
      );
      await runInternalQuery(
        secondConnection,
        `KILL QUERY ${connection.threadId}`,
      ).finally(() => secondConnection.end());
    });
    await session.loadStoredFunctionNames();
    return session;
  },

  formatServerError: error =>
    error instanceof Error && 'sqlMessage' in error && 'errno' in error
      ? `ERROR ${error.errno}: ${error.message}`
      : null,

  classifyLoginRefusal(serverText) {
    if (TLS_REQUIRED.test(serverText)) {
      return 'databaseRequiresTls';
    }
    return ACCESS_DENIED.test(serverText)
      ? 'databaseAccessDenied'
      : 'databaseLoginRefused';
  },
};
