import type { Duplex } from 'stream';
import type {
  DatabaseClient,
  DatabaseOptions,
} from '../../platform/remote/database';
import { AppError, getErrorMessage } from '../../utils/errors';
import { formatAddress } from '../../utils/formatAddress';
import type { OpenStream } from '../tcp';
import { createDatabaseClient } from './createDatabaseClient';
import type { Driver } from './Driver';
import { mysqlDriver } from './mysqlDriver';
import { postgresDriver } from './postgresDriver';

/** A server of another kind may accept the connection and never answer. */
const LOGIN_TIMEOUT_MS = 15_000;

function classifyLoginError(
  error: unknown,
  driver: Driver,
  address: string,
): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const detail = driver.formatServerError(error);
  if (detail === null) {
    return new AppError('databaseHandshakeFailed', 'The handshake failed', {
      address,
      detail: getErrorMessage(error),
    });
  }
  return new AppError(
    driver.classifyLoginRefusal(detail),
    'The database server refused the login',
    { address, detail },
  );
}

export async function connectDatabase(
  openStream: OpenStream,
  options: DatabaseOptions,
): Promise<DatabaseClient> {
  const driver = options.engine === 'postgres' ? postgresDriver : mysqlDriver;

  async function openServerStream(): Promise<Duplex> {
    const newStream = await openStream(options.hostname, options.port);
    // Neither protocol uses a half-closed connection, and the drivers wait for `close`.
    return newStream.on('end', () => newStream.destroy());
  }

  const stream = await openServerStream();
  const loginTimer = setTimeout(
    () => stream.destroy(new Error('Login timed out')),
    LOGIN_TIMEOUT_MS,
  );
  try {
    const session = await driver.openSession(stream, options, openServerStream);
    return createDatabaseClient(options.engine, driver, session, stream);
  } catch (error) {
    stream.destroy();
    throw classifyLoginError(error, driver, formatAddress(options));
  } finally {
    clearTimeout(loginTimer);
  }
}
