import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { FREE_PERIOD, getPeriodRange, isFreePeriod } from '@/domain/analytics-period';
import { WEEKDAY_INDEXES } from '@/domain/calendar-date';
import type { SeriesId } from '@/domain/trend';
import { AdBanner } from '@/shared/premium/AdBanner';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useIsShortScreen } from '@/shared/theme/use-is-short-screen';
import { useTheme } from '@/shared/theme/use-theme';
import { AppBar } from '@/shared/ui/AppBar';
import { Banner } from '@/shared/ui/Banner';
import { QueryView } from '@/shared/ui/QueryView';
import { Screen } from '@/shared/ui/Screen';
import { StaleView } from '@/shared/ui/StaleView';
import { useToday } from '@/stores/hooks';
import { AllocationView } from './AllocationView';
import { ChartTabs, type ChartKind } from './ChartTabs';
import { EmptyPeriod } from './EmptyPeriod';
import { HeatmapFooter } from './HeatmapFooter';
import { HeatmapHeader } from './HeatmapHeader';
import { HeatmapSection } from './HeatmapSection';
import { PeriodControls } from './PeriodControls';
import { TrendView } from './TrendView';
import { useAnalytics, type Comparison } from './use-analytics';
import { useHeatmap } from './use-heatmap';
import { WeekdayFilter } from './WeekdayFilter';

/** Allocation also has something to show when only the previous period has time. */
function hasChartData({ current, previous }: Comparison, chartKind: ChartKind): boolean {
  if (current.totals.recordedMinutes > 0) return true;
  return chartKind === 'allocation' && current.dates.length > 0 && previous.totals.recordedMinutes > 0;
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const today = useToday();
  const { hasAccess, requireAccess } = useFeatureAccess('longRangeAnalytics');
  const [requestedPeriod, setRequestedPeriod] = useState(FREE_PERIOD);
  const [weekdayIndexes, setWeekdayIndexes] = useState(WEEKDAY_INDEXES);
  const [chartKind, setChartKind] = useState<ChartKind>('trend');
  const [visibilityOverrides, setVisibilityOverrides] = useState<ReadonlyMap<SeriesId, boolean>>(new Map());

  const hasPremiumLapsed = !hasAccess && !isFreePeriod(requestedPeriod);
  const period = hasPremiumLapsed ? FREE_PERIOD : requestedPeriod;
  const range = useMemo(() => getPeriodRange(period, today), [period, today]);

  // The charts take deferred values and are memoized, so a tap first renders only its control.
  const deferredChartKind = useDeferredValue(chartKind);
  const { query, comparison, isStale, hasNoBlocks } = useAnalytics(
    useDeferredValue(range),
    useDeferredValue(weekdayIndexes),
  );
  const chartData = comparison && hasChartData(comparison, deferredChartKind) ? comparison : undefined;
  const { heatmap, selectedCategoryId, selectedCell, selectCategory, selectCell } = useHeatmap(
    deferredChartKind === 'timeSlots' ? chartData?.current : undefined,
  );
  const isLoadingCustomRange = period.kind === 'custom' && isStale;
  const isFooterPinned = !isShortScreen || selectedCell !== null;

  const setSeriesVisibility = useCallback(
    (id: SeriesId, isVisible: boolean) => setVisibilityOverrides((overrides) => new Map(overrides).set(id, isVisible)),
    [],
  );

  function renderChart(): ReactElement {
    if (!chartData) {
      const isFiltered = Boolean(comparison?.current.blocks.length);
      return <EmptyPeriod isFiltered={isFiltered} onClearFilter={() => setWeekdayIndexes(WEEKDAY_INDEXES)} />;
    }
    if (heatmap)
      return (
        <HeatmapHeader heatmap={heatmap} selectedCategoryId={selectedCategoryId} onSelectCategory={selectCategory} />
      );
    if (deferredChartKind === 'allocation') return <AllocationView comparison={chartData} />;
    return (
      <TrendView
        period={chartData.current}
        visibilityOverrides={visibilityOverrides}
        onVisibilityChange={setSeriesVisibility}
      />
    );
  }

  const footer = heatmap && (
    <StaleView isStale={isStale}>
      <HeatmapFooter heatmap={heatmap} selectedCell={selectedCell} />
    </StaleView>
  );

  return (
    <Screen>
      <AppBar
        title={t('common.tabs.Analytics')}
        trailing={
          isLoadingCustomRange && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} style={styles.spinner} />
          )
        }
      />
      {/* The controls scroll with the chart to leave it room on small phones. The items are the heatmap's sections. */}
      <FlatList
        ListHeaderComponent={
          <>
            {hasPremiumLapsed && (
              <Banner
                message={t('analytics.lapsed.message')}
                action={{
                  label: t('analytics.lapsed.action'),
                  onPress: () => requireAccess(() => setRequestedPeriod(requestedPeriod)),
                }}
                style={styles.banner}
              />
            )}
            <PeriodControls period={period} range={range} onChange={setRequestedPeriod} />
            {!hasNoBlocks && <WeekdayFilter value={weekdayIndexes} onChange={setWeekdayIndexes} />}
            {!hasNoBlocks && <ChartTabs value={chartKind} onChange={setChartKind} />}
            <StaleView isStale={isStale} style={styles.fill}>
              <QueryView query={query}>{renderChart}</QueryView>
            </StaleView>
          </>
        }
        ListHeaderComponentStyle={!heatmap && styles.fill}
        ListFooterComponent={isFooterPinned ? null : footer}
        contentContainerStyle={styles.fill}
        data={heatmap?.sections}
        keyExtractor={(section) => section.range.from}
        renderItem={({ item }) => (
          <StaleView isStale={isStale}>
            {heatmap && (
              <HeatmapSection section={item} heatmap={heatmap} selectedCell={selectedCell} onSelectCell={selectCell} />
            )}
          </StaleView>
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={5}
      />
      {isFooterPinned && footer}
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  spinner: { marginRight: SPACING.md },
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
