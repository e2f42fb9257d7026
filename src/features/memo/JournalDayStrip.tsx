import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listBlocksOnDates } from '@/database/blocks';
import { listMoods } from '@/database/moods';
import { NO_BLOCKS } from '@/domain/block';
import { sumDurations } from '@/domain/minute-range';
import { MiniDonut } from '@/shared/donut-chart/MiniDonut';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MoodPicker } from '@/shared/mood/MoodPicker';
import { useOpenDay } from '@/shared/navigation/use-open-day';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useDatabaseQuery } from '@/stores/use-database-query';

/** The day that an entry is about: its donut, which opens it, and its mood. */
export function JournalDayStrip({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const openDay = useOpenDay();
  const { data } = useDatabaseQuery({
    key: ['journalDay', date],
    tables: ['blocks', 'moods'],
    read: (database) =>
      Promise.all([listBlocksOnDates(database, [date]), listMoods(database, { from: date, to: date })]),
    enabled: useIsFocused(),
  });
  const [blocks, moods] = data ?? [NO_BLOCKS, []];
  const recordedMinutes = sumDurations(blocks);
  const summary =
    recordedMinutes > 0
      ? t('memo.editor.recorded', { duration: formatDuration(recordedMinutes) })
      : t('memo.editor.noBlocks');

  return (
    <View>
      <View style={styles.strip}>
        <Touchable aria-label={summary} onPress={() => openDay(date)} style={styles.day}>
          <MiniDonut blocks={blocks} size={32} holeRatio={0.55} />
          <Text variant="caption" color="textSecondary" isCompact style={styles.summary}>
            {data && summary}
          </Text>
        </Touchable>
        <MoodPicker date={date} level={moods[0]?.level ?? null} />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.sm, paddingBottom: SPACING.xs },
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flexShrink: 1 },
});
