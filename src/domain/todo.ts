import { RuleError } from './rule-error';
import { MAX_NAME_LENGTH, parseLine } from './text';

export type TodoGroup = { id: string; name: string; sortOrder: number };

export type Todo = { id: string; groupId: string; text: string; done: boolean; date: string | null; sortOrder: number };

export type TodoContent = Pick<Todo, 'groupId' | 'text' | 'date'>;

/** A null `previousId` is the top of the group. */
export type TodoPosition = { groupId: string; previousId: string | null };

/** The groups are in display order, and so are the ToDos of each group. */
export type TodoCollection = { groups: readonly TodoGroup[]; todos: readonly Todo[] };

/** Returns the normalized name. Throws a `RuleError` when it is invalid or one of `otherGroups` has it. */
export function parseGroupName(text: string, otherGroups: readonly TodoGroup[]): string {
  const name = parseLine(text, MAX_NAME_LENGTH);
  if (otherGroups.some((group) => group.name === name)) throw new RuleError({ code: 'duplicateName', name });
  return name;
}

/** Returns `ids` with `id` directly after `previousId`, or first when `previousId` is null or absent. */
export function insertIdAfter(ids: readonly string[], id: string, previousId: string | null): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  otherIds.splice(previousId === null ? 0 : otherIds.indexOf(previousId) + 1, 0, id);
  return otherIds;
}

/** Replaces the ToDo with the id of `todo`. One that is new to its group goes first. Other ToDos keep their identity. */
export function upsertTodo(todos: readonly Todo[], todo: Todo): Todo[] {
  const isInSameGroup = todos.some(({ id, groupId }) => id === todo.id && groupId === todo.groupId);
  return isInSameGroup
    ? todos.map((other) => (other.id === todo.id ? todo : other))
    : [todo, ...todos.filter(({ id }) => id !== todo.id)];
}
