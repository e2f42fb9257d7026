import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rankCategoryIds } from '@/domain/allocation';
import { getSeriesMinutes } from '@/domain/trend';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { AllocationDonut } from './AllocationDonut';
import { AllocationRow } from './AllocationRow';
import type { Comparison } from './use-analytics';
import { useContentWidth } from './use-content-width';
import { useSeriesLookup } from './use-series-lookup';

const MAX_CURRENT_DONUT_SIZE = 190;
const CURRENT_WIDTH_RATIO = 0.52;
const PREVIOUS_SIZE_RATIO = 0.76;

export const AllocationView = memo(function AllocationView({
  comparison: { current, previous },
}: {
  comparison: Comparison;
}) {
  const { t } = useTranslation();
  const getSeries = useSeriesLookup();
  const size = Math.min(MAX_CURRENT_DONUT_SIZE, Math.round(useContentWidth() * CURRENT_WIDTH_RATIO));
  const seriesList = [...rankCategoryIds(current.totals, previous.totals), null].map(getSeries);
  // A weekday filter can leave the two periods with different numbers of days, which explains part of each change.
  const showsDayCount = current.dates.length !== previous.dates.length;
  const hasBaseline = previous.totals.recordedMinutes > 0;
  const donutProps = { seriesList, showsDayCount, frameHeight: size };

  return (
    <View>
      <View style={styles.donuts}>
        <AllocationDonut period={current} size={size} isPrimary {...donutProps} />
        <AllocationDonut period={previous} size={Math.round(size * PREVIOUS_SIZE_RATIO)} {...donutProps} />
      </View>
      <Text variant="microRegular" color="textSecondary" align="right" style={styles.caption}>
        {t(hasBaseline ? 'analytics.allocation.changeCaption' : 'analytics.allocation.noBaseline')}
      </Text>
      {seriesList.map(({ id, ...series }) => (
        <AllocationRow
          key={id}
          {...series}
          totals={current.totals}
          minutes={getSeriesMinutes(current.totals, id)}
          previousMinutes={hasBaseline ? getSeriesMinutes(previous.totals, id) : null}
        />
      ))}
      <AllocationRow
        name={t('analytics.allocation.recordedTotal')}
        totals={current.totals}
        minutes={current.totals.recordedMinutes}
        previousMinutes={hasBaseline ? previous.totals.recordedMinutes : null}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  donuts: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  caption: { paddingHorizontal: SCREEN_MARGIN },
});
