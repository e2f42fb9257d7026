import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Database, TableName } from '@/database/schema';
import { sumRevisions } from './database-store';
import { useStores } from './stores-context';

export type DatabaseQuery<Data> = {
  /** The query's name, followed by every value that `read` depends on. */
  key: readonly unknown[];
  tables: readonly TableName[];
  read: (database: Database) => Promise<Data>;
  /** Pass false while the screen is hidden, so that writes elsewhere do not pay for its query. */
  enabled?: boolean;
};

/** Reads again after each write to one of `tables`. The previous data stays until the new data arrives. */
export function useDatabaseQuery<Data>({ key, tables, read, enabled }: DatabaseQuery<Data>): UseQueryResult<Data> {
  const { databaseStore } = useStores();
  const latestRevision = useStore(databaseStore, (state) => (enabled === false ? null : sumRevisions(state, tables)));
  // A disabled query keeps its key, so that it reads again on return only if something was written meanwhile.
  const [revision, setRevision] = useState(latestRevision);
  if (latestRevision !== null && latestRevision !== revision) setRevision(latestRevision);

  return useQuery({
    queryKey: ['database', ...key, revision],
    queryFn: () => read(databaseStore.getState().database),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
