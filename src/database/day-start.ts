import { rebaseBlocks, rebaseGoalValue, rebaseTemplateBlocks, type DayStartChange } from '@/domain/day-start';
import { listGoalRevisions } from './goals';
import { insertRows } from './insert-rows';
import { readPlannerState, updatePlannerState } from './planner-state';
import type { Database, TableName } from './schema';

export const DAY_START_TABLES: readonly TableName[] = ['plannerState', 'blocks', 'templateBlocks', 'goalRevisions'];

async function rewriteBlocks(transaction: Database, change: DayStartChange, createId: () => string): Promise<void> {
  const blocks = await transaction.selectFrom('blocks').selectAll().execute();
  await transaction.deleteFrom('blocks').execute();
  await insertRows(transaction, 'blocks', rebaseBlocks(blocks, { ...change, createId }));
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
