import { createStore } from 'zustand/vanilla';
import type { Billing, Entitlement, PlanId } from '../../platform/Billing';
import type { Platform } from '../../platform/Platform';
import { AppError } from '../../utils/errors';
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

  function computeState() {
    const entitlement = platform.billing
      ? cache.getRecord('current')
      : undefined;
    return { entitlement, tier: computeTier(entitlement, Date.now()) };
  }

  const store = createStore(computeState);

  function requireBilling(): Billing {
    if (!platform.billing) {
      throw new AppError('billingUnavailable', 'platform.billing is undefined');
    }
    return platform.billing;
  }

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    await cache.saveRecord({ id: 'current', ...entitlement });
    store.setState(computeState());
  }

  async function verifyEntitlement(): Promise<void> {
    await saveEntitlement(await requireBilling().getEntitlement());
  }

  function refreshEntitlement(): void {
    store.setState(computeState());
    // While the store is unreachable, the cached entitlement applies.
    verifyEntitlement().catch(() => undefined);
  }

  platform.network.subscribe(refreshEntitlement);
  platform.lifecycle.subscribe(refreshEntitlement);
  refreshEntitlement();

  return {
    store,
    /** The one check behind every Pro feature. */
    isPro: () => computeState().tier === 'pro',
    getPlans: async () => requireBilling().getPlans(),
    purchasePlan: async (planId: PlanId) =>
      saveEntitlement(await requireBilling().purchase(planId)),
    restorePurchases: async () =>
      saveEntitlement(await requireBilling().restore()),
    verifyEntitlement,
  };
}
