import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLabelColor } from '@/domain/color';
import type { PeriodTotals } from '@/domain/time-totals';
import { getDailyAverage, getSeriesMinutes, type SeriesId } from '@/domain/trend';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { RADIUS } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { SeriesRow } from './SeriesRow';
import type { Series } from './use-series-lookup';

type TrendRowProps = {
  series: Series;
  totals: PeriodTotals;
  isVisible: boolean;
  onVisibilityChange: (id: SeriesId, isVisible: boolean) => void;
};

export const TrendRow = memo(function TrendRow({ series, totals, isVisible, onVisibilityChange }: TrendRowProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { id, name, color, isArchived } = series;
  const total = formatDuration(getSeriesMinutes(totals, id));
  const average = formatDuration(getDailyAverage(totals, id));

  return (
    <Touchable
      role="checkbox"
      aria-checked={isVisible}
      aria-label={t('analytics.trend.rowDescription', { name, total, average })}
      onPress={() => onVisibilityChange(id, !isVisible)}
    >
      <SeriesRow
        name={name}
        isArchived={isArchived}
        marker={
          <View style={[styles.checkbox, { borderColor: color }, isVisible && { backgroundColor: color }]}>
            {isVisible && <Icon source={CheckIcon} size={16} fill={getLabelColor(color)} />}
          </View>
        }
      >
        <View>
          <Text variant="bodyStrong" align="right" isTabular>
            {total}
          </Text>
          <Text variant="caption" color="textSecondary" align="right" isTabular>
            {t('analytics.trend.perDay', { duration: average })}
          </Text>
        </View>
      </SeriesRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
