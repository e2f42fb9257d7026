import { useTranslation } from 'react-i18next';
import { countDaysBetween, type DateRange } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useToday } from '@/stores/hooks';

/** A date within half a year of today is unambiguous without its year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 182;

/** Returns a function that formats a range, with its years only where they are not evident. */
export function useRangeFormatter(): (range: DateRange) => string {
  const { i18n } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();

  return (range) => {
    const includesYear = countDaysBetween(range.from, today) > MAX_DAY_COUNT_WITHOUT_YEAR;
    // Two Japanese dates with 年, 月 and 日 do not fit one line on a small phone.
    if (includesYear && i18n.language === 'ja') return `${range.from} – ${range.to}`.replace(/-0?/g, '/');
    return formatDateRange(range, includesYear);
  };
}
