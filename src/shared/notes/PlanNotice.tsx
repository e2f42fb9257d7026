import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlanStatus } from '@/shared/premium/use-plan-status';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useStores } from '@/stores/stores-context';

/** The days left during the trial, the read-only banner after it, and nothing with Premium. */
export function PlanNotice({ feature }: { feature: 'todo' | 'memo' }): ReactElement | null {
  const { t } = useTranslation();
  const { sheetStore } = useStores();
  const { plan, remainingTrialDays } = usePlanStatus();
  const openPaywall = (): void => sheetStore.getState().openPaywall({ feature });

  if (plan === 'premium') return null;
  if (plan === 'free') {
    return (
      <Banner
        icon={LockIcon}
        message={t('todo.planNotice.locked')}
        action={{ label: t('todo.planNotice.seePlans'), onPress: openPaywall }}
        style={styles.banner}
      />
    );
  }
  return (
    <Touchable onPress={openPaywall} style={styles.trialLine}>
      <Text variant="caption" color="textSecondary" style={styles.trialText}>
        {t('todo.planNotice.trialDaysLeft', { count: remainingTrialDays })}
      </Text>
      <Text variant="captionStrong" color="accent" isCompact>
        {t('todo.planNotice.seePlans')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  trialLine: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  trialText: { flex: 1 },
});
