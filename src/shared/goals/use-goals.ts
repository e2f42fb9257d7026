import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createGoalComparator, listLatestGoals, type Goal, type GoalRule } from '@/domain/goal';
import { useCategories } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

/** Returns a comparator that follows the user's order of categories. */
export function useGoalComparator(): (first: GoalRule, second: GoalRule) => number {
  const categories = useCategories();
  return useMemo(() => createGoalComparator(categories.map(({ id }) => id)), [categories]);
}

/** The goals as they are now, paused ones included, in display order. */
export function useGoals(): Goal[] {
  const revisions = useStore(useStores().goalStore, (state) => state.revisions);
  const compareGoals = useGoalComparator();
  return useMemo(() => listLatestGoals(revisions).sort(compareGoals), [revisions, compareGoals]);
}
