import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  deleteCategory,
  insertCategories,
  isCategoryUsed,
  listCategories,
  updateCategory,
} from '@/database/categories';
import { pauseCategoryGoals } from '@/database/goals';
import type { Database } from '@/database/schema';
import {
  canRemoveCategory,
  getCategory,
  getNextSortOrder,
  parseCategoryName,
  type Category,
  type CategoryDraft,
} from '@/domain/category';
import { RuleError } from '@/domain/rule-error';
import { createId } from './create-id';
import type { StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type CategoryRemoval = { kind: 'archived' } | { kind: 'deleted'; undo: Undo };

export type CategoryState = {
  categories: readonly Category[];
  /** Resolves to the new category's id. */
  addCategory(draft: CategoryDraft): Promise<string>;
  editCategory(categoryId: string, draft: CategoryDraft): Promise<void>;
  /** `categoryIds` lists the active categories in their new order. */
  reorderCategories(categoryIds: readonly string[]): Promise<void>;
  /** Archives a category that is in use and pauses its goals. Deletes an unused one. */
  removeCategory(categoryId: string): Promise<CategoryRemoval>;
  /** Returns an archived category to the end of the list. Its goals stay paused. */
  restoreCategory(categoryId: string): Promise<void>;
};

export type CategoryStore = StoreApi<CategoryState>;

export async function createCategoryStore({ databaseStore, clockStore }: StoreDependencies): Promise<CategoryStore> {
  const { database, write, watchTables } = databaseStore.getState();

  function writeCategories(mutate: (transaction: Database, categories: Category[]) => Promise<void>): Promise<void> {
    return write(['categories'], async (transaction) => mutate(transaction, await listCategories(transaction)));
  }

  function insertCategory(createCategory: (categories: Category[]) => Category): Promise<void> {
    return writeCategories((transaction, categories) => {
      const category = createCategory(categories);
      return insertCategories(transaction, [{ ...category, name: parseCategoryName(category.name, categories) }]);
    });
  }

  const store = createStore<CategoryState>(() => ({
    categories: [],

    async addCategory(draft) {
      const id = createId();
      await insertCategory((categories) => ({
        ...draft,
        id,
        archived: false,
        sortOrder: getNextSortOrder(categories),
      }));
      return id;
    },

    editCategory: (categoryId, { name, colorIndex }) =>
      writeCategories((transaction, categories) => {
        const otherCategories = categories.filter(({ id }) => id !== categoryId);
        return updateCategory(transaction, {
          ...getCategory(categories, categoryId),
          name: parseCategoryName(name, otherCategories),
          colorIndex,
        });
      }),

    reorderCategories: (categoryIds) =>
      writeCategories(async (transaction, categories) => {
        const listed = categoryIds.map((categoryId) => getCategory(categories, categoryId));
        const unlisted = categories.filter(({ id }) => !categoryIds.includes(id));
        for (const [sortOrder, category] of [...listed, ...unlisted].entries()) {
          if (category.sortOrder !== sortOrder) await updateCategory(transaction, { ...category, sortOrder });
        }
      }),

    removeCategory: (categoryId) =>
      write(['categories', 'goalRevisions'], async (transaction): Promise<CategoryRemoval> => {
        const categories = await listCategories(transaction);
        const category = getCategory(categories, categoryId);
        if (!canRemoveCategory(categories, categoryId)) throw new RuleError({ code: 'lastCategory' });

        if (await isCategoryUsed(transaction, categoryId)) {
          await updateCategory(transaction, { ...category, archived: true });
          await pauseCategoryGoals(transaction, categoryId, clockStore.getState().today);
          return { kind: 'archived' };
        }
        await deleteCategory(transaction, categoryId);
        return { kind: 'deleted', undo: () => insertCategory(() => category) };
      }),

    restoreCategory: (categoryId) =>
      writeCategories((transaction, categories) =>
        updateCategory(transaction, {
          ...getCategory(categories, categoryId),
          archived: false,
          sortOrder: getNextSortOrder(categories),
        }),
      ),
  }));

  await watchTables(['categories'], async () => store.setState({ categories: await listCategories(database) }));
  return store;
}
