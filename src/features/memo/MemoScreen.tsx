import CalendarIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import SearchIcon from '@material-symbols/svg-400/rounded/search.svg';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { countCodePoints } from '@/domain/text';
import { MAX_SEARCH_LENGTH } from '@/domain/text-search';
import { SPACING } from '@/shared/theme/tokens';
import { AppBar } from '@/shared/ui/AppBar';
import { Banner } from '@/shared/ui/Banner';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { TextButton } from '@/shared/ui/TextButton';
import { JournalCalendarSheet } from './JournalCalendarSheet';
import { MemoList } from './MemoList';
import { SearchField } from './SearchField';
import type { MemoSection } from './use-memo-page';

export function MemoScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<MemoSection>('journal');
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const query = useDeferredValue(searchText?.trim() ?? '');
  const closesSearchOnBack = useIsFocused() && searchText !== null;

  useEffect(() => {
    if (!closesSearchOnBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSearchText(null);
      return true;
    });
    return () => subscription.remove();
  }, [closesSearchOnBack]);

  return (
    <Screen>
      {searchText === null ? (
        <>
          <AppBar
            title={t('memo.title')}
            trailing={
              <>
                <IconButton icon={SearchIcon} label={t('memo.search.label')} onPress={() => setSearchText('')} />
                <IconButton icon={CalendarIcon} label={t('memo.chooseDate')} onPress={() => setIsCalendarOpen(true)} />
              </>
            }
          />
          <View style={styles.sections}>
            <SegmentedControl<MemoSection>
              options={[
                { value: 'journal', label: t('memo.journal') },
                { value: 'free', label: t('memo.freeMemos') },
              ]}
              value={section}
              onChange={setSection}
            />
          </View>
        </>
      ) : (
        <View style={styles.searchBar}>
          <SearchField hasText={searchText !== ''} onChange={setSearchText} />
          <TextButton label={t('common.cancel')} variant="body" onPress={() => setSearchText(null)} />
        </View>
      )}
      {countCodePoints(query) > MAX_SEARCH_LENGTH ? (
        <Banner
          isError
          message={t('common.errors.textTooLong', { maxLength: MAX_SEARCH_LENGTH })}
          style={styles.error}
        />
      ) : (
        <MemoList key={section} section={section} query={query} isSearchOpen={searchText !== null} />
      )}
      {isCalendarOpen && <JournalCalendarSheet onClose={() => setIsCalendarOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: 2,
    paddingBottom: SPACING.sm,
  },
  error: { marginHorizontal: SPACING.lg },
});
