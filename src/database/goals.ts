import type { GoalRevision } from '@/domain/goal';
import type { Database } from './schema';

/** Ordered by `effectiveFrom`. */
export async function listGoalRevisions(database: Database): Promise<GoalRevision[]> {
  const rows = await database.selectFrom('goalRevisions').selectAll().orderBy('effectiveFrom').execute();
  return rows.map((row) => ({ ...row, active: row.active === 1, deleted: row.deleted === 1 }));
}
