import { getPreviousRange, splitRange } from '@/domain/analytics-period';
import type { DateRange } from '@/domain/calendar-date';
import {
  sumMinutesByDateAndCategory,
  type BlockTime,
  type DailyTotals,
  type MinutesByCategory,
} from '@/domain/time-totals';
import { listBlockTimes } from './block-times';
import type { Database } from './schema';

export type RangeData = { range: DateRange; blocks: readonly BlockTime[]; dailyTotals: DailyTotals };

export type AnalyticsData = { current: RangeData; previous: RangeData };

/** Each batch is one asynchronous query, so touches and frames are handled between the batches of a long range. */
const BATCH_DAY_COUNT = 122;

async function readRangeData(database: Database, range: DateRange): Promise<RangeData> {
  const blocks: BlockTime[] = [];
  const dailyTotals = new Map<string, MinutesByCategory>();
  for (const batchRange of splitRange(range, BATCH_DAY_COUNT)) {
    const batch = await listBlockTimes(database, batchRange);
    for (const block of batch) blocks.push(block);
    sumMinutesByDateAndCategory(batch).forEach((totals, date) => dailyTotals.set(date, totals));
  }
  return { range, blocks, dailyTotals };
}

/** Reads `range` and the equally long range before it. */
export async function readAnalyticsData(database: Database, range: DateRange): Promise<AnalyticsData> {
  return {
    current: await readRangeData(database, range),
    previous: await readRangeData(database, getPreviousRange(range)),
  };
}
