import { startScratchDatabase } from '../../../dev/servers/databaseServers';
import { findFreePort } from '../../../dev/servers/support/ports';
import { setUpDatabase } from './databaseSupport';
import { runAfterTest } from './support';

const postgres = setUpDatabase('postgres');
const mysql = setUpDatabase('mysql');

async function runQuery(database, sql: string) {
  return (await database.connect()).runQuery(sql);
}

describe.each([
  ['PostgreSQL', postgres],
  ['MySQL', mysql],
])('%s', (_name, database) => {
  test('values appear as the server gives them', async () => {
    const rows = await database.runSql(
      "SELECT 9223372036854775807, 1.10, TIMESTAMP '2024-03-31 02:30:00.123456', NULL, '', 'año 👻 ? :x'",
    );
    expect(rows).toEqual([
      [
        '9223372036854775807',
        '1.10',
        '2024-03-31 02:30:00.123456',
        null,
        '',
        'año 👻 ? :x',
      ],
    ]);
  });

  test('columns with the same name are both kept', async () => {
    const { results } = await runQuery(database, 'SELECT 1 AS a, 2 AS a');
    expect(results).toMatchObject([
      { columns: ['a', 'a'], rows: [['1', '2']] },
    ]);
  });

  test.each([
    [500, false],
    [501, true],
  ])('%d rows give 500, truncated: %s', async (rowCount, isTruncated) => {
    const table = await database.createTable(rowCount);
    const { results } = await runQuery(database, `SELECT * FROM ${table}`);
    expect(results[0].rows).toHaveLength(500);
    expect(results[0].isTruncated).toBe(isTruncated);
  });

  test.each(['', 'LIMIT 999999999999'])(
    'a select of a trillion rows ends at the cap %s',
    async limit => {
      const table = await database.createTable(1000);
      const { results, error } = await runQuery(
        database,
        `SELECT a.n FROM ${table} a, ${table} b, ${table} c, ${table} d ${limit}; SELECT 7`,
      );
      expect(error).toBeNull();
      expect(results).toMatchObject([{ isTruncated: true }, { rows: [['7']] }]);
    },
  );

  test('the cap does not limit INSERT … SELECT', async () => {
    const table = await database.createTable(900);
    const { results } = await runQuery(
      database,
      `SELECT * FROM ${table}; INSERT INTO ${table} SELECT * FROM ${table}`,
    );
    expect(results[1].affectedRowCount).toBe(900);
  });

  test('a write that returns more rows than the cap is kept whole', async () => {
    const table = await database.createTable(900);
    const { results } = await runQuery(
      database,
      `DELETE FROM ${table} RETURNING n`,
    );
    expect(results[0].isTruncated).toBe(true);
    expect(await database.countRows(table)).toBe(0);
  });

  test.each([
    ['SELECT writer(n) FROM source', 900],
    ['SELECT CASE WHEN n > 800 THEN writer (n) END FROM source', 100],
    [
      'WITH s AS (SELECT n FROM source) SELECT writer(n) FROM s FOR UPDATE',
      900,
    ],
  ])('the cap does not shorten the writes of %s', async (sql, rowCount) => {
    const client = await database.connect();
    const source = await database.createTable(900);
    const target = await database.createTable();
    const writer = await database.createWritingFunction(target);
    const { results } = await client.runQuery(
      sql.replace('writer', writer).replace('source', source),
    );
    expect(results[0].isTruncated).toBe(true);
    expect(await database.countRows(target)).toBe(rowCount);
  });

  test('a write that matches nothing reports 0 affected rows', async () => {
    const table = await database.createTable();
    const { results } = await runQuery(database, `UPDATE ${table} SET n = 1`);
    expect(results[0].affectedRowCount).toBe(0);
  });

  test('an error has the server’s text and stops the script', async () => {
    const table = await database.createTable();
    const insert = `INSERT INTO ${table} VALUES (1)`;
    const { results, error } = await runQuery(
      database,
      `${insert}; SELECT missing_column FROM ${table}; ${insert}`,
    );
    expect(error.params.detail).toMatch(/^ERROR.*missing_column/);
    expect(results).toHaveLength(1);
    expect(await database.countRows(table)).toBe(1);
  });

  test('a transaction stays open across queries', async () => {
    const table = await database.createTable(900);
    const client = await database.connect();
    const select = `SELECT * FROM ${table}`;
    const opened = await client.runQuery(
      `BEGIN; ${select}; DELETE FROM ${table} WHERE n = 1; ${select}`,
    );
    expect(opened).toMatchObject({ error: null, isInTransaction: true });
    expect((await client.runQuery('ROLLBACK')).isInTransaction).toBe(false);
    expect(await database.countRows(table)).toBe(900);
  });

  test('only a COMMIT without a transaction is flagged', async () => {
    const { results } = await runQuery(database, 'COMMIT; BEGIN; COMMIT');
    expect(results.map(result => result.hadNoTransaction)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('cancelling stops the script and keeps the session', async () => {
    const table = await database.createTable();
    const client = await database.connect();
    const sql = database.createSlowSelect();
    const outcome = client.runQuery(`${sql}; INSERT INTO ${table} VALUES (1)`);
    await database.waitUntilRunning(sql);
    await client.cancelQuery();
    expect((await outcome).error).not.toBeNull();
    const { results } = await client.runQuery(`SELECT count(*) FROM ${table}`);
    expect(results[0].rows).toEqual([['0']]);
  });

  test('a long value is clipped and flagged', async () => {
    const { results } = await runQuery(database, "SELECT repeat('x', 1000000)");
    expect(results[0].hasClippedCells).toBe(true);
    expect(results[0].rows[0][0]).toBe(`${'x'.repeat(20_000)}…`);
  });

  test('a refused login has the server’s text', async () => {
    await expect(
      database.connect({ username: 'stranger' }),
    ).rejects.toMatchObject({
      code: expect.stringMatching(/^database(LoginRefused|AccessDenied)$/),
      params: { detail: expect.stringContaining('stranger') },
    });
  });

  test('a closed port is named', async () => {
    const address = { hostname: '127.0.0.1', port: await findFreePort() };
    await expect(database.connect(address)).rejects.toMatchObject({
      code: 'connectionRefused',
    });
  });
});

describe('only PostgreSQL', () => {
  test('a server that requires TLS is named as such', async () => {
    const server = await startScratchDatabase('postgres', {
      requiresTls: true,
    });
    runAfterTest(server.stop);
    await expect(postgres.connect(server.options)).rejects.toMatchObject({
      code: 'databaseRequiresTls',
    });
  });

  test('the cap does not shorten a side effect that writes no row', async () => {
    const { results } = await runQuery(
      postgres,
      `SELECT "set_config"('paguro.n', n::text, false) FROM generate_series(1, 900) n; SHOW paguro.n`,
    );
    expect(results[1].rows).toEqual([['900']]);
  });

  test('a WITH query that writes is kept whole', async () => {
    const table = await postgres.createTable(900);
    await postgres.runSql(
      `WITH u AS (UPDATE ${table} SET n = 0 RETURNING n) TABLE u`,
    );
    expect(await postgres.countRows(`${table} WHERE n = 0`)).toBe(900);
  });

  test('a select of a trillion random numbers ends at the cap', async () => {
    const rows = await postgres.runSql(
      'SELECT random(), generate_series(1, 1000000000000)',
    );
    expect(rows).toHaveLength(500);
  });

  test('a statement that cannot run in a transaction block runs', async () => {
    const table = await postgres.createTable();
    const { error } = await runQuery(postgres, `SELECT 1; VACUUM ${table}`);
    expect(error).toBeNull();
  });

  test('COPY FROM STDIN fails and leaves the session usable', async () => {
    const table = await postgres.createTable(1);
    const client = await postgres.connect();
    const { error } = await client.runQuery(`COPY ${table} FROM STDIN`);
    expect(error?.params.detail).toContain('no standard input');
    const { results } = await client.runQuery(`COPY ${table} TO STDOUT`);
    expect(results[0].rows).toEqual([['1']]);
  });

  test('COMMIT after an error is reported as a rollback', async () => {
    const client = await postgres.connect();
    await client.runQuery('BEGIN; SELECT 1 / 0');
    expect((await client.runQuery('COMMIT')).results[0].command).toBe(
      'ROLLBACK',
    );
  });
});

describe('only MySQL', () => {
  test('an account that requires TLS gets the message that mentions it', async () => {
    const server = await startScratchDatabase('mysql', { requiresTls: true });
    runAfterTest(server.stop);
    await expect(mysql.connect(server.options)).rejects.toMatchObject({
      code: 'databaseAccessDenied',
    });
  }, 120_000);

  test('a locking select without autocommit opens a transaction', async () => {
    const table = await mysql.createTable(1);
    const outcome = await runQuery(
      mysql,
      `SET autocommit = 0; SELECT * FROM ${table} FOR UPDATE`,
    );
    expect(outcome.isInTransaction).toBe(true);
  });

  test('binary values are hexadecimal', async () => {
    expect(await mysql.runSql("SELECT unhex('00ff')")).toEqual([['0x00FF']]);
  });

  test('a procedure defined with DELIMITER returns each of its results', async () => {
    const name = mysql.reserveName('PROCEDURE');
    const { results } = await runQuery(
      mysql,
      `DELIMITER $$\nCREATE PROCEDURE ${name}() BEGIN SELECT 1; SELECT 2; END$$\nDELIMITER ;\nCALL ${name}();`,
    );
    expect(results.flatMap(result => result.rows)).toEqual([['1'], ['2']]);
  });
});
