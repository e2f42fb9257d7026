import ManageIcon from '@material-symbols/svg-400/rounded/credit_card.svg';
import OpenIcon from '@material-symbols/svg-400/rounded/open_in_new.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toDateString } from '@/domain/calendar-date';
import { PaletteDonut } from '@/shared/appearance/PaletteDonut';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { RestorePurchasesRow } from '@/shared/premium/RestorePurchasesRow';
import { usePlanStatus } from '@/shared/premium/use-plan-status';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Divider } from '@/shared/ui/Divider';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { BenefitList } from './BenefitList';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatFullDate } = useFormatters();
  const { sheetStore, subscriptionStore, toastStore } = useStores();
  const { plan, remainingTrialDays } = usePlanStatus();
  const expiresAt = useSetting('premiumExpiresAt');
  const isPremiumFromAccount = useSetting('isPremiumFromAccount');
  const isPremium = plan === 'premium';

  function getStatusMessage(): string {
    if (plan === 'trial') return t('paywall.subscription.trial', { count: remainingTrialDays });
    if (plan === 'free') return t('paywall.subscription.free');
    if (expiresAt === null) return t('paywall.outcomes.success');
    return t('paywall.subscription.activeUntil', { date: formatFullDate(toDateString(new Date(expiresAt))) });
  }

  function openSubscriptionSettings(): void {
    subscriptionStore
      .getState()
      .openSubscriptionSettings()
      .catch(() => toastStore.getState().showToast({ message: t('paywall.outcomes.unavailable'), isError: true }));
  }

  return (
    <Screen>
      <AppBar title={t('paywall.subscription.title')} leading={<BackButton />} />
      <ScreenScrollView>
        <Card style={styles.card}>
          <View style={styles.status}>
            <PaletteDonut palette={palette} size={56} />
            <View style={styles.statusText}>
              <Text role="heading" variant="heading">
                {isPremium ? t('paywall.title') : t('paywall.subscription.freePlan')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {getStatusMessage()}
              </Text>
            </View>
          </View>
          <Divider />
          <Text variant="captionStrong" color="textSecondary">
            {t('paywall.subscription.benefits')}
          </Text>
          <BenefitList leadingFeature={null} />
          {!isPremium && (
            <Button
              label={t('paywall.subscription.seePlans')}
              onPress={() => sheetStore.getState().openPaywall({ feature: null })}
            />
          )}
        </Card>
        <RowGroup footnote={t(`paywall.subscription.${isPremiumFromAccount ? 'accountFootnote' : 'footnote'}`)}>
          {!isPremiumFromAccount && (
            <ListRow
              role="link"
              icon={ManageIcon}
              title={t('paywall.subscription.manage')}
              trailing={<Icon source={OpenIcon} size={18} color="textSecondary" />}
              onPress={openSubscriptionSettings}
            />
          )}
          <RestorePurchasesRow />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  statusText: { flex: 1, gap: 2 },
});
