import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { FLOATING_SHADOW } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

/**
 * A copy of the dragged row, `top` points below the top of the list. Raising the row itself with `zIndex` would make
 * Fabric detach and reinsert its native views, which cancels the gesture of its handle.
 */
export function DragOverlay({ top, children }: PropsWithChildren<{ top: SharedValue<number> }>): ReactElement {
  const { colors } = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));

  return (
    <Animated.View
      aria-hidden
      testID="drag-overlay"
      style={[styles.overlay, { backgroundColor: colors.surface }, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, boxShadow: FLOATING_SHADOW, pointerEvents: 'none' },
});
