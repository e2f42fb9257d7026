import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/database/schema';
import {
  deleteTodoGroup,
  deleteTodos,
  getTopSortOrder,
  insertTodos,
  listTodoGroups,
  readTodo,
  readTodoCollection,
  readTodoGroup,
  TODO_TABLES,
  writeSortOrder,
  writeTodo,
  writeTodoGroup,
  writeTodoPosition,
} from '@/database/todos';
import { MAX_TODO_LENGTH, parseLine } from '@/domain/text';
import {
  insertIdAfter,
  parseGroupName,
  upsertTodo,
  type Todo,
  type TodoCollection,
  type TodoContent,
  type TodoPosition,
} from '@/domain/todo';
import { createId } from './create-id';
import { assertFeatureAccess, type StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type TodoState = {
  /** Null until `loadCollection` is called, so that launch reads no ToDos. From then on it follows every write. */
  collection: TodoCollection | null;
  loadCollection(): Promise<TodoCollection>;
  /** The ToDo goes to the top of its group. */
  addTodo(content: TodoContent): Promise<void>;
  /** A ToDo that changes group goes to the top of the new one. */
  updateTodo(id: string, changes: Partial<TodoContent & { done: boolean }>): Promise<void>;
  moveTodo(id: string, position: TodoPosition): Promise<void>;
  deleteTodo(id: string): Promise<Undo>;
  deleteCompletedTodos(groupId: string): Promise<Undo>;
  /** The group goes to the top. Resolves to its id. */
  addGroup(name: string): Promise<string>;
  renameGroup(id: string, name: string): Promise<void>;
  /** A null `previousId` moves the group to the top. */
  moveGroup(id: string, previousId: string | null): Promise<void>;
  deleteGroup(id: string): Promise<Undo>;
};

export type TodoStore = StoreApi<TodoState>;

export async function createTodoStore(dependencies: StoreDependencies): Promise<TodoStore> {
  const { database, write, watchTables } = dependencies.databaseStore.getState();
  /** Set while a write of one ToDo commits, so that the table watcher patches `collection` instead of reloading it. */
  let committingTodo: Todo | null = null;
  let isCollectionRequested = false;

  async function loadCollection(): Promise<TodoCollection> {
    isCollectionRequested = true;
    const collection = await readTodoCollection(database);
    store.setState({ collection });
    return collection;
  }

  async function refreshCollection(): Promise<void> {
    const { collection } = store.getState();
    const savedTodo = committingTodo;
    committingTodo = null;
    if (collection && savedTodo) {
      store.setState({ collection: { ...collection, todos: upsertTodo(collection.todos, savedTodo) } });
    } else if (isCollectionRequested) {
      await loadCollection();
    }
  }

  async function writeWithAccess<Result>(mutate: (transaction: Database) => Promise<Result>): Promise<Result> {
    assertFeatureAccess('todo', dependencies);
    return write(TODO_TABLES, mutate);
  }

  async function saveTodo(createTodo: (transaction: Database) => Promise<Todo>): Promise<void> {
    try {
      await writeWithAccess(async (transaction) => {
        const todo = await createTodo(transaction);
        await writeTodo(transaction, todo);
        committingTodo = todo;
      });
    } catch (error) {
      committingTodo = null;
      throw error;
    }
  }

  /** Undo needs no access: it only returns data that the user already had. */
  function createRestoreUndo(todos: readonly Todo[]): Undo {
    return () =>
      write(TODO_TABLES, async (transaction) => {
        if (todos[0]) await readTodoGroup(transaction, todos[0].groupId);
        await insertTodos(transaction, todos);
      });
  }

  const store = createStore<TodoState>(() => ({
    collection: null,
    loadCollection,

    addTodo: ({ groupId, text, date }) =>
      saveTodo(async (transaction) => ({
        id: createId(),
        groupId,
        text: parseLine(text, MAX_TODO_LENGTH),
        done: false,
        date,
        sortOrder: await getTopSortOrder(transaction, groupId),
      })),

    updateTodo: (id, changes) =>
      saveTodo(async (transaction) => {
        const stored = await readTodo(transaction, id);
        const todo = { ...stored, ...changes };
        if (todo.groupId !== stored.groupId) todo.sortOrder = await getTopSortOrder(transaction, todo.groupId);
        return { ...todo, text: parseLine(todo.text, MAX_TODO_LENGTH) };
      }),

    moveTodo: (id, position) => writeWithAccess((transaction) => writeTodoPosition(transaction, id, position)),

    deleteTodo: async (id) =>
      createRestoreUndo(await writeWithAccess((transaction) => deleteTodos(transaction, { id }))),

    deleteCompletedTodos: async (groupId) =>
      createRestoreUndo(await writeWithAccess((transaction) => deleteTodos(transaction, { groupId, done: 1 }))),

    addGroup: (name) =>
      writeWithAccess(async (transaction) => {
        const groups = await listTodoGroups(transaction);
        const group = {
          id: createId(),
          name: parseGroupName(name, groups),
          sortOrder: (groups[0]?.sortOrder ?? 1) - 1,
        };
        await writeTodoGroup(transaction, group);
        return group.id;
      }),

    renameGroup: (id, name) =>
      writeWithAccess(async (transaction) => {
        const group = await readTodoGroup(transaction, id);
        const otherGroups = (await listTodoGroups(transaction)).filter((other) => other.id !== id);
        await writeTodoGroup(transaction, { ...group, name: parseGroupName(name, otherGroups) });
      }),

    moveGroup: (id, previousId) =>
      writeWithAccess(async (transaction) => {
        const ids = (await listTodoGroups(transaction)).map((group) => group.id);
        await writeSortOrder(transaction, 'todoGroups', insertIdAfter(ids, id, previousId));
      }),

    deleteGroup: (id) =>
      writeWithAccess(async (transaction) => {
        const group = await readTodoGroup(transaction, id);
        const todos = await deleteTodos(transaction, { groupId: id });
        await deleteTodoGroup(transaction, id);
        return () =>
          write(TODO_TABLES, async (undoTransaction) => {
            await writeTodoGroup(undoTransaction, group);
            await insertTodos(undoTransaction, todos);
          });
      }),
  }));

  await watchTables(TODO_TABLES, refreshCollection);
  return store;
}
