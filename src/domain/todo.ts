import { RuleError } from './rule-error';
import { MAX_NAME_LENGTH, parseLine } from './text';

export type TodoGroup = { id: string; name: string; sortOrder: number };

export type Todo = { id: string; groupId: string; text: string; done: boolean; date: string | null; sortOrder: number };

/** A ToDo in an ordered array. It has no `sortOrder`, since moving one ToDo changes that of others. */
export type TodoItem = Omit<Todo, 'sortOrder'>;

export type TodoContent = Pick<Todo, 'groupId' | 'text' | 'date'>;

/** A null `previousId` is the top of the group. */
export type TodoPosition = { groupId: string; previousId: string | null };

/** The groups are in display order, and so are the ToDos of each group. */
export type TodoCollection = { groups: readonly TodoGroup[]; todos: readonly TodoItem[] };

/** Returns the normalized name. Throws a `RuleError` when it is invalid or one of `otherGroups` has it. */
export function parseGroupName(text: string, otherGroups: readonly TodoGroup[]): string {
  const name = parseLine(text, MAX_NAME_LENGTH);
  if (otherGroups.some((group) => group.name === name)) throw new RuleError({ code: 'duplicateName', name });
  return name;
}

export function toTodoItem({ id, groupId, text, done, date }: Todo): TodoItem {
  return { id, groupId, text, done, date };
}

/** Returns `items` with `item` directly after `previousId`, or first when `previousId` is null or absent. */
export function insertAfter<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
  previousId: string | null,
): Item[] {
  const result = items.filter(({ id }) => id !== item.id);
  result.splice(previousId === null ? 0 : result.findIndex(({ id }) => id === previousId) + 1, 0, item);
  return result;
}
