import type { Device, LifecycleState } from '../../src/platform/device';
import type { Platform } from '../../src/platform/Platform';
import { createEmitter } from '../../src/utils/emitter';
import { version } from '../../package.json';

export interface DeviceOptions extends Pick<Device, 'isTablet' | 'locale'> {
  isNetworkConnected: boolean;
}

export interface CrashReport {
  type: 'error' | 'log';
  message: string;
  stack?: string;
}

/** The device state that the app reads or sets, with controls to drive and inspect it. */
export function createDeviceStandIns(options: DeviceOptions) {
  const networkChanges = createEmitter<boolean>();
  const lifecycleChanges = createEmitter<LifecycleState>();
  const crashReports: CrashReport[] = [];
  const openedUrls: string[] = [];
  let { isNetworkConnected } = options;
  let lifecycleState: LifecycleState = 'active';
  let isKeepAwakeEnabled = false;
  let isScreenReaderEnabled = false;

  const device = {
    isTablet: options.isTablet,
    locale: options.locale,
    appVersion: version,
    isScreenReaderEnabled: async () => isScreenReaderEnabled,
    setKeepAwake(enabled: boolean) {
      isKeepAwakeEnabled = enabled;
    },
    async openSystemBrowser(url: string) {
      openedUrls.push(url);
    },
  };

  const platform: Pick<
    Platform,
    'network' | 'lifecycle' | 'device' | 'crashReporter'
  > = {
    network: {
      isConnected: () => isNetworkConnected,
      subscribe: networkChanges.subscribe,
    },
    lifecycle: {
      getState: () => lifecycleState,
      subscribe: lifecycleChanges.subscribe,
    },
    device,
    crashReporter: {
      recordError: ({ message, stack }) =>
        crashReports.push({ type: 'error', message, stack }),
      log: message => crashReports.push({ type: 'log', message }),
    },
  };

  const controls = {
    /** Always notifies: `true` while connected is a switch of networks. Sockets are unaffected. */
    setNetworkConnected(isConnected: boolean): void {
      isNetworkConnected = isConnected;
      networkChanges.emit(isConnected);
    },
    setLifecycleState(state: LifecycleState): void {
      if (state !== lifecycleState) {
        lifecycleState = state;
        lifecycleChanges.emit(state);
      }
    },
    setScreenReaderEnabled(isEnabled: boolean): void {
      isScreenReaderEnabled = isEnabled;
    },
    isKeepAwakeEnabled: () => isKeepAwakeEnabled,
    getCrashReports: () => [...crashReports],
    getOpenedUrls: () => [...openedUrls],
  };

  return { platform, controls };
}
