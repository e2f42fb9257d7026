import SelectedIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import UnselectedIcon from '@material-symbols/svg-400/rounded/circle.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getYearlySavingsPercent } from '@/domain/premium';
import type { Plan } from '@/platform/billing';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const PLAN_HEIGHT = 56;

type PlanPickerProps = { plans: readonly Plan[]; value: Plan; onChange: (plan: Plan) => void; isDisabled: boolean };

export function PlanPicker({ plans, value, onChange, isDisabled }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const yearly = plans.find(({ period }) => period === 'yearly');
  const monthly = plans.find(({ period }) => period === 'monthly');
  const savingsPercent = yearly && monthly ? getYearlySavingsPercent(yearly.price, monthly.price) : 0;

  return (
    <View role="radiogroup" aria-label={t('paywall.plans.title')} style={styles.plans}>
      {[yearly, monthly]
        .filter((plan) => plan !== undefined)
        .map((plan) => {
          const isSelected = plan.id === value.id;
          return (
            <Touchable
              key={plan.id}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(plan)}
              style={[styles.plan, { borderColor: isSelected ? colors.accent : colors.divider }]}
            >
              <Icon
                source={isSelected ? SelectedIcon : UnselectedIcon}
                color={isSelected ? 'accent' : 'textDisabled'}
              />
              <View style={styles.name}>
                <Text variant="bodyStrong">{t(`paywall.plans.${plan.period}.name`)}</Text>
                {plan === yearly && savingsPercent > 0 && (
                  <Badge label={t('paywall.plans.savings', { percent: savingsPercent })} />
                )}
              </View>
              <Text align="right" style={styles.price}>
                {t(`paywall.plans.${plan.period}.price`, { price: plan.displayPrice })}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

/** As tall as two plans, so that the sheet keeps its height when the prices arrive. */
export function PlanPickerPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.placeholder, { backgroundColor: colors.field }]}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary">
        {t('paywall.plans.loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
  plan: {
    minHeight: PLAN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  price: { maxWidth: '50%' },
  placeholder: {
    minHeight: 2 * PLAN_HEIGHT + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
