import { sql } from 'kysely';
import type { DateRange } from '@/domain/calendar-date';
import type { BlockTime } from '@/domain/time-totals';
import type { Database } from './schema';

/** In no guaranteed order. */
export async function listBlockTimes(database: Database, { from, to }: DateRange): Promise<BlockTime[]> {
  // One JSON value crosses the native bridge much faster than one row per block, and `JSON.parse` is native code.
  const { rows } = await sql<{ json: string }>`
    SELECT json_group_array(
      json_object('date', date, 'categoryId', categoryId, 'startMin', startMin, 'endMin', endMin)
    ) AS json
    FROM blocks WHERE date BETWEEN ${from} AND ${to}`.execute(database);
  return JSON.parse(rows[0]!.json) as BlockTime[];
}
