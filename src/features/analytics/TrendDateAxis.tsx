import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween, DAYS_PER_WEEK, getWeekdayIndex } from '@/domain/calendar-date';
import type { DateGrouping, TrendPoint } from '@/domain/trend';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Text } from '@/shared/ui/Text';
import { DATE_AXIS_HEIGHT, getPointX, type TrendLayout } from './trend-layout';

const LABEL_WIDTH = 72;
const MIN_WEEKDAY_LABEL_SPACING = 32;
const MIN_MONTH_LABEL_SPACING = 40;
const MIN_YEAR_LABEL_SPACING = 46;
const MIN_DATE_LABEL_SPACING = 62;
const MAX_MONTH_LABEL_POINT_COUNT = 25;

type TrendDateAxisProps = { points: readonly TrendPoint[]; grouping: DateGrouping; layout: TrendLayout };

const isInJanuary = (date: string): boolean => date.slice(5, 7) === '01';

/** The chart library clips each label to the distance between two points, which is too narrow for long ranges. */
export function TrendDateAxis({ points, grouping, layout }: TrendDateAxisProps): ReactElement {
  const { formatWeekday, formatMonthDay, formatShortMonth, formatYear } = useFormatters();
  const ticks = points.map(({ range }, index) => ({ date: range.from, x: getPointX(layout, index) }));

  function chooseLabels(): { candidates: typeof ticks; format: (date: string) => string; minSpacing: number } {
    if (grouping === 'month' && ticks.length > MAX_MONTH_LABEL_POINT_COUNT) {
      const januaryTicks = ticks.filter(({ date }) => isInJanuary(date));
      return { candidates: januaryTicks, format: formatYear, minSpacing: MIN_YEAR_LABEL_SPACING };
    }
    if (grouping === 'month') {
      const format = (date: string): string => (isInJanuary(date) ? formatYear(date) : formatShortMonth(date));
      return { candidates: ticks, format, minSpacing: MIN_MONTH_LABEL_SPACING };
    }
    if (countDaysBetween(ticks[0]!.date, ticks.at(-1)!.date) < DAYS_PER_WEEK) {
      const format = (date: string): string => formatWeekday(getWeekdayIndex(date), 'short');
      return { candidates: ticks, format, minSpacing: MIN_WEEKDAY_LABEL_SPACING };
    }
    return { candidates: ticks, format: formatMonthDay, minSpacing: MIN_DATE_LABEL_SPACING };
  }

  const { candidates, format, minSpacing } = chooseLabels();
  const [first, second] = candidates;
  const interval = first && second ? Math.ceil(minSpacing / (second.x - first.x)) : 1;
  const labeledTicks = candidates.filter((_, index) => (candidates.length - 1 - index) % interval === 0);

  return (
    <View aria-hidden style={styles.axis}>
      {labeledTicks.map(({ date, x }) => (
        <Text
          key={date}
          variant="microRegular"
          color="textSecondary"
          align="center"
          isCompact
          style={[styles.label, { left: x - LABEL_WIDTH / 2 }]}
        >
          {format(date)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { position: 'absolute', left: 0, right: 0, bottom: 0, height: DATE_AXIS_HEIGHT },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
