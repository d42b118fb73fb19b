import type { Duplex } from 'stream';
import type {
  DatabaseClient,
  DatabaseEngine,
  QueryOutcome,
  StatementResult,
} from '../../platform/remote/database';
import { createDeferred } from '../../utils/createDeferred';
import { AppError } from '../../utils/errors';
import type { Driver, DriverSession } from './Driver';
import {
  isTransactionEnd,
  splitStatements,
  type Statement,
} from './splitStatements';

/** Enough for the second login that carries a cancellation over a slow link. */
const CANCEL_TIMEOUT_MS = 10_000;
/** A server ignores a cancellation that overtakes its statement, so it is repeated. */
const CANCEL_INTERVAL_MS = 1_000;

interface QueryRun {
  /** The latest request. It never rejects. */
  cancellation?: Promise<void>;
  retryTimer?: ReturnType<typeof setTimeout>;
  timeoutTimer?: ReturnType<typeof setTimeout>;
}

export function createDatabaseClient(
  engine: DatabaseEngine,
  driver: Driver,
  session: DriverSession,
  stream: Duplex,
): DatabaseClient {
  const closure = createDeferred();
  let activeRun: QueryRun | null = null;
  stream.once('close', () => closure.resolve());

  async function runStatement(statement: Statement) {
    if (stream.destroyed) {
      throw new AppError('connectionLost', 'The statement was not sent');
    }
    if (activeRun?.cancellation) {
      throw new AppError('queryCancelled', 'The statement was not sent');
    }
    const completion = createDeferred<StatementResult[]>();
    stream.once('close', completion.reject);
    session.runStatement(statement).then(completion.resolve, completion.reject);
    return completion.promise.finally(() =>
      stream.off('close', completion.reject),
    );
  }

  function classifyQueryError(error: unknown): AppError {
    if (error instanceof AppError) {
      return error;
    }
    const detail = driver.formatServerError(error);
    if (detail !== null) {
      return new AppError('queryRefused', 'The statement failed', { detail });
    }
    stream.destroy();
    return new AppError(
      'queryOutcomeUnknown',
      'The connection ended before the server answered the statement',
    );
  }

  async function runQuery(sql: string): Promise<QueryOutcome> {
    const run: QueryRun = {};
    const results: StatementResult[] = [];
    let error: AppError | null = null;
    activeRun = run;
    try {
      for (const statement of splitStatements(sql, engine)) {
        const hadNoTransaction =
          isTransactionEnd(statement) && !session.isInTransaction();
        for (const result of await runStatement(statement)) {
          results.push({ ...result, hadNoTransaction });
        }
      }
    } catch (cause) {
      error = classifyQueryError(cause);
    }
    activeRun = null;
    // A cancellation that is still on its way would stop the next query.
    await Promise.race([run.cancellation, closure.promise]);
    clearTimeout(run.retryTimer);
    clearTimeout(run.timeoutTimer);
    return {
      results,
      error,
      isInTransaction: !stream.destroyed && session.isInTransaction(),
    };
  }

  function requestCancellation(run: QueryRun): void {
    const scheduleRetry = () => {
      if (run === activeRun) {
        run.retryTimer = setTimeout(
          () => requestCancellation(run),
          CANCEL_INTERVAL_MS,
        );
      }
    };
    run.cancellation = session
      .requestCancellation()
      .then(scheduleRetry, scheduleRetry);
  }

  return {
    runQuery,
    async cancelQuery() {
      if (activeRun && !activeRun.cancellation) {
        activeRun.timeoutTimer = setTimeout(
          () => stream.destroy(),
          CANCEL_TIMEOUT_MS,
        );
        requestCancellation(activeRun);
      }
    },
    waitUntilClosed: () => closure.promise,
    async close() {
      stream.destroy();
    },
  };
}
