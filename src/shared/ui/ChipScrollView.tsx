import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SCREEN_MARGIN } from '@/shared/theme/tokens';

export const CHIP_GAP = 6;

/** One row of chips that scrolls to the edges of a sheet. */
export function ChipScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SCREEN_MARGIN },
  chips: { gap: CHIP_GAP, paddingHorizontal: SCREEN_MARGIN },
});
