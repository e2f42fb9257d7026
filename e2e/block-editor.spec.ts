import type { Page } from '@playwright/test';
import type { AppDriver } from './support/app-driver';
import { addBlock, draftBlock, pressStepper, saveBlock, tapRing } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { dragBy } from './support/touch';

const SELECT_BLOCKS = 'SELECT date, startMin, endMin FROM blocks ORDER BY date, startMin';

async function draftOverlappingBlock(page: Page) {
  await addBlock(page, { hour: 9, duration: '3h', category: 'Work' });
  await draftBlock(page, { hour: 12, duration: '2h' });
  await pressStepper(page, 'Decrease Start', 12);
}

async function addOvernightBlock(page: Page) {
  await draftBlock(page, { hour: 23, duration: '8h', category: 'Sleep' });
  await getButton(page, 'End next day').tap();
  await saveBlock(page);
}

test('acceptance 3: 11:00–13:00 is refused next to 09:00–12:00', async ({ openApp, page }) => {
  await openApp();
  await draftOverlappingBlock(page);
  await expect(page.getByRole('group', { name: 'Start' })).toContainText('11:00');
  await expect(page.getByRole('alert')).toHaveText('Overlaps with Work');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('an overlap offers the nearest free range', async ({ openApp, page }) => {
  await openApp();
  await draftOverlappingBlock(page);
  await getButton(page, 'Use 12:00 – 14:00').tap();
  await saveBlock(page);
  await expect(page.getByTestId('block-list')).toContainText('Work12:00 – 14:00');
});

test('a preset block takes three taps', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await tapRing(page, '17:30');
  await getButton(page, 'Run · 45m').tap();
  await saveBlock(page);
  await expect(page.getByTestId('block-list')).toContainText('Run17:00 – 17:45 · Exercise');
});

test('a block saved as a preset is offered next time', async ({ openApp, page }) => {
  await openApp();
  await draftBlock(page, { hour: 9, duration: '2h', title: 'Piano' });
  await page.getByRole('switch', { name: 'Save as preset' }).tap();
  await saveBlock(page);
  await tapRing(page, '15:30');
  await expect(getButton(page, 'Piano · 2h')).toBeAttached();
});

test('a duration past midnight is stored as a pair once accepted', async ({ openApp, page }) => {
  const app = await openApp();
  await addOvernightBlock(page);
  expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([
    { date: '2027-01-13', startMin: 1380, endMin: 1440 },
    { date: '2027-01-14', startMin: 0, endMin: 420 },
  ]);
});

test('with a 05:00 day start, 23:00 plus 2h is one block', async ({ openApp, page }) => {
  const app = await openApp({ dayStartHour: 5 });
  await addBlock(page, { hour: 23, duration: '2h', dayStartHour: 5 });
  expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([{ date: '2027-01-13', startMin: 1080, endMin: 1200 }]);
});

test('deleting the second part of a pair deletes both', async ({ openApp, page }) => {
  const app = await openApp();
  await addOvernightBlock(page);
  await page.getByRole('radio', { name: 'Thu, Jan 14' }).tap();
  await tapRing(page, '03:00');
  await getButton(page, 'Delete').tap();
  await expect(getButton(page, 'Undo')).toBeVisible();
  expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([]);
});

test('Undo brings a deleted block back', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await page.getByRole('button', { name: /^Dinner/ }).tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('block-list')).toContainText('Dinner18:00 – 19:00');
});

test('closing a changed form asks first and keeps the text', async ({ openApp, page }) => {
  await openApp();
  await draftBlock(page, { hour: 9, title: 'Thesis' });
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Keep editing').tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Thesis');
});

test('a failed save keeps the form for another try', async ({ openApp, page }) => {
  const app = await openApp();
  await draftBlock(page, { hour: 9, title: 'Thesis' });
  await app.failWrites();
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await app.allowWrites();
  await saveBlock(page);
  await expect(page.getByTestId('block-list')).toContainText('Thesis');
});

test('an over-long title is refused, not cut', async ({ openApp, page }) => {
  const app = await openApp();
  const editor = await draftBlock(page, { hour: 9, title: 'a'.repeat(41) });
  await getButton(page, 'Save').tap();
  await expect(editor).toContainText('41/40');
  expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([]);
});

test('an open editor keeps its date past midnight', async ({ openApp, page }) => {
  const app = await openApp({ now: '2027-01-13T23:59' });
  await draftBlock(page, { hour: 9 });
  await app.advanceMinutes(1);
  await saveBlock(page);
  expect(await app.queryDatabase(SELECT_BLOCKS)).toMatchObject([{ date: '2027-01-13' }]);
});

test('saving gives haptic feedback', async ({ openApp, page }) => {
  const app = await openApp();
  await addBlock(page, { hour: 9 });
  expect(await app.getHaptics()).toEqual(['success']);
});

test('the End slider stops 5 minutes after the start', async ({ openApp, page }) => {
  await openApp();
  await draftBlock(page, { hour: 11 });
  await dragBy(page, page.getByRole('slider', { name: 'End' }), { x: -70 });
  await expect(page.getByRole('group', { name: 'End' })).toContainText('11:05');
});

test('a tap outside the editor closes it', async ({ openApp, page }) => {
  await openApp({ animations: false });
  await draftBlock(page, { hour: 11 });
  await page.touchscreen.tap(200, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('the time picker', () => {
  async function pickTime(page: Page, label: string, hour: string, minute: string) {
    await page.getByRole('button', { name: `Choose ${label}` }).tap();
    await page.getByRole('radio', { name: hour, exact: true }).first().tap();
    await page.getByRole('radio', { name: minute, exact: true }).tap();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  }

  test('sets an exact range', async ({ openApp, page }) => {
    const app = await openApp();
    await draftBlock(page, { hour: 9 });
    await pickTime(page, 'Start', '10', ':40');
    await pickTime(page, 'End', '12', ':10');
    await saveBlock(page);
    expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([{ date: '2027-01-13', startMin: 640, endMin: 730 }]);
  });

  test('Done changes only the hour', async ({ openApp, page }) => {
    await openApp();
    await draftBlock(page, { hour: 9 });
    await page.getByRole('button', { name: 'Choose Start' }).tap();
    await page.getByRole('radio', { name: '15', exact: true }).tap();
    await getButton(page, 'Done').tap();
    await expect(page.getByRole('group', { name: 'Start' })).toContainText('15:00');
  });

  test('picks clock times after a 05:00 day start', async ({ openApp, page }) => {
    const app = await openApp({ dayStartHour: 5, use12h: true });
    await draftBlock(page, { hour: 22, dayStartHour: 5 });
    await pickTime(page, 'End', '6', ':00');
    await getButton(page, 'End next day').tap();
    await saveBlock(page);
    expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([
      { date: '2027-01-13', startMin: 1020, endMin: 1440 },
      { date: '2027-01-14', startMin: 0, endMin: 60 },
    ]);
  });
});

test.describe('changing the date', () => {
  async function pickDate(page: Page, name: string) {
    await page.getByRole('button', { name: /^Date/ }).tap();
    await page.getByRole('dialog', { name: 'Choose a date' }).getByRole('radio', { name }).tap();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  }

  test('moves the block', async ({ openApp, page }) => {
    const app = await openApp();
    await addBlock(page, { hour: 9 });
    await tapRing(page, '09:30');
    await pickDate(page, 'Fri, Jan 29');
    await saveBlock(page);
    expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([{ date: '2027-01-29', startMin: 540, endMin: 600 }]);
  });

  test('takes Day to the saved block', async ({ openApp, page }) => {
    await openApp();
    await draftBlock(page, { hour: 9 });
    await pickDate(page, 'Fri, Jan 29');
    await saveBlock(page);
    await expect(page.getByRole('heading').first()).toHaveText('Fri, Jan 29');
  });

  test('checks for overlaps on a date that Day has not loaded', async ({ openApp, page }) => {
    await openApp();
    await draftBlock(page, { hour: 9, title: 'Exam' });
    await pickDate(page, 'Fri, Jan 29');
    await saveBlock(page);
    await getButton(page, 'TODAY').tap();
    await draftBlock(page, { hour: 9 });
    await pickDate(page, 'Fri, Jan 29');
    await expect(page.getByRole('alert')).toHaveText('Overlaps with Exam');
  });

  test('counts as an unsaved change', async ({ openApp, page }) => {
    await openApp();
    await draftBlock(page, { hour: 9 });
    await pickDate(page, 'Fri, Jan 29');
    await getButton(page, 'Cancel').tap();
    await expect(getButton(page, 'Keep editing')).toBeVisible();
  });
});

test('a block repeats on the dates chosen after Save', async ({ openApp, page }) => {
  const app = await openApp();
  await draftBlock(page, { hour: 9 });
  await page.getByRole('switch', { name: 'Repeat on other dates' }).tap();
  await getButton(page, 'Save').tap();
  await page.getByRole('checkbox', { name: 'Wed, Jan 20' }).tap();
  await getButton(page, 'Repeat on 1 date').tap();
  await expect(getButton(page, 'Undo')).toBeVisible();
  expect(await app.queryDatabase(SELECT_BLOCKS)).toMatchObject([{ date: '2027-01-13' }, { date: '2027-01-20' }]);
});

test('a category added in the editor is selected', async ({ openApp, page }) => {
  await openApp();
  await draftBlock(page, { hour: 9 });
  await getButton(page, 'Add a category').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Part-time job');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: 'Part-time job' })).toBeChecked();
});

test('opening the editor ends an earlier offer to undo', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await page.getByRole('button', { name: /^Dinner/ }).tap();
  await getButton(page, 'Delete').tap();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await tapRing(page, '18:30');
  await expect(getButton(page, 'Undo')).toHaveCount(0, { timeout: 2000 });
});

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('both sliders show without a scroll', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await tapRing(page, '17:30');
    await expect(page.getByRole('group', { name: 'End' })).toBeInViewport({ ratio: 1 });
  });

  test('the selected category scrolls into view', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await tapRing(page, '03:00');
    await expect(page.getByRole('radio', { name: 'Sleep' })).toBeInViewport({ ratio: 1 });
  });
});

test.describe('a notification for another date', () => {
  async function pressLastReminder(app: AppDriver) {
    const listReminders = async () => (await app.getPendingNotifications()).filter(({ id }) => id.includes('evening'));
    await expect.poll(listReminders).not.toHaveLength(0);
    await app.pressNotification((await listReminders()).at(-1)!.id);
  }

  test('closes an unchanged editor', async ({ openApp, page }) => {
    const app = await openApp();
    await draftBlock(page, { hour: 11 });
    await pressLastReminder(app);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('keeps an editor with unsaved changes', async ({ openApp, page }) => {
    const app = await openApp();
    await draftBlock(page, { hour: 11, title: 'Thesis' });
    await pressLastReminder(app);
    await saveBlock(page);
    await expect(page.getByTestId('block-list')).toContainText('Thesis');
  });
});
