import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DURATION_CHOICES } from '@/domain/block-draft';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Chip } from '@/shared/ui/Chip';

/** Below this screen width, at normal text size, eight labels do not fit on one line. */
const MIN_SINGLE_ROW_WIDTH = 375;

type DurationChipsProps = { value: number; onChange: (durationMin: number) => void };

export const DurationChips = memo(function DurationChips({ value, onChange }: DurationChipsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isSingleRow = useSafeAreaFrame().width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  return (
    <View role="radiogroup" aria-label={t('blockEditor.duration')} style={styles.chips}>
      {DURATION_CHOICES.map((duration) => (
        <View key={duration} style={[styles.cell, { width: isSingleRow ? '12.5%' : '25%' }]}>
          <Chip
            role="radio"
            label={formatDuration(duration)}
            isSelected={duration === value}
            isStretched
            onPress={() => onChange(duration)}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { flexDirection: 'row', paddingHorizontal: 2 },
});
