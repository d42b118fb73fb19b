import { mapLeaves } from '../../../dev/standIns/mapLeaves';
import { createLockService } from '../../../src/services/lock/createLockService';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';

const PASSWORD = '\ufeffcontraseña 🦀';

let platform: TestPlatform;

async function launchApp() {
  platform = await platform.restart();
  return createLockService({ platform });
}

async function launchWithPassword({ isLockEnabled }) {
  const lock = await launchApp();
  await lock.secrets.setSecret('password', 'host', PASSWORD);
  if (isLockEnabled) {
    await lock.enableLock('enable');
  }
  return lock;
}

function readPassword(lock) {
  return lock.secrets.getSecret('password', 'host');
}

function runInBackground(advanceClocks: () => void) {
  platform.controls.setLifecycleState('background');
  advanceClocks();
  platform.controls.setLifecycleState('active');
}

beforeEach(() => {
  jest.useFakeTimers();
  platform = createTestPlatform();
});

afterEach(async () => {
  await platform.terminate();
  jest.useRealTimers();
});

describe('with the lock off', () => {
  test('a secret survives a restart with no prompt', async () => {
    await launchWithPassword({ isLockEnabled: false });
    expect(await readPassword(await launchApp())).toBe(PASSWORD);
    expect(platform.controls.getPromptReasons()).toEqual([]);
  });

  test('a deletion does not overtake an earlier write', async () => {
    const { secrets } = await launchApp();
    await Promise.all([
      secrets.setSecret('password', 'host', PASSWORD),
      secrets.deleteSecret('password', 'host'),
    ]);
    expect(await secrets.getSecret('password', 'host')).toBeNull();
  });

  test("one host's ciphertext cannot be read as another's", async () => {
    const { secrets } = await launchWithPassword({ isLockEnabled: false });
    const ciphertext = await platform.secureStorage.getItem('v1.password.host');
    await platform.secureStorage.setItem('v1.password.other', ciphertext);
    await expect(secrets.getSecret('password', 'other')).rejects.toMatchObject({
      code: 'secretUnreadable',
    });
  });

  test.each(['v1.password.host', 'v1.dataKey'])(
    'a Keystore failure on %s reports the secret as unreadable',
    async failingKey => {
      await launchWithPassword({ isLockEnabled: false });
      const lock = await launchApp();
      const { getItem } = platform.secureStorage;
      platform.secureStorage.getItem = key =>
        key === failingKey
          ? Promise.reject(new Error('AEADBadTagException'))
          : getItem(key);
      await expect(readPassword(lock)).rejects.toMatchObject({
        code: 'secretUnreadable',
      });
    },
  );

  test('a failed read of the data key does not replace it', async () => {
    await launchWithPassword({ isLockEnabled: false });
    const lock = await launchApp();
    jest
      .spyOn(platform.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('The Keystore is busy'));
    await expect(readPassword(lock)).rejects.toThrow();
    expect(await readPassword(lock)).toBe(PASSWORD);
  });

  test('the app does not lock in the background', async () => {
    const lock = await launchApp();
    runInBackground(() => jest.advanceTimersByTime(60_000));
    expect(lock.store.getState().isLocked).toBe(false);
  });

  test('turning it on needs a device passcode', async () => {
    const lock = await launchApp();
    platform.controls.removePasscode();
    await expect(lock.enableLock('enable')).rejects.toMatchObject({
      code: 'lockNeedsPasscode',
    });
  });

  test('cancelling the prompt leaves it off', async () => {
    const lock = await launchWithPassword({ isLockEnabled: false });
    platform.controls.setPromptsAccepted(false);
    await expect(lock.enableLock('enable')).rejects.toMatchObject({
      code: 'lockCancelled',
    });
    expect(await readPassword(await launchApp())).toBe(PASSWORD);
  });
});

describe('with the lock on', () => {
  let lock;

  beforeEach(async () => {
    lock = await launchWithPassword({ isLockEnabled: true });
  });

  test('unprotected storage holds no data key', async () => {
    expect((await platform.secureStorage.getAllKeys()).sort()).toEqual([
      'v1.lockEnabled',
      'v1.password.host',
    ]);
  });

  test('a read at launch waits for the unlock', async () => {
    lock = await launchApp();
    const onRead = jest.fn();
    const read = readPassword(lock).then(onRead);
    await jest.advanceTimersByTimeAsync(1000);
    expect(onRead).not.toHaveBeenCalled();

    await lock.unlockApp('unlock');
    await read;
    expect(onRead).toHaveBeenCalledWith(PASSWORD);
  });

  test('one unlock serves every read', async () => {
    lock = await launchApp();
    await lock.unlockApp('unlock');
    await readPassword(lock);
    await readPassword(lock);
    expect(platform.controls.getPromptReasons()).toEqual(['enable', 'unlock']);
  });

  test.each([
    [59_999, false],
    [60_000, true],
  ])('after %d ms in the background, isLocked is %s', (elapsedMs, expected) => {
    runInBackground(() => jest.advanceTimersByTime(elapsedMs));
    expect(lock.store.getState().isLocked).toBe(expected);
  });

  test('time during device sleep counts', () => {
    runInBackground(() => jest.setSystemTime(Date.now() + 60_000));
    expect(lock.store.getState().isLocked).toBe(true);
  });

  test('setting the clock back does not avoid the lock', () => {
    const startMs = Date.now();
    runInBackground(() => {
      jest.advanceTimersByTime(60_000);
      jest.setSystemTime(startMs);
    });
    expect(lock.store.getState().isLocked).toBe(true);
  });

  test('a reconnect can read its secret after the app locks again', async () => {
    runInBackground(() => jest.advanceTimersByTime(60_000));
    expect(await readPassword(lock)).toBe(PASSWORD);
  });

  test.each(['disableLock', 'resetLock'])(
    '%s needs authentication',
    async method => {
      platform.controls.setPromptsAccepted(false);
      await expect(lock[method]('reason')).rejects.toMatchObject({
        code: 'lockCancelled',
      });
      expect(lock.store.getState().isEnabled).toBe(true);
    },
  );

  test('removing the passcode while the app runs loses no secret', async () => {
    platform.controls.removePasscode();
    runInBackground(() => jest.advanceTimersByTime(60_000));
    await lock.unlockApp('unlock');
    expect(await readPassword(await launchApp())).toBe(PASSWORD);
  });

  test('a reinstall starts unlocked and erases the old Keychain entries', async () => {
    await platform.storage.removeMany(await platform.storage.getAllKeys());
    lock = await launchApp();
    expect(lock.store.getState().isLocked).toBe(false);
    expect(await platform.secureStorage.getAllKeys()).toEqual([]);
  });
});

describe.each([
  ['enableLock', false],
  ['disableLock', true],
])('%s', (method, isLockEnabled) => {
  /** Launches an app whose secure stores reject every write after `allowWrites`' count. */
  async function launchWithWriteLimit() {
    let remainingWrites = Infinity;
    const { secureStorage, deviceLock } = platform;
    const writeMethods = [
      secureStorage.setItem,
      secureStorage.removeItem,
      deviceLock.writeProtectedKey,
      deviceLock.deleteProtectedKey,
    ];
    const stores = mapLeaves(
      { secureStorage, deviceLock },
      member =>
        async (...args) => {
          if (writeMethods.includes(member) && remainingWrites-- <= 0) {
            throw new Error('Interrupted');
          }
          return member(...args);
        },
    );
    const lock = await createLockService({
      platform: { ...platform, ...stores },
    });
    return { lock, allowWrites: count => (remainingWrites = count) };
  }

  async function unlockIfLocked(lock) {
    if (lock.store.getState().isLocked) {
      await lock.unlockApp('unlock');
    }
  }

  test.each([0, 1, 2])(
    'loses no secret if it stops after %d writes',
    async writeCount => {
      await launchWithPassword({ isLockEnabled });
      const { lock, allowWrites } = await launchWithWriteLimit();
      await unlockIfLocked(lock);
      allowWrites(writeCount);
      await expect(lock[method]('reason')).rejects.toThrow('Interrupted');

      const nextLock = await launchApp();
      expect(nextLock.store.getState().isEnabled).toBe(
        lock.store.getState().isEnabled,
      );
      await unlockIfLocked(nextLock);
      expect(await readPassword(nextLock)).toBe(PASSWORD);
    },
  );
});
