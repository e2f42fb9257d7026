import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findFirstBlockDate } from '@/database/blocks';
import {
  countRangeDays,
  getEarliestCustomStart,
  getRangeEndingOn,
  MAX_CUSTOM_YEAR_COUNT,
} from '@/domain/analytics-period';
import { getYearRange, type DateRange } from '@/domain/calendar-date';
import { SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Sheet } from '@/shared/ui/Sheet';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { RangeCalendar } from './RangeCalendar';
import { RangeEndpoints } from './RangeEndpoints';

const SHORTCUT_DAY_COUNT = 90;

type CustomRangeSheetProps = { initialRange: DateRange; onSelect: (range: DateRange) => void; onClose: () => void };

function useShortcuts(): { label: string; range: DateRange }[] {
  const { t } = useTranslation();
  const today = useToday();
  const { data: firstDate } = useDatabaseQuery({
    key: ['firstBlockDate'],
    tables: ['blocks'],
    read: findFirstBlockDate,
  });

  const shortcuts = [
    {
      label: t('analytics.customRange.lastDays', { dayCount: SHORTCUT_DAY_COUNT }),
      range: getRangeEndingOn(today, SHORTCUT_DAY_COUNT),
    },
    { label: t('analytics.customRange.thisYear'), range: { from: getYearRange(today).from, to: today } },
  ];
  if (!firstDate || firstDate > today) return shortcuts;
  const earliestStart = getEarliestCustomStart(today);
  const longestShortcut =
    firstDate < earliestStart
      ? {
          label: t('analytics.customRange.lastYears', { yearCount: MAX_CUSTOM_YEAR_COUNT }),
          range: { from: earliestStart, to: today },
        }
      : { label: t('analytics.customRange.allTime'), range: { from: firstDate, to: today } };
  return [...shortcuts, longestShortcut];
}

export function CustomRangeSheet({ initialRange, onSelect, onClose }: CustomRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const shortcuts = useShortcuts();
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
      <View style={styles.shortcuts}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            isSelected={shortcut.range.from === range.from && shortcut.range.to === range.to}
            onPress={() => editRange(shortcut.range, 'from')}
          />
        ))}
      </View>
      <RangeEndpoints range={range} value={endpoint} onChange={(nextEndpoint) => editRange(range, nextEndpoint)} />
      <RangeCalendar range={range} month={month} onMonthChange={setMonth} onSelectDate={selectDate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
