import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getUpcomingWeeks, MAX_TARGET_DATE_COUNT } from '@/domain/block-copy';
import { listDatesOnWeekdays } from '@/domain/calendar-date';
import { DonutCalendar } from '@/shared/donut-chart/DonutCalendar';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';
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

/**
 * Picks dates and copies `contents` to them. A weekly pattern fills the calendar's selection, which the user can then
 * adjust date by date. `children` appear at the top.
 */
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
  const [dates, setDates] = useState<readonly string[]>([]);
  const [pattern, setPattern] = useState(INITIAL_PATTERN);

  const isOverLimit = dates.length > MAX_TARGET_DATE_COUNT;
  const outerDates = dates.filter((_, index) => index === 0 || index === dates.length - 1);
  const dateSeparator = dates.length > 2 ? t('templates.dates.rangeSeparator') : ' · ';
  const limitMessage = t('templates.dates.limit', { limit: MAX_TARGET_DATE_COUNT });

  function selectPattern(nextPattern: WeeklyPattern): void {
    const patternDates = listDatesOnWeekdays(
      getUpcomingWeeks(today, nextPattern.weekCount),
      nextPattern.weekdayIndexes,
    );
    setPattern(nextPattern);
    setDates(patternDates.filter((date) => date !== sourceDate));
  }

  function toggleDate(date: string): void {
    setDates(dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort());
  }

  const footer = (
    <>
      {isOverLimit ? (
        <Banner isError message={limitMessage} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center" isCompact>
          {dates.length > 0 ? outerDates.map(formatDate).join(dateSeparator) : limitMessage}
        </Text>
      )}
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
        {children}
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`templates.dates.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {mode === 'weekly' && <WeeklyFields value={pattern} onChange={selectPattern} />}
        <DonutCalendar
          initialMonth={sourceDate ?? today}
          selectedDates={dates}
          disabledDate={sourceDate}
          dateRole="checkbox"
          onPressDate={toggleDate}
        />
      </Sheet>
      {conflictSheet}
    </>
  );
}
