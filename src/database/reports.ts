import { groupBlocksByDate } from '@/domain/block';
import type { DateRange } from '@/domain/calendar-date';
import type { Goal } from '@/domain/goal';
import { evaluateDays, getEvaluationRange } from '@/domain/goal-evaluation';
import { calculateGoalStatistics, listGoalOutcomes, type GoalStatistics } from '@/domain/goal-history';
import { getCountedRange, type ReportDay, type ReportPeriod } from '@/domain/report-period';
import { findFirstBlockDate, listBlocks } from './blocks';
import { listGoalRevisions } from './goals';
import { listMoods } from './moods';
import type { Database, TableName } from './schema';

/** The tables that the functions of this module read. */
export const REPORT_TABLES: readonly TableName[] = ['blocks', 'moods', 'goalRevisions'];

/** Evaluates every date of `range`. */
export async function readReportDays(database: Database, range: DateRange): Promise<ReportDay[]> {
  const [blocks, moods, revisions] = await Promise.all([
    listBlocks(database, getEvaluationRange(range)),
    listMoods(database, range),
    listGoalRevisions(database),
  ]);
  const moodByDate = new Map(moods.map(({ date, level }) => [date, level]));
  return evaluateDays(range, { blocksByDate: groupBlocksByDate(blocks), revisions }).map((day) => ({
    ...day,
    mood: moodByDate.get(day.date) ?? null,
  }));
}

export async function readReportPeriod(database: Database, range: DateRange, today: string): Promise<ReportPeriod> {
  const countedRange = getCountedRange(range, await findFirstBlockDate(database), today);
  return { range, days: countedRange ? await readReportDays(database, countedRange) : [] };
}

/** Covers the goal's whole history. Reads only the blocks of its category, which are all that its results depend on. */
export async function readGoalStatistics(database: Database, goal: Goal, today: string): Promise<GoalStatistics> {
  const revisions = (await listGoalRevisions(database)).filter(({ id }) => id === goal.id);
  const lifetime = { from: revisions[0]?.effectiveFrom ?? today, to: today };
  const range = getCountedRange(lifetime, await findFirstBlockDate(database), today);
  if (!range) return calculateGoalStatistics([]);

  const { from, to } = getEvaluationRange(range);
  const blocks = await database
    .selectFrom('blocks')
    .selectAll()
    .where('categoryId', '=', goal.categoryId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('startMin')
    .execute();
  const days = evaluateDays(range, { blocksByDate: groupBlocksByDate(blocks), revisions });
  return calculateGoalStatistics(listGoalOutcomes(goal, days, today));
}
