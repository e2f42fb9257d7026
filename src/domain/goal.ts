import { DAYS_PER_WEEK, WEEKDAY_INDEXES } from './calendar-date';
import { MINUTES_PER_DAY } from './logical-day';
import { STEP_MINUTES } from './minute-range';
import { RuleError } from './rule-error';

export const GOAL_TYPES = ['min', 'max', 'startBy', 'endBy', 'weeklyTotal'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

/** The part of a goal that the user edits. */
export type GoalRule = {
  categoryId: string;
  type: GoalType;
  /** A duration, or for `startBy` and `endBy` the minutes since the day start. */
  valueMin: number;
  /** A bitmask: Monday is 1 and Sunday is 64. */
  days: number;
};

export type Goal = GoalRule & { id: string; active: boolean };

/** A goal's definition from `effectiveFrom` until the next revision with the same `id`. */
export type GoalRevision = Goal & { effectiveFrom: string; deleted: boolean };

export const DAY_MASKS = { daily: 0b1111111, weekdays: 0b0011111, weekends: 0b1100000 };
export type DayPreset = keyof typeof DAY_MASKS;
export const DAY_PRESETS = Object.keys(DAY_MASKS) as DayPreset[];

/** The inclusive bounds of `valueMin`. */
export const GOAL_VALUE_BOUNDS: Record<GoalType, { min: number; max: number }> = {
  min: { min: STEP_MINUTES, max: MINUTES_PER_DAY },
  max: { min: STEP_MINUTES, max: MINUTES_PER_DAY },
  startBy: { min: 0, max: MINUTES_PER_DAY - STEP_MINUTES },
  endBy: { min: STEP_MINUTES, max: MINUTES_PER_DAY },
  weeklyTotal: { min: STEP_MINUTES, max: DAYS_PER_WEEK * MINUTES_PER_DAY },
};

export function isTimeOfDayType(type: GoalType): type is 'startBy' | 'endBy' {
  return type === 'startBy' || type === 'endBy';
}

/** Whether the actual value must reach `valueMin`. For the other types it must not exceed it. */
export function isLowerBoundType(type: GoalType): type is 'min' | 'weeklyTotal' {
  return type === 'min' || type === 'weeklyTotal';
}

export function includesWeekday(days: number, weekdayIndex: number): boolean {
  return (days & (1 << weekdayIndex)) !== 0;
}

export function toWeekdayIndexes(days: number): number[] {
  return WEEKDAY_INDEXES.filter((index) => includesWeekday(days, index));
}

export function toDayMask(weekdayIndexes: readonly number[]): number {
  return weekdayIndexes.reduce((days, index) => days | (1 << index), 0);
}

export function findDayPreset(days: number): DayPreset | undefined {
  return DAY_PRESETS.find((preset) => DAY_MASKS[preset] === days);
}

export function isGoalApplicable(goal: Goal, weekdayIndex: number): boolean {
  return goal.active && includesWeekday(goal.days, weekdayIndex);
}

/** Whether that day's blocks count toward `goal`. They count toward a weekly total also on days that it does not score. */
export function isGoalTracked(goal: Goal, weekdayIndex: number): boolean {
  return goal.type === 'weeklyTotal' ? goal.active : isGoalApplicable(goal, weekdayIndex);
}

export function getGoalRule({ categoryId, type, valueMin, days }: GoalRule): GoalRule {
  return { categoryId, type, valueMin, days };
}

export function isSameRule(first: GoalRule, second: GoalRule): boolean {
  return (
    first.categoryId === second.categoryId &&
    first.type === second.type &&
    first.valueMin === second.valueMin &&
    first.days === second.days
  );
}

export function assertValidGoalRule({ type, valueMin, days }: GoalRule): void {
  if ((days & DAY_MASKS.daily) === 0) throw new RuleError({ code: 'weekdayRequired' });
  const { min, max } = GOAL_VALUE_BOUNDS[type];
  if (!Number.isInteger(valueMin) || valueMin < min || valueMin > max) {
    throw new RangeError(`Expected valueMin of a ${type} goal to be an integer in ${min}–${max}, got ${valueMin}`);
  }
}

/** The last revision of each goal that is not deleted, paused ones included. `revisions` is ordered by date. */
export function listLatestGoals(revisions: readonly GoalRevision[]): GoalRevision[] {
  const latestById = new Map(revisions.map((revision) => [revision.id, revision]));
  return [...latestById.values()].filter((revision) => !revision.deleted);
}

/** The revisions in force on `date`. `revisions` is ordered by date. */
export function listGoalsOnDate(revisions: readonly GoalRevision[], date: string): GoalRevision[] {
  return listLatestGoals(revisions.filter((revision) => revision.effectiveFrom <= date));
}

/** Orders by the position of the category in `categoryIds`, then by type, days and value. */
export function createGoalComparator(categoryIds: readonly string[]): (first: GoalRule, second: GoalRule) => number {
  return (first, second) =>
    categoryIds.indexOf(first.categoryId) - categoryIds.indexOf(second.categoryId) ||
    GOAL_TYPES.indexOf(first.type) - GOAL_TYPES.indexOf(second.type) ||
    first.days - second.days ||
    first.valueMin - second.valueMin;
}
