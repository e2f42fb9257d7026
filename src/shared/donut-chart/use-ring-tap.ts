import { useTapGesture, type TapGesture } from 'react-native-gesture-handler';
import { getMinuteAtPoint, isPointOnRing } from '@/domain/donut-geometry';
import { getRing, type DonutDimensions } from './DonutChart';

const MAX_TAP_DISTANCE = 12;

/** `onTap` receives the tapped minute, or null off the ring. The hour marks around the ring count as part of it. */
export function useRingTap(dimensions: DonutDimensions, onTap: (minute: number | null) => void): TapGesture {
  const radius = dimensions.size / 2;
  const ring = { ...getRing(dimensions), outerRadius: radius };

  return useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const point = { x: x - radius, y: y - radius };
      onTap(isPointOnRing(point, ring) ? getMinuteAtPoint(point) : null);
    },
  });
}
