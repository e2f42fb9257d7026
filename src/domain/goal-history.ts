import { addDays, countDaysBetween, DAYS_PER_WEEK, WEEKDAY_INDEXES } from './calendar-date';
import { isLowerBoundType, type Goal } from './goal';
import { isTargetExceeded, type DayEvaluation, type DayMeasurement, type GoalResult } from './goal-evaluation';
import { MINUTES_PER_DAY } from './logical-day';
import { clamp } from './math';
import { calculateMean } from './statistics';

/** `pending` is an unmet goal whose day or week is not over, and that more blocks can still meet. */
export type GoalStatus = 'met' | 'missed' | 'pending';

/** One applicable day, or for `weeklyTotal` one week, represented by its last applicable day. */
export type GoalOutcome = { day: DayMeasurement; result: GoalResult; status: GoalStatus };

export type GoalHistory = {
  /** The last definition within the evaluated days. */
  goal: Goal;
  /** In date order, and never empty. */
  outcomes: GoalOutcome[];
};

export type GoalStatistics = {
  applicableCount: number;
  metCount: number;
  /** From 0 to 1. */
  successRate: number;
  /** The met outcomes since the last missed one. Dates on which the goal does not apply leave a run intact. */
  currentRun: number;
  longestRun: number;
};

function getGoalStatus(result: GoalResult, day: DayMeasurement, today: string): GoalStatus {
  if (result.isMet) return 'met';
  const isInProgress =
    result.goal.type === 'weeklyTotal' ? addDays(day.weekStart, DAYS_PER_WEEK) > today : day.date >= today;
  return isInProgress && !isTargetExceeded(result) ? 'pending' : 'missed';
}

export function createGoalOutcome(result: GoalResult, day: DayMeasurement, today: string): GoalOutcome {
  return { day, result, status: getGoalStatus(result, day, today) };
}

/** Whether a minimum or a weekly total is met only by counting time after `minute` of `today`. */
export function isMetByPlannedTime({ day, result }: GoalOutcome, today: string, minute: number): boolean {
  const { type, categoryId, valueMin } = result.goal;
  if (!result.isMet || !isLowerBoundType(type)) return false;

  const todayIndex = countDaysBetween(day.weekStart, today);
  let elapsedMinutes = 0;
  for (const weekdayIndex of type === 'weeklyTotal' ? WEEKDAY_INDEXES : [day.weekdayIndex]) {
    const minutesSinceDayStart = (todayIndex - weekdayIndex) * MINUTES_PER_DAY + minute;
    for (const block of day.weekBlockLists[weekdayIndex]!) {
      if (block.categoryId !== categoryId) continue;
      elapsedMinutes += clamp(minutesSinceDayStart, block.startMin, block.endMin) - block.startMin;
    }
  }
  return elapsedMinutes < valueMin;
}

/** Each category and type of a goal has its own history, since the results of another measure something else. */
export function getHistoryKey({ id, categoryId, type }: Goal): string {
  return `${id}/${categoryId}/${type}`;
}

/** One history for each goal that applies on at least one of `days`, which is in date order. */
export function listGoalHistories(days: readonly DayEvaluation[], today: string): GoalHistory[] {
  const historyByKey = new Map<string, GoalHistory>();
  // The days of one revision share its object, so this avoids building a key for each result.
  const historyByGoal = new Map<Goal, GoalHistory>();

  function addRevision(goal: Goal): GoalHistory {
    const key = getHistoryKey(goal);
    const history = { goal, outcomes: historyByKey.get(key)?.outcomes ?? [] };
    historyByKey.set(key, history);
    historyByGoal.set(goal, history);
    return history;
  }

  for (const day of days) {
    for (const result of day.goalResults) {
      const { outcomes } = historyByGoal.get(result.goal) ?? addRevision(result.goal);
      if (result.goal.type === 'weeklyTotal' && outcomes.at(-1)?.day.weekStart === day.weekStart) outcomes.pop();
      outcomes.push(createGoalOutcome(result, day, today));
    }
  }
  return [...historyByKey.values()];
}

export function listGoalOutcomes(goal: Goal, days: readonly DayEvaluation[], today: string): GoalOutcome[] {
  const key = getHistoryKey(goal);
  return listGoalHistories(days, today).find((history) => getHistoryKey(history.goal) === key)?.outcomes ?? [];
}

/** The outcome on one date, also for `weeklyTotal`; undefined when `goal` does not apply on it. */
export function findDayOutcome(goal: Goal, day: DayEvaluation, today: string): GoalOutcome | undefined {
  return listGoalOutcomes(goal, [day], today)[0];
}

export function calculateGoalStatistics(outcomes: readonly GoalOutcome[]): GoalStatistics {
  let metCount = 0;
  let currentRun = 0;
  let longestRun = 0;
  for (const { status } of outcomes) {
    if (status === 'missed') currentRun = 0;
    if (status !== 'met') continue;
    metCount += 1;
    currentRun += 1;
    longestRun = Math.max(longestRun, currentRun);
  }
  const applicableCount = outcomes.length;
  return {
    applicableCount,
    metCount,
    successRate: applicableCount && metCount / applicableCount,
    currentRun,
    longestRun,
  };
}

/** In the unit of the goal's `valueMin`; null when no outcome has an actual value. */
export function calculateMeanActual(outcomes: readonly GoalOutcome[]): number | null {
  return calculateMean(outcomes.flatMap(({ result }) => result.actualMin ?? []));
}

/** Monday first. */
export function countByWeekday(outcomes: readonly GoalOutcome[]): number[] {
  return WEEKDAY_INDEXES.map((index) => outcomes.filter(({ day }) => day.weekdayIndex === index).length);
}
