import type { Unsubscribe } from '../utils/emitter';

export interface NetworkMonitor {
  /** Whether any network is attached. Says nothing about internet access. */
  isConnected(): boolean;
  /** Also fires when one network replaces another, such as Wi-Fi to cellular. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `inactive` covers the app switcher and system prompts. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Device {
  isTablet: boolean;
  /** BCP 47. */
  locale: string;
  appVersion: string;
  setKeepAwake(enabled: boolean): void;
  isScreenReaderEnabled(): Promise<boolean>;
  openSystemBrowser(url: string): Promise<void>;
}
