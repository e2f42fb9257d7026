import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import TodoIcon from '@material-symbols/svg-400/rounded/checklist.svg';
import CollapsedIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import ExpandedIcon from '@material-symbols/svg-400/rounded/keyboard_arrow_down.svg';
import { useCallback, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import { useStore } from 'zustand';
import { PlanNotice } from '@/shared/notes/PlanNotice';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { EmptyState } from '@/shared/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/shared/ui/FloatingAddButton';
import { useToday } from '@/stores/hooks';
import { DraggableList } from './drag/DraggableList';
import { GroupActionRow } from './GroupActionRow';
import { GroupHeader } from './GroupHeader';
import { createTodoRows, type TodoListRow } from './todo-rows';
import { TodoComposer } from './TodoComposer';
import { TodoRow } from './TodoRow';
import type { TodoSheet } from './TodoSheets';
import { useComposerScroll } from './use-composer-scroll';
import { useRowActions } from './use-row-actions';
import { useTodoCollection } from './use-todo-collection';
import type { TodoViewStore } from './use-todo-view-store';

type TodoListProps = {
  date: string | null;
  viewStore: TodoViewStore;
  listRef: RefObject<FlatList<string> | null>;
  onOpenSheet: (sheet: TodoSheet) => void;
};

/** Enough rows to fill the tallest phone. */
const INITIAL_ROW_COUNT = 16;
const PLAN_NOTICE = <PlanNotice feature="todo" />;

export function TodoList({ date, viewStore, listRef, onOpenSheet }: TodoListProps): ReactElement {
  const { t } = useTranslation();
  const { hasAccess, requireAccess } = useFeatureAccess('todo');
  const today = useToday();
  const collection = useTodoCollection();
  const view = useStore(viewStore);
  const composerTextRef = useRef('');
  const rows = useMemo(() => createTodoRows(collection, { ...view, date, today }), [collection, view, date, today]);
  const { handleTodoAction, handleGroupAction, moveRow } = useRowActions(rows, view, onOpenSheet);
  const composerIndex = rows.findIndex((row) => row.kind === 'composer');
  const scrollToComposer = useComposerScroll(listRef, composerIndex);
  const scrollToEstimatedOffset = useCallback(
    ({ index, averageItemLength }: { index: number; averageItemLength: number }) =>
      listRef.current?.scrollToOffset({ offset: index * averageItemLength }),
    [listRef],
  );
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
        return (
          <GroupActionRow
            group={group}
            action="compose"
            icon={AddIcon}
            label={t('todo.add')}
            onAction={handleGroupAction}
          />
        );
      case 'todo':
        return (
          <TodoRow
            todo={row.todo}
            isMovable={row.isMovable && hasAccess}
            showsDate={row.todo.date !== date}
            onAction={handleTodoAction}
          />
        );
      case 'fold':
        return (
          <GroupActionRow
            group={group}
            action={row.fold === 'repeats' ? 'toggleRepeats' : 'toggleCompleted'}
            icon={row.isExpanded ? ExpandedIcon : CollapsedIcon}
            label={t(`todo.${row.fold}`, { count: row.todoCount })}
            isExpanded={row.isExpanded}
            onAction={handleGroupAction}
          />
        );
    }
  }

  return (
    <>
      <DraggableList
        listRef={listRef}
        rows={rows}
        renderRow={renderRow}
        onLayout={scrollToComposer}
        onDrop={moveRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        onScrollToIndexFailed={scrollToEstimatedOffset}
        contentContainerStyle={rows.length > 0 ? styles.content : styles.emptyContent}
        ListHeaderComponent={PLAN_NOTICE}
        ListEmptyComponent={
          rows.length > 0 ? null : (
            <EmptyState
              icon={TodoIcon}
              title={t(date === null ? 'todo.empty.title' : 'todo.empty.dateTitle')}
              message={t(date === null ? 'todo.empty.message' : 'todo.empty.dateMessage')}
              action={addAction}
            />
          )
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
