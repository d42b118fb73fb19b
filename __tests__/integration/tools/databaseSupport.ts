import { randomUUID } from 'node:crypto';
import { acquireDatabaseServer } from '../../../dev/servers/databaseServers';
import { createRemote } from '../../../src/remote/createRemote';
import { waitUntil } from '../../support/waitUntil';
import { runAfterTest } from './support';

const RUNNING_QUERIES_SQL = {
  postgres: "SELECT query FROM pg_stat_activity WHERE state = 'active'",
  mysql: 'SELECT info FROM information_schema.processlist',
};

/** Provides the engine's server to the enclosing `describe`. It may be shared, so names are unique. */
export function setUpDatabase(engine) {
  let server;
  let adminClient;

  beforeAll(async () => {
    server = await acquireDatabaseServer(engine);
    adminClient = await createRemote().connectDatabase(server.options);
  }, 120_000);

  afterAll(async () => {
    await adminClient?.close();
    await server?.stop();
  });

  /** Runs on a connection of its own. Resolves to the last statement's rows. */
  async function runSql(sql: string) {
    const { results, error } = await adminClient.runQuery(sql);
    expect(error?.params ?? null).toBeNull();
    return results.at(-1).rows;
  }

  function reserveName(objectType: string): string {
    const name = `paguro_${randomUUID().slice(0, 8)}`;
    runAfterTest(() => runSql(`DROP ${objectType} IF EXISTS ${name}`));
    return name;
  }

  return {
    getOptions: () => server.options,
    runSql,
    reserveName,
    async connect(overrides = {}) {
      const options = { ...server.options, ...overrides };
      const client = await createRemote().connectDatabase(options);
      runAfterTest(client.close);
      return client;
    },
    /** Its column `n` holds 1 to `rowCount`. */
    async createTable(rowCount = 0) {
      const name = reserveName('TABLE');
      await runSql(`CREATE TABLE ${name} (n int)`);
      if (rowCount > 0) {
        const rows = Array.from({ length: rowCount }, (_, n) => `(${n + 1})`);
        await runSql(`INSERT INTO ${name} VALUES ${rows}`);
      }
      return name;
    },
    /** The function inserts its argument into `table`, and returns it. */
    async createWritingFunction(table: string) {
      const name = reserveName('FUNCTION');
      const body =
        engine === 'postgres'
          ? `LANGUAGE sql AS $$ INSERT INTO ${table} VALUES (x); SELECT x $$`
          : `DETERMINISTIC BEGIN INSERT INTO ${table} VALUES (x); RETURN x; END`;
      await runSql(`CREATE FUNCTION ${name}(x int) RETURNS int ${body}`);
      return name;
    },
    countRows: async (source: string) =>
      Number((await runSql(`SELECT count(*) FROM ${source}`))[0][0]),
    /** A statement that runs for a minute, with text that no other has. */
    createSlowSelect: () =>
      `SELECT ${engine === 'postgres' ? 'pg_sleep' : 'sleep'}(60), '${randomUUID()}'`,
    waitUntilRunning: (sql: string) =>
      waitUntil(async () =>
        (await runSql(RUNNING_QUERIES_SQL[engine])).flat().includes(sql),
      ),
  };
}
