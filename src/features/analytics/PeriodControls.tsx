import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isFreePeriod,
  PERIOD_KINDS,
  stepPeriod,
  type AnalyticsPeriod,
  type PeriodKind,
} from '@/domain/analytics-period';
import type { DateRange } from '@/domain/calendar-date';
import { useRangeFormatter } from '@/shared/i18n/use-range-formatter';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { PeriodStepper } from '@/shared/ui/PeriodStepper';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { useToday } from '@/stores/hooks';
import { CustomRangeSheet } from './CustomRangeSheet';

type PeriodControlsProps = { period: AnalyticsPeriod; range: DateRange; onChange: (period: AnalyticsPeriod) => void };

export const PeriodControls = memo(function PeriodControls({ period, range, onChange }: PeriodControlsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const formatRange = useRangeFormatter();
  const { hasAccess, requireAccess } = useFeatureAccess('longRangeAnalytics');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previousLabel = t('analytics.previousPeriod');

  function selectPeriod(nextPeriod: AnalyticsPeriod): void {
    if (isFreePeriod(nextPeriod)) onChange(nextPeriod);
    else requireAccess(() => onChange(nextPeriod));
  }

  function selectKind(kind: PeriodKind): void {
    if (kind === 'custom') requireAccess(() => setIsSheetOpen(true));
    else selectPeriod({ kind, offset: 0 });
  }

  return (
    <View>
      <View style={styles.kinds}>
        <SegmentedControl
          options={PERIOD_KINDS.map((kind) => ({
            value: kind,
            label: t(`analytics.periods.${kind}`),
            isLocked: !hasAccess && kind !== 'week',
          }))}
          value={period.kind}
          onChange={selectKind}
        />
      </View>
      <View style={styles.stepper}>
        <PeriodStepper
          label={formatRange(range)}
          previousLabel={hasAccess ? previousLabel : `${previousLabel}, ${t('common.premium')}`}
          nextLabel={t('analytics.nextPeriod')}
          canStepForward={range.to < today}
          onStep={(direction) => selectPeriod(stepPeriod(period, direction, today))}
          onPressLabel={period.kind === 'custom' ? () => selectKind('custom') : undefined}
        />
        {!hasAccess && (
          <View style={styles.lock}>
            <Icon source={LockIcon} size={13} color="textSecondary" />
          </View>
        )}
      </View>
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={range}
          onSelect={(customRange) => selectPeriod({ kind: 'custom', range: customRange })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  kinds: { marginHorizontal: SCREEN_MARGIN },
  stepper: { marginHorizontal: SPACING.sm, justifyContent: 'center' },
  lock: { position: 'absolute', left: 30, pointerEvents: 'none' },
});
