import {
  addMonths,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  listDates,
  MONTHS_PER_YEAR,
  type DateRange,
} from './calendar-date';
import { calculateGoalStatistics, listGoalHistories, type GoalHistory, type GoalStatistics } from './goal-history';
import { MOOD_LEVELS, type MoodLevel } from './mood';
import {
  calculateAverageScore,
  listRecordedDays,
  type PeriodLevel,
  type ReportDay,
  type ReportPeriod,
} from './report-period';
import {
  calculateMean,
  calculateMeanMinutes,
  listLongerCategories,
  MIN_SAMPLE_SIZE,
  type CategoryDifference,
} from './statistics';
import type { MinutesByCategory } from './time-totals';

export type GoalSummary = GoalStatistics & GoalHistory;

/** A day of a week, a week of a month (clipped to the month), or a month of a year. */
export type ScoreBucket = { range: DateRange; score: number | null };

export type Highlight =
  | { kind: 'bestDay'; date: string; score: number }
  | { kind: 'allGoalsMet'; dayCount: number }
  | { kind: 'bestGoal' | 'longestRun'; summary: GoalSummary };

export type MoodSummary = {
  level: MoodLevel;
  dayCount: number;
  averageScore: number;
  meanMinutes: MinutesByCategory;
  /** The category that most exceeds its mean on the days with another mood. */
  longerCategory: CategoryDifference | undefined;
};

/** Over the days that have a block. */
export type PeriodScore = {
  averageScore: number;
  recordedDayCount: number;
  meanRecordedMinutes: number;
  /** The mean share of met goals on the days with a goal; null without such a day. */
  goalSuccessRate: number | null;
};

export type PeriodSummary = {
  periodScore: PeriodScore;
  buckets: ScoreBucket[];
  goals: GoalSummary[];
  highlights: Highlight[];
  moods: MoodSummary[];
};

function calculatePeriodScore(recordedDays: readonly ReportDay[]): PeriodScore {
  const goalDays = recordedDays.filter((day) => day.goalResults.length > 0);
  return {
    averageScore: calculateAverageScore(recordedDays)!,
    recordedDayCount: recordedDays.length,
    meanRecordedMinutes: calculateMean(recordedDays.map((day) => day.recordedMinutes))!,
    goalSuccessRate: calculateMean(goalDays.map((day) => day.metGoalCount / day.goalResults.length)),
  };
}

function listBucketRanges(level: PeriodLevel, range: DateRange): DateRange[] {
  switch (level) {
    case 'week':
      return listDates(range).map((date) => ({ from: date, to: date }));
    case 'month':
      return listDates(range)
        .map((date) => ({ date, week: getWeekRange(date) }))
        .filter(({ date, week }) => date === range.from || date === week.from)
        .map(({ date, week }) => ({ from: date, to: week.to < range.to ? week.to : range.to }));
    case 'year':
      return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => getMonthRange(addMonths(range.from, index)));
  }
}

function listScoreBuckets(level: PeriodLevel, period: ReportPeriod): ScoreBucket[] {
  return listBucketRanges(level, period.range).map((range) => ({
    range,
    score: calculateAverageScore(period.days.filter((day) => isDateInRange(day.date, range))),
  }));
}

/** The first of `items` with the highest value. */
function findMaxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (max, item) => (max && getValue(max) >= getValue(item) ? max : item),
    undefined,
  );
}

function listHighlights(recordedDays: readonly ReportDay[], summaries: readonly GoalSummary[]): Highlight[] {
  const highlights: Highlight[] = [];

  const bestDay = findMaxBy(recordedDays, (day) => day.score);
  if (bestDay) highlights.push({ kind: 'bestDay', date: bestDay.date, score: bestDay.score });

  const dayCount = recordedDays.filter(
    (day) => day.metGoalCount > 0 && day.metGoalCount === day.goalResults.length,
  ).length;
  if (dayCount > 0) highlights.push({ kind: 'allGoalsMet', dayCount });

  const repeatedlyMetGoals = summaries.filter(({ metCount }) => metCount >= MIN_SAMPLE_SIZE);
  const bestGoal = findMaxBy(repeatedlyMetGoals, ({ successRate }) => successRate);
  if (bestGoal) highlights.push({ kind: 'bestGoal', summary: bestGoal });

  const longestRunGoal = findMaxBy(repeatedlyMetGoals, ({ longestRun }) => longestRun);
  // The run of a goal that was never missed repeats its success count.
  if (
    longestRunGoal &&
    longestRunGoal.longestRun >= MIN_SAMPLE_SIZE &&
    !(longestRunGoal === bestGoal && bestGoal.successRate === 1)
  ) {
    highlights.push({ kind: 'longestRun', summary: longestRunGoal });
  }
  return highlights;
}

/** One summary for each mood that was logged on a recorded day, best mood first. */
function listMoodSummaries(recordedDays: readonly ReportDay[]): MoodSummary[] {
  const moodDays = recordedDays.filter((day) => day.mood !== null);
  return [...MOOD_LEVELS].reverse().flatMap((level) => {
    const levelDays = moodDays.filter((day) => day.mood === level);
    if (levelDays.length === 0) return [];
    const otherDays = moodDays.filter((day) => day.mood !== level);
    return {
      level,
      dayCount: levelDays.length,
      averageScore: calculateAverageScore(levelDays)!,
      meanMinutes: calculateMeanMinutes(levelDays),
      longerCategory: listLongerCategories(levelDays, otherDays)[0],
    };
  });
}

/** Null when no day of `period` has a block. */
export function summarizePeriod(level: PeriodLevel, period: ReportPeriod, today: string): PeriodSummary | null {
  const recordedDays = listRecordedDays(period.days);
  if (recordedDays.length === 0) return null;
  const goals = listGoalHistories(period.days, today).map((history) => ({
    ...history,
    ...calculateGoalStatistics(history.outcomes),
  }));
  return {
    periodScore: calculatePeriodScore(recordedDays),
    buckets: listScoreBuckets(level, period),
    goals,
    highlights: listHighlights(recordedDays, goals),
    moods: listMoodSummaries(recordedDays),
  };
}
