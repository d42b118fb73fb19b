import type { Buffer } from 'buffer';
import type { Connection, FieldPacket, ResultSetHeader } from 'mysql2';
import type { StatementResult } from '../../platform/remote/database';
import type { DriverSession } from './Driver';
import { formatMysqlCell } from './formatMysqlCell';
import { containsWord, isSelect, type Statement } from './splitStatements';
import {
  appendRow,
  createResult,
  REQUESTED_ROW_COUNT,
} from './statementResult';

/** Discarding this many rows takes about as long as the second login that stops a select. */
const MAX_DISCARDED_ROWS = 10_000;
const SERVER_STATUS_IN_TRANS = 1;
/** With any of these, a select writes a file or a variable, takes locks or advances a sequence. */
const SIDE_EFFECT_KEYWORDS = [
  'INTO',
  'UPDATE',
  'DELETE',
  'SHARE',
  'NEXT',
  'NEXTVAL',
  'SETVAL',
  'GET_LOCK',
  'RELEASE_LOCK',
];
const WRITE_COMMANDS = ['INSERT', 'UPDATE', 'DELETE', 'REPLACE'];
/** LIMIT overrides the session's `sql_select_limit`. */
const LIST_FUNCTIONS_SQL =
  "SELECT ROUTINE_NAME FROM information_schema.ROUTINES WHERE ROUTINE_TYPE = 'FUNCTION' LIMIT 1000000";

export function runInternalQuery<Result>(
  connection: Connection,
  sql: string,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    connection.query(sql, (error, result) =>
      error ? reject(error) : resolve(result as Result),
    ),
  );
}

/**
 * Caps results with the session's `sql_select_limit`. The limit also ends a select's side effects
 * early, so it is set only for statements that have none.
 */
export class MysqlSession implements DriverSession {
  private storedFunctionNames: string[] = [];
  /** Called by a select that succeeded, so no function that is created later can be meant. */
  private readonly resolvedNames = new Set([
    'COUNT',
    'ROW_COUNT',
    'FOUND_ROWS',
  ]);
  private isSelectLimitSet = false;
  private serverStatus = 0;

  constructor(
    private readonly connection: Connection,
    readonly requestCancellation: () => Promise<void>,
  ) {}

  isInTransaction(): boolean {
    return (this.serverStatus & SERVER_STATUS_IN_TRANS) !== 0;
  }

  async loadStoredFunctionNames(): Promise<void> {
    const rows = await runInternalQuery<[Buffer][]>(
      this.connection,
      LIST_FUNCTIONS_SQL,
    );
    this.storedFunctionNames = rows.map(([name]) =>
      name.toString().toUpperCase(),
    );
  }

  async runStatement(statement: Statement): Promise<StatementResult[]> {
    // A query of ours before SHOW WARNINGS or SELECT ROW_COUNT() would change their results.
    const readsTable = containsWord(statement, ['FROM', 'TABLE']);
    const calledNames =
      readsTable && isSelect(statement) ? statement.calledNames : [];
    if (calledNames.some(name => !this.resolvedNames.has(name))) {
      await this.loadStoredFunctionNames();
    }
    const isReadOnly = this.isReadOnly(statement);
    if (!isReadOnly || readsTable) {
      await this.setSelectLimit(isReadOnly);
    }
    try {
      const results = await this.collectResults(statement, isReadOnly);
      calledNames.forEach(name => this.resolvedNames.add(name));
      // mysql2 reports no status after rows, and with autocommit off, they can open a transaction.
      if (!isReadOnly && results.at(-1)?.columns.length) {
        await this.refreshServerStatus();
      }
      return results;
    } catch (error) {
      // An error carries no status, and some errors, such as a deadlock, end the transaction.
      if (this.isInTransaction()) {
        await this.refreshServerStatus();
      }
      throw error;
    }
  }

  private isReadOnly(statement: Statement): boolean {
    return (
      statement.words[0] === 'SHOW' ||
      (isSelect(statement) &&
        !containsWord(statement, SIDE_EFFECT_KEYWORDS) &&
        !containsWord(statement, this.storedFunctionNames))
    );
  }

  private async setSelectLimit(isSet: boolean): Promise<void> {
    if (isSet !== this.isSelectLimitSet) {
      await runInternalQuery(
        this.connection,
        `SET SESSION sql_select_limit = ${isSet ? REQUESTED_ROW_COUNT : 'DEFAULT'}`,
      );
      this.isSelectLimitSet = isSet;
    }
  }

  private async refreshServerStatus(): Promise<void> {
    const header = await runInternalQuery<ResultSetHeader>(
      this.connection,
      'DO 0',
    );
    this.serverStatus = header.serverStatus;
  }

  private async collectResults(
    statement: Statement,
    isReadOnly: boolean,
  ): Promise<StatementResult[]> {
    const results: StatementResult[] = [];
    let result: StatementResult;
    let fields: FieldPacket[];
    let discardedRowCount = 0;
    let cancellation: Promise<unknown> | undefined;

    const handleFields = (newFields: FieldPacket[] = []) => {
      fields = newFields;
      result = createResult(
        statement,
        fields.map(field => field.name),
      );
      results.push(result);
    };

    const handleRow = (row: (Buffer | null)[]) => {
      if (!result.isTruncated) {
        appendRow(
          result,
          fields.map((field, index) => formatMysqlCell(row[index], field)),
        );
      } else if (isReadOnly && ++discardedRowCount > MAX_DISCARDED_ROWS) {
        // The statement's own LIMIT overrides sql_select_limit. If this fails, the select runs on.
        cancellation ??= this.requestCancellation().catch(() => {});
      }
    };

    const handleHeader = ({ affectedRows, serverStatus }: ResultSetHeader) => {
      this.serverStatus = serverStatus;
      if (affectedRows > 0 || WRITE_COMMANDS.includes(result.command)) {
        result.affectedRowCount = affectedRows;
      }
    };

    await new Promise<void>((resolve, reject) => {
      this.connection
        .query(statement.text)
        .on('fields', handleFields)
        .on('result', (row: unknown) =>
          Array.isArray(row)
            ? handleRow(row)
            : handleHeader(row as ResultSetHeader),
        )
        .on('error', error => (cancellation ? resolve() : reject(error)))
        .on('end', resolve);
    });
    // A KILL that is still on its way would stop the next statement.
    await cancellation;
    return results;
  }
}
