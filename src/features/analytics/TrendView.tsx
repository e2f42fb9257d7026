import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { rankCategoryIds } from '@/domain/allocation';
import { chooseGrouping, listTrendPoints, type SeriesId } from '@/domain/trend';
import { useTheme } from '@/shared/theme/use-theme';
import { TrendChart } from './TrendChart';
import { TrendRow } from './TrendRow';
import type { FilteredPeriod } from './use-analytics';
import { useSeriesLookup } from './use-series-lookup';

/** More lines than this are hard to tell apart, so the categories with less time start hidden. */
const DEFAULT_VISIBLE_COUNT = 4;

type TrendViewProps = {
  period: FilteredPeriod;
  /** The series that the user has switched on or off. */
  visibilityOverrides: ReadonlyMap<SeriesId, boolean>;
  onVisibilityChange: (id: SeriesId, isVisible: boolean) => void;
};

export const TrendView = memo(function TrendView({ period, visibilityOverrides, onVisibilityChange }: TrendViewProps) {
  const { range, dailyTotals, dates, totals } = period;
  const unrecordedLineColor = useTheme().colors.textSecondary;
  const getSeries = useSeriesLookup();
  const grouping = chooseGrouping(range);
  const points = useMemo(() => listTrendPoints(dailyTotals, dates, grouping), [dailyTotals, dates, grouping]);

  const allSeries = useMemo(
    () => [...rankCategoryIds(totals).map(getSeries), { ...getSeries(null), color: unrecordedLineColor }],
    [totals, getSeries, unrecordedLineColor],
  );
  const visibleSeries = useMemo(
    () =>
      allSeries.filter(
        ({ id }, index) => visibilityOverrides.get(id) ?? (id !== null && index < DEFAULT_VISIBLE_COUNT),
      ),
    [allSeries, visibilityOverrides],
  );
  const plottedSeries = useDeferredValue(visibleSeries);

  return (
    <View>
      <TrendChart points={points} grouping={grouping} seriesList={plottedSeries} />
      {allSeries.map((series) => (
        <TrendRow
          key={series.id}
          series={series}
          totals={totals}
          isVisible={visibleSeries.includes(series)}
          onVisibilityChange={onVisibilityChange}
        />
      ))}
    </View>
  );
});
