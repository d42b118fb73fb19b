import type { Page } from '@playwright/test';

/** A spinner never settles, so the last attempt is kept. */
const MAX_ATTEMPT_COUNT = 12;

/** Repeats the screenshot until two in a row match, so that a transition has ended. */
export async function captureSettledScreen(page: Page, path: string) {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const image = await page.screenshot({ path });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}
