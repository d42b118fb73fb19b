import { formatAddress } from '../../src/utils/formatAddress';
import { readDatabaseUrl } from '../servers/databaseUrl';
import type { PracticeService } from './PracticeService';

const ENGINES = ['postgres', 'mysql'] as const;

/** Starts no server: it saves the given addresses as connections of the practice host. */
export const databaseService: PracticeService = {
  name: 'Databases',
  async start({ previewConfig }) {
    const databases = ENGINES.flatMap(engine => readDatabaseUrl(engine) ?? []);
    if (databases.length === 0) {
      return ['none: set DATABASE_URL or MYSQL_URL to save a connection'];
    }
    previewConfig.practiceDatabases = databases;
    return databases.map(
      options =>
        `${options.engine} ${formatAddress(options)}/${options.database}`,
    );
  },
};
