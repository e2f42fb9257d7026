import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findFirstBlockDate } from '@/database/blocks';
import { getEarliestCustomStart, getRangeEndingOn, MAX_CUSTOM_YEAR_COUNT } from '@/domain/analytics-period';
import { getYearRange, type DateRange } from '@/domain/calendar-date';
import { Chip } from '@/shared/ui/Chip';
import { CHIP_GAP } from '@/shared/ui/ChipScrollView';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';

const SHORTCUT_DAY_COUNT = 90;

type RangeShortcutsProps = { value: DateRange; onSelect: (range: DateRange) => void };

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

export function RangeShortcuts({ value, onSelect }: RangeShortcutsProps): ReactElement {
  const shortcuts = useShortcuts();

  return (
    <View style={styles.chips}>
      {shortcuts.map(({ label, range }) => (
        <Chip
          key={label}
          label={label}
          isSelected={range.from === value.from && range.to === value.to}
          onPress={() => onSelect(range)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
});
