import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function centreOf(target: Locator): Promise<Point> {
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touch events: each finger goes from its first point to its second, after holding still for `holdMs`. */
export async function moveFingers(page: Page, fingers: [Point, Point][], { holdMs = 0, steps = 20 } = {}) {
  const devtools = await page.context().newCDPSession(page);
  const at = (share: number) =>
    fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= steps; step++) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / steps) });
  }
  await page.waitForTimeout(holdMs / 2);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devtools.detach();
}

export async function holdAndDrag(from: Locator, to: Locator) {
  await moveFingers(from.page(), [[await centreOf(from), await centreOf(to)]], { holdMs: 750 });
}
