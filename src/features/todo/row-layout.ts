import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';

export const MARKER_SIZE = 24;

/** The columns that the list's rows share: a marker at the screen margin, then the text. */
export const rowLayout = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', paddingRight: SPACING.sm },
  marker: {
    width: SCREEN_MARGIN + MARKER_SIZE + SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN - 2,
    paddingTop: SPACING.md,
  },
  text: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.md },
});
