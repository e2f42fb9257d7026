import { groupBlocksByDate } from '@/domain/block';
import { getCurrentActivity } from '@/domain/current-activity';
import { createBlock, toMinutes } from '../support/block-factory';

const block = createBlock('13:00-17:00');

function getActivityAt(time: string, blocks = [block]) {
  return getCurrentActivity({ date: '2027-01-13', minute: toMinutes(time) }, groupBlocksByDate(blocks));
}

test.each([
  ['12:59', { kind: 'upcoming', block }],
  ['13:00', { kind: 'current', block, remainingMinutes: 240 }],
  ['16:59', { kind: 'current', block, remainingMinutes: 1 }],
  ['17:00', { kind: 'finished' }],
])('the activity at %s around 13:00-17:00', (time, expected) => {
  expect(getActivityAt(time)).toEqual(expected);
});

test('a day without blocks is empty', () => {
  expect(getActivityAt('12:00', [])).toEqual({ kind: 'empty' });
});

test('the remaining time of an overnight pair includes the next day', () => {
  const pair = [createBlock('23:00-24:00'), createBlock('00:00-07:00', { date: '2027-01-14' })];
  expect(getActivityAt('23:30', pair)).toMatchObject({ remainingMinutes: 450 });
});
