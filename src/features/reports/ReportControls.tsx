import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getReportRange,
  isLongRangeLevel,
  REPORT_LEVELS,
  stepReportDate,
  type ReportLevel,
} from '@/domain/report-period';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useRangeFormatter } from '@/shared/i18n/use-range-formatter';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { DatePickerSheet } from '@/shared/ui/DatePickerSheet';
import { PeriodStepper } from '@/shared/ui/PeriodStepper';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { useToday } from '@/stores/hooks';
import type { ReportSelection } from './use-report-selection';

type ReportControlsProps = { selection: ReportSelection; onSelect: (selection: ReportSelection) => void };

export const ReportControls = memo(function ReportControls({
  selection: { level, date },
  onSelect,
}: ReportControlsProps) {
  const { t } = useTranslation();
  const { formatDateNear, formatMonth, formatYear } = useFormatters();
  const formatRange = useRangeFormatter();
  const { hasAccess, requireAccess } = useFeatureAccess('longRangeReports');
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const range = getReportRange(level, date);
  const labels: Record<ReportLevel, string> = {
    day: formatDateNear(date, today),
    week: formatRange(range),
    month: formatMonth(date),
    year: formatYear(date),
  };

  const clampToToday = (otherDate: string): string => (otherDate < today ? otherDate : today);

  function stepPeriod(direction: -1 | 1): void {
    onSelect({ level, date: clampToToday(stepReportDate(level, date, direction)) });
  }

  function selectLevel(nextLevel: ReportLevel): void {
    const select = (): void => onSelect({ level: nextLevel, date: clampToToday(date) });
    if (isLongRangeLevel(nextLevel)) requireAccess(select);
    else select();
  }

  function selectToday(): void {
    setIsPickerOpen(false);
    onSelect({ level, date: today });
  }

  return (
    <View style={styles.controls}>
      <SegmentedControl
        options={REPORT_LEVELS.map((value) => ({
          value,
          label: t(`reports.levels.${value}`),
          isLocked: isLongRangeLevel(value) && !hasAccess,
        }))}
        value={level}
        onChange={selectLevel}
      />
      <PeriodStepper
        label={labels[level]}
        canStepForward={range.to < today}
        onStep={stepPeriod}
        onPressLabel={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={t('reports.chooseDate')}
          value={date}
          maxDate={today}
          footer={<Button label={t(`reports.current.${level}`)} variant="secondary" onPress={selectToday} />}
          onSelect={(pickedDate) => onSelect({ level, date: pickedDate })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg },
});
