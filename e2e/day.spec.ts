import type { Page } from '@playwright/test';
import { addBlock, draftBlock, getRingPoint, saveBlock, startRingDrag } from './support/day';
import { expect, test } from './support/fixtures';
import { dragBy, startTouch } from './support/touch';

const getDonut = (page: Page) => page.getByTestId('day-donut');
const getDateHeading = (page: Page) => page.getByRole('heading').first();
const getBlockList = (page: Page) => page.getByTestId('block-list');

function listArcFills(page: Page) {
  return getDonut(page)
    .locator('path[fill^="#"]')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('fill')));
}

test('acceptance 1: a fresh install shows a grey ring, 24h unrecorded and no streak', async ({ openApp, page }) => {
  await openApp();
  await expect(page.getByTestId('unrecorded')).toHaveText('24h');
  await expect(page.getByTestId('streak')).toHaveText('0');
  expect(await listArcFills(page)).toEqual(['#e7e8eb']);
});

test('acceptance 2: Work 09:00–12:00 draws a 3-hour arc and starts the streak', async ({ openApp, page }) => {
  await openApp();
  await addBlock(page, { hour: 9, duration: '3h', category: 'Work' });
  await expect(getDonut(page)).toContainText('Work3h');
  await expect(page.getByTestId('unrecorded')).toHaveText('21h');
  await expect(page.getByTestId('streak')).toHaveText('1');
});

test('blocks and the mood survive a restart', async ({ openApp, page }) => {
  const app = await openApp();
  await page.getByRole('radio', { name: 'Mood: Good' }).tap();
  await addBlock(page, { hour: 9, title: 'Thesis' });
  await app.relaunch();
  await expect(getBlockList(page)).toContainText('Thesis09:00 – 10:00');
  await expect(page.getByRole('radio', { name: 'Mood: Good' })).toBeChecked();
});

test.describe('Clear this day', () => {
  async function clearDay(page: Page) {
    await page.getByRole('button', { name: 'Menu' }).tap();
    await page.getByRole('button', { name: 'Clear this day' }).tap();
    await expect(page.getByTestId('unrecorded')).toHaveText('24h');
  }

  test('leaves the other dates as they are', async ({ openApp, page }) => {
    const app = await openApp({ scenario: 'demo' });
    const expectedBlocks = await app.queryDatabase("SELECT id FROM blocks WHERE date <> '2027-01-13' ORDER BY id");
    await clearDay(page);
    expect(await app.queryDatabase('SELECT id FROM blocks ORDER BY id')).toEqual(expectedBlocks);
  });

  test('can be undone', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await clearDay(page);
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect(page.getByTestId('unrecorded')).toHaveText('2h 15m');
  });
});

test.describe('an overnight pair', () => {
  test('is listed with its whole range', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await expect(getBlockList(page)).toContainText('Sleep23:00 – 06:30 · into the next day');
  });

  test('shows its whole range while one end is dragged', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await startRingDrag(page, '23:30', '23:15');
    await expect(getDonut(page)).toContainText('7h 45mSleep22:45 – 06:30');
  });

  test('leaves the next day open for a template', async ({ openApp, page }) => {
    await openApp();
    await draftBlock(page, { hour: 23, duration: '8h', category: 'Sleep' });
    await page.getByRole('button', { name: 'End next day' }).tap();
    await saveBlock(page);
    await page.getByRole('radio', { name: 'Thu, Jan 14' }).tap();
    await expect(page.getByRole('button', { name: 'Apply template' })).toBeVisible();
  });
});

test.describe('the clock', () => {
  test('moves the time and the time left each minute', async ({ openApp, page }) => {
    const app = await openApp({ scenario: 'demo' });
    await app.advanceMinutes(1);
    await expect(getDonut(page)).toContainText('14:21Team sprint2h 39m left');
  });

  test('points the hand straight down at noon after a resume', async ({ openApp, page }) => {
    const app = await openApp({ scenario: 'demo' });
    await app.setNow('2027-01-13T12:00');
    await expect(getDonut(page)).toContainText('12:00');
    const tip = page.getByTestId('clock-hand').locator('circle').last();
    expect(Number(await tip.getAttribute('cx'))).toBeCloseTo(0);
    expect(Number(await tip.getAttribute('cy'))).toBeGreaterThan(100);
  });

  test('names the next block during a gap', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo', now: '2027-01-13T17:30' });
    await expect(getDonut(page)).toContainText('Next: Dinnerat 18:00');
  });

  test('takes the view to the new day at the day start', async ({ openApp, page }) => {
    const app = await openApp({ dayStartHour: 3, now: '2026-03-11T02:59' });
    await expect(getDateHeading(page)).toHaveText('Tue, Mar 10');
    await app.advanceMinutes(1);
    await expect(getDateHeading(page)).toHaveText('Wed, Mar 11');
  });

  test('opens the new day on its donut', async ({ openApp, page }) => {
    const app = await openApp({ scenario: 'demo' });
    await page.getByRole('button', { name: /^Journal/ }).scrollIntoViewIfNeeded();
    await app.setNow('2027-01-14T08:00');
    await expect(getDonut(page)).toBeInViewport({ ratio: 0.95 });
  });

  test('leaves the view on another date at midnight', async ({ openApp, page }) => {
    const app = await openApp({ now: '2027-01-13T23:59' });
    await page.getByRole('radio', { name: 'Mon, Jan 11' }).tap();
    await app.advanceMinutes(1);
    await expect(getDateHeading(page)).toHaveText('Mon, Jan 11');
  });

  test('has no hand on another date', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await page.getByRole('radio', { name: 'Tue, Jan 12' }).tap();
    await expect(getDonut(page)).toContainText('Recorded');
    await expect(getDonut(page).getByTestId('clock-hand')).toHaveCount(0);
  });
});

test.describe('changing the date', () => {
  test('a swipe to the left on the ring shows the next day', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await dragBy(page, await getRingPoint(page, '05:00'), { x: -180 });
    await expect(getDateHeading(page)).toHaveText('Thu, Jan 14');
    await expect(getDonut(page)).toBeInViewport({ ratio: 0.95 });
  });

  test('a swipe on the ring changes the date while a block has handles', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await (await startRingDrag(page, '18:30', '18:30')).release();
    await dragBy(page, await getRingPoint(page, '05:00'), { x: -180 });
    await expect(getDateHeading(page)).toHaveText('Thu, Jan 14');
  });

  test('a swipe on an empty ring shows the next day', async ({ openApp, page }) => {
    await openApp();
    await dragBy(page, await getRingPoint(page, '05:00'), { x: -180 });
    await expect(getDateHeading(page)).toHaveText('Thu, Jan 14');
  });

  test('a swipe on the week strip shows the previous week', async ({ openApp, page }) => {
    await openApp();
    await dragBy(page, page.getByRole('radio', { name: 'Tue, Jan 12' }), { x: 180 });
    await expect(getDateHeading(page)).toHaveText('Wed, Jan 6');
  });

  test('the month picker marks and opens a planned date', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await page.getByRole('button', { name: 'Choose a date' }).tap();
    await page.getByRole('button', { name: 'Previous month' }).tap();
    await page.getByRole('radio', { name: /Tue, Dec 8, \d+ blocks/ }).tap();
    await expect(getDateHeading(page)).toHaveText('Tue, Dec 8');
  });

  test('TODAY returns to today', async ({ openApp, page }) => {
    await openApp();
    await page.getByRole('radio', { name: 'Sun, Jan 17' }).tap();
    await page.getByRole('button', { name: 'TODAY' }).tap();
    await expect(getDateHeading(page)).toHaveText('Wed, Jan 13');
  });
});

test.describe('dragging on the ring', () => {
  test('a move stops at the next block', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await (await startRingDrag(page, '15:00', '18:00')).release();
    await expect(getBlockList(page)).toContainText('Team sprintNow14:00 – 18:00');
  });

  test('a long press near the end resizes the block', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await (await startRingDrag(page, '16:50', '17:20')).release();
    await expect(getBlockList(page)).toContainText('Team sprintNow13:00 – 17:30');
  });

  test('a drag writes once, on release', async ({ openApp, page }) => {
    const app = await openApp({ scenario: 'demo' });
    const readChangeCount = async () =>
      (await app.queryDatabase('SELECT changeCount FROM plannerState'))[0]?.changeCount;
    const initialCount = Number(await readChangeCount());
    const touch = await startRingDrag(page, '15:00', '15:45');
    await expect(getDonut(page)).toContainText('13:45 – 17:45');
    await touch.release();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    expect(await readChangeCount()).toBe(initialCount + 1);
  });

  test('the handles that a long press leaves resize the block at once', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await (await startRingDrag(page, '18:30', '18:30')).release();
    const outerEdge = { radiusPerSize: 0.43 };
    const destination = await getRingPoint(page, '17:30', outerEdge);
    const touch = await startTouch(page, await getRingPoint(page, '18:00', outerEdge));
    await touch.moveTo(destination);
    await touch.release();
    await expect(getBlockList(page)).toContainText('Dinner17:30 – 19:00');
  });

  test('Undo moves the block back', async ({ openApp, page }) => {
    await openApp({ scenario: 'demo' });
    await (await startRingDrag(page, '15:00', '15:45')).release();
    await page.getByRole('button', { name: 'Undo' }).tap();
    await expect(getBlockList(page)).toContainText('Team sprintNow13:00 – 17:00');
  });

  test('a failed write puts the block back and says so', async ({ openApp, page }) => {
    const app = await openApp({ scenario: 'demo' });
    await app.failWrites();
    await (await startRingDrag(page, '15:00', '15:45')).release();
    await expect(page.getByRole('status')).toContainText('Couldn’t save');
    await expect(getDonut(page)).toContainText('13:00 – 17:00');
  });
});
