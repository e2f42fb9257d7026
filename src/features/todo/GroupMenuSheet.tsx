import MoveDownIcon from '@material-symbols/svg-400/rounded/arrow_downward.svg';
import MoveUpIcon from '@material-symbols/svg-400/rounded/arrow_upward.svg';
import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import DeleteCompletedIcon from '@material-symbols/svg-400/rounded/delete_sweep.svg';
import RenameIcon from '@material-symbols/svg-400/rounded/edit.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TodoGroup } from '@/domain/todo';
import { MenuSheet, type MenuItem } from '@/shared/ui/MenuSheet';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useStores } from '@/stores/stores-context';
import { useTodoCollection } from './use-todo-collection';

type GroupMenuSheetProps = { group: TodoGroup; onRename: () => void; onClose: () => void };

export function GroupMenuSheet({ group, onRename, onClose }: GroupMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const runUndoableAction = useUndoableAction();
  const { moveGroup, deleteCompletedTodos, deleteGroup } = useStores().todoStore.getState();
  const { groups, todos } = useTodoCollection();
  const index = groups.findIndex(({ id }) => id === group.id);
  const moveAfter = (previous: TodoGroup | undefined): void =>
    runAction(() => moveGroup(group.id, previous?.id ?? null));

  const items: MenuItem[] = [{ icon: RenameIcon, label: t('common.rename'), onPress: onRename }];
  if (index > 0) {
    items.push({ icon: MoveUpIcon, label: t('todo.moveUp'), onPress: () => moveAfter(groups[index - 2]) });
  }
  if (index < groups.length - 1) {
    items.push({ icon: MoveDownIcon, label: t('todo.moveDown'), onPress: () => moveAfter(groups[index + 1]) });
  }
  if (todos.some((todo) => todo.done && todo.groupId === group.id)) {
    items.push({
      icon: DeleteCompletedIcon,
      label: t('todo.deleteCompleted'),
      onPress: () => runUndoableAction(t('todo.completedDeleted'), () => deleteCompletedTodos(group.id)),
    });
  }
  items.push({
    icon: DeleteIcon,
    label: t('todo.group.delete'),
    isDestructive: true,
    onPress: () => runUndoableAction(t('todo.group.deleted', { name: group.name }), () => deleteGroup(group.id)),
  });

  return <MenuSheet title={group.name} items={items} onClose={onClose} />;
}
