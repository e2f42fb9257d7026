import { findOverlappingBlock, parseBlockTitle } from '@/domain/block';
import { createBlock } from '../support/block-factory';

describe('findOverlappingBlock', () => {
  const morning = createBlock('09:00-12:00');

  test.each(['08:00-09:00', '12:00-13:00'])('%s only touches 09:00-12:00', (range) => {
    expect(findOverlappingBlock(createBlock(range), [morning])).toBeUndefined();
  });

  test.each(['08:00-09:05', '11:55-13:00', '10:00-11:00', '08:00-13:00'])('%s overlaps 09:00-12:00', (range) => {
    expect(findOverlappingBlock(createBlock(range), [morning])).toBe(morning);
  });

  test('a block does not overlap its stored self', () => {
    expect(findOverlappingBlock({ ...morning, endMin: 780 }, [morning])).toBeUndefined();
  });

  test('a block on another date does not overlap', () => {
    expect(findOverlappingBlock(createBlock('09:00-12:00', { date: '2027-01-14' }), [morning])).toBeUndefined();
  });

  test('the earliest of several overlaps is returned', () => {
    expect(findOverlappingBlock(createBlock('11:00-14:00'), [createBlock('13:00-15:00'), morning])).toBe(morning);
  });
});

describe('parseBlockTitle', () => {
  const category = { id: 'work', name: 'Work', colorIndex: 0, archived: false, sortOrder: 0 };

  test.each(['', '  ', '\u3000\n'])('the blank title %j becomes the category name', (title) => {
    expect(parseBlockTitle(title, category)).toBe('Work');
  });

  test('39 letters and an emoji fit', () => {
    expect(parseBlockTitle(`${'a'.repeat(39)}😀`, category)).toBe(`${'a'.repeat(39)}😀`);
  });

  test('41 code points are refused', () => {
    expect(() => parseBlockTitle('a'.repeat(41), category)).toThrow('textTooLong');
  });

  test('pasted line breaks and outer spaces are cleaned', () => {
    expect(parseBlockTitle(' Team\r\nsprint\n', category)).toBe('Team sprint');
  });
});
