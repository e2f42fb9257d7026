import fc from 'fast-check';
import { getBlockContent } from '@/domain/block';
import { MAX_TARGET_DATE_COUNT } from '@/domain/block-copy';
import { addDays } from '@/domain/calendar-date';
import { createBlocksArbitrary } from '../support/block-arbitraries';
import { createBlock, toRange } from '../support/block-factory';
import { createTemplateStores } from '../support/template-stores';

const PREVIOUS_DATE = '2027-01-12';
const DATE = '2027-01-13';
const NEXT_DATE = '2027-01-14';

const createDates = (dateCount: number) => Array.from({ length: dateCount }, (_, index) => addDays(DATE, index));

describe('applyTemplate', () => {
  test('copies the blocks with their notifications', async () => {
    const { applyTemplate, getTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    expect((await readData()).blocks.map(getBlockContent)).toEqual(getTemplate().blocks);
  });

  test('puts the default ToDos on the date, in a group named after the template', async () => {
    const { applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    const { groups, todos } = await readData();
    expect(groups).toMatchObject([{ name: 'Office' }]);
    expect(todos).toMatchObject([{ groupId: groups[0].id, text: 'Pack lunch', date: DATE, done: false }]);
  });

  test('writes one TemplateUse for each date', async () => {
    const { applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE, NEXT_DATE);
    expect((await readData()).uses).toMatchObject([{ date: DATE }, { date: NEXT_DATE }]);
  });

  test('applied twice, leaves one TemplateUse and one copy of each block and default ToDo', async () => {
    const { applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    const expected = await readData();
    await applyTemplate(DATE);
    expect(await readData()).toEqual(expected);
  });

  test('applies only the blocks while ToDo is locked, and reports it', async () => {
    const { applyTemplate, readData } = await createTemplateStores({ plan: 'free' });
    const { hasSkippedTodos } = await applyTemplate(DATE);
    expect(hasSkippedTodos).toBe(true);
    expect(await readData()).toMatchObject({ blocks: { length: 2 }, groups: [], todos: [] });
  });

  test('changes no date when one has an overlap that the user has not agreed to replace', async () => {
    const { actions, templateId, saveDatedBlock, readData } = await createTemplateStores();
    await saveDatedBlock('10:00-11:00', { date: NEXT_DATE, title: 'Dentist' });
    const expected = await readData();
    await expect(actions.applyTemplate(templateId, { dates: [DATE, NEXT_DATE], replaced: [] })).rejects.toMatchObject({
      violation: { code: 'overlap', title: 'Dentist' },
    });
    expect(await readData()).toEqual(expected);
  });

  test('replaces only the blocks that overlap', async () => {
    const { applyTemplate, saveDatedBlock, readData } = await createTemplateStores();
    await saveDatedBlock('10:00-11:00', { title: 'Dentist' });
    await saveDatedBlock('12:00-13:00', { title: 'Lunch' });
    await applyTemplate(DATE);
    expect((await readData()).blocks.map(({ title }) => title)).toEqual(['Work', 'Lunch', 'Work']);
  });

  test('keeps the part of a replaced overnight pair that is on another date', async () => {
    const { applyTemplate, saveDatedBlock, readData } = await createTemplateStores();
    await saveDatedBlock('22:00-34:00', { date: PREVIOUS_DATE, title: 'Flight' });
    await applyTemplate(DATE);
    expect((await readData()).blocks.filter(({ title }) => title === 'Flight')).toMatchObject([
      { date: PREVIOUS_DATE, ...toRange('22:00-24:00') },
    ]);
  });

  test('refuses more dates than the limit', async () => {
    const { applyTemplate } = await createTemplateStores();
    await expect(applyTemplate(...createDates(MAX_TARGET_DATE_COUNT + 1))).rejects.toThrow(RangeError);
  });
});

describe('undo of applyTemplate', () => {
  test('restores the blocks, TemplateUses and ToDos exactly', async () => {
    const { applyTemplate, saveDatedBlock, readData } = await createTemplateStores();
    await saveDatedBlock('22:00-34:00', { date: PREVIOUS_DATE, notifyOffset: 5 });
    const expected = await readData();
    const { undo } = await applyTemplate(...createDates(MAX_TARGET_DATE_COUNT));
    await undo();
    expect(await readData()).toEqual(expected);
  });

  test('keeps what an earlier application wrote', async () => {
    const { applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    const expected = await readData();
    const { undo } = await applyTemplate(DATE, NEXT_DATE);
    await undo();
    expect(await readData()).toEqual(expected);
  });

  test('changes nothing when a replaced block would overlap a newer one', async () => {
    const { applyTemplate, saveDatedBlock, readData } = await createTemplateStores();
    await saveDatedBlock('11:00-13:00');
    const { undo } = await applyTemplate(DATE);
    await saveDatedBlock('12:00-13:00', { title: 'Lunch' });
    const expected = await readData();
    await expect(undo()).rejects.toMatchObject({ violation: { code: 'overlap', title: 'Lunch' } });
    expect(await readData()).toEqual(expected);
  });
});

describe('copyDay', () => {
  test('copies only the part of an overnight pair that is on the source date', async () => {
    const { actions, saveDatedBlock, readData } = await createTemplateStores();
    await saveDatedBlock('22:00-31:00');
    await actions.copyDay(DATE, { dates: ['2027-01-20'], replaced: [] });
    expect((await readData()).blocks.filter(({ date }) => date > NEXT_DATE)).toMatchObject([
      { date: '2027-01-20', ...toRange('22:00-24:00') },
    ]);
  });

  test('gives the target every source block, and Undo restores it, for any two days', async () => {
    const { actions, databaseStore, readData } = await createTemplateStores();
    const property = fc.asyncProperty(createBlocksArbitrary([DATE, NEXT_DATE]), async (blockTimes) => {
      const { database } = databaseStore.getState();
      await database.deleteFrom('blocks').execute();
      for (const blockTime of blockTimes) {
        const block = createBlock('00:00-00:05', { ...blockTime, id: `${blockTime.date} ${blockTime.startMin}` });
        await database.insertInto('blocks').values(block).execute();
      }
      const initialData = await readData();
      const contents = initialData.blocks.filter(({ date }) => date === DATE).map(getBlockContent);
      const conflicts = await actions.findConflicts(contents, [NEXT_DATE]);

      const undo = await actions.copyDay(DATE, { dates: [NEXT_DATE], replaced: conflicts.blocks });
      const targetBlocks = (await readData()).blocks.filter(({ date }) => date === NEXT_DATE);
      expect(targetBlocks.map(getBlockContent)).toEqual(expect.arrayContaining(contents));
      await undo();
      expect(await readData()).toEqual(initialData);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('copyBlock', () => {
  const SHIFT = getBlockContent(createBlock('22:00-30:00', { notifyOffset: 30 }));

  test('copies an overnight block to the date and the one after it', async () => {
    const { actions, readData } = await createTemplateStores();
    await actions.copyBlock(SHIFT, { dates: [DATE], replaced: [] });
    expect((await readData()).blocks).toMatchObject([
      { date: DATE, ...toRange('22:00-24:00'), notifyOffset: 30 },
      { date: NEXT_DATE, ...toRange('00:00-06:00'), notifyOffset: null },
    ]);
  });

  test('adds nothing to a date that already has the block', async () => {
    const { actions, readData } = await createTemplateStores();
    await actions.copyBlock(SHIFT, { dates: [DATE], replaced: [] });
    const expected = await readData();
    await actions.copyBlock(SHIFT, { dates: [DATE], replaced: [] });
    expect(await readData()).toEqual(expected);
  });

  test('Undo restores a replaced block of the next date', async () => {
    const { actions, saveDatedBlock, readData } = await createTemplateStores();
    await saveDatedBlock('05:00-07:00', { date: NEXT_DATE, title: 'Run' });
    const expected = await readData();
    const conflicts = await actions.findConflicts([SHIFT], [DATE]);
    const undo = await actions.copyBlock(SHIFT, { dates: [DATE], replaced: conflicts.blocks });
    await undo();
    expect(await readData()).toEqual(expected);
  });
});

describe('removeUpcomingUses', () => {
  test('clears the dates after today and keeps today', async () => {
    const { actions, templateId, applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    const expected = await readData();
    await applyTemplate(NEXT_DATE, '2027-01-20');
    await actions.removeUpcomingUses(templateId);
    expect(await readData()).toEqual(expected);
  });

  test('keeps a block that differs from the template', async () => {
    const { actions, templateId, applyTemplate, saveDatedBlock, readData } = await createTemplateStores();
    await applyTemplate(NEXT_DATE);
    await saveDatedBlock('12:00-13:00', { date: NEXT_DATE, title: 'Lunch' });
    await actions.removeUpcomingUses(templateId);
    expect((await readData()).blocks).toMatchObject([{ title: 'Lunch' }]);
  });

  test('keeps a completed ToDo', async () => {
    const { actions, templateId, applyTemplate, todoStore, readData } = await createTemplateStores();
    await applyTemplate(NEXT_DATE);
    await todoStore.getState().updateTodo((await readData()).todos[0].id, { done: true });
    await actions.removeUpcomingUses(templateId);
    expect((await readData()).todos).toHaveLength(1);
  });

  test('keeps the ToDos while ToDo is locked', async () => {
    const { actions, templateId, applyTemplate, services, readData } = await createTemplateStores();
    await applyTemplate('2027-02-01');
    services.clock.setNow('2027-01-28T09:00');
    await actions.removeUpcomingUses(templateId);
    expect(await readData()).toMatchObject({ blocks: [], todos: { length: 1 } });
  });

  test('Undo restores the blocks, TemplateUses and ToDos exactly', async () => {
    const { actions, templateId, applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE, NEXT_DATE);
    const expected = await readData();
    const undo = await actions.removeUpcomingUses(templateId);
    await undo();
    expect(await readData()).toEqual(expected);
  });
});
