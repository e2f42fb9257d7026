import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import RemoveIcon from '@material-symbols/svg-400/rounded/remove.svg';
import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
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
  /** The least value, when that is above the start of the track. A thumb released below it returns to it. */
  lowerLimit?: number;
  step?: number;
  color?: string;
  onChange: (value: number) => void;
};

/**
 * The native slider always runs from 0 to this. It applies props one at a time, so when its range or limits change
 * along with its value, it clamps the new value to the old range.
 */
const MAX_POSITION = 288;
const MIN_VALUE_WIDTH = 60;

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
  // The native slider moves only when its `value` changes, so returning the thumb to `lowerLimit` takes a remount.
  const [resetCount, setResetCount] = useState(0);
  // The value's box never narrows: resizing the track under the finger would make the value oscillate.
  const [valueWidth, setValueWidth] = useState(MIN_VALUE_WIDTH);
  const getValueAt = (position: number): number => min + ((max - min) * position) / MAX_POSITION;
  const changeValue = (nextValue: number): void =>
    onChange(clamp(Math.round(nextValue / step) * step, lowerLimit, max));

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="caption" color="textSecondary" isCompact style={styles.label}>
        {label}
      </Text>
      <Slider
        key={resetCount}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={Math.round((MAX_POSITION * (value - min)) / (max - min))}
        maximumValue={MAX_POSITION}
        step={1}
        tapToSeek
        onValueChange={(position) => changeValue(getValueAt(position))}
        onSlidingComplete={(position) => {
          if (getValueAt(position) < lowerLimit) setResetCount(resetCount + 1);
        }}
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
          valueText={valueText}
          isDisabled={value <= lowerLimit}
          onPress={() => changeValue(value - step)}
        />
        <Text
          variant="bodyStrong"
          align="center"
          isTabular
          isCompact
          onLayout={({ nativeEvent }) => setValueWidth(Math.max(valueWidth, Math.floor(nativeEvent.layout.width)))}
          style={[styles.value, { minWidth: valueWidth }]}
        >
          {valueText}
        </Text>
        <IconButton
          icon={AddIcon}
          size={18}
          label={t('common.increase', { label })}
          valueText={valueText}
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
  value: { marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
});
