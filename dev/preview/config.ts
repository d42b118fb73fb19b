import type { DatabaseOptions } from '../../src/platform/remote/database';
import type { EmulatorPorts } from '../firebase/emulatorProject';
import type { SeedHost } from './SeedHost';

export const CONFIG_PATH = '/config.json';
export const BUILD_EVENTS_PATH = '/builds';

/** With this URL fragment, the page waits for `window.paguroDev.launch()`. */
export const PAUSED_FRAGMENT = '#paused';

/** What the preview's server tells the page. */
export interface PreviewConfig {
  /** Names the browser databases, so that each profile is a separate installation. */
  profile: string;
  /** Saved on the first launch. */
  practiceHost?: SeedHost;
  /** Saved as connections of the practice host. */
  practiceDatabases?: DatabaseOptions[];
  /** Without it, sync is unavailable. */
  emulatorPorts?: EmulatorPorts;
  reloadsOnBuild?: boolean;
}
