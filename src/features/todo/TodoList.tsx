import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import TodoIcon from '@material-symbols/svg-400/rounded/checklist.svg';
import CollapsedIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import ExpandedIcon from '@material-symbols/svg-400/rounded/keyboard_arrow_down.svg';
import { useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import type { TodoCollection } from '@/domain/todo';
import { PlanNotice } from '@/shared/notes/PlanNotice';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { EmptyState } from '@/shared/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/shared/ui/FloatingAddButton';
import { ActionRow } from './ActionRow';
import { DraggableList } from './drag/DraggableList';
import { GroupHeader } from './GroupHeader';
import { createTodoRows, type TodoListRow } from './todo-rows';
import { TodoComposer } from './TodoComposer';
import { TodoRow } from './TodoRow';
import type { TodoSheet } from './TodoSheets';
import { useComposerScroll } from './use-composer-scroll';
import { useRowActions } from './use-row-actions';
import type { TodoViewState } from './use-todo-view';

type TodoListProps = {
  collection: TodoCollection;
  date: string | null;
  view: TodoViewState;
  listRef: RefObject<FlatList<TodoListRow> | null>;
  onOpenSheet: (sheet: TodoSheet) => void;
};

/** Enough rows to fill the tallest phone. */
const INITIAL_ROW_COUNT = 16;

export function TodoList({ collection, date, view, listRef, onOpenSheet }: TodoListProps): ReactElement {
  const { t } = useTranslation();
  const { hasAccess, requireAccess } = useFeatureAccess('todo');
  const composerTextRef = useRef('');
  const rows = useMemo(() => createTodoRows(collection, { ...view, date }), [collection, view, date]);
  const { handleTodoAction, handleGroupAction, moveRow } = useRowActions(rows, view, onOpenSheet);
  const composerIndex = rows.findIndex((row) => row.kind === 'composer');
  const scrollToComposer = useComposerScroll(listRef, composerIndex);
  const addAction = { label: t('todo.add'), onPress: () => requireAccess(() => onOpenSheet({ kind: 'todo' })) };

  function renderRow(row: TodoListRow, index: number): ReactElement {
    const { group } = row;
    switch (row.kind) {
      case 'header':
        return (
          <GroupHeader
            group={group}
            openCount={row.openCount}
            isCollapsed={row.isCollapsed}
            isFirst={index === 0}
            onAction={handleGroupAction}
          />
        );
      case 'composer':
        return (
          <TodoComposer
            groupId={group.id}
            date={date}
            textRef={composerTextRef}
            onClose={() => view.closeComposer(group.id)}
          />
        );
      case 'addButton':
        return <ActionRow icon={AddIcon} label={t('todo.add')} onPress={() => handleGroupAction('compose', group)} />;
      case 'todo':
        return (
          <TodoRow
            todo={row.todo}
            isMovable={row.isMovable && hasAccess}
            showsDate={date === null}
            onAction={handleTodoAction}
          />
        );
      case 'completedToggle':
        return (
          <ActionRow
            icon={row.isExpanded ? ExpandedIcon : CollapsedIcon}
            label={t('todo.completed', { count: row.completedCount })}
            isExpanded={row.isExpanded}
            onPress={() => handleGroupAction('toggleCompleted', group)}
          />
        );
    }
  }

  return (
    <>
      <DraggableList
        listRef={listRef}
        data={rows}
        renderRow={renderRow}
        onLayout={scrollToComposer}
        onDrop={moveRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        contentContainerStyle={rows.length > 0 ? styles.content : styles.emptyContent}
        ListHeaderComponent={<PlanNotice feature="todo" />}
        ListEmptyComponent={
          <EmptyState
            icon={TodoIcon}
            title={t(date === null ? 'todo.empty.title' : 'todo.empty.dateTitle')}
            message={t(date === null ? 'todo.empty.message' : 'todo.empty.dateMessage')}
            action={addAction}
          />
        }
      />
      {rows.length > 0 && composerIndex < 0 && <FloatingAddButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyContent: { flexGrow: 1 },
});
