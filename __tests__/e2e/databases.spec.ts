import { acquireDatabaseServer } from '../../dev/servers/databaseServers';
import { expect, test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { addDatabase, openTool, runQuery } from '../support/toolScreens';

const ENGINES = [
  { engine: 'postgres', isDirect: false, slowSelect: 'SELECT pg_sleep(600)' },
  { engine: 'mysql', isDirect: true, slowSelect: 'SELECT sleep(600)' },
] as const;

for (const { engine, isDirect, slowSelect } of ENGINES) {
  test.describe(`${engine}, ${isDirect ? 'direct' : 'through SSH'}`, () => {
    let database;
    let app;

    test.describe.configure({ mode: 'default' });
    test.beforeAll(async () => {
      database = await acquireDatabaseServer(engine);
    });
    test.afterAll(() => database?.stop());
    test.beforeEach(async ({ page, openApp, sshServer }) => {
      app = await openApp({ hosts: [{ server: sshServer }], pro: true });
      await openTool(page, 'Databases');
      await addDatabase(page, database.options, { isDirect });
      await getButton(page, database.options.database).tap();
    });

    test('shows affected rows, then a truncated grid', async ({ page }) => {
      const rows = Array.from({ length: 600 }, (_, n) => `(${n}, NULL)`);
      await runQuery(
        page,
        `CREATE TEMPORARY TABLE tides (n int, note text); INSERT INTO tides VALUES ${rows}`,
      );
      await expect(page.getByText('600 rows affected')).toBeVisible();
      await runQuery(page, 'SELECT * FROM tides ORDER BY n');
      await expect(
        page.getByText('Truncated: only the first 500 rows'),
      ).toBeVisible();
      await expect(getButton(page, '0 NULL')).toBeVisible();
      await expect(
        page.getByText('Not encrypted', { exact: true }),
      ).toBeVisible({ visible: isDirect });
    });

    test('shows the server’s error, and keeps the query across a restart', async ({
      page,
    }) => {
      await runQuery(page, 'SELECT no_such_column');
      await expect(page.getByRole('alert')).toHaveText(
        /^ERROR.*no_such_column/,
      );
      await app.restart();
      await openTool(page, 'Databases');
      await getButton(page, database.options.database).tap();
      await expect(getTextbox(page, 'Query')).toHaveValue(
        'SELECT no_such_column',
      );
    });

    test('Cancel stops a query', async ({ page }) => {
      await runQuery(page, `${slowSelect}; SELECT 1`);
      await expect(page.getByText('Running…')).toBeVisible();
      await getButton(page, 'Cancel').tap();
      await expect(page.getByRole('alert')).toHaveText(/cancel|interrupted/);
    });

    test('leaving an open transaction asks first', async ({ page }) => {
      await runQuery(page, 'BEGIN');
      await expect(page.getByText('A transaction is open')).toBeVisible();
      await getButton(page, 'Back').tap();
      await expect(page.getByText('Leaving rolls it back')).toBeVisible();
    });
  });
}
