import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import type { Goal } from '@/domain/goal';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { ColorDot } from '@/shared/ui/ColorDot';
import { ListRow } from '@/shared/ui/ListRow';

/** A goal as it was in the report's period, with `children` at the trailing edge. Opens the goal's detail. */
export function ReportGoalRow({ goal, children }: PropsWithChildren<{ goal: Goal }>): ReactElement {
  const navigation = useNavigation();
  const { getCategoryName, getCategoryColor } = useCategoryLookup();
  const { formatRule } = useGoalFormatters();

  return (
    <ListRow
      title={getCategoryName(goal.categoryId)}
      subtitle={formatRule(goal)}
      isStrong
      leading={<ColorDot color={getCategoryColor(goal.categoryId)} />}
      trailing={children}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
    />
  );
}
