import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import HideKeyboardIcon from '@material-symbols/svg-400/rounded/keyboard_hide.svg';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { LatestMemo } from '@/domain/memo';
import { PlainTextInput } from '@/shared/notes/PlainTextInput';
import { PlanNotice } from '@/shared/notes/PlanNotice';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useExclusiveAction } from '@/shared/ui/use-exclusive-action';
import { createMemoEditorStore } from '@/stores/memo-editor-store';
import { useStores } from '@/stores/stores-context';
import { JournalDayStrip } from './JournalDayStrip';
import { SaveStatus } from './SaveStatus';
import { useAutosave } from './use-autosave';
import { useDeleteMemo } from './use-delete-memo';

export function MemoEditor({ title, memo }: { title: string; memo: Omit<LatestMemo, 'updatedAt'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const runExclusively = useExclusiveAction();
  const deleteMemo = useDeleteMemo();
  const { hasAccess, requireAccess } = useFeatureAccess('memo');
  const [editorStore] = useState(() => createMemoEditorStore(memo, stores));
  const isBlank = useStore(editorStore, ({ body }) => body.trim() === '');
  const reloadCount = useStore(editorStore, (state) => state.reloadCount);
  const [isInputFocused, setIsInputFocused] = useState(false);
  // Not subscribed: the input holds the text while it is typed, so a keystroke renders only the status line.
  const { body, setBody, flush } = editorStore.getState();
  const isJournal = memo.date !== null;

  useAutosave(editorStore, hasAccess);

  async function deleteAndLeave(): Promise<void> {
    // The button stays on screen during the closing transition, and a second delete would replace the Undo.
    if (!navigation.isFocused()) return;
    // Saving first lets Undo bring back the last keystrokes too.
    if (!(await flush())) return;
    await deleteMemo(memo);
    navigation.goBack();
  }

  return (
    <>
      <AppBar
        title={title}
        leading={<BackButton />}
        trailing={
          <>
            {/* A multiline input has no key that closes the iOS keyboard. */}
            {hasAccess && isInputFocused && (
              <IconButton icon={HideKeyboardIcon} label={t('memo.editor.hideKeyboard')} onPress={Keyboard.dismiss} />
            )}
            {!isBlank && (
              <IconButton
                icon={DeleteIcon}
                label={t(isJournal ? 'memo.deleteEntry' : 'memo.deleteMemo')}
                onPress={() => requireAccess(() => runExclusively(deleteAndLeave))}
              />
            )}
          </>
        }
      />
      {memo.date !== null && <JournalDayStrip date={memo.date} />}
      {hasAccess ? (
        <PlainTextInput
          key={reloadCount}
          label={t(isJournal ? 'memo.editor.journalLabel' : 'memo.editor.memoLabel')}
          placeholder={t(isJournal ? 'memo.editor.journalPlaceholder' : 'memo.editor.memoPlaceholder')}
          defaultValue={body}
          autoFocus={isBlank}
          multiline
          textAlignVertical="top"
          onChangeText={setBody}
          onFocus={() => setIsInputFocused(true)}
          onBlur={() => setIsInputFocused(false)}
          style={[styles.page, styles.text]}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.readOnlyContent}>
          <PlanNotice feature="memo" />
          <Touchable
            onPress={() => stores.sheetStore.getState().openPaywall({ feature: 'memo' })}
            style={[styles.readOnlyContent, styles.page]}
          >
            <Text selectable color={isBlank ? 'textSecondary' : 'text'} style={styles.text}>
              {isBlank ? t('memo.editor.noText') : body}
            </Text>
          </Touchable>
        </ScrollView>
      )}
      <SaveStatus editorStore={editorStore} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  text: { fontSize: 16, lineHeight: 26 },
  readOnlyContent: { flexGrow: 1 },
});
