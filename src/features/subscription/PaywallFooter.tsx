import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Plan } from '@/platform/billing';
import { useOpenLegalPage } from '@/shared/navigation/use-open-legal-page';
import { isErrorOutcome, type BillingAction, type BillingOutcome } from '@/shared/premium/use-billing-action';
import { SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { useStores } from '@/stores/stores-context';

type PaywallFooterProps = {
  /** Undefined until the store has listed its plans. */
  plan: Plan | undefined;
  outcome: BillingOutcome | null;
  billing: BillingAction;
  /** Given while the store is unavailable. */
  onReloadPlans?: () => void;
};

/** Repeats the price beside the button, because on a small phone the plans can be scrolled out of view. */
export function PaywallFooter({ plan, outcome, billing, onReloadPlans }: PaywallFooterProps): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const { runningKind, start } = billing;
  const hasUnverifiedPurchase = useStore(useStores().subscriptionStore, (state) => state.hasUnverifiedPurchase);
  const notice = hasUnverifiedPurchase ? 'unverified' : (outcome ?? (onReloadPlans ? 'unavailable' : null));
  const restore = (): void => start({ kind: 'restore' });
  const refresh = (): void => start({ kind: 'refresh' });

  function renderMainButton(): ReactElement {
    if (runningKind) {
      const label = t(runningKind === 'purchase' ? 'paywall.purchasing' : 'paywall.checking');
      return <Button isLoading label={label} onPress={refresh} />;
    }
    // The store has taken the payment, so the button must not offer a second one.
    if (notice === 'unverified') return <Button label={t('paywall.checkAgain')} onPress={refresh} />;
    if (onReloadPlans) return <Button label={t('common.retry')} onPress={onReloadPlans} />;
    return (
      <Button
        label={t('paywall.continue')}
        isDisabled={!plan || outcome === 'pending'}
        onPress={() => plan && start({ kind: 'purchase', planId: plan.id })}
      />
    );
  }

  return (
    <>
      {notice && !runningKind && <Banner message={t(`paywall.outcomes.${notice}`)} isError={isErrorOutcome(notice)} />}
      {renderMainButton()}
      <View>
        <Text variant="microRegular" color="textSecondary" align="center">
          {plan ? t(`paywall.plans.${plan.period}.renewal`, { price: plan.displayPrice }) : t('paywall.plans.renewal')}
        </Text>
        <View style={styles.links}>
          <TextButton label={t('paywall.restore')} variant="captionStrong" color="text" onPress={restore} />
          {(['terms', 'privacy'] as const).map((page) => (
            <TextButton
              key={page}
              label={t(`paywall.${page}`)}
              variant="caption"
              color="textSecondary"
              onPress={() => openLegalPage(page)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
});
