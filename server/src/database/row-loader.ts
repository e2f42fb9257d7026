import DataLoader from 'dataloader';

/**
 * Combines the lookups that arrive in one event loop iteration into a single query. Nothing is cached, so a change
 * made by another instance is visible to the next request.
 */
export function createRowLoader<Row>(
  selectRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): DataLoader<string, Row | undefined> {
  return new DataLoader(
    async (keys) => {
      const rowsByKey = new Map((await selectRows(keys)).map((row) => [getKey(row), row]));
      return keys.map((key) => rowsByKey.get(key));
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
}
