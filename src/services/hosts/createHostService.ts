import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createId } from '../../utils/createId';
import { AppError } from '../../utils/errors';
import type { PlanService } from '../plan/createPlanService';
import type { SecretService } from '../secrets/createSecretService';
import type { StorageService } from '../storage/createStorageService';
import { createPasswordStore } from './createPasswordStore';
import { hostSchema, type Host, type HostFields } from './hostSchema';

const FREE_HOST_LIMIT = 2;

export type HostService = Awaited<ReturnType<typeof createHostService>>;

/** Runs while the host record and its password still exist. */
type HostCleanup = (hostId: string) => Promise<void> | void;

interface Dependencies {
  storage: StorageService;
  secrets: SecretService;
  plan: PlanService;
}

/** Separate from the host record, because it is never synced. */
const hostUsageSchema = z.object({ id: z.string(), lastUsedAt: z.number() });

export async function createHostService({
  storage,
  secrets,
  plan,
}: Dependencies) {
  const [collection, usage, passwords] = await Promise.all([
    storage.openCollection({ name: 'hosts', schema: hostSchema }),
    storage.openCollection({ name: 'hostUsage', schema: hostUsageSchema }),
    createPasswordStore(storage, secrets),
  ]);
  const cleanups: HostCleanup[] = [];

  /** Without Pro, all but the most recently used hosts are read-only and cannot connect. */
  function computeReadOnlyHostIds(): ReadonlySet<string> {
    if (plan.isPro()) {
      return new Set();
    }
    const getLastUsedAt = (host: Host) =>
      usage.getRecord(host.id)?.lastUsedAt ?? 0;
    const hostsByRecency = collection
      .listRecords()
      .sort(
        (a, b) =>
          getLastUsedAt(b) - getLastUsedAt(a) || a.createdAt - b.createdAt,
      );
    return new Set(hostsByRecency.slice(FREE_HOST_LIMIT).map(host => host.id));
  }

  const accessStore = createStore(() => ({
    readOnlyHostIds: computeReadOnlyHostIds(),
  }));
  for (const store of [plan.store, collection.store, usage.store]) {
    store.subscribe(() =>
      accessStore.setState({ readOnlyHostIds: computeReadOnlyHostIds() }),
    );
  }

  /** Throws unless the host exists and the plan allows editing and connecting to it. */
  function requireUsableHost(hostId: string): Host {
    const host = collection.getRecord(hostId);
    if (!host) {
      throw new AppError('hostNotFound', `No host has hostId "${hostId}"`);
    }
    if (computeReadOnlyHostIds().has(hostId)) {
      throw new AppError(
        'hostReadOnly',
        `hostId "${hostId}" exceeds the free tier limit of ${FREE_HOST_LIMIT}`,
      );
    }
    return host;
  }

  async function createHost(
    fields: HostFields,
    password?: string,
  ): Promise<Host> {
    if (!plan.isPro() && collection.listRecords().length >= FREE_HOST_LIMIT) {
      throw new AppError(
        'hostLimitReached',
        `The free tier allows ${FREE_HOST_LIMIT} hosts`,
      );
    }
    const now = Date.now();
    const host = { ...fields, id: createId(), createdAt: now, updatedAt: now };
    try {
      if (password) {
        await passwords.savePassword(host, password);
      }
      await collection.saveRecord(host);
    } catch (error) {
      await passwords.deletePassword(host.id);
      throw error;
    }
    return host;
  }

  /** An `undefined` password keeps the saved one, and an empty one deletes it. */
  async function updateHost(
    hostId: string,
    fields: Partial<HostFields>,
    password?: string,
  ): Promise<void> {
    const previous = requireUsableHost(hostId);
    if (password) {
      await passwords.savePassword({ ...previous, ...fields }, password);
    } else if (password === '') {
      await passwords.deletePassword(hostId);
    } else {
      await passwords.moveEndpoint(previous, { ...previous, ...fields });
    }
    await collection.saveRecord({
      ...requireUsableHost(hostId),
      ...fields,
      updatedAt: Date.now(),
    });
  }

  async function deleteHost(hostId: string): Promise<void> {
    // The record goes last, so that a failed deletion can be repeated and orphans no secret.
    for (const runCleanup of cleanups) {
      await runCleanup(hostId);
    }
    await passwords.deletePassword(hostId);
    await usage.deleteRecord(hostId);
    await collection.deleteRecord(hostId);
  }

  return {
    collection,
    accessStore,
    passwords,
    getHost: collection.getRecord,
    requireUsableHost,
    createHost,
    updateHost,
    deleteHost,
    markHostUsed: (hostId: string) =>
      usage.saveRecord({ id: hostId, lastUsedAt: Date.now() }),
    registerCleanup(cleanup: HostCleanup): void {
      cleanups.push(cleanup);
    },
  };
}
