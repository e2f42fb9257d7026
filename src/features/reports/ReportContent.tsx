import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { readReportDays, readReportPeriod, REPORT_TABLES } from '@/database/reports';
import type { Database } from '@/database/schema';
import { addDays, DAYS_PER_WEEK, isDateInRange } from '@/domain/calendar-date';
import { getReportRange, type PeriodLevel, type ReportDay, type ReportPeriod } from '@/domain/report-period';
import { SPACING } from '@/shared/theme/tokens';
import { QueryView } from '@/shared/ui/QueryView';
import { ScreenScrollView } from '@/shared/ui/Screen';
import { StaleView } from '@/shared/ui/StaleView';
import { useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { DayReport } from './DayReport';
import { PeriodReport } from './PeriodReport';
import type { ReportSelection } from './use-report-selection';

/** Carries its level, because the previous report stays on screen while the next one loads. */
type Report =
  { level: 'day'; day: ReportDay; previousDays: ReportDay[] } | { level: PeriodLevel; period: ReportPeriod };

async function readReport(database: Database, { level, date }: ReportSelection, today: string): Promise<Report> {
  if (level !== 'day') return { level, period: await readReportPeriod(database, getReportRange(level, date), today) };
  const days = await readReportDays(database, { from: addDays(date, -DAYS_PER_WEEK), to: date });
  return { level, day: days.at(-1)!, previousDays: days.slice(0, -1) };
}

function isReportOf(report: Report, { level, date }: ReportSelection): boolean {
  if (report.level !== level) return false;
  return report.level === 'day' ? report.day.date === date : isDateInRange(date, report.period.range);
}

type ReportContentProps = { selection: ReportSelection; onSelect: (selection: ReportSelection) => void };

function ReportView({ report, selection, onSelect }: ReportContentProps & { report: Report }): ReactElement {
  // A new report renders at low priority, so that a tap interrupts it.
  const deferredReport = useDeferredValue(report);

  // A new level starts at the top. A step within a level keeps the scroll position, to compare one card across periods.
  return (
    <StaleView isStale={!isReportOf(deferredReport, selection)} style={styles.fill}>
      <ScreenScrollView key={deferredReport.level} contentContainerStyle={styles.content}>
        {deferredReport.level === 'day' ? (
          <DayReport {...deferredReport} />
        ) : (
          <PeriodReport {...deferredReport} onSelect={onSelect} />
        )}
      </ScreenScrollView>
    </StaleView>
  );
}

export const ReportContent = memo(function ReportContent({ selection, onSelect }: ReportContentProps) {
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['report', selection.level, getReportRange(selection.level, selection.date).from, today],
    tables: REPORT_TABLES,
    read: (database) => readReport(database, selection, today),
    enabled: useIsFocused(),
  });

  return (
    <QueryView query={query}>
      {(report) => <ReportView report={report} selection={selection} onSelect={onSelect} />}
    </QueryView>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: SPACING.xs },
});
