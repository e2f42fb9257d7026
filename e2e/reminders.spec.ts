import type { Page } from '@playwright/test';
import type { AppDriver } from './support/app-driver';
import { draftBlock, pressStepper, saveBlock, tapRing } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { failScheduleCalls, withholdExactAlarms } from './support/reminders';
import { openSettings } from './support/settings';

const toTokyoInstant = (time: string) => new Date(`${time}+09:00`);

async function listPending(app: AppDriver, kind = '') {
  return (await app.getPendingNotifications()).filter(({ id }) => id.startsWith(kind));
}

async function waitForFirstPending(app: AppDriver, kind: string) {
  await expect.poll(() => listPending(app, kind)).not.toEqual([]);
  return (await listPending(app, kind))[0]!;
}

async function openNotificationPicker(page: Page) {
  const editor = await draftBlock(page, { hour: 16 });
  await editor.getByRole('button', { name: 'Notification' }).tap();
}

async function addNotifiedBlock(page: Page) {
  await openNotificationPicker(page);
  await page.getByRole('radio', { name: '10 min before' }).tap();
  await saveBlock(page);
}

async function openReminderSettings(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Notifications' }).tap();
}

async function openMorningEditor(page: Page) {
  await page.getByRole('button', { name: 'Edit Morning schedule' }).tap();
  return page.getByRole('textbox', { name: 'Message' });
}

test('acceptance 6: moving a block an hour later reschedules its notification', async ({ openApp, page }) => {
  const app = await openApp();
  await addNotifiedBlock(page);
  const original = await waitForFirstPending(app, 'block');
  expect(original.at).toEqual(toTokyoInstant('2027-01-13T15:50'));

  await tapRing(page, '16:30');
  await pressStepper(page, 'Increase Start', 12);
  await saveBlock(page);

  await expect.poll(() => listPending(app, 'block')).toMatchObject([{ at: toTokyoInstant('2027-01-13T16:50') }]);
  expect(await app.getNotifierCalls()).toContainEqual({ method: 'cancel', id: original.id });
});

test('a return to the foreground refills the pending notifications', async ({ openApp }) => {
  const app = await openApp();
  await expect.poll(() => listPending(app)).toHaveLength(50);
  await app.setNow('2027-01-13T23:00');
  await expect.poll(() => listPending(app)).toHaveLength(50);
});

test('the evening reminder for 03-10 opens 03-10 at 00:20 on 03-11', async ({ openApp, page }) => {
  const app = await openApp({ now: '2026-03-10T12:00' });
  const { id } = await waitForFirstPending(app, 'evening');
  await app.setNow('2026-03-11T00:20');
  await expect(page.getByText('Wed, Mar 11', { exact: true })).toBeVisible();
  await app.pressNotification(id);
  await expect(page.getByText('Tue, Mar 10', { exact: true })).toBeVisible();
});

test('the weekly reminder opens the report of its week', async ({ openApp, page }) => {
  const app = await openApp();
  const { id } = await waitForFirstPending(app, 'weeklyReport');
  await app.setNow('2027-01-18T07:00');
  await openSettings(page);
  await app.pressNotification(id);
  await expect(page.getByText('Jan 11 – 17')).toBeVisible();
});

test('a report press closes an open sheet', async ({ openApp, page }) => {
  const app = await openApp();
  const { id } = await waitForFirstPending(app, 'weeklyReport');
  await page.getByRole('tab', { name: 'ToDo' }).tap();
  await page.getByRole('button', { name: 'New group' }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.pressNotification(id);
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
});

test('a denied permission links to the system settings', async ({ openApp, page }) => {
  const app = await openApp({ permission: 'denied' });
  await openNotificationPicker(page);
  await page.getByRole('button', { name: 'Open Settings' }).tap();
  expect(await app.getNotifierCalls()).toEqual([{ method: 'openSystemSettings' }]);
});

test('granting the permission in the system settings schedules everything', async ({ openApp, page }) => {
  const app = await openApp({ permission: 'denied' });
  await addNotifiedBlock(page);
  await app.setPermission('granted');
  await app.returnToForeground();
  await expect.poll(() => listPending(app)).toHaveLength(50);
  expect(await listPending(app, 'block')).toHaveLength(1);
});

test('Allow asks for an undetermined permission', async ({ openApp, page }) => {
  const app = await openApp({ permission: 'undetermined' });
  await openReminderSettings(page);
  await getButton(page, 'Allow').tap();
  await expect.poll(() => listPending(app)).toHaveLength(50);
  await expect(getButton(page, 'Allow')).toBeHidden();
});

test('withheld exact alarms link to their setting', async ({ openApp, page }) => {
  const app = await openApp();
  await withholdExactAlarms(page);
  await app.returnToForeground();
  await openReminderSettings(page);
  await page.getByRole('button', { name: 'Open Settings' }).tap();
  expect(await app.getNotifierCalls()).toContainEqual({ method: 'openExactAlarmSettings' });
});

test('a failed schedule call does not fail the save', async ({ openApp, page }) => {
  await openApp();
  await failScheduleCalls(page);
  await addNotifiedBlock(page);
  await expect(page.getByTestId('unrecorded')).toContainText('23h');
  await openReminderSettings(page);
  await expect(page.getByRole('alert')).toContainText('couldn’t be scheduled');
});

test('the picker offers to turn block reminders back on', async ({ openApp, page }) => {
  const app = await openApp();
  await openReminderSettings(page);
  await page.getByRole('switch', { name: 'Block reminders' }).tap();
  await expect(page.getByRole('switch', { name: 'Block reminders' })).not.toBeChecked();
  await app.relaunch();
  await openNotificationPicker(page);
  await page.getByRole('button', { name: 'Turn on' }).tap();
  await expect(page.getByText('Block reminders are turned off.')).toBeHidden();
});

test('a switch cancels its reminders', async ({ openApp, page }) => {
  const app = await openApp();
  await waitForFirstPending(app, 'morning');
  await openReminderSettings(page);
  await page.getByRole('switch', { name: 'Morning schedule' }).tap();
  await expect.poll(() => listPending(app, 'morning')).toEqual([]);
});

test('an edited time and text are previewed and scheduled', async ({ openApp, page }) => {
  const app = await openApp();
  await openReminderSettings(page);
  await (await openMorningEditor(page)).fill('Coffee first');
  await pressStepper(page, 'Increase Time', 1);
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(/07:35.*Coffee first/);
  await saveBlock(page);
  await expect
    .poll(() => waitForFirstPending(app, 'morning'))
    .toMatchObject({ at: toTokyoInstant('2027-01-14T07:35'), body: 'Coffee first' });
});

test('the time picker sets the time of a reminder', async ({ openApp, page }) => {
  await openApp();
  await openReminderSettings(page);
  await openMorningEditor(page);
  await getButton(page, 'Choose Time: 07:30').tap();
  await page.getByRole('radio', { name: '06', exact: true }).tap();
  await page.getByRole('radio', { name: ':45' }).tap();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('Every day at 06:45');
});

test('Reset restores the default time and text', async ({ openApp, page }) => {
  await openApp();
  await openReminderSettings(page);
  await (await openMorningEditor(page)).fill('Coffee first');
  await pressStepper(page, 'Increase Time', 1);
  await saveBlock(page);
  const field = await openMorningEditor(page);
  await page.getByRole('button', { name: 'Reset' }).tap();
  await expect(field).toHaveValue('Take a minute to look over your day.');
  await saveBlock(page);
  await expect(page.getByRole('button', { name: 'Edit Morning schedule' })).toContainText(/07:30.*Take a minute/);
});
