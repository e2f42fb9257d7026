import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isGoalTracked, type Goal } from '@/domain/goal';
import { evaluateGoal } from '@/domain/goal-evaluation';
import { createGoalOutcome, findDayOutcome, type GoalOutcome } from '@/domain/goal-history';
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

/** The week so far, for a today on which a weekly total does not count in the score. */
function findWeeklyProgress(goal: Goal, { days, range }: ReportPeriod, date: string): GoalOutcome | undefined {
  const day = days.at(-1);
  if (!day || date !== range.to || !isGoalTracked(goal, day.weekdayIndex)) return undefined;
  return createGoalOutcome(evaluateGoal(goal, day), day, date);
}

/** The days of `period`, which ends today, above the result of the selected one. That row opens its day. */
export function GoalHistoryCard({ goal, period }: { goal: Goal; period: ReportPeriod }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatRule } = useGoalFormatters();
  const color = useCategoryLookup().getCategoryColor(goal.categoryId);
  const openDay = useOpenDay();
  const today = period.range.to;
  const [requestedDate, setRequestedDate] = useState<string>();
  const selectedDate = requestedDate ?? today;
  const outcomeByDate = useMemo(
    () => new Map(period.days.map((day) => [day.date, findDayOutcome(goal, day, today)])),
    [goal, period, today],
  );
  const scoredOutcome = outcomeByDate.get(selectedDate);
  const outcome = scoredOutcome ?? findWeeklyProgress(goal, period, selectedDate);

  function formatSubtitle(): string {
    if (scoredOutcome) return formatRule(scoredOutcome.result.goal);
    if (outcome) return t('goals.detail.weekTotal');
    return t(period.days.length === 0 ? 'goals.detail.nothingRecorded' : 'goals.status.notApplicable');
  }

  return (
    <TitledCard title={t('goals.detail.recentDays', { count: RECENT_DAY_COUNT })}>
      <GoalCalendar
        range={period.range}
        color={color}
        getStatus={(date) => outcomeByDate.get(date)?.status ?? 'notApplicable'}
        selectedDate={selectedDate}
        onSelect={setRequestedDate}
      />
      <Divider />
      <ListRow
        title={selectedDate === today ? t('common.today') : formatDate(selectedDate)}
        subtitle={formatSubtitle()}
        isStrong
        leading={<GoalGauge goal={outcome?.result.goal ?? goal} result={outcome?.result} />}
        trailing={outcome && <GoalResultValue outcome={outcome} />}
        onPress={() => openDay(selectedDate)}
        style={styles.row}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -SPACING.xs, paddingHorizontal: 0, paddingVertical: 0 },
});
