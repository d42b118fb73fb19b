import { createStore } from 'zustand/vanilla';
import type { Billing, Entitlement, PlanId } from '../../platform/Billing';
import type { Platform } from '../../platform/Platform';
import { AppError, getErrorMessage, type ErrorCode } from '../../utils/errors';
import type { StorageService } from '../storage/createStorageService';
import { cachedEntitlementSchema, computeTier } from './entitlement';

export type PlanService = Awaited<ReturnType<typeof createPlanService>>;

interface Dependencies {
  platform: Pick<Platform, 'billing' | 'lifecycle' | 'network'>;
  storage: StorageService;
}

export async function createPlanService({ platform, storage }: Dependencies) {
  const cache = await storage.openCollection({
    name: 'entitlement',
    schema: cachedEntitlementSchema,
  });
  let transactionCount = 0;

  function computeState() {
    const entitlement = platform.billing && cache.getRecord('current');
    return { entitlement, tier: computeTier(entitlement, Date.now()) };
  }

  const store = createStore(computeState);
  cache.store.subscribe(() => store.setState(computeState()));

  /** The one check behind every Pro feature. */
  function isPro(): boolean {
    return computeState().tier === 'pro';
  }

  async function callBilling<Result>(
    failureCode: ErrorCode,
    request: (billing: Billing) => Promise<Result>,
  ): Promise<Result> {
    if (!platform.billing) {
      throw new AppError('billingUnavailable', 'platform.billing is undefined');
    }
    try {
      return await request(platform.billing);
    } catch (error) {
      const detail = getErrorMessage(error);
      throw new AppError(failureCode, detail, { detail });
    }
  }

  function saveEntitlement(entitlement: Entitlement): Promise<void> {
    return cache.saveRecord({
      ...entitlement,
      id: 'current',
      latestSeenAt: Date.now(),
    });
  }

  async function verifyEntitlement(): Promise<void> {
    const initialTransactionCount = transactionCount;
    const entitlement = await callBilling('storeUnreachable', billing =>
      billing.getEntitlement(),
    );
    // Leaving the checkout triggers a verification, whose result can be older than the purchase.
    if (transactionCount === initialTransactionCount) {
      await saveEntitlement(entitlement);
    }
  }

  async function completeTransaction(
    entitlement: Entitlement,
    failureCode: ErrorCode,
  ): Promise<void> {
    const now = Date.now();
    if (
      computeTier({ ...entitlement, id: 'current', latestSeenAt: now }, now) !==
      'pro'
    ) {
      throw new AppError(
        failureCode,
        `Billing returned plan "${entitlement.plan}" with status "${entitlement.status}"`,
      );
    }
    transactionCount++;
    await saveEntitlement(entitlement);
  }

  async function purchasePlan(planId: PlanId): Promise<void> {
    await completeTransaction(
      await callBilling('purchaseFailed', billing => billing.purchase(planId)),
      'purchasePending',
    );
  }

  async function restorePurchases(): Promise<void> {
    await completeTransaction(
      await callBilling('storeUnreachable', billing => billing.restore()),
      'nothingToRestore',
    );
  }

  async function recordClockReading(): Promise<void> {
    const entitlement = cache.getRecord('current');
    if (entitlement) {
      await cache.saveRecord({
        ...entitlement,
        latestSeenAt: Math.max(entitlement.latestSeenAt, Date.now()),
      });
    }
  }

  /** Recomputes the tier now and verifies it in the background. On failure, the cache applies. */
  function refreshEntitlement(): void {
    void Promise.allSettled([recordClockReading(), verifyEntitlement()]);
  }

  platform.network.subscribe(refreshEntitlement);
  platform.lifecycle.subscribe(refreshEntitlement);
  refreshEntitlement();

  return {
    store,
    isPro,
    getPlans: () =>
      callBilling('storeUnreachable', billing => billing.getPlans()),
    purchasePlan,
    restorePurchases,
    verifyEntitlement,
    refreshEntitlement,
  };
}
