import { countDaysBetween, type DateRange } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useToday } from '@/stores/hooks';

/** A date within half a year of today is unambiguous without its year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 182;

/** Returns a function that formats a range, with its years only where they are not evident. */
export function useRangeFormatter(): (range: DateRange) => string {
  const { formatDateRange } = useFormatters();
  const today = useToday();
  return (range) => formatDateRange(range, countDaysBetween(range.from, today) > MAX_DAY_COUNT_WITHOUT_YEAR);
}
