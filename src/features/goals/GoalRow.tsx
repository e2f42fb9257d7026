import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isGoalTracked, type Goal } from '@/domain/goal';
import { evaluateGoal, type DayMeasurement } from '@/domain/goal-evaluation';
import { createGoalOutcome } from '@/domain/goal-history';
import { GoalResultValue } from '@/shared/goals/GoalResultValue';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { ListRow } from '@/shared/ui/ListRow';
import { GoalGauge } from './GoalGauge';

type GoalRowProps = { goal: Goal; day: DayMeasurement };

/** The progress of `goal` on `day`, which is today. */
export const GoalRow = memo(function GoalRow({ goal, day }: GoalRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRule, formatSchedule } = useGoalFormatters();
  const result = isGoalTracked(goal, day.weekdayIndex) ? evaluateGoal(goal, day) : undefined;

  return (
    <ListRow
      title={formatRule(goal)}
      subtitle={formatSchedule(goal)}
      isStrong
      color={goal.active ? 'text' : 'textSecondary'}
      leading={<GoalGauge goal={goal} result={result} />}
      value={result ? undefined : t(goal.active ? 'goals.notToday' : 'goals.paused')}
      trailing={result ? <GoalResultValue outcome={createGoalOutcome(result, day, day.date)} /> : null}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md, paddingVertical: 10 },
});
