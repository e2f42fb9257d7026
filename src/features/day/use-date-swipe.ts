import { useLayoutEffect, useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { countDaysBetween } from '@/domain/calendar-date';
import { clamp } from '@/domain/math';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { getSwipeDirection, SWIPE_SLOP } from './swipe';
import { useSelectDate } from './use-select-date';

export type DatePages = {
  /** The index of the page that shows the selected date. */
  pageIndex: number;
  /** The fractional index of the page in view. */
  position: SharedValue<number>;
};

const easing = Easing.out(Easing.cubic);

/** An adjacent date slides to its page, which is already drawn. A distant one replaces the current page's content. */
export function useDateSwipe(date: string): DatePages & { gesture: PanGesture } {
  const { width } = useSafeAreaFrame();
  const duration = useAnimationDuration();
  const { stepDate } = useSelectDate();
  const [page, setPage] = useState({ date, index: 0 });
  const position = useSharedValue(0);

  if (page.date !== date) {
    const dayCount = countDaysBetween(page.date, date);
    setPage({ date, index: Math.abs(dayCount) === 1 ? page.index + dayCount : page.index });
  }
  const pageIndex = page.index;

  useLayoutEffect(() => position.set(withTiming(pageIndex, { duration, easing })), [position, pageIndex, duration]);

  const gesture = usePanGesture({
    activeOffsetX: SWIPE_SLOP,
    failOffsetY: SWIPE_SLOP,
    onUpdate: (event) => position.set(pageIndex - clamp(event.translationX / width, -1, 1)),
    onDeactivate: (event) => {
      const direction = getSwipeDirection(event);
      position.set(withTiming(pageIndex + direction, { duration, easing }));
      if (direction !== 0) scheduleOnRN(stepDate, direction);
    },
  });

  return { gesture, pageIndex, position };
}
