import CloudIcon from '@material-symbols/svg-400/rounded/cloud_done.svg';
import ChecklistIcon from '@material-symbols/svg-400/rounded/checklist.svg';
import ChartIcon from '@material-symbols/svg-400/rounded/monitoring.svg';
import ClockIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import WandIcon from '@material-symbols/svg-400/rounded/wand_stars.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PremiumFeature } from '@/domain/premium';
import { SPACING } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

const BENEFIT_ICONS = {
  history: ChartIcon,
  ai: WandIcon,
  notes: ChecklistIcon,
  dayStart: ClockIcon,
  backup: CloudIcon,
};
type Benefit = keyof typeof BENEFIT_ICONS;
const BENEFITS = Object.keys(BENEFIT_ICONS) as Benefit[];

const BENEFIT_BY_FEATURE: Record<PremiumFeature, Benefit> = {
  longRangeAnalytics: 'history',
  longRangeReports: 'history',
  aiComment: 'ai',
  todo: 'notes',
  memo: 'notes',
  dayStart: 'dayStart',
  backupUpload: 'backup',
  adFree: 'backup',
};

/** The benefit that covers `leadingFeature` comes first, in bold. */
export function BenefitList({ leadingFeature }: { leadingFeature: PremiumFeature | null }): ReactElement {
  const { t } = useTranslation();
  const leadingBenefit = leadingFeature && BENEFIT_BY_FEATURE[leadingFeature];
  const benefits = leadingBenefit ? [...new Set([leadingBenefit, ...BENEFITS])] : BENEFITS;

  return (
    // Focusable, so that a hardware keyboard can scroll the paywall while it lists no plans.
    <View role="list" tabIndex={0} style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} role="listitem" style={styles.row}>
          <Icon source={BENEFIT_ICONS[benefit]} size={22} color="accent" />
          <Text variant={benefit === leadingBenefit ? 'bodyStrong' : 'body'} style={styles.text}>
            {t(`paywall.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
