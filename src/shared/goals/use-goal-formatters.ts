import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MASKS, findDayPreset, toWeekdayIndexes, type GoalRule, type GoalType } from '@/domain/goal';
import { getTargetDistance, type GoalResult } from '@/domain/goal-evaluation';
import type { GoalStatistics, GoalStatus } from '@/domain/goal-history';
import { toPercent } from '@/domain/statistics';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import type { Formatters } from '@/shared/i18n/formatters';
import type { en } from '@/shared/i18n/messages/goals';
import { useFormatters } from '@/shared/i18n/use-formatters';

export type GoalFormatters = {
  /** A target or an actual value: "2h", "18:00". */
  formatValue(type: GoalType, minutes: number): string;
  /** "At least 2h". */
  formatRule(rule: GoalRule): string;
  /** "Study · At least 2h". */
  formatNamedRule(rule: GoalRule): string;
  /** "Weekdays", "Mon, Thu", or for `weeklyTotal` "Mon – Sun" and "Scored on weekends". */
  formatSchedule(rule: GoalRule): string;
  /** "Spend at least 2h on Study every day." */
  formatSentence(rule: GoalRule): string;
  /** "30m to go", "15m late". */
  formatDistance(result: GoalResult, status: GoalStatus): string;
  /** "4 days", or for `weeklyTotal` "4 weeks". */
  formatOutcomeCount(type: GoalType, count: number): string;
  /** "22 of 30 days". */
  formatMetCount(type: GoalType, statistics: GoalStatistics): string;
};

function getDistanceKey({ goal, actualMin, isMet }: GoalResult, status: GoalStatus): keyof typeof en.distance {
  const isExact = actualMin === goal.valueMin;
  switch (goal.type) {
    case 'min':
    case 'weeklyTotal':
      return ({ met: 'reached', pending: 'toGo', missed: 'short' } as const)[status];
    case 'max':
      if (isExact) return 'atLimit';
      return isMet ? 'spare' : 'over';
    case 'startBy':
    case 'endBy':
      if (actualMin === null) return goal.type === 'startBy' ? 'noStart' : 'noEnd';
      if (isExact) return 'onTime';
      return isMet ? 'early' : 'late';
  }
}

/** A weekly total that counts in every day's score, whose days need no mention. */
function isWholeWeekRule({ type, days }: GoalRule): boolean {
  return type === 'weeklyTotal' && days === DAY_MASKS.daily;
}

function createGoalFormatters(
  t: TFunction,
  { formatDuration, formatTime, formatEndTime, formatWeekday }: Formatters,
  getCategoryName: (categoryId: string) => string,
): GoalFormatters {
  function formatValue(type: GoalType, minutes: number): string {
    if (type === 'startBy') return formatTime(minutes);
    return type === 'endBy' ? formatEndTime(minutes) : formatDuration(minutes);
  }

  function formatDays(days: number): string {
    const preset = findDayPreset(days);
    if (preset) return t(`goals.days.${preset}`);
    return toWeekdayIndexes(days)
      .map((index) => formatWeekday(index, 'short'))
      .join(t('goals.days.separator'));
  }

  const formatRule = ({ type, valueMin }: GoalRule): string =>
    t(`goals.rules.${type}`, { target: formatValue(type, valueMin) });
  const formatDaysInSentence = (days: number): string =>
    t(`goals.daysInSentence.${findDayPreset(days) ?? 'custom'}`, { days: formatDays(days) });

  return {
    formatValue,
    formatRule,
    formatSchedule(rule) {
      if (rule.type !== 'weeklyTotal') return formatDays(rule.days);
      return isWholeWeekRule(rule)
        ? t('goals.wholeWeek')
        : t('goals.scoredDays', { days: formatDaysInSentence(rule.days) });
    },
    formatOutcomeCount: (type, count) =>
      t(type === 'weeklyTotal' ? 'goals.counts.weeks' : 'goals.counts.days', { count }),
    formatNamedRule: (rule) => t('goals.named', { category: getCategoryName(rule.categoryId), rule: formatRule(rule) }),
    formatSentence: (rule) =>
      t(`goals.sentences.${isWholeWeekRule(rule) ? 'wholeWeek' : rule.type}`, {
        target: formatValue(rule.type, rule.valueMin),
        days: formatDaysInSentence(rule.days),
        category: getCategoryName(rule.categoryId),
      }),
    formatDistance: (result, status) =>
      t(`goals.distance.${getDistanceKey(result, status)}`, {
        distance: formatDuration(getTargetDistance(result) ?? 0),
      }),
    formatMetCount: (type, { metCount, applicableCount }) =>
      t(type === 'weeklyTotal' ? 'goals.counts.metWeeks' : 'goals.counts.metDays', {
        metCount,
        count: applicableCount,
      }),
  };
}

export function useGoalFormatters(): GoalFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { getCategoryName } = useCategoryLookup();
  return useMemo(() => createGoalFormatters(t, formatters, getCategoryName), [t, formatters, getCategoryName]);
}

/** From a ratio: "73%". */
export function formatPercent(ratio: number): string {
  return `${toPercent(ratio)}%`;
}
