import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { readAnalyticsData, type AnalyticsData, type RangeData } from '@/database/analytics';
import { listDatesOnWeekdays, type DateRange } from '@/domain/calendar-date';
import { sumPeriodTotals, type PeriodTotals } from '@/domain/time-totals';
import { useDatabaseQuery } from '@/stores/use-database-query';

/** `dates` and `totals` cover only the weekdays that pass the filter. */
export type FilteredPeriod = RangeData & { dates: readonly string[]; totals: PeriodTotals };

export type Comparison = { current: FilteredPeriod; previous: FilteredPeriod };

type Analytics = {
  query: UseQueryResult<AnalyticsData>;
  comparison: Comparison | undefined;
  /** True while a new range loads and `comparison` still describes the one before it. */
  isStale: boolean;
  /** True when neither period has a block on any weekday. */
  hasNoBlocks: boolean;
};

function filterPeriod(data: RangeData, weekdayIndexes: readonly number[]): FilteredPeriod {
  const dates = listDatesOnWeekdays(data.range, weekdayIndexes);
  return { ...data, dates, totals: sumPeriodTotals(data.dailyTotals, dates) };
}

export function useAnalytics(range: DateRange, weekdayIndexes: readonly number[]): Analytics {
  const query = useDatabaseQuery({
    key: ['analytics', range.from, range.to],
    tables: ['blocks'],
    read: (database) => readAnalyticsData(database, range),
    enabled: useIsFocused(),
  });
  // New data renders at low priority, so that a tap interrupts it. The first data has nothing to replace.
  const data = useDeferredValue(query.data) ?? query.data;
  const comparison = useMemo(
    () =>
      data && {
        current: filterPeriod(data.current, weekdayIndexes),
        previous: filterPeriod(data.previous, weekdayIndexes),
      },
    [data, weekdayIndexes],
  );
  const isStale = data !== undefined && (data.current.range.from !== range.from || data.current.range.to !== range.to);
  const hasNoBlocks = data?.current.blocks.length === 0 && data.previous.blocks.length === 0;
  return { query, comparison, isStale, hasNoBlocks };
}
