import { createSqliteDriver } from '@/platform/native/sqlite-driver';

const mockNativeState = { isOpen: false, canOpen: true, statements: [] as string[] };

// Mirrors nitro-sqlite's process-wide connection table: `open` throws when it is open, and `close` when it is not.
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: {
    native: {
      close() {
        if (!mockNativeState.isOpen) throw new Error('Database is not open');
        mockNativeState.isOpen = false;
      },
    },
  },
  open() {
    if (mockNativeState.isOpen || !mockNativeState.canOpen) throw new Error('Database cannot be opened');
    mockNativeState.isOpen = true;
    return {
      execute: (sql: string) => mockNativeState.statements.push(sql),
      async executeAsync(sql: string, [value]: unknown[]) {
        mockNativeState.statements.push(sql);
        return { rows: { _array: [{ value }] } };
      },
    };
  },
}));

beforeEach(() => {
  Object.assign(mockNativeState, { isOpen: false, canOpen: true, statements: [] });
});

test('returns the rows of a statement after a cold start', async () => {
  expect(await createSqliteDriver().execute('SELECT ? AS value', [1])).toEqual([{ value: 1 }]);
});

test('moves temporary storage to memory before the first statement', async () => {
  await createSqliteDriver().execute('SELECT 1', []);
  expect(mockNativeState.statements).toEqual(['PRAGMA temp_store = MEMORY', 'SELECT 1']);
});

test('opens the database again after a JavaScript reload', async () => {
  await createSqliteDriver().execute('SELECT ? AS value', [1]);
  expect(await createSqliteDriver().execute('SELECT ? AS value', [2])).toEqual([{ value: 2 }]);
});

test('reports a failure to open as a rejected statement', async () => {
  mockNativeState.canOpen = false;
  const driver = createSqliteDriver();
  await expect(driver.execute('SELECT 1', [])).rejects.toThrow('Database cannot be opened');
});
