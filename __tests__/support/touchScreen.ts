import type { Locator, Page } from '@playwright/test';

export interface TouchPoint {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;

export async function getCenter(locator: Locator): Promise<TouchPoint> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends touches through Chromium's input pipeline, with timestamps that do not depend on the machine's load. */
export async function createTouchScreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let fingers: TouchPoint[] = [];
  let timeMs = 0;

  async function dispatchTouch(type, points: TouchPoint[], elapsedMs: number) {
    fingers = points;
    timeMs += elapsedMs;
    await session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: timeMs / 1000,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  return {
    async press(...points: TouchPoint[]) {
      timeMs = Math.max(timeMs, Date.now());
      await dispatchTouch('touchStart', points, 0);
    },
    async moveTo(...targets: TouchPoint[]) {
      const origins = fingers;
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const ratio = step / MOVE_STEP_COUNT;
        const points = origins.map(({ x, y }, index) => ({
          x: x + (targets[index].x - x) * ratio,
          y: y + (targets[index].y - y) * ratio,
        }));
        await dispatchTouch('touchMove', points, 16);
      }
    },
    /** Lifts the fingers after they have come to rest. */
    release: () => dispatchTouch('touchEnd', [], 200),
    /** Lifts the fingers while they still move. */
    fling: () => dispatchTouch('touchEnd', [], 1),
  };
}
