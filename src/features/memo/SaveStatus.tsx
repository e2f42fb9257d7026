import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { countCodePoints, MAX_MEMO_LENGTH } from '@/domain/text';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Divider } from '@/shared/ui/Divider';
import { Text } from '@/shared/ui/Text';
import type { MemoEditorState, MemoEditorStore } from '@/stores/memo-editor-store';

/** Text that waits for the next autosave keeps the last status, so the line does not flicker while typing. */
function getStatus({ storedBody, isDraft, hasSaveFailed }: MemoEditorState) {
  if (hasSaveFailed) return 'unsaved';
  if (storedBody.trim() === '') return null;
  return isDraft ? 'savedAsDraft' : 'saved';
}

/** The editor's foot: whether the text is saved, its length, and what to do when it cannot be saved. */
export function SaveStatus({ editorStore }: { editorStore: MemoEditorStore }): ReactElement {
  const { t } = useTranslation();
  const state = useStore(editorStore);
  const status = getStatus(state);
  const length = countCodePoints(state.body);
  const excessLength = length - MAX_MEMO_LENGTH;

  return (
    <View>
      {state.hasSaveFailed ? (
        <Banner
          isError
          message={t('memo.editor.saveFailed')}
          action={{ label: t('common.retry'), onPress: () => void state.flush() }}
          style={styles.banner}
        />
      ) : (
        excessLength > 0 && (
          <Banner isError message={t('memo.editor.tooLong', { count: excessLength })} style={styles.banner} />
        )
      )}
      <Divider />
      <View style={styles.line}>
        <Text
          variant="caption"
          color={state.hasSaveFailed ? 'danger' : 'textSecondary'}
          isCompact
          style={styles.status}
        >
          {status && t(`memo.editor.${status}`)}
        </Text>
        <Text variant="caption" color={excessLength > 0 ? 'danger' : 'textSecondary'} isTabular isCompact>
          {t('memo.editor.length', { length, maxLength: MAX_MEMO_LENGTH })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  status: { flex: 1 },
});
