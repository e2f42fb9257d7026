import { listGoalOutcomes } from '@/domain/goal-history';
import { listGoalObstacles, type GoalObstacle } from '@/domain/goal-obstacles';
import { createRevision, evaluateMinutes } from './goal-fixtures';

type Minutes = Record<string, number>;

const MET_DAY = { study: 120, work: 400 };
const MISSED_DAY = { study: 60, work: 500 };
const FRIDAY_INDEX = 4;

function findObstacle(kind: GoalObstacle['kind'], minutesByDay: Minutes[], goal = createRevision()) {
  const outcomes = listGoalOutcomes(goal, evaluateMinutes(minutesByDay, [goal]), '2028-01-01');
  return listGoalObstacles(goal, outcomes).find((obstacle) => obstacle.kind === kind);
}

function createWeeks(weekCount: number, friday: Minutes = MISSED_DAY, otherDay: Minutes = MET_DAY) {
  return Array.from({ length: weekCount * 7 }, (_, index) => (index % 7 === FRIDAY_INDEX ? friday : otherDay));
}

test('three missed Fridays name the weekday', () => {
  expect(findObstacle('weekday', createWeeks(3))).toMatchObject({
    weekdayIndex: FRIDAY_INDEX,
    missedCount: 3,
    applicableCount: 3,
  });
});

test.each(['weekday', 'longerCategory', 'distance'] as const)('two missed days do not support %s', (kind) => {
  expect(findObstacle(kind, createWeeks(2))).toBeUndefined();
});

test('no weekday is named when every day is missed', () => {
  expect(findObstacle('weekday', createWeeks(4, MISSED_DAY, MISSED_DAY))).toBeUndefined();
});

test('the category that runs longer on missed days is named with its mean difference', () => {
  expect(findObstacle('longerCategory', createWeeks(3))).toMatchObject({ categoryId: 'work', minutes: 100 });
});

test('a difference of 15 minutes is not reported', () => {
  expect(findObstacle('longerCategory', createWeeks(3, { study: 60, work: 415 }))).toBeUndefined();
});

test('the goal’s own category is not an obstacle', () => {
  const days = createWeeks(3, { study: 300 }, { study: 60 });
  expect(findObstacle('longerCategory', days, createRevision({ type: 'max' }))).toBeUndefined();
});

test('the mean distance leaves out days without any block', () => {
  expect(findObstacle('distance', [...createWeeks(3), {}])).toMatchObject({ minutes: 60 });
});

test('missed days without any block are counted', () => {
  expect(findObstacle('unrecorded', createWeeks(3, {}))).toMatchObject({ dayCount: 3 });
});

test('a weekly total reports its mean distance per week', () => {
  const goal = createRevision({ type: 'weeklyTotal', valueMin: 900 });
  expect(findObstacle('distance', createWeeks(3), goal)).toMatchObject({ minutes: 120 });
});
