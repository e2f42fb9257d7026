import { useDeferredValue, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { addDays } from '@/domain/calendar-date';
import { clamp } from '@/domain/math';
import { getHourMarkSideMargin, HOUR_MARK_MARGIN } from '@/shared/donut-chart/HourMarkLayer';
import { SPACING } from '@/shared/theme/tokens';
import { useSetting } from '@/stores/hooks';
import { DayDonut } from './DayDonut';
import type { DatePages } from './use-date-swipe';

const PAGE_OFFSETS = [-1, 0, 1];
const MIN_RING_DIAMETER = 218;
const RING_SHARE_OF_SCREEN_HEIGHT = 0.36;

/** The selected date's donut, with its two neighbours off screen. */
export function DonutPager({ date, pageIndex, position }: DatePages & { date: string }): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const margin = getHourMarkSideMargin(useSetting('use12h'));
  const ringDiameter = Math.round(
    clamp(height * RING_SHARE_OF_SCREEN_HEIGHT, MIN_RING_DIAMETER, width - 2 * (margin + SPACING.xs)),
  );
  const dimensions = useMemo(() => ({ size: ringDiameter + 2 * margin, margin }), [ringDiameter, margin]);

  // The neighbours are out of view, so they follow the selected date in a later render.
  const deferredDate = useDeferredValue(date);
  const deferredPageIndex = useDeferredValue(pageIndex);
  const dateByPageIndex = new Map(
    PAGE_OFFSETS.map((offset) => [deferredPageIndex + offset, addDays(deferredDate, offset)]),
  ).set(pageIndex, date);

  return (
    <View style={[styles.pager, { height: ringDiameter + 2 * HOUR_MARK_MARGIN }]}>
      {[...dateByPageIndex].map(([index, pageDate]) => (
        <Page key={index} pageIndex={index} position={position} isSelected={index === pageIndex}>
          <DayDonut date={pageDate} dimensions={dimensions} isSelected={index === pageIndex} />
        </Page>
      ))}
    </View>
  );
}

function Page({
  pageIndex,
  position,
  isSelected,
  children,
}: PropsWithChildren<DatePages & { isSelected: boolean }>): ReactElement {
  const { width } = useSafeAreaFrame();
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (pageIndex - position.get()) * width }] }));
  return (
    <Animated.View aria-hidden={!isSelected} style={[styles.page, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { marginTop: 2, overflow: 'hidden' },
  page: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
