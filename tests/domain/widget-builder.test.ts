import fc from 'fast-check';
import type { Block } from '@/domain/block';
import { getMinuteAtPoint } from '@/domain/donut-geometry';
import { getLogicalTime } from '@/domain/logical-day';
import type { WidgetPayload } from '@/domain/widget-payload';
import { describeInTimeZones, setTimeZone } from '../support/time-zones';
import {
  BLOCK_COLOR,
  buildWidgetPayload,
  createWidgetBlock as createBlock,
  createWidgetInput,
  UNRECORDED_COLOR,
  type WidgetOptions,
} from '../support/widget-factory';

const WORKDAY = [
  createBlock('Deep work', 9, 12),
  createBlock('Team sprint', 13, 17),
  createBlock('Dinner', 18, 19),
  createBlock('Japanese', 19, 21),
  createBlock('Blog', 21, 22),
];

function buildPayload(blocks: Block[], options?: WidgetOptions) {
  return buildWidgetPayload(createWidgetInput(blocks, options));
}

/** The lookup of `findContent` in WidgetPayload.swift and WidgetPayload.kt. A `time` without an offset is local. */
function findContent(payload: WidgetPayload, time: string | Date) {
  const instant = new Date(time);
  const minute = Math.floor(instant.getTime() / 60_000) - instant.getTimezoneOffset();
  const day = payload.days.filter(({ startMinute }) => startMinute <= minute).at(-1);
  const entry = day?.entries.find(({ endMinute }) => minute < endMinute);
  if (!day || !entry) return null;
  return {
    ...entry,
    dateText: day.dateText,
    handMinute: minute - day.startMinute,
    titles: entry.rows.map(({ title }) => title),
    centerLines: entry.detailedTexts.filter(({ x }) => x === 0).map(({ text }) => text),
  };
}

describe('arcs', () => {
  test('cover the day with blocks and unrecorded gaps', () => {
    expect(buildPayload([createBlock('Work', 9, 12)]).days[0]!.arcs).toMatchObject([
      { startAngle: 0, sweepAngle: 135, color: UNRECORDED_COLOR },
      { startAngle: 135, sweepAngle: 45, color: BLOCK_COLOR, texts: [{ text: 'Work' }, { text: '3h' }] },
      { startAngle: 180, sweepAngle: 180, color: UNRECORDED_COLOR },
    ]);
  });

  test('are one full ring on an empty day', () => {
    expect(buildPayload([]).days[0]!.arcs).toMatchObject([{ sweepAngle: 360, color: UNRECORDED_COLOR }]);
  });

  test('wrap a long title onto two lines in place of the duration', () => {
    const [arc] = buildPayload([createBlock('Quarterly planning review', 0, 4)]).days[0]!.arcs;
    expect(arc!.texts).toMatchObject([{ text: 'Quarterly' }, { text: expect.stringMatching(/^planning/) }]);
  });

  test('stack the lines of a radial title across its direction', () => {
    // The arc is centred on 12:00, where the title reads upwards and its first line is on the left.
    const { texts } = buildPayload([createBlock('Quarterly planning', 11, 13)]).days[0]!.arcs[1]!;
    expect(texts).toMatchObject([
      { text: 'Quarterly', rotation: -90, x: -6.2 },
      { text: 'planning', rotation: -90, x: 6.3, y: texts[0]!.y },
    ]);
  });

  test.each([
    ['14:59', 15 * 60, 17 * 60],
    ['15:00', 13 * 60, 15 * 60],
  ])('at %s the current label is between minutes %i and %i, clear of the hand', (time, minMinute, maxMinute) => {
    const label = findContent(buildPayload(WORKDAY), `2026-03-10T${time}`)!.detailedTexts[0]!;
    expect(getMinuteAtPoint(label)).toBeGreaterThan(minMinute);
    expect(getMinuteAtPoint(label)).toBeLessThan(maxMinute);
  });
});

describe('entries', () => {
  test('list the current block and the next two', () => {
    expect(findContent(buildPayload(WORKDAY), '2026-03-10T14:20')!.rows).toEqual([
      { title: 'Team sprint', timeText: '13:00 – 17:00', color: BLOCK_COLOR },
      { title: 'Dinner', timeText: '18:00 – 19:00', color: BLOCK_COLOR },
      { title: 'Japanese', timeText: '19:00 – 21:00', color: BLOCK_COLOR },
    ]);
  });

  test.each([
    ['16:59', ['Team sprint', 'Next: Dinner 18:00']],
    ['17:00', ['Next: Dinner', '18:00 – 19:00']],
    ['21:30', ['Blog', 'Until 22:00']],
    ['22:00', ['All done today']],
  ])('at %s the centre reads %j', (time, expectedLines) => {
    expect(findContent(buildPayload(WORKDAY), `2026-03-10T${time}`)!.centerLines).toEqual(expectedLines);
  });

  test('invite the user to plan an empty day', () => {
    expect(findContent(buildPayload(WORKDAY), '2026-03-11T10:00')).toMatchObject({
      rows: [],
      message: 'No plans yet\nTap to plan your day',
      compactTexts: [{ text: 'No plans yet' }],
    });
  });

  test('shorten a long next title and keep its time', () => {
    const payload = buildPayload([createBlock('Work', 9, 12), createBlock('W'.repeat(40), 12, 13)]);
    expect(findContent(payload, '2026-03-10T10:00')!.centerLines[1]).toMatch(/^Next: W+… 12:00$/);
  });

  test('give a screen reader the whole title', () => {
    const payload = buildPayload([createBlock('W'.repeat(40), 12, 13)]);
    expect(findContent(payload, '2026-03-10T10:00')!.accessibilityLabel).toBe(`Next: ${'W'.repeat(40)}, 12:00 – 13:00`);
  });
});

describe('the clock format', () => {
  test.each([
    ['en', false, 'HH:mm'],
    ['en', true, 'h:mm'],
    ['ja', true, 'K:mm'],
  ] as const)('in %s with use12h %s has the pattern %s', (language, use12h, expectedPattern) => {
    expect(buildPayload([], { language, use12h, dayStartHour: 5 }).clockPattern).toBe(expectedPattern);
  });

  test.each([
    ['2026-03-10T11:59', '午前'],
    ['2026-03-10T12:00', '午後'],
    ['2026-03-11T00:00', '午前'],
  ])('at %s shows the marker %s', (time, expectedMarker) => {
    const payload = buildPayload([], { language: 'ja', use12h: true, dayStartHour: 5 });
    expect(findContent(payload, time)!.compactTexts[0]!.text).toBe(expectedMarker);
  });
});

describeInTimeZones('the day boundary', () => {
  test('turns to the next day at midnight', () => {
    const payload = buildPayload([createBlock('Reading', 23, 24), createBlock('Run', 6, 7, '2026-03-11')]);
    expect(findContent(payload, '2026-03-10T23:59:59')).toMatchObject({ titles: ['Reading'], handMinute: 1439 });
    expect(findContent(payload, '2026-03-11T00:00')).toMatchObject({ titles: ['Run'], handMinute: 0 });
  });

  test('keeps the previous date until a 05:00 day start', () => {
    const payload = buildPayload([createBlock('Night shift', 21, 22)], { dayStartHour: 5 });
    expect(findContent(payload, '2026-03-11T02:30')).toMatchObject({
      dateText: 'Mar 10',
      handMinute: 1290,
      rows: [{ title: 'Night shift', timeText: '02:00 – 03:00' }],
    });
    expect(findContent(payload, '2026-03-11T05:00')).toMatchObject({ dateText: 'Mar 11', handMinute: 0 });
  });

  test.each(['2026-03-10T23:30', '2026-03-11T03:00'])('shows the whole of an overnight pair at %s', (time) => {
    const payload = buildPayload([createBlock('Sleep', 23, 24), createBlock('Sleep', 0, 7, '2026-03-11')]);
    expect(findContent(payload, time)!.rows).toMatchObject([{ title: 'Sleep', timeText: '23:00 – 07:00' }]);
  });

  test('has no content once the last day has ended', () => {
    const payload = buildPayload(WORKDAY);
    expect(findContent(payload, '2026-03-17T23:59')).toMatchObject({ dateText: 'Mar 17' });
    expect(findContent(payload, '2026-03-18T00:00')).toBeNull();
  });

  test('has no content before the first day', () => {
    expect(findContent(buildPayload(WORKDAY), '2026-03-09T23:59')).toBeNull();
  });

  test('puts the hand where the app does, through the weeks of every daylight-saving change', () => {
    const todays = fc.constantFrom('2026-03-05', '2026-03-26', '2026-04-02', '2026-10-01', '2026-10-22', '2026-10-29');
    fc.assert(
      fc.property(todays, fc.nat(23), fc.nat(6 * 1440), (today, dayStartHour, minuteOffset) => {
        const instant = new Date(new Date(`${today}T23:00`).getTime() + minuteOffset * 60_000);
        const content = findContent(buildPayload([], { today, dayStartHour }), instant);
        expect(content!.handMinute).toBe(getLogicalTime(instant, dayStartHour).minute);
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});

describe('a change of UTC offset after publishing', () => {
  test.each([
    ['2026-03-27', '2026-03-29', '2026-03-29T07:00Z'],
    ['2026-10-23', '2026-10-25', '2026-10-25T08:00Z'],
  ])('published on %s, a 09:00 block in Berlin on %s starts at %s', (today, date, startTime) => {
    setTimeZone('Europe/Berlin');
    const payload = buildPayload([createBlock('Work', 9, 12, date)], { today });
    expect(findContent(payload, new Date(Date.parse(startTime) - 60_000))!.centerLines[0]).toBe('Next: Work');
    expect(findContent(payload, startTime)!.centerLines[0]).toBe('Work');
  });

  test('a 25-hour day ends at its own midnight', () => {
    setTimeZone('Europe/Berlin');
    const payload = buildPayload([], { today: '2026-10-25' });
    expect(findContent(payload, '2026-10-25T22:20Z')).toMatchObject({ dateText: 'Oct 25', handMinute: 1400 });
    expect(findContent(payload, '2026-10-25T23:00Z')).toMatchObject({ dateText: 'Oct 26', handMinute: 0 });
  });

  test('a payload published in Tokyo follows the local time in Los Angeles', () => {
    setTimeZone('Asia/Tokyo');
    const payload = buildPayload([createBlock('Meeting', 15, 16, '2026-03-12')]);
    setTimeZone('America/Los_Angeles');
    expect(findContent(payload, '2026-03-12T22:00Z')!.centerLines[0]).toBe('Meeting');
  });
});
