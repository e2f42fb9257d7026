import { getBlockContent, groupBlocksByDate } from '@/domain/block';
import { getBlockParts, isOvernightPair, joinParts, splitAtDayEnd } from '@/domain/overnight';
import { createBlock } from '../support/block-factory';

const first = createBlock('22:00-24:00', { notifyOffset: 10 });
const second = createBlock('00:00-07:00', { date: '2027-01-14' });

test.each([
  ['starts after the boundary', { startMin: 5 }],
  ['has another category', { categoryId: 'sleep' }],
  ['has another title', { title: 'Night shift' }],
  ['has a notification', { notifyOffset: 0 as const }],
])('a block that %s is not a second part', (_name, changes) => {
  expect(isOvernightPair(first, { ...second, ...changes })).toBe(false);
});

test.each([first, second])('the part $id leads to the whole pair', (block) => {
  expect(getBlockParts(block, groupBlocksByDate([first, second]))).toEqual([first, second]);
});

test('splitting a joined pair gives its parts back', () => {
  expect(splitAtDayEnd(joinParts([first, second]))).toEqual([first, second].map(getBlockContent));
});

test('a block that ends at the end of the day is not split', () => {
  expect(splitAtDayEnd(first)).toEqual([first]);
});
