import { createDeviceLockStandIn } from '../../dev/standIns/createDeviceLockStandIn';
import type { SecurityPlatform } from '../../src/platform/security';

/** The Node twin of dev/preview/security.ts. Its state survives a simulated app restart. */
export function createMemorySecurity() {
  const items = new Map<string, string>();
  const deviceState = new Map<string, string>();
  let arePromptsAccepted = true;

  const lock = createDeviceLockStandIn({
    deviceState: {
      getItem: key => deviceState.get(key) ?? null,
      setItem: (key, value) => deviceState.set(key, value),
      removeItem: key => deviceState.delete(key),
    },
    showPrompt: async () => arePromptsAccepted,
    clearFocus() {},
  });
  const platform: SecurityPlatform = {
    ...lock.platform,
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
  const controls = {
    ...lock.controls,
    setPromptsAccepted(areAccepted: boolean) {
      arePromptsAccepted = areAccepted;
    },
  };
  return { platform, controls };
}
