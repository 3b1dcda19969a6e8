import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** Waits until `control` can be tapped, and returns its centre. */
export async function locateControl(control: Locator): Promise<Point> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches each of `points`, whatever is shown there. The time stamps are exactly `intervalMs` apart. */
export async function tapPoints(
  page: Page,
  points: Point[],
  intervalMs: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (const [index, point] of points.entries()) {
    const timeMs = startMs + index * intervalMs;
    await sleep(Math.max(0, timeMs - Date.now()));
    const timestamp = timeMs / 1000;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
  // An assertion must not pass merely because the last tap has not been handled yet.
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve)),
  );
  await session.detach();
}

/** Requires `test.use({ hasTouch: true })`. */
export async function doubleTapControl(
  control: Locator,
  intervalMs = 300,
): Promise<void> {
  const point = await locateControl(control);
  await tapPoints(control.page(), [point, point], intervalMs);
}
