import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { isDateInRange } from '@/domain/calendar-date';
import { getReportRange, type ReportLevel } from '@/domain/report-period';
import type { TabParamList } from '@/shared/navigation/routes';
import { useToday } from '@/stores/hooks';

/** The report of `level` whose period contains `date`. */
export type ReportSelection = { level: ReportLevel; date: string };

/**
 * Starts on today's report, and adopts the route's parameters each time they arrive. A selection of the current
 * period follows today when the day rolls over.
 */
export function useReportSelection(): [ReportSelection, (selection: ReportSelection) => void] {
  const { params } = useRoute<RouteProp<TabParamList, 'Reports'>>();
  const today = useToday();
  const [selection, setSelection] = useState<ReportSelection>(params ?? { level: 'day', date: today });
  const [previous, setPrevious] = useState({ params, today });

  if (params !== previous.params || today !== previous.today) {
    setPrevious({ params, today });
    if (params && params !== previous.params) setSelection(params);
    else if (
      today !== previous.today &&
      isDateInRange(previous.today, getReportRange(selection.level, selection.date))
    ) {
      setSelection({ ...selection, date: today });
    }
  }
  return [selection, setSelection];
}
