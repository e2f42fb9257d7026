import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GOAL_VALUE_BOUNDS, isTimeOfDayType, type GoalRule, type GoalType } from '@/domain/goal';
import { listSuggestedGoalValues, toGoalValue } from '@/domain/goal-defaults';
import { toClockMinute } from '@/domain/logical-day';
import { STEP_MINUTES } from '@/domain/minute-range';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { CHIP_GAP } from '@/shared/ui/ChipScrollView';
import { MinuteSlider } from '@/shared/ui/MinuteSlider';
import { Text } from '@/shared/ui/Text';
import { useDayStartHour } from '@/stores/hooks';

const WEEKLY_STEP_MINUTES = 30;
const TYPE_ROWS: readonly (readonly GoalType[])[] = [
  ['min', 'max', 'weeklyTotal'],
  ['startBy', 'endBy'],
];

type GoalTargetFieldsProps = {
  rule: GoalRule;
  onTypeChange: (type: GoalType) => void;
  onValueChange: (valueMin: number) => void;
};

export function GoalTargetFields({ rule, onTypeChange, onValueChange }: GoalTargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useGoalFormatters();
  const { getCategoryColor } = useCategoryLookup();
  const dayStartHour = useDayStartHour();
  const { min, max } = GOAL_VALUE_BOUNDS[rule.type];
  const step = rule.type === 'weeklyTotal' ? WEEKLY_STEP_MINUTES : STEP_MINUTES;
  const timeSelection = {
    clockMinute: toClockMinute(rule.valueMin, dayStartHour),
    onSelect: (clockMinute: number) => onValueChange(toGoalValue(rule.type, clockMinute, dayStartHour)),
  };

  return (
    <View style={styles.fields}>
      <Text variant="captionStrong" color="textSecondary">
        {t('goals.editor.type')}
      </Text>
      <View role="radiogroup" aria-label={t('goals.editor.type')}>
        {TYPE_ROWS.map((types) => (
          <View key={types[0]} style={styles.types}>
            {types.map((type) => (
              <Chip
                key={type}
                role="radio"
                label={t(`goals.types.${type}`)}
                isSelected={type === rule.type}
                onPress={() => onTypeChange(type)}
                style={styles.type}
              />
            ))}
          </View>
        ))}
      </View>
      {/* A native slider clamps its value when the bounds change, so each type has its own instance. */}
      <MinuteSlider
        key={rule.type}
        label={t(isTimeOfDayType(rule.type) ? 'goals.editor.timeOfDay' : 'goals.editor.duration')}
        value={rule.valueMin}
        valueText={formatValue(rule.type, rule.valueMin)}
        min={Math.ceil(min / step) * step}
        max={max}
        step={step}
        color={getCategoryColor(rule.categoryId)}
        timeSelection={isTimeOfDayType(rule.type) ? timeSelection : undefined}
        onChange={onValueChange}
      />
      <View style={styles.values}>
        {listSuggestedGoalValues(rule.type, dayStartHour).map((valueMin) => (
          <Chip
            key={valueMin}
            label={formatValue(rule.type, valueMin)}
            isSelected={valueMin === rule.valueMin}
            isStretched
            onPress={() => onValueChange(valueMin)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  type: { flexGrow: 1 },
  values: { flexDirection: 'row', gap: SPACING.xs },
});
