import type {
  DatabaseClient,
  DatabaseOptions,
} from '../../platform/remote/database';
import type { OpenStream } from '../tcp';

export async function connectDatabase(
  _openStream: OpenStream,
  _options: DatabaseOptions,
): Promise<DatabaseClient> {
  throw new Error('connectDatabase is not implemented');
}
