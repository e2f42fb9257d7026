import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '@/domain/donut-geometry';
import { HOURS_PER_DAY } from '@/domain/logical-day';
import { clamp } from '@/domain/math';
import type { DateGroup } from '@/domain/trend';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { DATE_COLUMN_WIDTH, getColumnWidth, getRowHeight } from './heatmap-layout';
import { HeatmapGrid } from './HeatmapGrid';
import { HourAxis } from './HourAxis';
import { ScrubArea } from './ScrubArea';
import { useContentWidth } from './use-content-width';
import { isSameCell, type Heatmap, type HeatmapCell } from './use-heatmap';

type HeatmapSectionProps = {
  section: DateGroup;
  heatmap: Heatmap;
  selectedCell: HeatmapCell | null;
  onSelectCell: (cell: HeatmapCell | null) => void;
};

export const HeatmapSection = memo(function HeatmapSection({
  section,
  heatmap,
  selectedCell,
  onSelectCell,
}: HeatmapSectionProps) {
  const { colors } = useTheme();
  const { formatMonth } = useFormatters();
  const { dates, range } = section;
  const { minutesByDate, shades, isGroupedByMonth } = heatmap;
  const columnWidth = getColumnWidth(useContentWidth());
  const rowHeight = getRowHeight(dates.length, isGroupedByMonth);
  const selectedRowIndex = selectedCell ? dates.indexOf(selectedCell.date) : -1;

  function findNearestCell({ x, y }: Point): HeatmapCell {
    return {
      date: dates[clamp(Math.floor(y / rowHeight), 0, dates.length - 1)]!,
      hourIndex: clamp(Math.floor((x - DATE_COLUMN_WIDTH) / columnWidth), 0, HOURS_PER_DAY - 1),
    };
  }

  function toggleCell(cell: HeatmapCell): void {
    onSelectCell(isSameCell(cell, selectedCell) ? null : cell);
  }

  return (
    <View style={styles.section}>
      {isGroupedByMonth && (
        <>
          <Text role="heading" variant="captionStrong" style={styles.month}>
            {formatMonth(range.from)}
          </Text>
          <HourAxis columnWidth={columnWidth} />
        </>
      )}
      <ScrubArea
        onTap={(point) => toggleCell(findNearestCell(point))}
        onScrub={(point) => onSelectCell(findNearestCell(point))}
      >
        <HeatmapGrid
          dates={dates}
          minutesByDate={minutesByDate}
          shades={shades}
          columnWidth={columnWidth}
          rowHeight={rowHeight}
        />
        {selectedCell && selectedRowIndex >= 0 && (
          <View
            style={[
              styles.selection,
              {
                left: DATE_COLUMN_WIDTH + selectedCell.hourIndex * columnWidth,
                top: selectedRowIndex * rowHeight,
                width: columnWidth + 2,
                height: rowHeight + 2,
                borderColor: colors.text,
              },
            ]}
          />
        )}
      </ScrubArea>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  month: { paddingVertical: SPACING.xs },
  selection: { position: 'absolute', margin: -1, borderWidth: 2, borderRadius: 4, pointerEvents: 'none' },
});
