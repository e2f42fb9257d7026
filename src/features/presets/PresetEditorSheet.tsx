import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/logical-day';
import { STEP_MINUTES } from '@/domain/minute-range';
import type { Preset, PresetContent } from '@/domain/preset';
import { MAX_TITLE_LENGTH } from '@/domain/text';
import { DurationChips } from '@/shared/block-form/DurationChips';
import { NotifyOffsetRow } from '@/shared/block-form/NotifyOffsetRow';
import { useBlankContent } from '@/shared/block-form/use-blank-content';
import { CategoryPicker } from '@/shared/category/CategoryPicker';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { MinuteSlider } from '@/shared/ui/MinuteSlider';
import { Sheet } from '@/shared/ui/Sheet';
import { TextField } from '@/shared/ui/TextField';
import { useSubmit } from '@/shared/ui/use-submit';
import { useStores } from '@/stores/stores-context';

type PresetEditorSheetProps = {
  /** Undefined for a new preset. */
  preset?: Preset;
  onClose: () => void;
};

export function PresetEditorSheet({ preset, onClose }: PresetEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getCategoryColor, getCategoryName } = useCategoryLookup();
  const { presetStore, toastStore } = useStores();
  const blankContent = useBlankContent();
  const [initialContent] = useState<PresetContent>(preset ?? { ...blankContent, durationMin: MINUTES_PER_HOUR });
  const [content, setContent] = useState(initialContent);

  const saving = useSubmit(() => presetStore.getState().savePreset(content, preset?.id).then(onClose));
  const deletion = useSubmit(async () => {
    const undo = await presetStore.getState().deletePreset(preset!.id);
    onClose();
    toastStore.getState().showToast({ message: t('blockEditor.deleted', { title: initialContent.title }), undo });
  });
  const errorMessage = saving.errorMessage ?? deletion.errorMessage;

  function changeContent(changes: Partial<PresetContent>): void {
    setContent({ ...content, ...changes });
    saving.clearError();
    deletion.clearError();
  }

  return (
    <Sheet
      title={t(preset ? 'presets.edit' : 'presets.add')}
      onClose={onClose}
      hasUnsavedChanges={JSON.stringify(content) !== JSON.stringify(initialContent)}
      headerTrailing={
        preset && <IconButton icon={DeleteIcon} color="danger" label={t('common.delete')} onPress={deletion.submit} />
      }
      footer={
        <>
          {errorMessage && <Banner isError message={errorMessage} />}
          <Button label={t('common.save')} onPress={saving.submit} />
        </>
      }
    >
      <TextField
        label={t('blockEditor.title')}
        isLabelHidden
        defaultValue={initialContent.title}
        placeholder={t('blockEditor.titlePlaceholder', { category: getCategoryName(content.categoryId) })}
        lengthLimit={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={(title) => changeContent({ title })}
      />
      <CategoryPicker value={content.categoryId} onChange={(categoryId) => changeContent({ categoryId })} />
      <View style={styles.duration}>
        <MinuteSlider
          label={t('blockEditor.duration')}
          value={content.durationMin}
          valueText={formatDuration(content.durationMin)}
          min={STEP_MINUTES}
          // A preset saved from an overnight block can be longer than a day.
          max={Math.max(MINUTES_PER_DAY, initialContent.durationMin)}
          color={getCategoryColor(content.categoryId)}
          onChange={(durationMin) => changeContent({ durationMin })}
        />
        <DurationChips value={content.durationMin} onChange={(durationMin) => changeContent({ durationMin })} />
      </View>
      <NotifyOffsetRow
        value={content.notifyOffset}
        onChange={(notifyOffset) => changeContent({ notifyOffset })}
        style={styles.notificationRow}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  duration: { gap: SPACING.xs },
  notificationRow: { paddingHorizontal: 0 },
});
