import { useReducedMotion } from 'react-native-reanimated';
import { useSetting } from '@/stores/hooks';

const ANIMATION_DURATION_MS = 220;

/** In milliseconds; 0 when the Animations setting is off or the system asks for reduced motion. */
export function useAnimationDuration(): number {
  const isEnabled = useSetting('animations');
  const isReduced = useReducedMotion();
  return isEnabled && !isReduced ? ANIMATION_DURATION_MS : 0;
}
