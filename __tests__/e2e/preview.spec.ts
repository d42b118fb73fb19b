import { expect, test } from '../support/fixtures';
test('smoke', async ({ openApp, sshServer, page }) => {
  page.on('console', m => console.log(m.text()));
  page.on('pageerror', m => console.log(m));
  const app = await openApp({
    hosts: [
      { server: sshServer },
      { name: 'Key', server: sshServer, authMethod: 'key', group: 'prod' },
    ],
  });
  await app.captureScreen('hosts');
  await page
    .getByRole('group', { name: 'Practice' })
    .getByRole('button', { name: 'Terminal' })
    .tap();
  await page.waitForTimeout(2000);
  await app.captureScreen('terminal');
  await app.restart();
  const b = await openApp({
    device: 'tablet',
    theme: 'dark',
    language: 'es',
    pro: true,
  });
  await b.captureScreen('tablet');
  console.log(await app.controls.dumpStorage());
  expect(1).toBe(1);
});
