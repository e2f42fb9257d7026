import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TODO_LENGTH, parseLine } from '@/domain/text';
import type { TodoItem } from '@/domain/todo';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { useTemplates } from '@/shared/templates/use-templates';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { DatePickerSheet } from '@/shared/ui/DatePickerSheet';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useSubmit } from '@/shared/ui/use-submit';
import { useUndoableAction } from '@/shared/ui/use-undoable-action';
import { useStores } from '@/stores/stores-context';
import { DateChips } from './DateChips';
import { useTodoCollection } from './use-todo-collection';

type TodoEditorSheetProps = {
  /** Without it the sheet creates a ToDo. */
  todo?: TodoItem;
  defaultDate: string | null;
  onSaved: (groupId: string) => void;
  onClose: () => void;
};

export function TodoEditorSheet({ todo, defaultDate, onSaved, onClose }: TodoEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { requireAccess } = useFeatureAccess('todo');
  const runUndoableAction = useUndoableAction();
  const { addTodo, updateTodo, deleteTodo, addGroup } = useStores().todoStore.getState();
  const { groups } = useTodoCollection();
  const templates = useTemplates();
  const defaultGroupName = t('todo.group.defaultName');
  // A new ToDo does not default to a template's group. A null id stands for the default group, which saving creates.
  const defaultGroup = groups.find(
    ({ name }) => name === defaultGroupName || !templates.some((template) => template.name === name),
  );
  const groupOptions = defaultGroup ? groups : [{ id: null, name: defaultGroupName }, ...groups];
  const [initial] = useState(todo ?? { text: '', date: defaultDate, groupId: defaultGroup?.id ?? null });
  const [text, setText] = useState(initial.text);
  const [date, setDate] = useState(initial.date);
  const [groupId, setGroupId] = useState(initial.groupId);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const { submit, errorMessage, clearError } = useSubmit(async () => {
    // The text is checked first, so that a refused ToDo does not create the default group.
    const line = parseLine(text, MAX_TODO_LENGTH);
    const content = { text: line, date, groupId: groupId ?? defaultGroup?.id ?? (await addGroup(defaultGroupName)) };
    await (todo ? updateTodo(todo.id, content) : addTodo(content));
    onSaved(content.groupId);
    onClose();
  });
  const save = (): void => requireAccess(submit);

  function deleteAndClose({ id }: TodoItem): void {
    onClose();
    runUndoableAction(t('todo.deleted'), () => deleteTodo(id));
  }

  return (
    <>
      <Sheet
        title={t(todo ? 'todo.editTitle' : 'todo.newTitle')}
        onClose={onClose}
        hasUnsavedChanges={text !== initial.text || date !== initial.date || groupId !== initial.groupId}
        headerTrailing={
          todo && (
            <IconButton
              icon={DeleteIcon}
              color="danger"
              label={t('common.delete')}
              onPress={() => requireAccess(() => deleteAndClose(todo))}
            />
          )
        }
        footer={<Button label={t('common.save')} onPress={save} />}
      >
        <TextField
          label={t('todo.title')}
          isLabelHidden
          placeholder={t('todo.placeholder')}
          defaultValue={initial.text}
          lengthLimit={MAX_TODO_LENGTH}
          error={errorMessage}
          autoFocus={!todo}
          multiline
          textAlignVertical="top"
          style={styles.input}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={(nextText) => {
            setText(nextText);
            clearError();
          }}
          onSubmitEditing={save}
        />
        <ChipField label={t('todo.date')}>
          <DateChips date={date} onChange={setDate} onOpenCalendar={() => setIsCalendarOpen(true)} />
        </ChipField>
        {groupOptions.length > 1 && (
          <ChipField label={t('todo.group.title')}>
            {groupOptions.map(({ id, name }) => (
              <Chip
                key={id ?? name}
                role="radio"
                label={name}
                isSelected={id === groupId}
                onPress={() => setGroupId(id)}
              />
            ))}
          </ChipField>
        )}
      </Sheet>
      {isCalendarOpen && (
        <DatePickerSheet
          title={t('todo.chooseDate')}
          value={date}
          onSelect={setDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

function ChipField({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
