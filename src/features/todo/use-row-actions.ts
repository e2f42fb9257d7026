import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { TodoItem, TodoGroup } from '@/domain/todo';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';
import type { GroupAction } from './GroupHeader';
import { findAdjacentDropIndex, getDropTarget, type TodoListRow } from './todo-rows';
import type { TodoRowAction } from './TodoRow';
import type { TodoSheet } from './TodoSheets';
import { useStableCallback } from './use-stable-callback';
import type { TodoViewState } from './use-todo-view-store';

type RowActions = {
  handleTodoAction: (action: TodoRowAction, todo: TodoItem) => void;
  handleGroupAction: (action: GroupAction, group: TodoGroup) => void;
  /** Resolves once the list shows the result. A failure appears as a toast. */
  moveRow: (fromIndex: number, toIndex: number) => Promise<void>;
};

/** The two handlers keep their identity, so that a change to one row does not render the others. */
export function useRowActions(
  rows: readonly TodoListRow[],
  view: TodoViewState,
  openSheet: (sheet: TodoSheet) => void,
): RowActions {
  const { t } = useTranslation();
  const { todoStore, services } = useStores();
  const { requireAccess } = useFeatureAccess('todo');
  const runAction = useRunAction();

  function moveRow(fromIndex: number, toIndex: number): Promise<void> {
    const { groupName, position, ...target } = getDropTarget(rows, fromIndex, toIndex);
    return new Promise((resolve) =>
      runAction(async () => {
        await todoStore.getState().moveTodo(rows[fromIndex]!.key, target).finally(resolve);
        view.expandGroup(target.groupId);
        AccessibilityInfo.announceForAccessibility(t('todo.moved', { name: groupName, position }));
      }),
    );
  }

  function stepTodo(todo: TodoItem, direction: -1 | 1): void {
    const fromIndex = rows.findIndex((row) => row.key === todo.id);
    const toIndex = findAdjacentDropIndex(rows, fromIndex, direction);
    if (toIndex !== null) void moveRow(fromIndex, toIndex);
  }

  function toggleTodo({ id, done }: TodoItem): void {
    services.haptics.trigger('selection');
    if (!done) view.retainTodo(id);
    runAction(() => todoStore.getState().updateTodo(id, { done: !done }));
  }

  const handleTodoAction = useStableCallback((action: TodoRowAction, todo: TodoItem) =>
    requireAccess(() => {
      if (action === 'toggle') toggleTodo(todo);
      else if (action === 'edit') openSheet({ kind: 'todo', todo });
      else stepTodo(todo, action === 'moveUp' ? -1 : 1);
    }),
  );

  const handleGroupAction = useStableCallback((action: GroupAction, group: TodoGroup) => {
    if (action === 'toggleCollapsed') view.toggleCollapsed(group.id);
    else if (action === 'toggleRepeats') view.toggleFold('repeats', group.id);
    else if (action === 'toggleCompleted') view.toggleFold('completed', group.id);
    else if (action === 'compose') requireAccess(() => view.openComposer(group.id));
    else requireAccess(() => openSheet({ kind: 'groupMenu', group }));
  });

  return { handleTodoAction, handleGroupAction, moveRow };
}
