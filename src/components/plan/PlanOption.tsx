import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Plan } from '../../platform/Billing';
import { radii, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';

interface Props {
  plan: Plan;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({ plan, isSelected, onSelect }: Props) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const price = new Intl.NumberFormat(i18n.language, {
    style: 'currency',
    currency: plan.currencyCode,
  }).format(plan.price);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.hairline },
      ]}
    >
      <AppText
        bold
        variant="footnote"
        color={isSelected ? 'accent' : 'secondary'}
      >
        {t(`plan.names.${plan.id}`)}
      </AppText>
      <AppText variant="title">{price}</AppText>
      <AppText variant="footnote">{t(`plan.periods.${plan.id}`)}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
  },
});
