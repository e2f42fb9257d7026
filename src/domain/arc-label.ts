import { getAngle, getMinuteAtPoint, getPoint, isPointOnRing, type Point, type Ring } from './donut-geometry';
import { MINUTES_PER_DAY } from './logical-day';
import { containsMinute, getDuration, type MinuteRange } from './minute-range';
import { ellipsizeText, estimateTextWidth, wrapText } from './text-width';

export type ArcLabelInput = MinuteRange & { title: string; durationText: string };

export type ArcLabel = Point & {
  /** Degrees clockwise about the label's centre, from -90 to 90. */
  rotation: number;
  fontSize: number;
  title: string;
  /** The second line of a level label. */
  durationText: string | null;
  /** The title on two lines, when `title` is ellipsised and the arc has room. They replace it and the duration. */
  wrappedTitle: [string, string] | null;
};

export const ARC_LABEL_LINE_HEIGHT = 1.25;

const MIN_LEVEL_LABEL_MINUTES = 135;
/** Fractions of the arc, in order of preference. A level label has more room towards the ring's top and bottom. */
const LEVEL_LABEL_POSITIONS = [0.5, 0.4, 0.6, 0.3, 0.7];
const EDGE_PADDING = 2.5;
const HAND_CLEARANCE_MINUTES = 4;
const MIN_FONT_SIZE = 9;

/** Returns null when the arc is too short for a label. The label stays on one side of the hand at `handMinute`. */
export function layoutArcLabel(input: ArcLabelInput, ring: Ring, handMinute: number | null): ArcLabel | null {
  const range = handMinute === null ? input : getLargerSide(input, handMinute);
  const thickness = ring.outerRadius - ring.innerRadius;
  const middleRadius = ring.innerRadius + thickness / 2;
  const maxFontSize = thickness >= 56 ? 11 : 10;
  const radialWidth = thickness - 2 * EDGE_PADDING;

  if (getDuration(range) >= MIN_LEVEL_LABEL_MINUTES) {
    const requiredWidth = Math.max(
      estimateTextWidth(input.durationText, maxFontSize - 1),
      Math.min(estimateTextWidth(input.title, maxFontSize), radialWidth * 0.85),
    );
    for (const position of LEVEL_LABEL_POSITIONS) {
      const point = getPoint(range.startMin + position * getDuration(range), middleRadius);
      const width = measureLevelWidth(point, maxFontSize * 2, range, ring);
      if (width < requiredWidth) continue;
      return { ...point, rotation: 0, ...fitTitle(input.title, maxFontSize, width), durationText: input.durationText };
    }
  }

  const arcLength = getAngle(getDuration(range)) * (ring.innerRadius + thickness / 4);
  if (arcLength < maxFontSize) return null;
  const middleMinute = (range.startMin + range.endMin) / 2;
  const center = getPoint(middleMinute, middleRadius);
  const degrees = (middleMinute / MINUTES_PER_DAY) * 360;
  const rotation = degrees < 180 ? degrees - 90 : degrees - 270;
  const label = { ...center, rotation, ...fitTitle(input.title, maxFontSize, radialWidth), durationText: null };
  return arcLength >= 2 * ARC_LABEL_LINE_HEIGHT * label.fontSize ? label : { ...label, wrappedTitle: null };
}

function getLargerSide(range: MinuteRange, handMinute: number): MinuteRange {
  if (!containsMinute(range, handMinute)) return range;
  return handMinute - range.startMin > range.endMin - handMinute
    ? { startMin: range.startMin, endMin: handMinute - HAND_CLEARANCE_MINUTES }
    : { startMin: handMinute + HAND_CLEARANCE_MINUTES, endMin: range.endMin };
}

/** The width of the widest level rectangle of `height` about `center` that stays inside the arc. */
function measureLevelWidth(center: Point, height: number, range: MinuteRange, ring: Ring): number {
  const isInsideArc = (point: Point): boolean =>
    isPointOnRing(point, ring) && containsMinute(range, getMinuteAtPoint(point));
  const isColumnInsideArc = (x: number): boolean =>
    isInsideArc({ x, y: center.y - height / 2 }) && isInsideArc({ x, y: center.y + height / 2 });

  let halfWidth = 0;
  while (isColumnInsideArc(center.x - halfWidth - 1) && isColumnInsideArc(center.x + halfWidth + 1)) halfWidth++;
  return 2 * halfWidth - EDGE_PADDING;
}

/** Prefers the whole title in a smaller font to an ellipsised one. */
function fitTitle(
  title: string,
  maxFontSize: number,
  maxWidth: number,
): Pick<ArcLabel, 'title' | 'wrappedTitle' | 'fontSize'> {
  for (let fontSize = maxFontSize; fontSize >= MIN_FONT_SIZE; fontSize--) {
    if (estimateTextWidth(title, fontSize) <= maxWidth) return { title, wrappedTitle: null, fontSize };
  }
  const fontSize = maxFontSize - 1;
  return {
    title: ellipsizeText(title, fontSize, maxWidth),
    wrappedTitle: wrapText(title, fontSize, maxWidth),
    fontSize,
  };
}
