import { getInitialGoalValue, listStarterGoals, toGoalValue } from '@/domain/goal-defaults';
import { createRevision } from './goal-fixtures';

const createCategory = (id: string, archived = false) => ({ id, name: id, colorIndex: 0, archived, sortOrder: 0 });

test.each([
  [0, 1080],
  [5, 780],
  [18, 1440],
])('with a day start of %i, "end by 18:00" is minute %i', (dayStartHour, expected) => {
  expect(getInitialGoalValue('endBy', dayStartHour)).toBe(expected);
});

test.each([
  ['startBy', 0],
  ['endBy', 1440],
] as const)('the clock time of the day start gives %s the value %i', (type, expected) => {
  expect(toGoalValue(type, 300, 5)).toBe(expected);
});

test('a duration does not depend on the day start', () => {
  expect(getInitialGoalValue('min', 5)).toBe(60);
});

test('only an existing category gets a starter goal', () => {
  expect(listStarterGoals([createCategory('study')], [], 0)).toMatchObject([{ categoryId: 'study' }]);
});

test('an archived category gets no starter goal', () => {
  expect(listStarterGoals([createCategory('study', true)], [], 0)).toEqual([]);
});

test('a category that has a goal gets no starter goal', () => {
  expect(listStarterGoals([createCategory('study')], [createRevision({ categoryId: 'study' })], 0)).toEqual([]);
});
