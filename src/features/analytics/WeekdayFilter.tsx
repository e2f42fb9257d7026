import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_INDEXES } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';

type WeekdayFilterProps = { value: readonly number[]; onChange: (weekdayIndexes: readonly number[]) => void };

export function WeekdayFilter({ value, onChange }: WeekdayFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();

  return (
    <View role="group" aria-label={t('analytics.weekdays')} style={styles.row}>
      {WEEKDAY_INDEXES.map((weekdayIndex) => {
        const isSelected = value.includes(weekdayIndex);
        return (
          <Chip
            key={weekdayIndex}
            role="checkbox"
            label={formatWeekday(weekdayIndex, 'short')}
            accessibilityLabel={formatWeekday(weekdayIndex, 'long')}
            isSelected={isSelected}
            isStretched
            onPress={() =>
              onChange(isSelected ? value.filter((index) => index !== weekdayIndex) : [...value, weekdayIndex])
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, marginHorizontal: SCREEN_MARGIN },
});
