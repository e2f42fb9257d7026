import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHistoryKey } from '@/domain/goal-history';
import type { PeriodLevel } from '@/domain/report-period';
import type { GoalSummary } from '@/domain/report-summary';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { useGoalComparator } from '@/shared/goals/use-goals';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Text } from '@/shared/ui/Text';
import { GoalOutcomeRow } from './GoalOutcomeRow';
import { ReportGoalRow } from './ReportGoalRow';

function GoalSummaryRow({ summary }: { summary: GoalSummary }): ReactElement {
  const { getCategoryColor } = useCategoryLookup();
  const { formatMetCount } = useGoalFormatters();
  const { goal, successRate } = summary;

  return (
    <ReportGoalRow goal={goal}>
      <View style={styles.result}>
        <Text variant="caption" align="right" isTabular>
          {formatMetCount(goal.type, summary)}
        </Text>
        <ProgressBar segments={[{ share: successRate, color: getCategoryColor(goal.categoryId) }]} />
      </View>
    </ReportGoalRow>
  );
}

type PeriodGoalsProps = { level: PeriodLevel; summaries: readonly GoalSummary[] };

/** Each goal's success rate. A weekly total has only one outcome in a week, so that report shows the outcome. */
export function PeriodGoals({ level, summaries }: PeriodGoalsProps): ReactElement {
  const compareGoals = useGoalComparator();

  return (
    <RowGroup>
      {[...summaries]
        .sort((first, second) => compareGoals(first.goal, second.goal))
        .map((summary) =>
          level === 'week' && summary.goal.type === 'weeklyTotal' ? (
            <GoalOutcomeRow key={getHistoryKey(summary.goal)} outcome={summary.outcomes[0]!} />
          ) : (
            <GoalSummaryRow key={getHistoryKey(summary.goal)} summary={summary} />
          ),
        )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  result: { minWidth: '38%', maxWidth: '50%', gap: 6 },
});
