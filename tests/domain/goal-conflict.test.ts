import { DAY_MASKS, type GoalRevision } from '@/domain/goal';
import { findGoalConflict } from '@/domain/goal-conflict';
import { createRevision } from './goal-fixtures';

function findConflict(draft: Partial<GoalRevision>, ...others: Partial<GoalRevision>[]) {
  return findGoalConflict(createRevision(draft), others.map(createRevision));
}

const MINIMUM = { type: 'min', valueMin: 120 } as const;
const MAXIMUM = { type: 'max', valueMin: 115 } as const;

test.each([
  [MINIMUM, MAXIMUM],
  [MAXIMUM, MINIMUM],
])('the draft %j contradicts %j', (draft, other) => {
  expect(findConflict(draft, other)).toEqual({ kind: 'minAboveMax', minMinutes: 120, maxMinutes: 115 });
});

test.each<[string, Partial<GoalRevision>]>([
  ['is equal to it', { valueMin: 120 }],
  ['is on other days', { days: DAY_MASKS.weekends }],
  ['is in another category', { categoryId: 'work' }],
  ['is paused', { active: false }],
])('a minimum does not contradict a maximum that %s', (_name, fields) => {
  expect(findConflict({ ...MINIMUM, days: DAY_MASKS.weekdays }, { ...MAXIMUM, ...fields })).toBeUndefined();
});

describe('with a daily maximum of 1h', () => {
  const maximum = { type: 'max', valueMin: 60 } as const;
  const expected = { kind: 'weeklyAboveMax', weeklyMinutes: 450, allowedMinutes: 420 };

  test('a weekly total of 7h is possible', () => {
    expect(findConflict({ type: 'weeklyTotal', valueMin: 420 }, maximum)).toBeUndefined();
  });

  test('a weekly total of 7h 30m is a conflict', () => {
    expect(findConflict({ type: 'weeklyTotal', valueMin: 450 }, maximum)).toEqual(expected);
  });

  test('the conflict is found when the maximum is the draft', () => {
    expect(findConflict(maximum, { type: 'weeklyTotal', valueMin: 450 })).toEqual(expected);
  });

  test('a day without a maximum makes room', () => {
    const weekdayMaximum = { ...maximum, days: DAY_MASKS.weekdays };
    expect(findConflict({ type: 'weeklyTotal', valueMin: 450 }, weekdayMaximum)).toBeUndefined();
  });
});

test.each([
  [720, undefined],
  [725, { kind: 'minimumsAboveDay', totalMinutes: 1445 }],
])('a minimum of %i minutes beside 12h of another category gives %j', (valueMin, expected) => {
  expect(findConflict({ valueMin }, { categoryId: 'work', valueMin: 720 })).toEqual(expected);
});

test('two minimums of one category do not add up', () => {
  expect(findConflict({ valueMin: 800 }, { valueMin: 900 })).toBeUndefined();
});

test('the same rule on a shared day is a duplicate', () => {
  expect(findConflict({ days: DAY_MASKS.weekends }, {})).toEqual({ kind: 'duplicate' });
});
