import { createServices } from '../../../src/createServices';
import {
  createHostFormValues,
  hostFormSchema,
} from '../../../src/services/hosts/hostForm';
import { createTestPlatform } from '../../support/createTestPlatform';

const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME = Date.UTC(2027, 0, 1);

let platform;
let services;

function setClockDay(day) {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME + day * DAY_MS);
}

async function restartOffline(day) {
  platform.controls.setNetworkConnected(false);
  // Lets pending writes reach the storage.
  await new Promise(setImmediate);
  setClockDay(day);
  platform = await platform.restart();
  services = await createServices(platform);
}

function addHost(name, password) {
  const { fields } = hostFormSchema.parse({
    ...createHostFormValues(undefined),
    name,
    hostname: '127.0.0.1',
    username: 'deploy',
  });
  return services.hosts.createHost({ ...fields, pinned: false }, password);
}

beforeEach(async () => {
  setClockDay(0);
  platform = createTestPlatform();
  services = await createServices(platform);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await platform.terminate();
});

describe('on the free tier', () => {
  test('a third host is refused', async () => {
    await addHost('a');
    await addHost('b');
    await expect(addHost('c')).rejects.toMatchObject({
      code: 'hostLimitReached',
    });
  });

  test('a failed purchase leaves the plan unchanged', async () => {
    platform.controls.setPurchasesFailing(true);
    await expect(services.plan.purchasePlan('proYearly')).rejects.toMatchObject(
      { code: 'purchaseFailed' },
    );
    expect(services.plan.isPro()).toBe(false);
  });

  test('Restore reports that there is no subscription', async () => {
    await expect(services.plan.restorePurchases()).rejects.toMatchObject({
      code: 'nothingToRestore',
    });
  });

  test('deleting a host deletes its password', async () => {
    const host = await addHost('a', 'secret');
    await services.hosts.deleteHost(host.id);
    expect(await services.secrets.getSecret('password', host.id)).toBeNull();
  });
});

describe('with a subscription', () => {
  beforeEach(() => services.plan.purchasePlan('proYearly'));

  test.each([
    [7, true],
    [7.01, false],
  ])('offline on day %d, isPro is %s', async (day, expected) => {
    await restartOffline(day);
    expect(services.plan.isPro()).toBe(expected);
  });

  test.each([6, 8])(
    'rewinding the clock from day %d does not extend the cache',
    async day => {
      await restartOffline(day);
      await restartOffline(1);
      expect(services.plan.isPro()).toBe(false);
    },
  );

  test('verification restores Pro after the cache expired', async () => {
    await restartOffline(8);
    platform.controls.setNetworkConnected(true);
    await services.plan.verifyEntitlement();
    expect(services.plan.isPro()).toBe(true);
  });

  test.each([
    [1, true],
    [-1, false],
  ])(
    'past due with %d days of grace left, isPro is %s',
    async (dayCount, expected) => {
      await platform.controls.setEntitlement({
        status: 'pastDue',
        expiresAt: START_TIME + dayCount * DAY_MS,
      });
      await services.plan.verifyEntitlement();
      expect(services.plan.isPro()).toBe(expected);
    },
  );

  test('a build without Billing ignores the cached entitlement', async () => {
    platform = await platform.restart();
    const { plan } = await createServices({ ...platform, billing: undefined });
    expect(plan.isPro()).toBe(false);
  });

  test('after a lapse, all but the two most recently used hosts are read-only', async () => {
    const hosts = [await addHost('a'), await addHost('b'), await addHost('c')];
    for (const [day, hostIndex] of [1, 0, 2].entries()) {
      setClockDay(day);
      await services.hosts.markHostUsed(hosts[hostIndex].id);
    }
    await platform.controls.setEntitlement({ status: 'expired' });
    await services.plan.verifyEntitlement();
    expect([...services.hosts.accessStore.getState().readOnlyHostIds]).toEqual([
      hosts[1].id,
    ]);
  });
});
