import type { SecureStorage } from '../../platform/security';
import { decryptText, encryptText, importAesKey } from '../../utils/aesGcm';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { AppError } from '../../utils/errors';

/** Encrypts every value with the data key. `getDataKey` may wait until the user unlocks the app. */
export function createEncryptedStorage(
  secureStorage: SecureStorage,
  getDataKey: () => Promise<string>,
): SecureStorage {
  // Keeps a removal from overtaking a write that is still being encrypted.
  const enqueueTask = createTaskQueue();

  async function readItem(storageKey: string): Promise<string | null> {
    try {
      const key = await importAesKey(await getDataKey());
      const encryptedValue = await secureStorage.getItem(storageKey);
      return encryptedValue === null
        ? null
        : await decryptText(key, encryptedValue, storageKey);
    } catch {
      // Includes a failure of the Keystore or Keychain, so that the user can still type a password.
      throw new AppError('secretUnreadable', `Cannot decrypt "${storageKey}"`);
    }
  }

  async function writeItem(storageKey: string, value: string): Promise<void> {
    const key = await importAesKey(await getDataKey());
    const encryptedValue = await encryptText(key, value, storageKey);
    await secureStorage.setItem(storageKey, encryptedValue);
  }

  return {
    getAllKeys: () => secureStorage.getAllKeys(),
    getItem: storageKey => enqueueTask(() => readItem(storageKey)),
    setItem: (storageKey, value) =>
      enqueueTask(() => writeItem(storageKey, value)),
    removeItem: storageKey =>
      enqueueTask(() => secureStorage.removeItem(storageKey)),
  };
}
