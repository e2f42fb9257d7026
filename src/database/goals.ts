import { listLatestGoals, type GoalRevision } from '@/domain/goal';
import { insertRows } from './insert-rows';
import type { Database, Row } from './schema';

export function toGoalRevisionRow(revision: GoalRevision): Row<GoalRevision> {
  return { ...revision, active: Number(revision.active), deleted: Number(revision.deleted) };
}

export function toGoalRevision(row: Row<GoalRevision>): GoalRevision {
  return { ...row, active: row.active === 1, deleted: row.deleted === 1 };
}

/** Ordered by `effectiveFrom`. */
export async function listGoalRevisions(database: Database): Promise<GoalRevision[]> {
  const rows = await database.selectFrom('goalRevisions').selectAll().orderBy('effectiveFrom').execute();
  return rows.map(toGoalRevision);
}

/**
 * Makes `revision` the goal's last one. A later revision exists when today has moved back, after a change of the
 * time zone or the day start, and would override this one.
 */
export async function writeGoalRevision(transaction: Database, revision: GoalRevision): Promise<void> {
  await transaction
    .deleteFrom('goalRevisions')
    .where('id', '=', revision.id)
    .where('effectiveFrom', '>=', revision.effectiveFrom)
    .execute();
  await insertRows(transaction, 'goalRevisions', [toGoalRevisionRow(revision)]);
}

/** Replaces every revision of `goalId` with `revisions`, which may be empty. */
export async function replaceGoalRevisions(
  transaction: Database,
  goalId: string,
  revisions: readonly GoalRevision[],
): Promise<void> {
  await transaction.deleteFrom('goalRevisions').where('id', '=', goalId).execute();
  await insertRows(transaction, 'goalRevisions', revisions.map(toGoalRevisionRow));
}

/** Pauses the active goals of `categoryId` from `date`. The caller's `write` must list `goalRevisions`. */
export async function pauseCategoryGoals(transaction: Database, categoryId: string, date: string): Promise<void> {
  for (const goal of listLatestGoals(await listGoalRevisions(transaction))) {
    if (goal.categoryId !== categoryId || !goal.active) continue;
    await writeGoalRevision(transaction, { ...goal, active: false, effectiveFrom: date });
  }
}
