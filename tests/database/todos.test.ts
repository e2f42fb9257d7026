import { addTemplateTodos, listTodoGroups, removeCreatedTodos } from '@/database/todos';
import { createId } from '@/stores/create-id';
import { createTestStores } from '../support/test-services';

const INPUT = { groupName: 'Workday', texts: ['Plan', 'Inbox'], dates: ['2027-01-14', '2027-01-13'], createId };

async function openTestDatabase() {
  const { database } = (await createTestStores()).databaseStore.getState();
  async function listLabels() {
    const rows = await database.selectFrom('todos').selectAll().orderBy('sortOrder').execute();
    return rows.map(({ date, text }) => `${date} ${text}`);
  }
  return { database, listLabels };
}

describe('addTemplateTodos', () => {
  test('adds each text to each date, in date order', async () => {
    const { database, listLabels } = await openTestDatabase();
    await addTemplateTodos(database, INPUT);
    expect(await listLabels()).toEqual(['2027-01-13 Plan', '2027-01-13 Inbox', '2027-01-14 Plan', '2027-01-14 Inbox']);
  });

  test('reuses the group that is named after the template', async () => {
    const { database } = await openTestDatabase();
    await addTemplateTodos(database, INPUT);
    await addTemplateTodos(database, { ...INPUT, dates: ['2027-01-15'] });
    expect(await listTodoGroups(database)).toMatchObject([{ name: 'Workday' }]);
  });

  test('creates nothing when applied again, even under a new template name', async () => {
    const { database } = await openTestDatabase();
    await addTemplateTodos(database, INPUT);
    expect(await addTemplateTodos(database, { ...INPUT, groupName: 'Office' })).toEqual({ groupId: null, todoIds: [] });
  });
});

describe('removeCreatedTodos', () => {
  test('removes only the ToDos of that call', async () => {
    const { database, listLabels } = await openTestDatabase();
    await addTemplateTodos(database, { ...INPUT, texts: ['Plan'] });
    await removeCreatedTodos(database, await addTemplateTodos(database, INPUT));
    expect(await listLabels()).toEqual(['2027-01-13 Plan', '2027-01-14 Plan']);
  });

  test('removes the group that the call created', async () => {
    const { database } = await openTestDatabase();
    await removeCreatedTodos(database, await addTemplateTodos(database, INPUT));
    expect(await listTodoGroups(database)).toEqual([]);
  });

  test('keeps a created group that has gained another ToDo', async () => {
    const { database, listLabels } = await openTestDatabase();
    const created = await addTemplateTodos(database, INPUT);
    await addTemplateTodos(database, { ...INPUT, texts: ['Call'], dates: ['2027-01-13'] });
    await removeCreatedTodos(database, created);
    expect(await listLabels()).toEqual(['2027-01-13 Call']);
  });
});
