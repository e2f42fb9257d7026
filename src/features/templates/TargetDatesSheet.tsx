import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getUpcomingWeeks, listDatesOnWeekdays, MAX_TARGET_DATE_COUNT } from '@/domain/block-copy';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';
import { TargetCalendar } from './TargetCalendar';
import { useCopyFlow, type CopyRequest } from './use-copy-flow';
import { WeeklyFields, type WeeklyPattern } from './WeeklyFields';

const MODES = ['calendar', 'weekly'] as const;
const INITIAL_PATTERN: WeeklyPattern = { weekdayIndexes: [], weekCount: 4 };

type TargetDatesSheetProps = PropsWithChildren<
  Omit<CopyRequest, 'dates'> & {
    title: string;
    /** The date that is being copied, which cannot be a target. */
    sourceDate?: string;
    getSubmitLabel: (dateCount: number) => string;
    onClose: () => void;
  }
>;

/** Picks dates on a calendar or by weekday, and copies `contents` to them. `children` appear below the picker. */
export function TargetDatesSheet({
  title,
  contents,
  sourceDate,
  getSubmitLabel,
  writeCopy,
  onClose,
  children,
}: TargetDatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { startCopy, conflictSheet } = useCopyFlow(onClose);
  const [mode, setMode] = useState<(typeof MODES)[number]>('calendar');
  const [pickedDates, setPickedDates] = useState<readonly string[]>([]);
  const [pattern, setPattern] = useState(INITIAL_PATTERN);

  const weeklyDates = listDatesOnWeekdays(getUpcomingWeeks(today, pattern.weekCount), pattern.weekdayIndexes);
  const dates = mode === 'calendar' ? pickedDates : weeklyDates.filter((date) => date !== sourceDate);
  const isOverLimit = dates.length > MAX_TARGET_DATE_COUNT;
  const outerDates = dates.filter((_, index) => index === 0 || index === dates.length - 1);

  function toggleDate(date: string): void {
    setPickedDates((picked) =>
      picked.includes(date) ? picked.filter((other) => other !== date) : [...picked, date].sort(),
    );
  }

  const footer = (
    <>
      {isOverLimit && <Banner isError message={t('templates.dates.limit', { limit: MAX_TARGET_DATE_COUNT })} />}
      <Text variant="caption" color="textSecondary" align="center" isCompact>
        {dates.length > 0
          ? outerDates.map(formatDate).join(dates.length > 2 ? ' … ' : ' · ')
          : t('templates.dates.limit', { limit: MAX_TARGET_DATE_COUNT })}
      </Text>
      <Button
        label={dates.length > 0 ? getSubmitLabel(dates.length) : t('templates.dates.none')}
        isDisabled={dates.length === 0 || isOverLimit}
        onPress={() => startCopy({ contents, dates, writeCopy })}
      />
    </>
  );

  return (
    <>
      <Sheet title={title} footer={footer} onClose={onClose}>
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`templates.dates.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'calendar' ? (
          <TargetCalendar
            initialMonth={sourceDate ?? today}
            selectedDates={pickedDates}
            disabledDate={sourceDate}
            onToggle={toggleDate}
          />
        ) : (
          <WeeklyFields value={pattern} onChange={setPattern} />
        )}
        {children}
      </Sheet>
      {conflictSheet}
    </>
  );
}
