import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/shared/theme/theme';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconSource;
  label: string;
  /** The value that a press changes, announced after the label. */
  valueText?: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  valueText,
  onPress,
  color,
  size,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      <Icon source={icon} size={size} color={isDisabled ? 'textDisabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
