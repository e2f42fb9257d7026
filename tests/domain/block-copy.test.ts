import { findCopyConflicts, getUpcomingWeeks } from '@/domain/block-copy';
import { createBlock } from '../support/block-factory';
import { describeInTimeZones } from '../support/time-zones';

const DATE = '2027-01-13';
const PREVIOUS_DATE = '2027-01-12';

describe('findCopyConflicts', () => {
  const contents = [createBlock('09:00-12:00')];

  test.each([
    ['an adjacent block', createBlock('12:00-13:00')],
    ['an equal block', createBlock('09:00-12:00')],
    ['a block on another date', createBlock('10:00-11:00', { date: PREVIOUS_DATE })],
  ])('ignores %s', (_, block) => {
    expect(findCopyConflicts(contents, [DATE], [block]).blocks).toEqual([]);
  });

  test.each([
    ['a partial overlap', createBlock('11:55-13:00')],
    ['the same range with another title', createBlock('09:00-12:00', { title: 'Dentist' })],
    ['the same range with another notification', createBlock('09:00-12:00', { notifyOffset: 5 })],
  ])('reports %s', (_, block) => {
    expect(findCopyConflicts(contents, [DATE], [block]).blocks).toEqual([block]);
  });

  test('reports the target date of an overnight copy that overlaps a block of the next date', () => {
    const run = createBlock('05:00-07:00');
    expect(findCopyConflicts([createBlock('22:00-30:00')], [PREVIOUS_DATE, DATE], [run])).toMatchObject({
      blocks: [run],
      dates: [PREVIOUS_DATE],
    });
  });

  describe('with an overnight pair', () => {
    const evening = createBlock('22:00-24:00', { date: PREVIOUS_DATE });
    const morning = createBlock('00:00-10:00');

    test('reports the part whose pair would be split', () => {
      expect(findCopyConflicts(contents, [DATE], [evening, morning]).splitBlock).toBe(morning);
    });

    test('reports no split when both parts conflict', () => {
      const wholeDay = [createBlock('00:00-24:00')];
      expect(findCopyConflicts(wholeDay, [PREVIOUS_DATE, DATE], [evening, morning]).splitBlock).toBeUndefined();
    });
  });
});

describeInTimeZones('getUpcomingWeeks', () => {
  test('covers whole weeks from tomorrow, across a daylight-saving change', () => {
    expect(getUpcomingWeeks('2026-10-19', 2)).toEqual({ from: '2026-10-20', to: '2026-11-02' });
  });
});
