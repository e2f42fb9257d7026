import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHistoryKey } from '@/domain/goal-history';
import type { GoalSummary } from '@/domain/report-summary';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { useGoalComparator } from '@/shared/goals/use-goals';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Text } from '@/shared/ui/Text';
import { ReportGoalRow } from './ReportGoalRow';

export function PeriodGoals({ summaries }: { summaries: readonly GoalSummary[] }): ReactElement {
  const { getCategoryColor } = useCategoryLookup();
  const { formatMetCount } = useGoalFormatters();
  const compareGoals = useGoalComparator();

  return (
    <RowGroup>
      {[...summaries]
        .sort((first, second) => compareGoals(first.goal, second.goal))
        .map(({ goal, ...statistics }) => (
          <ReportGoalRow key={getHistoryKey(goal)} goal={goal}>
            <View style={styles.result}>
              <Text variant="caption" align="right" isTabular>
                {formatMetCount(goal.type, statistics)}
              </Text>
              <ProgressBar segments={[{ share: statistics.successRate, color: getCategoryColor(goal.categoryId) }]} />
            </View>
          </ReportGoalRow>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  result: { width: '38%', gap: 6 },
});
