import { createStore } from 'zustand/vanilla';
import { createDeferred } from '../../utils/createDeferred';
import { createTaskQueue, type EnqueueTask } from '../../utils/createTaskQueue';
import { hasErrorCode, toAppError, type AppError } from '../../utils/errors';
import type { ConnectionService } from '../connections/createConnectionService';
import { onAbort } from '../connections/Login';
import { createCancellationError } from '../connections/runCommand';
import type { ConnectionLease } from '../connections/types';
import {
  createDraftStore,
  getDraftId,
  type DraftKey,
} from '../drafts/createDraftStore';
import type { StorageService } from '../storage/createStorageService';
import { buildOperationCommand } from './operationCommand';
import { runGit } from './runGit';
import type { GitOperation } from './types';

/** `subject` is the repository's root directory. */
export type RepositoryKey = DraftKey;

/** A repository's latest operation. */
export type GitActivity = { type: GitOperation['type'] } & (
  | { state: 'running'; stopWaiting(): void }
  | { state: 'succeeded' | 'unknown' }
  | { state: 'failed'; error: AppError }
);

interface Dependencies {
  storage: StorageService;
  connections: ConnectionService;
}

function waitUntilConnected(lease: ConnectionLease, signal: AbortSignal) {
  const connection = createDeferred();
  onAbort(signal, () => connection.reject(createCancellationError()));
  lease.waitUntilConnected().then(connection.resolve, connection.reject);
  return connection.promise;
}

export async function createGitService({ storage, connections }: Dependencies) {
  const drafts = await createDraftStore(storage, 'commitDrafts');
  const store = createStore<{ activities: ReadonlyMap<string, GitActivity> }>(
    () => ({ activities: new Map() }),
  );
  /** Git locks the index, so a repository's operations run one at a time. */
  const queues = new Map<string, EnqueueTask>();

  function setActivity(key: RepositoryKey, activity: GitActivity): void {
    store.setState(({ activities }) => ({
      activities: new Map(activities).set(getDraftId(key), activity),
    }));
  }

  async function sendOperation(
    lease: ConnectionLease,
    key: RepositoryKey,
    operation: GitOperation,
    signal: AbortSignal,
  ): Promise<'succeeded' | 'unknown'> {
    const command = buildOperationCommand(operation);
    const { type } = operation;
    await waitUntilConnected(lease, signal);
    if (type === 'stage' || type === 'unstage') {
      await runGit(lease, key.subject, command, signal);
      return 'succeeded';
    }

    await drafts.updateDraft(key, { unconfirmedOperation: type });
    try {
      await runGit(lease, key.subject, command, signal);
    } catch (error) {
      if (hasErrorCode(error, 'connectionLost', 'commandCancelled')) {
        return 'unknown';
      }
      await drafts.updateDraft(key, { unconfirmedOperation: null });
      throw error;
    }
    const { text } = drafts.getDraft(key);
    const isCommitted =
      operation.type === 'commit' && operation.message === text;
    await drafts.updateDraft(key, {
      text: isCommitted ? '' : text,
      unconfirmedOperation: null,
    });
    return 'succeeded';
  }

  async function performOperation(key: RepositoryKey, operation: GitOperation) {
    const { type } = operation;
    const controller = new AbortController();
    const lease = connections.acquireLease(key.hostId);
    const stopWaiting = () => controller.abort();
    setActivity(key, { type, state: 'running', stopWaiting });
    try {
      const state = await sendOperation(
        lease,
        key,
        operation,
        controller.signal,
      );
      setActivity(key, { type, state });
    } catch (error) {
      setActivity(key, { type, state: 'failed', error: toAppError(error) });
    } finally {
      lease.release();
    }
  }

  /** Runs `operation` once, even if its screen closes. Never rejects: the result is the activity. */
  function runOperation(key: RepositoryKey, operation: GitOperation) {
    const enqueueTask = queues.get(getDraftId(key)) ?? createTaskQueue();
    queues.set(getDraftId(key), enqueueTask);
    return enqueueTask(() => performOperation(key, operation));
  }

  return {
    store,
    drafts,
    runOperation,
    getActivity: (key: RepositoryKey) =>
      store.getState().activities.get(getDraftId(key)),
    dismissActivity(key: RepositoryKey): void {
      const activities = new Map(store.getState().activities);
      activities.delete(getDraftId(key));
      store.setState({ activities });
    },
    deleteHostData: drafts.deleteHostDrafts,
  };
}
