import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/database/schema';
import {
  deleteTodoGroup,
  deleteTodos,
  listTodoGroups,
  readTodo,
  readTodoCollection,
  readTodoGroup,
  restoreTodos,
  TODO_TABLES,
  writeTodo,
  writeTodoAfter,
  writeTodoGroup,
  type TodoFilter,
} from '@/database/todos';
import { MAX_TODO_LENGTH, parseLine } from '@/domain/text';
import {
  insertAfter,
  parseGroupName,
  toTodoItem,
  type Todo,
  type TodoCollection,
  type TodoContent,
  type TodoGroup,
  type TodoItem,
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

/** Applies a write's change to the loaded collection. */
type CollectionPatch = (collection: TodoCollection) => Partial<TodoCollection>;

async function positionTodo(
  transaction: Database,
  todo: TodoItem,
  previousId: string | null,
): Promise<CollectionPatch> {
  await writeTodoAfter(transaction, todo, previousId);
  return ({ todos }) => ({ todos: insertAfter(todos, todo, previousId) });
}

export async function createTodoStore(dependencies: StoreDependencies): Promise<TodoStore> {
  const { database, write, watchTables } = dependencies.databaseStore.getState();
  /** Set while a write commits, so that the table watcher patches `collection` instead of reading every ToDo again. */
  let pendingPatch: CollectionPatch | null = null;
  let isCollectionRequested = false;

  async function loadCollection(): Promise<TodoCollection> {
    isCollectionRequested = true;
    const collection = await readTodoCollection(database);
    store.setState({ collection });
    return collection;
  }

  async function refreshCollection(): Promise<void> {
    const { collection } = store.getState();
    const patch = pendingPatch;
    pendingPatch = null;
    if (collection && patch) store.setState({ collection: { ...collection, ...patch(collection) } });
    else if (isCollectionRequested) await loadCollection();
  }

  /** Refuses the write while ToDo is locked. `mutate` resolves to the patch that mirrors its change. */
  async function writeAndPatch(mutate: (transaction: Database) => Promise<CollectionPatch>): Promise<void> {
    assertFeatureAccess('todo', dependencies);
    try {
      await write(TODO_TABLES, async (transaction) => {
        pendingPatch = await mutate(transaction);
      });
    } catch (error) {
      pendingPatch = null;
      throw error;
    }
  }

  function writeGroups(mutate: (transaction: Database, groups: TodoGroup[]) => Promise<void>): Promise<void> {
    return writeAndPatch(async (transaction) => {
      await mutate(transaction, await listTodoGroups(transaction));
      const groups = await listTodoGroups(transaction);
      return () => ({ groups });
    });
  }

  /** Undo needs no access: it only returns data that the user already had. */
  async function deleteWithUndo(filter: TodoFilter): Promise<Undo> {
    let deletedTodos: Todo[] = [];
    await writeAndPatch(async (transaction) => {
      deletedTodos = await deleteTodos(transaction, filter);
      const deletedIds = new Set(deletedTodos.map(({ id }) => id));
      return ({ todos }) => ({ todos: todos.filter(({ id }) => !deletedIds.has(id)) });
    });
    return () => write(TODO_TABLES, (transaction) => restoreTodos(transaction, deletedTodos));
  }

  const store = createStore<TodoState>(() => ({
    collection: null,
    loadCollection,

    addTodo: ({ groupId, text, date }) =>
      writeAndPatch((transaction) => {
        const todo = { id: createId(), groupId, text: parseLine(text, MAX_TODO_LENGTH), done: false, date };
        return positionTodo(transaction, todo, null);
      }),

    updateTodo: (id, changes) =>
      writeAndPatch(async (transaction) => {
        const stored = await readTodo(transaction, id);
        const todo = { ...stored, ...changes, text: parseLine(changes.text ?? stored.text, MAX_TODO_LENGTH) };
        if (todo.groupId !== stored.groupId) return positionTodo(transaction, toTodoItem(todo), null);
        await writeTodo(transaction, todo);
        return ({ todos }) => ({ todos: todos.map((other) => (other.id === id ? toTodoItem(todo) : other)) });
      }),

    moveTodo: (id, { groupId, previousId }) =>
      writeAndPatch(async (transaction) => {
        const todo = toTodoItem(await readTodo(transaction, id));
        return positionTodo(transaction, { ...todo, groupId }, previousId);
      }),

    deleteTodo: (id) => deleteWithUndo({ id }),
    deleteCompletedTodos: (groupId) => deleteWithUndo({ groupId, done: 1 }),

    async addGroup(name) {
      const id = createId();
      await writeGroups((transaction, groups) =>
        writeTodoGroup(transaction, {
          id,
          name: parseGroupName(name, groups),
          sortOrder: (groups[0]?.sortOrder ?? 1) - 1,
        }),
      );
      return id;
    },

    renameGroup: (id, name) =>
      writeGroups(async (transaction, groups) => {
        const group = await readTodoGroup(transaction, id);
        const otherGroups = groups.filter((other) => other.id !== id);
        await writeTodoGroup(transaction, { ...group, name: parseGroupName(name, otherGroups) });
      }),

    moveGroup: (id, previousId) =>
      writeGroups(async (transaction, groups) => {
        const orderedGroups = insertAfter(groups, await readTodoGroup(transaction, id), previousId);
        for (const [sortOrder, group] of orderedGroups.entries()) {
          if (group.sortOrder !== sortOrder) await writeTodoGroup(transaction, { ...group, sortOrder });
        }
      }),

    async deleteGroup(id) {
      assertFeatureAccess('todo', dependencies);
      return write(TODO_TABLES, async (transaction) => {
        const group = await readTodoGroup(transaction, id);
        const todos = await deleteTodos(transaction, { groupId: id });
        await deleteTodoGroup(transaction, id);
        return () =>
          write(TODO_TABLES, async (undoTransaction) => {
            await writeTodoGroup(undoTransaction, group);
            await restoreTodos(undoTransaction, todos);
          });
      });
    },
  }));

  await watchTables(TODO_TABLES, refreshCollection);
  return store;
}
