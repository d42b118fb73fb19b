import fc from 'fast-check';
import { splitStatements } from '../../../src/remote/sql/splitStatements';

const splitTexts = (sql: string, engine) =>
  splitStatements(sql, engine).map(statement => statement.text);

test.each([
  ['postgres', `SELECT 'a;''b', "c;d"`],
  ['postgres', String.raw`SELECT 'a\'`],
  ['postgres', String.raw`SELECT E'a''\';b'`],
  ['postgres', 'SELECT $x$ $$; $x$, a$b$, $1'],
  ['postgres', 'DELETE FROM t /* a /* b; */ ; */ WHERE id = 1'],
  ['postgres', 'DELETE FROM t --all?;\nWHERE id = 1'],
  ['postgres', `SELECT data #> '{a}'`],
  [
    'postgres',
    'CREATE FUNCTION f() RETURNS int BEGIN ATOMIC SELECT CASE WHEN true THEN 1 END; END',
  ],
  ['postgres', 'CREATE RULE r AS ON INSERT TO t DO (NOTIFY a; NOTIFY b)'],
  ['postgres', 'BEGIN'],
  ['mysql', String.raw`SELECT 'a\';', "b\";", ${'`c;`'}`],
  ['mysql', 'DELETE FROM t # all?;\nWHERE id = 1'],
  ['mysql', 'SELECT 1--1'],
  ['mysql', '/*!40101 SET NAMES utf8mb4 */'],
  ['mysql', 'CREATE TABLE event (begin date)'],
  [
    'mysql',
    'CREATE PROCEDURE p() BEGIN IF a THEN DO 1; END IF; CASE a WHEN 1 THEN DO 2; END CASE; END',
  ],
])('%s keeps %j whole', (engine, statement) => {
  expect(splitTexts(`${statement}; SELECT 2;`, engine)).toEqual([
    statement,
    'SELECT 2',
  ]);
});

test('statements that hold only comments are dropped', () => {
  expect(splitTexts(';; /* a */; -- b', 'postgres')).toEqual([]);
});

test('an unterminated string is sent whole', () => {
  expect(splitTexts("SELECT 'a; DROP TABLE t", 'mysql')).toHaveLength(1);
});

test('words leave out strings and comments', () => {
  const [{ words }] = splitStatements(
    "-- update\n(select 'into' from `t`)",
    'mysql',
  );
  expect(words).toEqual(['SELECT', 'FROM', 'T']);
});

test('calledNames has quoted and qualified functions, and no columns', () => {
  const [{ calledNames }] = splitStatements(
    'SELECT a, app.b /* c */ (1), "d"(2), e + (3)',
    'postgres',
  );
  expect(calledNames).toEqual(['B', 'D']);
});

test.each(['postgres', 'mysql'])('%s never splits inside a string', engine => {
  const text = fc.string({ unit: fc.constantFrom(...';\'"`\\$-/*#(\n e') });
  const escapeLiteral = (value: string) =>
    value.replace(engine === 'mysql' ? /['\\]/g : /'/g, '$&$&');
  fc.assert(
    fc.property(fc.array(text), values => {
      const statements = values.map(
        value => `SELECT '${escapeLiteral(value)}'`,
      );
      expect(splitTexts(statements.join(';\n'), engine)).toEqual(statements);
    }),
    { seed: 1, numRuns: 500 },
  );
});
