import { ARC_LABEL_LINE_HEIGHT, layoutArcLabel, type ArcLabelInput } from './arc-label';
import { getLabelColor } from './color';
import { getPoint, type Point } from './donut-geometry';
import { HOURS_PER_DAY, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './logical-day';
import { estimateTextWidth } from './text-width';
import type { WidgetInput } from './widget-input';
import type { WidgetDial, WidgetText } from './widget-payload';

export const DEGREES_PER_MINUTE = 360 / MINUTES_PER_DAY;

/** Close to the large widget's size in points, so that its font sizes are close to points too. */
const DIAL_SIZE = 330;
const INNER_RADIUS_RATIO = 0.57;
const HOUR_LABEL_FONT_SIZE = 10;
const HOUR_LABEL_GAP = 9;
const DOT_OFFSET = 13;
const MINUTES_PER_HOUR_LABEL = 3 * MINUTES_PER_HOUR;
const HOUR_MINUTES = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour * MINUTES_PER_HOUR);

function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

export function createText(
  text: string,
  {
    x = 0,
    y,
    rotation = 0,
    isBold = false,
    ...style
  }: Partial<WidgetText> & Pick<WidgetText, 'y' | 'color' | 'fontSize'>,
): WidgetText {
  return { text, ...roundPoint({ x, y }), rotation, isBold, ...style };
}

export function createCompactDial(): WidgetDial {
  const outerRadius = 146;
  return {
    size: DIAL_SIZE,
    innerRadius: Math.round(outerRadius * INNER_RADIUS_RATIO),
    outerRadius,
    lineWidth: 3,
    clockY: 0,
    clockFontSize: 42,
    dots: HOUR_MINUTES.map((minute) => roundPoint(getPoint(minute, outerRadius + DOT_OFFSET))),
    texts: [],
  };
}

/** The ring is as large as its widest hour label allows. */
export function createDetailedDial({ formatters, colors }: WidgetInput): WidgetDial {
  const labels = HOUR_MINUTES.filter((minute) => minute % MINUTES_PER_HOUR_LABEL === 0).map((minute) => {
    const text = formatters.formatHour(minute);
    return { text, width: estimateTextWidth(text, HOUR_LABEL_FONT_SIZE), direction: getPoint(minute, 1) };
  });
  const margin = Math.max(...labels.map(({ width, direction }) => width * direction.x ** 2), HOUR_LABEL_FONT_SIZE);
  const outerRadius = Math.floor(DIAL_SIZE / 2 - HOUR_LABEL_GAP - margin - 2);
  const labelRadius = outerRadius + HOUR_LABEL_GAP;

  return {
    size: DIAL_SIZE,
    innerRadius: Math.round(outerRadius * INNER_RADIUS_RATIO),
    outerRadius,
    lineWidth: 2,
    clockY: -16,
    clockFontSize: 36,
    dots: HOUR_MINUTES.filter((minute) => minute % MINUTES_PER_HOUR_LABEL !== 0).map((minute) =>
      roundPoint(getPoint(minute, outerRadius + DOT_OFFSET)),
    ),
    texts: labels.map(({ text, width, direction }) =>
      createText(text, {
        x: direction.x * (labelRadius + width / 2),
        y: direction.y * (labelRadius + HOUR_LABEL_FONT_SIZE / 2),
        color: colors.textSecondary,
        fontSize: HOUR_LABEL_FONT_SIZE,
        isBold: true,
      }),
    ),
  };
}

/** The lines of an arc's label, on the larger side of `handMinute`. */
export function createArcTexts(
  arc: ArcLabelInput & { color: string },
  dial: WidgetDial,
  handMinute: number | null,
): WidgetText[] {
  const label = layoutArcLabel(arc, dial, handMinute);
  if (!label) return [];
  const { x, y, rotation, fontSize, title, durationText, wrappedTitle } = label;
  const [firstLine, secondLine] = wrappedTitle ?? [title, durationText];
  const titleStyle = { rotation, color: getLabelColor(arc.color), fontSize, isBold: true };
  if (secondLine === null) return [createText(firstLine, { ...titleStyle, x, y })];

  // Each line rotates about its own centre, so the offset between the lines has to be rotated here.
  const offset = getPoint(rotation / DEGREES_PER_MINUTE, (fontSize * ARC_LABEL_LINE_HEIGHT) / 2);
  const secondStyle = wrappedTitle ? titleStyle : { ...titleStyle, fontSize: fontSize - 1, isBold: false };
  return [
    createText(firstLine, { ...titleStyle, x: x + offset.x, y: y + offset.y }),
    createText(secondLine, { ...secondStyle, x: x - offset.x, y: y - offset.y }),
  ];
}
