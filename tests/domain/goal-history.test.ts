import { addDays } from '@/domain/calendar-date';
import { DAY_MASKS } from '@/domain/goal';
import { evaluateGoal } from '@/domain/goal-evaluation';
import {
  calculateGoalStatistics,
  calculateMeanActual,
  createGoalOutcome,
  isMetByPlannedTime,
  listGoalHistories,
  listGoalOutcomes,
} from '@/domain/goal-history';
import { createRevision, evaluateMinutes, MONDAY } from './goal-fixtures';

/** The last of `studyMinutes` is today. */
function listOutcomes(studyMinutes: number[], revisions = [createRevision()]) {
  const days = evaluateMinutes(
    studyMinutes.map((study) => ({ study })),
    revisions,
  );
  return listGoalOutcomes(revisions.at(-1)!, days, days.at(-1)!.date);
}

test('the success rate is met days over applicable days, today included', () => {
  expect(calculateGoalStatistics(listOutcomes([120, 60, 120, 60]))).toMatchObject({
    metCount: 2,
    applicableCount: 4,
    successRate: 0.5,
  });
});

test('the success rate of no outcomes is 0', () => {
  expect(calculateGoalStatistics([]).successRate).toBe(0);
});

test('a missed day ends the current run and keeps the longest one', () => {
  expect(calculateGoalStatistics(listOutcomes([120, 120, 120, 5, 120]))).toMatchObject({
    currentRun: 1,
    longestRun: 3,
  });
});

test('a minimum that is not reached yet today keeps the run', () => {
  expect(calculateGoalStatistics(listOutcomes([120, 120, 5])).currentRun).toBe(2);
});

test('a maximum that is exceeded today ends the run', () => {
  expect(calculateGoalStatistics(listOutcomes([60, 60, 180], [createRevision({ type: 'max' })])).currentRun).toBe(0);
});

test('a run continues over days on which the goal does not apply', () => {
  const outcomes = listOutcomes([5, 5, 5, 120, 120, 5, 5, 120], [createRevision({ days: DAY_MASKS.weekdays })]);
  expect(calculateGoalStatistics(outcomes).currentRun).toBe(3);
});

test('a weekly total has one outcome per week, and the current week is pending', () => {
  const studyMinutes = [...Array(7).fill(5), ...Array(7).fill(20), 5, 5];
  const outcomes = listOutcomes(studyMinutes, [createRevision({ type: 'weeklyTotal' })]);
  expect(outcomes.map(({ status }) => status)).toEqual(['missed', 'met', 'pending']);
});

test('an edit of the value keeps the history', () => {
  const revisions = [createRevision(), createRevision({ valueMin: 60, effectiveFrom: addDays(MONDAY, 2) })];
  expect(listOutcomes([120, 60, 60], revisions).map(({ status }) => status)).toEqual(['met', 'missed', 'met']);
});

test('an edit of the type starts a new history', () => {
  const revisions = [createRevision(), createRevision({ type: 'max', effectiveFrom: addDays(MONDAY, 2) })];
  expect(listOutcomes([120, 120, 120], revisions)).toHaveLength(1);
});

test('the mean actual value includes days with 0 minutes', () => {
  expect(calculateMeanActual(listOutcomes([120, 0, 60]))).toBe(60);
});

test('a history carries the goal’s last definition', () => {
  const revisions = [createRevision(), createRevision({ valueMin: 60, effectiveFrom: addDays(MONDAY, 1) })];
  expect(listGoalHistories(evaluateMinutes([{}, {}], revisions), MONDAY)).toMatchObject([{ goal: { valueMin: 60 } }]);
});

describe('with Study 00:00–02:00 on Monday and Tuesday', () => {
  const [monday] = evaluateMinutes([{ study: 120 }, { study: 120 }], []);

  test.each([
    ['min', 120, 0, 119, true],
    ['min', 120, 0, 120, false],
    ['min', 120, 1, 0, false],
    ['min', 125, 0, 0, false],
    ['max', 120, 0, 0, false],
    ['weeklyTotal', 180, 1, 59, true],
    ['weeklyTotal', 180, 1, 60, false],
    ['weeklyTotal', 180, 7, 0, false],
  ] as const)(
    '%s %i, %i days after Monday at minute %i: isMetByPlannedTime is %s',
    (type, valueMin, dayCount, minute, expected) => {
      const today = addDays(MONDAY, dayCount);
      const outcome = createGoalOutcome(evaluateGoal(createRevision({ type, valueMin }), monday!), monday!, today);
      expect(isMetByPlannedTime(outcome, today, minute)).toBe(expected);
    },
  );
});
