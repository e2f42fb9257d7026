import type { TodoItem, TodoCollection, TodoGroup, TodoPosition } from '@/domain/todo';

export type TodoListRow = { key: string; group: TodoGroup } & (
  | { kind: 'header'; openCount: number; isCollapsed: boolean }
  | { kind: 'composer' }
  | { kind: 'addButton' }
  | { kind: 'todo'; todo: TodoItem; isMovable: boolean }
  | { kind: 'completedToggle'; completedCount: number; isExpanded: boolean }
);

export type TodoListView = {
  /** Shows only this date's ToDos, with the completed ones in place. Null shows all. */
  date: string | null;
  composerGroupId: string | null;
  collapsedGroupIds: ReadonlySet<string>;
  completedVisibleGroupIds: ReadonlySet<string>;
  /** ToDos that were just checked. They stay in place, so that a mistaken tap is easy to take back. */
  retainedTodoIds: ReadonlySet<string>;
};

function createGroupRows(group: TodoGroup, todos: readonly TodoItem[], view: TodoListView): TodoListRow[] {
  const hasComposer = view.composerGroupId === group.id;
  if (view.date !== null && todos.length === 0 && !hasComposer) return [];

  const isCollapsed = view.collapsedGroupIds.has(group.id);
  const openCount = todos.filter((todo) => !todo.done).length;
  const rows: TodoListRow[] = [{ kind: 'header', key: `header:${group.id}`, group, openCount, isCollapsed }];
  if (hasComposer) rows.push({ kind: 'composer', key: `composer:${group.id}`, group });
  if (isCollapsed) return rows;

  const completedTodos: TodoItem[] = [];
  for (const todo of todos) {
    if (todo.done && view.date === null && !view.retainedTodoIds.has(todo.id)) completedTodos.push(todo);
    else rows.push({ kind: 'todo', key: todo.id, group, todo, isMovable: true });
  }
  if (rows.length === 1) rows.push({ kind: 'addButton', key: `add:${group.id}`, group });
  if (completedTodos.length === 0) return rows;

  const isExpanded = view.completedVisibleGroupIds.has(group.id);
  const completedCount = completedTodos.length;
  rows.push({ kind: 'completedToggle', key: `completed:${group.id}`, group, completedCount, isExpanded });
  if (isExpanded) {
    for (const todo of completedTodos) rows.push({ kind: 'todo', key: todo.id, group, todo, isMovable: false });
  }
  return rows;
}

/** Flattens the groups into the rows of one virtualized list. */
export function createTodoRows({ groups, todos }: TodoCollection, view: TodoListView): TodoListRow[] {
  const todosByGroupId = new Map(groups.map((group): [string, TodoItem[]] => [group.id, []]));
  for (const todo of todos) {
    if (view.date === null || todo.date === view.date) todosByGroupId.get(todo.groupId)?.push(todo);
  }
  return groups.flatMap((group) => createGroupRows(group, todosByGroupId.get(group.id) ?? [], view));
}

export type DropTarget = TodoPosition & { groupName: string; /** Counted from 1. */ position: number };

/** Where the ToDo in row `fromIndex` lands when it is dropped at row `toIndex`. */
export function getDropTarget(rows: readonly TodoListRow[], fromIndex: number, toIndex: number): DropTarget {
  const rowsAbove = rows.filter((_, index) => index !== fromIndex).slice(0, toIndex);
  const { group } = rowsAbove.at(-1) ?? rows[0]!;
  const todoKeysAbove = rowsAbove
    .filter((row) => row.group.id === group.id && row.kind === 'todo' && row.isMovable)
    .map((row) => row.key);
  return {
    groupId: group.id,
    groupName: group.name,
    previousId: todoKeysAbove.at(-1) ?? null,
    position: todoKeysAbove.length + 1,
  };
}

/** The nearest row index in `direction` at which the ToDo in row `fromIndex` gets another position, or null. */
export function findAdjacentDropIndex(
  rows: readonly TodoListRow[],
  fromIndex: number,
  direction: -1 | 1,
): number | null {
  for (let index = fromIndex + direction; index > 0 && index < rows.length; index += direction) {
    const row = rows[index]!;
    if (row.kind === 'header' || (row.kind === 'todo' && row.isMovable)) return index;
  }
  return null;
}
