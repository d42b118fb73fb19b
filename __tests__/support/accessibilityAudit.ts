import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { VIEWPORTS } from './browser';
import { getLocalizedScreen } from './localizedScreen';
import type { AppOptions, TestApp } from './openApp';

const MIN_TARGET_SIZE = 44;

/** The phone comes last, so that a test continues at the default size. */
const APPEARANCES = [
  { device: 'tablet', colorScheme: 'light' },
  { device: 'phone', colorScheme: 'dark' },
] as const;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(
      '[role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]',
    )
    .filter({ visible: true })
    .evaluateAll(
      (targets: HTMLElement[], minSize) =>
        targets
          .filter(
            each => Math.min(each.offsetWidth, each.offsetHeight) < minSize,
          )
          .map(
            each =>
              `target-size: ${each.ariaLabel ?? each.textContent} is ${each.offsetWidth} × ${each.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/**
 * Fails the test, without stopping it, on a serious axe violation or a small touch target.
 * The app's theme must be `system`. Saves a screenshot of each appearance.
 */
async function auditScreen(app: TestApp, name: string): Promise<void> {
  const { page } = app;
  for (const { device, colorScheme } of APPEARANCES) {
    await page.setViewportSize(VIEWPORTS[device]);
    await page.emulateMedia({ colorScheme });
    // The capture waits for transitions, during which axe would measure blended colors.
    await app.captureScreen(`${device} ${name}`);
    const findings = [
      ...(await listSeriousViolations(page)),
      ...(await listSmallTargets(page)),
    ];
    expect.soft(findings, `${name} (${device}, ${colorScheme})`).toEqual([]);
  }
}

/** Spanish has the longer labels, and a tablet shows either layout, depending on its width. */
export async function startAudit(
  openApp: (options: AppOptions) => Promise<TestApp>,
  options: AppOptions = {},
) {
  const app = await openApp({ ...options, device: 'tablet', language: 'es' });
  const screen = getLocalizedScreen(app.page, 'es');

  /** `expectedKey` names a text that shows that the state has been reached. */
  async function auditState(name: string, expectedKey?, values?) {
    if (expectedKey) {
      await screen.waitForText(screen.t(expectedKey, values));
    }
    await auditScreen(app, name);
  }

  async function auditAndDismissSheet(name: string) {
    const backdrop = screen.findButton('common.dismissSheet');
    await backdrop.waitFor();
    await auditScreen(app, name);
    await backdrop.tap({ position: { x: 4, y: 4 } });
    await expect(backdrop).toBeHidden();
  }

  return { ...screen, app, auditState, auditAndDismissSheet };
}
