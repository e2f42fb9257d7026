import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { BlockContent } from '@/domain/block';
import { MAX_END_MINUTE } from '@/domain/block-draft';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { getDuration } from '@/domain/minute-range';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useTheme } from '@/shared/theme/use-theme';

type DayStripProps = { content: BlockContent; occupied: readonly BlockContent[] };

/** The draft among the day's other blocks. It spans two days while the draft runs into the next. */
export function DayStrip({ content, occupied }: DayStripProps): ReactElement {
  const { colors } = useTheme();
  const { getCategoryColor } = useCategoryLookup();
  const spanMinutes = content.endMin > MINUTES_PER_DAY ? MAX_END_MINUTE : MINUTES_PER_DAY;

  function getSegmentStyle(block: BlockContent): ViewStyle {
    return {
      left: `${(100 * block.startMin) / spanMinutes}%`,
      width: `${(100 * getDuration(block)) / spanMinutes}%`,
      backgroundColor: getCategoryColor(block.categoryId),
    };
  }

  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.track, { backgroundColor: colors.field }]}>
        {occupied
          .filter((block) => block.startMin < spanMinutes)
          .map((block) => (
            <View
              key={block.startMin}
              style={[styles.other, { borderColor: colors.surface }, getSegmentStyle(block)]}
            />
          ))}
      </View>
      <View style={[styles.draft, getSegmentStyle(content)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 22, justifyContent: 'center', marginBottom: 2 },
  track: { height: 14, borderRadius: 4, overflow: 'hidden' },
  other: { position: 'absolute', top: 0, bottom: 0, borderRightWidth: 1, opacity: 0.4 },
  draft: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, borderRadius: 4 },
});
