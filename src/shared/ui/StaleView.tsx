import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';

const STALE_OPACITY = 0.3;
/** A query that resolves within this delay causes no flicker. */
const FADE_DELAY_MS = 80;

type StaleViewProps = PropsWithChildren<{ isStale: boolean; style?: StyleProp<ViewStyle> }>;

/** Fades and disables `children` while they still show the result of the previous selection. */
export function StaleView({ isStale, style, children }: StaleViewProps): ReactElement {
  const duration = useAnimationDuration();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isStale ? withDelay(FADE_DELAY_MS, withTiming(STALE_OPACITY, { duration })) : 1,
  }));

  return (
    <Animated.View aria-busy={isStale} style={[style, isStale && styles.disabled, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disabled: { pointerEvents: 'none' },
});
