import type { SecurityPlatform } from '../../src/platform/security';

/** The Node twin of dev/preview/security.ts. Its state survives a simulated app restart. */
export function createMemorySecurity() {
  const items = new Map<string, string>();
  const platform: SecurityPlatform = {
    secureStorage: {
      getAllKeys: async () => [...items.keys()],
      getItem: async key => items.get(key) ?? null,
      async setItem(key, value) {
        items.set(key, value);
      },
      async removeItem(key) {
        items.delete(key);
      },
    },
  };
  return { platform, controls: {} };
}
