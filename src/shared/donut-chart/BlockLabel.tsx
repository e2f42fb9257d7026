import { memo } from 'react';
import { G, Text } from 'react-native-svg';
import { ARC_LABEL_LINE_HEIGHT, layoutArcLabel } from '@/domain/arc-label';
import type { BlockContent } from '@/domain/block';
import { getLabelColor } from '@/domain/color';
import { getDuration } from '@/domain/minute-range';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { FONTS } from '@/shared/theme/tokens';
import { useRing } from './DonutChart';

/** The distance from the middle of a line of text to its baseline, in em. */
const BASELINE_OFFSET = 0.36;
const DURATION_FONT = { fontFamily: FONTS.regular, fontSize: 10 };

type BlockLabelProps = {
  block: BlockContent;
  handMinute?: number | null;
  /** The arc's fill, when it is not a stored category's colour. */
  color?: string;
};

export const BlockLabel = memo(function BlockLabel({ block, handMinute = null, color }: BlockLabelProps) {
  const ring = useRing();
  const { formatDuration } = useFormatters();
  const { getCategoryColor } = useCategoryLookup();
  const label = layoutArcLabel({ ...block, durationText: formatDuration(getDuration(block)) }, ring, handMinute);
  if (!label) return null;

  const { x, y, rotation, fontSize, title, durationText, wrappedTitle } = label;
  const [firstLine, secondLine] = wrappedTitle ?? [title, durationText];
  const titleFont = { fontFamily: FONTS.semiBold, fontSize };
  const lineOffset = secondLine === null ? 0 : (fontSize * ARC_LABEL_LINE_HEIGHT) / 2;
  const baseline = fontSize * BASELINE_OFFSET;
  const fill = getLabelColor(color ?? getCategoryColor(block.categoryId));

  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation})`}>
      <Text y={baseline - lineOffset} textAnchor="middle" fill={fill} {...titleFont}>
        {firstLine}
      </Text>
      {secondLine !== null && (
        <Text y={baseline + lineOffset} textAnchor="middle" fill={fill} {...(wrappedTitle ? titleFont : DURATION_FONT)}>
          {secondLine}
        </Text>
      )}
    </G>
  );
});
