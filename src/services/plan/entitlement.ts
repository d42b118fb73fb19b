import { z } from 'zod';

const ENTITLEMENT_CACHE_MS = 7 * 24 * 60 * 60 * 1000;
/** Covers the backward steps that network time makes. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export const cachedEntitlementSchema = z.object({
  id: z.literal('current'),
  plan: z.enum(['free', 'proMonthly', 'proYearly']),
  status: z.enum(['active', 'pastDue', 'expired']),
  expiresAt: z.number().nullable(),
  checkedAt: z.number(),
  /** The highest clock reading since `checkedAt`. */
  latestSeenAt: z.number(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

/** `unverified` is a subscription whose cache can no longer be trusted. It has the free tier's limits. */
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
  const monotonicNow = Math.max(now, entitlement.latestSeenAt);
  // An active plan renews at `expiresAt`, so only a past-due plan ends there.
  if (
    entitlement.status === 'pastDue' &&
    monotonicNow >= (entitlement.expiresAt ?? 0)
  ) {
    return 'free';
  }
  // While the clock is behind, elapsed time cannot be measured.
  const isClockRewound = now < entitlement.latestSeenAt - CLOCK_TOLERANCE_MS;
  const isCacheExpired =
    monotonicNow - entitlement.checkedAt > ENTITLEMENT_CACHE_MS;
  return isClockRewound || isCacheExpired ? 'unverified' : 'pro';
}
