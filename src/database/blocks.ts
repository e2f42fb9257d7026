import { sql } from 'kysely';
import { findOverlappingBlock, groupBlocksByDate, NO_BLOCKS, type Block } from '@/domain/block';
import type { DateRange } from '@/domain/calendar-date';
import { assertValidDayRange } from '@/domain/minute-range';
import { RuleError } from '@/domain/rule-error';
import { insertRows } from './insert-rows';
import { updatePlannerState } from './planner-state';
import type { Database } from './schema';

export type BlockChange = { removed: readonly Block[]; added: readonly Block[] };

/** Ordered by date, then start. */
export function listBlocks(database: Database, { from, to }: DateRange): Promise<Block[]> {
  return database
    .selectFrom('blocks')
    .selectAll()
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('startMin')
    .execute();
}

/** Ordered by date, then start. */
export function listBlocksOnDates(database: Database, dates: readonly string[]): Promise<Block[]> {
  return database
    .selectFrom('blocks')
    .selectAll()
    .where('date', 'in', [...new Set(dates)])
    .orderBy('date')
    .orderBy('startMin')
    .execute();
}

export async function findFirstBlockDate(database: Database): Promise<string | null> {
  const row = await database.selectFrom('blocks').select('date').orderBy('date').limit(1).executeTakeFirst();
  return row?.date ?? null;
}

/** The dates in the range that have a block or a mood. */
export async function listActiveDates(database: Database, { from, to }: DateRange): Promise<string[]> {
  // One concatenated value crosses the native bridge much faster than one row per date.
  const { rows } = await sql<{ dates: string | null }>`
    SELECT group_concat(date) AS dates FROM (
      SELECT date FROM blockDates WHERE date BETWEEN ${from} AND ${to}
      UNION ALL SELECT date FROM moods WHERE date BETWEEN ${from} AND ${to}
    )`.execute(database);
  return rows[0]?.dates?.split(',') ?? [];
}

/**
 * Deletes `removed` and inserts `added`. Throws a `RuleError` when an added block has an invalid range or overlaps
 * another, so `transaction` rolls back.
 */
export async function applyBlockChange(
  transaction: Database,
  { removed, added }: BlockChange,
  now: Date,
): Promise<void> {
  const removedIds = removed.map((block) => block.id);
  await transaction.deleteFrom('blocks').where('id', 'in', removedIds).execute();
  if (added.length === 0) return;

  const addedDates = added.map((block) => block.date);
  const storedByDate = groupBlocksByDate(await listBlocksOnDates(transaction, addedDates));
  const addedByDate = groupBlocksByDate(added);
  for (const block of added) {
    assertValidDayRange(block);
    const overlapping = findOverlappingBlock(block, [
      ...(storedByDate[block.date] ?? NO_BLOCKS),
      ...(addedByDate[block.date] ?? NO_BLOCKS),
    ]);
    if (overlapping) throw new RuleError({ code: 'overlap', title: overlapping.title });
  }
  await insertRows(transaction, 'blocks', added);
  await updatePlannerState(transaction, { lastBlockSavedAt: now.getTime() });
}

export function invertBlockChange({ removed, added }: BlockChange): BlockChange {
  return { removed: added, added: removed };
}
