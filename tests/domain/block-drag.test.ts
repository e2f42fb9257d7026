import { groupBlocksByDate } from '@/domain/block';
import { getDraggedRange, getDragMode, getMinuteOffset, listDragTargets } from '@/domain/block-drag';
import { createBlock, toMinutes, toRange } from '../support/block-factory';

const blocks = ['06:00-08:00', '09:00-12:00', '13:00-13:30', '22:00-24:00'].map((range) => createBlock(range));
const continuation = createBlock('00:00-06:00', { date: '2027-01-14' });
const [first, middle, short, overnight] = listDragTargets(blocks, groupBlocksByDate([...blocks, continuation]));

test.each([
  ['move', 12, '09:10-12:10'],
  ['move', 500, '10:00-13:00'],
  ['move', -500, '08:00-11:00'],
  ['start', -500, '08:00-12:00'],
  ['start', 500, '11:55-12:00'],
  ['end', 500, '09:00-13:00'],
  ['end', -500, '09:00-09:05'],
] as const)('dragging 09:00-12:00 in mode %s by %i minutes gives %s', (mode, offset, expected) => {
  expect(getDraggedRange(middle, mode, offset)).toEqual(toRange(expected));
});

test('a drag stops at the start of the day', () => {
  expect(getDraggedRange(first, 'move', -1000)).toEqual(toRange('00:00-02:00'));
});

test.each([
  ['09:10', 'start'],
  ['10:30', 'move'],
  ['11:50', 'end'],
])('a long press on 09:00-12:00 at %s has mode %s', (time, expected) => {
  expect(getDragMode(middle, toMinutes(time))).toBe(expected);
});

test('a long press anywhere on a short block moves it', () => {
  expect(getDragMode(short, toMinutes('13:01'))).toBe('move');
});

test('only the free end of an overnight part can be dragged', () => {
  expect(getDragMode(overnight, toMinutes('23:55'))).toBe('start');
});

test.each([
  [1430, 10, 20],
  [10, 1430, -20],
])('the offset from minute %i to %i crosses the top of the ring as %i', (from, to, expected) => {
  expect(getMinuteOffset(from, to)).toBe(expected);
});
