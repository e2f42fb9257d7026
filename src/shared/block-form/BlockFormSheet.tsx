import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BlockContent } from '@/domain/block';
import {
  applyPreset,
  createDraft,
  isOvernight,
  needsNextDayConsent,
  updateContent,
  type DraftUpdate,
} from '@/domain/block-draft';
import { findEarliestOverlap } from '@/domain/minute-range';
import type { Preset } from '@/domain/preset';
import { MAX_TITLE_LENGTH } from '@/domain/text';
import { CategoryPicker } from '@/shared/category/CategoryPicker';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { TextField } from '@/shared/ui/TextField';
import { useSubmit } from '@/shared/ui/use-submit';
import { DraftStatus } from './DraftStatus';
import { OptionRows } from './OptionRows';
import { PresetChips } from './PresetChips';
import { TimeFields } from './TimeFields';

type BlockFormSheetProps = {
  initialContent: BlockContent;
  /** The other blocks of this day, and those of the next day shifted by 1440. */
  occupied: readonly BlockContent[];
  /** One line with the block's range, and the date or the template that it belongs to. */
  formatSummary: (content: BlockContent) => string;
  renderNote?: (content: BlockContent) => ReactNode;
  /** Shown among the form's own options. */
  extraRows?: ReactNode;
  /** Whether `extraRows` hold unsaved changes. */
  hasExtraChanges?: boolean;
  /** `content.endMin` exceeds 1440 for an overnight block, and `content.title` is as typed. */
  onSave: (content: BlockContent, savesPreset: boolean) => Promise<void>;
  /** Given for an existing block only. */
  onDelete?: () => Promise<void>;
  onClose: () => void;
};

/** The form for a block of a day or of a template. It closes itself once `onSave` or `onDelete` resolves. */
export function BlockFormSheet({
  initialContent,
  occupied,
  formatSummary,
  renderNote,
  extraRows,
  hasExtraChanges,
  onSave,
  onDelete,
  onClose,
}: BlockFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryName } = useCategoryLookup();
  const [initialDraft] = useState(() => createDraft(initialContent));
  const [draft, setDraft] = useState(initialDraft);
  const [savesPreset, setSavesPreset] = useState(false);
  // The title field is uncontrolled, so a preset fills it by remounting it.
  const [titleField, setTitleField] = useState({ key: 0, defaultValue: initialContent.title });
  const { content } = draft;
  const overlapping = findEarliestOverlap(content, occupied);

  const saving = useSubmit(() => onSave(content, savesPreset).then(onClose));
  const deletion = useSubmit(async () => onDelete?.().then(onClose));
  const { clearError: clearSaveError } = saving;
  const { clearError: clearDeleteError } = deletion;

  // These keep their identity, so that a moving slider re-renders only the fields that show the time.
  const changeDraft = useCallback(
    (update: DraftUpdate) => {
      setDraft(update);
      clearSaveError();
      clearDeleteError();
    },
    [clearSaveError, clearDeleteError],
  );
  const selectPreset = useCallback(
    (preset: Preset) => {
      changeDraft((current) => applyPreset(current, preset));
      setTitleField(({ key }) => ({ key: key + 1, defaultValue: preset.title }));
    },
    [changeDraft],
  );
  const selectCategory = useCallback(
    (categoryId: string) => changeDraft((current) => updateContent(current, { categoryId })),
    [changeDraft],
  );

  return (
    <Sheet
      title={t(onDelete ? 'blockEditor.editTitle' : 'blockEditor.newTitle')}
      onClose={onClose}
      hasUnsavedChanges={hasExtraChanges || JSON.stringify(content) !== JSON.stringify(initialDraft.content)}
      headerTrailing={
        onDelete && <IconButton icon={DeleteIcon} color="danger" label={t('common.delete')} onPress={deletion.submit} />
      }
      contentStyle={styles.content}
      footer={
        <>
          <DraftStatus
            draft={draft}
            occupied={occupied}
            overlapping={overlapping}
            errorMessage={saving.errorMessage ?? deletion.errorMessage}
            summary={formatSummary(content)}
            note={renderNote?.(content)}
            onChange={changeDraft}
          />
          <Button
            label={t('common.save')}
            isDisabled={overlapping !== undefined || needsNextDayConsent(draft)}
            onPress={saving.submit}
          />
        </>
      }
    >
      <PresetChips onSelect={selectPreset} />
      <TextField
        key={titleField.key}
        label={t('blockEditor.title')}
        isLabelHidden
        defaultValue={titleField.defaultValue}
        placeholder={t('blockEditor.titlePlaceholder', { category: getCategoryName(content.categoryId) })}
        lengthLimit={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={(title) => changeDraft((current) => updateContent(current, { title }))}
      />
      <CategoryPicker value={content.categoryId} onChange={selectCategory} />
      <TimeFields draft={draft} occupied={occupied} onChange={changeDraft} />
      <OptionRows
        endsNextDay={isOvernight(draft)}
        notifyOffset={content.notifyOffset}
        savesPreset={savesPreset}
        onChangeDraft={changeDraft}
        onChangeSavesPreset={setSavesPreset}
      >
        {extraRows}
      </OptionRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: 0 },
});
