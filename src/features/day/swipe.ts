const MIN_SWIPE_DISTANCE = 60;
/** A quick flick counts as the distance that it would cover in this many more seconds. */
const VELOCITY_PROJECTION_SECONDS = 0.12;

/** A touch that leaves this range sideways first is a swipe; one that leaves it vertically first is a scroll. */
export const SWIPE_SLOP: [number, number] = [-14, 14];

type SwipeEnd = { translationX: number; velocityX: number; canceled: boolean };

/** 1 for a swipe to the left, which moves forward in time; -1 to the right; 0 when it fell short. */
export function getSwipeDirection({ translationX, velocityX, canceled }: SwipeEnd): number {
  'worklet';
  const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
  const isSwipe = !canceled && Math.abs(distance) >= MIN_SWIPE_DISTANCE && distance * translationX > 0;
  return isSwipe ? -Math.sign(distance) : 0;
}
