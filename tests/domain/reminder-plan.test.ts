import { addDays } from '@/domain/calendar-date';
import { parseReminderId } from '@/domain/reminder-id';
import { listDesiredNotifications, type ReminderInput } from '@/domain/reminder-plan';
import {
  DEFAULT_REMINDER_SETTINGS,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderSetting,
  type ReminderSettings,
} from '@/domain/reminder-settings';
import { createBlock } from '../support/block-factory';
import { createTestReminderMessages } from '../support/reminder-messages';
import { describeInTimeZones, setTimeZone } from '../support/time-zones';

const messages = createTestReminderMessages();

function listNotifications(input: Partial<ReminderInput>) {
  return listDesiredNotifications({
    now: new Date('2026-03-10T08:00'),
    dayStartHour: 0,
    settings: DEFAULT_REMINDER_SETTINGS,
    blocks: [],
    lastBlockSavedAt: null,
    messages,
    ...input,
  }).map((notification) => ({ ...notification, ...parseReminderId(notification.id) }));
}

/** Lists the notifications with every reminder but `kind` turned off. */
function listKind(kind: ReminderKind, input: Partial<ReminderInput> = {}, changes: Partial<ReminderSetting> = {}) {
  const entries = REMINDER_KINDS.map((key) => [
    key,
    { ...DEFAULT_REMINDER_SETTINGS[key], enabled: key === kind, ...changes },
  ]);
  return listNotifications({ settings: Object.fromEntries(entries) as ReminderSettings, ...input });
}

describe('block reminders', () => {
  const block = createBlock('10:00-11:00', { date: '2026-03-10', notifyOffset: 10 });

  test('with a 05:00 day start, minute 1260 of 03-10 notifies at 01:50 on 03-11', () => {
    const blocks = [{ ...block, startMin: 1260, endMin: 1320 }];
    expect(listKind('block', { blocks, dayStartHour: 5 })).toMatchObject([
      { at: new Date('2026-03-11T01:50'), date: '2026-03-10' },
    ]);
  });

  test('09:00 on the day that Berlin leaves summer time notifies at 07:50Z', () => {
    setTimeZone('Europe/Berlin');
    const blocks = [createBlock('09:00-10:00', { date: '2026-10-25', notifyOffset: 10 })];
    expect(listKind('block', { blocks })).toMatchObject([{ at: new Date('2026-10-25T07:50Z') }]);
  });

  test('a block at midnight notifies the evening before and opens its own date', () => {
    const blocks = [createBlock('00:00-01:00', { date: '2026-03-11', notifyOffset: 30 })];
    expect(listKind('block', { blocks })).toMatchObject([{ at: new Date('2026-03-10T23:30'), date: '2026-03-11' }]);
  });

  test('a notification time that has been reached is skipped', () => {
    expect(listKind('block', { blocks: [block], now: new Date('2026-03-10T09:50') })).toEqual([]);
  });

  test('the switch turns them off', () => {
    expect(listKind('block', { blocks: [block] }, { enabled: false })).toEqual([]);
  });

  test.each([
    [10, 'Work starts in 10 min'],
    [0, 'Work starts now'],
  ] as const)('offset %d has the title "%s"', (notifyOffset, title) => {
    expect(listKind('block', { blocks: [{ ...block, notifyOffset }] })).toMatchObject([{ title }]);
  });

  test('the body is the time range and the custom text', () => {
    expect(listKind('block', { blocks: [block] }, { text: 'Go' })).toMatchObject([{ body: '10:00 – 11:00 · Go' }]);
  });
});

describeInTimeZones('recurring reminders', () => {
  test('a daily reminder keeps its clock time across daylight-saving changes', () => {
    const notifications = listKind('morning', { now: new Date('2026-03-01T00:00') });
    expect(notifications.map(({ at }) => at.toTimeString().slice(0, 5))).toEqual(Array(50).fill('07:30'));
  });

  test.each([
    ['morning', 450, 0, '2026-03-11T07:30', '2026-03-11'],
    ['evening', 1290, 0, '2026-03-10T21:30', '2026-03-10'],
    ['evening', 30, 0, '2026-03-11T00:30', '2026-03-10'],
    ['evening', 30, 5, '2026-03-11T00:30', '2026-03-10'],
    ['dailyReport', 540, 0, '2026-03-10T09:00', '2026-03-09'],
    ['weeklyReport', 1200, 0, '2026-03-15T20:00', '2026-03-15'],
    ['weeklyReport', 540, 0, '2026-03-16T09:00', '2026-03-15'],
  ] as const)(
    '%s at minute %d with day start %d next fires at %s about %s',
    (kind, clockMinute, dayStartHour, at, date) => {
      expect(listKind(kind, { dayStartHour }, { clockMinute })[0]).toMatchObject({ at: new Date(at), date });
    },
  );

  test('a weekly report on Monday morning is still pending earlier that morning', () => {
    const [next] = listKind('weeklyReport', { now: new Date('2026-03-16T08:00') }, { clockMinute: 540 });
    expect(next).toMatchObject({ at: new Date('2026-03-16T09:00'), date: '2026-03-15' });
  });
});

describe('the missing-input reminder', () => {
  const listAfterSave = (savedAt: string, clockMinute?: number) =>
    listKind('missingInput', { lastBlockSavedAt: new Date(savedAt).getTime() }, clockMinute ? { clockMinute } : {});

  test('fires three days after the last block save', () => {
    expect(listAfterSave('2026-03-09T15:12')).toMatchObject([{ at: new Date('2026-03-12T15:12') }]);
  });

  test.each([
    [1140, '2026-03-12T19:00'],
    [540, '2026-03-13T09:00'],
  ])('at minute %d waits for at least three days, until %s', (clockMinute, expected) => {
    expect(listAfterSave('2026-03-09T15:12', clockMinute)).toMatchObject([{ at: new Date(expected) }]);
  });

  test('is absent once its time has passed', () => {
    expect(listAfterSave('2026-03-07T07:59')).toEqual([]);
  });

  test('is absent before the first block save', () => {
    expect(listKind('missingInput')).toEqual([]);
  });

  test('keeps one of the 50 slots when 50 others are nearer', () => {
    const blocks = Array.from({ length: 60 }, (_, index) =>
      createBlock('00:00-00:05', {
        id: `block-${index}`,
        date: '2026-03-10',
        startMin: 600 + index * 5,
        endMin: 605 + index * 5,
        notifyOffset: 0,
      }),
    );
    const notifications = listNotifications({ blocks, lastBlockSavedAt: new Date('2026-03-10T08:00').getTime() });
    expect(notifications.map(({ kind }) => kind)).toEqual([...Array(49).fill('block'), 'missingInput']);
  });
});

describe('while the app stays closed from 03-10 at 08:00', () => {
  /** One block an hour from 10:00, on each of 14 days. */
  function listForBlocksPerDay(blocksPerDay: number) {
    const blocks = Array.from({ length: 14 * blocksPerDay }, (_, index) => {
      const hour = 10 + (index % blocksPerDay);
      const date = addDays('2026-03-10', Math.floor(index / blocksPerDay));
      return createBlock(`${hour}:00-${hour}:30`, { id: `block-${index}`, date, notifyOffset: 0 });
    });
    return listNotifications({ blocks, lastBlockSavedAt: new Date('2026-03-10T08:00').getTime() });
  }

  const listRefillRequests = (notifications: ReturnType<typeof listNotifications>) =>
    notifications.filter(({ body }) => body.endsWith('Open Hinowa to keep your reminders coming.'));

  test('the last block reminder asks to open the app when later ones do not fit', () => {
    const notifications = listForBlocksPerDay(10);
    expect(listRefillRequests(notifications)).toEqual([notifications.at(-1)]);
  });

  test('no reminder asks to open the app when every block reminder fits', () => {
    expect(listRefillRequests(listForBlocksPerDay(1))).toEqual([]);
  });
});
