import JournalIcon from '@material-symbols/svg-400/rounded/book_2.svg';
import MemoIcon from '@material-symbols/svg-400/rounded/edit_note.svg';
import NoMatchIcon from '@material-symbols/svg-400/rounded/search_off.svg';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { MemoListItem } from '@/database/memos';
import { PlanNotice } from '@/shared/notes/PlanNotice';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { EmptyState } from '@/shared/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/shared/ui/FloatingAddButton';
import { QueryView } from '@/shared/ui/QueryView';
import { useToday } from '@/stores/hooks';
import { MemoMenuSheet } from './MemoMenuSheet';
import { MemoRow } from './MemoRow';
import { useMemoPage, type MemoSection } from './use-memo-page';

type MemoListProps = { section: MemoSection; query: string; isSearchOpen: boolean };

/** Enough rows to fill the tallest phone. */
const INITIAL_ROW_COUNT = 12;
/** The visible viewport and one on each side. */
const WINDOW_VIEWPORT_COUNT = 3;

export function MemoList({ section, query, isSearchOpen }: MemoListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { requireAccess } = useFeatureAccess('memo');
  const { result, loadMore } = useMemoPage(section, query);
  const listRef = useRef<FlatList<MemoListItem>>(null);
  const [menuMemo, setMenuMemo] = useState<MemoListItem | null>(null);
  const isJournal = section === 'journal';
  const addAction = {
    label: t(isJournal ? 'memo.writeToday' : 'memo.addMemo'),
    onPress: () => requireAccess(() => navigation.navigate('MemoEditor', isJournal ? { date: today } : {})),
  };
  const openMemo = useCallback(
    ({ id, date }: MemoListItem) => navigation.navigate('MemoEditor', date === null ? { memoId: id } : { date }),
    [navigation],
  );

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const noMatchState = (
    <EmptyState icon={NoMatchIcon} title={t('memo.search.emptyTitle')} message={t('memo.search.emptyMessage')} />
  );
  const emptyState = (
    <EmptyState
      icon={isJournal ? JournalIcon : MemoIcon}
      title={t(`memo.empty.${section}Title`)}
      message={t(`memo.empty.${section}Message`)}
      action={addAction}
    />
  );

  return (
    <QueryView query={result}>
      {({ filter, items }) => (
        <>
          <FlatList
            ref={listRef}
            data={items}
            renderItem={({ item, index }) => (
              <MemoRow
                memo={item}
                filter={filter}
                startsMonth={item.date?.slice(0, 7) !== items[index - 1]?.date?.slice(0, 7)}
                onPress={openMemo}
                onLongPress={setMenuMemo}
              />
            )}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={WINDOW_VIEWPORT_COUNT}
            onEndReached={loadMore}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={items.length > 0 ? styles.content : styles.emptyContent}
            ListHeaderComponent={isSearchOpen ? null : <PlanNotice feature="memo" />}
            ListEmptyComponent={filter.kind === 'search' ? noMatchState : emptyState}
          />
          {items.length > 0 && !isSearchOpen && <FloatingAddButton {...addAction} />}
          {menuMemo && <MemoMenuSheet memo={menuMemo} onClose={() => setMenuMemo(null)} />}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyContent: { flexGrow: 1 },
});
