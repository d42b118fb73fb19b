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

  test('a select that writes through a function runs for every row', async () => {
    const source = await database.createTable(900);
    const target = await database.createTable();
    const name = database.reserveName('FUNCTION');
    const body =
      database === postgres
        ? `LANGUAGE sql AS $$ INSERT INTO ${target} VALUES (x); SELECT x $$`
        : `DETERMINISTIC BEGIN INSERT INTO ${target} VALUES (x); RETURN x; END`;
    const { results } = await runQuery(
      database,
      `CREATE FUNCTION ${name}(x int) RETURNS int ${body}; SELECT ${name}(n) FROM ${source}`,
    );
    expect(results[1].isTruncated).toBe(true);
    expect(await database.countRows(target)).toBe(900);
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
      code: 'databaseLoginRefused',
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
