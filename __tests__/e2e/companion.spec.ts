import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const OBSERVED_FRAME_COUNT = 30;

const getCompanion = (page: Page) =>
  page.getByRole('img', { name: 'Hermit crab' });

/** The number of distinct states that the companion is drawn in over consecutive frames. */
function countPoses(page: Page) {
  return getCompanion(page).evaluate(async (element, frameCount) => {
    const poses = new Set();
    for (let index = 0; index < frameCount; index++) {
      await new Promise(requestAnimationFrame);
      poses.add(element.outerHTML);
    }
    return poses.size;
  }, OBSERVED_FRAME_COUNT);
}

test('acceptance check 12: reduced motion', async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp({ companionOn: true });
  await expect(getCompanion(page)).toBeVisible();
  expect(await countPoses(page)).toBe(1);
});

test('the companion moves until reduced motion is turned on', async ({
  page,
  openApp,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp({ companionOn: true });
  await expect.poll(() => countPoses(page)).toBeGreaterThan(2);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => countPoses(page)).toBe(1);
});

test('the Settings switch shows and hides the companion', async ({
  page,
  openApp,
}) => {
  await openApp({ device: 'tablet' });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const companionSwitch = page.getByRole('switch', { name: 'Companion' });

  await companionSwitch.tap();
  await expect(getCompanion(page)).toBeVisible();
  await companionSwitch.tap();
  await expect(getCompanion(page)).toBeHidden();
});

test('the companion takes no touch', async ({ page, openApp }) => {
  await openApp({ companionOn: true });
  const isTouchTarget = await getCompanion(page).evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(
      document.elementFromPoint(x + width / 2, y + height / 2),
    );
  });
  expect(isTouchTarget).toBe(false);
});
