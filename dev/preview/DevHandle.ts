import type { Services } from '../../src/createServices';
import type { Platform } from '../../src/platform/Platform';
import type { PreviewControls } from './createPreviewPlatform';
import type { SeedHost } from './SeedHost';

/** For tests and the browser console. */
export interface DevHandle {
  platform: Platform;
  controls: PreviewControls;
  getStubCounts(): { imports: number; exports: number };
  /** Services on the app's storage, for use before `launch`. The app creates its own. */
  getSeedServices(): Promise<Services>;
  seedHosts(seeds: SeedHost[]): Promise<Record<string, string>>;
  launch(): void;
}

declare global {
  interface Window {
    paguroDev: DevHandle;
  }
}
