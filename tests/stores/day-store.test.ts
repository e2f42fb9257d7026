import { listBlocks } from '@/database/blocks';
import { getBlockContent, type Block } from '@/domain/block';
import { createBlock, toRange } from '../support/block-factory';
import { createTestStores, type TestOptions } from '../support/test-services';
import { setTimeZone } from '../support/time-zones';

const DATE = '2027-01-13';
const NEXT_DATE = '2027-01-14';

async function createDay(options?: TestOptions) {
  const stores = await createTestStores(options);
  const { database } = stores.databaseStore.getState();
  return {
    ...stores,
    day: stores.dayStore.getState(),
    readBlocks: () => listBlocks(database, { from: '2000-01-01', to: '2100-01-01' }),
    saveBlock(range: string, overrides: Partial<Block> = {}, replaced: Block[] = []) {
      const block = createBlock(range, overrides);
      return stores.dayStore.getState().saveBlock({ date: block.date, content: getBlockContent(block), replaced });
    },
  };
}

describe('saveBlock', () => {
  test('publishes the block before it resolves', async () => {
    const { saveBlock, dayStore } = await createDay();
    await saveBlock('09:00-12:00');
    expect(dayStore.getState().blocksByDate[DATE]).toMatchObject([toRange('09:00-12:00')]);
  });

  test('refuses an overlap by the title of the other block', async () => {
    const { saveBlock } = await createDay();
    await saveBlock('09:00-12:00', { title: 'Deep work' });
    await expect(saveBlock('11:00-13:00')).rejects.toMatchObject({
      violation: { code: 'overlap', title: 'Deep work' },
    });
  });

  test('stores one block when called twice at once', async () => {
    const { saveBlock, readBlocks } = await createDay();
    await Promise.allSettled([saveBlock('09:00-12:00'), saveBlock('09:00-12:00')]);
    expect(await readBlocks()).toHaveLength(1);
  });

  test('keeps the id of an edited block', async () => {
    const { saveBlock, readBlocks } = await createDay();
    await saveBlock('09:00-12:00');
    const [original] = await readBlocks();
    await saveBlock('10:00-13:00', {}, [original]);
    expect(await readBlocks()).toMatchObject([{ id: original.id, ...toRange('10:00-13:00') }]);
  });

  test('keeps the original when the write fails halfway', async () => {
    const { saveBlock, readBlocks, services } = await createDay();
    await saveBlock('09:00-12:00');
    const original = await readBlocks();
    services.sqliteDriver.failWrites(2);
    await expect(saveBlock('10:00-13:00', {}, original)).rejects.toThrow('Injected');
    expect(await readBlocks()).toEqual(original);
  });

  test('stores text with quotes and emoji unchanged', async () => {
    const { saveBlock, readBlocks } = await createDay();
    await saveBlock('09:00-12:00', { title: `勉強 '); DROP TABLE blocks; -- 😀` });
    expect(await readBlocks()).toMatchObject([{ title: `勉強 '); DROP TABLE blocks; -- 😀` }]);
  });

  test('saves one preset for a repeated title and category', async () => {
    const { day, presetStore } = await createDay();
    for (const range of ['09:00-10:00', '11:00-13:00']) {
      await day.saveBlock({
        date: DATE,
        content: getBlockContent(createBlock(range)),
        replaced: [],
        savesPreset: true,
      });
    }
    expect(presetStore.getState().presets).toMatchObject([{ title: 'Work', durationMin: 120 }]);
  });
});

describe('an overnight block', () => {
  test('is stored as two blocks with the notification on the first', async () => {
    const { saveBlock, readBlocks } = await createDay();
    await saveBlock('22:00-31:00', { notifyOffset: 10 });
    expect(await readBlocks()).toMatchObject([
      { date: DATE, startMin: 1320, endMin: 1440, notifyOffset: 10 },
      { date: NEXT_DATE, startMin: 0, endMin: 420, notifyOffset: null },
    ]);
  });

  test('stores neither part when the second overlaps', async () => {
    const { saveBlock, readBlocks } = await createDay();
    await saveBlock('06:00-07:00', { date: NEXT_DATE });
    await expect(saveBlock('22:00-31:00')).rejects.toThrow('overlap');
    expect(await readBlocks()).toHaveLength(1);
  });

  test('loses its second part when it is edited to end the same day', async () => {
    const { saveBlock, readBlocks } = await createDay();
    await saveBlock('22:00-31:00');
    await saveBlock('22:00-23:00', {}, await readBlocks());
    expect(await readBlocks()).toMatchObject([{ date: DATE, ...toRange('22:00-23:00') }]);
  });
});

describe('undo', () => {
  test('restores a deleted pair with its notification', async () => {
    const { saveBlock, readBlocks, day } = await createDay();
    await saveBlock('22:00-31:00', { notifyOffset: 10 });
    const pair = await readBlocks();
    const undo = await day.deleteBlocks(pair);
    await undo();
    expect(await readBlocks()).toEqual(pair);
  });

  test('moves a dragged block back', async () => {
    const { saveBlock, readBlocks, day } = await createDay();
    await saveBlock('09:00-12:00');
    const [original] = await readBlocks();
    const undo = await day.moveBlock(original, toRange('10:00-13:00'));
    await undo();
    expect(await readBlocks()).toEqual([original]);
  });

  test('is refused when the time has been taken since', async () => {
    const { saveBlock, readBlocks, day } = await createDay();
    await saveBlock('09:00-12:00');
    const undo = await day.deleteBlocks(await readBlocks());
    await saveBlock('10:00-11:00', { title: 'Call' });
    await expect(undo()).rejects.toMatchObject({ violation: { code: 'overlap', title: 'Call' } });
  });
});

describe('selectDate', () => {
  test('selects a date of a neighbouring week synchronously', async () => {
    const { day, dayStore } = await createDay();
    const selection = day.selectDate('2027-01-24');
    expect(dayStore.getState().selectedDate).toBe('2027-01-24');
    await selection;
  });

  test('never publishes a distant date without its blocks', async () => {
    const { day, dayStore, saveBlock } = await createDay();
    await saveBlock('09:00-12:00', { date: '2026-06-01' });
    const blockCounts: number[] = [];
    dayStore.subscribe(({ selectedDate, blocksByDate }) => blockCounts.push(blocksByDate[selectedDate]?.length ?? 0));
    await day.selectDate('2026-06-01');
    expect(blockCounts).toEqual([1]);
  });

  test('ends on the last of several concurrent requests', async () => {
    const { day, dayStore } = await createDay();
    await Promise.all([day.selectDate('2026-06-01'), day.selectDate('2025-01-01'), day.selectDate(NEXT_DATE)]);
    expect(dayStore.getState().selectedDate).toBe(NEXT_DATE);
  });

  test('loads three weeks of a longer history', async () => {
    const { dayStore } = await createDay({ scenario: 'one-year' });
    expect(Object.keys(dayStore.getState().blocksByDate).length).toBeLessThanOrEqual(23);
  });
});

describe('setMood', () => {
  test.each([
    ['America/Chicago', '2026-03-10T20:00'],
    ['Asia/Tokyo', '2026-03-10T08:00'],
  ])('stores the mood on the local date in %s', async (timeZone, now) => {
    setTimeZone(timeZone);
    const { day, dayStore } = await createDay({ now });
    await day.setMood(day.selectedDate, 3);
    expect(dayStore.getState().moodByDate).toEqual({ '2026-03-10': 3 });
  });

  test('clears the mood with null', async () => {
    const { day, dayStore } = await createDay();
    await day.setMood(DATE, 3);
    await day.setMood(DATE, null);
    expect(dayStore.getState().moodByDate).toEqual({});
  });
});
