import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Chip } from '@/shared/ui/Chip';
import { useToday } from '@/stores/hooks';

type DateChipsProps = { date: string | null; onChange: (date: string | null) => void; onOpenCalendar: () => void };

export function DateChips({ date, onChange, onOpenCalendar }: DateChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const shortcuts = [
    { value: null, label: t('todo.noDate') },
    { value: today, label: t('common.today') },
    { value: addDays(today, 1), label: t('todo.tomorrow') },
  ];
  const isOtherDate = date !== null && shortcuts.every(({ value }) => value !== date);

  return (
    <>
      {shortcuts.map(({ value, label }) => (
        <Chip key={label} role="radio" label={label} isSelected={value === date} onPress={() => onChange(value)} />
      ))}
      <Chip
        role="radio"
        label={isOtherDate ? formatDateNear(date, today) : t('todo.otherDate')}
        isSelected={isOtherDate}
        onPress={onOpenCalendar}
      />
    </>
  );
}
