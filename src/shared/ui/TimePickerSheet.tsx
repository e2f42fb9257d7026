import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HOURS_PER_DAY, MINUTES_PER_HOUR, toLogicalMinute } from '@/domain/logical-day';
import { STEP_MINUTES } from '@/domain/minute-range';
import type { TimeParts } from '@/shared/i18n/formatters';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { useDayStartHour, useSetting } from '@/stores/hooks';
import { ChipGrid, type ChipGridProps } from './ChipGrid';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextButton } from './TextButton';

const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);
const HOURS_BY_PERIOD = [HOURS.slice(0, HOURS_PER_DAY / 2), HOURS.slice(HOURS_PER_DAY / 2)];
const MINUTES = Array.from({ length: MINUTES_PER_HOUR / STEP_MINUTES }, (_, index) => index * STEP_MINUTES);
const COLUMN_COUNT = 6;

/** Times are in minutes since midnight. */
export type TimeSelection = { clockMinute: number; onSelect: (clockMinute: number) => void };

type TimePickerSheetProps = TimeSelection & { title: string; onClose: () => void };

/** Picks an hour, then a minute, and closes. Done keeps the minute as it is. */
export function TimePickerSheet({ title, clockMinute, onSelect, onClose }: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatTimeParts } = useFormatters();
  const dayStartHour = useDayStartHour();
  const use12h = useSetting('use12h');
  const [hour, setHour] = useState(Math.floor(clockMinute / MINUTES_PER_HOUR));
  const minute = clockMinute % MINUTES_PER_HOUR;
  const formatHourParts = (clockHour: number): TimeParts =>
    formatTimeParts(toLogicalMinute(clockHour * MINUTES_PER_HOUR, dayStartHour));

  function selectMinute(selectedMinute: number): void {
    onClose();
    onSelect(hour * MINUTES_PER_HOUR + selectedMinute);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      headerTrailing={<TextButton label={t('common.done')} onPress={() => selectMinute(minute)} style={styles.done} />}
      contentStyle={styles.content}
    >
      <Text variant="title" align="center" isTabular>
        {formatClockTime(hour * MINUTES_PER_HOUR + minute)}
      </Text>
      {(use12h ? HOURS_BY_PERIOD : [HOURS]).map((hours) => (
        <LabelledGrid
          key={hours[0]}
          label={formatHourParts(hours[0]!).dayPeriod ?? t('common.hour')}
          options={hours}
          value={hour}
          formatOption={(option) => formatHourParts(option).digits.split(':')[0]!}
          onChange={setHour}
        />
      ))}
      <LabelledGrid
        label={t('common.minute')}
        options={MINUTES}
        value={minute}
        formatOption={(option) => `:${String(option).padStart(2, '0')}`}
        onChange={selectMinute}
      />
    </Sheet>
  );
}

function LabelledGrid(props: Omit<ChipGridProps, 'columnCount'>): ReactElement {
  return (
    <View>
      <Text variant="captionStrong" color="textSecondary">
        {props.label}
      </Text>
      <ChipGrid {...props} columnCount={COLUMN_COUNT} />
    </View>
  );
}

const styles = StyleSheet.create({
  done: { paddingRight: SPACING.md },
  content: { gap: SPACING.sm },
});
