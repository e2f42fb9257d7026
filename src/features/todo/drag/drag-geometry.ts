import { clamp } from '@/domain/math';

/** The distance from the list's edge at which it starts to scroll. */
const AUTO_SCROLL_MARGIN = 64;
const MAX_AUTO_SCROLL_STEP = 14;

/** The index at which row `fromIndex` lands once it is `distance` points away. It passes a row at that row's middle. */
export function findDropIndex(rowHeights: readonly number[], fromIndex: number, distance: number): number {
  const direction = distance < 0 ? -1 : 1;
  let remainingDistance = Math.abs(distance);
  let index = fromIndex;
  for (;;) {
    const height = rowHeights[index + direction];
    if (height === undefined || remainingDistance < height / 2) return index;
    remainingDistance -= height;
    index += direction;
  }
}

/** The points to scroll in one frame, for a pointer `pointerY` points below the top of the viewport. */
export function getAutoScrollStep(pointerY: number, viewportHeight: number): number {
  const topDepth = clamp(1 - pointerY / AUTO_SCROLL_MARGIN, 0, 1);
  const bottomDepth = clamp(1 - (viewportHeight - pointerY) / AUTO_SCROLL_MARGIN, 0, 1);
  return (bottomDepth - topDepth) * MAX_AUTO_SCROLL_STEP;
}
