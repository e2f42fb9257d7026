import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { IconButton } from './IconButton';
import { useToastClearance } from './use-toast-clearance';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  useToastClearance(BUTTON_SIZE + SPACING.lg);
  return (
    <IconButton
      icon={AddIcon}
      label={label}
      onPress={onPress}
      color="onAccent"
      size={28}
      style={[styles.button, { backgroundColor: colors.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
