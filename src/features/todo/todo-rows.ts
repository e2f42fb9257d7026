import type { TodoItem, TodoCollection, TodoGroup, TodoPosition } from '@/domain/todo';

/** A part of a group that is folded behind one row until the user expands it. */
export type TodoFold = 'repeats' | 'completed';

export type TodoListRow = { key: string; group: TodoGroup } & (
  | { kind: 'header'; openCount: number; isCollapsed: boolean }
  | { kind: 'composer' }
  | { kind: 'addButton' }
  | { kind: 'todo'; todo: TodoItem; isMovable: boolean }
  | { kind: 'fold'; fold: TodoFold; todoCount: number; isExpanded: boolean }
);

export type TodoListView = {
  /** Shows only this date's ToDos, without folds; today also has the overdue ones. Null shows all. */
  date: string | null;
  today: string;
  composerGroupId: string | null;
  collapsedGroupIds: ReadonlySet<string>;
  /** Results of `getFoldKey`. */
  expandedFoldKeys: ReadonlySet<string>;
  /** ToDos that were just checked. They stay in place, so that a mistaken tap is easy to take back. */
  retainedTodoIds: ReadonlySet<string>;
};

export function getFoldKey(fold: TodoFold, groupId: string): string {
  return `${fold}:${groupId}`;
}

function isOpenOrRetained(todo: TodoItem, view: TodoListView): boolean {
  return !todo.done || view.retainedTodoIds.has(todo.id);
}

function matchesDateFilter(todo: TodoItem, view: TodoListView): boolean {
  if (view.date === null || todo.date === view.date) return true;
  return view.date === view.today && todo.date !== null && todo.date < view.today && isOpenOrRetained(todo, view);
}

/** A repeat has the text of a ToDo that is due earlier, today or later. Applying a template to many dates makes them. */
function partitionTodos(
  todos: readonly TodoItem[],
  view: TodoListView,
): Record<TodoFold | 'listed', readonly TodoItem[]> {
  if (view.date !== null) return { listed: todos, repeats: [], completed: [] };

  const openTodos = todos.filter((todo) => isOpenOrRetained(todo, view));
  const nextDatesByText = new Map<string, string>();
  for (const { text, date } of openTodos) {
    if (date !== null && date >= view.today && date <= (nextDatesByText.get(text) ?? date))
      nextDatesByText.set(text, date);
  }
  const isRepeat = ({ text, date }: TodoItem): boolean => date !== null && date > (nextDatesByText.get(text) ?? date);

  return {
    listed: openTodos.filter((todo) => !isRepeat(todo)),
    repeats: openTodos.filter(isRepeat),
    completed: todos.filter((todo) => !isOpenOrRetained(todo, view)),
  };
}

function createFoldRows(
  group: TodoGroup,
  fold: TodoFold,
  todos: readonly TodoItem[],
  view: TodoListView,
): TodoListRow[] {
  if (todos.length === 0) return [];
  const key = getFoldKey(fold, group.id);
  const isExpanded = view.expandedFoldKeys.has(key);
  const foldRow: TodoListRow = { kind: 'fold', key, group, fold, todoCount: todos.length, isExpanded };
  if (!isExpanded) return [foldRow];
  return [
    foldRow,
    ...todos.map((todo): TodoListRow => ({ kind: 'todo', key: todo.id, group, todo, isMovable: false })),
  ];
}

function createGroupRows(group: TodoGroup, todos: readonly TodoItem[], view: TodoListView): TodoListRow[] {
  const hasComposer = view.composerGroupId === group.id;
  if (view.date !== null && todos.length === 0 && !hasComposer) return [];

  const { listed, repeats, completed } = partitionTodos(todos, view);
  const isCollapsed = view.collapsedGroupIds.has(group.id);
  const openCount = listed.filter((todo) => !todo.done).length;
  const rows: TodoListRow[] = [{ kind: 'header', key: `header:${group.id}`, group, openCount, isCollapsed }];
  if (hasComposer) rows.push({ kind: 'composer', key: `composer:${group.id}`, group });
  if (isCollapsed) return rows;

  for (const todo of listed) rows.push({ kind: 'todo', key: todo.id, group, todo, isMovable: true });
  if (listed.length === 0 && !hasComposer) rows.push({ kind: 'addButton', key: `add:${group.id}`, group });
  return rows.concat(
    createFoldRows(group, 'repeats', repeats, view),
    createFoldRows(group, 'completed', completed, view),
  );
}

/** Flattens the groups into the rows of one virtualized list. */
export function createTodoRows({ groups, todos }: TodoCollection, view: TodoListView): TodoListRow[] {
  const todosByGroupId = new Map(groups.map((group): [string, TodoItem[]] => [group.id, []]));
  for (const todo of todos) {
    if (matchesDateFilter(todo, view)) todosByGroupId.get(todo.groupId)?.push(todo);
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
