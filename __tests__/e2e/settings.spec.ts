import { expect, test } from '../support/fixtures';
import { getButton, getRadio, getTextbox } from '../support/locators';

let app;

test.beforeEach(async ({ page, openApp }) => {
  app = await openApp();
  await page.getByRole('tab', { name: 'Settings' }).tap();
});

test('acceptance check 11: language', async ({ page }) => {
  await getButton(page, 'Language').tap();
  await getRadio(page, 'Español').tap();
  await expect(page.getByRole('tab')).toHaveText([
    'Servidores',
    'Sesiones abiertas',
    'Ajustes',
  ]);
  await expect(getButton(page, 'Idioma')).toBeVisible();
  await page.getByRole('tab', { name: 'Servidores' }).tap();
  await expect(page.getByText('Añade tu primer servidor')).toBeVisible();
});

test('the dark theme survives a restart', async ({ page }) => {
  await getButton(page, 'Theme').tap();
  await getRadio(page, 'Dark').tap();
  await expect(getButton(page, 'Theme')).toContainText('Dark');
  await app.restart();
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(20, 20, 20)',
  );
});

test('the system theme follows the device', async ({ page }) => {
  await getButton(page, 'Theme').tap();
  await getRadio(page, 'System').tap();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(20, 20, 20)',
  );
});

test('a custom accent colors the active tab', async ({ page }) => {
  await getButton(page, 'Accent').tap();
  await getTextbox(page, 'Hex colour').fill('30a');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('tablist').getByText('Settings')).toHaveCSS(
    'color',
    'rgb(51, 0, 170)',
  );
});
