/** The Keychain on iOS and the Keystore on Android. */
export interface SecureStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecurityPlatform {
  secureStorage: SecureStorage;
}
