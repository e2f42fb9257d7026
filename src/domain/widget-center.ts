import type { BlockContent } from './block';
import { ellipsizeText, estimateTextWidth } from './text-width';
import { createText } from './widget-dial';
import type { WidgetInput } from './widget-input';
import type { WidgetDial, WidgetText } from './widget-payload';

export type WidgetMoment = {
  /** Minutes since the day start. */
  minute: number;
  /** The block at `minute`. For an overnight pair it spans both parts. */
  current: BlockContent | undefined;
  next: BlockContent | undefined;
  isDayEmpty: boolean;
};

type LineStyle = Pick<WidgetText, 'y' | 'fontSize' | 'isBold'>;

const COMPACT_PERIOD: LineStyle = { y: -39, fontSize: 20, isBold: true };
const COMPACT_CAPTION: LineStyle = { y: 38, fontSize: 20, isBold: false };
const PERIOD: LineStyle = { y: -45, fontSize: 12, isBold: true };
const TITLE: LineStyle = { y: 15, fontSize: 14, isBold: true };
const CAPTION: LineStyle = { y: 34, fontSize: 11, isBold: false };
const EDGE_PADDING = 3;

/** The width of the donut's hole at the edge of the line that is further from the centre. */
function getLineWidth({ y, fontSize }: LineStyle, { innerRadius }: WidgetDial): number {
  return 2 * (Math.sqrt(innerRadius ** 2 - (Math.abs(y) + fontSize / 2) ** 2) - EDGE_PADDING);
}

/** Returns no line for a null `text`. */
function createLine(text: string | null, style: LineStyle, color: string, dial: WidgetDial): WidgetText[] {
  if (text === null) return [];
  return [createText(ellipsizeText(text, style.fontSize, getLineWidth(style, dial)), { ...style, color })];
}

function getTitleAndCaption(
  { current, next, isDayEmpty }: WidgetMoment,
  dial: WidgetDial,
  { formatters, messages }: WidgetInput,
): [title: string, caption: string | null] {
  if (current && next) {
    // Only the title is shortened, so the time always shows.
    const timeText = ` ${formatters.formatTime(next.startMin)}`;
    const titleWidth = getLineWidth(CAPTION, dial) - estimateTextWidth(timeText, CAPTION.fontSize);
    return [current.title, ellipsizeText(messages.nextPrefix + next.title, CAPTION.fontSize, titleWidth) + timeText];
  }
  if (current) return [current.title, messages.formatUntil(formatters.formatEndTime(current.endMin))];
  if (next) return [messages.nextPrefix + next.title, formatters.formatTimeRange(next)];
  return isDayEmpty ? [messages.empty, messages.emptyHint] : [messages.finished, null];
}

export function createCompactCenterTexts(moment: WidgetMoment, dial: WidgetDial, input: WidgetInput): WidgetText[] {
  const { formatters, messages, colors } = input;
  return [
    ...createLine(formatters.formatTimeParts(moment.minute).dayPeriod, COMPACT_PERIOD, colors.textSecondary, dial),
    ...createLine(moment.isDayEmpty ? messages.empty : null, COMPACT_CAPTION, colors.textSecondary, dial),
  ];
}

export function createDetailedCenterTexts(moment: WidgetMoment, dial: WidgetDial, input: WidgetInput): WidgetText[] {
  const { formatters, colors } = input;
  const [title, caption] = getTitleAndCaption(moment, dial, input);
  return [
    ...createLine(formatters.formatTimeParts(moment.minute).dayPeriod, PERIOD, colors.textSecondary, dial),
    ...createLine(title, TITLE, colors.text, dial),
    ...createLine(caption, CAPTION, colors.textSecondary, dial),
  ];
}
