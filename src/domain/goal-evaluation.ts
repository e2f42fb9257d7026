import { NO_BLOCKS, type BlockContent } from './block';
import { DAYS_PER_WEEK, expandRange, getWeekRange, isDateInRange, listDates, type DateRange } from './calendar-date';
import { isGoalApplicable, isLowerBoundType, listGoalsOnDate, type Goal, type GoalRevision } from './goal';
import { sumDurations } from './minute-range';
import { isOvernightPair } from './overnight';
import { calculateDailyScore } from './score';
import { sumMinutesByCategory, type MinutesByCategory } from './time-totals';

/** Everything about one date that a goal can be compared with. */
export type DayMeasurement = {
  date: string;
  weekdayIndex: number;
  /** The Monday of the date's week. */
  weekStart: string;
  blocks: readonly BlockContent[];
  recordedMinutes: number;
  minutesByCategory: MinutesByCategory;
  /** The blocks of each date in the week, Monday first. */
  weekBlockLists: readonly (readonly BlockContent[])[];
  /** Over the whole Monday–Sunday week, later dates included. */
  weekMinutesByCategory: MinutesByCategory;
  earliestStartByCategory: MinutesByCategory;
  latestEndByCategory: MinutesByCategory;
};

export type GoalResult = {
  goal: Goal;
  /** In the unit of `goal.valueMin`. Null when the date has no start (`startBy`) or no end (`endBy`) to compare. */
  actualMin: number | null;
  isMet: boolean;
};

export type DayEvaluation = DayMeasurement & {
  /** The goals that apply on the date. */
  goalResults: readonly GoalResult[];
  metGoalCount: number;
  score: number;
};

export type EvaluationInput = {
  /** Each date's blocks in start order, covering `getEvaluationRange` of the evaluated dates. */
  blocksByDate: Readonly<Record<string, readonly BlockContent[]>>;
  /** Ordered by `effectiveFrom`. */
  revisions: readonly GoalRevision[];
};

/** Whole weeks for the weekly totals, and a day on each side for overnight pairs. */
export function getEvaluationRange({ from, to }: DateRange): DateRange {
  return expandRange({ from: getWeekRange(from).from, to: getWeekRange(to).to }, 1);
}

/** The boundary inside an overnight pair is neither a start nor an end. */
function findStartsAndEnds(
  blocks: readonly BlockContent[],
  previousBlock: BlockContent | undefined,
  nextBlock: BlockContent | undefined,
): Pick<DayMeasurement, 'earliestStartByCategory' | 'latestEndByCategory'> {
  const earliestStartByCategory: MinutesByCategory = new Map();
  const latestEndByCategory: MinutesByCategory = new Map();
  for (const block of blocks) {
    const { categoryId } = block;
    if (!earliestStartByCategory.has(categoryId) && !(previousBlock && isOvernightPair(previousBlock, block))) {
      earliestStartByCategory.set(categoryId, block.startMin);
    }
    if (!(nextBlock && isOvernightPair(block, nextBlock))) latestEndByCategory.set(categoryId, block.endMin);
  }
  return { earliestStartByCategory, latestEndByCategory };
}

function measureDays(range: DateRange, blocksByDate: EvaluationInput['blocksByDate']): DayMeasurement[] {
  const dates = listDates(getEvaluationRange(range));
  const blockLists = dates.map((date) => blocksByDate[date] ?? NO_BLOCKS);
  const days: DayMeasurement[] = [];

  // dates[0] is the Sunday before the first week, and the last date is the Monday after the last week.
  for (let mondayIndex = 1; mondayIndex < dates.length - 1; mondayIndex += DAYS_PER_WEEK) {
    const weekBlockLists = blockLists.slice(mondayIndex, mondayIndex + DAYS_PER_WEEK);
    const weekMinutesByCategory = sumMinutesByCategory(weekBlockLists.flat());
    weekBlockLists.forEach((blocks, weekdayIndex) => {
      const index = mondayIndex + weekdayIndex;
      if (!isDateInRange(dates[index]!, range)) return;
      days.push({
        date: dates[index]!,
        weekdayIndex,
        weekStart: dates[mondayIndex]!,
        blocks,
        recordedMinutes: sumDurations(blocks),
        minutesByCategory: sumMinutesByCategory(blocks),
        weekBlockLists,
        weekMinutesByCategory,
        ...findStartsAndEnds(blocks, blockLists[index - 1]!.at(-1), blockLists[index + 1]![0]),
      });
    });
  }
  return days;
}

function getActualMinutes({ type, categoryId }: Goal, day: DayMeasurement): number | null {
  switch (type) {
    case 'min':
    case 'max':
      return day.minutesByCategory.get(categoryId) ?? 0;
    case 'weeklyTotal':
      return day.weekMinutesByCategory.get(categoryId) ?? 0;
    case 'startBy':
      return day.earliestStartByCategory.get(categoryId) ?? null;
    case 'endBy':
      return day.latestEndByCategory.get(categoryId) ?? null;
  }
}

/** Compares `goal` with `day`, whether or not the goal applies on that date. */
export function evaluateGoal(goal: Goal, day: DayMeasurement): GoalResult {
  const actualMin = getActualMinutes(goal, day);
  const isMet =
    actualMin !== null && (isLowerBoundType(goal.type) ? actualMin >= goal.valueMin : actualMin <= goal.valueMin);
  return { goal, actualMin, isMet };
}

/** Scores each date of `range` by the goal revisions in force on it. Every score and goal result comes from here. */
export function evaluateDays(range: DateRange, { blocksByDate, revisions }: EvaluationInput): DayEvaluation[] {
  const revisionDates = new Set(revisions.map((revision) => revision.effectiveFrom));
  let goals = listGoalsOnDate(revisions, range.from);

  return measureDays(range, blocksByDate).map((day) => {
    if (revisionDates.has(day.date)) goals = listGoalsOnDate(revisions, day.date);
    const goalResults = goals
      .filter((goal) => isGoalApplicable(goal, day.weekdayIndex))
      .map((goal) => evaluateGoal(goal, day));
    const metGoalCount = goalResults.filter((result) => result.isMet).length;
    const score = calculateDailyScore({
      metGoalCount,
      applicableGoalCount: goalResults.length,
      recordedMinutes: day.recordedMinutes,
    });
    return { ...day, goalResults, metGoalCount, score };
  });
}

export function evaluateDay(date: string, input: EvaluationInput): DayEvaluation {
  return evaluateDays({ from: date, to: date }, input)[0]!;
}

/** The distance between the actual value and the target, in minutes; null without an actual value. */
export function getTargetDistance({ goal, actualMin }: GoalResult): number | null {
  return actualMin === null ? null : Math.abs(actualMin - goal.valueMin);
}

/** Whether the actual value is above a limit or later than a deadline. */
export function isTargetExceeded({ goal, actualMin, isMet }: GoalResult): boolean {
  return !isMet && actualMin !== null && !isLowerBoundType(goal.type);
}
