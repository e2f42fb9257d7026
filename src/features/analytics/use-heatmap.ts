import { useMemo, useState } from 'react';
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

type HeatmapData = {
  /** The categories with time in the period, and the chosen one in any case. */
  categories: readonly Category[];
  category: Category;
  minutesByDate: HourlyMinutesByDate;
  hourlyTotals: HourlyMinutes;
  /** One section for a short range. A long range has one per month, the latest first. */
  sections: readonly DateGroup[];
  isGroupedByMonth: boolean;
  /** The fill of each shade level. */
  shades: readonly string[];
};

export type Heatmap = HeatmapData & {
  selectedCell: HeatmapCell | null;
  selectCategory: (categoryId: string) => void;
  selectCell: (cell: HeatmapCell | null) => void;
};

/** The share of the category's color in the lightest shade. */
const MIN_SHADE_WEIGHT = 0.3;

function createShades(color: string, background: string, emptyColor: string): string[] {
  const weightStep = (1 - MIN_SHADE_WEIGHT) / (MAX_SHADE_LEVEL - 1);
  const mixShade = (_: unknown, index: number): string =>
    mixColors(background, color, MIN_SHADE_WEIGHT + index * weightStep);
  return [emptyColor, ...Array.from({ length: MAX_SHADE_LEVEL }, mixShade)];
}

/** Returns null without a `period`, and keeps the user's choices until there is one again. */
export function useHeatmap(period: FilteredPeriod | undefined): Heatmap | null {
  const { colors } = useTheme();
  const allCategories = useCategories();
  const { getCategoryColor } = useCategoryLookup();
  const [chosenCategoryId, selectCategory] = useState<string | null>(null);
  const [touchedCell, setTouchedCell] = useState<HeatmapCell | null>(null);

  const data = useMemo((): HeatmapData | null => {
    if (!period) return null;
    const { range, blocks, dates, totals } = period;
    const categories = allCategories.filter(({ id }) => id === chosenCategoryId || totals.minutesByCategory.has(id));
    const category = categories.find(({ id }) => id === chosenCategoryId) ?? categories[0];
    if (!category) return null;

    const minutesByDate = sumMinutesByDateAndHour(blocks, category.id);
    const isGroupedByMonth = chooseGrouping(range) !== 'day';
    return {
      categories,
      category,
      minutesByDate,
      hourlyTotals: sumMinutesByHour(minutesByDate, dates),
      sections: isGroupedByMonth ? groupDates(dates, 'month').reverse() : [{ range, dates: [...dates] }],
      isGroupedByMonth,
      shades: createShades(getCategoryColor(category.id), colors.background, colors.field),
    };
  }, [period, allCategories, chosenCategoryId, getCategoryColor, colors]);

  /** Keeps the current object for an equal cell, so that scrubbing within one cell renders nothing. */
  function selectCell(cell: HeatmapCell | null): void {
    setTouchedCell((current) =>
      current?.date === cell?.date && current?.hourIndex === cell?.hourIndex ? current : cell,
    );
  }

  const selectedCell = touchedCell && period?.dates.includes(touchedCell.date) ? touchedCell : null;
  return data && { ...data, selectedCell, selectCategory, selectCell };
}
