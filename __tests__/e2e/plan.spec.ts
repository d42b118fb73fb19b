import { expect, test } from '../support/fixtures';
import { getButton, getHostCard, getTextbox } from '../support/locators';

const DAY_MS = 24 * 60 * 60 * 1000;
const TWO_HOSTS = [{ name: 'api' }, { name: 'db' }];

async function saveThirdHost(page) {
  await getButton(page, 'Add host').tap();
  await getTextbox(page, 'Host').fill('deploy@third.invalid');
  await getButton(page, 'Save').tap();
}

async function openSubscription(page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, 'Subscription').tap();
}

test('acceptance check 1: host limit on free tier', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ hosts: TWO_HOSTS });
  await saveThirdHost(page);
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await app.restart();
  await expect(page.getByRole('group')).toHaveCount(2);
});

test('acceptance check 10: offline Pro', async ({ page, openApp }) => {
  const app = await openApp({ hosts: TWO_HOSTS, pro: true });
  await app.controls.setNetworkConnected(false);
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await app.restart();
  await getButton(getHostCard(page, 'api'), 'More').tap();
  await getButton(page, 'Git').tap();
  await expect(getButton(page, 'Verify subscription')).toBeVisible();
});

test('subscribing returns to the unsaved third host', async ({
  page,
  openApp,
}) => {
  await openApp({ hosts: TWO_HOSTS });
  await saveThirdHost(page);
  await getButton(page, 'Subscribe').tap();
  await getButton(page, 'Save').tap();
  await expect(getHostCard(page, 'third.invalid')).toBeVisible();
});

for (const [planName, summary] of [
  ['Monthly', 'Pro monthly'],
  ['Yearly', 'Pro yearly'],
]) {
  test(`the ${planName} plan can be bought`, async ({ page, openApp }) => {
    await openApp();
    await openSubscription(page);
    await page.getByRole('radio', { name: planName }).tap();
    await getButton(page, 'Subscribe').tap();
    await expect(getButton(page, 'Subscription')).toContainText(summary);
  });
}

test('a failed purchase shows an error', async ({ page, openApp }) => {
  const app = await openApp();
  await app.controls.setPurchasesFailing(true);
  await openSubscription(page);
  await getButton(page, 'Subscribe').tap();
  await expect(page.getByRole('alert')).toContainText('your plan is unchanged');
});

test('Restore activates a subscription bought on another device', async ({
  page,
  openApp,
}) => {
  const app = await openApp();
  await openSubscription(page);
  await app.controls.setEntitlement({ plan: 'proYearly' });
  await getButton(page, 'Restore').tap();
  await expect(getButton(page, 'Subscription')).toContainText('Pro yearly');
});

test('a past-due plan asks for a new payment method', async ({
  page,
  openApp,
}) => {
  await openApp({ pro: { status: 'pastDue' } });
  await openSubscription(page);
  await expect(page.getByText('Update your payment method')).toBeVisible();
});

test('after Pro lapses, the extra host opens the Paywall', async ({
  page,
  openApp,
}) => {
  await openApp({
    hosts: [...TWO_HOSTS, { name: 'extra' }],
    pro: { status: 'expired' },
  });
  await getButton(
    page.getByRole('group').filter({ hasText: 'Read-only' }),
    'Terminal',
  ).tap();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});
