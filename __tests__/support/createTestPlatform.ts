import type { DeviceOptions } from '../../dev/standIns/createDeviceStandIns';
import {
  createRemoteScope,
  neverSettle,
} from '../../dev/standIns/createRemoteScope';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { isFunction, mapLeaves } from '../../dev/standIns/mapLeaves';
import type { Platform } from '../../src/platform/Platform';
import { createRemote } from '../../src/remote/createRemote';
import { createMemoryPickers } from './memoryPickers';
import { createMemorySecurity } from './memorySecurity';
import { createMemoryDeviceFiles, createMemoryStorage } from './memoryStorage';

type PersistentState = ReturnType<typeof createPersistentState>;

export interface TestPlatform extends Platform {
  controls: ReturnType<typeof createStandIns>['controls'] &
    ReturnType<typeof createMemoryPickers>['controls'] &
    PersistentState['security']['controls'];
  /** Kills the app: its sockets close, and its calls to servers and storage never settle. */
  terminate(): Promise<void>;
  /** Kills the app and returns the platform of its next launch, with the same stored data. */
  restart(): Promise<TestPlatform>;
}

function createPersistentState() {
  return {
    storage: createMemoryStorage(),
    deviceFiles: createMemoryDeviceFiles(),
    security: createMemorySecurity(),
    clipboardText: '',
  };
}

function launchPlatform(
  state: PersistentState,
  options: DeviceOptions,
): TestPlatform {
  const { storage, deviceFiles, security } = state;
  const { secureStorage } = security.platform;
  let isTerminated = false;
  // The killed app's timers still fire in this process, and must not write over the next launch.
  const stores = mapLeaves({ storage, deviceFiles, secureStorage }, member =>
    isFunction(member)
      ? (...args: unknown[]) => (isTerminated ? neverSettle() : member(...args))
      : member,
  );
  const standIns = createStandIns(stores, options);
  const { pickers, controls } = createMemoryPickers(deviceFiles);
  const remoteScope = createRemoteScope(createRemote());

  function terminate(): Promise<void> {
    isTerminated = true;
    return remoteScope.terminate();
  }

  return {
    ...security.platform,
    ...standIns.platform,
    remote: remoteScope.remote,
    pickers,
    clipboard: {
      readText: async () => state.clipboardText,
      async writeText(text) {
        state.clipboardText = text;
      },
    },
    PageView: () => null,
    BrowserView: () => null,
    controls: { ...standIns.controls, ...security.controls, ...controls },
    terminate,
    async restart() {
      await terminate();
      const isNetworkConnected = standIns.platform.network.isConnected();
      return launchPlatform(state, { ...options, isNetworkConnected });
    },
  };
}

/** A freshly installed app's platform in Node: in-memory stand-ins and the real `Remote`. */
export function createTestPlatform(
  options: Partial<DeviceOptions> = {},
): TestPlatform {
  return launchPlatform(createPersistentState(), {
    isTablet: false,
    locale: 'en-US',
    isNetworkConnected: true,
    ...options,
  });
}
