import type {
  Billing,
  Entitlement,
  Plan,
  PlanId,
} from '../../src/platform/Billing';
import type { Platform } from '../../src/platform/Platform';

const STORAGE_KEY = 'dev.billing.v1';
const DAY_MS = 24 * 60 * 60 * 1000;

const PLANS: Plan[] = [
  { id: 'proMonthly', price: 4.99, currencyCode: 'USD' },
  { id: 'proYearly', price: 39.99, currencyCode: 'USD' },
];
const PERIOD_MS: Record<PlanId, number> = {
  proMonthly: 30 * DAY_MS,
  proYearly: 365 * DAY_MS,
};
const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  status: 'active',
  expiresAt: null,
  checkedAt: 0,
};

interface StoredEntitlement extends Entitlement {
  /** Reports the stored `checkedAt` instead of the time of each check. */
  isCheckedAtFixed?: boolean;
}

export interface LocalBilling extends Billing {
  /** Replaces the store's record. Omitted fields describe an active monthly plan. */
  setEntitlement(fields?: Partial<Entitlement>): Promise<void>;
  setPurchasesFailing(isFailing: boolean): void;
}

/** A store that grants every purchase without payment. */
export function createLocalBilling({
  storage,
  network,
}: Pick<Platform, 'storage' | 'network'>): LocalBilling {
  let arePurchasesFailing = false;

  function requireNetwork(): void {
    if (!network.isConnected()) {
      throw new Error('The store is unreachable: the network is down');
    }
  }

  function setEntitlement(fields: Partial<Entitlement> = {}): Promise<void> {
    const { plan = 'proMonthly' } = fields;
    const entitlement: StoredEntitlement = {
      plan,
      status: 'active',
      expiresAt: plan === 'free' ? null : Date.now() + PERIOD_MS[plan],
      checkedAt: Date.now(),
      isCheckedAtFixed: fields.checkedAt !== undefined,
      ...fields,
    };
    return storage.setMany({ [STORAGE_KEY]: JSON.stringify(entitlement) });
  }

  async function getEntitlement(): Promise<Entitlement> {
    requireNetwork();
    const json = (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY];
    const stored: StoredEntitlement = json
      ? JSON.parse(json)
      : FREE_ENTITLEMENT;
    const now = Date.now();
    const hasLapsed =
      stored.status === 'active' && (stored.expiresAt ?? Infinity) < now;
    return {
      plan: stored.plan,
      status: hasLapsed ? 'expired' : stored.status,
      expiresAt: stored.expiresAt,
      checkedAt: stored.isCheckedAtFixed ? stored.checkedAt : now,
    };
  }

  return {
    async getPlans() {
      requireNetwork();
      return PLANS;
    },
    async purchase(planId) {
      requireNetwork();
      if (arePurchasesFailing) {
        throw new Error(`The store declined the purchase of "${planId}"`);
      }
      await setEntitlement({ plan: planId });
      return getEntitlement();
    },
    restore: getEntitlement,
    getEntitlement,
    setEntitlement,
    setPurchasesFailing(isFailing) {
      arePurchasesFailing = isFailing;
    },
  };
}
