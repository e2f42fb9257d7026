import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { TodoListView } from './todo-rows';

export type TodoViewState = Omit<TodoListView, 'date'> & {
  toggleCollapsed(groupId: string): void;
  toggleCompleted(groupId: string): void;
  expandGroup(groupId: string): void;
  openComposer(groupId: string): void;
  closeComposer(groupId: string): void;
  retainTodo(todoId: string): void;
};

export type TodoViewStore = StoreApi<TodoViewState>;

function setMembership(ids: ReadonlySet<string>, id: string, isMember: boolean): Set<string> {
  const nextIds = new Set(ids);
  if (isMember) nextIds.add(id);
  else nextIds.delete(id);
  return nextIds;
}

function createTodoViewStore(): TodoViewStore {
  return createStore<TodoViewState>((set, get) => ({
    composerGroupId: null,
    collapsedGroupIds: new Set(),
    completedVisibleGroupIds: new Set(),
    retainedTodoIds: new Set(),
    toggleCollapsed: (id) =>
      set(({ collapsedGroupIds: ids }) => ({ collapsedGroupIds: setMembership(ids, id, !ids.has(id)) })),
    toggleCompleted: (id) =>
      set(({ completedVisibleGroupIds: ids }) => ({ completedVisibleGroupIds: setMembership(ids, id, !ids.has(id)) })),
    expandGroup: (id) => set(({ collapsedGroupIds: ids }) => ({ collapsedGroupIds: setMembership(ids, id, false) })),
    openComposer(id) {
      get().expandGroup(id);
      set({ composerGroupId: id });
    },
    closeComposer(id) {
      if (get().composerGroupId === id) set({ composerGroupId: null });
    },
    retainTodo: (id) => set(({ retainedTodoIds: ids }) => ({ retainedTodoIds: setMembership(ids, id, true) })),
  }));
}

/** What the list shows and hides. Checked ToDos join the completed ones when the user leaves the tab. */
export function useTodoViewStore(): TodoViewStore {
  const [store] = useState(createTodoViewStore);
  useFocusEffect(useCallback(() => () => store.setState({ retainedTodoIds: new Set() }), [store]));
  return store;
}
