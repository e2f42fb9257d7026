import { findDropIndex, getAutoScrollStep } from '@/features/todo/drag/drag-geometry';

test.each([
  [49, 1],
  [50, 2],
  [120, 3],
  [5000, 3],
  [-29, 1],
  [-30, 0],
])('a drag of %i points from row 1 lands at row %i', (distance, expected) => {
  expect(findDropIndex([60, 48, 100, 40], 1, distance)).toBe(expected);
});

test.each([
  [-20, -14],
  [32, -7],
  [300, 0],
  [600, 14],
])('a pointer at %i of 600 points scrolls by %i', (pointerY, expected) => {
  expect(getAutoScrollStep(pointerY, 600)).toBe(expected);
});
