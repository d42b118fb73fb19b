import type { Platform } from '../../platform/Platform';
import { createSecretService } from '../secrets/createSecretService';
import type { StorageService } from '../storage/createStorageService';

export async function createLockService({
  platform,
}: {
  platform: Platform;
  storage: StorageService;
}) {
  return { secrets: createSecretService(platform.secureStorage) };
}
