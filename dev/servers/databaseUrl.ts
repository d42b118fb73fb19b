import type {
  DatabaseEngine,
  DatabaseOptions,
} from '../../src/platform/remote/database';
import { DEFAULT_DATABASE_PORTS } from '../../src/services/databases/databaseSchema';
import { normalizeHostname } from '../../src/utils/fieldSchemas';

const URL_VARIABLES = { postgres: 'DATABASE_URL', mysql: 'MYSQL_URL' };

/** Parses the engine's environment variable. Returns `null` if it is not set. */
export function readDatabaseUrl(
  engine: DatabaseEngine,
): DatabaseOptions | null {
  const variable = URL_VARIABLES[engine];
  const text = process.env[variable];
  if (!text) {
    return null;
  }
  if (!URL.canParse(text)) {
    throw new Error(
      `${variable} must look like ${engine}://USER:PASSWORD@HOST:PORT/DATABASE`,
    );
  }
  const url = new URL(text);
  return {
    engine,
    hostname: normalizeHostname(url.hostname),
    port: Number(url.port) || DEFAULT_DATABASE_PORTS[engine],
    database: decodeURIComponent(url.pathname.slice(1)),
    username: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
  };
}
