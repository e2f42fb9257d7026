import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { DatePickerSheet } from '@/shared/ui/DatePickerSheet';
import { PeriodStepper } from '@/shared/ui/PeriodStepper';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { useToday } from '@/stores/hooks';

type DateFilterProps = { date: string | null; onChange: (date: string | null) => void };

/** Chooses between all ToDos, which is a null `date`, and those of one date. */
export function DateFilter({ date, onChange }: DateFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.filter}>
      <SegmentedControl
        options={[
          { value: null, label: t('todo.all') },
          { value: date ?? today, label: t('todo.byDate') },
        ]}
        value={date}
        onChange={onChange}
      />
      {date !== null && (
        <PeriodStepper
          label={date === today ? `${t('common.today')} · ${formatDateNear(date, today)}` : formatDateNear(date, today)}
          previousLabel={t('todo.previousDay')}
          nextLabel={t('todo.nextDay')}
          onStep={(direction) => onChange(addDays(date, direction))}
          onPressLabel={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <DatePickerSheet
          title={t('todo.chooseDate')}
          value={date}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
