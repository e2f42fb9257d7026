import { isValidDayRange, listGaps } from '@/domain/minute-range';
import { toRange } from '../support/block-factory';

test.each([
  [[], ['00:00-24:00']],
  [['00:00-24:00'], []],
  [
    ['13:00-14:00', '09:00-12:00'],
    ['00:00-09:00', '12:00-13:00', '14:00-24:00'],
  ],
  [['00:00-09:00', '09:00-23:55'], ['23:55-24:00']],
])('the gaps around %j are %j', (ranges, expected) => {
  expect(listGaps(ranges.map(toRange))).toEqual(expected.map(toRange));
});

test.each([
  ['00:00-24:00', true],
  ['09:00-09:05', true],
  ['09:00-09:00', false],
  ['09:00-09:04', false],
  ['10:00-09:00', false],
  ['23:00-24:05', false],
])('isValidDayRange(%s) is %s', (range, expected) => {
  expect(isValidDayRange(toRange(range))).toBe(expected);
});
