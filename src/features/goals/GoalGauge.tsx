import MetIcon from '@material-symbols/svg-400/rounded/check.svg';
import PausedIcon from '@material-symbols/svg-400/rounded/pause.svg';
import ExceededIcon from '@material-symbols/svg-400/rounded/priority_high.svg';
import NotApplicableIcon from '@material-symbols/svg-400/rounded/remove.svg';
import TimeIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import type { ReactElement } from 'react';
import { mixColors } from '@/domain/color';
import { isTimeOfDayType, type Goal } from '@/domain/goal';
import { isTargetExceeded, type GoalResult } from '@/domain/goal-evaluation';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';

const DIMENSIONS = { size: 48, thickness: 5 };
const ICON_SIZE = 20;
const ALLOWED_TIME_TINT = 0.55;

function GaugeCenter({ result }: { result: GoalResult }): ReactElement {
  const { goal, actualMin, isMet } = result;
  if (isMet) return <Icon source={MetIcon} size={ICON_SIZE} color="success" />;
  if (isTargetExceeded(result)) return <Icon source={ExceededIcon} size={ICON_SIZE} color="danger" />;
  if (actualMin === null) return <Icon source={TimeIcon} size={ICON_SIZE} color="textSecondary" />;
  // Rounding down keeps an unmet goal below 100%.
  return (
    <Text variant="micro" color="textSecondary" allowFontScaling={false}>
      {Math.floor((100 * actualMin) / goal.valueMin)}%
    </Text>
  );
}

/**
 * A duration fills toward its target, and turns red above a limit. A time of day is a 24-hour dial, tinted up to the
 * target, with a dot at the actual time. Without a `result` the ring is empty.
 */
export function GoalGauge({ goal, result }: { goal: Goal; result?: GoalResult }): ReactElement {
  const { colors } = useTheme();
  const categoryColor = useCategoryLookup().getCategoryColor(goal.categoryId);

  if (!result) {
    return (
      <ProgressRing {...DIMENSIONS} progress={0} color={categoryColor}>
        <Icon source={goal.active ? NotApplicableIcon : PausedIcon} size={ICON_SIZE} color="textSecondary" />
      </ProgressRing>
    );
  }

  const { actualMin } = result;
  const color = isTargetExceeded(result) ? colors.danger : categoryColor;
  const ringProps = isTimeOfDayType(goal.type)
    ? {
        progress: goal.valueMin / MINUTES_PER_DAY,
        color: mixColors(categoryColor, colors.surface, ALLOWED_TIME_TINT),
        marker: actualMin === null ? undefined : { position: actualMin / MINUTES_PER_DAY, color },
      }
    : { progress: (actualMin ?? 0) / goal.valueMin, color };

  return (
    <ProgressRing {...DIMENSIONS} {...ringProps}>
      <GaugeCenter result={result} />
    </ProgressRing>
  );
}
