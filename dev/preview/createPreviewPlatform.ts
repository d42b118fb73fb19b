import { browserLocalPersistence } from 'firebase/auth';
import type { Platform } from '../../src/platform/Platform';
import type { Remote } from '../../src/platform/remote/Remote';
import { createEmulatorConnector } from '../firebase/createEmulatorConnector';
import { createStandIns } from '../standIns/createStandIns';
import { BrowserView } from './BrowserView';
import type { PreviewConfig } from './config';
import { createDeviceFiles } from './deviceFiles';
import { createKeyValueStorage } from './keyValueStorage';
import { createPageView } from './pageView';
import { createPickers } from './pickers';
import { createPreviewSecurity } from './security';

/** Android's definition of a tablet: the shorter side is at least 600 dp. */
const TABLET_MIN_SIDE = 600;

export type PreviewControls = ReturnType<
  typeof createPreviewPlatform
>['controls'];

export function createPreviewPlatform(config: PreviewConfig, remote: Remote) {
  const security = createPreviewSecurity(config.profile);
  const stores = {
    storage: createKeyValueStorage(`${config.profile}.storage`),
    deviceFiles: createDeviceFiles(`${config.profile}.files`),
    secureStorage: security.platform.secureStorage,
  };
  const standIns = createStandIns(stores, {
    isTablet:
      Math.min(window.innerWidth, window.innerHeight) >= TABLET_MIN_SIDE,
    locale: navigator.language,
    isNetworkConnected: navigator.onLine,
  });
  const pageView = createPageView();
  const { device, deviceFiles } = standIns.platform;

  const platform: Platform = {
    ...security.platform,
    ...standIns.platform,
    remote,
    pickers: createPickers(deviceFiles),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    device: {
      ...device,
      openSystemBrowser(url) {
        window.open(url, '_blank', 'noopener');
        return device.openSystemBrowser(url);
      },
    },
    PageView: pageView.PageView,
    BrowserView,
    connectFirebase:
      config.emulatorPorts &&
      createEmulatorConnector(
        config.emulatorPorts,
        config.profile,
        browserLocalPersistence,
      ),
  };
  const controls = {
    ...standIns.controls,
    ...security.controls,
    ...pageView.controls,
  };
  return { platform, controls };
}

export function forwardBrowserEvents(controls: PreviewControls): void {
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () =>
      controls.setNetworkConnected(navigator.onLine),
    );
  }
  document.addEventListener('visibilitychange', () =>
    controls.setLifecycleState(
      document.visibilityState === 'hidden' ? 'background' : 'active',
    ),
  );
}
