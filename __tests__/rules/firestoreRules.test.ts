import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { EMULATOR_PROJECT } from '../../dev/firebase/emulatorProject';
import { startEmulators } from '../../dev/firebase/startEmulators';
import {
  CLOUD_COLLECTIONS,
  MAX_BLOB_LENGTH,
} from '../../src/services/sync/syncDocument';

const HOST_PATH = 'users/ana/hosts/a';
const DOCUMENT = {
  id: 'a',
  updatedAt: 100,
  deleted: false,
  blob: 'ciphertext',
};

let emulators;
let environment;
let clients;

function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );
}

function writeAsOwner(path, changes = {}) {
  return setDoc(doc(clients.owner, path), {
    ...DOCUMENT,
    id: path.split('/').at(-1),
    ...changes,
  });
}

beforeAll(async () => {
  setLogLevel('silent');
  emulators = await startEmulators();
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT.projectId,
    firestore: { host: '127.0.0.1', port: emulators.ports.firestore },
  });
  clients = {
    owner: environment.authenticatedContext('ana').firestore(),
    stranger: environment.authenticatedContext('bob').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
}, 200_000);

beforeEach(() => environment.clearFirestore());

afterAll(async () => {
  await environment?.cleanup();
  await emulators?.stop();
});

describe('the owner', () => {
  test.each(CLOUD_COLLECTIONS)('writes and lists %s', async name => {
    await writeAsOwner(`users/ana/${name}/a`);
    expect(
      (await getDocs(collection(clients.owner, `users/ana/${name}`))).size,
    ).toBe(1);
  });

  test('writes a blob of the maximum length', () =>
    assertSucceeds(
      writeAsOwner(HOST_PATH, { blob: 'x'.repeat(MAX_BLOB_LENGTH) }),
    ));

  test('replaces a document with a newer tombstone', async () => {
    await writeAsOwner(HOST_PATH);
    await assertSucceeds(
      writeAsOwner(HOST_PATH, { updatedAt: 101, deleted: true }),
    );
  });

  test('deletes a sync document', async () => {
    await writeAsOwner(HOST_PATH);
    await assertSucceeds(deleteDoc(doc(clients.owner, HOST_PATH)));
  });

  test.each([99, 100])(
    'cannot write updatedAt %d over 100',
    async updatedAt => {
      await writeAsOwner(HOST_PATH);
      await assertFails(writeAsOwner(HOST_PATH, { updatedAt, blob: 'stale' }));
    },
  );

  test.each([
    ['a plan field', { plan: 'proYearly' }],
    ['an entitlement field', { entitlement: { status: 'active' } }],
    ['a role field', { role: 'admin' }],
    ['another document’s id', { id: 'b' }],
    ['a string updatedAt', { updatedAt: '100' }],
    ['a numeric deleted', { deleted: 0 }],
    ['a map as blob', { blob: { plan: 'proYearly' } }],
    ['an oversized blob', { blob: 'x'.repeat(MAX_BLOB_LENGTH + 1) }],
  ])('cannot write %s', (_, changes) =>
    assertFails(writeAsOwner(HOST_PATH, changes)),
  );

  test('cannot omit a field', () =>
    assertFails(
      setDoc(doc(clients.owner, HOST_PATH), {
        id: 'a',
        updatedAt: 1,
        deleted: true,
      }),
    ));

  test.each([
    'users/ana',
    'users/ana/entitlements/current',
    'users/ana/roles/admin',
    'users/ana/settings/plan',
    'users/ana/settings/entitlement',
    'users/ana/settings/role',
    'users/ana/hosts/a/hosts/b',
    'plans/ana',
  ])('cannot create %s', path => assertFails(writeAsOwner(path)));

  describe.each([
    'users/ana/entitlements/current',
    'users/ana/settings/billing',
  ])('with a server-written %s', path => {
    beforeEach(() => writeAsServer(path, { plan: 'free', updatedAt: 1 }));

    test('cannot overwrite it', () => assertFails(writeAsOwner(path)));
    test('cannot delete it', () =>
      assertFails(deleteDoc(doc(clients.owner, path))));
  });
});

describe.each(['stranger', 'signedOut'])('a %s client', clientName => {
  beforeEach(() => writeAsServer(HOST_PATH, DOCUMENT));

  test.each([
    ['read', firestore => getDoc(doc(firestore, HOST_PATH))],
    ['list', firestore => getDocs(collection(firestore, 'users/ana/hosts'))],
    [
      'query across users',
      firestore => getDocs(collectionGroup(firestore, 'hosts')),
    ],
    [
      'create',
      firestore => setDoc(doc(firestore, 'users/ana/groups/a'), DOCUMENT),
    ],
    [
      'update',
      firestore =>
        setDoc(doc(firestore, HOST_PATH), { ...DOCUMENT, updatedAt: 101 }),
    ],
    ['delete', firestore => deleteDoc(doc(firestore, HOST_PATH))],
  ])('cannot %s', (_, sendRequest) =>
    assertFails(sendRequest(clients[clientName])),
  );
});
