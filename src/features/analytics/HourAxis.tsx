import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_HOUR } from '@/domain/logical-day';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Text } from '@/shared/ui/Text';
import { DATE_COLUMN_WIDTH } from './heatmap-layout';

const LABELED_HOUR_INDEXES = [0, 6, 12, 18];
const LABEL_WIDTH = 52;

/** Each label is centered on the boundary where its hour begins. */
export function HourAxis({ columnWidth }: { columnWidth: number }): ReactElement {
  const { formatHour } = useFormatters();
  return (
    <View aria-hidden style={styles.axis}>
      {LABELED_HOUR_INDEXES.map((hourIndex) => (
        <Text
          key={hourIndex}
          variant="microRegular"
          color="textSecondary"
          align="center"
          isCompact
          style={[styles.label, { left: DATE_COLUMN_WIDTH + hourIndex * columnWidth - LABEL_WIDTH / 2 }]}
        >
          {formatHour(hourIndex * MINUTES_PER_HOUR)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 20, justifyContent: 'center' },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
