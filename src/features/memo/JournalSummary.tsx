import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemoListItem } from '@/database/memos';
import { getWeekdayIndex } from '@/domain/calendar-date';
import { toPreviewLine } from '@/domain/memo';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Badge } from '@/shared/ui/Badge';
import { MoodIcon } from '@/shared/ui/MoodIcon';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';

/** The day of the month, the beginning of the entry and that day's mood, as the columns of a `MemoRow`. */
export function JournalSummary({ entry, date }: { entry: MemoListItem; date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatFullDate } = useFormatters();
  const isToday = useToday() === date;

  return (
    <>
      <View role="img" aria-label={formatFullDate(date)} style={styles.date}>
        <Text variant="micro" color={isToday ? 'accent' : 'textSecondary'} isCompact>
          {formatWeekday(getWeekdayIndex(date), 'short')}
        </Text>
        <Text variant="title" color={isToday ? 'accent' : 'text'} isTabular isCompact>
          {Number(date.slice(8))}
        </Text>
      </View>
      <Text numberOfLines={2} style={styles.preview}>
        {toPreviewLine(entry.body)}
      </Text>
      {entry.isDraft && <Badge label={t('memo.draft')} />}
      {entry.mood !== null && (
        <View role="img" aria-label={`${t('common.mood.title')}: ${t(`common.mood.level${entry.mood}`)}`}>
          <MoodIcon level={entry.mood} size={22} color="textSecondary" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 38, alignItems: 'center' },
  preview: { flex: 1 },
});
