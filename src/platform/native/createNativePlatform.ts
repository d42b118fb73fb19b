import type { Platform } from '../Platform';
import type { Remote } from '../remote/Remote';
import { BrowserView } from './BrowserView';
import { crashReporter } from './crashReporter';
import { createNetworkMonitor } from './createNetworkMonitor';
import { clipboard, device, lifecycle } from './device';
import { deviceFiles } from './deviceFiles';
import { keyValueStorage } from './keyValueStorage';
import { PageView } from './PageView';
import { pickers } from './pickers';
import { deviceLock, screenPrivacy, secureStorage } from './security';

/** The phone's platform, without Billing and Firebase, which differ between entry points. */
export function createNativePlatform(remote: Remote): Platform {
  return {
    remote,
    storage: keyValueStorage,
    secureStorage,
    deviceLock,
    screenPrivacy,
    deviceFiles,
    pickers,
    network: createNetworkMonitor(),
    lifecycle,
    clipboard,
    device,
    crashReporter,
    PageView,
    BrowserView,
  };
}
