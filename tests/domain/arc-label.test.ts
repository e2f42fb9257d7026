import { layoutArcLabel } from '@/domain/arc-label';
import { getMinuteAtPoint } from '@/domain/donut-geometry';
import { ellipsizeText } from '@/domain/text-width';
import { toMinutes, toRange } from '../support/block-factory';

const RING = { innerRadius: 84, outerRadius: 150 };

function layoutLabel(range: string, title = 'Work', handMinute: number | null = null) {
  return layoutArcLabel({ ...toRange(range), title, durationText: '4h' }, RING, handMinute);
}

test('a long block has a level title and duration', () => {
  expect(layoutLabel('13:00-17:00')).toMatchObject({ rotation: 0, title: 'Work', durationText: '4h' });
});

test('a level label moves along a thin ring to where its duration fits', () => {
  const sleep = { ...toRange('00:00-06:30'), title: '睡眠', durationText: '6時間30分' };
  expect(layoutArcLabel(sleep, { innerRadius: 61, outerRadius: 109 }, null)?.durationText).toBe('6時間30分');
});

test('a 24-hour block has a level label', () => {
  expect(layoutLabel('00:00-24:00')).toMatchObject({ rotation: 0, title: 'Work' });
});

test.each([
  ['02:30-03:30', -45],
  ['08:30-09:30', 45],
  ['14:30-15:30', -45],
  ['20:30-21:30', 45],
])('the radial title of %s is upright at %i degrees', (range, rotation) => {
  expect(layoutLabel(range)).toMatchObject({ rotation, durationText: null });
});

test('the shortest blocks have no label', () => {
  expect(layoutLabel('09:00-09:15')).toBeNull();
});

test('a long title is ellipsised', () => {
  expect(layoutLabel('09:00-10:00', 'Quarterly planning review')?.title).toMatch(/^Quarter.{0,4}…$/);
});

test.each([
  ['Quarterly planning', ['Quarterly', 'planning']],
  ['資格試験の過去問演習', ['資格試験の', '過去問演習']],
])('%s wraps in an arc with room for two lines', (title, expectedLines) => {
  expect(layoutLabel('09:00-11:00', title)?.wrappedTitle).toEqual(expectedLines);
});

test('a title does not wrap in an arc with room for one line', () => {
  expect(layoutLabel('09:00-09:45', 'Quarterly planning')?.wrappedTitle).toBeNull();
});

test('a word is never broken across lines', () => {
  expect(layoutLabel('09:00-11:00', 'Internationalization')?.wrappedTitle).toBeNull();
});

test('a label moves to the larger side of the hand', () => {
  expect(getMinuteAtPoint(layoutLabel('13:00-17:00', 'Work', toMinutes('14:50'))!)).toBeCloseTo(toMinutes('15:57'));
});

test('an ellipsis never splits a joined emoji', () => {
  expect(ellipsizeText('👩‍💻👩‍💻👩‍💻', 10, 25)).toBe('👩‍💻…');
});
