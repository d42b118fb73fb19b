import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

/** One line that names the current plan and its state. */
export function usePlanSummary(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { tier, entitlement } = useStore(useServices().plan.store);

  if (tier === 'unverified') {
    return t('plan.summary.unverified');
  }
  if (tier === 'free' || !entitlement || entitlement.plan === 'free') {
    return t('plan.summary.free');
  }
  if (entitlement.status === 'pastDue') {
    return t('plan.summary.pastDue');
  }
  const plan = t(`plan.summary.${entitlement.plan}`);
  return entitlement.expiresAt
    ? t('plan.summary.paidUntil', {
        plan,
        date: formatDate(entitlement.expiresAt),
      })
    : plan;
}
