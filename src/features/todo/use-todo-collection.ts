import { useStore } from 'zustand';
import type { TodoCollection } from '@/domain/todo';
import { useStores } from '@/stores/stores-context';

/** Must be called after the store's `loadCollection` has resolved. */
export function useTodoCollection(): TodoCollection {
  const collection = useStore(useStores().todoStore, (state) => state.collection);
  if (!collection) throw new Error('useTodoCollection requires a loaded collection');
  return collection;
}
