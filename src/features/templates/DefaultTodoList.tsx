import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import RemoveIcon from '@material-symbols/svg-400/rounded/close.svg';
import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '@/domain/template';
import { MAX_TODO_LENGTH } from '@/domain/text';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { SPACING } from '@/shared/theme/tokens';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { TextPromptSheet } from '@/shared/ui/TextPromptSheet';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useStores } from '@/stores/stores-context';

export function DefaultTodoList({ template: { id, defaultTodos } }: { template: Template }): ReactElement {
  const { t } = useTranslation();
  const { saveDefaultTodo, deleteDefaultTodo } = useStores().templateStore.getState();
  const { hasAccess, requireAccess } = useFeatureAccess('todo');
  const runUndoableAction = useUndoableAction();
  const [edited, setEdited] = useState<{ index: number; text?: string }>();

  const openEditor = (index: number): void => requireAccess(() => setEdited({ index, text: defaultTodos[index] }));

  return (
    <>
      <RowGroup
        title={t('templates.todos.title')}
        footnote={t(hasAccess ? 'templates.todos.note' : 'templates.todos.lockedNote')}
      >
        {defaultTodos.map((text, index) => (
          <View key={text} style={styles.row}>
            <ListRow title={text} trailing={null} onPress={() => openEditor(index)} style={styles.text} />
            <IconButton
              icon={RemoveIcon}
              size={18}
              color="textSecondary"
              label={t('templates.todos.remove', { text })}
              onPress={() => runUndoableAction(t('templates.todos.removed'), () => deleteDefaultTodo(id, text))}
            />
          </View>
        ))}
        <ListRow
          icon={hasAccess ? AddIcon : LockIcon}
          title={t('templates.todos.add')}
          color="accent"
          trailing={null}
          onPress={() => openEditor(defaultTodos.length)}
        />
      </RowGroup>
      {edited && (
        <TextPromptSheet
          title={t(edited.text === undefined ? 'templates.todos.newTitle' : 'templates.todos.editTitle')}
          label={t('templates.todos.label')}
          placeholder={t('templates.todos.placeholder')}
          defaultValue={edited.text}
          lengthLimit={MAX_TODO_LENGTH}
          onSave={(text) => saveDefaultTodo(id, text, edited.index)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  text: { flex: 1, paddingRight: 0 },
});
