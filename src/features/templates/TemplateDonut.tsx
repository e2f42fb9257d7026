import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { BlockContent } from '@/domain/block';
import { sumDurations } from '@/domain/minute-range';
import { ArcLayer } from '@/shared/donut-chart/ArcLayer';
import { BlockLabel } from '@/shared/donut-chart/BlockLabel';
import { DonutChart, getRing } from '@/shared/donut-chart/DonutChart';
import {
  getHourMarkSideMargin,
  HOUR_MARK_MARGIN,
  HourGridLayer,
  HourMarkLayer,
} from '@/shared/donut-chart/HourMarkLayer';
import { useBlockArcs, useGapArcs } from '@/shared/donut-chart/use-day-arcs';
import { useRingTap } from '@/shared/donut-chart/use-ring-tap';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';
import { useSetting } from '@/stores/hooks';

const MAX_RING_DIAMETER = 290;
const MIN_RADIUS_FOR_TITLE_TEXT = 76;

type TemplateDonutProps = { blocks: readonly BlockContent[]; onPressMinute: (minute: number) => void };

export function TemplateDonut({ blocks, onPressMinute }: TemplateDonutProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const margin = getHourMarkSideMargin(useSetting('use12h'));
  const size = Math.min(MAX_RING_DIAMETER + 2 * margin, useSafeAreaFrame().width - 2 * SPACING.lg);
  const ring = getRing({ size, margin });
  const gapArcs = useGapArcs(blocks);
  const blockArcs = useBlockArcs(blocks);

  const tap = useRingTap({ size, margin }, (minute) => {
    if (minute !== null) onPressMinute(minute);
  });

  const center = (
    <>
      {blocks.length > 0 && (
        <Text
          variant={ring.innerRadius >= MIN_RADIUS_FOR_TITLE_TEXT ? 'title' : 'heading'}
          isTabular
          isCompact
          allowFontScaling={false}
        >
          {formatDuration(sumDurations(blocks))}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" align="center" allowFontScaling={false}>
        {blocks.length > 0 ? t('day.blockCount', { count: blocks.length }) : t('day.tapToAdd')}
      </Text>
    </>
  );

  return (
    <GestureDetector gesture={tap}>
      <View
        testID="template-donut"
        collapsable={false}
        style={[styles.donut, { marginVertical: HOUR_MARK_MARGIN - margin }]}
      >
        <DonutChart size={size} margin={margin} center={center}>
          <HourMarkLayer />
          <ArcLayer arcs={gapArcs} />
          <HourGridLayer ranges={gapArcs} />
          <ArcLayer arcs={blockArcs} />
          {blocks.map((block) => (
            <BlockLabel key={block.startMin} block={block} />
          ))}
        </DonutChart>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  donut: { alignSelf: 'center' },
});
