import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { NO_BLOCKS } from '@/domain/block';
import { DAYS_PER_WEEK, getWeekRange, listDates } from '@/domain/calendar-date';
import { DonutDateCell } from '@/shared/donut-chart/DonutDateCell';
import { SPACING } from '@/shared/theme/tokens';
import { WeekdayHeader } from '@/shared/ui/WeekdayHeader';
import { useStores } from '@/stores/stores-context';
import { getSwipeDirection, SWIPE_SLOP } from './swipe';
import { useSelectDate } from './use-select-date';

/** Swiping the strip moves by a week. */
export function WeekStrip({ date: selectedDate }: { date: string }): ReactElement {
  const blocksByDate = useStore(useStores().dayStore, (state) => state.blocksByDate);
  const { selectDate, stepDate } = useSelectDate();
  const gesture = usePanGesture({
    activeOffsetX: SWIPE_SLOP,
    failOffsetY: SWIPE_SLOP,
    onDeactivate: (event) => scheduleOnRN(stepDate, getSwipeDirection(event) * DAYS_PER_WEEK),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.strip}>
        <WeekdayHeader />
        <View role="radiogroup" style={styles.dates}>
          {listDates(getWeekRange(selectedDate)).map((date, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.cell}>
              <DonutDateCell
                date={date}
                blocks={blocksByDate[date] ?? NO_BLOCKS}
                isSelected={date === selectedDate}
                onPress={selectDate}
              />
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.sm },
  dates: { flexDirection: 'row' },
  cell: { flex: 1 },
});
