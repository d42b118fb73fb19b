import type { Page } from '@playwright/test';
import type { DatabaseOptions } from '../../src/platform/remote/database';
import { getButton, getHostCard, getRadio, getTextbox } from './locators';

/** Opens a tool from the More sheet of the host named Practice. */
export async function openTool(page: Page, name: string): Promise<void> {
  await getButton(getHostCard(page, 'Practice'), 'More').tap();
  await getButton(page, name).tap();
}

export async function addTunnel(
  page: Page,
  localPort: number,
  remotePort: number,
) {
  await getButton(page, 'Add tunnel').tap();
  await getTextbox(page, 'Local port').fill(String(localPort));
  await getTextbox(page, 'Remote host').fill('127.0.0.1');
  await getTextbox(page, 'Remote port').fill(String(remotePort));
  await getButton(page, 'Save').tap();
}

export async function addDatabase(
  page: Page,
  options: DatabaseOptions,
  { isDirect = false } = {},
) {
  await getButton(page, 'Add connection').tap();
  await getRadio(
    page,
    options.engine === 'mysql' ? 'MySQL' : 'PostgreSQL',
  ).tap();
  await getTextbox(page, 'Host').fill(options.hostname);
  await getTextbox(page, 'Port').fill(String(options.port));
  await getTextbox(page, 'Database').fill(options.database);
  await getTextbox(page, 'Username').fill(options.username);
  await getTextbox(page, 'Password').fill(options.password);
  if (isDirect) {
    await page.getByRole('switch', { name: 'Connect through SSH' }).tap();
  }
  await getButton(page, 'Save').tap();
}

export async function runQuery(page: Page, sql: string): Promise<void> {
  await getTextbox(page, 'Query').fill(sql);
  await getButton(page, 'Run').tap();
}
