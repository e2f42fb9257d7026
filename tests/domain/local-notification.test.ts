import { findObsoleteIds } from '@/domain/local-notification';

test.each([
  { time: '12:01', expected: ['a'] },
  { time: '12:00', expected: [] },
  { time: '11:00', expected: [] },
  { time: '10:59', expected: ['a'] },
])('at 12:00, an undesired notification for $time gives the obsolete ids $expected', ({ time, expected }) => {
  const pending = [{ id: 'a', at: new Date(`2026-03-10T${time}`), title: '', body: '' }];
  expect(findObsoleteIds(pending, [], new Date('2026-03-10T12:00'))).toEqual(expected);
});
