import fs from 'node:fs';
import { generateEmail, PASSPHRASE } from '../../support/syncAccount';
import { setUpSyncSuite } from '../../support/syncSuite';
import { waitUntil } from '../../support/waitUntil';

const NEW_PASSPHRASE = 'a new passphrase';
const { launchDevice, getAdmin } = setUpSyncSuite();

let email;
let phone;
let tablet;
let hostId;

const listCloudDocuments = device =>
  getAdmin().listDocuments(device.getState().account.accountId);

beforeEach(async () => {
  email = generateEmail();
  phone = await launchDevice();
  tablet = await launchDevice();
  hostId = await phone.addHost('web');
  await phone.createAccount(email);
});

test('a wrong account password is named', async () => {
  await expect(
    tablet.services.sync.signIn({
      action: 'signIn',
      email,
      password: 'incorrect',
    }),
  ).rejects.toMatchObject({ code: 'syncWrongCredentials' });
});

test('the queue survives a restart', async () => {
  await tablet.joinAccount(email);
  phone.setOnline(false);
  await phone.services.hosts.deleteHost(hostId);
  await phone.addHost('db');
  await phone.restartApp();
  phone.setOnline(true);
  await phone.signIn(email);
  await tablet.waitForHostNames(['db']);
  expect(phone.listHostNames()).toEqual(['db']);
});

test('an unreadable local record is downloaded again, not deleted', async () => {
  await phone.platform.storage.setMany({
    [`paguro/hosts/${hostId}`]: 'corrupt',
  });
  await phone.restartApp();
  await phone.signIn(email);
  await phone.waitUntilSynced();
  expect(phone.listHostNames()).toEqual(['web']);
});

test('a refused write stops sync and asks to sign in again', async () => {
  const rules = fs.readFileSync('firestore.rules', 'utf8');
  await getAdmin().setRules(
    rules.replace('allow update: if', 'allow update: if false &&'),
  );
  try {
    await phone.renameHost(hostId, 'renamed');
    await phone.waitForPhase('signInAgain');
    expect(phone.getState().pendingCount).toBe(1);
  } finally {
    await getAdmin().setRules(rules);
  }
});

test("signing in to another account deletes the first account's key", async () => {
  const { accountId } = phone.getState().account;
  await phone.createAccount(generateEmail());
  expect(
    await phone.services.secrets.getSecret('syncKey', accountId),
  ).toBeNull();
});

test('a failure on the device does not ask to sign in again', async () => {
  jest
    .spyOn(tablet.services.secrets, 'getSecret')
    .mockRejectedValue(new Error('Keychain is unavailable'));
  await tablet.signIn(email);
  await waitUntil(() => tablet.getState().error);
  expect(tablet.getState().phase).toBe('failed');
});

test('an unreadable key asks for the passphrase', async () => {
  const { accountId } = phone.getState().account;
  await phone.platform.secureStorage.setItem(
    `v1.syncKey.${accountId}`,
    'corrupt',
  );
  await phone.restartApp();
  await phone.signIn(email);
  await phone.waitForPhase('needsPassphrase');
  expect(phone.getState().error).toBeUndefined();
});

test('sync stops when Pro lapses', async () => {
  await phone.platform.controls.setEntitlement({ status: 'expired' });
  await phone.services.plan.verifyEntitlement();
  expect(phone.getState().phase).toBe('needsPro');
});

describe('on a second device', () => {
  beforeEach(async () => {
    await tablet.addHost('db');
    await tablet.signIn(email);
    await tablet.waitForPhase('needsPassphrase');
  });

  test('a wrong passphrase is named and changes nothing', async () => {
    const documents = await listCloudDocuments(phone);
    await expect(
      tablet.services.sync.unlockWithPassphrase('incorrect'),
    ).rejects.toMatchObject({ code: 'syncWrongPassphrase' });
    expect(tablet.listHostNames()).toEqual(['db']);
    expect(await listCloudDocuments(phone)).toEqual(documents);
  });

  test('the passphrase is accepted with decomposed accents and a trailing space', async () => {
    await tablet.services.sync.unlockWithPassphrase(
      `${PASSPHRASE.normalize('NFD')} `,
    );
    expect(tablet.listHostNames()).toEqual(['db', 'web']);
  });

  test('after a reset, the first device asks for the new passphrase and then merges', async () => {
    await tablet.services.sync.replacePassphrase(NEW_PASSPHRASE);
    await phone.waitForPhase('passphraseChanged');
    await phone.services.sync.unlockWithPassphrase(NEW_PASSPHRASE);
    await Promise.all(
      [phone, tablet].map(device => device.waitForHostNames(['db', 'web'])),
    );
    expect(tablet.getState().error).toBeUndefined();
  });
});

describe('after signing out with a queued change', () => {
  beforeEach(async () => {
    phone.setOnline(false);
    await phone.addHost('queued');
    await phone.services.sync.signOut();
    phone.setOnline(true);
  });

  test('local data is kept', () => {
    expect(phone.listHostNames()).toEqual(['queued', 'web']);
  });

  test('another account receives none of it', async () => {
    await phone.createAccount(generateEmail());
    const documents = await listCloudDocuments(phone);
    expect(documents.map(document => document.fields.id.stringValue)).toEqual([
      'encryption',
    ]);
  });

  test('another account receives it on request', async () => {
    await phone.createAccount(generateEmail());
    await phone.services.sync.adoptForeignRecords(
      phone.getState().account.accountId,
    );
    await phone.waitUntilSynced();
    expect(await listCloudDocuments(phone)).toHaveLength(3);
  });

  test('returning to the first account keeps an edit made under the second', async () => {
    await phone.createAccount(generateEmail());
    await phone.services.sync.adoptForeignRecords(
      phone.getState().account.accountId,
    );
    await phone.renameHost(hostId, 'renamed');
    await phone.services.sync.signOut();
    await phone.joinAccount(email);
    expect(phone.listHostNames()).toEqual(['queued', 'renamed']);
  });

  test('the same account receives it at the next sign-in', async () => {
    await phone.joinAccount(email);
    await tablet.joinAccount(email);
    expect(tablet.listHostNames()).toEqual(['queued', 'web']);
  });
});
