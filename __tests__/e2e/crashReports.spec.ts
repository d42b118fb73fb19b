import { buildSync } from 'esbuild';
import { expect, test } from '../support/fixtures';
import { getButton, getHostCard } from '../support/locators';

const FAILING_QUERY = 'root@192.0.2.10 hunter2';

test.beforeEach(async ({ page }) => {
  // Host search normalizes its query while it renders.
  await page.addInitScript(failingQuery => {
    const { normalize } = String.prototype;
    // eslint-disable-next-line no-extend-native
    String.prototype.normalize = function (form) {
      if (failingQuery.includes(String(this)) && this.length > 0) {
        throw new RangeError(`Cannot normalize ${failingQuery}`);
      }
      return normalize.call(this, form);
    };
  }, FAILING_QUERY);
});

test('a render error is reported with its stack and none of its text', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ hosts: [{ name: 'Practice' }] });
  await page.getByRole('textbox', { name: 'Search' }).fill(FAILING_QUERY);
  await expect(page.getByText('This screen stopped working')).toBeVisible();

  const reports = await app.controls.getCrashReports();
  expect(reports).toContainEqual({
    type: 'error',
    message: 'Message removed',
    stack: expect.stringMatching(/^RangeError: Message removed\n {4}at /),
  });
  expect(JSON.stringify(reports)).not.toMatch(
    /hunter2|192\.0\.2|127\.0\.0|localhost/,
  );
});

test('the app recovers from a render error', async ({ page, openApp }) => {
  await openApp({ hosts: [{ name: 'Practice' }] });
  await page.getByRole('textbox', { name: 'Search' }).fill(FAILING_QUERY);
  await getButton(page, 'Back to Hosts').tap();
  await expect(getHostCard(page, 'Practice')).toBeVisible();
});

test('a fatal render error reaches the root with none of its text', async ({
  page,
}) => {
  // Only the release entry point uses RedactingBoundary, so the preview cannot show this.
  const { outputFiles } = buildSync({
    bundle: true,
    write: false,
    stdin: {
      resolveDir: __dirname,
      contents: `
        import { createElement } from 'react';
        import { createRoot } from 'react-dom/client';
        import { RedactingBoundary } from '../../src/components/errors/RedactingBoundary';

        function FailingComponent() {
          throw new RangeError('${FAILING_QUERY}');
        }
        const printError = error => document.body.append(String(error));
        createRoot(document.createElement('div'), {
          onCaughtError: printError,
          onUncaughtError: printError,
        }).render(
          createElement(RedactingBoundary, null, createElement(FailingComponent)),
        );`,
    },
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  await expect(page.locator('body')).toHaveText('RangeError: Message removed');
});
