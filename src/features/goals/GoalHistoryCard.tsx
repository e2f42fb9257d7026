import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Goal } from '@/domain/goal';
import { findDayOutcome } from '@/domain/goal-history';
import { RECENT_DAY_COUNT, type ReportPeriod } from '@/domain/report-period';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { GoalResultValue } from '@/shared/goals/GoalResultValue';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { SPACING } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { ListRow } from '@/shared/ui/ListRow';
import { TitledCard } from '@/shared/ui/TitledCard';
import { GoalCalendar } from './GoalCalendar';
import { GoalGauge } from './GoalGauge';

/** The days of `period`, which ends today, above the result of the selected one. That row opens its day. */
export function GoalHistoryCard({ goal, period }: { goal: Goal; period: ReportPeriod }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatRule } = useGoalFormatters();
  const color = useCategoryLookup().getCategoryColor(goal.categoryId);
  const openDay = useOpenDay();
  const today = period.range.to;
  const [chosenDate, setChosenDate] = useState<string>();
  const selectedDate = chosenDate ?? today;
  const outcomeByDate = new Map(period.days.map((day) => [day.date, findDayOutcome(goal, day, today)]));
  const selected = outcomeByDate.get(selectedDate);

  return (
    <TitledCard title={t('goals.detail.recentDays', { count: RECENT_DAY_COUNT })}>
      <GoalCalendar
        range={period.range}
        color={color}
        getStatus={(date) => outcomeByDate.get(date)?.status ?? 'notApplicable'}
        selectedDate={selectedDate}
        onSelect={setChosenDate}
      />
      <Divider />
      <ListRow
        title={selectedDate === today ? t('common.today') : formatDate(selectedDate)}
        subtitle={selected ? formatRule(selected.result.goal) : t('goals.status.notApplicable')}
        isStrong
        leading={<GoalGauge goal={selected?.result.goal ?? goal} result={selected?.result} />}
        trailing={selected && <GoalResultValue {...selected} />}
        onPress={() => openDay(selectedDate)}
        style={styles.row}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -SPACING.xs, paddingHorizontal: 0, paddingVertical: 0 },
});
