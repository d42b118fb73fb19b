/** The Keychain on iOS and the Keystore on Android. On iOS it survives an uninstall. */
export interface SecureStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Biometrics, with the device passcode as the fallback. A method that takes a `reason` shows it in
 * one system prompt, and rejects with `lockCancelled` if the user dismisses that.
 */
export interface DeviceLock {
  hasPasscode(): Promise<boolean>;
  authenticate(reason: string): Promise<void>;
  /** The protected key survives a new fingerprint. Removing the passcode destroys it. */
  writeProtectedKey(key: string, reason: string): Promise<void>;
  /** For a destroyed key, resolves to `null` on iOS and rejects on Android. */
  readProtectedKey(reason: string): Promise<string | null>;
  deleteProtectedKey(): Promise<void>;
}

export interface ScreenPrivacy {
  setHiddenInAppSwitcher(isHidden: boolean): void;
  /** Takes keyboard focus from any view, a WebView included, and hides the keyboard. */
  clearFocus(): void;
}

export interface SecurityPlatform {
  secureStorage: SecureStorage;
  deviceLock: DeviceLock;
  screenPrivacy: ScreenPrivacy;
}
