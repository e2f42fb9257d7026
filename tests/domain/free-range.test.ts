import fc from 'fast-check';
import { findNearestFreeRange, getHourInGap, suggestRange } from '@/domain/free-range';
import { findEarliestOverlap, isValidDayRange } from '@/domain/minute-range';
import { toMinutes, toRange } from '../support/block-factory';

test.each([
  ['00:00-24:00', '09:40', '09:00-10:00'],
  ['09:20-12:00', '09:40', '09:20-10:00'],
  ['09:20-09:45', '09:40', '09:20-09:45'],
])('a tap in the gap %s at %s prefills %s', (gap, time, expected) => {
  expect(getHourInGap(toRange(gap), toMinutes(time))).toEqual(toRange(expected));
});

test.each([
  ['the current hour when it is free', [], '14:00-15:00'],
  ['the start of the next gap', ['13:00-17:30'], '17:30-18:30'],
  ['an earlier gap when the rest of the day is full', ['00:00-06:00', '06:30-24:00'], '06:00-06:30'],
  ['the current hour on a full day', ['00:00-24:00'], '14:00-15:00'],
])('at 14:20, suggestRange picks %s', (_name, occupied, expected) => {
  expect(suggestRange(occupied.map(toRange), toMinutes('14:20'))).toEqual(toRange(expected));
});

describe('findNearestFreeRange', () => {
  test.each([
    ['moves the range past the block', '11:00-13:00', ['09:00-12:00'], '12:00-14:00'],
    ['shortens the range to its gap', '16:30-18:00', ['12:00-17:00', '18:00-22:00'], '17:00-18:00'],
    ['stays within the day', '22:30-23:30', ['22:00-23:30'], '21:00-22:00'],
    ['keeps an overnight range overnight', '23:00-31:00', ['30:00-32:00'], '22:00-30:00'],
  ])('%s', (_name, range, occupied, expected) => {
    expect(findNearestFreeRange(toRange(range), occupied.map(toRange))).toEqual(toRange(expected));
  });

  test('finds nothing on a full day', () => {
    expect(findNearestFreeRange(toRange('09:00-10:00'), [toRange('00:00-24:00')])).toBeUndefined();
  });

  test('always suggests a range that can be saved', () => {
    const range = fc
      .tuple(fc.nat(250), fc.integer({ min: 1, max: 36 }))
      .map(([start, length]) => ({ startMin: start * 5, endMin: (start + length) * 5 }));
    fc.assert(
      fc.property(range, fc.array(range), (candidate, occupied) => {
        const suggestion = findNearestFreeRange(candidate, occupied)!;
        expect(isValidDayRange(suggestion) && !findEarliestOverlap(suggestion, occupied)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
