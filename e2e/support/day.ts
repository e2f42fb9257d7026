import { expect, type Page } from '@playwright/test';
import { getPoint } from '@/domain/donut-geometry';
import { toLogicalMinute } from '@/domain/logical-day';
import { toMinutes } from '../../tests/support/block-factory';
import { startTouch } from './touch';

const RING_RADIUS_PER_SIZE = 0.33;

/** The viewport point on Day's ring at `time`, written `HH:mm`. `radiusPerSize` 0.435 is the ring's outer edge. */
export async function getRingPoint(
  page: Page,
  time: string,
  { dayStartHour = 0, radiusPerSize = RING_RADIUS_PER_SIZE } = {},
) {
  const donut = page.getByTestId('day-donut');
  // A trial hover waits until the donut is still and no closing sheet covers it.
  await donut.hover({ trial: true });
  const box = (await donut.boundingBox())!;
  const { x, y } = getPoint(toLogicalMinute(toMinutes(time), dayStartHour), box.width * radiusPerSize);
  return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
}

export async function tapRing(page: Page, time: string, dayStartHour = 0) {
  const { x, y } = await getRingPoint(page, time, { dayStartHour });
  await page.touchscreen.tap(x, y);
}

/** Long-presses the ring at `from` and moves to `to`, without releasing. */
export async function startRingDrag(page: Page, from: string, to: string) {
  const [start, end] = [await getRingPoint(page, from), await getRingPoint(page, to)];
  const touch = await startTouch(page, start, { longPress: true });
  await touch.moveTo(end);
  return touch;
}

type NewBlock = { hour: number; duration?: string; category?: string; title?: string; dayStartHour?: number };

/** Opens the editor on the free hour `hour` of the selected date, in English, and fills it in. */
export async function draftBlock(page: Page, { hour, duration, category, title, dayStartHour }: NewBlock) {
  await tapRing(page, `${String(hour).padStart(2, '0')}:30`, dayStartHour);
  const editor = page.getByRole('dialog', { name: 'New block' });
  if (title) await editor.getByRole('textbox', { name: 'Title' }).fill(title);
  if (category) await editor.getByRole('radio', { name: category, exact: true }).tap();
  if (duration) await editor.getByRole('radio', { name: duration, exact: true }).tap();
  return editor;
}

export async function saveBlock(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export async function addBlock(page: Page, block: NewBlock) {
  await draftBlock(page, block);
  await saveBlock(page);
}

export async function pressStepper(page: Page, name: string, count: number) {
  for (let index = 0; index < count; index++) await page.getByRole('button', { name }).tap();
}
