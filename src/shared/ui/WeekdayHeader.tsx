import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_INDEXES } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Text } from './Text';

/** Monday to Sunday in seven equal columns. Hidden from screen readers, as each date names its own weekday. */
export function WeekdayHeader(): ReactElement {
  const { formatWeekday } = useFormatters();
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_INDEXES.map((index) => (
        <Text key={index} variant="micro" color="textSecondary" align="center" isCompact style={styles.weekday}>
          {formatWeekday(index, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1 },
});
