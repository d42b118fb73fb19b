import { createStore } from 'zustand/vanilla';
import type { Platform } from '../../platform/Platform';
import type { SecurityPlatform } from '../../platform/security';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { AppError } from '../../utils/errors';
import { createEncryptedStorage } from '../secrets/createEncryptedStorage';
import { createSecretService } from '../secrets/createSecretService';
import { createDataKeyStore } from './createDataKeyStore';
import { watchBackgroundTimeout } from './watchBackgroundTimeout';

/** An uninstall deletes this from key-value storage, but leaves the iOS Keychain as it is. */
const INSTALLATION_MARKER_KEY = 'paguro/installation';

interface Dependencies {
  platform: SecurityPlatform & Pick<Platform, 'storage' | 'lifecycle'>;
}

/** Each `reason` parameter is the text of the system prompt that the call shows. */
export async function createLockService({ platform }: Dependencies) {
  const { deviceLock, lifecycle, screenPrivacy, storage } = platform;
  const keyStore = createDataKeyStore(platform);
  const enqueueTask = createTaskQueue();
  /** Stays in memory when the app locks again, so that sessions reconnect behind the lock. */
  let dataKey: string | undefined;

  const markers = await storage.getMany([INSTALLATION_MARKER_KEY]);
  if (!markers[INSTALLATION_MARKER_KEY]) {
    await keyStore.eraseAll();
    await storage.setMany({ [INSTALLATION_MARKER_KEY]: '1' });
  }

  const isEnabledAtLaunch = await keyStore.isProtected();
  const store = createStore(() => ({
    isEnabled: isEnabledAtLaunch,
    isLocked: isEnabledAtLaunch,
    isAppActive: lifecycle.getState() === 'active',
  }));
  const firstUnlock = new Promise<void>(resolve => {
    if (isEnabledAtLaunch) {
      store.subscribe(state => !state.isLocked && resolve());
    } else {
      resolve();
    }
  });

  screenPrivacy.setHiddenInAppSwitcher(isEnabledAtLaunch);
  // Subscribed first, so that the app is locked before it is uncovered.
  watchBackgroundTimeout(lifecycle, () =>
    store.setState(({ isEnabled }) => ({ isLocked: isEnabled })),
  );
  lifecycle.subscribe(state =>
    store.setState({ isAppActive: state === 'active' }),
  );

  async function getDataKey(): Promise<string> {
    await firstUnlock;
    return (
      dataKey ??
      enqueueTask(async () => (dataKey ??= await keyStore.loadUnprotectedKey()))
    );
  }

  /** A change can fail halfway, so the resulting state is read back from storage. */
  function changeProtection(applyChange: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      try {
        await applyChange();
      } finally {
        const isEnabled = await keyStore.isProtected();
        screenPrivacy.setHiddenInAppSwitcher(isEnabled);
        store.setState(({ isLocked }) => ({
          isEnabled,
          isLocked: isLocked && isEnabled,
        }));
      }
    });
  }

  /** Removing the passcode requires entering it, so its absence already proves ownership. */
  async function verifyOwner(reason: string): Promise<void> {
    if (await deviceLock.hasPasscode()) {
      await deviceLock.authenticate(reason);
    }
  }

  async function enableLock(reason: string): Promise<void> {
    if (!(await deviceLock.hasPasscode())) {
      throw new AppError('lockNeedsPasscode', 'The device has no passcode');
    }
    const key = await getDataKey();
    await changeProtection(async () => {
      // Writing the protected key again would put its only copy at risk.
      if (!store.getState().isEnabled) {
        await keyStore.protectKey(key, reason);
      }
    });
  }

  async function disableLock(reason: string): Promise<void> {
    await verifyOwner(reason);
    const key = await getDataKey();
    await changeProtection(async () => {
      if (store.getState().isEnabled) {
        await keyStore.unprotectKey(key);
      }
    });
  }

  async function unlockApp(reason: string): Promise<void> {
    if (dataKey === undefined) {
      dataKey = await keyStore.loadProtectedKey(reason);
    } else if (await deviceLock.hasPasscode()) {
      await deviceLock.authenticate(reason);
    } else {
      // The OS destroyed the protected key with the passcode. The copy in memory saves the secrets.
      await disableLock(reason);
    }
    store.setState({ isLocked: false });
  }

  /** The way out of `lockKeyUnavailable`: deletes all secrets and turns the lock off. */
  async function resetLock(reason: string): Promise<void> {
    await verifyOwner(reason);
    await changeProtection(async () => {
      dataKey = undefined;
      await keyStore.eraseAll();
    });
  }

  const secrets = createSecretService(
    createEncryptedStorage(platform.secureStorage, getDataKey),
  );
  return { store, secrets, enableLock, disableLock, unlockApp, resetLock };
}
