import type { TodoCollection } from '@/domain/todo';
import { createTodoRows, findAdjacentDropIndex, getDropTarget, type TodoListView } from '@/features/todo/todo-rows';

const COLLECTION = {
  groups: ['a', 'b', 'c'].map((id, sortOrder) => ({ id, name: id, sortOrder })),
  todos: ['a1', 'a2', 'a3', 'b1'].map((id) => ({
    id,
    groupId: id.charAt(0),
    text: id,
    done: id === 'a2',
    date: id === 'a2' ? '2027-01-13' : null,
  })),
};

function createRows(view: Partial<TodoListView> = {}, collection: TodoCollection = COLLECTION) {
  return createTodoRows(collection, {
    date: null,
    today: '2027-01-13',
    composerGroupId: null,
    collapsedGroupIds: new Set(),
    expandedFoldKeys: new Set(),
    retainedTodoIds: new Set(),
    ...view,
  });
}

test.each([
  ['folds completed ToDos away', {}, 'header:a a1 a3 completed:a header:b b1 header:c add:c'],
  ['keeps a just-checked ToDo in place', { retainedTodoIds: new Set(['a2']) }, 'header:a a1 a2 a3 header:b'],
  ['lists completed ToDos when expanded', { expandedFoldKeys: new Set(['completed:a']) }, 'a3 completed:a a2 header:b'],
  ['hides the ToDos of a collapsed group', { collapsedGroupIds: new Set(['a']) }, 'header:a header:b'],
  ['puts the composer under its header', { composerGroupId: 'b' }, 'header:b composer:b b1'],
])('%s', (_, view, expectedKeys) => {
  const keys = createRows(view).map(({ key }) => key);
  expect(keys.join(' ')).toContain(expectedKeys);
});

test("a date shows only that date's ToDos and their groups", () => {
  expect(createRows({ date: '2027-01-13' }).map(({ key }) => key)).toEqual(['header:a', 'a2']);
});

describe('with one text on January 12, 13, 15 and 20', () => {
  const collection = {
    groups: [{ id: 'a', name: 'a', sortOrder: 0 }],
    todos: ['20', '12', '13', '15'].map((id) => ({
      id,
      groupId: 'a',
      text: 'Stretch',
      done: false,
      date: `2027-01-${id}`,
    })),
  };

  test.each([
    ['folds the repeats after the next date', {}, 'header:a 12 13 repeats:a'],
    ['lists the repeats when expanded', { expandedFoldKeys: new Set(['repeats:a']) }, 'header:a 12 13 repeats:a 20 15'],
    ['today also lists the overdue ToDo', { date: '2027-01-13' }, 'header:a 12 13'],
    ['another date lists only its own ToDo', { date: '2027-01-15' }, 'header:a 15'],
  ])('%s', (_, view, expectedKeys) => {
    const keys = createRows(view, collection).map(({ key }) => key);
    expect(keys.join(' ')).toBe(expectedKeys);
  });
});

test.each([
  ['below its neighbor', 1, 2, { groupId: 'a', previousId: 'a3' }],
  ['at the top of its group', 2, 1, { groupId: 'a', previousId: null }],
  ['below the completed row', 1, 3, { groupId: 'a', previousId: 'a3' }],
  ['below the next header', 1, 4, { groupId: 'b', previousId: null }],
  ['above its own header', 5, 4, { groupId: 'a', previousId: 'a3' }],
  ['in an empty group', 1, 7, { groupId: 'c', previousId: null }],
])('a ToDo dropped %s', (_, fromIndex, toIndex, expected) => {
  expect(getDropTarget(createRows(), fromIndex, toIndex)).toMatchObject(expected);
});

test.each([
  ['down from the last open ToDo enters the next group', 2, 1, 4],
  ['up from the first ToDo goes nowhere', 1, -1, null],
] as const)('a step %s', (_, fromIndex, direction, expected) => {
  expect(findAdjacentDropIndex(createRows(), fromIndex, direction)).toBe(expected);
});
