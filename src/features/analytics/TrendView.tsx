import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { chooseGrouping, listTrendPoints, type SeriesId } from '@/domain/trend';
import { useTheme } from '@/shared/theme/use-theme';
import { useCategories } from '@/stores/hooks';
import { TrendChart } from './TrendChart';
import { TrendRow } from './TrendRow';
import type { FilteredPeriod } from './use-analytics';
import { useSeriesLookup } from './use-series-lookup';

/** More lines than this are hard to tell apart, so the others start hidden. */
const DEFAULT_VISIBLE_COUNT = 3;

type TrendViewProps = {
  period: FilteredPeriod;
  /** The series that the user has switched on or off. */
  visibilityOverrides: ReadonlyMap<SeriesId, boolean>;
  onVisibilityChange: (id: SeriesId, isVisible: boolean) => void;
};

export function TrendView({ period, visibilityOverrides, onVisibilityChange }: TrendViewProps): ReactElement {
  const { range, dailyTotals, dates, totals } = period;
  const unrecordedLineColor = useTheme().colors.textSecondary;
  const categories = useCategories();
  const getSeries = useSeriesLookup();
  const grouping = chooseGrouping(range);
  const points = useMemo(() => listTrendPoints(dailyTotals, dates, grouping), [dailyTotals, dates, grouping]);

  const allSeries = useMemo(
    () => [
      ...categories.filter(({ id }) => totals.minutesByCategory.has(id)).map(({ id }) => getSeries(id)),
      { ...getSeries(null), color: unrecordedLineColor },
    ],
    [categories, totals, getSeries, unrecordedLineColor],
  );
  const visibleSeries = useMemo(
    () =>
      allSeries.filter(
        ({ id }, index) => visibilityOverrides.get(id) ?? (id !== null && index < DEFAULT_VISIBLE_COUNT),
      ),
    [allSeries, visibilityOverrides],
  );

  return (
    <View>
      <TrendChart points={points} grouping={grouping} seriesList={visibleSeries} />
      {allSeries.map((series) => (
        <TrendRow
          key={series.id}
          series={series}
          totals={totals}
          isVisible={visibleSeries.includes(series)}
          onVisibilityChange={(isVisible) => onVisibilityChange(series.id, isVisible)}
        />
      ))}
    </View>
  );
}
