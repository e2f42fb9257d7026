import { sql } from 'kysely';
import { addDays, type DateRange } from '@/domain/calendar-date';
import { calculateStreak } from '@/domain/streak';
import { listActiveDates } from './blocks';
import type { Database } from './schema';

const STEP_DAY_COUNT = 365;

async function countBlockDates(database: Database, { from, to }: DateRange): Promise<number> {
  const { rows } = await sql<{ dateCount: number }>`
    SELECT count(*) AS dateCount FROM blockDates WHERE date BETWEEN ${from} AND ${to}`.execute(database);
  return rows[0]!.dateCount;
}

/** Steps back a year at a time while the streak lasts. A year with a block on every date needs only a count. */
export async function readStreak(database: Database, lastDate: string): Promise<number> {
  const range = { from: addDays(lastDate, -STEP_DAY_COUNT), to: lastDate };
  const isFullyPlanned = (await countBlockDates(database, range)) === STEP_DAY_COUNT + 1;
  if (isFullyPlanned) return STEP_DAY_COUNT + (await readStreak(database, range.from));

  const activeDates = await listActiveDates(database, range);
  const streak = calculateStreak(activeDates, lastDate);
  const reachesFirstDate = streak >= STEP_DAY_COUNT && activeDates.includes(range.from);
  // Both ranges count `range.from`.
  return reachesFirstDate ? streak - 1 + (await readStreak(database, range.from)) : streak;
}
