import type { Platform } from './platform/Platform';
import { createGroupService } from './services/hosts/createGroupService';
import { createHostService } from './services/hosts/createHostService';
import { createPlanService } from './services/plan/createPlanService';
import { createSecretService } from './services/secrets/createSecretService';
import { createSessionService } from './services/sessions/createSessionService';
import { createSettingsService } from './services/settings/createSettingsService';
import { createStorageService } from './services/storage/createStorageService';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(platform: Platform) {
  const storage = await createStorageService(platform.storage);
  const secrets = createSecretService(platform.secureStorage);
  const settings = await createSettingsService({ platform, storage });
  const plan = await createPlanService({ platform, storage });
  const groups = await createGroupService({ storage });
  const hosts = await createHostService({ storage, secrets, plan });
  const sessions = createSessionService([]);
  return {
    platform,
    storage,
    secrets,
    settings,
    plan,
    groups,
    hosts,
    sessions,
  };
}
