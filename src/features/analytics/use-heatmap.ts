import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { Category } from '@/domain/category';
import { mixColors } from '@/domain/color';
import {
  MAX_SHADE_LEVEL,
  sumMinutesByDateAndHour,
  sumMinutesByHour,
  type HourlyMinutes,
  type HourlyMinutesByDate,
} from '@/domain/time-slots';
import { chooseGrouping, groupDates, type DateGroup } from '@/domain/trend';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useTheme } from '@/shared/theme/use-theme';
import { useCategories } from '@/stores/hooks';
import type { FilteredPeriod } from './use-analytics';

export type HeatmapCell = { date: string; hourIndex: number };

export type Heatmap = {
  /** The categories with time in the period, and the selected one in any case. */
  categories: readonly Category[];
  category: Category;
  minutesByDate: HourlyMinutesByDate;
  hourlyTotals: HourlyMinutes;
  /** One section for a short range. A long range has one per month. Sections and their dates are latest first. */
  sections: readonly DateGroup[];
  isGroupedByMonth: boolean;
  /** The fill of each shade level. */
  shades: readonly string[];
};

type HeatmapState = {
  heatmap: Heatmap | null;
  /** Changes at once, while `heatmap.category` follows in a deferred render. */
  selectedCategoryId: string | undefined;
  selectedCell: HeatmapCell | null;
  selectCategory: (categoryId: string) => void;
  selectCell: (cell: HeatmapCell | null) => void;
};

/** The share of the category's color in the lightest shade. */
const MIN_SHADE_WEIGHT = 0.3;

export function isSameCell(first: HeatmapCell | null, second: HeatmapCell | null): boolean {
  return first?.date === second?.date && first?.hourIndex === second?.hourIndex;
}

function createShades(color: string, background: string, emptyColor: string): string[] {
  const weightStep = (1 - MIN_SHADE_WEIGHT) / (MAX_SHADE_LEVEL - 1);
  const mixShade = (_: unknown, index: number): string =>
    mixColors(background, color, MIN_SHADE_WEIGHT + index * weightStep);
  return [emptyColor, ...Array.from({ length: MAX_SHADE_LEVEL }, mixShade)];
}

/** `heatmap` is null without a `period`. The user's selection is kept until there is one again. */
export function useHeatmap(period: FilteredPeriod | undefined): HeatmapState {
  const { colors } = useTheme();
  const allCategories = useCategories();
  const { getCategoryColor } = useCategoryLookup();
  const [requestedCategoryId, setRequestedCategoryId] = useState<string>();
  const deferredCategoryId = useDeferredValue(requestedCategoryId);
  const [requestedCell, setRequestedCell] = useState<HeatmapCell | null>(null);

  const heatmap = useMemo((): Heatmap | null => {
    if (!period) return null;
    const { range, blocks, dates, totals } = period;
    const categories = allCategories.filter(({ id }) => id === deferredCategoryId || totals.minutesByCategory.has(id));
    const category = categories.find(({ id }) => id === deferredCategoryId) ?? categories[0];
    if (!category) return null;

    const minutesByDate = sumMinutesByDateAndHour(blocks, category.id);
    const isGroupedByMonth = chooseGrouping(range) !== 'day';
    const groups = isGroupedByMonth ? groupDates(dates, 'month').reverse() : [{ range, dates }];
    return {
      categories,
      category,
      minutesByDate,
      hourlyTotals: sumMinutesByHour(minutesByDate, dates),
      sections: groups.map((group) => ({ ...group, dates: [...group.dates].reverse() })),
      isGroupedByMonth,
      shades: createShades(getCategoryColor(category.id), colors.background, colors.field),
    };
  }, [period, allCategories, deferredCategoryId, getCategoryColor, colors]);

  /** Keeps the current object for an equal cell, so that scrubbing within one cell renders nothing. */
  const selectCell = useCallback(
    (cell: HeatmapCell | null) => setRequestedCell((current) => (isSameCell(current, cell) ? current : cell)),
    [],
  );

  return {
    heatmap,
    selectedCategoryId: requestedCategoryId === deferredCategoryId ? heatmap?.category.id : requestedCategoryId,
    selectedCell: requestedCell && period?.dates.includes(requestedCell.date) ? requestedCell : null,
    selectCategory: setRequestedCategoryId,
    selectCell,
  };
}
