import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** Whether the screen is too short to spare height for pinned or decorative content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
