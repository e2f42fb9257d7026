import AddGroupIcon from '@material-symbols/svg-400/rounded/playlist_add.svg';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { TabParamList } from '@/shared/navigation/routes';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { AppBar } from '@/shared/ui/AppBar';
import { IconButton } from '@/shared/ui/IconButton';
import { QueryView } from '@/shared/ui/QueryView';
import { Screen } from '@/shared/ui/Screen';
import { useStores } from '@/stores/stores-context';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { DateFilter } from './DateFilter';
import { TodoList } from './TodoList';
import { TodoSheets, type TodoSheet } from './TodoSheets';
import { useTodoViewStore } from './use-todo-view-store';

export function TodoScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Todo'>): ReactElement {
  const { t } = useTranslation();
  const { todoStore } = useStores();
  const { requireAccess } = useFeatureAccess('todo');
  const date = route.params?.date ?? null;
  const viewStore = useTodoViewStore();
  const listRef = useRef<FlatList<string>>(null);
  const [sheet, setSheet] = useState<TodoSheet | null>(null);
  // The query gives the first load its states. The store keeps the collection current after that.
  const firstLoad = useDatabaseQuery({ key: ['todos'], tables: [], read: todoStore.getState().loadCollection });

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [date]);

  function composeInNewGroup(groupId: string): void {
    // A closing sheet dismisses the keyboard, so it has to close before the composer takes the focus.
    setSheet(null);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    viewStore.getState().openComposer(groupId);
  }

  return (
    <Screen>
      <AppBar
        title={t('todo.title')}
        trailing={
          <IconButton
            icon={AddGroupIcon}
            label={t('todo.group.add')}
            onPress={() => requireAccess(() => setSheet({ kind: 'newGroup' }))}
          />
        }
      />
      <DateFilter date={date} onChange={(nextDate) => navigation.setParams({ date: nextDate ?? undefined })} />
      <QueryView query={firstLoad}>
        {() => <TodoList date={date} viewStore={viewStore} listRef={listRef} onOpenSheet={setSheet} />}
      </QueryView>
      {sheet && firstLoad.isSuccess && (
        <TodoSheets
          sheet={sheet}
          date={date}
          onChange={setSheet}
          onTodoSaved={viewStore.getState().expandGroup}
          onGroupAdded={composeInNewGroup}
        />
      )}
    </Screen>
  );
}
