import { millisecondsInMinute } from 'date-fns/constants';
import { NO_BLOCKS, type Block } from './block';
import { addDays, DAYS_PER_WEEK, type DateRange } from './calendar-date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toLogicalMinute } from './logical-day';
import { containsMinute, getDuration, listGaps, sortByStart, type MinuteRange } from './minute-range';
import { getBlockParts, joinParts } from './overnight';
import { createCompactCenterTexts, createDetailedCenterTexts } from './widget-center';
import { createArcTexts, createCompactDial, createDetailedDial, DEGREES_PER_MINUTE } from './widget-dial';
import type { WidgetInput } from './widget-input';
import { WIDGET_PAYLOAD_VERSION, type WidgetDay, type WidgetPayload, type WidgetText } from './widget-payload';

/** A block, or an unrecorded gap. */
type Segment = MinuteRange & { color: string; block?: Block };

const MAX_ROW_COUNT = 3;
const NOON_MINUTE = MINUTES_PER_DAY / 2;

/** Today and the seven days after it. */
const WIDGET_DAY_COUNT = DAYS_PER_WEEK + 1;

/** The extra date on each side shows whether the first and last blocks belong to overnight pairs. */
export function getWidgetBlockRange(today: string): DateRange {
  return { from: addDays(today, -1), to: addDays(today, WIDGET_DAY_COUNT) };
}

/** Yields after each row, entry and arc, so that the caller can spread the work over several frames. */
export function* buildWidgetPayloadInSteps(input: WidgetInput): Generator<void, WidgetPayload> {
  const { colors, messages } = input;
  const dials = { compactDial: createCompactDial(), detailedDial: createDetailedDial(input) };
  const days: WidgetDay[] = [];
  for (let dayIndex = 0; dayIndex < WIDGET_DAY_COUNT; dayIndex++) {
    days.push(yield* buildDayInSteps(addDays(input.today, dayIndex), dials, input));
  }
  return {
    version: WIDGET_PAYLOAD_VERSION,
    backgroundColor: colors.background,
    textColor: colors.text,
    secondaryTextColor: colors.textSecondary,
    unrecordedColor: colors.unrecorded,
    dotColor: colors.textDisabled,
    clockPattern: getClockPattern(input),
    expiredMessage: messages.expired,
    ...dials,
    days,
  };
}

/** Matches how the app writes midnight: "00:00", "12:00 AM" or "午前0:00". */
function getClockPattern({ formatters, dayStartHour }: WidgetInput): string {
  const { digits, dayPeriod } = formatters.formatTimeParts(toLogicalMinute(0, dayStartHour));
  if (dayPeriod === null) return 'HH:mm';
  return digits.startsWith('12') ? 'h:mm' : 'K:mm';
}

function getMiddleMinute({ startMin, endMin }: MinuteRange): number {
  return Math.floor((startMin + endMin) / 2);
}

/** An entry ends with its segment, halfway through a block (its label changes sides), and when AM or PM ends. */
function listEntryRanges(segments: readonly Segment[], dayStartHour: number): MinuteRange[] {
  const boundaries = new Set([
    ...segments.flatMap((segment) =>
      segment.block ? [segment.startMin, getMiddleMinute(segment)] : [segment.startMin],
    ),
    toLogicalMinute(0, dayStartHour),
    toLogicalMinute(NOON_MINUTE, dayStartHour),
  ]);
  return [...boundaries]
    .sort((first, second) => first - second)
    .map((startMin, index, minutes) => ({ startMin, endMin: minutes[index + 1] ?? MINUTES_PER_DAY }));
}

function* mapInSteps<Item, Result>(items: readonly Item[], convert: (item: Item) => Result): Generator<void, Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item));
    yield;
  }
  return results;
}

function* buildDayInSteps(
  date: string,
  { compactDial, detailedDial }: Pick<WidgetPayload, 'compactDial' | 'detailedDial'>,
  input: WidgetInput,
): Generator<void, WidgetDay> {
  const { blocksByDate, dayStartHour, getCategoryColor, colors, formatters, messages } = input;
  const blocks = blocksByDate[date] ?? NO_BLOCKS;
  const isDayEmpty = blocks.length === 0;
  // `Date.parse` reads a date without a time as UTC, which leaves the UTC offset out as a wall-clock minute must.
  const startMinute = Date.parse(date) / millisecondsInMinute + dayStartHour * MINUTES_PER_HOUR;

  const segments = sortByStart<Segment>([
    ...listGaps(blocks).map((gap) => ({ ...gap, color: colors.unrecorded })),
    ...blocks.map((block) => ({ ...block, color: getCategoryColor(block.categoryId), block })),
  ]);
  const joinedBlocks = blocks.map((block) => joinParts(getBlockParts(block, blocksByDate)));
  const rows = yield* mapInSteps(joinedBlocks, (block) => ({
    title: block.title,
    timeText: formatters.formatTimeRange(block),
    color: getCategoryColor(block.categoryId),
  }));

  function createLabel({ block, color }: Segment, handMinute: number | null): WidgetText[] {
    if (!block) return [];
    const durationText = formatters.formatDuration(getDuration(block));
    return createArcTexts({ ...block, color, durationText }, detailedDial, handMinute);
  }

  const entries = yield* mapInSteps(listEntryRanges(segments, dayStartHour), ({ startMin: minute, endMin }) => {
    const arcIndex = segments.findIndex((segment) => containsMinute(segment, minute));
    const segment = segments[arcIndex]!;
    const endedCount = blocks.filter((block) => block.endMin <= minute).length;
    const current = segment.block && joinedBlocks[endedCount];
    const moment = { minute, current, next: joinedBlocks[current ? endedCount + 1 : endedCount], isDayEmpty };
    // The label takes the half of the block that the hand is not in.
    const middleMinute = getMiddleMinute(segment);
    const handMinute = minute < middleMinute ? middleMinute - 1 : middleMinute + 1;
    const entryRows = rows.slice(endedCount, endedCount + MAX_ROW_COUNT);
    const message = isDayEmpty ? `${messages.empty}\n${messages.emptyHint}` : messages.finished;
    const firstRow = entryRows[0];

    return {
      endMinute: startMinute + endMin,
      arcIndex,
      rows: entryRows,
      message,
      accessibilityLabel: firstRow
        ? `${current ? '' : messages.nextPrefix}${firstRow.title}, ${firstRow.timeText}`
        : message,
      compactTexts: createCompactCenterTexts(moment, compactDial, input),
      detailedTexts: [...createLabel(segment, handMinute), ...createDetailedCenterTexts(moment, detailedDial, input)],
    };
  });

  const arcs = yield* mapInSteps(segments, (segment) => ({
    startAngle: segment.startMin * DEGREES_PER_MINUTE,
    sweepAngle: getDuration(segment) * DEGREES_PER_MINUTE,
    color: segment.color,
    texts: createLabel(segment, null),
  }));

  return { startMinute, dateText: formatters.formatMonthDay(date), arcs, entries };
}
