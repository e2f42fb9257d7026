import { sql } from 'kysely';
import { splitRange } from '@/domain/analytics-period';
import type { BlockContent } from '@/domain/block';
import { DAYS_PER_WEEK, getWeekRange, type DateRange } from '@/domain/calendar-date';
import type { Goal } from '@/domain/goal';
import { evaluateDays, getEvaluationRange, type EvaluationInput } from '@/domain/goal-evaluation';
import {
  calculateGoalStatistics,
  listGoalOutcomes,
  type GoalOutcome,
  type GoalStatistics,
} from '@/domain/goal-history';
import { sortByStart } from '@/domain/minute-range';
import { getCountedRange, type ReportDay, type ReportPeriod } from '@/domain/report-period';
import { findFirstBlockDate } from './blocks';
import { listGoalRevisions } from './goals';
import { listMoods } from './moods';
import type { Database, TableName } from './schema';

/** The tables that the functions of this module read. */
export const REPORT_TABLES: readonly TableName[] = ['blocks', 'moods', 'goalRevisions'];

/** Whole weeks, so that no week of a `weeklyTotal` goal has an outcome in two batches. */
const HISTORY_BATCH_DAY_COUNT = 26 * DAYS_PER_WEEK;

/** The blocks that evaluating `range` requires, optionally of one category. */
async function readEvaluationBlocks(
  database: Database,
  range: DateRange,
  categoryId: string | null = null,
): Promise<EvaluationInput['blocksByDate']> {
  const { from, to } = getEvaluationRange(range);
  // One JSON value crosses the native bridge much faster than one row per block.
  const { rows } = await sql<{ json: string }>`
    SELECT json_group_object(date, json(contents)) AS json FROM (
      SELECT date, json_group_array(json_object(
        'startMin', startMin, 'endMin', endMin, 'categoryId', categoryId, 'title', title, 'notifyOffset', notifyOffset
      )) AS contents
      FROM blocks WHERE date BETWEEN ${from} AND ${to} AND categoryId = coalesce(${categoryId}, categoryId)
      GROUP BY date
    )`.execute(database);
  const unsorted = JSON.parse(rows[0]!.json) as Record<string, BlockContent[]>;
  return Object.fromEntries(Object.entries(unsorted).map(([date, blocks]) => [date, sortByStart(blocks)]));
}

/** Evaluates every date of `range`. */
export async function readReportDays(database: Database, range: DateRange): Promise<ReportDay[]> {
  const [blocksByDate, moods, revisions] = await Promise.all([
    readEvaluationBlocks(database, range),
    listMoods(database, range),
    listGoalRevisions(database),
  ]);
  const moodByDate = new Map(moods.map(({ date, level }) => [date, level]));
  return evaluateDays(range, { blocksByDate, revisions }).map((day) => ({
    ...day,
    mood: moodByDate.get(day.date) ?? null,
  }));
}

export async function readReportPeriod(database: Database, range: DateRange, today: string): Promise<ReportPeriod> {
  const countedRange = getCountedRange(range, await findFirstBlockDate(database), today);
  return { range, days: countedRange ? await readReportDays(database, countedRange) : [] };
}

/**
 * Covers the goal's whole history. Reads only the blocks of its category, which are all that its results depend on.
 * Each batch is one asynchronous query, so touches and frames are handled between the batches of a long history.
 */
export async function readGoalStatistics(database: Database, goal: Goal, today: string): Promise<GoalStatistics> {
  const revisions = (await listGoalRevisions(database)).filter(({ id }) => id === goal.id);
  const lifetime = { from: revisions[0]?.effectiveFrom ?? today, to: today };
  const range = getCountedRange(lifetime, await findFirstBlockDate(database), today);
  if (!range) return calculateGoalStatistics([]);

  const outcomes: GoalOutcome[] = [];
  for (const weeks of splitRange({ from: getWeekRange(range.from).from, to: today }, HISTORY_BATCH_DAY_COUNT)) {
    const batchRange = getCountedRange(weeks, range.from, today)!;
    const blocksByDate = await readEvaluationBlocks(database, batchRange, goal.categoryId);
    outcomes.push(...listGoalOutcomes(goal, evaluateDays(batchRange, { blocksByDate, revisions }), today));
  }
  return calculateGoalStatistics(outcomes);
}
