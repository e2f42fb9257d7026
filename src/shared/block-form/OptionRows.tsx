import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NotifyOffset } from '@/domain/block';
import { setEndsNextDay, updateContent, type DraftUpdate } from '@/domain/block-draft';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { NotifyOffsetRow } from './NotifyOffsetRow';

type OptionRowsProps = {
  endsNextDay: boolean;
  notifyOffset: NotifyOffset | null;
  savesPreset: boolean;
  onChangeDraft: (update: DraftUpdate) => void;
  onChangeSavesPreset: (savesPreset: boolean) => void;
};

export const OptionRows = memo(function OptionRows({
  endsNextDay,
  notifyOffset,
  savesPreset,
  onChangeDraft,
  onChangeSavesPreset,
}: OptionRowsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <SwitchRow
        title={t('blockEditor.endsNextDay')}
        isOn={endsNextDay}
        onChange={(isOn) => onChangeDraft((draft) => setEndsNextDay(draft, isOn))}
        style={styles.row}
      />
      <Divider />
      <NotifyOffsetRow
        value={notifyOffset}
        onChange={(offset) => onChangeDraft((draft) => updateContent(draft, { notifyOffset: offset }))}
        style={styles.row}
      />
      <Divider />
      <SwitchRow
        title={t('blockEditor.saveAsPreset')}
        isOn={savesPreset}
        onChange={onChangeSavesPreset}
        style={styles.row}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
