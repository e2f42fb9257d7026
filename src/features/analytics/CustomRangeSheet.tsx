import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countRangeDays, getEarliestCustomStart, MAX_CUSTOM_YEAR_COUNT } from '@/domain/analytics-period';
import type { DateRange } from '@/domain/calendar-date';
import { SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { RangeCalendar } from './RangeCalendar';
import { RangeEndpoints } from './RangeEndpoints';
import { RangeShortcuts } from './RangeShortcuts';

type CustomRangeSheetProps = { initialRange: DateRange; onSelect: (range: DateRange) => void; onClose: () => void };

export function CustomRangeSheet({ initialRange, onSelect, onClose }: CustomRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const [endpoint, setEndpoint] = useState<keyof DateRange>('from');
  const [month, setMonth] = useState(initialRange.from);
  const isTooLong = range.from < getEarliestCustomStart(range.to);

  function editRange(nextRange: DateRange, nextEndpoint: keyof DateRange): void {
    setRange(nextRange);
    setEndpoint(nextEndpoint);
    setMonth(nextRange[nextEndpoint]);
  }

  /** A date before the start always becomes the start, so the range is never reversed. */
  function selectDate(date: string): void {
    if (endpoint === 'to' && date >= range.from) {
      setRange({ from: range.from, to: date });
      return;
    }
    setRange({ from: date, to: date > range.to ? date : range.to });
    setEndpoint('to');
  }

  function applyRange(): void {
    onClose();
    onSelect(range);
  }

  return (
    <Sheet
      title={t('analytics.customRange.title')}
      onClose={onClose}
      contentStyle={styles.content}
      footer={
        <>
          {isTooLong && (
            <Banner isError message={t('analytics.customRange.tooLong', { yearCount: MAX_CUSTOM_YEAR_COUNT })} />
          )}
          <Button
            label={t('analytics.customRange.apply', { count: countRangeDays(range) })}
            isDisabled={isTooLong}
            onPress={applyRange}
          />
        </>
      }
    >
      <RangeShortcuts value={range} onSelect={(shortcutRange) => editRange(shortcutRange, 'from')} />
      <RangeEndpoints range={range} value={endpoint} onChange={(nextEndpoint) => editRange(range, nextEndpoint)} />
      <RangeCalendar range={range} month={month} onMonthChange={setMonth} onSelectDate={selectDate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
});
