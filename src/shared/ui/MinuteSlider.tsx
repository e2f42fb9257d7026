import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import RemoveIcon from '@material-symbols/svg-400/rounded/remove.svg';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/domain/math';
import { STEP_MINUTES } from '@/domain/minute-range';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type MinuteSliderProps = {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  /** Where the thumb stops, when that is above the start of the track. */
  lowerLimit?: number;
  step?: number;
  color?: string;
  onChange: (value: number) => void;
};

/** A slider for coarse changes to a time or a duration, beside steppers for exact ones. */
export function MinuteSlider({
  label,
  value,
  valueText,
  min,
  max,
  lowerLimit = min,
  step = STEP_MINUTES,
  color,
  onChange,
}: MinuteSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const changeValue = (nextValue: number): void =>
    onChange(clamp(Math.round(nextValue / step) * step, lowerLimit, max));

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="caption" color="textSecondary" isCompact style={styles.label}>
        {label}
      </Text>
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        lowerLimit={lowerLimit}
        step={step}
        tapToSeek
        onValueChange={changeValue}
        minimumTrackTintColor={color ?? colors.accent}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={color ?? colors.accent}
        style={styles.slider}
      />
      <View style={[styles.stepper, { backgroundColor: colors.field }]}>
        <IconButton
          icon={RemoveIcon}
          size={18}
          label={t('common.decrease', { label })}
          isDisabled={value <= lowerLimit}
          onPress={() => changeValue(value - step)}
        />
        <Text variant="bodyStrong" align="center" isTabular isCompact style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon={AddIcon}
          size={18}
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 32 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field },
  value: { minWidth: 60, marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
});
