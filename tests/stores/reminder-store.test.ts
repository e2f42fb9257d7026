import { listBlocksOnDates } from '@/database/blocks';
import type { NotifyOffset } from '@/domain/block';
import { listDates } from '@/domain/calendar-date';
import { createStores } from '@/stores/create-stores';
import { restoreSnapshot } from '@/stores/local-snapshot';
import { readSnapshot } from '../fixtures/snapshots';
import { toRange } from '../support/block-factory';
import { createTestReminderMessages } from '../support/reminder-messages';
import { createTestStores, type TestOptions } from '../support/test-services';
import { setTimeZone } from '../support/time-zones';

const DATE = '2026-03-10';
const messages = createTestReminderMessages();

type BlockOptions = { date?: string; title?: string; notifyOffset?: NotifyOffset; replacesStored?: boolean };

async function createPlanner(options: TestOptions = {}) {
  const stores = await createTestStores({ now: `${DATE}T08:00`, ...options });
  const { notifier } = stores.services;
  const readBlocks = () => listBlocksOnDates(stores.databaseStore.getState().database, [DATE]);

  async function saveBlock(range: string, blockOptions: BlockOptions = {}) {
    const { date = DATE, title = 'Work', notifyOffset = 10, replacesStored } = blockOptions;
    const content = { ...toRange(range), categoryId: 'work', title, notifyOffset };
    await stores.dayStore.getState().saveBlock({ date, content, replaced: replacesStored ? await readBlocks() : [] });
  }

  /** Syncs, and resolves to the pending notifications of `kind`, or of every kind. */
  async function syncPending(kind = '') {
    await stores.reminderStore.getState().syncNotifications(messages);
    return (await notifier.getPending()).filter(({ id }) => id.startsWith(kind));
  }

  return { ...stores, notifier, readBlocks, saveBlock, syncPending };
}

test('a block moved from 10:00 to 11:00 and saved twice leaves only 10:50 pending', async () => {
  const { saveBlock, syncPending } = await createPlanner();
  await saveBlock('10:00-10:30');
  await syncPending();
  await saveBlock('11:00-11:30', { replacesStored: true });
  await syncPending();
  await saveBlock('11:00-11:30', { replacesStored: true });
  expect(await syncPending('block')).toMatchObject([{ at: new Date(`${DATE}T10:50`) }]);
});

test('deleting a block cancels its notification', async () => {
  const { dayStore, readBlocks, saveBlock, syncPending } = await createPlanner();
  await saveBlock('11:00-11:30');
  await syncPending();
  await dayStore.getState().deleteBlocks(await readBlocks());
  expect(await syncPending('block')).toEqual([]);
});

test('a block saved in Tokyo moves from 06:00Z to 22:00Z in Los Angeles', async () => {
  const { saveBlock, syncPending } = await createPlanner();
  await saveBlock('15:00-16:00', { date: '2026-03-12', notifyOffset: 0 });
  expect(await syncPending('block')).toMatchObject([{ at: new Date('2026-03-12T06:00Z') }]);
  setTimeZone('America/Los_Angeles');
  expect(await syncPending('block')).toMatchObject([{ at: new Date('2026-03-12T22:00Z') }]);
});

test('a restore at 12:00 cancels A, schedules B once and skips C', async () => {
  const source = await createPlanner();
  await source.saveBlock('16:00-17:00', { title: 'B', notifyOffset: 0 });
  await source.saveBlock('08:00-09:00', { title: 'C', notifyOffset: 0 });
  const device = await createPlanner({ now: `${DATE}T12:00` });
  await device.saveBlock('15:00-16:00', { title: 'A', notifyOffset: 0 });
  const [notificationA] = await device.syncPending('block');
  device.notifier.calls.length = 0;

  await restoreSnapshot(device, { userId: 'user', etag: '"1"', lastBackupAt: 1, snapshot: await readSnapshot(source) });
  await Promise.all([device.syncPending(), device.syncPending()]);

  expect(device.notifier.calls.filter((call) => 'id' in call && call.id.startsWith('block'))).toMatchObject([
    { method: 'cancel', id: notificationA!.id },
    { method: 'schedule', title: 'B starts now' },
  ]);
});

test('a block deleted while a sync is scheduling it is cancelled by the next sync', async () => {
  const { dayStore, notifier, readBlocks, saveBlock, syncPending } = await createPlanner();
  await saveBlock('11:00-11:30');
  const { schedule } = notifier;
  let nextSync: ReturnType<typeof syncPending> | undefined;
  jest.spyOn(notifier, 'schedule').mockImplementationOnce(async (...parameters) => {
    await dayStore.getState().deleteBlocks(await readBlocks());
    nextSync = syncPending('block');
    await new Promise((resolve) => setTimeout(resolve, 0));
    await schedule(...parameters);
  });
  await syncPending();
  await nextSync;
  expect(await notifier.getPending()).not.toContainEqual(expect.objectContaining({ title: 'Work starts in 10 min' }));
});

test('an overnight block names the end of its second part', async () => {
  const { saveBlock, syncPending } = await createPlanner();
  await saveBlock('22:00-31:00');
  expect(await syncPending('block')).toMatchObject([{ body: '22:00 – 07:00 · Next on your schedule.' }]);
});

test('a start that daylight saving skipped is still scheduled after the change', async () => {
  setTimeZone('Europe/Berlin');
  const { saveBlock, syncPending } = await createPlanner({ now: '2026-03-29T03:10' });
  await saveBlock('02:30-04:00', { date: '2026-03-29', notifyOffset: 0 });
  expect(await syncPending('block')).toMatchObject([{ at: new Date('2026-03-29T03:30') }]);
});

test('each block save re-arms the missing-input reminder', async () => {
  const { services, saveBlock, syncPending } = await createPlanner();
  await saveBlock('10:00-10:30');
  await syncPending();
  services.clock.setNow('2026-03-11T09:15');
  await saveBlock('12:00-12:30');
  expect(await syncPending('missingInput')).toMatchObject([{ at: new Date('2026-03-14T09:15') }]);
});

test('a sync names the channel in the language of its messages', async () => {
  const { notifier, reminderStore } = await createPlanner();
  await reminderStore.getState().syncNotifications(createTestReminderMessages('ja'));
  expect(notifier.channelName).toBe('リマインダー');
});

describe('with 10 blocks a day for two weeks', () => {
  const dates = listDates({ from: DATE, to: '2026-03-23' });
  const hours = [10, 11, 12, 13, 14, 15, 16, 17, 18, 19];
  const listStarts = () => dates.flatMap((date) => hours.map((hour) => new Date(`${date}T${hour}:00`)));

  async function createBusyPlanner() {
    const planner = await createPlanner();
    for (const kind of ['morning', 'evening', 'weeklyReport', 'missingInput'] as const) {
      await planner.reminderStore.getState().updateReminder(kind, { enabled: false });
    }
    for (const date of dates) {
      for (const hour of hours) await planner.saveBlock(`${hour}:00-${hour}:30`, { date, notifyOffset: 0 });
    }
    return planner;
  }

  test('the nearest 50 are pending', async () => {
    const { syncPending } = await createBusyPlanner();
    expect((await syncPending()).map(({ at }) => at)).toEqual(listStarts().slice(0, 50));
  });

  test('a sync two days later refills to 50', async () => {
    const { services, syncPending } = await createBusyPlanner();
    await syncPending();
    services.clock.setNow('2026-03-12T08:00');
    expect((await syncPending()).map(({ at }) => at)).toEqual(listStarts().slice(20, 70));
  });
});

describe('diffing', () => {
  test('a sync without changes makes no call', async () => {
    const { notifier, syncPending } = await createPlanner();
    await syncPending();
    notifier.calls.length = 0;
    await syncPending();
    expect(notifier.calls).toEqual([]);
  });

  test('a changed text replaces the pending ones', async () => {
    const { reminderStore, syncPending } = await createPlanner();
    await syncPending();
    await reminderStore.getState().updateReminder('morning', { text: 'Coffee first' });
    expect(new Set((await syncPending('morning')).map(({ body }) => body))).toEqual(new Set(['Coffee first']));
  });

  test('allowing exact alarms schedules everything again', async () => {
    const { notifier, syncPending } = await createPlanner();
    notifier.setExactAlarmsAllowed(false);
    await syncPending();
    notifier.calls.length = 0;
    notifier.setExactAlarmsAllowed(true);
    await syncPending();
    expect(notifier.calls).toHaveLength(50);
  });

  test('the first sync of a launch schedules everything again', async () => {
    const { services, notifier, syncPending } = await createPlanner();
    await syncPending();
    notifier.calls.length = 0;
    await (await createStores(services)).reminderStore.getState().syncNotifications(messages);
    expect(notifier.calls).toHaveLength(50);
  });
});

describe('failures', () => {
  test('a failed schedule call is recorded', async () => {
    const { notifier, reminderStore, syncPending } = await createPlanner();
    notifier.setScheduleFailing(true);
    await syncPending();
    expect(reminderStore.getState().hasSyncFailed).toBe(true);
  });

  test('one failed schedule call does not stop the others', async () => {
    const { notifier, syncPending } = await createPlanner();
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    expect(await syncPending()).toHaveLength(49);
  });

  test('the next sync recovers from a failed one', async () => {
    const { notifier, reminderStore, syncPending } = await createPlanner();
    jest.spyOn(notifier, 'permission').mockRejectedValueOnce(new Error('permission failed'));
    await syncPending();
    expect(await syncPending()).toHaveLength(50);
    expect(reminderStore.getState().hasSyncFailed).toBe(false);
  });
});

describe('permission', () => {
  test.each(['denied', 'undetermined'] as const)('%s schedules nothing and does not prompt', async (permission) => {
    const { notifier, syncPending } = await createPlanner({ permission });
    await syncPending();
    expect(notifier.calls).toEqual([]);
  });

  test('a block notification prompts while the permission is undetermined', async () => {
    const { saveBlock, syncPending } = await createPlanner({ permission: 'undetermined' });
    await saveBlock('10:00-10:30');
    expect(await syncPending('block')).toHaveLength(1);
  });

  test('refusing that prompt says that reminders will not arrive', async () => {
    const { notifier, toastStore, saveBlock, syncPending } = await createPlanner({ permission: 'undetermined' });
    notifier.setPromptResult('denied');
    await saveBlock('10:00-10:30');
    await syncPending();
    expect(toastStore.getState().toast?.message).toContain('reminders won’t arrive');
  });
});
