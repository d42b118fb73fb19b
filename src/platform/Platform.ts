import type { ComponentType } from 'react';
import type { Billing } from './Billing';
import type { ConnectFirebase } from './cloud';
import type { CrashReporter } from './CrashReporter';
import type { AppLifecycle, Clipboard, Device, NetworkMonitor } from './device';
import type { DeviceFiles } from './DeviceFiles';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Pickers } from './Pickers';
import type { Remote } from './remote/Remote';
import type { SecurityPlatform } from './security';
import type { BrowserViewProps, PageViewProps } from './webViews';

/** What an entry point hands to the app. */
export interface Platform extends SecurityPlatform {
  remote: Remote;
  storage: KeyValueStorage;
  deviceFiles: DeviceFiles;
  pickers: Pickers;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  clipboard: Clipboard;
  device: Device;
  crashReporter: CrashReporter;
  PageView: ComponentType<PageViewProps>;
  BrowserView: ComponentType<BrowserViewProps>;
  /** Without it, the user is on the free tier and purchases are unavailable. */
  billing?: Billing;
  /** Without it, sync is unavailable. */
  connectFirebase?: ConnectFirebase;
}
