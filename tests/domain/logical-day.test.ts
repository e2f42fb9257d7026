import { getInstant, getLogicalTime, toClockMinute, toLogicalMinute } from '@/domain/logical-day';
import { describeInTimeZones, setTimeZone } from '../support/time-zones';

describeInTimeZones('the logical day', () => {
  test.each([
    ['2026-03-11T02:59', { date: '2026-03-10', minute: 1439 }],
    ['2026-03-11T03:00', { date: '2026-03-11', minute: 0 }],
  ])('with a 03:00 day start, %s is %j', (now, expected) => {
    expect(getLogicalTime(new Date(now), 3)).toEqual(expected);
  });

  test('a minute past midnight falls on the next calendar date', () => {
    expect(getInstant({ date: '2026-03-10', minute: 1260 }, 5)).toEqual(new Date('2026-03-11T02:00'));
  });
});

test('with a 03:00 day start, 01:00 is minute 1320', () => {
  expect(toLogicalMinute(60, 3)).toBe(1320);
});

test('with a 03:00 day start, minute 1380 is 02:00', () => {
  expect(toClockMinute(1380, 3)).toBe(120);
});

describe('on a daylight-saving day in Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  test('23:20 is minute 1400', () => {
    expect(getLogicalTime(new Date('2026-10-25T22:20Z'), 0)).toEqual({ date: '2026-10-25', minute: 1400 });
  });

  test('a skipped time resolves forward by the length of the gap', () => {
    expect(getInstant({ date: '2026-03-29', minute: 150 }, 0)).toEqual(new Date('2026-03-29T03:30+02:00'));
  });

  test('a repeated time resolves to its first occurrence', () => {
    expect(getInstant({ date: '2026-10-25', minute: 150 }, 0)).toEqual(new Date('2026-10-25T02:30+02:00'));
  });
});
