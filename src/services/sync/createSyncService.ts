import { FirebaseError } from 'firebase/app';
import {
  onAuthStateChanged,
  signOut as signOutOfFirebase,
  type User,
} from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { FirebaseClients } from '../../platform/cloud';
import type { Platform } from '../../platform/Platform';
import { AppError, toAppError } from '../../utils/errors';
import type { PlanService } from '../plan/createPlanService';
import type { SecretService } from '../secrets/createSecretService';
import type { StorageService } from '../storage/createStorageService';
import { authenticateAccount, type AuthRequest } from './authenticateAccount';
import { createRevisionLog } from './createRevisionLog';
import { measureClockOffset } from './measureClockOffset';
import type { SkippedCounts } from './Reconciler';
import { SyncSession, type SessionPhase } from './SyncSession';
import type { SyncSource } from './syncSource';

export type SyncPhase =
  | SessionPhase
  | 'unavailable'
  | 'signedOut'
  | 'off'
  | 'needsPro'
  | 'signInAgain'
  | 'failed';

interface SyncState {
  phase: SyncPhase;
  account: z.infer<typeof accountSchema> | undefined;
  /** Changes that the server has not confirmed. */
  pendingCount: number;
  /** Records that were synced with another account, and are not uploaded to this one. */
  foreignCount: number;
  skippedCounts: SkippedCounts | undefined;
  error: AppError | undefined;
}

interface Dependencies {
  platform: Pick<Platform, 'connectFirebase' | 'network'>;
  storage: StorageService;
  secrets: SecretService;
  plan: PlanService;
}

const accountSchema = z.object({
  id: z.literal('current'),
  accountId: z.string(),
  email: z.string(),
  isEnabled: z.boolean(),
  clockOffsetMs: z.number(),
});

export async function createSyncService(
  { platform, storage, secrets, plan }: Dependencies,
  sources: SyncSource[],
) {
  const { network, connectFirebase } = platform;
  const accounts = await storage.openCollection({
    name: 'syncAccount',
    schema: accountSchema,
  });
  const getAccount = () => accounts.getRecord('current');
  const log = await createRevisionLog({
    storage,
    sources,
    getAccountId: () => getAccount()?.accountId,
    getClockOffsetMs: () => getAccount()?.clockOffsetMs ?? 0,
  });

  let clients: FirebaseClients | undefined;
  /** `undefined` until Firebase has restored its persisted user. */
  let user: User | null | undefined;
  let session: SyncSession | undefined;
  let progress: { phase: SessionPhase; skippedCounts?: SkippedCounts } = {
    phase: 'connecting',
  };
  let failure: AppError | undefined;

  /** The reason why no session may run, if there is one. */
  function getBlockingPhase(): SyncPhase | undefined {
    const account = getAccount();
    if (!connectFirebase) {
      return 'unavailable';
    }
    if (!account) {
      return 'signedOut';
    }
    if (!plan.isPro()) {
      return 'needsPro';
    }
    if (!account.isEnabled) {
      return 'off';
    }
    if (failure) {
      return failure.code === 'syncRefused' ? 'signInAgain' : 'failed';
    }
    return user !== undefined && user?.uid !== account.accountId
      ? 'signInAgain'
      : undefined;
  }

  function computeState(): SyncState {
    const account = getAccount();
    return {
      phase:
        getBlockingPhase() ??
        (network.isConnected() ? progress.phase : 'paused'),
      account,
      pendingCount: log.entries
        .listRecords()
        .filter(
          entry => entry.isPending && entry.accountId === account?.accountId,
        ).length,
      foreignCount: account
        ? log.listForeignEntries(account.accountId).length
        : 0,
      skippedCounts: progress.skippedCounts,
      error: failure,
    };
  }

  const store = createStore(computeState);
  const publishState = () => store.setState(computeState());

  /** Reconnects at once on a new network, without the SDK's backoff. */
  function applyNetworkState(): void {
    if (!clients) {
      return;
    }
    // `enableNetwork` on an enabled client opens a second write stream, which crashes the SDK.
    void disableNetwork(clients.firestore);
    if (network.isConnected()) {
      void enableNetwork(clients.firestore);
    }
  }

  function requireClients(): FirebaseClients {
    if (!connectFirebase) {
      throw new Error('platform.connectFirebase is undefined');
    }
    if (!clients) {
      clients = connectFirebase();
      onAuthStateChanged(clients.auth, currentUser => {
        user = currentUser;
        updateSession();
      });
      applyNetworkState();
    }
    return clients;
  }

  function requireSession(): SyncSession {
    if (!session) {
      throw new AppError(
        'syncUnreachable',
        `No session in phase "${store.getState().phase}"`,
      );
    }
    return session;
  }

  async function updateAccount(
    changes: Partial<z.infer<typeof accountSchema>>,
  ): Promise<void> {
    const account = getAccount();
    if (account) {
      await accounts.saveRecord({ ...account, ...changes });
    }
  }

  function startSession(currentUser: User): SyncSession {
    // Offline, the last measured offset applies.
    measureClockOffset(currentUser)
      .then(clockOffsetMs => updateAccount({ clockOffsetMs }))
      .catch(() => undefined);
    return new SyncSession({
      firestore: requireClients().firestore,
      accountId: currentUser.uid,
      log,
      secrets,
      onProgress(phase, skippedCounts) {
        progress = { phase, skippedCounts };
        publishState();
      },
      onFailure(error) {
        failure =
          error instanceof FirebaseError
            ? new AppError('syncRefused', error.message, {
                detail: error.message,
              })
            : toAppError(error);
        updateSession();
      },
    });
  }

  function closeSession(): void {
    session?.close();
    session = undefined;
    progress = { phase: 'connecting' };
  }

  function updateSession(): void {
    if (getBlockingPhase()) {
      closeSession();
    } else {
      requireClients();
      if (user) {
        session ??= startSession(user);
      }
    }
    publishState();
  }

  function retrySync(): void {
    failure = undefined;
    updateSession();
  }

  async function signIn(request: AuthRequest): Promise<void> {
    const signedInUser = await authenticateAccount(
      requireClients().auth,
      request,
    );
    const clockOffsetMs = await measureClockOffset(signedInUser).catch(() => 0);
    const previousAccountId = getAccount()?.accountId;
    if (previousAccountId && previousAccountId !== signedInUser.uid) {
      await secrets.deleteSecret('syncKey', previousAccountId);
    }
    closeSession();
    await accounts.saveRecord({
      id: 'current',
      accountId: signedInUser.uid,
      email: request.email,
      isEnabled: true,
      clockOffsetMs,
    });
    retrySync();
  }

  /** Keeps local records, and the queue for the next sign-in to the same account. */
  async function signOut(): Promise<void> {
    const account = getAccount();
    if (account) {
      await secrets.deleteSecret('syncKey', account.accountId);
      failure = undefined;
      await accounts.deleteRecord(account.id);
      await signOutOfFirebase(requireClients().auth);
    }
  }

  accounts.store.subscribe(updateSession);
  plan.store.subscribe(updateSession);
  log.entries.store.subscribe(publishState);
  network.subscribe(isConnected => {
    if (!isConnected) {
      progress = { phase: 'paused' };
    }
    applyNetworkState();
    publishState();
  });
  updateSession();

  return {
    store,
    signIn,
    signOut,
    retrySync,
    setSyncEnabled: (isEnabled: boolean) => updateAccount({ isEnabled }),
    unlockWithPassphrase: async (passphrase: string) =>
      requireSession().unlockWithPassphrase(passphrase),
    replacePassphrase: async (passphrase: string) =>
      requireSession().replacePassphrase(passphrase),
    adoptForeignRecords: log.adoptForeignEntries,
  };
}
