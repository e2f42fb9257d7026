import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { Text } from '@/shared/ui/Text';
import { WeekdayChips } from '@/shared/ui/WeekdayChips';

export type WeeklyPattern = { weekdayIndexes: readonly number[]; weekCount: number };

/** Every day of the longest choice stays within `MAX_TARGET_DATE_COUNT`. */
const WEEK_COUNTS = [1, 2, 4, 8, 12];

type WeeklyFieldsProps = { value: WeeklyPattern; onChange: (pattern: WeeklyPattern) => void };

export function WeeklyFields({ value, onChange }: WeeklyFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View role="group" aria-label={t('templates.dates.weekdays')} style={styles.field}>
        <Text variant="captionStrong" color="textSecondary">
          {t('templates.dates.weekdays')}
        </Text>
        <WeekdayChips
          value={value.weekdayIndexes}
          onChange={(weekdayIndexes) => onChange({ ...value, weekdayIndexes })}
        />
      </View>
      <View role="radiogroup" aria-label={t('templates.dates.weeks')} style={styles.field}>
        <Text variant="captionStrong" color="textSecondary">
          {t('templates.dates.weeks')}
        </Text>
        <View style={styles.chips}>
          {WEEK_COUNTS.map((weekCount) => (
            <Chip
              key={weekCount}
              role="radio"
              label={t('templates.dates.weekChip', { weekCount })}
              accessibilityLabel={t('templates.dates.weekCount', { count: weekCount })}
              isSelected={weekCount === value.weekCount}
              isStretched
              onPress={() => onChange({ ...value, weekCount })}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  chips: { flexDirection: 'row', gap: SPACING.xs },
});
