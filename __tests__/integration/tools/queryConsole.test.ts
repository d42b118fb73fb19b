import { waitUntil } from '../../support/waitUntil';
import { setUpDatabase } from './databaseSupport';
import { launchWithServer } from './support';

describe.each(['postgres', 'mysql'])('%s through SSH', engine => {
  const database = setUpDatabase(engine);

  async function openConsole(serverOptions = {}) {
    const app = await launchWithServer(serverOptions);
    const { password, ...fields } = database.getOptions();
    const connection = await app.databases.saveConnection(
      { ...fields, hostId: app.hostId, viaTunnel: true },
      password,
    );
    const queryConsole = app.databases.getConsole(connection);
    const detachView = queryConsole.attachView();
    const { getState } = queryConsole.store;
    return { app, connection, queryConsole, detachView, getState };
  }

  test('a write whose answer is lost is reported, also after a restart, and runs once', async () => {
    const table = await database.createTable();
    const { app, queryConsole, getState } = await openConsole();
    await queryConsole.runQuery(`DELETE FROM ${table}`);
    const sql = `INSERT INTO ${table} VALUES (1)`;

    void app.proxy.cutAfterBytes(1, 'download');
    await queryConsole.runQuery(sql);
    expect(getState().error?.code).toBe('queryOutcomeUnknown');

    await app.restoreLink();
    const restarted = await app.restart();
    await restarted.lease.waitUntilConnected();
    expect(
      restarted.databases.drafts.getDraft(queryConsole.draftKey),
    ).toMatchObject({
      text: sql,
      unconfirmedOperation: 'query',
    });
    expect(await database.countRows(table)).toBe(1);
  });

  test('a cut during a transaction is reported, and the next query reconnects', async () => {
    const { app, queryConsole, getState } = await openConsole();
    await queryConsole.runQuery('BEGIN');
    app.proxy.cut();
    await waitUntil(() => getState().lostState === 'transaction');
    await app.restoreLink();
    await queryConsole.runQuery('SELECT 1');
    expect(getState()).toMatchObject({
      isInTransaction: false,
      results: [{ rows: [['1']] }],
    });
  });

  test('a query that is cancelled while the link is down is never sent', async () => {
    const table = await database.createTable();
    const { app, queryConsole, getState } = await openConsole();
    await app.lease.waitUntilConnected();
    app.proxy.blackhole();
    const run = queryConsole.runQuery(`INSERT INTO ${table} VALUES (1)`);
    await queryConsole.cancelQuery();
    await run;
    expect(getState().error?.code).toBe('queryCancelled');

    await app.proxy.restore({ resumeConnections: true });
    await queryConsole.runQuery(`SELECT count(*) FROM ${table}`);
    expect(getState().results[0].rows).toEqual([['0']]);
  });

  test('a query finishes after its screen closes', async () => {
    const { queryConsole, detachView, getState } = await openConsole();
    const run = queryConsole.runQuery('SELECT 1');
    detachView();
    await run;
    expect(getState().results[0].rows).toEqual([['1']]);
  });

  test('a server that forbids forwarding is named', async () => {
    const { queryConsole, getState } = await openConsole({
      configLines: ['AllowTcpForwarding no'],
    });
    await queryConsole.runQuery('SELECT 1');
    expect(getState().error?.code).toBe('forwardingProhibited');
  });
});

describe('a database password', () => {
  async function saveConnection() {
    const app = await launchWithServer();
    const connection = await app.databases.saveConnection(
      {
        hostId: app.hostId,
        engine: 'postgres',
        hostname: 'database.invalid',
        port: 5432,
        database: 'shop',
        username: 'crab',
        viaTunnel: true,
      },
      'db-secret',
    );
    const readPassword = () =>
      app.secrets.getSecret('dbPassword', connection.id);
    return { app, connection, readPassword };
  }

  test('is in secure storage only', async () => {
    const { app, readPassword } = await saveConnection();
    expect(await readPassword()).toBe('db-secret');
    const { storage } = await app.platform.controls.dumpStorage();
    expect(JSON.stringify(storage)).not.toContain('db-secret');
  });

  test('survives an edit that leaves its field empty', async () => {
    const { app, connection, readPassword } = await saveConnection();
    await app.databases.saveConnection(connection, '', connection.id);
    expect(await readPassword()).toBe('db-secret');
  });

  test('is deleted with its connection', async () => {
    const { app, connection, readPassword } = await saveConnection();
    await app.databases.deleteConnection(connection);
    expect(await readPassword()).toBeNull();
  });

  test('is deleted with its host', async () => {
    const { app, readPassword } = await saveConnection();
    await app.hosts.deleteHost(app.hostId);
    expect(await readPassword()).toBeNull();
  });
});
