import { RuleError } from '@/domain/rule-error';
import { MAX_NAME_LENGTH, MAX_TODO_LENGTH, parseLine } from '@/domain/text';
import { toTodoItem, type Todo, type TodoCollection, type TodoGroup, type TodoItem } from '@/domain/todo';
import { insertRows } from './insert-rows';
import type { Database, Row, TableName } from './schema';

export const TODO_TABLES: readonly TableName[] = ['todoGroups', 'todos'];

export type TodoFilter = Partial<Pick<Row<Todo>, 'id' | 'groupId' | 'done'>>;

export type TemplateTodosInput = {
  groupName: string;
  texts: readonly string[];
  dates: readonly string[];
  createId: () => string;
};

/** `groupId` is null when no group had to be created. */
export type CreatedTodos = { groupId: string | null; todoIds: readonly string[] };

export function toTodoRow(todo: Todo): Row<Todo> {
  return { ...todo, done: Number(todo.done) };
}

export function toTodo(row: Row<Todo>): Todo {
  return { ...row, done: row.done === 1 };
}

export function listTodoGroups(database: Database): Promise<TodoGroup[]> {
  return database.selectFrom('todoGroups').selectAll().orderBy('sortOrder').orderBy('id').execute();
}

export async function readTodoCollection(database: Database): Promise<TodoCollection> {
  // Requested together, so that no write runs between the two reads.
  const [groups, rows] = await Promise.all([
    listTodoGroups(database),
    database.selectFrom('todos').selectAll().orderBy('sortOrder').orderBy('id').execute(),
  ]);
  return { groups, todos: rows.map((row) => toTodoItem(toTodo(row))) };
}

/** In display order. */
export async function listTodosOnDate(database: Database, date: string): Promise<Todo[]> {
  const rows = await database
    .selectFrom('todos')
    .innerJoin('todoGroups', 'todoGroups.id', 'todos.groupId')
    .selectAll('todos')
    .where('date', '=', date)
    .orderBy('todoGroups.sortOrder')
    .orderBy('todos.sortOrder')
    .orderBy('todos.id')
    .execute();
  return rows.map(toTodo);
}

/** Throws a `RuleError` when no ToDo has `id`. */
export async function readTodo(database: Database, id: string): Promise<Todo> {
  const row = await database.selectFrom('todos').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new RuleError({ code: 'notFound' });
  return toTodo(row);
}

/** Throws a `RuleError` when no group has `id`. */
export async function readTodoGroup(database: Database, id: string): Promise<TodoGroup> {
  const group = await database.selectFrom('todoGroups').selectAll().where('id', '=', id).executeTakeFirst();
  if (!group) throw new RuleError({ code: 'notFound' });
  return group;
}

async function readTopSortOrder(database: Database, groupId: string): Promise<number> {
  const { firstSortOrder } = await database
    .selectFrom('todos')
    .select(({ fn }) => fn.min<number | null>('sortOrder').as('firstSortOrder'))
    .where('groupId', '=', groupId)
    .executeTakeFirstOrThrow();
  return (firstSortOrder ?? 1) - 1;
}

/** Shifts `previous` and the ToDos above it, and resolves to the `sortOrder` that this frees directly below it. */
async function allocateSortOrderAfter(transaction: Database, previous: Todo): Promise<number> {
  await transaction
    .updateTable('todos')
    // 2 rather than 1, since Undo can restore a ToDo with the `sortOrder` of `previous`.
    .set((expression) => ({ sortOrder: expression('sortOrder', '-', 2) }))
    .where('groupId', '=', previous.groupId)
    .where(({ eb, refTuple, tuple }) => eb(refTuple('sortOrder', 'id'), '<=', tuple(previous.sortOrder, previous.id)))
    .execute();
  return previous.sortOrder - 1;
}

export async function writeTodo(database: Database, todo: Todo): Promise<void> {
  await database.replaceInto('todos').values(toTodoRow(todo)).execute();
}

function insertTodos(database: Database, todos: readonly Todo[]): Promise<void> {
  return insertRows(database, 'todos', todos.map(toTodoRow));
}

/** Resolves to the deleted ToDos. */
export async function deleteTodos(database: Database, filter: TodoFilter): Promise<Todo[]> {
  const rows = await database
    .deleteFrom('todos')
    .where(({ and }) => and(filter))
    .returningAll()
    .execute();
  return rows.map(toTodo);
}

/** Deletes the open ToDos that have one of `texts` and one of `dates`, and resolves to them. */
export async function deleteOpenTodos(
  database: Database,
  texts: readonly string[],
  dates: readonly string[],
): Promise<Todo[]> {
  const rows = await database
    .deleteFrom('todos')
    .where('date', 'in', dates)
    .where('text', 'in', texts)
    .where('done', '=', 0)
    .returningAll()
    .execute();
  return rows.map(toTodo);
}

/** Throws a `RuleError` when the group of one of `todos` has been deleted since. */
export async function restoreTodos(transaction: Database, todos: readonly Todo[]): Promise<void> {
  for (const groupId of new Set(todos.map((todo) => todo.groupId))) await readTodoGroup(transaction, groupId);
  await insertTodos(transaction, todos);
}

export async function writeTodoGroup(database: Database, group: TodoGroup): Promise<void> {
  // REPLACE would delete the stored row first, and its ToDos with it.
  await database
    .insertInto('todoGroups')
    .values(group)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(group))
    .execute();
}

export async function deleteTodoGroup(database: Database, id: string): Promise<void> {
  await database.deleteFrom('todoGroups').where('id', '=', id).execute();
}

/**
 * Inserts or replaces `todo` directly below `previousId`, or at the top of its group when that is null. Throws a
 * `RuleError` when `previousId` is not another ToDo of that group.
 */
export async function writeTodoAfter(transaction: Database, todo: TodoItem, previousId: string | null): Promise<void> {
  await readTodoGroup(transaction, todo.groupId);
  const previous = previousId === null ? null : await readTodo(transaction, previousId);
  if (previous && (previous.id === todo.id || previous.groupId !== todo.groupId))
    throw new RuleError({ code: 'notFound' });
  const sortOrder = await (previous
    ? allocateSortOrderAfter(transaction, previous)
    : readTopSortOrder(transaction, todo.groupId));
  await writeTodo(transaction, { ...todo, sortOrder });
}

/**
 * Appends each of `texts` on each of `dates` to the group named `groupName`, which is created if needed. Skips a text
 * that its date already has in any group, done or not.
 */
export async function addTemplateTodos(
  transaction: Database,
  { groupName, texts, dates, createId }: TemplateTodosInput,
): Promise<CreatedTodos> {
  const uniqueTexts = [...new Set(texts.map((text) => parseLine(text, MAX_TODO_LENGTH)))];
  const uniqueDates = [...new Set(dates)].sort();
  const stored = await transaction
    .selectFrom('todos')
    .select(['date', 'text'])
    .where('date', 'in', uniqueDates)
    .execute();
  const storedKeys = new Set(stored.map(({ date, text }) => `${date} ${text}`));
  const missing = uniqueDates
    .flatMap((date) => uniqueTexts.map((text) => ({ date, text })))
    .filter(({ date, text }) => !storedKeys.has(`${date} ${text}`));
  if (missing.length === 0) return { groupId: null, todoIds: [] };

  const name = parseLine(groupName, MAX_NAME_LENGTH);
  const groups = await listTodoGroups(transaction);
  const storedGroup = groups.find((group) => group.name === name);
  const group = storedGroup ?? { id: createId(), name, sortOrder: (groups.at(-1)?.sortOrder ?? -1) + 1 };
  if (!storedGroup) await writeTodoGroup(transaction, group);

  const { lastSortOrder } = await transaction
    .selectFrom('todos')
    .select(({ fn }) => fn.max<number | null>('sortOrder').as('lastSortOrder'))
    .where('groupId', '=', group.id)
    .executeTakeFirstOrThrow();
  const todos = missing.map((content, index) => ({
    ...content,
    id: createId(),
    groupId: group.id,
    done: false,
    sortOrder: (lastSortOrder ?? -1) + 1 + index,
  }));
  await insertTodos(transaction, todos);
  return { groupId: storedGroup ? null : group.id, todoIds: todos.map(({ id }) => id) };
}

/** Reverts `addTemplateTodos`. A created group stays if other ToDos were put in it since. */
export async function removeCreatedTodos(transaction: Database, { groupId, todoIds }: CreatedTodos): Promise<void> {
  await transaction.deleteFrom('todos').where('id', 'in', todoIds).execute();
  if (groupId === null) return;
  await transaction
    .deleteFrom('todoGroups')
    .where('id', '=', groupId)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('todos').select('id').where('groupId', '=', groupId))),
    )
    .execute();
}
