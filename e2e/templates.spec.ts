import type { Page } from '@playwright/test';
import { addBlock, saveBlock } from './support/day';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const SELECT_BLOCKS = 'SELECT * FROM blocks ORDER BY date, startMin';
const SELECT_USE_DATES = 'SELECT date FROM templateUses ORDER BY date';

const selectContents = (date: string) =>
  `SELECT startMin, endMin, categoryId, title, notifyOffset FROM blocks WHERE date = '${date}' ORDER BY startMin`;
const getCard = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name} .*block`) });
const getDate = (page: Page, name: string) => page.getByRole('radio', { name });

async function chooseFromMenu(page: Page, item: string) {
  await getButton(page, 'Menu').tap();
  await getButton(page, item).tap();
}

async function openTemplate(page: Page, name: string) {
  await chooseFromMenu(page, 'Templates');
  await getCard(page, name).tap();
}

async function saveText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await saveBlock(page);
}

async function applyWorkdayOverDentist(page: Page) {
  await addBlock(page, { hour: 10, title: 'Dentist' });
  await chooseFromMenu(page, 'Apply template');
  await getCard(page, 'Workday').tap();
  await expect(page.getByRole('dialog', { name: 'Replace overlapping blocks?' })).toContainText('Dentist');
}

test('acceptance 5: a saved day applies to an empty date, which its calendar marks', async ({ openApp, page }) => {
  const app = await openApp();
  await addBlock(page, { hour: 7, category: 'Exercise' });
  await addBlock(page, { hour: 9, duration: '3h', title: 'Report' });
  await addBlock(page, { hour: 19, duration: '2h', category: 'Study' });
  await chooseFromMenu(page, 'Save as template');
  await saveText(page, 'Focus day');

  await getDate(page, 'Fri, Jan 15').tap();
  await getButton(page, 'Focus day').tap();
  await expect(page.getByTestId('unrecorded')).toContainText('18h');
  const copies = await app.queryDatabase(selectContents('2027-01-15'));
  expect(copies).toHaveLength(3);
  expect(copies).toEqual(await app.queryDatabase(selectContents('2027-01-13')));

  await openTemplate(page, 'Focus day');
  const markedDates = page.getByTestId('usage-calendar').getByLabel(/applied$/);
  await expect(markedDates).toHaveAccessibleName('Fri, Jan 15, applied');
});

test('Undo empties a day that a shortcut filled', async ({ openApp, page }) => {
  await openApp();
  await getButton(page, 'Workday').tap();
  await expect(page.getByTestId('block-list')).toContainText('Deep work');
  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('unrecorded')).toContainText('24h');
});

test('Cancel on a conflict changes nothing', async ({ openApp, page }) => {
  const app = await openApp();
  await applyWorkdayOverDentist(page);
  await getButton(page, 'Cancel').tap();
  await expect(page.getByRole('dialog', { name: 'Apply template' })).toBeVisible();
  expect(await app.queryDatabase(SELECT_BLOCKS)).toMatchObject([{ title: 'Dentist' }]);
});

test('Undo brings back a replaced block', async ({ openApp, page }) => {
  await openApp();
  await applyWorkdayOverDentist(page);
  await getButton(page, 'Replace').tap();
  await expect(page.getByTestId('block-list')).not.toContainText('Dentist');
  await getButton(page, 'Undo').tap();
  await expect(page.getByTestId('block-list')).toContainText('Dentist');
});

test('applying by weekday can skip the dates with conflicts', async ({ openApp, page }) => {
  const app = await openApp();
  await getDate(page, 'Fri, Jan 15').tap();
  await addBlock(page, { hour: 10, title: 'Dentist' });
  await openTemplate(page, 'Workday');
  await getButton(page, 'Apply to dates').tap();
  await page.getByRole('radio', { name: 'By weekday' }).tap();
  await page.getByRole('checkbox', { name: 'Monday' }).tap();
  await page.getByRole('checkbox', { name: 'Friday' }).tap();
  await page.getByRole('radio', { name: '2 weeks', exact: true }).tap();
  await getButton(page, 'Apply to 4 dates').tap();
  await getButton(page, 'Skip this date').tap();
  await expect(page.getByRole('status')).toContainText('Applied “Workday” to 3 dates');
  expect(await app.queryDatabase(SELECT_USE_DATES)).toEqual(
    ['2027-01-18', '2027-01-22', '2027-01-25'].map((date) => ({ date })),
  );
});

test('a day is copied to the picked dates', async ({ openApp, page }) => {
  const app = await openApp();
  await addBlock(page, { hour: 10, title: 'Dentist' });
  await chooseFromMenu(page, 'Copy to another date');
  await page.getByLabel('Wed, Jan 20').tap();
  await page.getByLabel('Wed, Jan 27').tap();
  await getButton(page, 'Copy to 2 dates').tap();
  await expect(page.getByRole('status')).toContainText('Copied to 2 dates');
  expect(await app.queryDatabase(SELECT_BLOCKS)).toMatchObject(
    ['2027-01-13', '2027-01-20', '2027-01-27'].map((date) => ({ date, title: 'Dentist' })),
  );
});

test('a template made from nothing takes an overnight block', async ({ openApp, page }) => {
  await openApp({ scenario: 'categories-only' });
  await getButton(page, 'Create a template').tap();
  await expect(page.getByText('No templates yet')).toBeVisible();
  await getButton(page, 'Create a template').tap();
  await saveText(page, 'Night shift');

  const donut = page.getByTestId('template-donut');
  const { width } = (await donut.boundingBox())!;
  // The ring at about 22:30.
  await donut.tap({ position: { x: width * 0.37, y: width * 0.19 } });
  await page.getByRole('radio', { name: '8h', exact: true }).tap();
  await getButton(page, 'End next day').tap();
  await saveBlock(page);
  await expect(page.getByText('22:00 – 06:00', { exact: true })).toBeVisible();
});

test('a default ToDo appears on the date that the template is applied to', async ({ openApp, page }) => {
  await openApp();
  await openTemplate(page, 'Workday');
  await getButton(page, 'Add a default ToDo').tap();
  await saveText(page, 'Pack lunch');
  await page.getByTestId('usage-calendar').getByLabel('Thu, Jan 14').tap();
  await getButton(page, 'Workday').tap();
  await expect(page.getByText('Pack lunch')).toBeVisible();
});

test('a free user is told that the default ToDos were left out', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo', plan: 'free' });
  await getDate(page, 'Sun, Jan 17').tap();
  await getButton(page, 'Workday').tap();
  await expect(page.getByRole('status')).toContainText('Its ToDos were left out');
});

test('a renamed template shows its new name in the list', async ({ openApp, page }) => {
  await openApp();
  await openTemplate(page, 'Workday');
  await getButton(page, 'More').tap();
  await getButton(page, 'Rename').tap();
  await saveText(page, 'Office');
  await getButton(page, 'Back').tap();
  await expect(getCard(page, 'Office')).toBeVisible();
});

test('Undo brings back a deleted template', async ({ openApp, page }) => {
  await openApp();
  await openTemplate(page, 'Workday');
  await getButton(page, 'More').tap();
  await getButton(page, 'Delete template').tap();
  await expect(getCard(page, 'Day off')).toBeVisible();
  await expect(getCard(page, 'Workday')).toBeHidden();
  await getButton(page, 'Undo').tap();
  await expect(getCard(page, 'Workday')).toBeVisible();
});

test('a date can be dropped from a weekly pattern', async ({ openApp, page }) => {
  const app = await openApp();
  await openTemplate(page, 'Workday');
  await getButton(page, 'Apply to dates').tap();
  await page.getByRole('radio', { name: 'By weekday' }).tap();
  await page.getByRole('checkbox', { name: 'Monday' }).tap();
  await page.getByRole('radio', { name: '2 weeks', exact: true }).tap();
  await page.getByRole('dialog').getByLabel('Mon, Jan 18').tap();
  await getButton(page, 'Apply to 1 date').tap();
  await expect(page.getByRole('status')).toContainText('Applied “Workday” to Mon, Jan 25');
  expect(await app.queryDatabase(SELECT_USE_DATES)).toEqual([{ date: '2027-01-25' }]);
});

test('the overnight block of a template is edited as one', async ({ openApp, page }) => {
  await openApp();
  await openTemplate(page, 'Workday');
  await page.getByText('23:00 – 06:30', { exact: true }).tap();
  await getButton(page, /^Decrease End/).tap();
  await saveBlock(page);
  await expect(page.getByText('23:00 – 06:25', { exact: true })).toBeVisible();
});

test('a duplicate opens with the blocks of its original', async ({ openApp, page }) => {
  await openApp();
  await openTemplate(page, 'Workday');
  await getButton(page, 'More').tap();
  await getButton(page, 'Duplicate').tap();
  await saveBlock(page);
  await expect(page.getByRole('heading', { name: 'Workday copy' })).toBeVisible();
  await expect(page.getByText('23:00 – 06:30', { exact: true })).toBeVisible();
});

test('a template is removed from its upcoming dates', async ({ openApp, page }) => {
  const app = await openApp();
  await getDate(page, 'Fri, Jan 15').tap();
  await getButton(page, 'Workday').tap();
  await openTemplate(page, 'Workday');
  await page.getByRole('button', { name: 'Remove from 1 upcoming date' }).tap();
  await expect(page.getByText('Not applied yet')).toBeVisible();
  expect(await app.queryDatabase(SELECT_BLOCKS)).toEqual([]);
});

test('a toast leaves the Apply button uncovered', async ({ openApp, page }) => {
  await openApp({ scenario: 'demo' });
  await openTemplate(page, 'Workday');
  await getButton(page, /^Remove from/).tap();
  const toast = (await page.getByRole('status').boundingBox())!;
  const button = (await getButton(page, 'Apply to dates').boundingBox())!;
  expect(toast.y + toast.height).toBeLessThanOrEqual(button.y);
});
