import { createStore, type StoreApi } from 'zustand/vanilla';
import { incrementChangeCount } from '@/database/planner-state';
import type { Database, TableName } from '@/database/schema';

export type DatabaseState = {
  /** For reads. Inside `write`, use the transaction instead: this handle waits for the transaction to end. */
  database: Database;
  /** The number of committed writes to each table since launch. */
  revisions: Partial<Record<TableName, number>>;
  /**
   * Runs `mutate` in one transaction, then refreshes everything that depends on `tables`, which must list each table
   * that `mutate` changes.
   */
  write<Result>(tables: readonly TableName[], mutate: (transaction: Database) => Promise<Result>): Promise<Result>;
  /** Runs `load` now and after each write to one of `tables`. That write resolves only once `load` has. */
  watchTables(tables: readonly TableName[], load: () => Promise<void>): Promise<void>;
};

export type DatabaseStore = StoreApi<DatabaseState>;

export function createDatabaseStore(database: Database): DatabaseStore {
  const watchers: { tables: readonly TableName[]; load: () => Promise<void> }[] = [];

  return createStore<DatabaseState>((set, get) => ({
    database,
    revisions: {},

    async write(tables, mutate) {
      const result = await database.transaction().execute(async (transaction) => {
        // AI comments are a cache, so writing one does not make the backup outdated.
        if (tables.some((table) => table !== 'aiComments')) await incrementChangeCount(transaction);
        return mutate(transaction);
      });
      const affectedWatchers = watchers.filter((watcher) => watcher.tables.some((table) => tables.includes(table)));
      await Promise.all(affectedWatchers.map((watcher) => watcher.load()));

      const revisions = { ...get().revisions };
      for (const table of tables) revisions[table] = (revisions[table] ?? 0) + 1;
      set({ revisions });
      return result;
    },

    watchTables(tables, load) {
      watchers.push({ tables, load });
      return load();
    },
  }));
}

/** A number that grows with each write to one of `tables`. */
export function sumRevisions({ revisions }: DatabaseState, tables: readonly TableName[]): number {
  return tables.reduce((total, table) => total + (revisions[table] ?? 0), 0);
}
