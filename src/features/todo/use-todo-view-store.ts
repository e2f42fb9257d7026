import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { getFoldKey, type TodoFold, type TodoListView } from './todo-rows';

export type TodoViewState = Omit<TodoListView, 'date' | 'today'> & {
  toggleCollapsed(groupId: string): void;
  toggleFold(fold: TodoFold, groupId: string): void;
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
    expandedFoldKeys: new Set(),
    retainedTodoIds: new Set(),
    toggleCollapsed: (id) =>
      set(({ collapsedGroupIds: ids }) => ({ collapsedGroupIds: setMembership(ids, id, !ids.has(id)) })),
    toggleFold(fold, groupId) {
      const key = getFoldKey(fold, groupId);
      set(({ expandedFoldKeys: keys }) => ({ expandedFoldKeys: setMembership(keys, key, !keys.has(key)) }));
    },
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
