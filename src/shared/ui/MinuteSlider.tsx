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
import type { Action } from './Banner';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TimePickerSheet, type TimeSelection } from './TimePickerSheet';
import { Touchable } from './Touchable';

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
  /** For a time of day: makes the value a button that opens the time picker. */
  timeSelection?: TimeSelection;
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
  timeSelection,
  onChange,
}: MinuteSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The native slider moves only when its `value` changes, so returning the thumb to `lowerLimit` takes a remount.
  const [resetCount, setResetCount] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickerAction = {
    label: t('common.chooseTime', { label, time: valueText }),
    onPress: () => setIsPickerOpen(true),
  };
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
          label={t('common.decrease', { label, step })}
          valueText={valueText}
          isDisabled={value <= lowerLimit}
          onPress={() => changeValue(value - step)}
        />
        <ValueBox text={valueText} action={timeSelection && pickerAction} />
        <IconButton
          icon={AddIcon}
          size={18}
          label={t('common.increase', { label, step })}
          valueText={valueText}
          isDisabled={value >= max}
          onPress={() => changeValue(value + step)}
        />
      </View>
      {timeSelection && isPickerOpen && (
        <TimePickerSheet title={label} {...timeSelection} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

/** It never narrows: resizing the track under the finger would make the value oscillate. */
function ValueBox({ text, action }: { text: string; action?: Action }): ReactElement {
  const [minWidth, setMinWidth] = useState(MIN_VALUE_WIDTH);
  const content = (
    <Text
      variant="bodyStrong"
      color={action ? 'accent' : 'text'}
      align="center"
      isTabular
      isCompact
      onLayout={({ nativeEvent }) => setMinWidth(Math.max(minWidth, Math.floor(nativeEvent.layout.width)))}
      style={{ minWidth }}
    >
      {text}
    </Text>
  );

  if (!action) return <View style={styles.value}>{content}</View>;
  return (
    <Touchable aria-label={action.label} onPress={action.onPress} style={styles.value}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 32 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field },
  // Reaches under the two buttons, which keep their whole touch targets.
  value: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginHorizontal: -SPACING.sm, zIndex: -1 },
});
