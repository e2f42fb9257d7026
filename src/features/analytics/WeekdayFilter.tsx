import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '@/shared/theme/tokens';
import { WeekdayChips } from '@/shared/ui/WeekdayChips';

type WeekdayFilterProps = { value: readonly number[]; onChange: (weekdayIndexes: readonly number[]) => void };

export const WeekdayFilter = memo(function WeekdayFilter({ value, onChange }: WeekdayFilterProps) {
  const { t } = useTranslation();

  return (
    <View role="group" aria-label={t('analytics.weekdays')} style={styles.row}>
      <WeekdayChips value={value} onChange={onChange} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: SCREEN_MARGIN },
});
