import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReportPeriod } from '@/domain/report-period';
import { MiniDonut } from '@/shared/donut-chart/MiniDonut';
import { SPACING, TYPOGRAPHY } from '@/shared/theme/tokens';
import { DATE_RING_SIZE, DateCell } from '@/shared/ui/DateCell';
import { MonthCalendar } from '@/shared/ui/MonthCalendar';
import { Text } from '@/shared/ui/Text';
import { TitledCard } from '@/shared/ui/TitledCard';
import { useToday } from '@/stores/hooks';

/** Below this window width, the card's columns leave no gap between rings of the full size. */
const MIN_WIDTH_FOR_FULL_RINGS = 360;
const NARROW_RING_INSET = 2;

type ScoreCalendarProps = { period: ReportPeriod; onPress: (date: string) => void };

/** A month of small donuts, each above its score. */
export function ScoreCalendar({ period, onPress }: ScoreCalendarProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const ringInset = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_RINGS ? NARROW_RING_INSET : 0;

  function renderDate(date: string): ReactNode {
    const day = period.days.find((other) => other.date === date && other.recordedMinutes > 0);
    return (
      <View style={styles.cell}>
        <DateCell
          date={date}
          role="button"
          ring={
            day && (
              <View style={{ padding: ringInset }}>
                <MiniDonut blocks={day.blocks} size={DATE_RING_SIZE - 2 * ringInset} />
              </View>
            )
          }
          description={day ? t('reports.chart.score', { score: day.score }) : t('reports.chart.noScore')}
          isDisabled={date > today}
          onPress={onPress}
        />
        <Text aria-hidden variant="microRegular" color="textSecondary" align="center" isTabular style={styles.score}>
          {day?.score}
        </Text>
      </View>
    );
  }

  return (
    <TitledCard title={t('reports.chart.calendar')}>
      <View style={styles.calendar}>
        <MonthCalendar month={period.range.from} renderDate={renderDate} />
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  calendar: { marginBottom: -SPACING.sm },
  cell: { alignSelf: 'stretch', paddingBottom: SPACING.xs },
  score: { minHeight: TYPOGRAPHY.microRegular.lineHeight, marginTop: -2 },
});
