import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_INDEXES } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from './Chip';

/** Monday is 0. */
type WeekdayChipsProps = { value: readonly number[]; onChange: (weekdayIndexes: readonly number[]) => void };

/** One row of seven checkboxes. The caller labels the group. */
export function WeekdayChips({ value, onChange }: WeekdayChipsProps): ReactElement {
  const { formatWeekday } = useFormatters();

  return (
    <View style={styles.row}>
      {WEEKDAY_INDEXES.map((index) => (
        <Chip
          key={index}
          role="checkbox"
          label={formatWeekday(index, 'short')}
          accessibilityLabel={formatWeekday(index, 'long')}
          isSelected={value.includes(index)}
          isStretched
          onPress={() => onChange(value.includes(index) ? value.filter((other) => other !== index) : [...value, index])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
});
