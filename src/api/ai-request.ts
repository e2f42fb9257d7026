import { getPeriodKey, type AiSubject } from '@/domain/ai-comment';
import type { Category } from '@/domain/category';
import { isTimeOfDayType } from '@/domain/goal';
import {
  calculateGoalStatistics,
  calculateMeanActual,
  countByWeekday,
  type GoalHistory,
  type GoalStatus,
} from '@/domain/goal-history';
import { MINUTES_PER_HOUR } from '@/domain/logical-day';
import type { MoodLevel } from '@/domain/mood';
import type { ReportDay } from '@/domain/report-period';
import { MIN_SAMPLE_SIZE, sumDayTotals } from '@/domain/statistics';
import type { PeriodTotals } from '@/domain/time-totals';
import type { ApiSchemas } from './api-client';

export type AiRequest = ApiSchemas['AiCommentRequest'];

export type AiRequestInput = {
  subject: AiSubject;
  days: readonly ReportDay[];
  previousDays: readonly ReportDay[];
  /** For a bottleneck, only that goal's. */
  goalHistories: readonly GoalHistory[];
  categories: readonly Category[];
  dayStartHour: number;
};

/** The server's limit on `minutesByCategory`. */
const MAX_ENTRY_COUNT = 200;
const MERGED_ENTRY_NAME = 'Other categories';

/** The categories that one entry of `minutesByCategory` covers. A null `categoryIds` selects the unrecorded time. */
type CategoryEntry = { name: string | null; categoryIds: readonly string[] | null };

function getMinutes(totals: PeriodTotals, categoryIds: CategoryEntry['categoryIds']): number {
  if (categoryIds === null) return totals.unrecordedMinutes;
  return categoryIds.reduce((minutes, id) => minutes + (totals.minutesByCategory.get(id) ?? 0), 0);
}

function getMeanMinutes(totals: PeriodTotals, categoryIds: CategoryEntry['categoryIds'], minDayCount = 1) {
  return totals.dayCount < minDayCount ? undefined : Math.round(getMinutes(totals, categoryIds) / totals.dayCount);
}

/** Merges the categories beyond the limit into one entry, because the server derives the day count from the sum. */
function listCategoryEntries(categories: readonly Category[]): CategoryEntry[] {
  const entries = [
    { name: null, categoryIds: null },
    ...categories.map(({ id, name }) => ({ name, categoryIds: [id] })),
  ];
  if (entries.length <= MAX_ENTRY_COUNT) return entries;
  const categoryIds = entries.splice(MAX_ENTRY_COUNT - 1).flatMap((entry) => entry.categoryIds ?? []);
  return [...entries, { name: MERGED_ENTRY_NAME, categoryIds }];
}

function filterByMood(days: readonly ReportDay[], level: MoodLevel): ReportDay[] {
  return days.filter((day) => day.mood === level);
}

/** Empty except for a bottleneck. The outcome of a weekly goal covers every day of its week. */
function filterByGoalStatus({ subject, days, goalHistories }: AiRequestInput, status: GoalStatus): ReportDay[] {
  const history = goalHistories[0];
  if (subject.kind !== 'bottleneck' || !history) return [];
  const periodField = history.goal.type === 'weeklyTotal' ? 'weekStart' : 'date';
  const periods = history.outcomes.filter((outcome) => outcome.status === status).map(({ day }) => day[periodField]);
  return days.filter((day) => periods.includes(day[periodField]));
}

function summarizeCategories(input: AiRequestInput): AiRequest['minutesByCategory'] {
  const { days, previousDays, categories } = input;
  const totals = sumDayTotals(days);
  const previousTotals = sumDayTotals(previousDays);
  const metTotals = sumDayTotals(filterByGoalStatus(input, 'met'));
  const missedTotals = sumDayTotals(filterByGoalStatus(input, 'missed'));
  const badMoodTotals = sumDayTotals(filterByMood(days, 1));
  const goodMoodTotals = sumDayTotals(filterByMood(days, 3));
  const usedCategories = categories
    .filter(({ id }) => totals.minutesByCategory.has(id) || previousTotals.minutesByCategory.has(id))
    // Independent of the user's order, so that reordering categories does not make a comment outdated.
    .sort(
      (first, second) =>
        getMinutes(totals, [second.id]) - getMinutes(totals, [first.id]) || (first.id < second.id ? -1 : 1),
    );

  return listCategoryEntries(usedCategories).map(({ name, categoryIds }) => ({
    category: name,
    minutes: getMinutes(totals, categoryIds),
    previousMinutes: previousDays.length === 0 ? undefined : getMinutes(previousTotals, categoryIds),
    averageMinutesOnMetDays: getMeanMinutes(metTotals, categoryIds),
    averageMinutesOnMissedDays: getMeanMinutes(missedTotals, categoryIds),
    averageMinutesOnGoodMoodDays: getMeanMinutes(goodMoodTotals, categoryIds, MIN_SAMPLE_SIZE),
    averageMinutesOnBadMoodDays: getMeanMinutes(badMoodTotals, categoryIds, MIN_SAMPLE_SIZE),
  }));
}

function summarizeGoals({
  subject,
  goalHistories,
  categories,
  dayStartHour,
}: AiRequestInput): AiRequest['goalResults'] {
  return goalHistories.map(({ goal, outcomes }) => {
    const clockOffset = isTimeOfDayType(goal.type) ? dayStartHour * MINUTES_PER_HOUR : 0;
    const meanActual = calculateMeanActual(outcomes);
    const { applicableCount, metCount } = calculateGoalStatistics(outcomes);
    const hasWeekdayPattern = subject.kind !== 'daily' && goal.type !== 'weeklyTotal';
    return {
      category: categories.find(({ id }) => id === goal.categoryId)!.name,
      type: goal.type,
      targetMinutes: goal.valueMin + clockOffset,
      averageActualMinutes: meanActual === null ? undefined : Math.round(meanActual) + clockOffset,
      applicableCount,
      metCount,
      missedCountByWeekday: hasWeekdayPattern
        ? countByWeekday(outcomes.filter(({ status }) => status === 'missed'))
        : undefined,
    };
  });
}

/** Category names are the only text of the user's in the result. */
export function buildAiRequest(input: AiRequestInput): AiRequest {
  const { subject, days } = input;
  return {
    kind: subject.kind,
    periodKey: getPeriodKey(subject),
    minutesByCategory: summarizeCategories(input),
    goalResults: summarizeGoals(input),
    mood: {
      badDayCount: filterByMood(days, 1).length,
      neutralDayCount: filterByMood(days, 2).length,
      goodDayCount: filterByMood(days, 3).length,
    },
  };
}
