import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getLabelColor } from '@/domain/color';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MARKER_WIDTH = 10;

export type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` chips announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shown as a dot, and as the fill while selected. */
  color?: string;
  /** Shares its row equally with its siblings. */
  isStretched?: boolean;
  accessibilityLabel?: string;
  onLayout?: TouchableProps['onLayout'];
  style?: StyleProp<ViewStyle>;
};

/** The pill is 36 points high inside a 44-point target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  color,
  isStretched,
  accessibilityLabel,
  onLayout,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const selectedFill = color ?? colors.accentSubtle;
  const selectedTextColor = color ? getLabelColor(color) : colors.accent;

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.target, isStretched && styles.stretchedTarget, style]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          { backgroundColor: isSelected ? selectedFill : colors.field },
          isSelected && !color && { borderColor: colors.accent },
        ]}
      >
        {color && !isSelected && <ColorDot color={color} size={MARKER_WIDTH} />}
        {color && isSelected && (
          <View style={styles.marker}>
            <Icon source={CheckIcon} size={15} fill={selectedTextColor} />
          </View>
        )}
        <Text variant="captionStrong" isCompact style={[styles.label, isSelected && { color: selectedTextColor }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  stretchedTarget: { flex: 1 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  stretchedPill: { paddingHorizontal: 0 },
  marker: { width: MARKER_WIDTH, alignItems: 'center' },
  label: { flexShrink: 1 },
});
