import { memo as memoize } from 'react';
import { StyleSheet } from 'react-native';
import type { MemoFilter, MemoListItem } from '@/database/memos';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { JournalSummary } from './JournalSummary';
import { MemoSummary } from './MemoSummary';

type MemoRowProps = {
  memo: MemoListItem;
  filter: MemoFilter;
  /** The journal shows a month heading above the row. */
  startsMonth: boolean;
  onPress: (memo: MemoListItem) => void;
  onLongPress: (memo: MemoListItem) => void;
};

export const MemoRow = memoize(function MemoRow({ memo, filter, startsMonth, onPress, onLongPress }: MemoRowProps) {
  const { formatMonth } = useFormatters();
  const journalDate = filter.kind === 'journal' ? memo.date : null;

  return (
    <>
      <Divider />
      {journalDate !== null && startsMonth && (
        <Text role="heading" variant="heading" style={styles.month}>
          {formatMonth(journalDate)}
        </Text>
      )}
      <Touchable
        onPress={() => onPress(memo)}
        onLongPress={() => onLongPress(memo)}
        style={[styles.row, journalDate === null ? styles.lines : styles.columns]}
      >
        {journalDate === null ? (
          <MemoSummary memo={memo} terms={filter.kind === 'search' ? filter.terms : []} />
        ) : (
          <JournalSummary entry={memo} date={journalDate} />
        )}
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  month: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  lines: { gap: 2 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
