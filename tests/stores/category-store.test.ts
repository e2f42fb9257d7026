import { insertRows } from '@/database/insert-rows';
import type { Database } from '@/database/schema';
import { RuleError } from '@/domain/rule-error';
import { createTestStores } from '../support/test-services';

const CONTENT = { startMin: 540, endMin: 600, categoryId: 'errands', title: 'Bank', notifyOffset: null };

const INSERT_REFERENCE: Record<string, (database: Database) => Promise<void>> = {
  block: (database) => insertRows(database, 'blocks', [{ ...CONTENT, id: 'block', date: '2020-01-01', updatedAt: 0 }]),
  preset: (database) =>
    insertRows(database, 'presets', [
      { id: 'preset', title: 'Bank', categoryId: 'errands', durationMin: 60, notifyOffset: null },
    ]),
  async template(database) {
    await insertRows(database, 'templates', [{ id: 'template', name: 'Town', defaultTodos: '[]', createdAt: 0 }]);
    await insertRows(database, 'templateBlocks', [{ ...CONTENT, templateId: 'template' }]);
  },
  goal: (database) =>
    insertRows(database, 'goalRevisions', [
      {
        id: 'goal',
        effectiveFrom: '2027-01-01',
        categoryId: 'errands',
        type: 'min',
        valueMin: 60,
        days: 127,
        active: 1,
        deleted: 0,
      },
    ]),
};

/** Adds the category `errands` at the top of the list, with one row of kind `reference` that uses it. */
async function createFixture(reference?: string) {
  const stores = await createTestStores();
  await stores.databaseStore.getState().write(['categories', 'goalRevisions'], async (transaction) => {
    await insertRows(transaction, 'categories', [
      { id: 'errands', name: 'Errands', colorIndex: 9, archived: 0, sortOrder: -1 },
    ]);
    if (reference) await INSERT_REFERENCE[reference]!(transaction);
  });
  const listCategories = () => stores.categoryStore.getState().categories;
  return { stores, actions: stores.categoryStore.getState(), listCategories };
}

test('a new category is added at the end', async () => {
  const { actions, listCategories } = await createFixture();
  await actions.addCategory({ name: ' 家事 ', colorIndex: 8 });
  expect(listCategories().at(-1)).toMatchObject({ name: '家事', colorIndex: 8, archived: false });
});

test('two simultaneous adds of one name store one category', async () => {
  const { actions, listCategories } = await createFixture();
  const draft = { name: 'Chores', colorIndex: 8 };
  await Promise.allSettled([actions.addCategory(draft), actions.addCategory(draft)]);
  expect(listCategories().filter(({ name }) => name === 'Chores')).toHaveLength(1);
});

test('a category can keep its name while its colour changes', async () => {
  const { actions, listCategories } = await createFixture();
  await actions.editCategory('errands', { name: 'Errands', colorIndex: 3 });
  expect(listCategories()[0]).toMatchObject({ name: 'Errands', colorIndex: 3 });
});

test('renaming to the name of another category is refused', async () => {
  const { actions } = await createFixture();
  await expect(actions.editCategory('errands', { name: 'work', colorIndex: 3 })).rejects.toEqual(
    new RuleError({ code: 'duplicateName', name: 'Work' }),
  );
});

test('reordering stores the given order', async () => {
  const { actions, listCategories } = await createFixture();
  const reversedIds = listCategories()
    .map(({ id }) => id)
    .reverse();
  await actions.reorderCategories(reversedIds);
  expect(listCategories().map(({ id }) => id)).toEqual(reversedIds);
});

test('an unused category is deleted', async () => {
  const { actions, listCategories } = await createFixture();
  await actions.removeCategory('errands');
  expect(listCategories().map(({ id }) => id)).not.toContain('errands');
});

test('Undo returns a deleted category to its position', async () => {
  const { actions, listCategories } = await createFixture();
  const expected = listCategories();
  const removal = await actions.removeCategory('errands');
  if (removal.kind !== 'deleted') throw new Error(`Expected a deletion, received ${removal.kind}`);
  await removal.undo();
  expect(listCategories()).toEqual(expected);
});

test.each(Object.keys(INSERT_REFERENCE))('a category that a %s uses is archived', async (reference) => {
  const { actions, listCategories } = await createFixture(reference);
  expect(await actions.removeCategory('errands')).toEqual({ kind: 'archived' });
  expect(listCategories()[0]).toMatchObject({ id: 'errands', archived: true });
});

test('archiving pauses the goals of the category from today', async () => {
  const { stores, actions } = await createFixture('goal');
  await actions.removeCategory('errands');
  expect(stores.goalStore.getState().revisions).toMatchObject([
    { effectiveFrom: '2027-01-01', active: true },
    { effectiveFrom: '2027-01-13', active: false },
  ]);
});

test('a restored category is active at the end of the list', async () => {
  const { actions, listCategories } = await createFixture('block');
  await actions.removeCategory('errands');
  await actions.restoreCategory('errands');
  expect(listCategories().at(-1)).toMatchObject({ id: 'errands', archived: false });
});

test('the last active category cannot be removed, even beside an archived one', async () => {
  const { actions, listCategories } = await createFixture('block');
  for (const { id } of listCategories()) if (id !== 'work') await actions.removeCategory(id);
  await expect(actions.removeCategory('work')).rejects.toEqual(new RuleError({ code: 'lastCategory' }));
});
