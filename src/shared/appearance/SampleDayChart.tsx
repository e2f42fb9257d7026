import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getLogicalTime } from '@/domain/logical-day';
import { containsMinute } from '@/domain/minute-range';
import { ArcLayer } from '@/shared/donut-chart/ArcLayer';
import { BlockLabel } from '@/shared/donut-chart/BlockLabel';
import { DonutChart } from '@/shared/donut-chart/DonutChart';
import { HandLayer } from '@/shared/donut-chart/HandLayer';
import { getHourMarkSideMargin, HourMarkLayer } from '@/shared/donut-chart/HourMarkLayer';
import { createFormatters } from '@/shared/i18n/formatters';
import { FormattersContext } from '@/shared/i18n/use-formatters';
import { useLanguage } from '@/shared/i18n/use-language';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { useSampleDay } from './use-sample-day';

/** The wider margin in both clock formats, so that switching between them does not resize the ring. */
const MARGIN = getHourMarkSideMargin(true);
const MIN_SIZE_FOR_LABELS = 320;

type SampleDayChartProps = {
  size: number;
  /** A day start to preview in place of the stored one. */
  dayStartHour?: number;
};

/** A preview of the Day chart that follows the language, clock format, palette and background. */
export function SampleDayChart({ size, dayStartHour: previewHour }: SampleDayChartProps): ReactElement {
  const clock = useStore(useStores().clockStore);
  const dayStartHour = previewHour ?? clock.dayStartHour;
  const formatters = createFormatters({ language: useLanguage(), use12h: useSetting('use12h'), dayStartHour });
  const { minute } = getLogicalTime(clock.now, dayStartHour);
  const { blocks, arcs } = useSampleDay(useTheme().palette, dayStartHour);
  const hasLabels = size >= MIN_SIZE_FOR_LABELS;

  const center = (
    <>
      <Text variant={hasLabels ? 'title' : 'captionStrong'} isTabular isCompact allowFontScaling={false}>
        {formatters.formatTime(minute)}
      </Text>
      {hasLabels && (
        <Text variant="caption" color="textSecondary" isCompact>
          {blocks.find((block) => containsMinute(block, minute))?.title}
        </Text>
      )}
    </>
  );

  return (
    <View aria-hidden style={styles.chart}>
      <DonutChart size={size} margin={MARGIN} center={center}>
        <ArcLayer arcs={arcs} />
        {hasLabels &&
          blocks.map((block) => (
            <BlockLabel key={block.startMin} block={block} color={block.color} handMinute={minute} />
          ))}
        <FormattersContext value={formatters}>
          <HourMarkLayer />
        </FormattersContext>
        <HandLayer minute={minute} />
      </DonutChart>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', marginVertical: getHourMarkSideMargin(false) - MARGIN },
});
