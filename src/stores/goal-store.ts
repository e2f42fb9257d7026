import { createStore, type StoreApi } from 'zustand/vanilla';
import { listCategories } from '@/database/categories';
import { listGoalRevisions, replaceGoalRevisions, writeGoalRevision } from '@/database/goals';
import type { Database } from '@/database/schema';
import { assertValidGoalRule, getGoalRule, listLatestGoals, type GoalRevision, type GoalRule } from '@/domain/goal';
import { RuleError } from '@/domain/rule-error';
import { createId } from './create-id';
import type { StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

/** Every action but `createGoal` takes effect today, so that no past score changes. */
export type GoalState = {
  /** Ordered by `effectiveFrom`. */
  revisions: readonly GoalRevision[];
  /** `startDate` is today or earlier, and defaults to today. */
  createGoal(rule: GoalRule, startDate?: string): Promise<Undo>;
  updateGoal(goalId: string, rule: GoalRule): Promise<void>;
  setGoalActive(goalId: string, active: boolean): Promise<void>;
  deleteGoal(goalId: string): Promise<Undo>;
};

export type GoalStore = StoreApi<GoalState>;

/** The goals of an archived category stay paused. */
async function pauseIfArchived(transaction: Database, revision: GoalRevision): Promise<GoalRevision> {
  const category = (await listCategories(transaction)).find(({ id }) => id === revision.categoryId);
  if (!category) throw new RuleError({ code: 'notFound' });
  return { ...revision, active: revision.active && !category.archived };
}

async function readGoal(
  transaction: Database,
  goalId: string,
): Promise<{ latest: GoalRevision; revisions: GoalRevision[] }> {
  const revisions = (await listGoalRevisions(transaction)).filter(({ id }) => id === goalId);
  const [latest] = listLatestGoals(revisions);
  if (!latest) throw new RuleError({ code: 'notFound' });
  return { latest, revisions };
}

export async function createGoalStore({ databaseStore, clockStore }: StoreDependencies): Promise<GoalStore> {
  const { database, write, watchTables } = databaseStore.getState();
  const getToday = (): string => clockStore.getState().today;

  function reviseGoal(goalId: string, changes: Partial<GoalRevision>): Promise<void> {
    return write(['goalRevisions'], async (transaction) => {
      const { latest } = await readGoal(transaction, goalId);
      const revision = { ...latest, ...changes, effectiveFrom: getToday() };
      await writeGoalRevision(transaction, await pauseIfArchived(transaction, revision));
    });
  }

  function createUndo(goalId: string, revisions: readonly GoalRevision[]): Undo {
    return () => write(['goalRevisions'], (transaction) => replaceGoalRevisions(transaction, goalId, revisions));
  }

  const store = createStore<GoalState>(() => ({
    revisions: [],

    createGoal: (rule, startDate = getToday()) =>
      write(['goalRevisions'], async (transaction) => {
        assertValidGoalRule(rule);
        const id = createId();
        const revision = { ...getGoalRule(rule), id, active: true, deleted: false, effectiveFrom: startDate };
        await writeGoalRevision(transaction, await pauseIfArchived(transaction, revision));
        return createUndo(id, []);
      }),

    async updateGoal(goalId, rule) {
      assertValidGoalRule(rule);
      await reviseGoal(goalId, getGoalRule(rule));
    },

    setGoalActive: (goalId, active) => reviseGoal(goalId, { active }),

    deleteGoal: (goalId) =>
      write(['goalRevisions'], async (transaction) => {
        const { latest, revisions } = await readGoal(transaction, goalId);
        const today = getToday();
        const hasScoredPastDay = revisions.some(({ effectiveFrom }) => effectiveFrom < today);
        if (hasScoredPastDay) await writeGoalRevision(transaction, { ...latest, deleted: true, effectiveFrom: today });
        else await replaceGoalRevisions(transaction, goalId, []);
        return createUndo(goalId, revisions);
      }),
  }));

  await watchTables(['goalRevisions'], async () => store.setState({ revisions: await listGoalRevisions(database) }));
  return store;
}
