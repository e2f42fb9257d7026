import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { listMemos, MEMO_TABLES, type MemoFilter, type MemoListItem } from '@/database/memos';
import { parseSearchQuery } from '@/domain/text-search';
import { useDatabaseQuery } from '@/stores/use-database-query';

export type MemoSection = 'journal' | 'free';

export type MemoPage = { filter: MemoFilter; items: MemoListItem[] };

const FIRST_PAGE_SIZE = 40;

/** The newest memos of `section`, or of both sections when there is a `query`. `loadMore` doubles their number. */
export function useMemoPage(
  section: MemoSection,
  query: string,
): { result: UseQueryResult<MemoPage>; loadMore: () => void } {
  const [extension, setExtension] = useState({ query, limit: FIRST_PAGE_SIZE });
  const limit = extension.query === query ? extension.limit : FIRST_PAGE_SIZE;
  const result = useDatabaseQuery({
    key: ['memos', section, query, limit],
    tables: [...MEMO_TABLES, 'moods'],
    async read(database) {
      const filter: MemoFilter = query === '' ? { kind: section } : { kind: 'search', terms: parseSearchQuery(query) };
      return { filter, items: await listMemos(database, filter, limit) };
    },
    enabled: useIsFocused(),
  });

  function loadMore(): void {
    if (result.data?.items.length === limit) setExtension({ query, limit: 2 * limit });
  }

  return { result, loadMore };
}
