import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const LONG_PRESS_MS = 700;
const MOVE_STEP_COUNT = 12;
const SWIPE_DISTANCE = 220;

const SWIPE_OFFSETS = {
  up: { x: 0, y: -SWIPE_DISTANCE },
  down: { x: 0, y: SWIPE_DISTANCE },
  left: { x: -SWIPE_DISTANCE, y: 0 },
  right: { x: SWIPE_DISTANCE, y: 0 },
};

async function getPoint(target: Locator | Point): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  // A trial click waits until the target is stable and no closing sheet covers it.
  await target.click({ trial: true });
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`${target} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Touch gestures through the DevTools protocol, since Playwright itself offers only a tap. */
export class Touch {
  constructor(readonly page: Page) {}

  /** Swipes from `start`, or through the centre of the screen. */
  async swipe(direction: keyof typeof SWIPE_OFFSETS, start?: Locator | Point): Promise<void> {
    const offset = SWIPE_OFFSETS[direction];
    const { width, height } = this.page.viewportSize()!;
    await this.drag(start ?? { x: (width - offset.x) / 2, y: (height - offset.y) / 2 }, offset);
  }

  async longPress(target: Locator | Point): Promise<void> {
    await this.perform(await getPoint(target), LONG_PRESS_MS, []);
  }

  /** With `afterLongPress`, the finger rests first, as a drag-to-reorder needs. */
  async drag(
    target: Locator | Point,
    offset: Point,
    { afterLongPress = false } = {},
  ): Promise<void> {
    const start = await getPoint(target);
    const path = Array.from({ length: MOVE_STEP_COUNT }, (_, index) => ({
      x: start.x + (offset.x * (index + 1)) / MOVE_STEP_COUNT,
      y: start.y + (offset.y * (index + 1)) / MOVE_STEP_COUNT,
    }));
    await this.perform(start, afterLongPress ? LONG_PRESS_MS : 0, path);
  }

  private async perform(start: Point, holdMs: number, path: Point[]): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    // The page's own timer measures the hold, so that its long-press timer has fired first.
    await this.page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), holdMs);
    for (const point of path) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    if (holdMs > 0) {
      // Chromium follows the release with a click, which Android does not send after a long press.
      await this.page.evaluate(() =>
        addEventListener('touchend', (event) => event.preventDefault(), {
          once: true,
          capture: true,
          passive: false,
        }),
      );
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }
}
