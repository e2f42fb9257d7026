import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@/domain/text';
import type { TodoItem, TodoGroup } from '@/domain/todo';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { TextPromptSheet } from '@/shared/ui/TextPromptSheet';
import { useStores } from '@/stores/stores-context';
import { GroupMenuSheet } from './GroupMenuSheet';
import { TodoEditorSheet } from './TodoEditorSheet';

/** A `todo` sheet without a ToDo creates one. */
export type TodoSheet =
  | { kind: 'todo'; todo?: TodoItem }
  | { kind: 'newGroup' }
  | { kind: 'groupMenu'; group: TodoGroup }
  | { kind: 'renameGroup'; group: TodoGroup };

type TodoSheetsProps = {
  sheet: TodoSheet;
  /** The date that the list shows, which a new ToDo starts with. */
  date: string | null;
  onChange: (sheet: TodoSheet | null) => void;
  onTodoSaved: (groupId: string) => void;
  onGroupAdded: (groupId: string) => void;
};

export function TodoSheets({ sheet, date, onChange, onTodoSaved, onGroupAdded }: TodoSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { todoStore } = useStores();
  const { requireAccess } = useFeatureAccess('todo');
  const { addGroup, renameGroup } = todoStore.getState();
  const close = (): void => onChange(null);

  if (sheet.kind === 'todo') {
    return <TodoEditorSheet todo={sheet.todo} defaultDate={date} onSaved={onTodoSaved} onClose={close} />;
  }
  if (sheet.kind === 'groupMenu') {
    const { group } = sheet;
    const openRenameSheet = (): void => onChange({ kind: 'renameGroup', group });
    return <GroupMenuSheet group={group} onRename={openRenameSheet} onClose={close} />;
  }

  const renamedGroup = sheet.kind === 'renameGroup' ? sheet.group : null;

  async function saveName(name: string): Promise<void> {
    // If the trial ended while typing, this opens the paywall; the store then refuses, so the sheet keeps the name.
    requireAccess(() => undefined);
    if (renamedGroup) await renameGroup(renamedGroup.id, name);
    else onGroupAdded(await addGroup(name));
  }

  return (
    <TextPromptSheet
      title={t(renamedGroup ? 'common.rename' : 'todo.group.add')}
      label={t('todo.group.name')}
      placeholder={t('todo.group.placeholder')}
      defaultValue={renamedGroup?.name}
      lengthLimit={MAX_NAME_LENGTH}
      onSave={saveName}
      onClose={close}
    />
  );
}
