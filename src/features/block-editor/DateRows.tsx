import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OPTION_ROW_STYLE } from '@/shared/block-form/OptionRows';
import { MonthPickerSheet } from '@/shared/donut-chart/MonthPickerSheet';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Divider } from '@/shared/ui/Divider';
import { ListRow } from '@/shared/ui/ListRow';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { useToday } from '@/stores/hooks';

type DateRowsProps = {
  date: string;
  /** Whether Save goes on to ask for more dates. */
  repeats: boolean;
  onChangeDate: (date: string) => void;
  onChangeRepeats: (repeats: boolean) => void;
};

/** The options that a dated block has and a template's block lacks. */
export function DateRows({ date, repeats, onChangeDate, onChangeRepeats }: DateRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Divider />
      <ListRow
        title={t('blockEditor.date')}
        value={formatDateNear(date, today)}
        onPress={() => setIsPickerOpen(true)}
        style={OPTION_ROW_STYLE}
      />
      <Divider />
      <SwitchRow
        title={t('blockEditor.repeat')}
        subtitle={repeats ? t('blockEditor.repeatHint') : undefined}
        isOn={repeats}
        onChange={onChangeRepeats}
        style={OPTION_ROW_STYLE}
      />
      {isPickerOpen && <MonthPickerSheet date={date} onSelect={onChangeDate} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
