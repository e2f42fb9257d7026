import fc from 'fast-check';
import { addTemplateTodos, readTodoCollection, TODO_TABLES } from '@/database/todos';
import type { TodoCollection } from '@/domain/todo';
import { createId } from '@/stores/create-id';
import { createStores } from '@/stores/create-stores';
import { restoreSnapshot } from '@/stores/local-snapshot';
import type { TodoState } from '@/stores/todo-store';
import { readSnapshot } from '../fixtures/snapshots';
import { createTestServices, createTestStores, type TestOptions } from '../support/test-services';

/** The demo has the groups `work` (four ToDos, the third done), `study` (three) and `home` (two). */
async function openTodos(options: TestOptions = {}) {
  const stores = await createTestStores({ scenario: 'demo', ...options });
  const actions = stores.todoStore.getState();
  await actions.loadCollection();
  const getCollection = () => stores.todoStore.getState().collection!;
  const listTodos = (groupId: string) => getCollection().todos.filter((todo) => todo.groupId === groupId);
  const listIds = (groupId: string) => listTodos(groupId).map(({ id }) => id);
  return { ...stores, actions, getCollection, listTodos, listIds };
}

describe('ToDos', () => {
  test('a new ToDo goes to the top of its group', async () => {
    const { actions, listTodos } = await openTodos();
    await actions.addTodo({ groupId: 'home', text: 'Water plants', date: '2027-01-14' });
    expect(listTodos('home')[0]).toMatchObject({ text: 'Water plants', date: '2027-01-14', done: false });
  });

  test.each([
    ['outer spaces and line breaks', '\u3000 Call\nMom ', 'Call Mom'],
    ['200 code points', `${'a'.repeat(199)}😀`, `${'a'.repeat(199)}😀`],
    ['quotes and SQL', `'); DROP TABLE todos; -- 勉強`, `'); DROP TABLE todos; -- 勉強`],
  ])('accepts text with %s', async (_, text, expected) => {
    const { actions } = await openTodos();
    await actions.addTodo({ groupId: 'home', text, date: null });
    expect((await actions.loadCollection()).todos.map((todo) => todo.text)).toContain(expected);
  });

  test.each([
    ['blank text', ' \u3000', { code: 'textRequired' }],
    ['201 code points', 'あ'.repeat(201), { code: 'textTooLong', maxLength: 200 }],
  ])('refuses %s', async (_, text, violation) => {
    const { actions } = await openTodos();
    await expect(actions.addTodo({ groupId: 'home', text, date: null })).rejects.toMatchObject({ violation });
  });

  test('a ToDo that changes group goes to the top of the new one', async () => {
    const { actions, listIds } = await openTodos();
    await actions.updateTodo('todo-work-3', { groupId: 'home' });
    expect(listIds('home')).toEqual(['todo-work-3', 'todo-home-0', 'todo-home-1']);
  });

  test.each([
    ['todo-study-2', null, ['todo-study-2', 'todo-study-0', 'todo-study-1']],
    ['todo-study-0', 'todo-study-1', ['todo-study-1', 'todo-study-0', 'todo-study-2']],
    ['todo-home-0', 'todo-study-0', ['todo-study-0', 'todo-home-0', 'todo-study-1', 'todo-study-2']],
  ])('moves %s after %s', async (id, previousId, expected) => {
    const { actions, listIds } = await openTodos();
    await actions.moveTodo(id, { groupId: 'study', previousId });
    expect(listIds('study')).toEqual(expected);
  });

  test('a ToDo moves between two that share a sortOrder', async () => {
    const { actions, databaseStore, listIds } = await openTodos();
    await databaseStore.getState().database.updateTable('todos').set({ sortOrder: 0 }).execute();
    await actions.moveTodo('todo-study-2', { groupId: 'study', previousId: 'todo-study-0' });
    await actions.loadCollection();
    expect(listIds('study')).toEqual(['todo-study-0', 'todo-study-2', 'todo-study-1']);
  });

  test.each([
    ['itself', 'todo-study-2'],
    ['one of another group', 'todo-home-0'],
  ])('a ToDo cannot move after %s', async (_, previousId) => {
    const { actions } = await openTodos();
    await expect(actions.moveTodo('todo-study-2', { groupId: 'study', previousId })).rejects.toMatchObject({
      violation: { code: 'notFound' },
    });
  });

  test('deleting completed ToDos keeps the open ones and the other groups', async () => {
    const { actions, getCollection } = await openTodos();
    const expected = getCollection().todos.filter(({ id }) => id !== 'todo-work-2');
    await actions.deleteCompletedTodos('work');
    expect(getCollection().todos).toEqual(expected);
  });

  test.each([
    ['deleteTodo', 'todo-work-1'],
    ['deleteCompletedTodos', 'work'],
    ['deleteGroup', 'study'],
  ] as const)('Undo reverts %s exactly', async (action, id) => {
    const { actions, getCollection } = await openTodos();
    const expected = getCollection();
    const undo = await actions[action](id);
    expect(getCollection()).not.toEqual(expected);
    await undo();
    expect(getCollection()).toEqual(expected);
  });
});

describe('groups', () => {
  test('a new group goes to the top', async () => {
    const { actions, getCollection } = await openTodos();
    await actions.addGroup(' Trip ');
    expect(getCollection().groups.map(({ name }) => name)).toEqual(['Trip', 'Work', 'Study', 'Home']);
  });

  test('renaming keeps the ToDos', async () => {
    const { actions, getCollection, listIds } = await openTodos();
    await actions.renameGroup('home', 'House');
    expect(getCollection().groups[2]).toMatchObject({ name: 'House' });
    expect(listIds('home')).toHaveLength(2);
  });

  test('refuses the name of another group', async () => {
    const { actions } = await openTodos();
    await expect(actions.renameGroup('home', 'Work')).rejects.toMatchObject({ violation: { code: 'duplicateName' } });
  });

  test('moves a group after another', async () => {
    const { actions, getCollection } = await openTodos();
    await actions.moveGroup('work', 'study');
    expect(getCollection().groups.map(({ id }) => id)).toEqual(['study', 'work', 'home']);
  });
});

describe('the cached collection', () => {
  test('launch reads no ToDos or memos', async () => {
    const services = await createTestServices({ scenario: 'demo' });
    const execute = jest.spyOn(services.sqliteDriver, 'execute');
    await createStores(services);
    expect(execute.mock.calls.filter(([sql]) => /\b(todo|memo)/i.test(sql))).toEqual([]);
  });

  test('checking one ToDo keeps the identity of the others', async () => {
    const { actions, getCollection } = await openTodos();
    const previousTodos = getCollection().todos;
    await actions.updateTodo('todo-work-0', { done: true });
    expect(getCollection().todos.filter((todo) => !previousTodos.includes(todo))).toMatchObject([
      { id: 'todo-work-0', done: true },
    ]);
  });

  test.each<[string, (actions: TodoState) => Promise<unknown>]>([
    ['moving a ToDo', ({ moveTodo }) => moveTodo('todo-work-0', { groupId: 'work', previousId: 'todo-work-1' })],
    ['deleting a ToDo', ({ deleteTodo }) => deleteTodo('todo-work-0')],
    ['renaming a group', ({ renameGroup }) => renameGroup('work', 'Office')],
  ])('%s does not read the other ToDos again', async (_, runWrite) => {
    const { actions, listTodos } = await openTodos();
    const [expected] = listTodos('home');
    await runWrite(actions);
    expect(listTodos('home')[0]).toBe(expected);
  });

  test("equals the database after concurrent writes, including another store's", async () => {
    const { actions, databaseStore, listTodos } = await openTodos();
    const { database, write } = databaseStore.getState();
    const input = { groupName: 'Home', texts: ['Stretch'], dates: ['2027-01-13'], createId };
    await Promise.all([
      actions.updateTodo('todo-home-0', { done: true }),
      write(TODO_TABLES, (transaction) => addTemplateTodos(transaction, input)),
      actions.addTodo({ groupId: 'home', text: 'Sweep', date: null }),
    ]);
    const { todos } = await readTodoCollection(database);
    expect(listTodos('home')).toEqual(todos.filter(({ groupId }) => groupId === 'home'));
  });

  test('a ToDo added after a restore joins the restored ones', async () => {
    const planner = await openTodos();
    const { actions, listTodos } = planner;
    const restoredTodos = listTodos('home');
    const snapshot = await readSnapshot(planner);
    await actions.deleteGroup('home');
    await restoreSnapshot(planner, { userId: 'user', etag: '"1"', lastBackupAt: 1, snapshot });
    await actions.addTodo({ groupId: 'home', text: 'Sweep', date: null });
    expect(listTodos('home')).toMatchObject([{ text: 'Sweep' }, ...restoredTodos]);
  });

  test('shows the same order as the database after any burst of writes', async () => {
    const { actions, databaseStore, getCollection } = await openTodos();
    const id = fc.constantFrom('todo-work-0', 'todo-work-1', 'todo-home-0', 'missing');
    const groupId = fc.constantFrom('work', 'home', 'missing');
    const write = fc
      .record({ id, previousId: id, groupId, done: fc.boolean() })
      .chain(({ id, previousId, groupId, done }) =>
        fc.constantFrom(
          () => actions.addTodo({ groupId, text: 'Sweep', date: null }),
          () => actions.updateTodo(id, { done }),
          () => actions.updateTodo(id, { groupId }),
          () => actions.moveTodo(id, { groupId, previousId }),
          () => actions.moveGroup(groupId, null),
          async () => (await actions.deleteTodo(id))(),
        ),
      );
    const groupTodos = ({ groups, todos }: TodoCollection) =>
      groups.map((group) => todos.filter((todo) => todo.groupId === group.id));

    await fc.assert(
      fc.asyncProperty(fc.array(write, { minLength: 2, maxLength: 5 }), async (writes) => {
        await Promise.allSettled(writes.map((runWrite) => runWrite()));
        const stored = await readTodoCollection(databaseStore.getState().database);
        expect(groupTodos(getCollection())).toEqual(groupTodos(stored));
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('a failed write changes nothing', async () => {
    const { actions, services, getCollection } = await openTodos();
    const expected = getCollection();
    services.sqliteDriver.failWrites();
    await expect(actions.updateTodo('todo-work-0', { done: true })).rejects.toThrow('disk is full');
    expect(getCollection()).toBe(expected);
  });
});

describe('after the trial', () => {
  test.each([
    ['addTodo', [{ groupId: 'home', text: 'Sweep', date: null }]],
    ['updateTodo', ['todo-home-0', { done: true }]],
    ['moveTodo', ['todo-home-0', { groupId: 'work', previousId: null }]],
    ['deleteTodo', ['todo-home-0']],
    ['deleteCompletedTodos', ['work']],
    ['addGroup', ['Trip']],
    ['renameGroup', ['home', 'House']],
    ['moveGroup', ['home', null]],
    ['deleteGroup', ['home']],
  ] as const)('%s is refused', async (action, parameters) => {
    const { actions } = await openTodos({ plan: 'free' });
    await expect(Reflect.apply(actions[action], undefined, parameters)).rejects.toMatchObject({
      violation: { code: 'premiumRequired' },
    });
  });
});
