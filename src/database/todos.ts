import { MAX_NAME_LENGTH, MAX_TODO_LENGTH, parseLine } from '@/domain/text';
import type { Todo, TodoGroup } from '@/domain/todo';
import { insertRows } from './insert-rows';
import type { Database, Row, TableName } from './schema';

export const TODO_TABLES: readonly TableName[] = ['todoGroups', 'todos'];

export type TemplateTodosInput = {
  groupName: string;
  texts: readonly string[];
  dates: readonly string[];
  createId: () => string;
};

/** `groupId` is null when no group had to be created. */
export type CreatedTodos = { groupId: string | null; todoIds: readonly string[] };

function toRow(todo: Todo): Row<Todo> {
  return { ...todo, done: Number(todo.done) };
}

export function listTodoGroups(database: Database): Promise<TodoGroup[]> {
  return database.selectFrom('todoGroups').selectAll().orderBy('sortOrder').execute();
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
  if (!storedGroup) await transaction.insertInto('todoGroups').values(group).execute();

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
  await insertRows(transaction, 'todos', todos.map(toRow));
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
