import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/shared/theme/tokens';

/** The width between the screen margins. Unlike `onLayout`, it is known on the first render. */
export function useContentWidth(): number {
  return useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
}
