import type { SecurityPlatform } from '../../src/platform/security';
import { createKeyValueStorage } from './keyValueStorage';

/** Secrets get a browser database of their own. It is not encrypted. */
export function createPreviewSecurity(profile: string) {
  const items = createKeyValueStorage(`${profile}.secureStorage`);
  const platform: SecurityPlatform = {
    secureStorage: {
      getAllKeys: items.getAllKeys,
      getItem: async key => (await items.getMany([key]))[key] ?? null,
      setItem: (key, value) => items.setMany({ [key]: value }),
      removeItem: key => items.removeMany([key]),
    },
  };
  return { platform, controls: {} };
}
