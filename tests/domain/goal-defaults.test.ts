import { getInitialGoalValue, listStarterGoals } from '@/domain/goal-defaults';
import { createRevision } from './goal-fixtures';

const createCategory = (id: string, archived = false) => ({ id, name: id, colorIndex: 0, archived, sortOrder: 0 });

test.each([
  [0, 1080],
  [5, 780],
  [18, 1440],
])('with a day start of %i, "end by 18:00" is minute %i', (dayStartHour, expected) => {
  expect(getInitialGoalValue('endBy', dayStartHour)).toBe(expected);
});

test('a duration does not depend on the day start', () => {
  expect(getInitialGoalValue('min', 5)).toBe(60);
});

test('starters leave out categories that are missing, archived or have a goal', () => {
  const categories = [createCategory('study'), createCategory('work'), createCategory('sleep', true)];
  const starters = listStarterGoals(categories, [createRevision({ categoryId: 'study' })], 0);
  expect(starters.map(({ categoryId }) => categoryId)).toEqual(['work']);
});
