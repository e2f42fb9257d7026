import {
  getEarliestCustomStart,
  getPeriodRange,
  getPreviousRange,
  isFreePeriod,
  splitRange,
  stepPeriod,
  type AnalyticsPeriod,
} from '@/domain/analytics-period';
import { describeInTimeZones } from '../support/time-zones';

const TODAY = '2027-01-13';

function createCustomPeriod(from: string, to: string): AnalyticsPeriod {
  return { kind: 'custom', range: { from, to } };
}

describeInTimeZones('ranges', () => {
  test.each([
    ['week', 0, '2027-01-07', '2027-01-13'],
    ['week', 1, '2026-12-31', '2027-01-06'],
    ['month', 0, '2026-12-15', '2027-01-13'],
    ['month', 2, '2026-10-16', '2026-11-14'],
    ['year', 0, '2026-01-14', '2027-01-13'],
  ] as const)('a %s at offset %i runs from %s to %s', (kind, offset, from, to) => {
    expect(getPeriodRange({ kind, offset }, TODAY)).toEqual({ from, to });
  });

  test('the previous range is equally long across a daylight-saving change', () => {
    expect(getPreviousRange({ from: '2026-10-24', to: '2026-11-02' })).toEqual({
      from: '2026-10-14',
      to: '2026-10-23',
    });
  });
});

test.each<[AnalyticsPeriod, boolean]>([
  [{ kind: 'week', offset: 0 }, true],
  [{ kind: 'week', offset: 1 }, false],
  [{ kind: 'month', offset: 0 }, false],
  [createCustomPeriod('2027-01-07', TODAY), false],
])('isFreePeriod(%j) is %s', (period, expected) => {
  expect(isFreePeriod(period)).toBe(expected);
});

describe('stepPeriod', () => {
  test('does not move a rolling period past today', () => {
    expect(stepPeriod({ kind: 'week', offset: 0 }, 1, TODAY)).toEqual({ kind: 'week', offset: 0 });
  });

  test('moves a custom range by its own length', () => {
    const period = stepPeriod(createCustomPeriod('2027-01-01', '2027-01-10'), -1, TODAY);
    expect(period).toEqual(createCustomPeriod('2026-12-22', '2026-12-31'));
  });

  test('stops a custom range at today and keeps its length', () => {
    const period = stepPeriod(createCustomPeriod('2027-01-01', '2027-01-10'), 1, TODAY);
    expect(period).toEqual(createCustomPeriod('2027-01-04', TODAY));
  });

  test('stops a custom range at 1970', () => {
    const period = stepPeriod(createCustomPeriod('1970-01-03', '1970-01-12'), -1, TODAY);
    expect(period).toEqual(createCustomPeriod('1970-01-01', '1970-01-10'));
  });
});

test('the longest custom range is ten calendar years', () => {
  expect(getEarliestCustomStart(TODAY)).toBe('2017-01-14');
});

test('splitRange covers each date once', () => {
  expect(splitRange({ from: '2027-01-01', to: '2027-01-07' }, 3)).toEqual([
    { from: '2027-01-01', to: '2027-01-03' },
    { from: '2027-01-04', to: '2027-01-06' },
    { from: '2027-01-07', to: '2027-01-07' },
  ]);
});
