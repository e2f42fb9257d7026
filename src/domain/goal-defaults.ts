import type { Category } from './category';
import { rebaseGoalValue } from './day-start';
import { DAY_MASKS, type GoalRule, type GoalType } from './goal';
import { MINUTES_PER_HOUR } from './logical-day';
import type { STARTER_CATEGORIES } from './starter-data';

/** Durations, or for `startBy` and `endBy` hours since midnight. */
const SUGGESTED_HOURS: Record<GoalType, { initial: number; choices: readonly number[] }> = {
  min: { initial: 1, choices: [0.5, 1, 2, 4, 7] },
  max: { initial: 2, choices: [0.5, 1, 2, 4, 8] },
  startBy: { initial: 9, choices: [7, 9, 20, 23] },
  endBy: { initial: 18, choices: [7, 12, 18, 22] },
  weeklyTotal: { initial: 5, choices: [3, 5, 10, 20, 40] },
};

const STARTER_GOALS: readonly {
  categoryId: keyof typeof STARTER_CATEGORIES;
  type: GoalType;
  hours: number;
  days: number;
}[] = [
  { categoryId: 'study', type: 'min', hours: 1, days: DAY_MASKS.daily },
  { categoryId: 'work', type: 'endBy', hours: 18, days: DAY_MASKS.weekdays },
  { categoryId: 'exercise', type: 'weeklyTotal', hours: 3, days: DAY_MASKS.daily },
  { categoryId: 'sleep', type: 'min', hours: 7, days: DAY_MASKS.daily },
];

/** `minutes` is a duration, or for `startBy` and `endBy` the minutes since midnight. */
export function toGoalValue(type: GoalType, minutes: number, dayStartHour: number): number {
  return rebaseGoalValue({ type, valueMin: minutes }, { fromHour: 0, toHour: dayStartHour });
}

export function getInitialGoalValue(type: GoalType, dayStartHour: number): number {
  return toGoalValue(type, SUGGESTED_HOURS[type].initial * MINUTES_PER_HOUR, dayStartHour);
}

export function listSuggestedGoalValues(type: GoalType, dayStartHour: number): number[] {
  return SUGGESTED_HOURS[type].choices.map((hours) => toGoalValue(type, hours * MINUTES_PER_HOUR, dayStartHour));
}

/** The starter goals whose category is active and has no goal yet. */
export function listStarterGoals(
  categories: readonly Category[],
  goals: readonly GoalRule[],
  dayStartHour: number,
): GoalRule[] {
  return STARTER_GOALS.filter(
    ({ categoryId }) =>
      categories.some(({ id, archived }) => id === categoryId && !archived) &&
      !goals.some((goal) => goal.categoryId === categoryId),
  ).map(({ hours, ...rule }) => ({
    ...rule,
    valueMin: toGoalValue(rule.type, hours * MINUTES_PER_HOUR, dayStartHour),
  }));
}
