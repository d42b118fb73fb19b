export type PlanId = 'proMonthly' | 'proYearly';

export interface Plan {
  id: PlanId;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export interface Entitlement {
  plan: PlanId | 'free';
  status: 'active' | 'pastDue' | 'expired';
  expiresAt: number | null;
  checkedAt: number;
}

/** The app store's subscriptions. Every method rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Opens the store's checkout. Rejects if the purchase fails or is refused. */
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
