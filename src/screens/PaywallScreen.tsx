import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CrabIllustration } from '../components/companion/CrabIllustration';
import { PurchasePanel } from '../components/plan/PurchasePanel';
import { usePlanSummary } from '../components/plan/usePlanSummary';
import { AppText, Banner, Screen, Section, useDialogs } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { spacing, useTheme } from '../theme';

const BENEFITS = ['hosts', 'agents', 'tools', 'sync'] as const;

interface Props {
  onBack(): void;
  onSubscribed?(): void;
}

export function PaywallScreen({ onBack, onSubscribed }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { plan } = useServices();
  const { showToast, showError } = useDialogs();
  const { tier, entitlement } = useStore(plan.store);
  const planSummary = usePlanSummary();
  const verification = useMutation({
    mutationFn: plan.verifyEntitlement,
    onError: showError,
  });
  const isPastDue = entitlement?.status === 'pastDue';

  function handleSubscribed() {
    showToast(t('plan.subscribed'));
    onSubscribed?.();
  }

  return (
    <Screen scrollable title={t('plan.title')} onBack={onBack}>
      <View style={styles.row}>
        <CrabIllustration size={72} />
        <View style={styles.fill}>
          <AppText variant="title">{t('plan.headline')}</AppText>
          <AppText variant="footnote" color="secondary">
            {planSummary}
          </AppText>
        </View>
      </View>
      {(tier === 'unverified' || isPastDue) && (
        <Banner
          rounded
          tone="warning"
          isBusy={verification.isPending}
          message={
            isPastDue ? t('plan.pastDueMessage') : t('plan.unverifiedMessage')
          }
          action={{
            label: t('plan.verify'),
            onPress: () => verification.mutate(),
          }}
        />
      )}
      <Section padded>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.row}>
            <Check size={18} strokeWidth={3} color={colors.accent} />
            <AppText style={styles.fill}>
              {t(`plan.benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </Section>
      {tier === 'pro' ? (
        <Banner rounded message={t('plan.manage')} />
      ) : (
        <PurchasePanel onSubscribed={handleSubscribed} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
