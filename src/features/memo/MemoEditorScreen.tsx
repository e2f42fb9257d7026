import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLatestMemo } from '@/database/memos';
import { useFormatters } from '@/shared/i18n/use-formatters';
import type { RootParamList } from '@/shared/navigation/routes';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { QueryView } from '@/shared/ui/QueryView';
import { Screen } from '@/shared/ui/Screen';
import { createId } from '@/stores/create-id';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { MemoEditor } from './MemoEditor';

export function MemoEditorScreen({ route }: NativeStackScreenProps<RootParamList, 'MemoEditor'>): ReactElement {
  const { date, memoId } = route.params;
  return (
    <Screen>
      <MemoLoader key={date ?? memoId} date={date} memoId={memoId} />
    </Screen>
  );
}

function MemoLoader({ date: journalDate, memoId }: RootParamList['MemoEditor']): ReactElement {
  const { t } = useTranslation();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const [key] = useState(() => ({ id: memoId ?? createId(), date: journalDate ?? null }));
  const title = key.date === null ? t('memo.title') : formatDateNear(key.date, today);
  // Read once: from then on the editor store follows the database.
  const query = useDatabaseQuery({
    key: ['memo', key],
    tables: [],
    read: async (database) => (await findLatestMemo(database, key)) ?? { ...key, body: '', isDraft: false },
  });

  return (
    <>
      {!query.isSuccess && <AppBar title={title} leading={<BackButton />} />}
      <QueryView query={query}>{(memo) => <MemoEditor title={title} memo={memo} />}</QueryView>
    </>
  );
}
