import { sql } from 'kysely';
import type { Block } from '@/domain/block';
import { rebaseBlocks, rebaseGoalValue, rebaseTemplateBlocks, type DayStartChange } from '@/domain/day-start';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toLogicalMinute } from '@/domain/logical-day';
import { listGoalRevisions } from './goals';
import { insertRows } from './insert-rows';
import { readPlannerState, updatePlannerState } from './planner-state';
import type { Database, TableName } from './schema';

export const DAY_START_TABLES: readonly TableName[] = ['plannerState', 'blocks', 'templateBlocks', 'goalRevisions'];

/** Deletes and returns the blocks that may be joined at the old day boundary or split at the new one. */
function takeBoundaryBlocks(transaction: Database, { fromHour, toHour }: DayStartChange): Promise<Block[]> {
  const newBoundary = toLogicalMinute(toHour * MINUTES_PER_HOUR, fromHour);
  return transaction
    .deleteFrom('blocks')
    .where(
      sql<boolean>`startMin = 0 OR endMin = ${MINUTES_PER_DAY} OR (startMin < ${newBoundary} AND ${newBoundary} < endMin)`,
    )
    .returningAll()
    .execute();
}

/** Goes through a scratch table, because an UPDATE would collide on the primary key with rows it has yet to move. */
async function shiftBlocks(transaction: Database, { fromHour, toHour }: DayStartChange): Promise<void> {
  const offset = sql.lit((fromHour - toHour) * MINUTES_PER_HOUR);
  const dayLength = sql.lit(MINUTES_PER_DAY);
  const dayOffset = sql`((startMin + ${offset} + ${dayLength}) / ${dayLength} - 1)`;
  const shift = sql`(${offset} - ${dayOffset} * ${dayLength})`;

  await sql`CREATE TABLE shiftedBlocks AS SELECT * FROM blocks`.execute(transaction);
  await sql`
    UPDATE shiftedBlocks
    SET date = date(date, ${dayOffset} || ' days'), startMin = startMin + ${shift}, endMin = endMin + ${shift}
  `.execute(transaction);
  await transaction.deleteFrom('blocks').execute();
  await sql`INSERT INTO blocks SELECT * FROM shiftedBlocks`.execute(transaction);
  await sql`DROP TABLE shiftedBlocks`.execute(transaction);
}

/** Equivalent to `rebaseBlocks` on every block. Most blocks only shift, which SQLite does off the JavaScript thread. */
async function rewriteBlocks(transaction: Database, change: DayStartChange, createId: () => string): Promise<void> {
  const boundaryBlocks = await takeBoundaryBlocks(transaction, change);
  await shiftBlocks(transaction, change);
  await insertRows(transaction, 'blocks', rebaseBlocks(boundaryBlocks, { ...change, createId }));
}

async function rewriteTemplateBlocks(transaction: Database, change: DayStartChange): Promise<void> {
  const rows = await transaction.selectFrom('templateBlocks').selectAll().execute();
  const rebasedRows = [...new Set(rows.map((row) => row.templateId))].flatMap((templateId) =>
    rebaseTemplateBlocks(
      rows.filter((row) => row.templateId === templateId),
      change,
    ),
  );
  await transaction.deleteFrom('templateBlocks').execute();
  await insertRows(transaction, 'templateBlocks', rebasedRows);
}

/** Covers past, paused and deleted revisions too, because they still score the days on which they were in force. */
async function rewriteGoalRevisions(transaction: Database, change: DayStartChange): Promise<void> {
  for (const revision of await listGoalRevisions(transaction)) {
    const valueMin = rebaseGoalValue(revision, change);
    if (valueMin === revision.valueMin) continue;
    await transaction
      .updateTable('goalRevisions')
      .set({ valueMin })
      .where('id', '=', revision.id)
      .where('effectiveFrom', '=', revision.effectiveFrom)
      .execute();
  }
}

/** Stores `toHour` and rewrites every value that is relative to the day start, so that each keeps its clock time. */
export async function writeDayStartHour(transaction: Database, toHour: number, createId: () => string): Promise<void> {
  const { dayStartHour: fromHour } = await readPlannerState(transaction);
  if (fromHour === toHour) return;
  const change = { fromHour, toHour };

  await updatePlannerState(transaction, { dayStartHour: toHour });
  await rewriteBlocks(transaction, change, createId);
  await rewriteTemplateBlocks(transaction, change);
  await rewriteGoalRevisions(transaction, change);
}
