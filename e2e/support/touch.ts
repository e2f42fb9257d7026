import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_MILLISECONDS = 700;

async function getPoint(target: Point | Locator): Promise<Point> {
  if ('x' in target) return target;
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Starts a touch at `target`, which is a viewport point or the centre of a locator. */
export async function startTouch(page: Page, target: Point | Locator, { longPress = false } = {}) {
  const session = await page.context().newCDPSession(page);
  let position = await getPoint(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  if (longPress) await page.waitForTimeout(LONG_PRESS_MILLISECONDS);

  async function moveBy({ x = 0, y = 0 }: Partial<Point>) {
    for (let step = 0; step < MOVE_STEP_COUNT; step += 1) {
      position = { x: position.x + x / MOVE_STEP_COUNT, y: position.y + y / MOVE_STEP_COUNT };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [position] });
    }
  }

  return {
    moveBy,
    async moveTo(destination: Point | Locator) {
      const { x, y } = await getPoint(destination);
      await moveBy({ x: x - position.x, y: y - position.y });
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function dragBy(page: Page, target: Point | Locator, offset: Partial<Point>, { longPress = false } = {}) {
  const touch = await startTouch(page, target, { longPress });
  await touch.moveBy(offset);
  await touch.release();
}
