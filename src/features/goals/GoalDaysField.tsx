import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAY_MASKS, DAY_PRESETS, findDayPreset, toDayMask, toWeekdayIndexes, type DayPreset } from '@/domain/goal';
import { SPACING } from '@/shared/theme/tokens';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';
import { WeekdayChips } from '@/shared/ui/WeekdayChips';

const SEGMENTS = [...DAY_PRESETS, 'custom'] as const;

type GoalDaysFieldProps = { label: string; days: number; onChange: (days: number) => void };

export const GoalDaysField = memo(function GoalDaysField({ label, days, onChange }: GoalDaysFieldProps) {
  const { t } = useTranslation();
  const [isCustomSelected, setIsCustomSelected] = useState(false);

  function selectSegment(segment: DayPreset | 'custom'): void {
    setIsCustomSelected(segment === 'custom');
    if (segment !== 'custom') onChange(DAY_MASKS[segment]);
  }

  return (
    <View role="group" aria-label={label}>
      <Text variant="captionStrong" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`goals.days.${value}`) }))}
        value={isCustomSelected ? 'custom' : (findDayPreset(days) ?? 'custom')}
        onChange={selectSegment}
      />
      <WeekdayChips value={toWeekdayIndexes(days)} onChange={(indexes) => onChange(toDayMask(indexes))} />
    </View>
  );
});

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.xs },
});
