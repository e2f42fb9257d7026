/**
 * The document that the app publishes and the widgets draw. WidgetPayload.swift and WidgetPayload.kt mirror these
 * types: change all three together, and increment the version when a field is renamed, removed or reinterpreted.
 *
 * Colours are `#rrggbb`. Lengths are in dial units from the dial's centre, with y pointing down. Angles are degrees
 * clockwise from the top.
 *
 * A "wall-clock minute" counts the minutes from 1970-01-01 00:00 on the device's clock: Unix time plus the current
 * UTC offset. Blocks are wall-clock times, so the payload stays right across daylight-saving and time-zone changes.
 */
import type { Point } from './donut-geometry';

export const WIDGET_PAYLOAD_VERSION = 1;

/** One line of text, centred on its point and already shortened to fit. */
export type WidgetText = {
  text: string;
  color: string;
  x: number;
  y: number;
  rotation: number;
  fontSize: number;
  isBold: boolean;
};

/** The parts of a dial that are the same at every time. */
export type WidgetDial = {
  /** The side of the square that the widget scales to fit. */
  size: number;
  innerRadius: number;
  outerRadius: number;
  /** The arcs' corner radius. Gaps, dots and the hand are multiples of it. */
  lineWidth: number;
  clockY: number;
  clockFontSize: number;
  dots: Point[];
  texts: WidgetText[];
};

export type WidgetArc = {
  startAngle: number;
  sweepAngle: number;
  color: string;
  /** The arc's label on the detailed dial. */
  texts: WidgetText[];
};

export type WidgetRow = { title: string; timeText: string; color: string };

/** What the widgets show from the end of the previous entry. */
export type WidgetEntry = {
  /** The wall-clock minute at which the next entry takes over. */
  endMinute: number;
  /** The arc under the hand. Its label is skipped, because `detailedTexts` has it clear of the hand. */
  arcIndex: number;
  /** The current block and those that follow it. */
  rows: WidgetRow[];
  /** Stands in for `rows` when there are none. */
  message: string;
  accessibilityLabel: string;
  compactTexts: WidgetText[];
  detailedTexts: WidgetText[];
};

export type WidgetDay = {
  /** The wall-clock minute of the day start. */
  startMinute: number;
  /** Replaces the clock when iOS is late in reloading the widget. */
  dateText: string;
  /** The blocks and the unrecorded gaps, in order. */
  arcs: WidgetArc[];
  entries: WidgetEntry[];
};

export type WidgetPayload = {
  version: number;
  backgroundColor: string;
  textColor: string;
  secondaryTextColor: string;
  unrecordedColor: string;
  dotColor: string;
  /** A Unicode date pattern for the clock's digits. */
  clockPattern: string;
  /** Shown when no day contains the current time. */
  expiredMessage: string;
  /** The dial of the small and medium widgets. */
  compactDial: WidgetDial;
  /** The dial of the large widget. */
  detailedDial: WidgetDial;
  days: WidgetDay[];
};
