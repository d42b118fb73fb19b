import type { Duplex } from 'stream';
import type {
  DatabaseOptions,
  StatementResult,
} from '../../platform/remote/database';
import type { ErrorCode } from '../../utils/errors';
import type { Statement } from './splitStatements';

export interface DriverSession {
  /** A stored procedure can return several results. */
  runStatement(statement: Statement): Promise<StatementResult[]>;
  /** Asks the server, over a second connection, to stop the running statement. */
  requestCancellation(): Promise<void>;
  isInTransaction(): boolean;
}

/** What differs between engines. Promises may never settle once `stream` has closed. */
export interface Driver {
  openSession(
    stream: Duplex,
    options: DatabaseOptions,
    openSecondStream: () => Promise<Duplex>,
  ): Promise<DriverSession>;
  /** The server's own text, or `null` for an error that the server did not send. */
  formatServerError(error: unknown): string | null;
  classifyLoginRefusal(serverText: string): ErrorCode;
}
