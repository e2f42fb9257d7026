import { groupBlocksByDate, type Block } from '@/domain/block';
import { addDays } from '@/domain/calendar-date';
import { DAY_MASKS, type GoalRevision, type GoalType } from '@/domain/goal';
import { evaluateDay, evaluateDays } from '@/domain/goal-evaluation';
import { toLogicalMinute } from '@/domain/logical-day';
import { describeInTimeZones } from '../support/time-zones';
import { createRevision, createStudyBlock, evaluateMinutes, MONDAY } from './goal-fixtures';

const SUNDAY_BEFORE = addDays(MONDAY, -1);
const TUESDAY = addDays(MONDAY, 1);

function evaluateMonday(goal: Partial<GoalRevision>, blocks: Block[]) {
  const input = { blocksByDate: groupBlocksByDate(blocks), revisions: [createRevision(goal)] };
  return evaluateDay(MONDAY, input).goalResults[0];
}

describe('Study 09:00–10:00 and 14:00–15:00, between blocks of another category', () => {
  const blocks = [
    createStudyBlock(MONDAY, 60, 120, { categoryId: 'work' }),
    createStudyBlock(MONDAY, 540, 600),
    createStudyBlock(MONDAY, 840, 900),
    createStudyBlock(MONDAY, 1000, 1100, { categoryId: 'work' }),
  ];

  test.each<[GoalType, number, number, boolean]>([
    ['min', 120, 120, true],
    ['min', 125, 120, false],
    ['max', 120, 120, true],
    ['max', 115, 120, false],
    ['startBy', 540, 540, true],
    ['startBy', 535, 540, false],
    ['endBy', 900, 900, true],
    ['endBy', 895, 900, false],
    ['weeklyTotal', 120, 120, true],
    ['weeklyTotal', 125, 120, false],
  ])('%s %i: the actual value is %i and isMet is %s', (type, valueMin, actualMin, isMet) => {
    expect(evaluateMonday({ type, valueMin }, blocks)).toMatchObject({ actualMin, isMet });
  });
});

test.each<[GoalType, number | null, boolean]>([
  ['min', 0, false],
  ['max', 0, true],
  ['startBy', null, false],
  ['endBy', null, false],
  ['weeklyTotal', 0, false],
])('on a day without blocks, %s has the actual value %s and isMet %s', (type, actualMin, isMet) => {
  expect(evaluateMonday({ type }, [])).toMatchObject({ actualMin, isMet });
});

describe('an overnight pair of 23:45–06:30 every night', () => {
  const blocks = [SUNDAY_BEFORE, MONDAY].flatMap((date) => [
    createStudyBlock(date, 1425, 1440),
    createStudyBlock(addDays(date, 1), 0, 390),
  ]);

  test.each<[GoalType, number, number, boolean]>([
    ['startBy', 1410, 1425, false],
    ['startBy', 1425, 1425, true],
    ['endBy', 420, 390, true],
    ['endBy', 385, 390, false],
    ['min', 405, 405, true],
    ['max', 400, 405, false],
    ['weeklyTotal', 795, 795, true],
  ])('%s %i: the actual value is %i and isMet is %s', (type, valueMin, actualMin, isMet) => {
    expect(evaluateMonday({ type, valueMin }, blocks)).toMatchObject({ actualMin, isMet });
  });

  test('a day with only the second part has no start', () => {
    expect(evaluateMonday({ type: 'startBy' }, blocks.slice(0, 2))?.actualMin).toBeNull();
  });

  test('a day with only the first part has no end', () => {
    expect(evaluateMonday({ type: 'endBy' }, blocks.slice(2))?.actualMin).toBeNull();
  });

  test('the day boundary is an end when the next block has another title', () => {
    const unpairedBlocks = [
      createStudyBlock(MONDAY, 1425, 1440),
      createStudyBlock(TUESDAY, 0, 390, { title: 'Other' }),
    ];
    expect(evaluateMonday({ type: 'endBy' }, unpairedBlocks)?.actualMin).toBe(1440);
  });
});

describe('with a day start of 05:00, a block of 23:00–01:00', () => {
  const toMinute = (clockMinute: number) => toLogicalMinute(clockMinute, 5);
  const blocks = [createStudyBlock(MONDAY, toMinute(23 * 60), toMinute(60))];

  test.each<[string, GoalType, number, boolean]>([
    ['end by 01:00', 'endBy', 1200, true],
    ['end by 00:55', 'endBy', toMinute(55), false],
    ['end by 23:30', 'endBy', toMinute(23 * 60 + 30), false],
    ['start by 00:30', 'startBy', toMinute(30), true],
    ['start by 06:00', 'startBy', toMinute(6 * 60), false],
    ['at least 2h', 'min', 120, true],
    ['at most 1h 55m', 'max', 115, false],
    ['2h a week', 'weeklyTotal', 120, true],
  ])('%s', (_name, type, valueMin, expected) => {
    expect(evaluateMonday({ type, valueMin }, blocks)?.isMet).toBe(expected);
  });
});

describeInTimeZones('weekly totals', () => {
  test('follow Monday–Sunday weeks across a new year', () => {
    const blocks = ['2026-12-28', '2027-01-03', '2027-01-04'].map((date) => createStudyBlock(date, 0, 60));
    const days = evaluateDays(
      { from: '2026-12-28', to: '2027-01-04' },
      { blocksByDate: groupBlocksByDate(blocks), revisions: [createRevision({ type: 'weeklyTotal' })] },
    );
    expect(days.map((day) => day.goalResults[0]?.actualMin)).toEqual([120, 120, 120, 120, 120, 120, 120, 60]);
  });
});

describe('applicable goals', () => {
  const countGoalsPerDay = (revisions: GoalRevision[]) =>
    evaluateMinutes(Array(7).fill({}), revisions).map((day) => day.goalResults.length);

  test.each([
    ['weekdays', DAY_MASKS.weekdays, [1, 1, 1, 1, 1, 0, 0]],
    ['weekends', DAY_MASKS.weekends, [0, 0, 0, 0, 0, 1, 1]],
    ['Monday and Thursday', 0b0001001, [1, 0, 0, 1, 0, 0, 0]],
  ])('a goal on %s applies on those days only', (_name, days, expected) => {
    expect(countGoalsPerDay([createRevision({ days })])).toEqual(expected);
  });

  test('a goal does not apply before its first revision', () => {
    expect(countGoalsPerDay([createRevision({ effectiveFrom: TUESDAY })])).toEqual([0, 1, 1, 1, 1, 1, 1]);
  });

  test.each([{ active: false }, { deleted: true }])('a revision with %j ends the goal on its date', (fields) => {
    const revisions = [createRevision(), createRevision({ ...fields, effectiveFrom: TUESDAY })];
    expect(countGoalsPerDay(revisions)).toEqual([1, 0, 0, 0, 0, 0, 0]);
  });
});

test('each day is scored by the revision in force on it', () => {
  const revisions = [createRevision(), createRevision({ valueMin: 180, effectiveFrom: TUESDAY })];
  expect(evaluateMinutes([{ study: 120 }, { study: 120 }], revisions).map((day) => day.score)).toEqual([73, 3]);
});
