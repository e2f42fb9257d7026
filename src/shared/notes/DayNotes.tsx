import TodoIcon from '@material-symbols/svg-400/rounded/checklist.svg';
import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import JournalIcon from '@material-symbols/svg-400/rounded/book_2.svg';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findLatestMemo, MEMO_TABLES } from '@/database/memos';
import type { Database } from '@/database/schema';
import { listTodosOnDate, TODO_TABLES } from '@/database/todos';
import { toPreviewLine } from '@/domain/memo';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { Icon, type IconSource } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useDatabaseQuery } from '@/stores/use-database-query';

type DaySummary = { todoCount: number; doneCount: number; nextTodoText: string | null; journalPreview: string | null };

async function readDaySummary(database: Database, date: string): Promise<DaySummary> {
  const [todos, entry] = await Promise.all([listTodosOnDate(database, date), findLatestMemo(database, { date })]);
  return {
    todoCount: todos.length,
    doneCount: todos.filter((todo) => todo.done).length,
    nextTodoText: todos.find((todo) => !todo.done)?.text ?? null,
    journalPreview: entry && toPreviewLine(entry.body),
  };
}

/** Two rows that lead to the ToDos and the journal entry of `date`. */
export function DayNotes({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary } = useDatabaseQuery({
    key: ['dayNotes', date],
    tables: [...TODO_TABLES, ...MEMO_TABLES],
    read: (database) => readDaySummary(database, date),
    enabled: useIsFocused(),
  });

  return (
    <View>
      <Divider />
      <NoteRow
        icon={TodoIcon}
        title={t('todo.title')}
        preview={summary && (summary.nextTodoText ?? t(summary.todoCount > 0 ? 'todo.day.allDone' : 'todo.day.none'))}
        value={summary?.todoCount ? t('todo.day.progress', { ...summary, count: summary.todoCount }) : undefined}
        onPress={() => navigation.navigate('Tabs', { screen: 'Todo', params: { date } })}
      />
      <NoteRow
        icon={JournalIcon}
        title={t('memo.journal')}
        preview={summary && (summary.journalPreview ?? t('memo.day.none'))}
        onPress={() => navigation.navigate('MemoEditor', { date })}
      />
    </View>
  );
}

type NoteRowProps = { icon: IconSource; title: string; preview?: string; value?: string; onPress: () => void };

/** Without a `preview` the row keeps its height, so the list does not jump when the data arrives. */
function NoteRow({ icon, title, preview = '\u00a0', value, onPress }: NoteRowProps): ReactElement {
  return (
    <>
      <Touchable onPress={onPress} style={styles.row}>
        <Icon source={icon} size={20} color="textSecondary" />
        <View style={styles.texts}>
          <Text>{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {preview}
          </Text>
        </View>
        {value && (
          <Text variant="caption" color="textSecondary" isTabular isCompact>
            {value}
          </Text>
        )}
        <Icon source={ChevronRightIcon} size={20} color="textSecondary" />
      </Touchable>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
