import { useMemo } from 'react';
import { useStore } from 'zustand';
import { evaluateDay } from '@/domain/goal-evaluation';
import { useStores } from '@/stores/stores-context';

/** `date` must be in the day store's selected week. */
export function useDayScore(date: string): number {
  const { dayStore, goalStore } = useStores();
  const blocksByDate = useStore(dayStore, (state) => state.blocksByDate);
  const revisions = useStore(goalStore, (state) => state.revisions);
  return useMemo(() => evaluateDay(date, { blocksByDate, revisions }).score, [date, blocksByDate, revisions]);
}
