import { createStore, type StoreApi } from 'zustand/vanilla';
import { listGoalRevisions } from '@/database/goals';
import type { GoalRevision } from '@/domain/goal';
import type { StoreDependencies } from './store-dependencies';

export type GoalState = {
  revisions: readonly GoalRevision[];
};

export type GoalStore = StoreApi<GoalState>;

export async function createGoalStore({ databaseStore }: StoreDependencies): Promise<GoalStore> {
  const { database, watchTables } = databaseStore.getState();
  const store = createStore<GoalState>(() => ({ revisions: [] }));

  await watchTables(['goalRevisions'], async () => store.setState({ revisions: await listGoalRevisions(database) }));
  return store;
}
