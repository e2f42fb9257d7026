import type { Language } from '../http/language.ts';
import { MINUTES_PER_DAY, type CategoryMinutes, type CommentRequest, type GoalResult } from './contract.ts';

/** These keep the prompt inside a small model's context. */
const MAX_CATEGORY_COUNT = 15;
const LEAST_MET_GOAL_COUNT = 10;
const MOST_MET_GOAL_COUNT = 5;

const WEEKDAY_NAMES = {
  en: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  ja: ['月曜日', '火曜日', '水曜日', '木曜日', '金曜日', '土曜日', '日曜日'],
};

const GOAL_RULES: Record<GoalResult['type'], string> = {
  min: 'at least the target per day',
  max: 'at most the target per day',
  startBy: 'start no later than the target time',
  endBy: 'finish no later than the target time',
  weeklyTotal: 'at least the target per week',
};

type TimeUse = {
  total: string;
  perDay?: string;
  changePerDay?: { direction: 'more' | 'less'; amount: string };
  perDayWhenGoalMet?: string;
  perDayWhenGoalMissed?: string;
  perDayInGoodMood?: string;
  perDayInBadMood?: string;
};

type GoalSummary = {
  category: string;
  rule: string;
  target: string;
  averageActual?: string;
  countUnit: 'day' | 'week';
  metCount: number;
  applicableCount: number;
  mostMissedWeekday?: string;
};

/** The request with every figure calculated and formatted, because language models are unreliable at arithmetic. */
export type PeriodSummary = {
  period: string;
  dayCount: number;
  categories: (TimeUse & { name: string })[];
  unrecorded?: TimeUse;
  goals: GoalSummary[];
  /** Absent when `goals` is complete. */
  unlistedGoalCount?: number;
  mood: CommentRequest['mood'];
};

function formatDuration(totalMinutes: number, language: Language): string {
  const rounded = Math.round(totalMinutes);
  const [hours, minutes] = [Math.floor(rounded / 60), rounded % 60];
  const [hourUnit, minuteUnit, separator] = language === 'ja' ? ['時間', '分', ''] : ['h', 'm', ' '];
  if (hours === 0) return `${minutes}${minuteUnit}`;
  return minutes === 0 ? `${hours}${hourUnit}` : `${hours}${hourUnit}${separator}${minutes}${minuteUnit}`;
}

function formatClockTime(totalMinutes: number): string {
  const minuteOfDay = Math.round(totalMinutes) % MINUTES_PER_DAY;
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

function countDays(minutes: number[]): number {
  return Math.ceil(Math.round(minutes.reduce((sum, value) => sum + value, 0)) / MINUTES_PER_DAY);
}

function summarizeTimeUse(entry: CategoryMinutes, days: { current: number; previous: number }, language: Language) {
  const formatOptional = (minutes?: number) => (minutes === undefined ? undefined : formatDuration(minutes, language));
  const minutesPerDay = entry.minutes / days.current;
  const isComparable = entry.previousMinutes !== undefined && days.previous > 0;
  const change = isComparable ? Math.round(minutesPerDay - entry.previousMinutes! / days.previous) : 0;
  return {
    total: formatDuration(entry.minutes, language),
    perDay: days.current > 1 ? formatDuration(minutesPerDay, language) : undefined,
    changePerDay:
      change === 0
        ? undefined
        : { direction: change > 0 ? 'more' : 'less', amount: formatDuration(Math.abs(change), language) },
    perDayWhenGoalMet: formatOptional(entry.averageMinutesOnMetDays),
    perDayWhenGoalMissed: formatOptional(entry.averageMinutesOnMissedDays),
    perDayInGoodMood: formatOptional(entry.averageMinutesOnGoodMoodDays),
    perDayInBadMood: formatOptional(entry.averageMinutesOnBadMoodDays),
  } satisfies TimeUse;
}

/** Returns undefined unless one weekday has strictly the most misses. */
function findMostMissedWeekday(missedCounts: number[], language: Language): string | undefined {
  const maxCount = Math.max(...missedCounts);
  const weekdays = WEEKDAY_NAMES[language].filter((_name, index) => missedCounts[index] === maxCount);
  return weekdays.length === 1 ? weekdays[0] : undefined;
}

function summarizeGoal(goal: GoalResult, language: Language): GoalSummary {
  const formatValue = goal.type === 'startBy' || goal.type === 'endBy' ? formatClockTime : formatDuration;
  const { averageActualMinutes } = goal;
  return {
    category: goal.category,
    rule: GOAL_RULES[goal.type],
    target: formatValue(goal.targetMinutes, language),
    averageActual: averageActualMinutes === undefined ? undefined : formatValue(averageActualMinutes, language),
    countUnit: goal.type === 'weeklyTotal' ? 'week' : 'day',
    metCount: goal.metCount,
    applicableCount: goal.applicableCount,
    mostMissedWeekday: findMostMissedWeekday(goal.missedCountByWeekday ?? [], language),
  };
}

function getSuccessRate({ metCount, applicableCount }: GoalResult): number {
  return applicableCount === 0 ? 1 : metCount / applicableCount;
}

/** Returns the least met first. A long list keeps both ends, because a review names the best and the worst result. */
function selectGoals(goals: GoalResult[]): GoalResult[] {
  const sortedGoals = goals.toSorted((first, second) => getSuccessRate(first) - getSuccessRate(second));
  if (goals.length <= LEAST_MET_GOAL_COUNT + MOST_MET_GOAL_COUNT) return sortedGoals;
  return sortedGoals
    .filter(({ applicableCount }) => applicableCount > 0)
    .filter((_goal, index, { length }) => index < LEAST_MET_GOAL_COUNT || index >= length - MOST_MET_GOAL_COUNT);
}

export function summarizePeriod(request: CommentRequest, language: Language): PeriodSummary {
  const entries = request.minutesByCategory;
  const days = {
    current: Math.max(1, countDays(entries.map((entry) => entry.minutes))),
    previous: countDays(entries.map((entry) => entry.previousMinutes ?? 0)),
  };
  const unrecorded = entries.find((entry) => entry.category === null);
  const goals = selectGoals(request.goalResults);
  return {
    period: request.periodKey,
    dayCount: days.current,
    categories: entries
      .filter((entry) => entry.category !== null && (entry.minutes > 0 || (entry.previousMinutes ?? 0) > 0))
      .toSorted((first, second) => second.minutes - first.minutes)
      .slice(0, MAX_CATEGORY_COUNT)
      .map((entry) => ({ name: entry.category!, ...summarizeTimeUse(entry, days, language) })),
    unrecorded: unrecorded && summarizeTimeUse(unrecorded, days, language),
    goals: goals.map((goal) => summarizeGoal(goal, language)),
    unlistedGoalCount: request.goalResults.length - goals.length || undefined,
    mood: request.mood,
  };
}
