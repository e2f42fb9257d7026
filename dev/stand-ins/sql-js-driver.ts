import type { Database } from 'sql.js';
import type { SqliteDriver, SqliteRow, SqliteValue } from '@/platform/sqlite-driver';

export type SqlJsDriver = SqliteDriver & {
  /** Makes writes reject, after `successCount` more of them have succeeded. */
  failWrites(successCount?: number): void;
  allowWrites(): void;
};

const WRITE_PATTERN = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;
const TRANSACTION_START_PATTERN = /^\s*begin\b/i;
const TRANSACTION_END_PATTERN = /^\s*(commit|rollback)\s*;?\s*$/i;

function runStatement(database: Database, sql: string, parameters: readonly SqliteValue[]): SqliteRow[] {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: SqliteRow[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as SqliteRow);
    return rows;
  } finally {
    statement.free();
  }
}

/** `export()` reopens the database, which resets the `foreign_keys` pragma. */
function exportDatabase(database: Database): Uint8Array {
  const [row] = runStatement(database, 'PRAGMA foreign_keys', []);
  const file = database.export();
  database.run(`PRAGMA foreign_keys = ${row?.foreign_keys}`);
  return file;
}

/** `saveFile` receives the database file after each committed write. */
export function createSqlJsDriver(database: Database, saveFile?: (file: Uint8Array) => Promise<void>): SqlJsDriver {
  let remainingWriteCount = Infinity;
  let isInTransaction = false;
  let hasUnsavedWrite = false;

  return {
    async execute(sql, parameters) {
      if (WRITE_PATTERN.test(sql)) {
        if (remainingWriteCount === 0) throw new Error('Injected write failure: database or disk is full');
        remainingWriteCount -= 1;
        hasUnsavedWrite = true;
      }
      const rows = runStatement(database, sql, parameters);
      if (TRANSACTION_START_PATTERN.test(sql)) isInTransaction = true;
      if (TRANSACTION_END_PATTERN.test(sql)) isInTransaction = false;
      if (saveFile && hasUnsavedWrite && !isInTransaction) {
        hasUnsavedWrite = false;
        await saveFile(exportDatabase(database));
      }
      return rows;
    },
    failWrites(successCount = 0) {
      remainingWriteCount = successCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}
