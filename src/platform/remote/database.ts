import type { AppError } from '../../utils/errors';

export const MAX_RESULT_ROWS = 500;
/** In characters. Bounds the memory of a result whose rows hold documents or files. */
export const MAX_CELL_LENGTH = 20_000;

export type DatabaseEngine = 'postgres' | 'mysql';

export interface DatabaseOptions {
  engine: DatabaseEngine;
  hostname: string;
  port: number;
  database: string;
  username: string;
  password: string;
}

/** A value in the server's own text form, or SQL NULL. */
export type Cell = string | null;

export interface StatementResult {
  /** The statement's first keyword, in upper case. */
  command: string;
  /** Empty if the statement returns no rows. */
  columns: string[];
  rows: Cell[][];
  /** The statement returned more than `MAX_RESULT_ROWS` rows. */
  isTruncated: boolean;
  /** A value was longer than `MAX_CELL_LENGTH`. */
  hasClippedCells: boolean;
  affectedRowCount: number | null;
  /** A COMMIT or ROLLBACK with nothing to end, as after a reconnect. Servers report it as a success. */
  hadNoTransaction: boolean;
}

export interface QueryOutcome {
  /** Of the statements that succeeded, in order. */
  results: StatementResult[];
  /** Why the next statement failed. The ones after it were not sent. */
  error: AppError | null;
  isInTransaction: boolean;
}

export interface DatabaseClient {
  /** Runs the statements in `sql` in order. Call again only after it has settled. */
  runQuery(sql: string): Promise<QueryOutcome>;
  /** Stops the running query. If the server does not confirm that, closes the connection. */
  cancelQuery(): Promise<void>;
  /** Resolves when the connection has ended, for any reason. */
  waitUntilClosed(): Promise<void>;
  close(): Promise<void>;
}
