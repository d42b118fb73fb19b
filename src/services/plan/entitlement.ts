import { z } from 'zod';

export const ENTITLEMENT_CACHE_MS = 7 * 24 * 60 * 60 * 1000;

export const cachedEntitlementSchema = z.object({
  id: z.literal('current'),
  plan: z.enum(['free', 'proMonthly', 'proYearly']),
  status: z.enum(['active', 'pastDue', 'expired']),
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** `unverified` is a subscription whose cache has expired. It has the free tier's limits. */
export type Tier = 'free' | 'pro' | 'unverified';

export function computeTier(
  entitlement: CachedEntitlement | undefined,
  now: number,
): Tier {
  if (
    !entitlement ||
    entitlement.plan === 'free' ||
    entitlement.status === 'expired'
  ) {
    return 'free';
  }
  return now - entitlement.checkedAt > ENTITLEMENT_CACHE_MS
    ? 'unverified'
    : 'pro';
}
