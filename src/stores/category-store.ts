import { createStore, type StoreApi } from 'zustand/vanilla';
import { listCategories } from '@/database/categories';
import type { Category } from '@/domain/category';
import type { StoreDependencies } from './store-dependencies';

export type CategoryState = {
  categories: readonly Category[];
};

export type CategoryStore = StoreApi<CategoryState>;

export async function createCategoryStore({ databaseStore }: StoreDependencies): Promise<CategoryStore> {
  const { database, watchTables } = databaseStore.getState();
  const store = createStore<CategoryState>(() => ({ categories: [] }));

  await watchTables(['categories'], async () => store.setState({ categories: await listCategories(database) }));
  return store;
}
