import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotifyOffset } from '@/domain/block';
import { setEndsNextDay, updateContent, type DraftUpdate } from '@/domain/block-draft';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { NotifyOffsetRow } from './NotifyOffsetRow';

export const OPTION_ROW_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 };

type OptionRowsProps = PropsWithChildren<{
  endsNextDay: boolean;
  notifyOffset: NotifyOffset | null;
  savesPreset: boolean;
  onChangeDraft: (update: DraftUpdate) => void;
  onChangeSavesPreset: (savesPreset: boolean) => void;
}>;

export const OptionRows = memo(function OptionRows({
  endsNextDay,
  notifyOffset,
  savesPreset,
  onChangeDraft,
  onChangeSavesPreset,
  children,
}: OptionRowsProps) {
  const { t } = useTranslation();
  return (
    <View>
      <SwitchRow
        title={t('blockEditor.endsNextDay')}
        isOn={endsNextDay}
        onChange={(isOn) => onChangeDraft((draft) => setEndsNextDay(draft, isOn))}
        style={OPTION_ROW_STYLE}
      />
      <Divider />
      <NotifyOffsetRow
        value={notifyOffset}
        onChange={(offset) => onChangeDraft((draft) => updateContent(draft, { notifyOffset: offset }))}
        style={OPTION_ROW_STYLE}
      />
      {children}
      <Divider />
      <SwitchRow
        title={t('blockEditor.saveAsPreset')}
        isOn={savesPreset}
        onChange={onChangeSavesPreset}
        style={OPTION_ROW_STYLE}
      />
    </View>
  );
});
