import { memo } from 'react';
import { Path, Text } from 'react-native-svg';
import { getPoint } from '@/domain/donut-geometry';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/domain/logical-day';
import { containsMinute, type MinuteRange } from '@/domain/minute-range';
import { estimateTextWidth } from '@/domain/text-width';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { FONTS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { useRing } from './DonutChart';

const FONT_SIZE = 11;
const HOURS_PER_LABEL = 3;
const DOT_OFFSET = 13;
const LABEL_GAP = 8;
const HOUR_MINUTES = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour * MINUTES_PER_HOUR);

/** The `DonutChart` margin that the marks need above and below the ring. */
export const HOUR_MARK_MARGIN = 22;

/** The margin that the marks need beside the ring, where 12-hour labels are wider than they are tall. */
export function getHourMarkSideMargin(use12h: boolean): number {
  return use12h ? 40 : HOUR_MARK_MARGIN;
}

function isLabelled(minute: number): boolean {
  return minute % (HOURS_PER_LABEL * MINUTES_PER_HOUR) === 0;
}

/** A label every three hours from the day start, and a dot on the hours between. */
export const HourMarkLayer = memo(function HourMarkLayer() {
  const { outerRadius } = useRing();
  const { colors } = useTheme();
  const { formatHour } = useFormatters();

  const dots = HOUR_MINUTES.filter((minute) => !isLabelled(minute))
    .map((minute) => getPoint(minute, outerRadius + DOT_OFFSET))
    .map(({ x, y }) => `M${x} ${y}h0.01`);

  return (
    <>
      <Path d={dots.join('')} stroke={colors.textDisabled} strokeWidth={2.4} strokeLinecap="round" />
      {HOUR_MINUTES.filter(isLabelled).map((minute) => {
        const label = formatHour(minute);
        const direction = getPoint(minute, 1);
        return (
          <Text
            key={minute}
            x={direction.x * (outerRadius + LABEL_GAP + estimateTextWidth(label, FONT_SIZE) / 2)}
            y={direction.y * (outerRadius + LABEL_GAP + FONT_SIZE / 2) + FONT_SIZE * 0.36}
            textAnchor="middle"
            fontFamily={FONTS.semiBold}
            fontSize={FONT_SIZE}
            fill={colors.textSecondary}
          >
            {label}
          </Text>
        );
      })}
    </>
  );
});

/** Hairlines on the hours inside `ranges`, which show where a tap on unrecorded time will land. */
export const HourGridLayer = memo(function HourGridLayer({ ranges }: { ranges: readonly MinuteRange[] }) {
  const { innerRadius, outerRadius } = useRing();
  const { colors } = useTheme();
  const minutes = HOUR_MINUTES.filter((minute) => ranges.some((range) => containsMinute(range, minute)));
  const lines = minutes.map((minute) => {
    const inner = getPoint(minute, innerRadius);
    const outer = getPoint(minute, outerRadius);
    return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
  });
  return <Path d={lines.join('')} stroke={colors.background} strokeWidth={1} strokeOpacity={0.55} />;
});
