import { countDaysBetween, type DateRange } from '@/domain/calendar-date';
import { useToday } from '@/stores/hooks';
import { useFormatters } from './use-formatters';
import { useLanguage } from './use-language';

/** A date within half a year of today is unambiguous without its year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 182;

/** Returns a function that formats a range, with its years only where they are not evident. */
export function useRangeFormatter(): (range: DateRange) => string {
  const language = useLanguage();
  const { formatDateRange } = useFormatters();
  const today = useToday();

  return (range) => {
    const includesYear = countDaysBetween(range.from, today) > MAX_DAY_COUNT_WITHOUT_YEAR;
    // Two Japanese dates with 年, 月 and 日 do not fit one line on a small phone.
    if (includesYear && language === 'ja') return `${range.from} – ${range.to}`.replace(/-0?/g, '/');
    return formatDateRange(range, includesYear);
  };
}
