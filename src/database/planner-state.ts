import type { Database, PlannerStateRow } from './schema';

export function readPlannerState(database: Database): Promise<PlannerStateRow> {
  return database.selectFrom('plannerState').selectAll().executeTakeFirstOrThrow();
}

export async function updatePlannerState(database: Database, changes: Partial<PlannerStateRow>): Promise<void> {
  await database.updateTable('plannerState').set(changes).execute();
}

export async function incrementChangeCount(database: Database): Promise<void> {
  await database
    .updateTable('plannerState')
    .set((expression) => ({ changeCount: expression('changeCount', '+', 1) }))
    .execute();
}
