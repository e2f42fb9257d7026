import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/shared/theme/theme';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Text, type TextProps } from './Text';
import { Touchable } from './Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextProps['variant'];
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  onPress,
  color = 'accent',
  variant = 'bodyStrong',
  isDisabled,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={[styles.button, style]}>
      <Text variant={variant} color={isDisabled ? 'textDisabled' : color} isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
