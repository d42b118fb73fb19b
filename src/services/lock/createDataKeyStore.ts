import { Buffer } from 'buffer';
import type { SecurityPlatform } from '../../platform/security';
import { AppError, getErrorMessage, hasErrorCode } from '../../utils/errors';

const DATA_KEY_BYTES = 32;
/** Holds the data key while the lock is off. */
const UNPROTECTED_KEY_ITEM = 'v1.dataKey';
/** Exists while the lock is on. */
const LOCK_MARKER_ITEM = 'v1.lockEnabled';

/**
 * Stores the one key that encrypts all secrets, either behind the device lock or in ordinary secure
 * storage. A move writes the new copy, switches the marker, and only then deletes the old copy, so
 * the marker points at a valid copy wherever the app is killed.
 */
export function createDataKeyStore({
  secureStorage,
  deviceLock,
}: SecurityPlatform) {
  async function isProtected(): Promise<boolean> {
    return (await secureStorage.getAllKeys()).includes(LOCK_MARKER_ITEM);
  }

  /** Creates the key on first use. */
  async function loadUnprotectedKey(): Promise<string> {
    const storedKey = await secureStorage.getItem(UNPROTECTED_KEY_ITEM);
    if (storedKey !== null) {
      return storedKey;
    }
    const keyBytes = crypto.getRandomValues(new Uint8Array(DATA_KEY_BYTES));
    const dataKey = Buffer.from(keyBytes).toString('base64');
    await secureStorage.setItem(UNPROTECTED_KEY_ITEM, dataKey);
    return dataKey;
  }

  async function loadProtectedKey(reason: string): Promise<string> {
    const dataKey = await deviceLock.readProtectedKey(reason).catch(error => {
      throw hasErrorCode(error, 'lockCancelled')
        ? error
        : new AppError('lockKeyUnavailable', getErrorMessage(error));
    });
    if (dataKey === null) {
      throw new AppError('lockKeyUnavailable', 'The protected key is missing');
    }
    // An interrupted move leaves this copy behind. A failure here is retried at the next launch.
    await secureStorage.removeItem(UNPROTECTED_KEY_ITEM).catch(() => undefined);
    return dataKey;
  }

  async function protectKey(dataKey: string, reason: string): Promise<void> {
    await deviceLock.writeProtectedKey(dataKey, reason);
    await secureStorage.setItem(LOCK_MARKER_ITEM, 'true');
    await secureStorage.removeItem(UNPROTECTED_KEY_ITEM);
  }

  async function unprotectKey(dataKey: string): Promise<void> {
    await secureStorage.setItem(UNPROTECTED_KEY_ITEM, dataKey);
    await secureStorage.removeItem(LOCK_MARKER_ITEM);
    await deviceLock.deleteProtectedKey();
  }

  /** Deletes the key and every secret. The marker goes last, so an interrupted erase stays locked. */
  async function eraseAll(): Promise<void> {
    for (const storageKey of await secureStorage.getAllKeys()) {
      if (storageKey !== LOCK_MARKER_ITEM) {
        await secureStorage.removeItem(storageKey);
      }
    }
    await deviceLock.deleteProtectedKey();
    await secureStorage.removeItem(LOCK_MARKER_ITEM);
  }

  return {
    isProtected,
    loadUnprotectedKey,
    loadProtectedKey,
    protectKey,
    unprotectKey,
    eraseAll,
  };
}
