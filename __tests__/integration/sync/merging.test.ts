import fc from 'fast-check';
import { CloudReplica } from '../../../src/services/sync/CloudReplica';
import { generateEmail } from '../../support/syncAccount';
import { setUpSyncSuite } from '../../support/syncSuite';
import { waitUntil } from '../../support/waitUntil';

const HOUR_MS = 60 * 60 * 1000;
const { launchDevice, getAdmin } = setUpSyncSuite();

let email;
let phone;
let tablet;
let hostId;

const getHostPath = id =>
  `users/${phone.getState().account.accountId}/hosts/${id}`;

/**
 * When a write races a new subscription, the emulator can corrupt the stream or send an older
 * snapshot last. Sync then stays paused until a network change, so this reports one.
 */
function reconnectPausedDevices(devices): void {
  for (const device of devices) {
    if (
      device.platform.network.isConnected() &&
      device.getState().phase === 'paused'
    ) {
      device.setOnline(true);
    }
  }
}

/** Holds the next write until a newer edit from the tablet has reached the server. */
function makeNextWriteStale(methodName) {
  const write = CloudReplica.prototype[methodName];
  return jest
    .spyOn(CloudReplica.prototype, methodName)
    .mockImplementationOnce(async function (...args) {
      await tablet.renameHost(hostId, 'newer', HOUR_MS);
      await tablet.waitUntilSynced();
      return write.apply(this, args);
    });
}

beforeEach(async () => {
  email = generateEmail();
  phone = await launchDevice();
  tablet = await launchDevice();
  hostId = await phone.addHost('web');
  await phone.createAccount(email);
  await tablet.joinAccount(email);
});

afterEach(() => jest.restoreAllMocks());

test('a host from before sign-in reaches the second device', () => {
  expect(tablet.services.hosts.getHost(hostId)).toEqual(
    phone.services.hosts.getHost(hostId),
  );
});

test('a group is synced', async () => {
  const group = await phone.services.groups.createGroup('prod');
  expect(
    await waitUntil(() =>
      tablet.services.groups.collection.getRecord(group.id),
    ),
  ).toEqual(group);
});

test('a snippet is synced', async () => {
  const snippet = {
    id: 'a',
    name: 'Log',
    body: 'console.log()',
    language: null,
    updatedAt: Date.now(),
  };
  await phone.services.snippets.collection.saveRecord(snippet);
  expect(
    await waitUntil(() => tablet.services.snippets.collection.getRecord('a')),
  ).toEqual(snippet);
});

test('settings are synced, except the local ones', async () => {
  await phone.services.settings.updateLocalSettings({ terminalFontSize: 20 });
  await phone.services.settings.updateSyncedSettings({ theme: 'dark' });
  await waitUntil(
    () => tablet.services.settings.store.getState().theme === 'dark',
  );
  expect(tablet.services.settings.store.getState().terminalFontSize).toBe(13);
});

test('a deleted host becomes a tombstone', async () => {
  await phone.services.hosts.deleteHost(hostId);
  await tablet.waitForHostNames([]);
  expect((await getAdmin().readFields(getHostPath(hostId))).deleted).toEqual({
    booleanValue: true,
  });
});

test('an old offline edit does not overwrite a newer one', async () => {
  phone.setOnline(false);
  await phone.renameHost(hostId, 'older');
  await tablet.renameHost(hostId, 'newer', 1000);
  await tablet.waitUntilSynced();
  phone.setOnline(true);
  await phone.waitUntilSynced();
  expect([phone.listHostNames(), tablet.listHostNames()]).toEqual([
    ['newer'],
    ['newer'],
  ]);
});

describe('after the rules refuse a stale write', () => {
  beforeEach(async () => {
    const writeSpy = makeNextWriteStale('writeDocument');
    await phone.renameHost(hostId, 'older');
    await waitUntil(() => writeSpy.mock.results.length > 0);
    await expect(writeSpy.mock.results[0].value).resolves.toBe(false);
  });

  test("the device takes the server's copy", async () => {
    await phone.waitUntilSynced();
    expect(phone.listHostNames()).toEqual(['newer']);
  });

  test('later changes are still uploaded', async () => {
    await phone.addHost('other');
    await tablet.waitForHostNames(['newer', 'other']);
    expect(phone.getState().error).toBeUndefined();
  });
});

describe('a large upload', () => {
  const HOST_COUNT = 100;

  /** Rewrites the shared host and adds copies of it. */
  function saveHosts() {
    const { collection, getHost } = phone.services.hosts;
    return collection.saveRecords(
      Array.from({ length: HOST_COUNT }, (_, index) => ({
        ...getHost(hostId),
        id: index === 0 ? hostId : `host-${index}`,
        name: 'bulk',
      })),
    );
  }

  test('writes each record once', async () => {
    const writeSpy = jest.spyOn(CloudReplica.prototype, 'writeDocuments');
    await saveHosts();
    await phone.waitUntilSynced();
    expect(
      writeSpy.mock.calls.flatMap(([documents]) => documents),
    ).toHaveLength(HOST_COUNT);
  });

  test('skips a stale record and writes the rest', async () => {
    makeNextWriteStale('writeDocuments');
    await saveHosts();
    const expectedNames = [...Array(HOST_COUNT - 1).fill('bulk'), 'newer'];
    await tablet.waitForHostNames(expectedNames);
    await phone.waitUntilSynced();
    expect(phone.listHostNames()).toEqual(expectedNames);
  });
});

test('an edit on a slow clock replaces the revision that it was made from', async () => {
  await phone.renameHost(hostId, 'first', HOUR_MS);
  await tablet.waitForHostNames(['first']);
  await tablet.renameHost(hostId, 'second', -HOUR_MS);
  await phone.waitForHostNames(['second']);
  expect(tablet.listHostNames()).toEqual(['second']);
});

test('switching agent does not undo a host edit on another device', async () => {
  phone.setOnline(false);
  await tablet.renameHost(hostId, 'renamed');
  await tablet.waitUntilSynced();
  await phone.services.agents.selectAgent(hostId, 'agentB');
  phone.setOnline(true);
  await phone.waitUntilSynced();
  await waitUntil(
    () =>
      tablet.services.agents.store.getState().hosts.get(hostId)
        .rememberedAgent === 'agentB',
  );
  expect([phone.listHostNames(), tablet.listHostNames()]).toEqual([
    ['renamed'],
    ['renamed'],
  ]);
});

test('a blob copied from another document is ignored and repaired', async () => {
  const otherId = await phone.addHost('other');
  await tablet.waitForHostNames(['other', 'web']);
  const otherFields = await getAdmin().readFields(getHostPath(otherId));
  await getAdmin().writeFields(getHostPath(hostId), {
    ...otherFields,
    id: { stringValue: hostId },
  });
  await waitUntil(
    async () =>
      (await getAdmin().readFields(getHostPath(hostId))).blob.stringValue !==
      otherFields.blob.stringValue,
  );
  expect(tablet.listHostNames()).toEqual(['other', 'web']);
});

test('a document in a newer format is not overwritten', async () => {
  const blob = { stringValue: '{"version":2,"data":""}' };
  await getAdmin().writeFields(getHostPath(hostId), {
    ...(await getAdmin().readFields(getHostPath(hostId))),
    blob,
  });
  await waitUntil(() => phone.getState().skippedCounts?.newerVersion === 1);
  await phone.renameHost(hostId, 'renamed');
  await phone.addHost('other');
  await tablet.waitForHostNames(['other', 'web']);
  expect((await getAdmin().readFields(getHostPath(hostId))).blob).toEqual(blob);
});

test('three devices converge through offline edits and skewed clocks', async () => {
  const devices = [phone, tablet, await launchDevice()];
  await devices[2].joinAccount(email);
  const serializeHosts = device =>
    JSON.stringify(
      device.services.hosts.collection
        .listRecords()
        .sort((a, b) => a.id.localeCompare(b.id)),
    );
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom(
      'add',
      'rename',
      'rename',
      'rename',
      'delete',
      'disconnect',
      'connect',
    ),
    hostIndex: fc.nat(1),
    clockSkewMs: fc.constantFrom(-HOUR_MS, 0, HOUR_MS),
  });
  let editCount = 0;
  const reconnectTimer = setInterval(reconnectPausedDevices, 5000, devices);

  async function runStep({ deviceIndex, action, hostIndex, clockSkewMs }) {
    const device = devices[deviceIndex];
    const id = [
      ...device.services.hosts.collection.store.getState().records.keys(),
    ].sort()[hostIndex];
    if (action === 'disconnect') {
      device.setOnline(false);
    } else if (action === 'connect') {
      device.setOnline(true);
      await device.waitUntilSynced();
    } else if (action === 'add' || !id) {
      await device.addHost(`host-${editCount++}`);
    } else if (action === 'rename') {
      await device.renameHost(id, `host-${editCount++}`, clockSkewMs);
    } else {
      await device.services.hosts.deleteHost(id);
    }
  }

  await fc
    .assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
        async steps => {
          for (const step of steps) {
            await runStep(step);
          }
          devices.forEach(device => device.setOnline(true));
          await Promise.all(devices.map(device => device.waitUntilSynced()));
          await waitUntil(
            () => new Set(devices.map(serializeHosts)).size === 1,
            {
              description: 'identical hosts on all devices',
            },
          );
        },
      ),
      { seed: 7, numRuns: 15, endOnFailure: true },
    )
    .finally(() => clearInterval(reconnectTimer));
}, 180_000);
