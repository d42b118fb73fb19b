import { createStore } from 'zustand/vanilla';
import type {
  DatabaseClient,
  QueryOutcome,
} from '../../platform/remote/database';
import { createDeferred } from '../../utils/createDeferred';
import { AppError, toAppError } from '../../utils/errors';
import type { DraftKey, DraftStore } from '../drafts/createDraftStore';

export interface ConsoleState extends QueryOutcome {
  activity: 'idle' | 'connecting' | 'running' | 'cancelling';
  /** What ended with a connection that dropped. */
  lostState: 'session' | 'transaction' | null;
}

/** `signal` aborts when the client is no longer needed, even if it never connected. */
export type OpenClient = (signal: AbortSignal) => Promise<DatabaseClient>;

const INITIAL_STATE: ConsoleState = {
  activity: 'idle',
  results: [],
  error: null,
  isInTransaction: false,
  lostState: null,
};

/** One saved connection's session. It connects for a query, and outlives its screen until that ends. */
export class QueryConsole {
  readonly store = createStore(() => INITIAL_STATE);
  private client: DatabaseClient | null = null;
  private clientController: AbortController | null = null;
  private viewCount = 0;

  constructor(
    readonly draftKey: DraftKey,
    private readonly drafts: DraftStore,
    private readonly openClient: OpenClient,
  ) {}

  /** Keeps the session open until the returned function is called. */
  attachView(): () => void {
    this.viewCount += 1;
    return () => {
      this.viewCount -= 1;
      this.disconnectIfUnused();
    };
  }

  /** Never rejects: a failure becomes the state's `error`. */
  async runQuery(sql: string): Promise<void> {
    const { store, drafts, draftKey } = this;
    if (store.getState().activity !== 'idle') {
      return;
    }
    store.setState(({ isInTransaction }) => ({
      ...INITIAL_STATE,
      isInTransaction,
      activity: this.client ? 'running' : 'connecting',
    }));
    try {
      const client = this.client ?? (await this.connect());
      await drafts.updateDraft(draftKey, {
        text: sql,
        unconfirmedOperation: 'query',
      });
      await this.sendQuery(client, sql);
      if (store.getState().error?.code !== 'queryOutcomeUnknown') {
        await drafts.updateDraft(draftKey, { unconfirmedOperation: null });
      }
    } catch (error) {
      store.setState({ error: toAppError(error) });
    }
    store.setState({ activity: 'idle' });
    this.disconnectIfUnused();
  }

  async cancelQuery(): Promise<void> {
    if (this.store.getState().activity === 'idle') {
      return;
    }
    this.store.setState({ activity: 'cancelling' });
    if (this.client) {
      await this.client.cancelQuery();
    } else {
      this.disconnect();
    }
  }

  /** The server rolls back an open transaction. */
  disconnect(): void {
    this.clientController?.abort();
    this.client = null;
    if (this.store.getState().isInTransaction) {
      this.store.setState({ isInTransaction: false, lostState: 'transaction' });
    }
  }

  private async sendQuery(client: DatabaseClient, sql: string): Promise<void> {
    if (this.store.getState().activity === 'cancelling') {
      this.store.setState({ error: createCancellationError() });
      return;
    }
    this.store.setState({ activity: 'running' });
    this.store.setState(await client.runQuery(sql));
  }

  private async connect(): Promise<DatabaseClient> {
    this.clientController = new AbortController();
    const { signal } = this.clientController;
    const connection = createDeferred<DatabaseClient>();
    const pendingClient = this.openClient(signal);
    pendingClient.then(connection.resolve, connection.reject);
    signal.addEventListener('abort', () => {
      connection.reject(createCancellationError());
      pendingClient.then(client => client.close()).catch(connection.reject);
    });

    this.client = await connection.promise.catch(error => {
      this.disconnect();
      throw error;
    });
    const handleClose = () => {
      if (!signal.aborted) {
        this.store.setState({ lostState: 'session' });
        this.disconnect();
      }
    };
    this.client.waitUntilClosed().then(handleClose, handleClose);
    return this.client;
  }

  private disconnectIfUnused(): void {
    if (this.viewCount === 0 && this.store.getState().activity === 'idle') {
      this.disconnect();
    }
  }
}

function createCancellationError(): AppError {
  return new AppError('queryCancelled', 'The query was not sent');
}
