import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { translateError } from '../../i18n/translateError';
import type { PlanId } from '../../platform/Billing';
import { spacing } from '../../theme';
import { hasErrorCode } from '../../utils/errors';
import { AppText, Banner, Button, LoadingState } from '../ui';
import { PlanOption } from './PlanOption';

export function PurchasePanel({ onSubscribed }: { onSubscribed(): void }) {
  const { t } = useTranslation();
  const { plan } = useServices();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('proYearly');
  const plans = useQuery({ queryKey: ['plans'], queryFn: plan.getPlans });
  const transaction = useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      action === 'purchase'
        ? plan.purchasePlan(selectedPlanId)
        : plan.restorePurchases(),
    onSuccess: onSubscribed,
  });
  const pendingAction = transaction.isPending
    ? transaction.variables
    : undefined;

  if (plans.isPending) {
    return <LoadingState />;
  }
  if (plans.isError) {
    const canRetry = !hasErrorCode(plans.error, 'billingUnavailable');
    return (
      <Banner
        rounded
        tone="warning"
        message={translateError(t, plans.error)}
        action={
          canRetry
            ? { label: t('common.retry'), onPress: plans.refetch }
            : undefined
        }
      />
    );
  }
  return (
    <View style={styles.panel}>
      <View
        role="radiogroup"
        aria-label={t('plan.choosePlan')}
        style={styles.options}
      >
        {plans.data.map(option => (
          <PlanOption
            key={option.id}
            plan={option}
            isSelected={option.id === selectedPlanId}
            onSelect={() => setSelectedPlanId(option.id)}
          />
        ))}
      </View>
      {transaction.isError && (
        <Banner
          rounded
          tone="danger"
          message={translateError(t, transaction.error)}
        />
      )}
      <Button
        label={t('plan.subscribe')}
        disabled={transaction.isPending}
        isBusy={pendingAction === 'purchase'}
        onPress={() => transaction.mutate('purchase')}
      />
      <Button
        variant="plain"
        label={t('plan.restore')}
        disabled={transaction.isPending}
        isBusy={pendingAction === 'restore'}
        onPress={() => transaction.mutate('restore')}
      />
      <AppText variant="footnote" color="secondary" style={styles.terms}>
        {t('plan.terms')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  options: { flexDirection: 'row', gap: spacing.md },
  terms: { textAlign: 'center' },
});
