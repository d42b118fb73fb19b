import type { Buffer } from 'buffer';
import type { Connection, Submittable } from 'pg';
import type { Cell, StatementResult } from '../../platform/remote/database';
import { createDeferred } from '../../utils/createDeferred';
import { isSelect, type Statement } from './splitStatements';
import {
  appendRow,
  createResult,
  REQUESTED_ROW_COUNT,
} from './statementResult';

const SELECT_PORTAL = 'paguro_result';
/**
 * Whether the transaction has written (PostgreSQL 10 or later), or the JSON array $1 names a
 * volatile function. The listed volatile functions have no side effects.
 */
const SIDE_EFFECT_CHECK_SQL = `SELECT pg_catalog.txid_current_if_assigned() IS NOT NULL OR EXISTS (
  SELECT FROM pg_catalog.pg_proc
  WHERE provolatile = 'v'
    AND upper(proname::text COLLATE "default") IN (SELECT json_array_elements_text($1::json))
    AND proname NOT IN ('random', 'gen_random_uuid', 'clock_timestamp', 'system', 'bernoulli'))`;
const WRITING_CTE =
  /^WITH .*\b((INSERT|MERGE) INTO|DELETE FROM|UPDATE .* SET) /;
const AFFECTED_ROWS_TAG = /^(?:INSERT \d+|UPDATE|DELETE|MERGE|COPY) (\d+)$/;

/** The server computes a select's rows on demand, and runs anything else to its end first. */
function isLazilyEvaluated(statement: Statement): boolean {
  return isSelect(statement) && !WRITING_CTE.test(statement.words.join(' '));
}

function sendStatement(
  connection: Connection,
  text: string,
  { portal = '', values = [] }: { portal?: string; values?: string[] } = {},
) {
  connection.parse({ name: '', text, types: [] }, true);
  connection.bind({ portal, values }, true);
  connection.describe({ type: 'P', name: portal }, true);
  connection.execute({ portal, rows: String(REQUESTED_ROW_COUNT) }, true);
}

/**
 * One PostgreSQL statement, limited by the row count of the protocol's Execute message. It
 * implements pg's interface for custom queries, as pg-cursor does.
 *
 * A select can have side effects through the functions that it calls. So a second statement checks
 * for them, and if there may be any, the server computes the remaining rows without sending them.
 */
export class CappedQuery implements Submittable {
  readonly completion = createDeferred<StatementResult>();
  private readonly result: StatementResult;
  private phase: 'statement' | 'sideEffectCheck' | 'closing' = 'statement';
  private isSyncSent = false;
  private hasSideEffects = false;

  constructor(private readonly statement: Statement) {
    this.result = createResult(statement);
  }

  submit(connection: Connection): void {
    if (isLazilyEvaluated(this.statement)) {
      sendStatement(connection, this.statement.text, { portal: SELECT_PORTAL });
      sendStatement(connection, SIDE_EFFECT_CHECK_SQL, {
        values: [JSON.stringify(this.statement.calledNames)],
      });
      connection.flush();
    } else {
      // Sync commits. Sending it now means that no lock waits for a phone that has lost its link.
      sendStatement(connection, this.statement.text);
      this.sendSync(connection);
    }
  }

  handleRowDescription({ fields }: { fields: { name: string }[] }): void {
    if (this.phase === 'statement') {
      this.result.columns = fields.map(field => field.name);
    }
  }

  handleDataRow({ fields }: { fields: Cell[] }): void {
    if (this.phase === 'statement') {
      appendRow(this.result, fields);
    } else {
      this.hasSideEffects = fields[0] === 't';
    }
  }

  handleCommandComplete({ text }: { text: string }, connection: Connection) {
    const affectedRowCount = AFFECTED_ROWS_TAG.exec(text)?.[1];
    if (affectedRowCount) {
      this.result.affectedRowCount = Number(affectedRowCount);
    }
    // This is also the answer to COMMIT in a transaction that has failed.
    if (text === 'ROLLBACK') {
      this.result.command = text;
    }
    this.advancePhase(connection);
  }

  handlePortalSuspended(connection: Connection): void {
    this.advancePhase(connection);
  }

  handleEmptyQuery(connection: Connection): void {
    this.advancePhase(connection);
  }

  handleCopyData({ chunk }: { chunk: Buffer }): void {
    this.result.columns = ['copy'];
    appendRow(this.result, [chunk.toString().replace(/\n$/, '')]);
  }

  handleCopyInResponse(
    connection: Connection & { sendCopyFail(reason: string): void },
  ): void {
    connection.sendCopyFail('the client has no standard input');
    // The server ignored the Sync that arrived during the copy.
    connection.sync();
  }

  handleError(error: Error, connection: Connection): void {
    // The transaction status follows the error, and pg no longer routes it to this query.
    connection.once('readyForQuery', () => this.completion.reject(error));
    this.sendSync(connection);
  }

  handleReadyForQuery(): void {
    this.completion.resolve(this.result);
  }

  private advancePhase(connection: Connection): void {
    if (this.phase === 'statement') {
      this.phase = this.isSyncSent ? 'closing' : 'sideEffectCheck';
    } else if (this.phase === 'sideEffectCheck') {
      this.phase = 'closing';
      this.closeSelect(connection);
    }
  }

  private closeSelect(connection: Connection): void {
    if (!this.hasSideEffects) {
      // There is no commit that could fail, so the result does not wait another round trip.
      this.completion.resolve(this.result);
    } else if (this.result.isTruncated) {
      sendStatement(connection, `MOVE FORWARD ALL IN ${SELECT_PORTAL}`);
    }
    connection.close({ type: 'P', name: SELECT_PORTAL }, true);
    this.sendSync(connection);
  }

  private sendSync(connection: Connection): void {
    if (!this.isSyncSent) {
      this.isSyncSent = true;
      connection.sync();
    }
  }
}
