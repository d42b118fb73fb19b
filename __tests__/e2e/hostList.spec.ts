import { expect, test } from '../support/fixtures';
import { getButton, getHostCard, getTextbox } from '../support/locators';

const HOSTS = [
  { name: 'api', group: 'prod' },
  { name: 'billing', group: 'prod', username: 'devops' },
  { name: 'sandbox', group: 'dev' },
  { name: 'wiki', hostname: 'dev.example.invalid' },
  { name: 'nas' },
];

/** In screen order, which a recycling list does not keep in the DOM. */
function listNames(locator) {
  return locator.evaluateAll(elements =>
    elements
      .sort(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
      )
      .map(
        element => element.getAttribute('aria-label') ?? element.textContent,
      ),
  );
}

const pollHostNames = page =>
  expect.poll(() => listNames(page.getByRole('group')));
const pollHeadings = page =>
  expect.poll(() => listNames(page.getByRole('heading')));

test('acceptance check 2: search', async ({ page, openApp }) => {
  await openApp({ hosts: HOSTS, pro: true });
  await getTextbox(page, 'Search hosts').pressSequentially('dev');
  await pollHostNames(page).toEqual(['billing', 'sandbox', 'wiki']);
});

test('an empty list invites adding a server', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Add your first server')).toBeVisible();
});

test('a pinned host is listed first after a restart', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ hosts: HOSTS.slice(0, 2) });
  await getButton(getHostCard(page, 'billing'), 'Pin').tap();
  await expect(getButton(page, 'Unpin')).toBeVisible();
  await app.restart();
  await pollHostNames(page).toEqual(['billing', 'api']);
});

test('Active only lists connected hosts', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp({ hosts: [{ server: sshServer }, { name: 'idle' }] });
  await getButton(getHostCard(page, 'Practice'), 'Terminal').tap();
  await getButton(page, 'Back').tap();
  await expect(
    page.getByRole('img', { name: 'Connected', exact: true }),
  ).toBeVisible();
  await page.getByRole('checkbox', { name: 'Active only' }).tap();
  await pollHostNames(page).toEqual(['Practice']);
});

test('a host is deleted after confirmation', async ({ page, openApp }) => {
  await openApp({ hosts: HOSTS.slice(0, 2) });
  await getButton(getHostCard(page, 'api'), 'More').tap();
  await getButton(page, 'Delete host').tap();
  await getButton(page, 'Delete').tap();
  await pollHostNames(page).toEqual(['billing']);
});

test('the tablet sidebar filters by group', async ({ page, openApp }) => {
  await openApp({ hosts: HOSTS, pro: true, device: 'tablet' });
  await page.getByRole('tab', { name: 'dev' }).tap();
  await pollHostNames(page).toEqual(['sandbox']);
});

test('the tablet sidebar lists a terminal beside it', async ({
  page,
  openApp,
  sshServer,
}) => {
  await openApp({ hosts: [{ server: sshServer }], device: 'tablet' });
  await getButton(page, 'Terminal').tap();
  await expect(
    getButton(page.getByRole('navigation'), 'Terminal on Practice'),
  ).toBeVisible();
});

test("editing a host from its terminal does not reuse another host's form", async ({
  page,
  openApp,
  sshServer,
  startProxy,
}) => {
  const proxy = await startProxy({ targetPort: sshServer.port });
  await proxy.refuse();
  await openApp({
    hosts: [{ server: sshServer, port: proxy.port }, { name: 'nas' }],
    device: 'tablet',
  });
  await getButton(getHostCard(page, 'Practice'), 'Terminal').tap();
  await page.getByRole('tab', { name: 'Hosts' }).tap();
  await getButton(getHostCard(page, 'nas'), 'Edit').tap();
  await getButton(page.getByRole('navigation'), 'Terminal on Practice').tap();
  await getButton(page, 'Edit host').tap();
  await expect(getTextbox(page, 'Name')).toHaveValue('Practice');
});

test.describe('an unreadable host', () => {
  const getNotice = page => page.getByText('1 saved item could not be read');

  test.beforeEach(({ page, openApp }) =>
    openApp({
      beforeLaunch: () =>
        page.evaluate(() =>
          window.paguroDev.platform.storage.setMany({
            'paguro/hosts/a': 'corrupt',
          }),
        ),
    }),
  );

  test('is reported', async ({ page }) => {
    await expect(getNotice(page)).toBeVisible();
  });

  test('stays dismissed after a change of tab', async ({ page }) => {
    await getButton(page, 'Dismiss').tap();
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await page.getByRole('tab', { name: 'Hosts' }).tap();
    await expect(page.getByText('Add your first server')).toBeVisible();
    await expect(getNotice(page)).toBeHidden();
  });
});

test.describe('Groups', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ hosts: HOSTS.slice(1, 3) });
    await getButton(page, 'Groups').tap();
  });

  test('moving a group reorders the host list', async ({ page }) => {
    await getButton(page, 'Move dev up').tap();
    await getButton(page, 'Back').tap();
    await pollHeadings(page).toEqual(['Hosts', 'dev', 'prod']);
  });

  test('a renamed group keeps its hosts', async ({ page }) => {
    await getButton(page, 'Rename dev').tap();
    await getTextbox(page, 'Group name').fill('staging');
    await getButton(page, 'Rename').tap();
    await getButton(page, 'Back').tap();
    await pollHeadings(page).toEqual(['Hosts', 'prod', 'staging']);
  });

  test('deleting a group ungroups its hosts', async ({ page }) => {
    await getButton(page, 'Delete prod').tap();
    await getButton(page, 'Delete').tap();
    await getButton(page, 'Back').tap();
    await pollHeadings(page).toEqual(['Hosts', 'dev', 'No group']);
  });

  test('a duplicate group name is refused', async ({ page }) => {
    await getButton(page, 'New group').tap();
    await getTextbox(page, 'Group name').fill(' Prod');
    await getButton(page, 'Create').tap();
    await expect(page.getByRole('alert')).toHaveText(
      'There is already a group called “Prod”.',
    );
  });
});
