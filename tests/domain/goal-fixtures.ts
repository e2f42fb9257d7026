import { groupBlocksByDate, type Block } from '@/domain/block';
import { addDays } from '@/domain/calendar-date';
import { DAY_MASKS, type GoalRevision } from '@/domain/goal';
import { evaluateDays } from '@/domain/goal-evaluation';

export const MONDAY = '2027-01-04';

/** Defaults to "Study at least 2h, daily" since 2020. */
export function createRevision(fields: Partial<GoalRevision> = {}): GoalRevision {
  return {
    id: 'goal',
    categoryId: 'study',
    type: 'min',
    valueMin: 120,
    days: DAY_MASKS.daily,
    active: true,
    deleted: false,
    effectiveFrom: '2020-01-01',
    ...fields,
  };
}

export function createStudyBlock(date: string, startMin: number, endMin: number, fields: Partial<Block> = {}): Block {
  const id = `${date}/${startMin}`;
  return {
    id,
    date,
    startMin,
    endMin,
    categoryId: 'study',
    title: 'Title',
    notifyOffset: null,
    updatedAt: 0,
    ...fields,
  };
}

/** Evaluates consecutive days from `MONDAY`, each given as its minutes per category. */
export function evaluateMinutes(minutesByDay: Record<string, number>[], revisions = [createRevision()]) {
  const blocks = minutesByDay.flatMap((minutesByCategory, dayIndex) => {
    let endMin = 0;
    return Object.entries(minutesByCategory).map(([categoryId, minutes]) =>
      createStudyBlock(addDays(MONDAY, dayIndex), endMin, (endMin += minutes), { categoryId }),
    );
  });
  const range = { from: MONDAY, to: addDays(MONDAY, minutesByDay.length - 1) };
  return evaluateDays(range, { blocksByDate: groupBlocksByDate(blocks), revisions });
}
