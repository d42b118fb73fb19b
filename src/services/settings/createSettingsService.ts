import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { matchLanguage } from '../../i18n/languages';
import type { Platform } from '../../platform/Platform';
import type { StorageService } from '../storage/createStorageService';

const syncedSettingsSchema = z.object({
  id: z.literal('preferences'),
  theme: z.enum(['light', 'dark', 'system']),
  /** `null` is the theme's default accent. */
  accent: z
    .string()
    .regex(/^#[0-9A-F]{6}$/)
    .nullable(),
  companionOn: z.boolean(),
  language: z.enum(['en', 'es']),
  updatedAt: z.number(),
});

const localSettingsSchema = z.object({
  id: z.literal('device'),
  terminalFontSize: z.number().positive(),
});

export type SyncedSettings = Omit<
  z.infer<typeof syncedSettingsSchema>,
  'id' | 'updatedAt'
>;
export type LocalSettings = Omit<z.infer<typeof localSettingsSchema>, 'id'>;
export type Settings = SyncedSettings & LocalSettings;

interface Dependencies {
  platform: Pick<Platform, 'device'>;
  storage: StorageService;
}

export async function createSettingsService({
  platform,
  storage,
}: Dependencies) {
  const [syncedCollection, localCollection] = await Promise.all([
    storage.openCollection({ name: 'settings', schema: syncedSettingsSchema }),
    storage.openCollection({
      name: 'localSettings',
      schema: localSettingsSchema,
    }),
  ]);

  const defaults: Settings = {
    theme: 'system',
    accent: null,
    companionOn: false,
    language: matchLanguage(platform.device.locale),
    terminalFontSize: 13,
  };

  function getSettings(): Settings {
    return {
      ...defaults,
      ...syncedCollection.getRecord('preferences'),
      ...localCollection.getRecord('device'),
    };
  }

  const store = createStore(getSettings);
  syncedCollection.store.subscribe(() => store.setState(getSettings()));
  localCollection.store.subscribe(() => store.setState(getSettings()));

  // Each schema strips the other's fields when the record is saved.
  return {
    store,
    syncedCollection,
    updateSyncedSettings: (changes: Partial<SyncedSettings>) =>
      syncedCollection.saveRecord({
        ...getSettings(),
        ...changes,
        id: 'preferences',
        updatedAt: Date.now(),
      }),
    updateLocalSettings: (changes: Partial<LocalSettings>) =>
      localCollection.saveRecord({
        ...getSettings(),
        ...changes,
        id: 'device',
      }),
  };
}
