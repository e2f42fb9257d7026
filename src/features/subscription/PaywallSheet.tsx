import CloseIcon from '@material-symbols/svg-400/rounded/close.svg';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { isPremiumActive } from '@/domain/premium';
import type { Plan } from '@/platform/billing';
import { PaletteDonut } from '@/shared/appearance/PaletteDonut';
import { useBillingAction, type BillingOutcome } from '@/shared/premium/use-billing-action';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import type { PaywallRequest } from '@/stores/sheet-store';
import { useStores } from '@/stores/stores-context';
import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';
import { PlanPicker, PlanPickerPlaceholder } from './PlanPicker';

/** Below this window height the plans come before the benefits, so that they show without scrolling. */
const MIN_HEIGHT_FOR_FULL_LAYOUT = 740;

/** Watches the settings rather than the purchase, because a pending purchase completes outside the paywall. */
function useUnlockOnPremium({ onUnlock }: PaywallRequest): void {
  const { t } = useTranslation();
  const { settingsStore, sheetStore, toastStore, services } = useStores();

  useEffect(() => {
    let isUnlocked = false;
    const unsubscribe = settingsStore.subscribe(({ settings }) => {
      if (!isPremiumActive(settings, services.clock.getNow())) return;
      unsubscribe();
      isUnlocked = true;
      sheetStore.getState().closePaywall();
      services.haptics.trigger('success');
      onUnlock?.();
    });
    return () => {
      unsubscribe();
      // A sheet that `onUnlock` opens dismisses earlier toasts in a layout effect, which runs before this cleanup.
      if (isUnlocked) toastStore.getState().showToast({ message: t('paywall.outcomes.success') });
    };
  }, [settingsStore, sheetStore, toastStore, services, t, onUnlock]);
}

export function PaywallSheet({ request }: { request: PaywallRequest }): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { subscriptionStore, sheetStore } = useStores();
  const { closePaywall } = sheetStore.getState();
  const isShort = useSafeAreaFrame().height < MIN_HEIGHT_FOR_FULL_LAYOUT;
  const [period, setPeriod] = useState<Plan['period']>('yearly');
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const billing = useBillingAction(setOutcome);
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: subscriptionStore.getState().getPlans,
    gcTime: 0,
    retry: false,
  });
  useUnlockOnPremium(request);

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find((plan) => plan.period === period) ?? plans[0];
  const topic = request.feature ?? 'general';
  const benefits = <BenefitList leadingFeature={request.feature} />;

  function reloadPlans(): void {
    setOutcome(null);
    void plansQuery.refetch();
  }

  const titles = (
    <View style={[styles.titles, isShort && styles.fill]}>
      <Text role="heading" variant={isShort ? 'heading' : 'title'}>
        {t(`paywall.topics.${topic}.title`)}
      </Text>
      <Text variant={isShort ? 'caption' : 'body'} color="textSecondary">
        {t(`paywall.topics.${topic}.message`)}
      </Text>
    </View>
  );

  return (
    <Sheet
      title={t('paywall.title')}
      onClose={closePaywall}
      header={
        <View style={styles.header}>
          {isShort ? titles : <PaletteDonut palette={palette} size={64} />}
          <IconButton icon={CloseIcon} label={t('common.close')} onPress={closePaywall} />
        </View>
      }
      footer={
        <PaywallFooter
          plan={selectedPlan}
          outcome={outcome}
          billing={billing}
          onReloadPlans={plansQuery.isError && !selectedPlan ? reloadPlans : undefined}
        />
      }
    >
      {!isShort && titles}
      {!isShort && benefits}
      {plansQuery.isPending && <PlanPickerPlaceholder />}
      {selectedPlan && (
        <PlanPicker
          plans={plans}
          value={selectedPlan}
          onChange={(plan) => setPeriod(plan.period)}
          isDisabled={billing.runningKind !== null}
        />
      )}
      {isShort && benefits}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { gap: SPACING.xs },
  fill: { flex: 1 },
});
